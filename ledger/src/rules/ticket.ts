import type {TicketRequest} from '../api';
import {takeOut} from '../books/costs';
import {begin} from '../books/dating';
import {addItem} from '../books/debts';
import {Entry, type Body, type Context} from '../books/entry';
import {flow, paidNowReceipts, priceTicket, ticketEffects} from '../effects';
import {slipCode} from '../ids';
import {sum} from '../numbers/money';
import {enterCash} from './cashEntry';

/** Gives the ticket, and then a receipt for each of its payments. */
export function postTicket(context: Context, request: TicketRequest): Entry[] {
  const {books} = context;
  const entry = begin(context, 'ticket', request);
  entry.contactId =
    request.customerId &&
    books.contact(request.customerId, 'customerId', 'customer').id;
  request.lines.forEach((line, index) => books.lotOfLine(line, index));
  request.payments.forEach(({accountId}, index) =>
    books.account(accountId, `payments.${index}.accountId`),
  );

  const ticket = priceTicket(request, books);
  const {moves, postings} = ticketEffects(ticket, books);
  entry.post(postings);
  const costCents = sum(moves.map(move => takeOut(entry, move)));
  entry.post(flow('sale', costCents, {book: 'stock'}, {book: 'cost'}));

  const sales = books.salesDay(entry.day);
  const number = sales.lastNumber + 1;
  books.salesDays.put({
    ...sales,
    lastNumber: number,
    ticketCount: sales.ticketCount + 1,
  });
  addItem(entry, ticket.totalCents, {recordKind: 'ticket', number});
  if (ticket.discountCents > 0) {
    entry.notices.push({kind: 'discount', cents: ticket.discountCents});
  }
  entry.body = {
    number,
    slipCode: slipCode(entry.id),
    ...ticket,
  } satisfies Body<'ticket'>;

  const receipts = paidNowReceipts(request, ticket).map(receipt =>
    enterCash(new Entry(context, 'cashEntry', receipt.id, entry), receipt),
  );
  return [entry, ...receipts];
}
