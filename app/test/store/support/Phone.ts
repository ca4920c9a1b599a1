import {callingActions} from '../../../src/store/actions/calling';
import {savingActions} from '../../../src/store/actions/saving';
import {sessionActions} from '../../../src/store/actions/session';
import {Engine} from '../../../src/store/Engine';
import {selectRecordsOf} from '../../../src/store/selectors/records';
import {selectRows} from '../../../src/store/selectors/rows';
import {
  selectPhase,
  selectStallState,
} from '../../../src/store/selectors/session';
import {selectWaitingApprovals} from '../../../src/store/selectors/unsent';
import {memoryDevice} from '../../support/memoryDevice';
import type {Link} from './link';

const patienceMs = 60_000;

/** The app's real store and sync, on a device in memory. */
export class Phone {
  readonly link: Link;
  readonly device: ReturnType<typeof memoryDevice>;
  engine!: Engine;
  /** Runs after each change to the store, across restarts. */
  onChange = () => {};

  constructor(link: Link) {
    this.link = link;
    this.device = memoryDevice({serverUrl: link.url});
  }

  get do() {
    return {
      ...sessionActions(this.engine),
      ...savingActions(this.engine),
      ...callingActions(this.engine),
    };
  }

  get state() {
    return this.engine.store.getState();
  }

  get phase() {
    return selectPhase(this.state);
  }

  get rows() {
    return selectRows(this.state);
  }

  get tickets() {
    return selectRecordsOf.ticket(this.state);
  }

  get queue() {
    return selectStallState(this.state).queue;
  }

  /** The queue in brief, such as "refused,pending". */
  get syncStates() {
    return this.queue.map(entry => entry.sync).join();
  }

  get batches() {
    return this.link.calls.filter(call => call.path.endsWith('/batch'));
  }

  get waitingApprovals() {
    return selectWaitingApprovals(this.state);
  }

  get mirror() {
    return selectStallState(this.state).mirror;
  }

  /** All that is in the device's storage. */
  get storedText() {
    return [...this.device.values].flat().join('\n');
  }

  balanceOf(id: string) {
    return (this.rows.contacts.get(id) ?? this.rows.accounts.get(id))
      ?.balanceCents;
  }

  async start() {
    this.engine = new Engine(this.device);
    this.engine.store.subscribe(() => this.onChange());
    await this.engine.start();
  }

  /** As when the battery dies: nothing more reaches the storage. */
  async kill() {
    const {beforeStorage} = this.device;
    this.device.beforeStorage = () => Promise.reject(new Error('Switched off'));
    await this.engine.stop();
    await new Promise(setImmediate);
    this.device.beforeStorage = beforeStorage;
  }

  async restart() {
    await this.kill();
    await this.start();
    await this.until(() => this.phase !== 'loadingStall');
  }

  goOffline() {
    this.link.cut();
    this.device.hintConnection();
  }

  goOnline() {
    this.link.down = false;
    this.link.fate = () => 'pass';
    this.device.hintConnection();
  }

  async open(stallId: string) {
    await this.do.openStall(stallId);
    await this.until(() => this.phase === 'ready');
  }

  until(holds: () => unknown): Promise<void> {
    const tooLate = new Error(`This never came true: ${holds}`);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        tooLate.message += `\nThe queue: ${JSON.stringify(this.queue)}`;
        reject(tooLate);
      }, patienceMs);
      const check = () => {
        if (holds()) {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.engine.store.subscribe(check);
      check();
    });
  }

  sent = () => this.until(() => this.queue.length === 0);
}
