import {
  beginning,
  toQty,
  type endpoints,
  type StockMove,
} from '@steelyard/ledger';
import type * as z from 'zod';
import {
  keyOf,
  newestFirst,
  oldestFirst,
  pageTop,
  type Keyed,
} from '../books/order';
import {boundsOf} from '../books/range';
import {joinRecords} from '../books/records';
import {statement, type Db} from '../db/sql';
import {toPage} from '../http/paging';

type MoveRow = Keyed &
  Omit<StockMove, 'id' | 'qty'> & {
    qtyMilli: number;
    recordDay: string;
    recordAt: string;
  };

const listWhere = (filter: string) =>
  statement<MoveRow>(`
    SELECT ${oldestFirst}, l.stall_id AS "stallId", l.product_id AS "productId", l.truckload_id AS "truckloadId",
      l.qty_milli AS "qtyMilli", l.value_cents AS "valueCents",
      CASE WHEN l.reverses THEN 'void' WHEN l.reason = 'opening' THEN 'stocktake' ELSE l.reason END AS reason,
      l.record_id AS "refId", l.cause_id AS "causeId", l.created_by AS "createdBy",
      json_build_object('id', shown.id, 'recordKind', shown.kind) AS record,
      shown.day AS "recordDay", shown.occurred_at AS "recordAt"
    FROM (
      SELECT * FROM stock_moves l
      WHERE stall_id = $1 AND ${filter} AND reason <> 'revalue'
        AND day >= $4 AND (${oldestFirst}) < ($5, $6, $7, $8, $9)
      ORDER BY ${newestFirst}
      LIMIT $10
    ) l ${joinRecords}
    ORDER BY ${newestFirst}`);

// Three statements, so that each keeps to its own index.
const listAll = listWhere('$2::uuid IS NULL AND $3::uuid IS NULL');
const listOfProduct = listWhere('product_id = $2 AND $3::uuid IS NULL');
const listOfTruckload = listWhere(
  '($2::text IS NULL OR product_id::text = $2) AND truckload_id = $3',
);

export async function listMoves(
  db: Db,
  stallId: string,
  query: z.output<typeof endpoints.listStockMoves.query>,
) {
  const {productId, truckloadId, cursor, limit} = query;
  const [from, to] = boundsOf(query);
  const listOfAnySource = productId ? listOfProduct : listAll;
  const rows = await (truckloadId ? listOfTruckload : listOfAnySource)(
    db,
    stallId,
    productId,
    truckloadId,
    from,
    ...pageTop(cursor, to),
    limit + 1,
  );
  const page = toPage(rows, limit, keyOf);
  const items = page.items.map(
    ({
      place: _place,
      seq,
      n,
      qtyMilli,
      recordDay,
      recordAt,
      ...move
    }): StockMove => ({
      id: `${seq}-${n}`,
      ...move,
      qty: toQty(qtyMilli),
      ...(move.day === beginning.day && {day: recordDay, at: recordAt}),
    }),
  );
  return {items, next: page.next};
}
