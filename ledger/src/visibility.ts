import type {Contact} from './api/contacts';
import type {FundAccount} from './api/fundAccounts';
import {recordApi, type AnyRecord} from './api/records';
import type {Lot} from './api/stock';
import type {Truckload} from './api/truckloads';
import {sum} from './numbers/money';
import {can, canSeeBalance, contactGroup, type Role} from './roles';

/** The role filter: each function gives a row as these roles may see it, or null. */
type Held = readonly Role[];

export function contactFor(held: Held, contact: Contact): Contact | null {
  if (contact.kind === 'customer' && !can(held, 'customers.names')) {
    return null;
  }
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
  {balanceCents, ...named}: FundAccount,
): FundAccount {
  return {...named, ...(canSeeBalance(held, named) && {balanceCents})};
}

export function lotFor(held: Held, {valueCents, ...counted}: Lot): Lot {
  return {...counted, ...(can(held, 'stock.keep') && {valueCents})};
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
  {userId, roles}: Viewer,
  record: AnyRecord,
  ownerAccountIds: readonly string[],
): AnyRecord | null {
  if (!can(roles, recordApi[record.recordKind].readers)) {
    return null;
  }
  if (can(roles, 'accounts.manage')) {
    return record;
  }
  const shows = (id: string | null) =>
    id !== null && !ownerAccountIds.includes(id);
  if (record.recordKind === 'settlement') {
    const lines = record.lines.filter(line => shows(line.accountId));
    return {
      ...record,
      lines,
      differenceCents: sum(lines.map(line => line.differenceCents)),
    };
  }
  // Entries that move only an owner's money would add up to its statement.
  if (record.recordKind === 'cashEntry' && record.createdBy !== userId) {
    return shows(record.fromAccountId) || shows(record.toAccountId)
      ? record
      : null;
  }
  return record;
}
