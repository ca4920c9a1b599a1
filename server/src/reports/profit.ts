import {
  books,
  profitFigures,
  type Book,
  type ProfitAndLoss,
  type ProfitFigures,
} from '@steelyard/ledger';
import {boundsOf, type Range} from '../books/range';
import {nilId, statement, type Db} from '../db/sql';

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

// The first row, which has no day, is the whole range's.
const selectProfit = statement<ProfitFigures & {day: string}>(`
  SELECT day, ${figures.join(', ')}, -coalesce(sum(cents), 0) AS "profitCents"
  FROM day_totals
  WHERE stall_id = $1 AND subject_id = '${nilId}' AND day BETWEEN $2 AND $3 AND book = ANY($4)
  GROUP BY ROLLUP (day)
  ORDER BY day NULLS FIRST`);

export async function profitAndLoss(
  db: Db,
  stallId: string,
  range: Range,
): Promise<ProfitAndLoss> {
  const [whole, ...days] = await selectProfit(
    db,
    stallId,
    ...boundsOf(range),
    Object.values(bookOf),
  );
  return {...profitFigures.parse(whole), days};
}
