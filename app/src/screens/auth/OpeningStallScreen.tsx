import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Loading, Text} from '../../components';
import {useSession, useSessionActions} from '../../store/hooks';
import {AuthFrame} from './AuthFrame';

/** While a stall is first loaded on this device. The store tries again by itself. */
export function OpeningStallScreen() {
  const {t} = useTranslation();
  const {stallError} = useSession();
  const {leaveStall} = useSessionActions();
  return (
    <AuthFrame>
      <Loading />
      <Text tone="muted" align="center">
        {t('stalls.opening')}
      </Text>
      <ErrorNotice error={stallError} />
      <Button
        kind="clear"
        label={t('stalls.chooseAnother')}
        onPress={leaveStall}
      />
    </AuthFrame>
  );
}
