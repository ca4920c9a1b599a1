import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {
  addDays,
  dayOf,
  isOwing,
  limits,
  lotKey,
  rolesInBoth,
  rowsFor,
  type AnyRecord,
  type Approval,
  type Changes,
  type StallRows,
  type Viewer,
} from '@steelyard/ledger';

type Head = Pick<
  Changes,
  'epoch' | 'seq' | 'stall' | 'people' | 'fundAccounts'
> & {
  /** From this day on, the device holds every record. */
  heldFrom: string;
};

/** The server's last word on a stall, as far as a device keeps it. */
export interface Mirror extends Omit<StallRows, 'accounts' | 'records'> {
  readonly head: Head;
  readonly records: ReadonlyMap<string, AnyRecord>;
  readonly approvals: ReadonlyMap<string, Approval>;
}

export const tableNames = [
  'contacts',
  'products',
  'truckloads',
  'lots',
  'salesDays',
  'records',
  'approvals',
] as const;

const byId = ({id}: {id: string}) => id;

function merged<Row>(
  table: ReadonlyMap<string, Row> | undefined,
  rows: Row[],
  keyOf: (row: Row) => string,
): ReadonlyMap<string, Row> {
  if (table && rows.length === 0) {
    return table;
  }
  const next = new Map(table);
  rows.forEach(row => next.set(keyOf(row), row));
  return next;
}

const tablesWith = (
  mirror: Mirror | null,
  changes: Pick<Changes, (typeof tableNames)[number]>,
) => ({
  contacts: merged(mirror?.contacts, changes.contacts, byId),
  products: merged(mirror?.products, changes.products, byId),
  truckloads: merged(mirror?.truckloads, changes.truckloads, byId),
  lots: merged(mirror?.lots, changes.lots, lotKey),
  salesDays: merged(mirror?.salesDays, changes.salesDays, ({day}) => day),
  records: merged(mirror?.records, changes.records, byId),
  approvals: merged(mirror?.approvals, changes.approvals, byId),
});

/** Whatever the changes leave alone keeps its identity, so screens don't redraw it. */
export function withChanges(mirror: Mirror | null, changes: Changes): Mirror {
  const {epoch, seq, stall, people, fundAccounts} = changes;
  const today = dayOf(changes.now, stall);
  const heldFrom =
    mirror && mirror.head.heldFrom > today ? mirror.head.heldFrom : today;
  const head = {epoch, seq, stall, people, fundAccounts, heldFrom};
  return {
    head: copyWithStructuralSharing(mirror?.head, head),
    ...tablesWith(mirror, changes),
  };
}

/** No reply has this epoch, so none that was read with the old roles is taken in. */
const outdatedEpoch = 'outdated';

/** What is left to show, until a fresh load arrives, once the user's roles are these. */
export function narrowed(mirror: Mirror, viewer: Viewer): Mirror {
  const {head} = mirror;
  const roles = rolesInBoth(head.stall.roles, viewer.roles);
  if (roles.join() === head.stall.roles.join()) {
    return mirror;
  }
  const {fundAccounts, ...rows} = rowsFor(
    {...viewer, roles},
    {
      fundAccounts: head.fundAccounts,
      contacts: [...mirror.contacts.values()],
      truckloads: [...mirror.truckloads.values()],
      lots: [...mirror.lots.values()],
      salesDays: [...mirror.salesDays.values()],
      records: [...mirror.records.values()],
    },
  );
  const stall = {...head.stall, roles};
  return {
    head: {...head, epoch: outdatedEpoch, stall, fundAccounts},
    ...tablesWith(null, {
      ...rows,
      products: [...mirror.products.values()],
      // Whoever loses a role is no Owner, and sees only their own.
      approvals: [...mirror.approvals.values()].filter(
        ({createdBy}) => createdBy === viewer.userId,
      ),
    }),
  };
}

const kept = <Row>(
  table: ReadonlyMap<string, Row>,
  keep: (row: Row) => boolean,
) => new Map([...table].filter(([, row]) => keep(row)));

/** Lets go of what is history once the day has turned, but of nothing in `namedIds`. */
export function pruned(mirror: Mirror, namedIds: ReadonlySet<string>): Mirror {
  const {heldFrom} = mirror.head;
  const arrivedFrom = addDays(heldFrom, -limits.truckloadDays);
  const salesFrom = addDays(heldFrom, -limits.backdatedDays);
  const stocked = new Set(
    [...mirror.lots.values()]
      .filter(lot => lot.qty !== '0')
      .map(lot => lot.truckloadId),
  );
  const records = kept(
    mirror.records,
    record =>
      record.day >= heldFrom || namedIds.has(record.id) || isOwing(record),
  );
  const sold = new Set(
    [...records.values()].flatMap(record =>
      record.recordKind === 'ticket'
        ? record.lines.map(line => line.truckloadId)
        : [],
    ),
  );
  const truckloads = kept(
    mirror.truckloads,
    ({id, status, arrivedAt}) =>
      status === 'open' ||
      arrivedAt >= arrivedFrom ||
      [stocked, sold, namedIds].some(ids => ids.has(id)),
  );
  return {
    ...mirror,
    records,
    truckloads,
    lots: kept(
      mirror.lots,
      ({truckloadId}) => !truckloadId || truckloads.has(truckloadId),
    ),
    salesDays: kept(mirror.salesDays, ({day}) => day >= salesFrom),
    approvals: kept(
      mirror.approvals,
      ({id, status}) => status === 'waiting' || namedIds.has(id),
    ),
  };
}
