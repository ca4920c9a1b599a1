import {
  sum,
  toQty,
  type DailySales,
  type SalesByDay,
  type SalesDay,
} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {boundsOf, type Range} from '../books/range';
import {totalsBetween} from '../books/totals';
import {inSnapshot, statement, type Db} from '../db/sql';

// Years of days cross in half the time as one list for each column.
const selectDays = statement<{
  days: string[] | null;
  ticketCounts: number[];
  ownCents: number[];
  consignedCents: number[];
}>(`
  SELECT json_agg(day) AS days, json_agg(ticket_count) AS "ticketCounts",
    json_agg(own_cents) AS "ownCents", json_agg(consigned_cents) AS "consignedCents"
  FROM (SELECT * FROM sales_days WHERE stall_id = $1 AND day BETWEEN $2 AND $3 ORDER BY day) listed`);

async function readDays(
  db: Db,
  stallId: string,
  range: Range,
): Promise<SalesDay[]> {
  const [lists] = await selectDays(db, stallId, ...boundsOf(range));
  const {days, ticketCounts, ownCents, consignedCents} = lists!;
  return (days ?? []).map((day, index) => ({
    day,
    ticketCount: ticketCounts[index]!,
    ownCents: ownCents[index]!,
    consignedCents: consignedCents[index]!,
    totalCents: ownCents[index]! + consignedCents[index]!,
  }));
}

type ProductRow = Omit<DailySales['products'][number], 'qty'> & {
  qtyMilli: number;
};

const selectProducts = statement<ProductRow>(`
  SELECT p.id AS "productId", p.name, p.unit, sold.qty_milli AS "qtyMilli", sold.net_cents AS "netCents"
  FROM (
    SELECT product_id, sum(qty_milli) AS qty_milli, sum(net_cents) AS net_cents
    FROM ${totalsBetween('product_days', 'stall_id = $1')}
    GROUP BY product_id
  ) sold
  JOIN products p ON p.stall_id = $1 AND p.id = sold.product_id
  WHERE sold.qty_milli <> 0 OR sold.net_cents <> 0
  ORDER BY sold.net_cents DESC, p.name, p.id`);

export async function salesByDay(
  db: Db,
  stallId: string,
  range: Range,
): Promise<SalesByDay> {
  const days = await readDays(db, stallId, range);
  return {
    ticketCount: sum(days.map(day => day.ticketCount)),
    ownCents: sum(days.map(day => day.ownCents)),
    consignedCents: sum(days.map(day => day.consignedCents)),
    totalCents: sum(days.map(day => day.totalCents)),
    days,
  };
}

export async function dailySales(
  db: Pool,
  stallId: string,
  range: Range,
): Promise<DailySales> {
  const bounds = boundsOf(range);
  const [sales, products] = await inSnapshot(db, (tx, commit) =>
    Promise.all([
      salesByDay(tx, stallId, range),
      selectProducts(tx, stallId, ...bounds),
      commit(),
    ]),
  );
  return {
    ...sales,
    products: products.map(({qtyMilli, ...product}) => ({
      ...product,
      qty: toQty(qtyMilli),
    })),
  };
}
