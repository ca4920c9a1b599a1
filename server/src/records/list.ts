import {
  can,
  field,
  recordFor,
  type AnyRecord,
  type RecordKind,
  type Viewer,
} from '@steelyard/ledger';
import * as z from 'zod';
import type {Db} from '../db/sql';
import {ownerAccountIds} from '../fundAccounts/rows';
import {readCursor, toPage} from '../http/paging';
import {selectRecords, toRecord, type RecordRow} from './rows';

/** Every filter that some kind of record has. */
export type Filters = {limit: number} & Partial<
  Record<
    | 'cursor'
    | 'from'
    | 'to'
    | 'contactId'
    | 'customerId'
    | 'truckloadId'
    | 'productId'
    | 'subjectId'
    | 'kind'
    | 'category'
    | 'type'
    | 'status'
    | 'q',
    string
  >
>;

// Not prepared: planned with its values, each unused filter drops out and the right index is taken.
const page = `(
  SELECT * FROM records r
  WHERE stall_id = $1 AND kind = $2
    AND ($3::date IS NULL OR day >= $3) AND ($4::date IS NULL OR day <= $4)
    AND ($5::date IS NULL OR (day, occurred_at, seq) < ($5, $6::timestamptz, $7::bigint))
    AND ($8::uuid IS NULL OR contact_id = $8)
    AND ($9::uuid IS NULL OR truckload_id = $9)
    AND ($10::text IS NULL OR body ->> 'kind' = $10)
    AND ($11::text IS NULL OR body ->> 'category' = $11)
    AND ($12::text IS NULL OR body ->> 'type' = $12)
    AND ($13::jsonb IS NULL OR body -> 'lines' @> $13)
    AND ($14::text IS NULL
      OR coalesce(body ->> 'contactId', body ->> 'accountId', body ->> 'productId') = $14)
    AND ($15::text IS NULL OR (body ->> 'slipCode') COLLATE "C" = $15
      OR (body -> 'number')::integer = $16 OR contact_id = ANY ($17))
    AND ($18::text[] IS NULL OR created_by = $19 OR NOT
      array_remove(ARRAY[body ->> 'fromAccountId', body ->> 'toAccountId'], NULL) <@ $18)
    AND STATUS
  ORDER BY day DESC, occurred_at DESC, seq DESC LIMIT $20)`;

const isVoid =
  'EXISTS (SELECT FROM records v WHERE v.stall_id = $1 AND v.voids_id = r.id)';
const owes = (how: string) =>
  `EXISTS (SELECT FROM items i WHERE i.stall_id = $1 AND i.id = r.id AND open_cents > 0 ${how})`;

const statusTests: Record<string, string> = {
  void: isVoid,
  owing: owes(''),
  unpaid: owes('AND open_cents = standing_cents'),
  partial: owes('AND open_cents < standing_cents'),
  paid: `NOT ${isVoid} AND NOT ${owes('')}`,
};

const cursorKey = z.tuple([field.day, field.moment, z.int()]);

async function searchValues(db: Db, stallId: string, q: string | undefined) {
  if (!q) {
    return [null, null, null];
  }
  const {rows} = await db.query<{id: string}>(
    `SELECT id FROM contacts WHERE stall_id = $1 AND kind = 'customer'
       AND (strpos(lower(name), lower($2)) > 0 OR strpos(phone, $2) > 0)`,
    [stallId, q],
  );
  const number = /^#?(\d{1,9})$/.exec(q)?.[1];
  return [
    q.toUpperCase(),
    number,
    rows.length > 0 ? rows.map(({id}) => id) : null,
  ];
}

export async function listRecords(
  db: Db,
  viewer: Viewer,
  stallId: string,
  kind: RecordKind,
  filters: Filters,
): Promise<{items: AnyRecord[]; next: string | null}> {
  const after = readCursor(cursorKey, filters.cursor) ?? [null, null, null];
  const seesAll = can(viewer.roles, 'accounts.manage');
  const hiddenIds = seesAll ? [] : await ownerAccountIds(db, stallId);
  const source = page.replace(
    'STATUS',
    () => statusTests[filters.status ?? ''] ?? 'true',
  );
  const {rows} = await db.query<RecordRow>(
    `${selectRecords(source)} ORDER BY r.day DESC, r.occurred_at DESC, r.seq DESC`,
    [
      stallId,
      kind,
      filters.from,
      filters.to,
      ...after,
      filters.contactId ?? filters.customerId,
      filters.truckloadId,
      filters.kind,
      filters.category,
      filters.type,
      filters.productId && JSON.stringify([{productId: filters.productId}]),
      filters.subjectId,
      ...(await searchValues(db, stallId, filters.q)),
      // So that a page is full although `recordFor` hides these entries.
      kind === 'cashEntry' && !seesAll ? hiddenIds : null,
      viewer.userId,
      filters.limit + 1,
    ],
  );
  const {items, next} = toPage(rows, filters.limit, row => [
    row.day,
    row.occurredAt,
    row.seq,
  ]);
  return {
    items: items.flatMap(
      row => recordFor(viewer, toRecord(row), hiddenIds) ?? [],
    ),
    next,
  };
}
