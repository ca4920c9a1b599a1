import {setImmediate} from 'node:timers/promises';
import {Refusal, type Author, type Command} from '@steelyard/ledger';
import pg, {type PoolClient} from 'pg';
import {News} from '../changes/news';
import {Statistics} from '../db/planner';
import {inTransaction, statement} from '../db/sql';
import type {Resources} from '../services';
import {idReused, postGroup, type Outcome} from './group';
import type {Task} from './load';

const takeSeq = statement<{seq: number}>(
  'UPDATE stalls SET seq = seq + 1 WHERE id = $1 RETURNING seq',
);

const mostTasksPerGroup = 1_000;

/** These load by what the books hold, so all before them has to be stored first. */
const runsAlone = ({command: {kind}}: Task) =>
  kind === 'void' ||
  kind === 'stocktake' ||
  kind === 'settlement' ||
  kind === 'stockTransfer';

/** One caller's commands, answered together. */
interface Job {
  size: number;
  outcomes: Outcome[];
  failed: boolean;
  resolve: (outcomes: Outcome[]) => void;
  reject: (error: unknown) => void;
}

type Waiting = Task & {job: Job};

function takeGroup(queue: Waiting[]): Waiting[] {
  const loner = queue.slice(0, mostTasksPerGroup).findIndex(runsAlone);
  return queue.splice(0, loner < 0 ? mostTasksPerGroup : Math.max(loner, 1));
}

/** A request that has arrived takes this many turns of the event loop to reach a queue. */
const turnsToQueue = 4;

/** Past this many, a commit's own cost is spread too thin to be worth waiting for more. */
const tasksWorthGathering = 32;

/** Waits for as long as requests keep reaching the queue, but never for the network. */
async function gather(queue: Waiting[]): Promise<void> {
  for (let idleTurns = 0; idleTurns < turnsToQueue;) {
    const size = queue.length;
    await setImmediate();
    const isGrowing = queue.length > size && size < tasksWorthGathering;
    idleTurns = isGrowing ? 0 : idleTurns + 1;
  }
}

/** A value that its column can't hold, or a broken constraint: one record's fault, not the database's. */
const isRecordsFault = (error: unknown): error is Partial<pg.DatabaseError> =>
  (error as Error).name === 'RangeError' ||
  (error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? ''));

/**
 * The one way into a stall's books. Whatever arrives for a stall while its
 * transaction runs shares the next one, and nobody is answered before the commit.
 */
export class Writer {
  readonly news: News;
  private readonly statistics: Statistics;
  private readonly queues = new Map<string, Waiting[]>();

  constructor(private readonly resources: Resources) {
    this.news = new News(resources);
    this.statistics = new Statistics(resources);
  }

  /** Posts creates and voids in order. If it rejects, some may be posted: send them all again. */
  post(
    stallId: string,
    author: Author,
    commands: Command[],
  ): Promise<Outcome[]> {
    if (commands.length === 0) {
      return Promise.resolve([]);
    }
    return new Promise((resolve, reject) => {
      const job: Job = {
        size: commands.length,
        outcomes: [],
        failed: false,
        resolve,
        reject,
      };
      const busy = this.queues.get(stallId);
      const queue = busy ?? [];
      commands.forEach(command => queue.push({author, command, job}));
      if (!busy) {
        this.queues.set(stallId, queue);
        void this.drain(stallId, queue);
      }
    });
  }

  /** Any write to a stall but a create or void. Stamp the rows that it changes with `seq`. */
  async change<Result>(
    stallId: string,
    work: (tx: PoolClient, seq: number) => Promise<Result>,
  ): Promise<Result> {
    const done = await inTransaction(this.resources.db, async tx => {
      const {seq} = (await takeSeq(tx, stallId))[0]!;
      return {seq, result: await work(tx, seq)};
    });
    this.news.tell({id: stallId, seq: done.seq});
    return done.result;
  }

  private async drain(stallId: string, queue: Waiting[]): Promise<void> {
    while (queue.length > 0) {
      // What follows a failed task would be posted out of order.
      if (queue[0]!.job.failed) {
        queue.shift();
      } else {
        await this.run(stallId, queue);
      }
    }
    this.queues.delete(stallId);
  }

  /** Takes its group only once it has a connection, so that all who came meanwhile share the commit. */
  private async run(stallId: string, queue: Waiting[]): Promise<void> {
    const {db, now, log} = this.resources;
    let group: Waiting[] | undefined;
    try {
      const {outcomes, stalls} = await inTransaction(db, async (tx, commit) => {
        await gather(queue);
        group = takeGroup(queue);
        return postGroup(
          {tx, commit},
          stallId,
          group,
          now().toISOString(),
          log,
        );
      });
      stalls.forEach(stall => this.news.tell(stall));
      group!.forEach(({job}, index) => settle(job, outcomes[index]!));
      this.statistics.noteWrites(outcomes.length);
    } catch (error) {
      await this.recover(stallId, group ?? takeGroup(queue), error);
    }
  }

  private async recover(
    stallId: string,
    group: Waiting[],
    error: unknown,
  ): Promise<void> {
    if (!isRecordsFault(error)) {
      for (const {job} of group) {
        job.failed = true;
        job.reject(error);
      }
    } else if (group.length > 1) {
      for (const task of group) {
        if (!task.job.failed) {
          await this.run(stallId, [task]);
        }
      }
    } else if (error.constraint?.endsWith('_pkey')) {
      // An id that the record brings with it, or its id in the other stall.
      settle(group[0]!.job, idReused());
    } else {
      this.resources.log.error(
        {stallId, code: error.code, constraint: error.constraint},
        'A record could not be stored.',
      );
      settle(
        group[0]!.job,
        new Refusal('internal', 'The server could not store this record.'),
      );
    }
  }
}

function settle(job: Job, outcome: Outcome): void {
  if (job.outcomes.push(outcome) === job.size) {
    job.resolve(job.outcomes);
  }
}
