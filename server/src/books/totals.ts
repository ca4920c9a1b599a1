/** Each table of day totals, the table that sums it by month, and the columns that they share. */
const monthly = {
  day_totals: ['month_totals', 'book, part, cents'],
  product_days: [
    'product_months',
    'product_id, qty_milli, net_cents, own_milli, own_cents',
  ],
} as const;

/** SQL for the first day of a day's month. */
export const monthOf = (day: string): string =>
  `date_trunc('month', (${day})::timestamp)::date`;

/** SQL for rows that add up to a range of days: its whole months, and the days at either end. */
export function totalsBetween(
  days: keyof typeof monthly,
  where: string,
  [from, to] = ['$2::date', '$3::date'],
): string {
  const [months, columns] = monthly[days];
  const wholeFrom = monthOf(`${from} - 1 + interval '1 month'`);
  const wholeUntil = monthOf(`${to} + 1`);
  const rowsOf = (table: string) =>
    `SELECT ${columns} FROM ${table} WHERE ${where}`;
  return `(
    ${rowsOf(days)} AND day BETWEEN ${from} AND least(${to}, ${wholeFrom} - 1)
    UNION ALL ${rowsOf(months)} AND month >= ${wholeFrom} AND month < ${wholeUntil}
    UNION ALL ${rowsOf(days)} AND day BETWEEN greatest(${wholeFrom}, ${wholeUntil}) AND ${to}
    OFFSET 0) totals`;
}

/** The same for all days after one. */
export const totalsAfter = (
  days: keyof typeof monthly,
  where: string,
  day: string,
): string => totalsBetween(days, where, [`${day} + 1`, "date 'infinity'"]);
