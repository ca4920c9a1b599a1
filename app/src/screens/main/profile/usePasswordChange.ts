import {invalid, type PasswordChange} from '@steelyard/ledger';
import {useState} from 'react';
import {toApiError, useCall, useUser} from '../../../store/hooks';
import {useSendCode} from '../../auth/useSendCode';

/** What shows that the account is the user's. `signIn` serves for 10 minutes after one by code. */
type Proof = 'currentPassword' | 'signIn' | 'code';

export function usePasswordChange(onSaved: () => void) {
  const {email, hasPassword} = useUser();
  const call = useCall();
  const mailCode = useSendCode();
  const [proof, setProof] = useState<Proof>(
    hasPassword ? 'currentPassword' : 'signIn',
  );
  const [wrongPassword, setWrongPassword] = useState<string>();

  const sendCode = () => mailCode(email);

  async function save(typed: PasswordChange) {
    if (proof !== 'signIn' && !typed[proof]) {
      throw invalid(proof, 'required');
    }
    const shown = proof === 'signIn' ? {} : {[proof]: typed[proof]};
    try {
      await call('setPassword', {body: {password: typed.password, ...shown}});
      onSaved();
    } catch (error) {
      if (toApiError(error).code !== 'credentials_wrong') {
        throw error;
      }
      if (proof === 'currentPassword') {
        setWrongPassword(typed.currentPassword);
      } else {
        await sendCode();
        setProof('code');
      }
    }
  }

  return {
    proof,
    wrongPassword,
    save,
    sendCode,
    forget: () => setProof('signIn'),
  };
}
