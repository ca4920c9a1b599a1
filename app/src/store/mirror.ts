import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {
  addDays,
  dayOf,
  isOwing,
  limits,
  lotKey,
  type AnyRecord,
  type Approval,
  type Changes,
  type StallRows,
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

/** Whatever the changes leave alone keeps its identity, so screens don't redraw it. */
export function withChanges(mirror: Mirror | null, changes: Changes): Mirror {
  const {epoch, seq, stall, people, fundAccounts} = changes;
  const today = dayOf(changes.now, stall);
  const heldFrom =
    mirror && mirror.head.heldFrom > today ? mirror.head.heldFrom : today;
  const head = {epoch, seq, stall, people, fundAccounts, heldFrom};
  return {
    head: copyWithStructuralSharing(mirror?.head, head),
    contacts: merged(mirror?.contacts, changes.contacts, byId),
    products: merged(mirror?.products, changes.products, byId),
    truckloads: merged(mirror?.truckloads, changes.truckloads, byId),
    lots: merged(mirror?.lots, changes.lots, lotKey),
    salesDays: merged(mirror?.salesDays, changes.salesDays, ({day}) => day),
    records: merged(mirror?.records, changes.records, byId),
    approvals: merged(mirror?.approvals, changes.approvals, byId),
  };
}

const kept = <Row>(
  table: ReadonlyMap<string, Row>,
  keep: (row: Row) => boolean,
) => new Map([...table].filter(([, row]) => keep(row)));

const truckloadDays = 30;

/** Lets go of what is history once the day has turned, but of nothing in `namedIds`. */
export function pruned(mirror: Mirror, namedIds: ReadonlySet<string>): Mirror {
  const {heldFrom} = mirror.head;
  const arrivedFrom = addDays(heldFrom, -truckloadDays);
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
