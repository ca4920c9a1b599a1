import type {Ticket} from '../api';
import type {Move, Posting} from '../books/lines';
import {buyerSide, flow, fundSide} from './effects';

const turnedInFund: Partial<Record<Posting['part'], Posting['part']>> = {
  receipt: 'payment',
  payment: 'receipt',
};

export const reversePosting = ({
  book,
  part,
  subjectId,
  truckloadId,
  cents,
}: Posting): Posting => ({
  book,
  part: (book === 'fund' && turnedInFund[part]) || part,
  subjectId,
  truckloadId,
  cents: 0 - cents,
});

export const reverseMove = (move: Move): Move => ({
  productId: move.productId,
  truckloadId: move.truckloadId,
  reason: move.reason,
  reverses: true,
  qtyMilli: 0 - move.qtyMilli,
  valueCents: 0 - move.valueCents,
  unitPriceCents: move.unitPriceCents,
  netCents: 0 - (move.netCents ?? 0),
  packages: 0 - (move.packages ?? 0),
});

type PaidBy = Ticket['paidBy'][number];

/**
 * What a void of the ticket does with one sum that paid it. `voidAt` is null for a
 * slip of the pen, which stands right behind the ticket and its own payments.
 */
export function fateOnVoid(
  ticket: Pick<Ticket, 'customerId' | 'occurredAt' | 'payments'>,
  paid: PaidBy,
  voidAt: string | null,
): 'paid_back' | 'undone' | 'moves_on' {
  if (paid.recordKind === 'writeOff') {
    return 'undone';
  }
  const beforeVoid = voidAt
    ? paid.occurredAt <= voidAt
    : paid.occurredAt < ticket.occurredAt ||
      ticket.payments.some(({receiptId}) => receiptId === paid.recordId);
  // A walk-in has no other debt, and no credit, for the money to move on to.
  return paid.against && (beforeVoid || !ticket.customerId)
    ? 'paid_back'
    : 'moves_on';
}

/** The postings that pay back a receipt, or undo a write-off, for a debt that is voided. */
export const takeBackPostings = (
  customerId: string | null,
  {accountId, cents}: Pick<PaidBy, 'accountId' | 'cents'>,
): Posting[] =>
  (accountId
    ? flow('receipt', cents, buyerSide(customerId), fundSide(accountId))
    : flow('write_off', cents, buyerSide(customerId), {book: 'write_offs'})
  ).map(reversePosting);
