import {field, type truckloadQuery} from '@steelyard/ledger';
import * as z from 'zod';
import {boundsOf} from '../books/range';
import {nilId, statement, type Db} from '../db/sql';
import {readCursor, toPage} from '../http/paging';
import {selectTruckloads, toTruckload, type TruckloadRow} from './rows';

export type TruckloadQuery = z.output<typeof truckloadQuery>;

const selectOne = statement<TruckloadRow>(
  `${selectTruckloads} WHERE stall_id = $1 AND id = $2`,
);

export const readTruckload = async (db: Db, stallId: string, id: string) =>
  (await selectOne(db, stallId, id)).map(toTruckload)[0];

const listWhere = (filter: string) =>
  statement<TruckloadRow>(`
    ${selectTruckloads}
    WHERE stall_id = $1 AND ${filter} AND ($3::text IS NULL OR status = $3) AND (consignor_id IS NOT NULL OR $4)
      AND arrived_at >= $5 AND (arrived_at, id) < (coalesce($7, $6::date + 1), $8)
    ORDER BY arrived_at DESC, id DESC
    LIMIT $9`);

// Three statements, so that each keeps to its own index.
const listAll = listWhere('$2::uuid IS NULL');
const listOpen = listWhere("$2::uuid IS NULL AND status = 'open'");
const listOfConsignor = listWhere('consignor_id = $2');

const sortKey = z.tuple([field.day, field.id]);

export async function listTruckloads(
  db: Db,
  stallId: string,
  query: TruckloadQuery,
  {withOwn}: {withOwn: boolean},
) {
  const {consignorId, status, cursor, limit} = query;
  const listOfAnyone = status === 'open' ? listOpen : listAll;
  const rows = await (consignorId ? listOfConsignor : listOfAnyone)(
    db,
    stallId,
    consignorId,
    status,
    withOwn,
    ...boundsOf(query),
    ...(readCursor(sortKey, cursor) ?? [null, nilId]),
    limit + 1,
  );
  return toPage(rows.map(toTruckload), limit, row => [row.arrivedAt, row.id]);
}
