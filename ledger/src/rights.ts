import type {AnyRecord, RecordKind, Ticket, WriteOff} from './api';
import {can, type Permission} from './roles';
import type {Viewer} from './visibility';

/** The permission that it takes to write each kind of record. */
export const writePermission: Record<RecordKind, Permission> = {
  purchase: 'stock.keep',
  ticket: 'tickets.write',
  cashEntry: 'cash.keep',
  stocktake: 'stock.keep',
  stockTransfer: 'stock.keep',
  opening: 'books.manage',
  writeOff: 'cash.keep',
  commissionChange: 'books.manage',
  settlement: 'cash.keep',
};

type Voidable = Pick<AnyRecord, 'recordKind' | 'createdBy'> &
  Partial<Pick<Ticket, 'paidBy'> & Pick<WriteOff, 'roundOff'>>;

/**
 * Whether the record itself lets this person void it. Its date, or a round-off that
 * followed a cash entry, may still call for an Owner.
 */
export function mayVoid({userId, roles}: Viewer, record: Voidable): boolean {
  if (record.recordKind === 'commissionChange') {
    return false;
  }
  if (can(roles, 'books.oversee')) {
    return true;
  }
  if (
    record.createdBy !== userId ||
    !can(roles, writePermission[record.recordKind])
  ) {
    return false;
  }
  switch (record.recordKind) {
    case 'ticket':
      return !record.paidBy?.some(
        paid => paid.against && paid.createdBy !== userId,
      );
    case 'writeOff':
      return record.roundOff === true;
    default:
      return record.recordKind !== 'settlement';
  }
}

/** The void of a count or an opening takes that record's moment and day. */
export const alwaysAtOwnMoment: RecordKind[] = [
  'stocktake',
  'settlement',
  'opening',
];
