import {
  fateOnVoid,
  toDecimal,
  type LocalRecord,
  type TicketRequest,
} from '@steelyard/ledger';
import {
  emptyDraft,
  newLine,
  paidCentsOf,
  totalsOf,
  typedCents,
  type Paying,
  type Payment,
  type Rewrite,
  type TicketDraft,
} from './draft';

type Ticket = LocalRecord<'ticket'>;

/** One sum for each account, leaving out those that come to nothing. */
function byAccount(
  sums: readonly {accountId: string | null; cents: number}[],
): Payment[] {
  const totals = new Map<string, number>();
  for (const {accountId, cents} of sums) {
    if (accountId) {
      totals.set(accountId, (totals.get(accountId) ?? 0) + cents);
    }
  }
  return [...totals]
    .map(([accountId, cents]) => ({accountId, cents}))
    .filter(({cents}) => cents !== 0);
}

/** What a void does with the money that paid a ticket. `voidAt` is null for a slip of the pen. */
export function voidOutcome(ticket: Ticket, voidAt: string | null) {
  const whose = (fate: ReturnType<typeof fateOnVoid>) =>
    ticket.paidBy.filter(paid => fateOnVoid(ticket, paid, voidAt) === fate);
  return {
    paidBack: byAccount(whose('paid_back')),
    movedOnCents: paidCentsOf(whose('moves_on')),
    undoneCents: paidCentsOf(whose('undone')),
  };
}

/** What changes hands in a rewrite, by account: positive is taken, negative handed back. */
export const differences = (
  paidBack: readonly Payment[],
  payments: readonly Payment[],
): Payment[] =>
  byAccount([
    ...paidBack.map(paid => ({...paid, cents: -paid.cents})),
    ...payments,
  ]);

function payingLike(payments: Payment[], totalCents: number): Paying {
  const [first] = payments;
  if (!first) {
    return {how: 'later'};
  }
  return first.cents === totalCents
    ? {how: 'inFull', accountId: first.accountId}
    : {how: 'asBefore', payments};
}

export function draftOf(request: TicketRequest): TicketDraft {
  const draft = {
    ...emptyDraft(request.id, request.customerId),
    lines: request.lines.map(({weighing, ...line}) => ({
      ...newLine(line, toDecimal(line.unitPriceCents, 2), weighing?.tareQty),
      qty: line.qty,
      priceTyped: true,
      ...(weighing && {
        weighed: true,
        packages: String(weighing.packages),
        gross: weighing.grossQty,
      }),
    })),
    discount: typedCents(request.discountCents),
    occurredAt: request.occurredAt,
    nextDay: request.nextDay,
  };
  const {totalCents} = totalsOf(draft);
  return {
    ...draft,
    paying: payingLike(byAccount(request.payments), totalCents),
  };
}

/** The copy is paid with what the void pays back. Money paid on total debt finds it by itself. */
export function rewriteOf(
  ticket: Ticket,
  rewrite: Rewrite,
  id: string,
  now: string,
): TicketDraft {
  const draft = draftOf({
    ...ticket,
    id,
    // The goods left when the first ticket said so, and a count since then has seen that.
    occurredAt: rewrite.isSlip ? ticket.occurredAt : null,
    nextDay: false,
    payments: voidOutcome(ticket, rewrite.isSlip ? null : now).paidBack,
  });
  return {...draft, rewrite};
}
