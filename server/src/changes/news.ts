import type {EventEmitter} from 'node:events';
import {statement} from '../db/sql';
import type {Resources} from '../services';

interface StallSeq {
  id: string;
  seq: number;
}

const readSeqs = statement<StallSeq>(
  'SELECT id, seq FROM stalls WHERE id = ANY ($1)',
);

const pollMs = 400;

/**
 * Wakes the requests that wait for a stall to change. This process's own commits wake
 * them at once; one query for all of them finds those of other processes. NOTIFY
 * would do that too, but it makes every stall's commit queue for one global lock.
 */
export class News {
  private readonly waiters = new Map<
    string,
    Set<{since: number; wake: () => void}>
  >();
  private polling = false;

  constructor(private readonly resources: Resources) {
    resources.stopping.addEventListener('abort', () => this.wakeAll());
  }

  tell({id, seq}: StallSeq): void {
    this.waiters
      .get(id)
      ?.forEach(waiter => seq > waiter.since && waiter.wake());
  }

  /** Resolves once the stall is past `since`, after `waitMs`, or when `reply` closes. */
  wait(
    stallId: string,
    since: number,
    waitMs: number,
    reply: EventEmitter,
  ): Promise<void> {
    if (this.resources.stopping.aborted) {
      return Promise.resolve();
    }
    return new Promise(resolve => {
      const waiters = this.waiters.get(stallId) ?? new Set();
      const wake = () => {
        clearTimeout(timer);
        reply.off('close', wake);
        waiters.delete(waiter);
        if (waiters.size === 0) {
          this.waiters.delete(stallId);
        }
        resolve();
      };
      const waiter = {since, wake};
      const timer = setTimeout(wake, waitMs);
      reply.on('close', wake);
      this.waiters.set(stallId, waiters.add(waiter));
      this.pollSoon();
    });
  }

  private wakeAll(): void {
    this.waiters.forEach((_waiters, id) => this.tell({id, seq: Infinity}));
  }

  private pollSoon(): void {
    if (!this.polling && this.waiters.size > 0) {
      this.polling = true;
      setTimeout(() => this.poll(), pollMs).unref();
    }
  }

  private async poll(): Promise<void> {
    const ids = [...this.waiters.keys()];
    try {
      const stalls =
        ids.length > 0 ? await readSeqs(this.resources.db, ids) : [];
      stalls.forEach(stall => this.tell(stall));
    } catch {
      // Each request then meets the fault itself, and reports it.
      this.wakeAll();
    }
    this.polling = false;
    this.pollSoon();
  }
}
