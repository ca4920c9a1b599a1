import {
  sum,
  toQty,
  type DailySales,
  type SalesByDay,
  type SalesDay,
} from '@steelyard/ledger';
import {boundsOf, type Range} from '../books/range';
import {totalsBetween} from '../books/totals';
import {statement, type Db} from '../db/sql';

const selectDays = statement<SalesDay>(`
  SELECT day, ticket_count AS "ticketCount", own_cents AS "ownCents",
    consigned_cents AS "consignedCents", own_cents + consigned_cents AS "totalCents"
  FROM sales_days
  WHERE stall_id = $1 AND day BETWEEN $2 AND $3
  ORDER BY day`);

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
  const days = await selectDays(db, stallId, ...boundsOf(range));
  return {
    ticketCount: sum(days.map(day => day.ticketCount)),
    ownCents: sum(days.map(day => day.ownCents)),
    consignedCents: sum(days.map(day => day.consignedCents)),
    totalCents: sum(days.map(day => day.totalCents)),
    days,
  };
}

export async function dailySales(
  db: Db,
  stallId: string,
  range: Range,
): Promise<DailySales> {
  const [products, sales] = await Promise.all([
    selectProducts(db, stallId, ...boundsOf(range)),
    salesByDay(db, stallId, range),
  ]);
  return {
    ...sales,
    products: products.map(({qtyMilli, ...product}) => ({
      ...product,
      qty: toQty(qtyMilli),
    })),
  };
}
