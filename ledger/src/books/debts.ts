import {spread} from '../effects';
import {sum} from '../numbers/money';
import {invalid} from '../refusal';
import type {Entry} from './entry';
import {comparePositions} from './lines';
import type {Allocation, Item} from './state';
import type {WorkingSet} from './workingSet';

/** Notes the record as a debt of its customer, or as a credit if `cents` is negative. */
export function addItem(
  entry: Entry,
  cents: number,
  details: Pick<Item, 'recordKind'> & Partial<Item>,
): void {
  entry.books.addItem({
    id: entry.id,
    day: entry.day,
    at: entry.occurredAt,
    place: entry.seq,
    side: cents < 0 ? 'credit' : 'debt',
    customerId: entry.contactId,
    rank: 1,
    number: null,
    accountId: null,
    createdBy: entry.context.author.userId,
    standingCents: Math.abs(cents),
    openCents: Math.abs(cents),
    ...details,
  });
}

/** Lets a credit pay a debt or, with negative cents, takes that back. */
export function allocate(entry: Entry, allocation: Allocation): void {
  entry.allocations.push(allocation);
  for (const id of [allocation.creditId, allocation.debtId]) {
    const item = entry.books.item(id);
    entry.books.items.put({
      ...item,
      openCents: item.openCents - allocation.cents,
    });
  }
}

/** Takes cents that nothing covers out of a debt or credit, for good. */
export function shrinkItem(books: WorkingSet, id: string, cents: number): void {
  const item = books.item(id);
  books.items.put({
    ...item,
    standingCents: item.standingCents - cents,
    openCents: item.openCents - cents,
  });
}

const oldestFirst = (items: Item[]) =>
  [...items].sort((a, b) => a.rank - b.rank || comparePositions(a, b));

export function pay(
  entry: Entry,
  credits: Item[],
  debts: Item[],
  against: boolean,
): void {
  for (const {credit, debt, cents} of spread(
    oldestFirst(credits),
    oldestFirst(debts),
  )) {
    allocate(entry, {creditId: credit.id, debtId: debt.id, cents, against});
  }
}

/** After every record, so that a customer never has both credit and an unpaid debt. */
export function applyCredit(entry: Entry): void {
  const open = entry.contactId
    ? entry.books.itemsOf(entry.contactId).filter(item => item.openCents > 0)
    : [];
  const credits = open.filter(item => item.side === 'credit');
  if (credits.length > 0) {
    pay(
      entry,
      credits,
      open.filter(item => item.side === 'debt'),
      false,
    );
  }
}

/** The tickets that a receipt or write-off names, their one customer, and what they owe. */
export function namedTickets(
  books: WorkingSet,
  {ticketIds, contactId}: {ticketIds: string[]; contactId: string | null},
) {
  const named = ticketIds.map((id, index) => {
    const item = books.item(id, `ticketIds.${index}`);
    if (item.recordKind !== 'ticket') {
      throw invalid(`ticketIds.${index}`, 'unknown_id');
    }
    return item;
  });
  const tickets = [...new Set(named)];
  const customerId = contactId ?? tickets[0]?.customerId ?? null;
  if (tickets.some(ticket => ticket.customerId !== customerId)) {
    throw invalid('ticketIds', 'mixed_customers');
  }
  return {
    tickets,
    customerId,
    owedCents: sum(tickets.map(ticket => ticket.openCents)),
  };
}
