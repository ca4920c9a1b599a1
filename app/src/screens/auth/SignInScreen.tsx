import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {Button, Empty, Notice, Row} from '../../components';
import {useLanguage} from '../../locales';
import type {AuthParams} from '../../navigation/types';
import {usePreference, useSession} from '../../store/hooks';
import {canChooseServer} from '../../utils';
import {AuthFrame} from './AuthFrame';
import {SignInForm} from './SignInForm';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthParams, 'SignIn'>) {
  const {t} = useTranslation();
  const {serverUrl, expired} = useSession();
  const language = useLanguage();
  const [, setLanguage] = usePreference('language');
  const openServer = () => navigation.navigate('Server');
  return (
    <AuthFrame>
      {expired && <Notice tone="warning" message={t('auth.expired')} />}
      {serverUrl ? (
        <SignInForm key={serverUrl} />
      ) : (
        <Empty
          icon="server"
          title={t('auth.signIn')}
          message={t('server.needed')}
          action={{label: t('server.choose'), onPress: openServer}}
        />
      )}
      <Row>
        {canChooseServer && (
          <Button
            grow
            kind="clear"
            icon="server"
            label={t('server.title')}
            onPress={openServer}
          />
        )}
        <Button
          grow
          kind="clear"
          icon="translate"
          label={t('auth.otherLanguage')}
          onPress={() => setLanguage(language === 'zh' ? 'en' : 'zh')}
        />
      </Row>
    </AuthFrame>
  );
}
