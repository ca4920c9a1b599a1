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
import {listSql, newestFirst, type Filters} from './listSql';
import {selectRecords, toRecord} from './rows';

const cursorKey = z.tuple([field.day, field.moment, z.int()]);

export async function listRecords(
  db: Db,
  viewer: Viewer,
  stallId: string,
  recordKind: RecordKind,
  filters: Filters,
): Promise<{items: AnyRecord[]; next: string | null}> {
  const {cursor, to = 'infinity', limit} = filters;
  const below = readCursor(cursorKey, cursor) ?? [to, 'infinity', 0];
  const seesAll = can(viewer.roles, 'accounts.manage');
  const hiddenIds = seesAll ? [] : await ownerAccountIds(db, stallId);
  const {text, values} = listSql({
    ...{stallId, recordKind, filters, below},
    // So that a page is full although `recordFor` hides these entries.
    hidden:
      recordKind === 'cashEntry' && !seesAll
        ? {accountIds: hiddenIds, userId: viewer.userId}
        : undefined,
  });
  const rows = await selectRecords(text, newestFirst)(db, ...values);
  const {items, next} = toPage(rows, limit, row => [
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
