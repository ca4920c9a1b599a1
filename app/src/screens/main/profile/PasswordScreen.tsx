import {codeRules, endpoints} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  FormScreen,
  Notice,
  PasswordField,
  TextField,
  useEntryForm,
  useToast,
} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {useRead, useUser} from '../../../store/hooks';
import {useTask} from '../../../utils';
import {usePasswordChange} from './usePasswordChange';

export default function PasswordScreen({navigation}: RouteProps<'Password'>) {
  const {t} = useTranslation();
  const toast = useToast();
  const {email, hasPassword} = useUser();
  const sendsMail = useRead('health', {}).data?.mail !== false;
  const form = useEntryForm(endpoints.setPassword.body, {
    password: '',
    currentPassword: '',
  });
  const typed = useWatch({control: form.control, name: 'currentPassword'});
  const {proof, wrongPassword, save, sendCode, forget} = usePasswordChange(
    () => {
      toast(t('profile.passwordSaved'));
      navigation.goBack();
    },
  );
  const codeSent = t('auth.codeSent', {email, minutes: codeRules.lifeMinutes});
  const resend = useTask(() => sendCode().then(() => toast(codeSent)));

  return (
    <FormScreen
      title={t(hasPassword ? 'profile.changePassword' : 'profile.setPassword')}
      form={form}
      onSave={save}>
      {proof === 'currentPassword' && (
        <Card>
          <PasswordField
            form={form}
            name="currentPassword"
            label={t('profile.currentPassword')}
            error={
              typed === wrongPassword ? t('profile.currentWrong') : undefined
            }
            autoComplete="current-password"
            autoFocus
          />
          {sendsMail && (
            <Button kind="clear" label={t('profile.forgot')} onPress={forget} />
          )}
        </Card>
      )}
      <Card>
        <PasswordField
          form={form}
          name="password"
          label={t('profile.newPassword')}
          hint={t('profile.newPasswordHint')}
          autoComplete="new-password"
          autoFocus={!hasPassword}
        />
      </Card>
      {proof === 'code' && (
        <Card>
          <TextField
            form={form}
            name="code"
            label={t('auth.code')}
            hint={codeSent}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <ErrorNotice error={resend.error} />
          <Button
            kind="clear"
            label={t('auth.resend')}
            busy={resend.busy}
            onPress={resend.run}
          />
        </Card>
      )}
      <Notice message={t('profile.signsOthersOut')} />
    </FormScreen>
  );
}
