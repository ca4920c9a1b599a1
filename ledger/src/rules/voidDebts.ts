import {allocate, shrinkItem} from '../books/debts';
import type {Entry} from '../books/entry';
import {comparePositions, type Position} from '../books/lines';
import type {Item, VoidTarget} from '../books/state';
import {fateOnVoid, takeBackPostings} from '../effects';

/** Money can't go back before it came, or a count in between would be put wrong. */
const later = (a: Position, b: Position): Position => ({
  ...(comparePositions(a, b) > 0 ? a : b),
  day: a.day > b.day ? a.day : b.day,
});

/**
 * Takes a voided record out of its customer's debts and credits. What paid a voided
 * debt is paid back, undone, or left as credit; what a voided credit paid owes again.
 */
export function voidItem(
  entry: Entry,
  item: Item,
  {record, allocations}: VoidTarget,
  isSlip: boolean,
): void {
  const {books} = entry;
  const {customerId} = item;
  const debt = {
    customerId,
    occurredAt: record.occurredAt,
    payments: 'payments' in record ? record.payments : [],
  };

  for (const allocation of allocations) {
    const {cents, against} = allocation;
    allocate(entry, {...allocation, cents: -cents});
    const credit = books.item(allocation.creditId);
    const paid = {
      ...credit,
      recordId: credit.id,
      occurredAt: credit.at,
      cents,
      against,
    };
    if (
      item.side === 'debt' &&
      fateOnVoid(debt, paid, isSlip ? null : entry.occurredAt) !== 'moves_on'
    ) {
      entry.post(
        takeBackPostings(customerId, paid),
        later(credit, entry.position),
      );
      shrinkItem(books, credit.id, cents);
    }
  }
  shrinkItem(books, item.id, item.standingCents);
}
