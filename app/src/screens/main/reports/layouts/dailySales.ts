import {formatCents, type DailySales} from '@steelyard/ledger';
import {quantityText} from '../../../../utils/quantityText';
import {byName, largest, overTime} from '../charts/figures';
import {fact, inOneLine, type Context, type Report} from '../report';

const namedSlices = 5;

export function dailySalesReport(
  sales: DailySales,
  {t, dates, range, navigate}: Context,
): Report {
  const own = t('reports.sales.own');
  const consigned = t('reports.sales.consigned');
  const total = t('reports.sales.total');
  const tickets = t('reports.lists.ticket');
  // Voids of earlier days' tickets can leave a product below zero, which is no slice.
  const slices = sales.products
    .filter(product => product.netCents > 0)
    .map(({name, netCents}) => ({name, cents: netCents}));
  return {
    headline: {label: total, cents: sales.totalCents},
    facts: [
      fact(own, sales.ownCents),
      fact(consigned, sales.consignedCents),
      {label: tickets, value: String(sales.ticketCount)},
    ],
    sections: [
      {
        title: t('reports.byDay'),
        chart: {
          shape: 'stacked',
          ...overTime(range, dates, sales.days, [
            [own, day => day.ownCents],
            [consigned, day => day.consignedCents],
          ]),
        },
        columns: [t('dates.date'), tickets, total],
        rows: [...sales.days].reverse().map(({day, ...sold}) => ({
          key: day,
          cells: [
            dates.date(day),
            String(sold.ticketCount),
            formatCents(sold.totalCents),
          ],
          notes: inOneLine([
            [own, sold.ownCents],
            [consigned, sold.consignedCents],
          ]),
          onPress: () =>
            navigate('ReportRecords', {list: 'ticket', from: day, to: day}),
        })),
      },
      {
        title: t('reports.sales.byProduct'),
        chart: {
          shape: 'donut',
          ...byName(total, largest(slices, namedSlices, t('reports.others'))),
        },
        columns: [t('terms.product'), t('terms.quantity'), total],
        rows: sales.products.map(({productId, name, qty, unit, netCents}) => ({
          key: productId,
          cells: [name, quantityText(qty, unit, t), formatCents(netCents)],
          onPress: () => navigate('StockLog', {productId, ...range}),
        })),
      },
    ],
  };
}
