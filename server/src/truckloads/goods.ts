import {toQty, type Truckload, type TruckloadGoods} from '@steelyard/ledger';
import {isVoided} from '../books/records';
import {statement, type Db} from '../db/sql';

type NamedProduct = Pick<TruckloadGoods, 'productId' | 'name' | 'unit'>;

/** Adds the product's name and unit to each row `g` of a query that gives a "productId". */
export const withProduct = (rows: string): string => `
  SELECT g.*, p.name, p.unit
  FROM (${rows}) g
  CROSS JOIN LATERAL (SELECT * FROM products WHERE stall_id = $1 AND id = g."productId" LIMIT 1) p`;

interface Received extends NamedProduct {
  receivedMilli: number;
  receivedPackages: number | null;
}

interface Consigned extends Received {
  soldMilli: number | null;
  soldPackages: number | null;
  lostMilli: number | null;
  transferredMilli: number | null;
  leftMilli: number;
  leftPackages: number | null;
}

// What is left can be told in packages only while all that moved was weighed.
const selectConsigned = statement<Consigned>(`${withProduct(`
  SELECT product_id AS "productId",
    sum(milli) FILTER (WHERE reason IN ('purchase', 'transfer_in')) AS "receivedMilli",
    nullif(sum(packages) FILTER (WHERE reason = 'purchase'), 0) AS "receivedPackages",
    -sum(milli) FILTER (WHERE reason = 'sale') AS "soldMilli",
    nullif(-sum(packages) FILTER (WHERE reason = 'sale'), 0) AS "soldPackages",
    -sum(milli) FILTER (WHERE reason = 'stocktake') AS "lostMilli",
    -sum(milli) FILTER (WHERE reason = 'transfer_out') AS "transferredMilli",
    sum(milli) AS "leftMilli", CASE WHEN bool_and(all_weighed) THEN sum(packages) END AS "leftPackages"
  FROM (
    SELECT product_id, reason, sum(qty_milli) AS milli, sum(packages) AS packages,
      coalesce(sum(qty_milli) FILTER (WHERE packages = 0), 0) = 0 AS all_weighed
    FROM stock_moves
    WHERE stall_id = $1 AND truckload_id = $2
    GROUP BY product_id, reason HAVING sum(qty_milli) <> 0
  ) moved
  GROUP BY product_id`)}
  ORDER BY p.name, p.id`);

const selectOwn = statement<Received>(`${withProduct(`
  SELECT "productId", (sum(qty) * 1000)::bigint AS "receivedMilli",
    nullif(sum((weighing->>'packages')::int), 0) AS "receivedPackages"
  FROM records r, jsonb_to_recordset(body->'lines') AS line ("productId" uuid, qty numeric, weighing jsonb)
  WHERE stall_id = $1 AND truckload_id = $2 AND kind = 'purchase' AND NOT ${isVoided('r.id')}
  GROUP BY "productId"`)}
  ORDER BY p.name, p.id`);

const count = (milli: number | null, packages: number | null = null) => ({
  qty: toQty(milli ?? 0),
  packages,
});

const received = ({
  productId,
  name,
  unit,
  ...row
}: Received): TruckloadGoods => ({
  productId,
  name,
  unit,
  received: count(row.receivedMilli, row.receivedPackages),
  sold: null,
  lost: null,
  transferred: null,
  left: null,
});

export async function readGoods(
  db: Db,
  {stallId, id, consignorId}: Truckload,
): Promise<TruckloadGoods[]> {
  if (!consignorId) {
    return (await selectOwn(db, stallId, id)).map(received);
  }
  return (await selectConsigned(db, stallId, id)).map(row => ({
    ...received(row),
    sold: count(row.soldMilli, row.soldPackages),
    lost: count(row.lostMilli),
    transferred: count(row.transferredMilli),
    left: count(row.leftMilli, row.leftPackages),
  }));
}
