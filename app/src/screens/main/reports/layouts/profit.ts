import {
  formatCents,
  type ProfitAndLoss,
  type ProfitFigures,
} from '@steelyard/ledger';
import {overTime} from '../charts/figures';
import {fact, type Context, type Report} from '../report';
import type {RecordList} from '../screens';

const incomeOf = (figures: ProfitFigures) =>
  figures.salesCents + figures.commissionCents + figures.otherIncomeCents;

export function profitReport(
  profit: ProfitAndLoss,
  {t, dates, range, navigate}: Context,
): Report {
  const open =
    (list: RecordList, days = range) =>
    () =>
      navigate('ReportRecords', {list, ...days});
  const name = t('reports.profit.profit');
  return {
    headline: {label: name, cents: profit.profitCents},
    facts: [
      fact(t('reports.profit.sales'), profit.salesCents, open('ticket')),
      fact(t('reports.profit.cost'), -profit.costCents, () =>
        navigate('StockLog', {productId: undefined, ...range}),
      ),
      fact(t('terms.commission'), profit.commissionCents, () =>
        navigate('TruckloadSettlement', range),
      ),
      fact(
        t('reports.profit.otherIncome'),
        profit.otherIncomeCents,
        open('receipt'),
      ),
      fact(
        t('reports.profit.expenses'),
        -profit.expensesCents,
        open('payment'),
      ),
      fact(
        t('reports.profit.stockLoss'),
        -profit.stockLossCents,
        open('stocktake'),
      ),
      fact(
        t('reports.cash.difference'),
        -profit.cashShortCents,
        open('settlement'),
      ),
      fact(
        t('reports.lists.writeOff'),
        -profit.writeOffCents,
        open('writeOff'),
      ),
    ],
    sections: [
      {
        title: t('reports.byDay'),
        chart: {
          shape: 'bars',
          ...overTime(range, dates, profit.days, [
            [name, day => day.profitCents],
          ]),
        },
        columns: [
          t('dates.date'),
          t('reports.profit.income'),
          t('reports.profit.costs'),
          name,
        ],
        rows: [...profit.days].reverse().map(({day, ...figures}) => ({
          key: day,
          cells: [
            dates.date(day),
            formatCents(incomeOf(figures)),
            formatCents(incomeOf(figures) - figures.profitCents),
            formatCents(figures.profitCents),
          ],
          onPress: open('ticket', {from: day, to: day}),
        })),
      },
    ],
  };
}
