import type {KeyValueStorage} from '../../services/device/Device';

/**
 * redux-persist's storage. After a failed read it would write its defaults over
 * what is stored, so nothing is written until a read has succeeded.
 */
export function settingsStorage(
  storage: KeyValueStorage,
  mayWrite: () => boolean,
) {
  let wasRead = false;
  return {
    wasRead: () => wasRead,
    async getItem(key: string) {
      const values = await storage.getMany([key]);
      wasRead = true;
      return values[key];
    },
    async setItem(key: string, value: string) {
      if (wasRead && mayWrite()) {
        // Each write holds all the settings, so the next makes up for one that fails.
        await storage.setMany({[key]: value}).catch(() => {});
      }
    },
    removeItem: (key: string) => storage.removeMany([key]),
  };
}
