import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Empty,
  ErrorNotice,
  Notice,
  Row,
  SectionTitle,
} from '../../components';
import {useSession, useSessionActions} from '../../store/hooks';
import {useTask} from '../../utils';
import {AuthFrame} from './AuthFrame';
import {NewStallDialog} from './NewStallDialog';
import {StallList} from './StallList';
import {useSignOut} from './useSignOut';

export function StallPickerScreen() {
  const {t} = useTranslation();
  const {stalls, user, strandedCount} = useSession();
  const refresh = useTask(useSessionActions().refreshStalls);
  const signOut = useSignOut();
  const [creating, setCreating] = useState(false);
  const newStall = {label: t('stalls.new'), onPress: () => setCreating(true)};
  return (
    <AuthFrame>
      {strandedCount > 0 && (
        <Notice
          tone="warning"
          message={t('stalls.stranded', {count: strandedCount})}
        />
      )}
      {stalls.length === 0 ? (
        <Empty
          icon="storefront-outline"
          title={t('stalls.none')}
          message={t('stalls.noneHint', {email: user?.email})}
          action={newStall}
        />
      ) : (
        <>
          <SectionTitle>{t('stalls.choose')}</SectionTitle>
          <StallList />
          <Button kind="outline" icon="plus" {...newStall} />
        </>
      )}
      <ErrorNotice error={refresh.error} />
      <Row>
        <Button
          grow
          kind="clear"
          label={t('stalls.refresh')}
          busy={refresh.busy}
          onPress={refresh.run}
        />
        <Button
          grow
          kind="clear"
          label={t('signOut.action')}
          onPress={signOut}
        />
      </Row>
      {creating && <NewStallDialog onClose={() => setCreating(false)} />}
    </AuthFrame>
  );
}
