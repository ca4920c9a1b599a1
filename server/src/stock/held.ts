import type {LotRef} from '@steelyard/ledger';
import {totalsAfter} from '../books/totals';
import {nilId, statement} from '../db/sql';

export type HeldLot = LotRef & {
  qtyMilli: number;
  valueCents: number;
};

const dayOfMove = (end: 'min' | 'max') =>
  `(SELECT ${end}(day) FROM stock_moves WHERE stall_id = $1 AND truckload_id = t.id)`;

/**
 * Takes the stall, and a range's first and last day. Gives every lot that may have held
 * or moved goods in the range, as it stood at the end: what it holds now, less what moved since.
 */
export const selectHeld = statement<HeldLot>(`
  WITH all_lots AS MATERIALIZED (
    SELECT product_id, source_id, truckload_id, qty_milli, value_cents FROM lots WHERE stall_id = $1
  ), own_since AS (
    SELECT product_id, sum(own_milli) AS qty_milli, sum(own_cents) AS value_cents
    FROM ${totalsAfter('product_days', 'stall_id = $1', '$3::date')} GROUP BY product_id
  ), on_the_stall AS MATERIALIZED (
    SELECT id FROM truckloads t
    WHERE stall_id = $1 AND CASE
      -- A sale may be dated before its truckload's arrival.
      WHEN arrived_at > $3 AND ${dayOfMove('min')} > $3 THEN false
      ELSE id IN (SELECT source_id FROM all_lots WHERE qty_milli <> 0) OR ${dayOfMove('max')} >= $2 END
  )
  SELECT product_id AS "productId", truckload_id AS "truckloadId",
    l.qty_milli - coalesce(since.qty_milli, 0) AS "qtyMilli", l.value_cents - coalesce(since.value_cents, 0) AS "valueCents"
  FROM (
    SELECT * FROM all_lots WHERE truckload_id IS NULL OR source_id IN (SELECT id FROM on_the_stall) OFFSET 0) l
  LEFT JOIN (
    SELECT '${nilId}'::uuid AS source_id, * FROM own_since
    UNION ALL
    SELECT t.id, moved.* FROM on_the_stall t, LATERAL (
      SELECT product_id, sum(qty_milli), sum(value_cents) FROM stock_moves
      WHERE stall_id = $1 AND truckload_id = t.id AND day > $3 GROUP BY product_id) moved
  ) since USING (product_id, source_id)
  ORDER BY product_id, source_id`);
