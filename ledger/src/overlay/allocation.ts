import {ticketStatus, type Ticket} from '../api';
import {spread} from '../effects';
import {sum} from '../numbers/money';
import type {Layer} from './Layer';
import {isOwing, olderFirst, type LocalRecord} from './rows';

type LocalTicket = LocalRecord<'ticket'>;

/** What can pay a ticket. */
export type Credit = LocalRecord<'cashEntry' | 'writeOff'>;

const isCredit = (record: LocalRecord | undefined): record is Credit =>
  record?.recordKind === 'writeOff' ||
  (record?.recordKind === 'cashEntry' &&
    (record.category === 'ticket' || record.category === 'total_debt'));

const unspentCents = (credit: Credit) =>
  credit.amountCents -
  credit.returnedCents -
  sum(credit.allocations.map(({cents}) => cents));

const asDebts = (records: LocalRecord[]) =>
  records
    .filter(isOwing)
    .sort(olderFirst)
    .map(({id, totalCents, paidCents}) => ({
      id,
      openCents: totalCents - paidCents,
    }));

function repay(
  layer: Layer,
  ticket: LocalTicket,
  cents: number,
  paidBy: Ticket['paidBy'],
) {
  const paid = {...ticket, paidBy, paidCents: ticket.paidCents + cents};
  layer.putRecord({...paid, status: ticketStatus(paid)});
}

/** A credit with no id is money from a receipt that the device doesn't hold. */
function allocate(
  layer: Layer,
  credits: {id: string | null; openCents: number}[],
  debts: {id: string; openCents: number}[],
  against: boolean,
) {
  for (const share of spread(credits, debts)) {
    const {cents} = share;
    const ticket = layer.get('records', share.debt.id) as LocalTicket;
    const credit = layer.get('records', share.credit.id);
    if (!isCredit(credit)) {
      repay(layer, ticket, cents, ticket.paidBy);
      continue;
    }
    const {id: recordId, recordKind, occurredAt, createdBy} = credit;
    const accountId = 'toAccountId' in credit ? credit.toAccountId : null;
    repay(layer, ticket, cents, [
      ...ticket.paidBy,
      {recordId, recordKind, accountId, cents, against, occurredAt, createdBy},
    ]);
    const {id: ticketId, day, number} = ticket;
    layer.putRecord({
      ...credit,
      allocations: [...credit.allocations, {ticketId, day, number, cents}],
    });
  }
}

export function payTickets(layer: Layer, credit: Credit, ticketIds: string[]) {
  allocate(
    layer,
    [{id: credit.id, openCents: credit.amountCents}],
    asDebts(
      [...new Set(ticketIds)].flatMap(id => layer.get('records', id) ?? []),
    ),
    credit.recordKind === 'cashEntry',
  );
}

/**
 * Lets a customer's credit pay their oldest tickets. Other debts are paid before
 * tickets, so the credit is what the tickets owe beyond the balance.
 */
export function applyCredit(layer: Layer, contactId: string | null): void {
  const customer = layer.get('contacts', contactId);
  if (customer?.kind !== 'customer' || customer.balanceCents === undefined) {
    return;
  }
  const records = layer.standingRecordsOf(customer.id);
  const debts = asDebts(records);
  let creditCents =
    sum(debts.map(debt => debt.openCents)) - Math.max(0, customer.balanceCents);
  // Older money is spent first, so what is left is of the latest.
  const credits = records
    .filter(isCredit)
    .sort((a, b) => olderFirst(b, a))
    .map(credit => {
      const openCents = Math.max(
        0,
        Math.min(creditCents, unspentCents(credit)),
      );
      creditCents -= openCents;
      return {id: credit.id, openCents};
    })
    .reverse();
  allocate(
    layer,
    [{id: null, openCents: creditCents}, ...credits],
    debts,
    false,
  );
}

/** Parts a ticket from a credit that pays it. `returnedCents` leave the credit for good. */
export function release(
  layer: Layer,
  {ticketId, creditId}: {ticketId: string; creditId: string},
  returnedCents = 0,
): void {
  const ticket = layer.get('records', ticketId);
  if (ticket?.recordKind === 'ticket') {
    const shares = ticket.paidBy.filter(paid => paid.recordId === creditId);
    const others = ticket.paidBy.filter(paid => !shares.includes(paid));
    repay(layer, ticket, -sum(shares.map(({cents}) => cents)), others);
  }
  const credit = layer.get('records', creditId);
  if (isCredit(credit)) {
    layer.putRecord({
      ...credit,
      allocations: credit.allocations.filter(
        paid => paid.ticketId !== ticketId,
      ),
      returnedCents: credit.returnedCents + returnedCents,
    });
  }
}
