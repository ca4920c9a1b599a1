import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Vault} from './Device';

const database = createAsyncStorage('steelyard-session');
const key = 'credential';

export const vault: Vault = {
  read: async () => JSON.parse((await database.getItem(key)) ?? 'null'),
  async write(credential) {
    await database.setItem(key, JSON.stringify(credential));
    // From sign-in on there may be a queue, which a browser short of space must not evict.
    void navigator.storage.persist();
  },
  clear: () => database.removeItem(key),
};
