import {
  activityOf,
  duesOf,
  type Entry,
  type WorkingSet,
} from '@steelyard/ledger';
import type {PoolClient} from 'pg';
import {saveRows} from './saveRows';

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

/**
 * Stores one stall's entries, and the rows of its working set that they changed.
 * What can't even be sent throws at once, so that no COMMIT is sent behind it.
 */
export function save(
  tx: PoolClient,
  books: WorkingSet,
  entries: Entry[],
  hashOf: (id: string) => string,
): Promise<unknown> {
  if (entries.length === 0) {
    return Promise.resolve();
  }
  const numbered = (linesOf: (entry: Entry) => object[]) =>
    entries.flatMap(entry =>
      linesOf(entry).map((line, n) => Object.assign(line, {seq: entry.seq, n})),
    );
  const newIds = new Set(entries.map(({id}) => id));
  const items = books.items.takeChanged();

  return saveRows(tx, books.stall, {
    contacts: books.contacts.takeChanged(),
    products: books.products.takeChanged(),
    accounts: books.accounts.takeChanged(),
    truckloads: books.truckloads
      .takeChanged()
      .map(row => ({...row, ...duesOf(row)})),
    lots: books.lots.takeChanged(),
    salesDays: books.salesDays.takeChanged(),
    newItems: items.filter(({id}) => newIds.has(id)),
    oldItems: items.filter(({id}) => !newIds.has(id)),
    records: entries.map(entry => recordRow(entry, hashOf(entry.id))),
    postings: numbered(entry => entry.postings),
    moves: numbered(entry => entry.moves),
    allocations: numbered(entry => entry.allocations),
    counts: entries.flatMap(entry => entry.counts),
    activity: entries
      .filter(entry => entry.notices.length > 0)
      .flatMap(activityOf),
  });
}
