import {
  countMoment,
  momentOf,
  WorkingSet,
  type Author,
  type Command,
  type Item,
  type StallState,
  type VoidTarget,
} from '@steelyard/ledger';
import type {PoolClient} from 'pg';
import * as sql from './loadSql';
import {loadTarget} from './loadTarget';
import type {Named} from './named';

/** One create or void, and who sent it. */
export interface Task {
  author: Author;
  command: Command;
}

/** The transaction that holds the stall's lock, or is waiting for it. */
export interface Locked {
  tx: PoolClient;
  stallId: string;
  stall: () => Promise<StallState>;
  now: string;
}

const momentOfTask = ({author, command: {request}}: Task, now: string) =>
  'occurredAt' in request ? momentOf(request, {author, now}) : now;

function nameTarget(
  named: Named,
  {record, postings, moves, allocations}: VoidTarget,
): void {
  named.addNames(record);
  named.addMoment(record.occurredAt);
  named.days.add(record.day);
  [...postings, ...moves].forEach(line => named.addMoment(line.at));
  [
    record.id,
    ...allocations.flatMap(each => [each.creditId, each.debtId]),
  ].forEach(id => named.itemIds.add(id));
}

/** Loads what has to be read before the rest is known: a void's target, and tickets named by id. */
export async function nameTasks(
  {tx, stallId, now}: Locked,
  named: Named,
  tasks: Task[],
) {
  tasks.forEach(task =>
    named.addCommand(task.command, momentOfTask(task, now)),
  );
  const {command: first} = tasks[0]!;
  const target =
    first.kind === 'void' ? await loadTarget(tx, stallId, first.target) : null;
  if (target) {
    nameTarget(named, target);
  }
  const items =
    named.itemIds.size > 0
      ? await sql.items(tx, stallId, [...named.itemIds])
      : [];
  const customers = new Map(items.map(item => [item.id, item.customerId]));
  for (const item of items) {
    named.addNames(item);
    if (target && item.side === 'credit') {
      // A void may pay money back at the moment that it came.
      named.addMoment(item.at);
    }
    if (item.id === target?.record.id) {
      named.addReach(item.customerId, ['debt', 'credit'], item.standingCents);
    }
  }
  for (const {command} of tasks) {
    if (command.kind === 'ticket' && !customers.has(command.request.id)) {
      customers.set(command.request.id, command.request.customerId);
    }
    named.addReachOf(command, id => customers.get(id));
  }
  return {target, items};
}

async function loadMovedSince(
  {tx, stallId, stall, now}: Locked,
  named: Named,
  task: Task,
) {
  const {command} = task;
  const moment = momentOfTask(task, now);
  if (command.kind === 'stocktake') {
    return sql.stockMovedSince(tx, stallId, [...named.productIds], moment, [
      ...named.truckloadIds,
    ]);
  }
  // A settlement for a far day is refused, and its end is no date.
  if (command.kind === 'settlement' && command.request.day < '9999') {
    const countedAt = countMoment(command.request.day, moment, await stall());
    return sql.cashMovedSince(tx, stallId, [...named.accountIds], countedAt);
  }
  return [];
}

function loadSets({tx, stallId}: Locked, named: Named, tasks: Task[]) {
  const lots = [...named.lots.values()];
  const spans = [...named.spans.values()];
  return sql.named(
    tx,
    stallId,
    tasks.map(task => task.command.request.id),
    [...named.truckloadIds],
    [...named.contactIds],
    [...named.productIds],
    [...named.accountIds],
    lots.map(lot => lot.productId),
    lots.map(lot => lot.truckloadId),
    [...named.days],
    JSON.stringify([...named.reach.values()]),
    [...named.accountIds, ...named.lots.keys()],
    spans.map(span => span.from),
    spans.map(span => span.to),
  );
}

/** Loads the named rows, and which of the tasks are posted already, in one round trip. */
export async function loadNamed(
  locked: Locked,
  named: Named,
  tasks: Task[],
  {target, items}: {target: VoidTarget | null; items: Item[]},
): Promise<{books: WorkingSet; posted: sql.Posted[]}> {
  const {tx, stallId} = locked;
  const any = (test: (command: Command) => boolean) =>
    tasks.some(task => test(task.command));
  const settles = any(({kind}) => kind === 'settlement');

  const [stall, [sets], opened, settlements, staff, movedSince] =
    await Promise.all([
      locked.stall(),
      loadSets(locked, named, tasks),
      any(({kind}) => kind === 'opening')
        ? sql.opened(tx, stallId, [
            ...named.contactIds,
            ...named.accountIds,
            ...named.productIds,
          ])
        : [],
      settles || any(({request}) => 'nextDay' in request && request.nextDay)
        ? sql.settlements(tx, stallId, [...named.days])
        : [],
      settles ? sql.staff(tx, stallId) : [],
      loadMovedSince(locked, named, tasks[0]!),
    ]);
  const books = new WorkingSet({
    stall,
    opened,
    settlements,
    movedSince,
    target,
    staffIds: staff.map(({id}) => id),
    ...sets!,
    items: [...items, ...sets!.items],
  });
  return {books, posted: sets!.posted};
}
