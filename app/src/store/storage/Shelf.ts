import {ApiError} from '../../services/backend';
import type {KeyValueStorage} from '../../services/device/Device';

/** A key and its new value; null removes it. */
export type Write = readonly [key: string, value: unknown];

// SQLite on older Android takes 999 parameters at most.
const keysPerCall = 500;

// The storage can't set and remove in one transaction, so a removal is first a set to this.
const removed = '';

function* inChunks(keys: string[]) {
  for (let start = 0; start < keys.length; start += keysPerCall) {
    yield keys.slice(start, start + keysPerCall);
  }
}

export async function orStorageFailed<Result>(job: () => Promise<Result>) {
  try {
    return await job();
  } catch (cause) {
    throw new ApiError('storage_failed', {cause});
  }
}

/** JSON values in the device's storage. Whatever fails rejects with `storage_failed`. */
export class Shelf {
  constructor(private readonly storage: KeyValueStorage) {}

  async keys(prefix: string): Promise<string[]> {
    const all = await orStorageFailed(() => this.storage.getAllKeys());
    return all.filter(key => key.startsWith(prefix));
  }

  /** Every value under a prefix, by the rest of its key. */
  async read<Value>(prefix: string): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    for (const keys of inChunks(await this.keys(prefix))) {
      await orStorageFailed(async () => {
        const texts = await this.storage.getMany(keys);
        for (const [key, text] of Object.entries(texts)) {
          if (text) {
            values.set(key.slice(prefix.length), JSON.parse(text));
          }
        }
      });
    }
    return values;
  }

  /** Makes all the writes, or none. */
  async write(writes: readonly Write[]): Promise<void> {
    if (writes.length === 0) {
      return;
    }
    const texts = Object.fromEntries(
      writes.map(([key, value]) => [
        key,
        value === null ? removed : JSON.stringify(value),
      ]),
    );
    await orStorageFailed(() => this.storage.setMany(texts));
    const emptied = Object.keys(texts).filter(key => texts[key] === removed);
    for (const keys of inChunks(emptied)) {
      // An emptied key that stays behind reads as absent.
      await this.storage.removeMany(keys).catch(() => {});
    }
  }

  /** The writes that would remove everything under a prefix. */
  async removals(prefix: string): Promise<Write[]> {
    return (await this.keys(prefix)).map(key => [key, null]);
  }
}
