import {
  daysBetween,
  isOwing,
  olderFirst,
  spread,
  sum,
  type CashCategory,
  type LocalRecord,
  type StallRows,
} from '@steelyard/ledger';

export type Ticket = LocalRecord<'ticket'>;

export const leftOn = (ticket: Ticket): number =>
  ticket.totalCents - ticket.paidCents;

/** One buyer's unpaid tickets. A customer's run oldest first; walk-ins' as today's queue does, then earlier days'. */
export const owingTicketsOf = (
  records: readonly LocalRecord[],
  customerId: string | null,
): Ticket[] =>
  records
    .filter(isOwing)
    .filter(ticket => ticket.customerId === customerId)
    .sort(
      (a, b) =>
        (customerId ? 0 : daysBetween(a.day, b.day)) || olderFirst(a, b),
    );

interface Subject {
  category: CashCategory;
  contactId?: string | null;
  truckloadId?: string | null;
  ticketIds?: string[];
}

function balanceOf(
  {category, contactId, truckloadId, ticketIds = []}: Subject,
  rows: StallRows,
): number | undefined {
  const contact = rows.contacts.get(contactId ?? '');
  if (ticketIds.length > 0) {
    const tickets = ticketIds.flatMap(id => rows.records.get(id) ?? []);
    return sum(tickets.filter(isOwing).map(leftOn));
  }
  if (category === 'consignor' || contact?.kind === 'consignor') {
    return rows.truckloads.get(truckloadId ?? '')?.leftCents;
  }
  return category === 'ticket' ? undefined : contact?.balanceCents;
}

/** What an entry would take to clear what it names; undefined while it names no debt. */
export function owedOn(subject: Subject, rows: StallRows): number | undefined {
  const cents = balanceOf(subject, rows);
  // These two hand an advance or a credit back, so they clear a balance below zero.
  const paysBack = ['other_in', 'other_out'].includes(subject.category);
  return cents === undefined ? cents : Math.max(0, paysBack ? -cents : cents);
}

/** Where money on total debt goes. Debts that are no ticket, such as an opening balance, are paid first. */
export function sharesOf(
  amountCents: number,
  balanceCents: number,
  tickets: readonly Ticket[],
) {
  const debts = [
    {
      ticket: null,
      openCents: Math.max(0, balanceCents - sum(tickets.map(leftOn))),
    },
    ...tickets.map(ticket => ({ticket, openCents: leftOn(ticket)})),
  ];
  return spread([{openCents: amountCents}], debts).map(({debt, cents}) => ({
    ticket: debt.ticket,
    cents,
    leftCents: debt.openCents - cents,
  }));
}

const roundStepsCents = [100, 1_000];

/** The round sums just under a debt whose rest may be rounded off. */
export const roundSumsUnder = (
  owedCents: number,
  limitCents: number,
): number[] =>
  [
    ...new Set(roundStepsCents.map(step => owedCents - (owedCents % step))),
  ].filter(cents => cents > 0 && oddCents(owedCents, cents, limitCents) > 0);

/** What an amount leaves of a debt, if that is little enough to round off; else 0. */
export function oddCents(
  owedCents: number,
  amountCents: number,
  limitCents: number,
): number {
  const leftCents = owedCents - amountCents;
  return leftCents > 0 && leftCents <= limitCents ? leftCents : 0;
}

/**
 * A round-off on total debt names the newest ticket, where the odd cents are left. It then
 * still clears all that it names if a clerk sells to the customer before it is sent.
 */
export function ticketsRoundedOff(
  {category, ticketIds = []}: Subject,
  owing: readonly Ticket[],
  roundedCents: number,
): string[] {
  const newest = owing[owing.length - 1];
  return category === 'total_debt' && newest && leftOn(newest) >= roundedCents
    ? [newest.id]
    : ticketIds;
}
