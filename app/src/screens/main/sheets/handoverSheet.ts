import {
  formatCents,
  type Handover,
  type HandoverLine,
  type HandoverVoid,
} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {
  present,
  type Sheet,
  type SheetBlock,
  type SheetRow,
  type SheetTableRow,
} from '../../../services/sheets';
import {useStall} from '../../../store/hooks';
import {stamp} from './stamp';

function difference(cents: number, t: TFunction) {
  const side = cents > 0 ? 'over' : 'short';
  return {
    label: t(`sheets.handover.${cents === 0 ? 'difference' : side}`),
    value: formatCents(Math.abs(cents)),
  };
}

const amount = (label: string, cents: number): SheetRow => ({
  label,
  value: formatCents(cents),
});

/** The figures that add up to an account's expected balance, on the sheet and on screen. */
export const expectedRows = (line: HandoverLine, t: TFunction) =>
  present<SheetRow>(
    amount(t('sheets.handover.opening'), line.openingCents),
    amount(t('sheets.handover.receipts'), line.receiptsCents),
    amount(t('sheets.handover.payments'), -line.paymentsCents),
    amount(t('sheets.handover.transfers'), line.transfersCents),
    ...line.others.map(({name, cents}) =>
      amount(t('sheets.handover.by', {name}), cents),
    ),
    line.nextDayCents !== 0 &&
      amount(t('sheets.handover.nextDay'), line.nextDayCents),
    line.earlierCountsCents !== 0 &&
      amount(t('sheets.handover.earlierCounts'), line.earlierCountsCents),
  );

function accountBlock(
  line: Handover['lines'][number],
  t: TFunction,
): SheetBlock {
  const counted = t('sheets.handover.counted');
  const count =
    line.countedCents === null
      ? [{label: counted, value: t('sheets.handover.notCounted')}]
      : [
          amount(counted, line.countedCents),
          {
            ...difference(line.differenceCents, t),
            strong: line.differenceCents !== 0,
          },
        ];
  const rows = present<SheetRow>(
    ...expectedRows(line, t),
    {
      ...amount(t('sheets.handover.expected'), line.expectedCents),
      strong: true,
    },
    ...count,
  );
  return {
    kind: 'rows',
    title: line.name,
    rows: rows.map(row => ({...row, indent: true})),
  };
}

export function voidRow(
  entry: HandoverVoid,
  day: string,
  t: TFunction,
): SheetTableRow {
  const {record, ticketNumber: number, category, amountCents} = entry;
  const kind = category
    ? t(`cashCategories.${category}`)
    : t(`recordKinds.${record.recordKind}`);
  const what = number ? t('sheets.ticket.title', {number}) : kind;
  return {
    cells: [
      record.day === day ? what : `${what} (${record.day})`,
      amountCents === null ? '' : formatCents(amountCents),
    ],
    notes: [`${entry.createdByName}: ${entry.reason}`],
  };
}

export function useHandoverSheet() {
  const {t} = useTranslation();
  const {name, timeZone} = useStall();

  return (handover: Handover, {reprint = false} = {}): Sheet => ({
    issuer: name,
    title: t('sheets.handover.title'),
    subtitle: handover.day,
    marks: present(
      handover.voidReason !== null && t('sheets.marks.void'),
      reprint && t('sheets.marks.reprint'),
    ),
    blocks: [
      {
        kind: 'rows',
        rows: present<SheetRow>(
          {label: t('roles.cashier'), value: handover.cashierName},
          {
            label: t(
              `sheets.handover.${handover.closesDay ? 'dayClosed' : 'shiftClosed'}`,
            ),
            value: stamp(handover.closedAt, timeZone),
          },
          handover.voidReason !== null && {
            label: t('sheets.voidReason'),
            value: handover.voidReason,
          },
        ),
      },
      ...handover.lines.map(line => accountBlock(line, t)),
      {kind: 'total', ...difference(handover.differenceCents, t)},
      handover.voids.length === 0
        ? {kind: 'text', text: t('sheets.handover.noVoids')}
        : {
            kind: 'table',
            columns: [
              {label: t('sheets.handover.voids'), type: 'text'},
              {label: t('common.amount'), type: 'figure'},
            ],
            rows: handover.voids.map(entry => voidRow(entry, handover.day, t)),
          },
      {
        kind: 'sign',
        labels: [t('sheets.handover.givenBy'), t('sheets.handover.takenBy')],
      },
    ],
  });
}
