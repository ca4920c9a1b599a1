import {email} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  Button,
  Card,
  Notice,
  onDemand,
  PasswordField,
  SubmitContext,
  TextField,
  useEntryForm,
  useField,
  useSubmit,
} from '../../components';
import {useRead, useSession, useSessionActions} from '../../store/hooks';
import {hasKeyboard} from '../../utils';
import type {SentCode} from './CodeStep';
import {useSendCode} from './useSendCode';

const CodeStep = onDemand(() => import('./CodeStep'));

const credentials = z.object({email, password: z.string()});

export function SignInForm() {
  const {t} = useTranslation();
  const {user} = useSession();
  const {signIn} = useSessionActions();
  const mailCode = useSendCode();
  const sendsMail = useRead('health', {}).data?.mail !== false;
  const [prefersPassword, setPrefersPassword] = useState(false);
  const [sent, setSent] = useState<SentCode>();
  const byPassword = prefersPassword || !sendsMail;

  const sendCode = async (address: string) => {
    const waitS = await mailCode(address);
    setSent({email: address, resendAtMs: Date.now() + waitS * 1000});
  };

  const form = useEntryForm(credentials, {
    email: user?.email ?? '',
    password: '',
  });
  const typedEmail = email.safeParse(
    useField({form, name: 'email'}).value,
  ).data;
  const sending = useSubmit(form, values => sendCode(values.email));
  const checking = useSubmit(form, signIn);
  const {submit, busy, refused} = byPassword ? checking : sending;

  return (
    <SubmitContext value={submit}>
      <Card title={t('auth.signIn')}>
        {!sendsMail && <Notice message={t('errors.mail_not_set_up')} />}
        <TextField
          form={form}
          name="email"
          label={t('auth.email')}
          icon="email-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={hasKeyboard}
        />
        {byPassword && (
          <PasswordField
            form={form}
            name="password"
            label={t('auth.password')}
            icon="lock-outline"
            autoComplete="current-password"
            onSubmitEditing={submit}
          />
        )}
        {refused && <Notice tone="error" message={refused} />}
        {!byPassword && sent && sent.email === typedEmail ? (
          <CodeStep
            key={sent.resendAtMs}
            sent={sent}
            resending={busy}
            onResend={submit}
          />
        ) : (
          <Button
            label={t(byPassword ? 'auth.signIn' : 'auth.sendCode')}
            busy={busy}
            onPress={submit}
          />
        )}
        {sendsMail && (
          <Button
            kind="clear"
            label={t(byPassword ? 'auth.useCode' : 'auth.usePassword')}
            onPress={() => setPrefersPassword(!byPassword)}
          />
        )}
      </Card>
    </SubmitContext>
  );
}
