import {formatCents, sum, type LocalRecord} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {
  present,
  type Sheet,
  type SheetRow,
  type SheetTable,
} from '../../../services/sheets';
import {useCurrent, useNow, useStall} from '../../../store/hooks';
import {quantityText} from '../../../utils';
import {stamp} from './stamp';

type Ticket = LocalRecord<'ticket'>;
type Read = ReturnType<typeof useCurrent>;

const goods = (ticket: Ticket, read: Read, t: TFunction): SheetTable => ({
  kind: 'table',
  columns: [
    {label: t('terms.product'), type: 'text'},
    {label: t('sheets.ticket.qty'), type: 'figure'},
    {label: t('sheets.ticket.price'), type: 'figure'},
    {label: t('common.amount'), type: 'figure'},
  ],
  rows: ticket.lines.map(line => {
    const product = read('products').get(line.productId);
    return {
      cells: [
        product?.name ?? '',
        quantityText(line.qty, product?.unit, t),
        formatCents(line.unitPriceCents),
        formatCents(line.lineCents),
      ],
      notes: present(
        line.weighing && t('sheets.ticket.weighing', line.weighing),
      ),
    };
  }),
});

function paymentRows(ticket: Ticket, read: Read, t: TFunction): SheetRow[] {
  const {payments, paidCents, totalCents} = ticket;
  // After a later receipt or a void, the first payments no longer tell the story.
  const asWritten = sum(payments.map(({cents}) => cents)) === paidCents;
  const paid = asWritten
    ? payments.map(({accountId, cents}) => ({
        label: t('sheets.ticket.paidInto', {
          account: read('accounts').get(accountId)?.name ?? '',
        }),
        value: formatCents(cents),
      }))
    : [{label: t('ticketStates.paid'), value: formatCents(paidCents)}];
  return present<SheetRow>(
    ...paid,
    paidCents < totalCents && {
      label: t(ticket.customerId ? 'terms.onCredit' : 'ticketStates.unpaid'),
      value: formatCents(totalCents - paidCents),
      strong: true,
    },
  );
}

const debtRow = (balanceCents: number, t: TFunction): SheetRow => ({
  label: t(balanceCents < 0 ? 'sheets.ticket.prepaid' : 'sheets.ticket.debt'),
  value: formatCents(Math.abs(balanceCents)),
  strong: true,
});

/** Names and the debt are read at the call, so a ticket that was just saved counts in it. */
export function useTicketSheet() {
  const {t} = useTranslation();
  const {name, timeZone} = useStall();
  const read = useCurrent();
  const now = useNow();

  return (ticket: Ticket, {reprint = false} = {}): Sheet => {
    const {customerId, day, number, sync, voided, voidReason} = ticket;
    const customer = read('contacts').get(customerId ?? '');
    const clerk = read('people').get(ticket.createdBy);
    const soldAt = stamp(ticket.occurredAt, timeZone);
    const paidNowCents = sum(ticket.payments.map(({cents}) => cents));
    const onCredit =
      customerId !== null &&
      !voided &&
      Math.min(paidNowCents, ticket.paidCents) < ticket.totalCents;

    const head = present<SheetRow>(
      {
        label: t('contactKinds.customer'),
        value: customerId ? (customer?.name ?? '') : t('terms.walkIn'),
        strong: true,
      },
      {label: t('dates.time'), value: soldAt},
      !soldAt.startsWith(day) && {label: t('sheets.day'), value: day},
      clerk && {label: t('roles.sales'), value: clerk.displayName},
      {label: t('sheets.ticket.slipCode'), value: ticket.slipCode},
      reprint && {label: t('sheets.printedAt'), value: stamp(now(), timeZone)},
    );
    const discount = present(
      ticket.discountCents > 0 && {
        label: t('sheets.ticket.discount'),
        value: formatCents(-ticket.discountCents),
      },
    );
    const outcome = voided
      ? [{label: t('sheets.voidReason'), value: voidReason ?? ''}]
      : present(
          ...paymentRows(ticket, read, t),
          onCredit &&
            customer?.balanceCents !== undefined &&
            debtRow(customer.balanceCents, t),
        );

    return {
      issuer: name,
      title: number ? t('sheets.ticket.title', {number}) : t('terms.ticket'),
      marks: present(
        voided && t('sheets.marks.void'),
        sync && t(`sheets.marks.${sync}`),
        reprint && t('sheets.marks.reprint'),
      ),
      blocks: [
        {kind: 'rows', rows: head},
        goods(ticket, read, t),
        {kind: 'rows', rows: discount},
        {
          kind: 'total',
          label: t('common.total'),
          value: formatCents(ticket.totalCents),
        },
        {kind: 'rows', rows: outcome},
        {kind: 'sign', labels: present(onCredit && t('sheets.ticket.sign'))},
      ],
    };
  };
}
