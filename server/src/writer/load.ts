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
    return sql.stockMovedSince(tx, stallId, [...named.productIds], moment);
  }
  // A settlement for a far day is refused, and its end is no date.
  if (command.kind === 'settlement' && command.request.day < '9999') {
    const countedAt = countMoment(command.request.day, moment, await stall());
    return sql.cashMovedSince(tx, stallId, [...named.accountIds], countedAt);
  }
  return [];
}

/** Loads the named rows in one round trip. */
export async function loadNamed(
  locked: Locked,
  named: Named,
  tasks: Task[],
  {target, items}: {target: VoidTarget | null; items: Item[]},
): Promise<WorkingSet> {
  const {tx, stallId} = locked;
  const any = (test: (command: Command) => boolean) =>
    tasks.some(task => test(task.command));
  const byIds = <Row>(
    load: (db: PoolClient, ...values: unknown[]) => Promise<Row[]>,
    ids: Set<string>,
  ) => (ids.size > 0 ? load(tx, stallId, [...ids]) : []);
  const settles = any(({kind}) => kind === 'settlement');
  const lotRefs = [...named.lots.values()];

  const [
    stall,
    contacts,
    products,
    accounts,
    truckloads,
    lots,
    salesDays,
    open,
    counts,
    opened,
    settlements,
    staff,
    movedSince,
  ] = await Promise.all([
    locked.stall(),
    sql.contacts(tx, stallId, [...named.contactIds], [...named.truckloadIds]),
    byIds(sql.products, named.productIds),
    byIds(sql.accounts, named.accountIds),
    byIds(sql.truckloads, named.truckloadIds),
    sql.lots(
      tx,
      stallId,
      lotRefs.map(lot => lot.productId),
      lotRefs.map(lot => lot.truckloadId),
    ),
    byIds(sql.salesDays, named.days),
    named.reach.size > 0
      ? sql.oldestOpenItems(
          tx,
          stallId,
          JSON.stringify([...named.reach.values()]),
        )
      : [],
    sql.counts(
      tx,
      stallId,
      [...named.accountIds, ...named.lots.keys()],
      named.earliest,
      named.latest,
    ),
    any(({kind}) => kind === 'opening')
      ? sql.opened(tx, stallId, [
          ...named.contactIds,
          ...named.accountIds,
          ...named.productIds,
        ])
      : [],
    settles || any(({request}) => 'nextDay' in request && request.nextDay)
      ? sql.settlements(tx, stallId, named.earliest.slice(0, 10))
      : [],
    settles ? sql.staff(tx, stallId) : [],
    loadMovedSince(locked, named, tasks[0]!),
  ]);
  return new WorkingSet({
    ...{
      stall,
      contacts,
      products,
      accounts,
      truckloads,
      lots,
      salesDays,
      counts,
      opened,
      settlements,
      movedSince,
      target,
    },
    items: [...items, ...open],
    staffIds: staff.map(({id}) => id),
  });
}
