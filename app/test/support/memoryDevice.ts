import type {Credential, Device} from '../../src/services/device/Device';

type StorageCall = keyof Device['storage'];

/** A device whose storage lasts as long as the object, so that it can be restarted. */
export function memoryDevice({serverUrl = ''} = {}) {
  const values = new Map<string, string>();
  const watchers = new Set<() => void>();
  let credential: Credential | null = null;

  const device = {
    name: 'Test phone',
    serverUrl,
    values,
    skewMs: 0,
    /** Runs before each use of the storage, and may delay it or throw. */
    beforeStorage: (_call: StorageCall): unknown => undefined,
    hintConnection: () => watchers.forEach(onHint => onHint()),

    storage: {
      async getAllKeys() {
        await device.beforeStorage('getAllKeys');
        return [...values.keys()].sort();
      },
      async getMany(keys: string[]) {
        await device.beforeStorage('getMany');
        return Object.fromEntries(
          keys.map(key => [key, values.get(key) ?? null]),
        );
      },
      async setMany(entries: Record<string, string>) {
        await device.beforeStorage('setMany');
        Object.entries(entries).forEach(([key, text]) => values.set(key, text));
      },
      async removeMany(keys: string[]) {
        await device.beforeStorage('removeMany');
        keys.forEach(key => values.delete(key));
      },
    },
    vault: {
      read: async () => credential,
      async write(next: Credential) {
        credential = next;
      },
      async clear() {
        credential = null;
      },
    },
    nowMs: (): number => Date.now() + device.skewMs,
    watchConnection(onHint: () => void) {
      watchers.add(onHint);
      return () => watchers.delete(onHint);
    },
    holdLock(onChange: (held: boolean) => void) {
      onChange(true);
      return {takeOver() {}, release() {}};
    },
  };
  return device;
}
