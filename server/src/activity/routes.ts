import {
  activityKinds,
  endpoints,
  field,
  type Activity,
} from '@steelyard/ledger';
import * as z from 'zod';
import {boundsOf} from '../books/range';
import {statement} from '../db/sql';
import {readCursor, toPage} from '../http/paging';
import {route} from '../http/route';

const listWhere = (byPerson: string) =>
  statement<Activity & {seq: number}>(`
    SELECT a.seq || '-' || a.kind AS id, a.seq, a.kind, a.day, a.at, a.user_id AS "userId",
      (SELECT display_name FROM users WHERE id = a.user_id) AS "displayName",
      a.record_id AS "recordId", a.detail
    FROM activity a
    WHERE a.stall_id = $1 AND ${byPerson} AND a.kind = coalesce($3, a.kind)
      AND a.day BETWEEN $4 AND $5 AND (a.day, a.seq, a.kind) < ($6, $7, $8)
    ORDER BY a.day DESC, a.seq DESC, a.kind DESC
    LIMIT $9`);

// Two statements, so that each keeps to its own index.
const listOfEveryone = listWhere('$2::uuid IS NULL');
const listOfPerson = listWhere('a.user_id = $2');

const sortKey = z.tuple([field.day, z.int(), z.enum(activityKinds)]);

export const activityRoutes = [
  route(endpoints.listActivity, async ({db, params, query}) => {
    const rows = await (query.userId ? listOfPerson : listOfEveryone)(
      db,
      params.stallId,
      query.userId,
      query.kind,
      ...boundsOf(query),
      ...(readCursor(sortKey, query.cursor) ?? ['infinity', 0, '']),
      query.limit + 1,
    );
    return toPage(rows, query.limit, row => [row.day, row.seq, row.kind]);
  }),
];
