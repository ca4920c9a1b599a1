import {toApiError, type Backend} from '../../services/backend';
import type {LocalStall} from '../LocalStall';
import type {Store} from '../state';
import type {Clock} from './Clock';
import {Follower} from './Follower';
import {Loop, untilWoken} from './Loop';
import {Sender} from './Sender';

export interface SyncTools {
  store: Store;
  backend: Backend;
  clock: Clock;
}

const longPollMs = 20_000;
const backgroundPollMs = 30_000;

/** Keeps one stall in step: the open one at all times, any other while it has a queue. */
export class StallSync {
  private readonly stopping = new AbortController();
  private readonly follower: Follower;
  private readonly sender: Sender;
  private readonly following = new Loop(() => this.follow());
  private readonly sending = new Loop(() => this.send());
  private poll = new AbortController();
  private inStep = false;

  constructor(
    readonly local: LocalStall,
    private readonly tools: SyncTools,
    private readonly onForbidden: () => Promise<void>,
  ) {
    const {backend, clock} = tools;
    const {signal} = this.stopping;
    const onNews = () => this.sending.wake();
    this.follower = new Follower(local, backend, clock, signal, onNews);
    this.sender = new Sender(local, backend, this.follower, signal);
    void this.following.run();
    void this.sending.run();
  }

  /** While the server is out of reach the backoff decides, so Save stays as quick as ever. */
  queueChanged(): void {
    if (!this.sending.failing || this.tools.store.getState().status.online) {
      this.sending.wake();
    }
  }

  /** Tries now, and gives up a poll that may hang on a connection that is gone. */
  wake(): void {
    this.poll.abort();
    this.following.wake();
    this.sending.wake();
  }

  catchUp = () => this.follower.catchUp();

  async sendNow(): Promise<void> {
    await this.catchUp();
    await this.sender.flush();
  }

  async stop(): Promise<void> {
    this.following.stop();
    this.sending.stop();
    this.stopping.abort();
    this.poll.abort();
    await this.local.settled();
  }

  private async send() {
    if (this.hasWork()) {
      await this.sender.flush();
    }
    return untilWoken;
  }

  private async follow() {
    const isOpen = this.session.stallId === this.local.id;
    if (!isOpen && !this.hasWork()) {
      return untilWoken;
    }
    const listens = isOpen && this.inStep && !this.poll.signal.aborted;
    this.poll = new AbortController();
    try {
      if (listens) {
        await this.follower.listen(longPollMs, this.poll.signal);
      } else {
        await this.follower.rejoin(this.poll.signal);
        this.inStep = true;
        this.sending.wake();
      }
    } catch (error) {
      await this.noteFailure(error);
      throw error;
    }
    return isOpen ? 0 : backgroundPollMs;
  }

  private async noteFailure(thrown: unknown) {
    const error = toApiError(thrown);
    this.inStep = false;
    if (!this.poll.signal.aborted) {
      this.local.update({error});
    }
    if (error.code === 'forbidden') {
      await this.onForbidden();
    }
  }

  private hasWork() {
    return (
      this.session.stalls.some(({id}) => id === this.local.id) &&
      this.local.state.queue.some(({sync}) => sync !== 'refused')
    );
  }

  private get session() {
    return this.tools.store.getState().session;
  }
}
