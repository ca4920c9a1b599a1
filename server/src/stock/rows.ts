import {toQty, type Lot} from '@steelyard/ledger';

export type LotRow = Omit<Required<Lot>, 'qty'> & {qtyMilli: number};

/** Selects each lot `l`. */
export const selectLots = `
  SELECT product_id AS "productId", truckload_id AS "truckloadId",
    qty_milli AS "qtyMilli", value_cents AS "valueCents",
    (SELECT at FROM standing_counts
     WHERE stall_id = l.stall_id AND subject = l.product_id || '/' || coalesce(l.truckload_id::text, 'own')
     ORDER BY at DESC LIMIT 1) AS "countedAt"
  FROM lots l`;

export const toLot = ({qtyMilli, ...lot}: LotRow): Lot => ({
  ...lot,
  qty: toQty(qtyMilli),
});
