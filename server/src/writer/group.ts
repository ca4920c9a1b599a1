import {
  post,
  Refusal,
  type Context,
  type Entry,
  type WorkingSet,
} from '@steelyard/ledger';
import type {PoolClient} from 'pg';
import type {Logger} from 'pino';
import {awaitedLater} from '../db/sql';
import {refusalOf} from '../http/failure';
import {loadNamed, nameTasks, type Locked, type Task} from './load';
import {lockStalls, type Posted} from './loadSql';
import {Named} from './named';
import {findPartner, loadPartner} from './partner';
import {readReplies} from './replies';
import {requestHash} from './requestHash';
import {save} from './save';

/** The thing itself, new (201) or sent again (200), or why it was turned down. */
export type Outcome = {status: 200 | 201; body: unknown} | Refusal;

export const idReused = () =>
  new Refusal(
    'id_reused',
    'This id was already used for something else. Send it with a new id.',
  );

/** Whether a request with this id was already taken; refuses one that only shares its id. */
export function isReplay(
  earlier: Omit<Posted, 'id'> | undefined,
  userId: string,
  hash: string,
): boolean {
  if (
    earlier &&
    (earlier.createdBy !== userId || earlier.requestHash !== hash)
  ) {
    throw idReused();
  }
  return earlier !== undefined;
}

/** The statements are pipelined, so all that follows the lock reads what its last holder committed. */
async function lockAndLoad(
  tx: PoolClient,
  stallId: string,
  tasks: Task[],
  now: string,
) {
  const other = await findPartner(tx, stallId, tasks[0]!);
  const stalls = lockStalls(tx, other ? [stallId, other.stallId] : [stallId]);
  const locked = (id: string): Locked => ({
    tx,
    now,
    stallId: id,
    stall: () => stalls.then(rows => rows.find(row => row.id === id)!),
  });
  const named = new Named();
  const [, {books, posted}] = await Promise.all([
    stalls,
    nameTasks(locked(stallId), named, tasks).then(first =>
      loadNamed(locked(stallId), named, tasks, first),
    ),
  ]);
  const partner =
    other &&
    (await loadPartner(
      locked(other.stallId),
      {...tasks[0]!, author: other.author},
      books,
    ));
  return {books, partner, known: new Map(posted.map(row => [row.id, row]))};
}

type Result = Entry[] | Refusal;

const entriesIn = (books: WorkingSet, results: Result[]) =>
  results
    .flatMap(result => (result instanceof Refusal ? [] : result))
    .filter(entry => entry.books === books);

function postTask(
  context: Context,
  {command}: Task,
  known: Map<string, Posted>,
  log: Logger,
): Result {
  const {userId} = context.author;
  const hash = requestHash(command);
  try {
    const entries = isReplay(known.get(command.request.id), userId, hash)
      ? []
      : post(context, command);
    entries.forEach(({id}) =>
      known.set(id, {id, createdBy: userId, requestHash: hash}),
    );
    return entries;
  } catch (error) {
    // `post` has undone its changes, so even a fault of ours stops this record alone.
    return refusalOf(error, log);
  }
}

/**
 * A long group is stored in slices, so that the database works on one while the next is
 * posted. The first is short, to start it soon. Each next is twice as long, since every
 * slice writes the same balances and totals again.
 */
const tasksInFirstSlice = 72;

/** Posts tasks in order, and commits. A refused one leaves the others alone. */
export async function postGroup(
  {tx, commit}: {tx: PoolClient; commit: () => Promise<void>},
  stallId: string,
  tasks: Task[],
  now: string,
  log: Logger,
): Promise<{outcomes: Outcome[]; stalls: {id: string; seq: number}[]}> {
  const {books, partner, known} = await lockAndLoad(tx, stallId, tasks, now);
  const touched = partner ? [books, partner.books] : [books];
  const hashOf = (id: string) => known.get(id)!.requestHash;
  const results: Result[] = [];
  let saving: Promise<unknown> | undefined;
  while (results.length < tasks.length) {
    const slice = tasks
      .slice(results.length, 2 * results.length + tasksInFirstSlice)
      .map(task =>
        postTask({books, partner, now, author: task.author}, task, known, log),
      );
    results.push(...slice);
    const earlier = saving;
    const saves = touched.map(each =>
      awaitedLater(save(tx, each, entriesIn(each, slice), hashOf)),
    );
    saving = awaitedLater(Promise.all(saves));
    await earlier;
  }

  const taken = tasks.filter(
    (_task, index) => !(results[index] instanceof Refusal),
  );
  const outcomesBy = (replyTo: (task: Task) => unknown) =>
    results.map((result, index): Outcome =>
      result instanceof Refusal
        ? result
        : {status: result.length > 0 ? 201 : 200, body: replyTo(tasks[index]!)},
    );
  const [outcomes] = await Promise.all([
    readReplies(tx, stallId, taken, entriesIn(books, results)).then(outcomesBy),
    commit(),
    // If the writes fail, these fail too, but only the writes' error says why.
  ]).finally(() => saving);
  return {stalls: touched.map(each => each.stall), outcomes};
}
