import {toApiError, type Backend} from '../../services/backend';
import type {LocalStall} from '../LocalStall';
import {approvalIdsIn} from '../queue/entry';
import type {Clock} from './Clock';

const replyTimeoutMs = 15_000;
const loadTimeoutMs = 90_000;

/** Brings the server's rows to the device. */
export class Follower {
  private loading: {ids: Set<string>; done: Promise<void>} | null = null;

  constructor(
    private readonly local: LocalStall,
    private readonly backend: Backend,
    private readonly clock: Clock,
    private readonly stopped: AbortSignal,
    /** An Owner may have decided, or a load has ended: there may be more to send. */
    private readonly onNews: () => void,
  ) {}

  /**
   * A load tells only about the ids that it was asked about. Anything else that
   * got into it would stay queued as well, and count twice.
   */
  isSafeToSend(id: string): boolean {
    return this.loading?.ids.has(id) ?? true;
  }

  /** Waits for the next change. */
  listen = (waitMs: number, signal: AbortSignal) =>
    this.pull(waitMs, {signal, timeoutMs: waitMs + replyTimeoutMs});

  /** Fetches what changed while the device was away, which may be as much as a load. */
  async rejoin(signal: AbortSignal): Promise<void> {
    // A small call finds a dead line long before the big one would time out.
    if (this.local.state.error) {
      await this.backend.health({}, {signal});
    }
    await this.pull(0, {signal, timeoutMs: loadTimeoutMs});
  }

  /** Fetches what has just changed. */
  catchUp = () =>
    this.pull(0, {signal: this.stopped, timeoutMs: replyTimeoutMs});

  load(): Promise<void> {
    if (!this.loading) {
      const {queue} = this.local.state;
      const ids = [...queue.map(({id}) => id), ...approvalIdsIn(queue)];
      const done = this.loadWith(ids).finally(() => {
        this.loading = null;
        if (this.local.state.queue !== queue) {
          this.onNews();
        }
      });
      this.loading = {ids: new Set(ids), done};
    }
    return this.loading.done;
  }

  private async pull(
    waitMs: number,
    options: {signal: AbortSignal; timeoutMs: number},
  ): Promise<void> {
    const mirror =
      this.local.state.mirror ?? (await this.local.restoreMirror());
    if (!mirror) {
      return this.load();
    }
    const {seq: since, epoch} = mirror.head;
    try {
      const changes = await this.clock.learnFrom(() =>
        this.backend.readChanges(
          {params: {stallId: this.local.id}, query: {since, epoch, waitMs}},
          options,
        ),
      );
      await this.receive(changes, {whole: false, heldSeq: since});
    } catch (error) {
      const {code, problem} = toApiError(error);
      if (code !== 'epoch_changed') {
        throw error;
      }
      if (problem?.roles && !this.stopped.aborted) {
        await this.local.narrowMirror(epoch, problem.roles);
      }
      await this.load();
    }
  }

  private async loadWith(pendingIds: string[]) {
    const heldSeq = this.local.state.mirror?.head.seq ?? 0;
    const changes = await this.clock.learnFrom(() =>
      this.backend.loadStall(
        {params: {stallId: this.local.id}, body: {pendingIds}},
        {signal: this.stopped, timeoutMs: loadTimeoutMs},
      ),
    );
    await this.receive(changes, {whole: true, heldSeq});
  }

  private receive: LocalStall['receive'] = async (changes, how) => {
    if (!this.stopped.aborted) {
      await this.local.receive(changes, how);
    }
    if (changes.approvals.some(({status}) => status !== 'waiting')) {
      this.onNews();
    }
  };
}
