/** Lasting storage. `setMany` stores all of its entries or none. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** A token, with the server that issued it and whose it is. */
export interface Credential {
  serverUrl: string;
  userId: string;
  token: string;
}

export interface Vault {
  read(): Promise<Credential | null>;
  write(credential: Credential): Promise<void>;
  clear(): Promise<void>;
}

export interface TabLock {
  takeOver(): void;
  release(): void;
}

/** All that the store and sync need of a phone or a browser. */
export interface Device {
  /** As it shows among the signed-in devices. */
  name: string;
  /** The server to use until the user names another; empty if there is none. */
  serverUrl: string;
  storage: KeyValueStorage;
  vault: Vault;
  nowMs(): number;
  /** Calls back when the connection may have come or gone. Returns how to stop. */
  watchConnection(onHint: () => void): () => void;
  /** Says, now and on each change, whether this window may use the storage. */
  holdLock(onChange: (held: boolean) => void): TabLock;
}
