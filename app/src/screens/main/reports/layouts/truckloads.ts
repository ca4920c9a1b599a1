import {formatCents, type TruckloadReport} from '@steelyard/ledger';
import {present, type SheetRow} from '../../../../services/sheets';
import type {DayRange} from '../../../../utils';
import {byName} from '../charts/figures';
import {
  fact,
  inOneLine,
  type Context,
  type Figure,
  type Report,
} from '../report';

const chartedTruckloads = 8;

export function truckloadsReport(
  {items, totals, next}: TruckloadReport,
  {t, dates, navigate}: Context<DayRange>,
): Report {
  const due = t('contacts.account.due');
  const paid = t('reports.truckloads.paid');
  const left = t('contacts.account.leftToPay');
  const writtenOff = t('contacts.account.writeOffs');
  const partsOf = (dues: Omit<typeof totals, 'count' | 'openCount'>) =>
    present<Figure>(
      dues.openingCents !== 0 && [t('recordKinds.opening'), dues.openingCents],
      [t('contacts.account.netSales'), dues.salesCents],
      [t('contacts.account.expenses'), -dues.expensesCents],
      [t('terms.commission'), -dues.commissionCents],
    );
  const bars = items.slice(0, chartedTruckloads).map(({label, dueCents}) => ({
    name: label,
    cents: dueCents,
  }));
  return {
    headline: {label: left, cents: totals.leftCents},
    facts: present<SheetRow>(
      ...partsOf(totals).map(figure => fact(...figure)),
      {...fact(due, totals.dueCents), strong: true},
      fact(paid, -totals.paidCents),
      totals.writtenOffCents !== 0 && fact(writtenOff, -totals.writtenOffCents),
    ),
    caveat: next
      ? t('reports.truckloads.latest', {
          listed: items.length,
          all: totals.count,
        })
      : undefined,
    sections: [
      {
        title: t('reports.truckloads.byTruckload'),
        chart: {
          shape: 'rows',
          ...byName(t('reports.truckloads.latestDues'), bars),
        },
        columns: [
          t('terms.truckload'),
          t('reports.truckloads.due'),
          paid,
          t('reports.truckloads.left'),
        ],
        rows: items.map(truckload => ({
          key: truckload.id,
          cells: [
            truckload.label,
            ...[
              truckload.dueCents,
              truckload.paidCents,
              truckload.leftCents,
            ].map(formatCents),
          ],
          notes: [
            [
              t(`contacts.truckloads.${truckload.status}`),
              truckload.consignorName,
              dates.date(truckload.arrivedAt),
            ].join(' · '),
            ...inOneLine([
              ...partsOf(truckload),
              [writtenOff, -truckload.writtenOffCents],
            ]),
          ],
          onPress: () => navigate('Truckload', {id: truckload.id}),
        })),
      },
    ],
  };
}
