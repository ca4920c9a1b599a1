import type {Stall, User} from '@steelyard/ledger';
import {persistStore, type Persistor} from 'redux-persist';
import {ApiError, httpBackend, type Backend} from '../services/backend';
import type {Credential, Device} from '../services/device/Device';
import {createStore, type Store} from './state';
import {serverChosen, signedIn, signedOut, userRead} from './state/session';
import {reached} from './state/status';
import {settingsStorage} from './storage/settingsStorage';
import {orStorageFailed, Shelf} from './storage/Shelf';
import {Clock} from './sync/Clock';
import {refreshReads} from './sync/refreshReads';
import type {StallSync} from './sync/StallSync';
import {takeTurns} from './turns';
import {
  listAllStalls,
  readUnsent,
  sweepMirrors,
  UserStalls,
} from './UserStalls';

/** `elsewhere`: another tab has the storage. Unless `running`, nothing is written. */
export type EngineMode = 'running' | 'elsewhere' | 'unreadable' | 'stopped';

/** The store and its sync, from the app's start to its end. */
export class Engine {
  readonly backend: Backend;
  readonly store: Store;
  readonly clock: Clock;
  mode: EngineMode = 'stopped';

  private readonly shelf: Shelf;
  private readonly settings: ReturnType<typeof settingsStorage>;
  private readonly inTurn = takeTurns();
  private readonly cleanups: (() => void)[] = [];
  private persistor?: Persistor;
  // Outside Redux, so that no stored state or action ever holds the token.
  private credential: Credential | null = null;
  private userStalls: UserStalls | null = null;

  constructor(readonly device: Device) {
    this.shelf = new Shelf(device.storage);
    this.settings = settingsStorage(
      device.storage,
      () => this.mode === 'running',
    );
    this.backend = httpBackend({
      serverUrl: () => this.session.serverUrl,
      stallId: () => this.session.stallId,
      credential: () => this.credential,
      onReach: online => this.store.dispatch(reached(online)),
      onUnauthenticated: () => this.endSession({expired: true}),
    });
    this.store = createStore(this.settings, this.backend);
    this.clock = new Clock(device, this.store);
  }

  get session() {
    return this.store.getState().session;
  }

  get stalls(): UserStalls {
    if (!this.userStalls) {
      throw new ApiError('unauthenticated');
    }
    return this.userStalls;
  }

  get openStall(): StallSync {
    const {stalls, session} = this;
    if (!session.stallId) {
      throw new ApiError('forbidden');
    }
    return stalls.get(session.stallId);
  }

  /** Without the lock it only reads the preferences, to say so in the user's language. */
  async start({hasLock = true, retrying = false} = {}): Promise<this> {
    await new Promise<void>(resolve => {
      this.persistor = persistStore(this.store, null, resolve);
    });
    if (!hasLock) {
      this.mode = 'elsewhere';
    } else if (!this.settings.wasRead()) {
      this.mode = 'unreadable';
    } else {
      await this.resume(retrying).catch(() => (this.mode = 'unreadable'));
    }
    return this;
  }

  async stop(): Promise<void> {
    const flushed = this.storeSettings();
    this.mode = 'stopped';
    this.credential = null;
    this.clock.stop();
    this.cleanups.splice(0).forEach(cleanup => cleanup());
    await Promise.all([flushed, this.userStalls?.stop()]);
  }

  storeSettings = async (): Promise<void> => this.persistor?.flush();

  beginSession = ({token, user}: {token: string; user: User}) =>
    this.inTurn(async () => {
      const {serverUrl} = this.session;
      const credential = {serverUrl, userId: user.id, token};
      const unsent = await readUnsent(this.shelf, credential);
      await orStorageFailed(() => this.device.vault.write(credential));
      this.credential = credential;
      // The code is spent by now, so a list that fails is left for the picker to retry.
      const stalls = await listAllStalls(this.backend).catch((): Stall[] => []);
      if (this.credential !== credential) {
        throw new ApiError('unauthenticated');
      }
      this.store.dispatch(signedIn({user, stalls}));
      this.startSync(credential, unsent);
      await this.storeSettings();
    });

  /** The stalls' rows leave the device. Queues and drafts wait for their user. */
  endSession({expired}: {expired: boolean}): Promise<unknown> {
    const stopped = this.userStalls?.stop();
    this.userStalls = null;
    this.credential = null;
    this.store.dispatch(signedOut({expired}));
    // What fails here is done again at the next start.
    return this.inTurn(async () => {
      await Promise.allSettled([
        stopped,
        this.storeSettings(),
        this.device.vault.clear(),
      ]);
      await sweepMirrors(this.shelf).catch(() => {});
    });
  }

  private async resume(retrying: boolean) {
    const {user, serverUrl, stalls, expired} = this.session;
    const reading = this.device.vault.read();
    // A keychain can break for good, and then signing in again is the way to the queue.
    const kept = await (retrying ? reading.catch(() => null) : reading);
    const credential =
      kept?.userId === user?.id && kept?.serverUrl === serverUrl ? kept : null;
    const unsent = credential && (await readUnsent(this.shelf, credential));

    this.mode = 'running';
    this.store.dispatch(serverChosen(serverUrl || this.device.serverUrl));
    this.clock.tick();
    if (credential && unsent) {
      this.credential = credential;
      this.startSync(credential, unsent);
      sweepMirrors(this.shelf, credential, stalls).catch(() => {});
      this.refreshAccount();
    } else {
      await this.endSession({expired: expired || user !== null});
    }
    this.cleanups.push(
      refreshReads(this.store),
      this.device.watchConnection(() => {
        this.clock.tick();
        this.userStalls?.wake();
        this.refreshAccount();
      }),
    );
  }

  private startSync(
    {serverUrl, userId}: Credential,
    unsent: Awaited<ReturnType<typeof readUnsent>>,
  ) {
    const owner = {serverUrl, userId};
    this.userStalls = new UserStalls(owner, this.shelf, this, unsent);
    if (this.session.stallId) {
      this.userStalls.get(this.session.stallId);
    }
  }

  private refreshAccount() {
    this.userStalls
      ?.refresh()
      .then(() => this.backend.readMe({}))
      .then(user => this.store.dispatch(userRead(user)))
      // Offline, the stored ones serve.
      .catch(() => {});
  }
}
