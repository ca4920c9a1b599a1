import {
  activityOf,
  duesOf,
  type Entry,
  type WorkingSet,
} from '@steelyard/ledger';
import type {PoolClient} from 'pg';
import * as sql from './saveSql';

const recordRow = (entry: Entry, requestHash: string) => ({
  id: entry.id,
  seq: entry.seq,
  kind: entry.kind,
  day: entry.day,
  occurredAt: entry.occurredAt,
  createdAt: entry.context.now,
  createdBy: entry.context.author.userId,
  approvedBy: entry.context.author.approval?.by,
  requestHash,
  contactId: entry.contactId,
  truckloadId: entry.truckloadId,
  voidsId: entry.voidsId,
  body: entry.body,
});

/** Sends the writes of one stall's entries, each table after those that it refers to. */
export function save(
  tx: PoolClient,
  books: WorkingSet,
  entries: Entry[],
  hashOf: (id: string) => string,
): Promise<unknown>[] {
  const {id, seq, closedThrough} = books.stall;
  const write = (
    insert: typeof sql.stall,
    rows: object[],
    ...stamp: number[]
  ) =>
    rows.length > 0 ? [insert(tx, id, JSON.stringify(rows), ...stamp)] : [];
  const numbered = (linesOf: (entry: Entry) => object[], blanks?: object) =>
    entries.flatMap(entry =>
      linesOf(entry).map((line, n) =>
        Object.assign({seq: entry.seq, n}, blanks, line),
      ),
    );

  return [
    ...write(sql.contacts, books.contacts.changed(), seq),
    ...write(sql.products, books.products.changed(), seq),
    ...write(sql.accounts, books.accounts.changed()),
    ...write(
      sql.truckloads,
      books.truckloads.changed().map(row => ({...row, ...duesOf(row)})),
      seq,
    ),
    ...write(sql.lots, books.lots.changed(), seq),
    ...write(sql.salesDays, books.salesDays.changed(), seq),
    ...write(sql.items, books.items.changed(), seq),
    ...write(
      sql.records,
      entries.map(entry => recordRow(entry, hashOf(entry.id))),
    ),
    ...write(
      sql.postings,
      numbered(entry => entry.postings),
    ),
    ...write(
      sql.moves,
      numbered(entry => entry.moves, {
        reverses: false,
        netCents: 0,
        packages: 0,
      }),
    ),
    ...write(
      sql.allocations,
      numbered(entry => entry.allocations),
    ),
    ...write(
      sql.counts,
      entries.flatMap(entry => entry.counts),
    ),
    ...write(
      sql.activity,
      entries.filter(entry => entry.notices.length > 0).flatMap(activityOf),
    ),
    ...(entries.length > 0 ? [sql.stall(tx, id, closedThrough, seq)] : []),
  ];
}
