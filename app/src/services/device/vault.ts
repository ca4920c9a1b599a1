import * as Keychain from 'react-native-keychain';
import type {Vault} from './Device';

const service = 'app.steelyard.session';

export const vault: Vault = {
  async read() {
    const kept = await Keychain.getGenericPassword({service});
    return kept ? JSON.parse(kept.password) : null;
  },
  async write(credential) {
    await Keychain.setGenericPassword(
      credential.userId,
      JSON.stringify(credential),
      {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
  },
  async clear() {
    await Keychain.resetGenericPassword({service});
  },
};
