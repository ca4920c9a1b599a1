import {
  books,
  type Book,
  type ProfitAndLoss,
  type ProfitFigures,
} from '@steelyard/ledger';
import {boundsOf, type Range} from '../books/range';
import {totalsBetween} from '../books/totals';
import {nilId, statement, type Db} from '../db/sql';
import {firstListedDay} from './listedDays';

const bookOf = {
  salesCents: 'sales',
  costCents: 'cost',
  commissionCents: 'commission',
  otherIncomeCents: 'other_income',
  expensesCents: 'expenses',
  stockLossCents: 'stock_loss',
  cashShortCents: 'cash_short',
  writeOffCents: 'write_offs',
} satisfies Record<Exclude<keyof ProfitFigures, 'profitCents'>, Book>;

const figures = Object.entries(bookOf).map(([figure, book]) => {
  const sign = books[book] === 'income' ? '-' : '';
  return `${sign}coalesce(sum(cents) FILTER (WHERE book = '${book}'), 0) AS "${figure}"`;
});

const sums = `${figures.join(', ')}, -coalesce(sum(cents), 0) AS "profitCents"`;
const inBooks = `stall_id = $1 AND subject_id = '${nilId}' AND book = ANY('{${Object.values(bookOf)}}')`;

const selectWhole = statement<ProfitFigures>(
  `SELECT ${sums} FROM ${totalsBetween('day_totals', inBooks)}`,
);

const selectDays = statement<ProfitAndLoss['days'][number]>(`
  SELECT day, ${sums} FROM day_totals
  WHERE ${inBooks} AND day BETWEEN $2 AND $3
  GROUP BY day
  ORDER BY day`);

export async function profitAndLoss(
  db: Db,
  stallId: string,
  range: Range,
): Promise<ProfitAndLoss> {
  const daysFrom = await firstListedDay(db, stallId, range);
  const [from, to] = boundsOf(range);
  const [[whole], days] = await Promise.all([
    selectWhole(db, stallId, from, to),
    selectDays(db, stallId, daysFrom ?? from, to),
  ]);
  return {...whole!, daysFrom, days};
}
