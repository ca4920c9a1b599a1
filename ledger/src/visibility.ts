import type {ChangedRows, Counted} from './api/changes';
import type {Contact} from './api/contacts';
import type {FundAccount} from './api/fundAccounts';
import {recordApi, type AnyRecord} from './api/records';
import type {Lot} from './api/stock';
import type {Truckload} from './api/truckloads';
import {sum} from './numbers/money';
import {can, canSeeBalance, contactGroup, type Role} from './roles';

/** The role filter: each function gives a row as these roles may see it, or null. */
type Held = readonly Role[];

export const contactFor = (held: Held, contact: Contact): Contact | null =>
  contact.kind === 'customer' && !can(held, 'customers.names')
    ? null
    : ownContactFor(held, contact);

/** As it is shown to whoever added it. */
export function ownContactFor(held: Held, contact: Contact): Contact {
  const {phone, note, balanceCents, owingSince, lastTradedAt, ...named} =
    contact;
  return {
    ...named,
    ...(can(held, 'contacts.details') && {phone, note}),
    ...(can(held, `${contactGroup(contact.kind)}.balances`) && {
      balanceCents,
      owingSince,
      lastTradedAt,
    }),
  };
}

export function fundAccountFor(
  held: Held,
  {balanceCents, counts, ...named}: FundAccount & Counted,
): FundAccount & Counted {
  return {...named, ...(canSeeBalance(held, named) && {balanceCents, counts})};
}

export function lotFor(
  held: Held,
  {valueCents, counts, ...onHand}: Lot & Counted,
): Lot & Counted {
  return {...onHand, ...(can(held, 'stock.keep') && {valueCents, counts})};
}

export function truckloadFor(held: Held, truckload: Truckload): Truckload {
  const {id, stallId, consignorId, label, arrivedAt, status} = truckload;
  return can(held, 'cash.keep')
    ? truckload
    : {id, stallId, consignorId, label, arrivedAt, status};
}

export interface Viewer {
  userId: string;
  roles: Held;
}

/** `ownerAccountIds` are the stall's fund accounts of kind `owner`. */
export function recordFor(
  viewer: Viewer,
  record: AnyRecord,
  ownerAccountIds: readonly string[],
): AnyRecord | null {
  if (!can(viewer.roles, recordApi[record.recordKind].readers)) {
    return null;
  }
  // Entries that move only an owner's money would add up to its statement.
  const isOwnersAlone =
    record.recordKind === 'cashEntry' &&
    record.createdBy !== viewer.userId &&
    [record.fromAccountId, record.toAccountId].every(
      id => !id || ownerAccountIds.includes(id),
    );
  return isOwnersAlone && !can(viewer.roles, 'accounts.manage')
    ? null
    : ownRecordFor(viewer.roles, record, ownerAccountIds);
}

/** Its author is always answered with a record, but no longer with what others did to it once the role is gone. */
export function ownRecordFor(
  held: Held,
  record: AnyRecord,
  ownerAccountIds: readonly string[],
): AnyRecord {
  if (record.recordKind === 'settlement' && !can(held, 'accounts.manage')) {
    const lines = record.lines.filter(
      line => !ownerAccountIds.includes(line.accountId),
    );
    return {
      ...record,
      lines,
      differenceCents: sum(lines.map(line => line.differenceCents)),
    };
  }
  if (can(held, recordApi[record.recordKind].readers)) {
    return record;
  }
  return 'paidBy' in record
    ? {...record, paidBy: []}
    : 'allocations' in record
      ? {...record, allocations: []}
      : record;
}

/** The server filters a stall's rows so, and a device filters its own again when it loses a role. */
export function rowsFor(viewer: Viewer, rows: ChangedRows): ChangedRows {
  const {roles} = viewer;
  const ownerAccountIds = rows.fundAccounts
    .filter(({kind}) => kind === 'owner')
    .map(({id}) => id);
  return {
    fundAccounts: can(roles, 'accounts.names')
      ? rows.fundAccounts.map(account => fundAccountFor(roles, account))
      : [],
    contacts: rows.contacts.flatMap(row => contactFor(roles, row) ?? []),
    truckloads: rows.truckloads.map(row => truckloadFor(roles, row)),
    lots: rows.lots.map(row => lotFor(roles, row)),
    salesDays: can(roles, 'tickets.read') ? rows.salesDays : [],
    records: rows.records.flatMap(
      row => recordFor(viewer, row, ownerAccountIds) ?? [],
    ),
  };
}
