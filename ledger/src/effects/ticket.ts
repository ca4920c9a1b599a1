import type {CashEntryRequest, Ticket, TicketRequest} from '../api';
import {derivedId} from '../ids';
import {toMilli} from '../numbers/decimal';
import {lineCents, shareDiscount, sum} from '../numbers/money';
import {
  buyerSide,
  flow,
  lotOf,
  truckloadSide,
  type Effects,
  type Known,
} from './effects';

export type PricedTicket = Pick<
  Ticket,
  'customerId' | 'lines' | 'discountCents' | 'totalCents' | 'payments'
>;

export function priceTicket(
  request: TicketRequest,
  known: Known,
): PricedTicket {
  const totals = request.lines.map(line =>
    lineCents(toMilli(line.qty), line.unitPriceCents),
  );
  const shares = shareDiscount(totals, request.discountCents);
  return {
    customerId: request.customerId,
    lines: request.lines.map((line, index) => ({
      productId: line.productId,
      truckloadId: lotOf(line, known).truckloadId,
      qty: line.qty,
      weighing: line.weighing,
      unitPriceCents: line.unitPriceCents,
      lineCents: totals[index]!,
      netCents: totals[index]! - shares[index]!,
    })),
    discountCents: request.discountCents,
    totalCents: sum(totals) - request.discountCents,
    payments: request.payments.map((payment, index) => ({
      accountId: payment.accountId,
      cents: payment.cents,
      receiptId: derivedId(request.id, index),
    })),
  };
}

/** The sale alone; `paidNowReceipts` gives its payments. */
export const ticketEffects = (
  {customerId, lines}: PricedTicket,
  known: Known,
): Effects => ({
  moves: lines.map(line => ({
    productId: line.productId,
    truckloadId: line.truckloadId,
    reason: 'sale',
    qtyMilli: -toMilli(line.qty),
    valueCents: 0,
    unitPriceCents: line.unitPriceCents,
    netCents: line.netCents,
    packages: 0 - (line.weighing?.packages ?? 0),
  })),
  postings: lines.flatMap(({truckloadId, netCents}) =>
    flow(
      'sale',
      netCents,
      truckloadId ? truckloadSide(truckloadId, known) : {book: 'sales'},
      buyerSide(customerId),
    ),
  ),
});

/** Each payment on a ticket is a receipt of category `ticket`. */
export const paidNowReceipts = (
  request: TicketRequest,
  {payments}: PricedTicket,
): CashEntryRequest[] =>
  payments.map(payment => ({
    id: payment.receiptId,
    occurredAt: request.occurredAt,
    nextDay: request.nextDay,
    category: 'ticket',
    amountCents: payment.cents,
    fromAccountId: null,
    toAccountId: payment.accountId,
    contactId: request.customerId,
    truckloadId: null,
    ticketIds: [request.id],
    note: null,
  }));
