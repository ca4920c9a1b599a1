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

const listWhere = (filter: string) =>
  statement<Activity & {seq: number}>(`
    SELECT a.seq || '-' || a.kind AS id, a.seq, a.kind, a.day, a.at, a.user_id AS "userId",
      (SELECT display_name FROM users WHERE id = a.user_id) AS "displayName",
      a.record_id AS "recordId", a.detail
    FROM activity a
    WHERE a.stall_id = $1 AND ${filter}
      AND a.day >= $4 AND (a.day, a.seq, a.kind) < ($5, $6, $7)
    ORDER BY a.day DESC, a.seq DESC, a.kind DESC
    LIMIT $8`);

// Three statements, so that each keeps to its own index.
const listAll = listWhere('$2::uuid IS NULL AND $3::text IS NULL');
const listOfKind = listWhere('$2::uuid IS NULL AND a.kind = $3');
const listOfPerson = listWhere(
  'a.user_id = $2 AND a.kind = coalesce($3, a.kind)',
);

const sortKey = z.tuple([field.day, z.int(), z.enum(activityKinds)]);

export const activityRoutes = [
  route(endpoints.listActivity, async ({db, params, query}) => {
    const [from, to] = boundsOf(query);
    const listOfEveryone = query.kind ? listOfKind : listAll;
    const rows = await (query.userId ? listOfPerson : listOfEveryone)(
      db,
      params.stallId,
      query.userId,
      query.kind,
      from,
      ...(readCursor(sortKey, query.cursor) ?? [
        to,
        Number.MAX_SAFE_INTEGER,
        '',
      ]),
      query.limit + 1,
    );
    return toPage(rows, query.limit, row => [row.day, row.seq, row.kind]);
  }),
];
