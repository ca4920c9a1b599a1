import {
  isOwing,
  type CashCategory,
  type CashEntryRequest,
  type StallRows,
} from '@steelyard/ledger';
import {drawerOf} from '../../funds/accounts';
import {owedOn} from '../debts';
import {categoriesOf} from '../entries';
import type {CashierParams} from '../screens';

export type FormKind = 'receipt' | 'payment';
export type FormParams = NonNullable<
  CashierParams['ReceiptForm'] & CashierParams['PaymentForm']
>;

export const accountFieldOf = {
  receipt: 'toAccountId',
  payment: 'fromAccountId',
} as const;

function subjectOf(kind: FormKind, params: FormParams, rows: StallRows) {
  const category: CashCategory =
    categoriesOf(kind).find(name => name === params.category) ??
    (kind === 'receipt' ? 'total_debt' : 'daily');
  const ticket = rows.records.get(params.ticketId ?? '');
  const truckloadId = params.truckloadId ?? null;
  if (category === 'ticket' && ticket && isOwing(ticket)) {
    const contactId = ticket.customerId;
    return {category, truckloadId, contactId, ticketIds: [ticket.id]};
  }
  const consignorId = rows.truckloads.get(truckloadId ?? '')?.consignorId;
  const contactId =
    category === 'truckload' ? null : (consignorId ?? params.contactId ?? null);
  return {category, truckloadId, contactId, ticketIds: []};
}

/** What a form opens with: whatever led to it, all that this owes, and the cash drawer. */
export function startOf(kind: FormKind, params: FormParams, rows: StallRows) {
  const subject = subjectOf(kind, params, rows);
  return {
    ...subject,
    amountCents: owedOn(subject, rows) || undefined,
    [accountFieldOf[kind]]: drawerOf([...rows.accounts.values()])?.id,
    note: '',
    occurredAt: null,
  };
}

/** A refused receipt may name tickets that have been paid or discarded since. */
export const stillOwing = (request: CashEntryRequest, rows: StallRows) => ({
  ...request,
  ticketIds: request.ticketIds.filter(id => {
    const ticket = rows.records.get(id);
    return ticket && isOwing(ticket);
  }),
});
