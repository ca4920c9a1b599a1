import {
  can,
  type Context,
  type Role,
  type StockTransferRequest,
  type WorkingSet,
} from '@steelyard/ledger';
import type {PoolClient} from 'pg';
import {statement} from '../db/sql';
import {readRecords} from '../records/rows';
import {loadNamed, nameTasks, type Locked, type Task} from './load';
import {Named} from './named';

/** The other stall of a stock transfer or its void, and who the author is there. */
export type Partner = Pick<Task, 'author'> & {stallId: string};

const rolesOf = statement<{roles: Role[]}>(
  "SELECT roles FROM members WHERE stall_id = $1 AND user_id = $2 AND status = 'active'",
);

async function otherStallId(tx: PoolClient, stallId: string, {command}: Task) {
  if (command.kind === 'stockTransfer') {
    return command.request.toStallId;
  }
  const [record] =
    command.kind === 'void' && command.target.kind === 'stockTransfer'
      ? await readRecords(tx, stallId, [command.target.id])
      : [];
  return record?.recordKind === 'stockTransfer'
    ? [record.fromStallId, record.toStallId].find(id => id !== stallId)
    : undefined;
}

export async function findPartner(
  tx: PoolClient,
  stallId: string,
  task: Task,
): Promise<Partner | undefined> {
  const otherId = await otherStallId(tx, stallId, task);
  const {userId, approval} = task.author;
  const [member] =
    otherId && otherId !== stallId ? await rolesOf(tx, otherId, userId) : [];
  if (!otherId || !member) {
    return undefined;
  }
  // An approval lifts the other stall's checks on dates only if one of its own Owners gave it.
  const [approver] = approval ? await rolesOf(tx, otherId, approval.by) : [];
  const holds = approver && can(approver.roles, 'books.oversee');
  return {
    stallId: otherId,
    author: {
      userId,
      roles: member.roles,
      approval: holds ? approval : undefined,
    },
  };
}

const matchProduct = statement<{productId: string}>(`
  SELECT id AS "productId" FROM products WHERE stall_id = $1 AND name = $2 AND unit = $3
  ORDER BY archived, id LIMIT 1`);

const matchSource = statement<{contactId: string; truckloadId: string | null}>(`
  SELECT c.id AS "contactId", t.id AS "truckloadId" FROM contacts c
  LEFT JOIN truckloads t ON t.stall_id = $1 AND t.consignor_id = c.id AND t.label = $3
  WHERE c.stall_id = $1 AND c.kind = 'consignor' AND c.name = $2
  ORDER BY t.arrived_at DESC NULLS LAST, c.archived, c.id LIMIT 1`);

/** Names the other stall's products, consignors and truckloads that go by the same names. */
async function nameMatches(
  {tx, stallId, now}: Locked,
  named: Named,
  request: StockTransferRequest,
  from: WorkingSet,
) {
  named.addMoment(now);
  await Promise.all(
    request.lines.map(async line => {
      const product = from.products.get(line.productId);
      const truckload = from.truckloads.get(line.truckloadId ?? '');
      const consignor = from.contacts.get(truckload?.consignorId ?? '');
      const [[match], [source]] = await Promise.all([
        matchProduct(tx, stallId, product?.name, product?.unit),
        matchSource(tx, stallId, consignor?.name, truckload?.label),
      ]);
      named.addNames({...match, ...source});
    }),
  );
  return {target: null, items: []};
}

export async function loadPartner(
  locked: Locked,
  task: Task,
  from: WorkingSet,
): Promise<Context> {
  const named = new Named();
  const first =
    task.command.kind === 'stockTransfer'
      ? await nameMatches(locked, named, task.command.request, from)
      : await nameTasks(locked, named, [task]);
  const {books} = await loadNamed(locked, named, [task], first);
  return {books, author: task.author, now: locked.now};
}
