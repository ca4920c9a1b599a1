import {endpoints, field, lotFor} from '@steelyard/ledger';
import * as z from 'zod';
import {nilId, statement} from '../db/sql';
import {readCursor, toPage} from '../http/paging';
import {route} from '../http/route';
import {listMoves} from './moves';
import {selectLots, toLot, type LotRow} from './rows';

const listLots = statement<LotRow>(`
  ${selectLots}
  WHERE stall_id = $1 AND (product_id, source_id) > ($2, $3)
  ORDER BY product_id, source_id
  LIMIT $4`);

const sortKey = z.tuple([field.id, z.guid()]);

export const stockRoutes = [
  route(endpoints.listStock, async ({db, caller, params, query}) => {
    const after = readCursor(sortKey, query.cursor) ?? [nilId, nilId];
    const rows = await listLots(db, params.stallId, ...after, query.limit + 1);
    return toPage(
      rows.map(row => lotFor(caller.roles, toLot(row))),
      query.limit,
      lot => [lot.productId, lot.truckloadId ?? nilId],
    );
  }),

  route(endpoints.listStockMoves, ({db, params, query}) =>
    listMoves(db, params.stallId, query),
  ),
];
