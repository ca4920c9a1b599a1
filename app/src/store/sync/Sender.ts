import {ApiError, toApiError, type Backend} from '../../services/backend';
import type {LocalStall} from '../LocalStall';
import {newId} from '../newId';
import {restating} from '../queue/edits';
import {
  approvalIdsIn,
  batchItemOf,
  needingOwner,
  refused,
  type Queue,
  type Standing,
} from '../queue/entry';
import {nextApproval, nextBatch} from '../queue/plan';
import {isFinal, readDecisions, readResults} from '../queue/verdicts';
import {takeTurns} from '../turns';
import type {Follower} from './Follower';

const sendTimeoutMs = 30_000;

const itemsOf = (entries: Queue) =>
  entries.map(({command}) => batchItemOf(command));

const allAs = (entries: Queue, standing: Standing) =>
  new Map(entries.map(({id}) => [id, standing]));

/** Takes a stall's queue to the server. It never removes an entry: the changes do. */
export class Sender {
  private readonly inTurn = takeTurns();
  /** Entries that the server has taken. Forgetting them only means sending them again. */
  private readonly acceptedIds = new Set<string>();

  constructor(
    private readonly local: LocalStall,
    private readonly backend: Backend,
    private readonly follower: Follower,
    private readonly stopped: AbortSignal,
  ) {}

  /** Sends all that can be sent. Rejects if any of it got no final answer. */
  flush = () =>
    this.inTurn(async () => {
      const skippedIds = new Set<string>();
      await this.settle(readDecisions(this.queue, this.mirror), skippedIds);
      await this.sendBatches(skippedIds);
      const asked = await this.askOwner();
      if (asked || this.holdsAccepted()) {
        await this.follower.catchUp();
      }
      // It was posted before the mirror's last change, so only a load will name it.
      if (this.holdsAccepted()) {
        await this.follower.load();
      }
      const lostByServer = this.holdsAccepted();
      this.acceptedIds.clear();
      if (lostByServer || skippedIds.size > 0) {
        throw new ApiError('queue_waiting');
      }
    });

  private async sendBatches(skippedIds: Set<string>) {
    const next = () =>
      nextBatch(
        this.unposted,
        this.mirror,
        ({id}) => skippedIds.has(id) || !this.follower.isSafeToSend(id),
      );
    for (let batch = next(); batch.length > 0; batch = next()) {
      const body = {items: itemsOf(batch)};
      const reply = await this.orRefuse(batch, () =>
        this.backend.postBatch({params: this.params, body}, this.options),
      );
      if (reply) {
        const read = readResults(batch, reply.items, this.mirror);
        read.acceptedIds.forEach(id => this.acceptedIds.add(id));
        read.unansweredIds.forEach(id => skippedIds.add(id));
        await this.settle(read.standings, skippedIds);
      }
    }
  }

  /** An approval's id is stored before it is sent, so an Owner is never asked twice. */
  private async askOwner(): Promise<boolean> {
    const next = () => nextApproval(this.unposted, this.mirror);
    for (let group = next(); group.length > 0; group = next()) {
      await this.restate(allAs(group, needingOwner(newId())));
    }
    let asked = false;
    for (const id of approvalIdsIn(this.queue)) {
      if (!this.mirror?.approvals.has(id) && this.follower.isSafeToSend(id)) {
        const entries = this.queue.filter(entry => entry.approvalId === id);
        await this.orRefuse(entries, () => this.createApproval(id, entries));
        asked = true;
      }
    }
    return asked;
  }

  private async createApproval(id: string, entries: Queue) {
    try {
      await this.backend.createApproval(
        {params: this.params, body: {id, items: itemsOf(entries)}},
        this.options,
      );
    } catch (error) {
      // The server has it from before one of its entries was posted another way.
      if (toApiError(error).code !== 'id_reused') {
        throw error;
      }
    }
  }

  /** If the server turns the whole call down, that is its answer to each entry. */
  private async orRefuse<Reply>(entries: Queue, call: () => Promise<Reply>) {
    try {
      return await call();
    } catch (error) {
      const {problem} = toApiError(error);
      if (!isFinal(problem)) {
        throw error;
      }
      await this.restate(allAs(entries, refused({by: 'server', problem})));
      return null;
    }
  }

  /** Storage that is full must not hold up the entries behind these. */
  private settle(standings: Map<string, Standing>, skippedIds: Set<string>) {
    return this.restate(standings).catch(() =>
      standings.forEach((_, id) => skippedIds.add(id)),
    );
  }

  private async restate(standings: ReadonlyMap<string, Standing>) {
    if (standings.size > 0 && !this.stopped.aborted) {
      await this.local.editQueue(({queue}) => restating(queue, standings));
    }
    if (this.stopped.aborted) {
      throw new ApiError('offline');
    }
  }

  private holdsAccepted() {
    return this.queue.some(({id}) => this.acceptedIds.has(id));
  }

  private get unposted() {
    return this.queue.filter(({id}) => !this.acceptedIds.has(id));
  }

  private get queue() {
    return this.local.state.queue;
  }

  private get mirror() {
    return this.local.state.mirror;
  }

  private get params() {
    return {stallId: this.local.id};
  }

  private get options() {
    return {signal: this.stopped, timeoutMs: sendTimeoutMs};
  }
}
