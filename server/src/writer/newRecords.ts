import {
  recordApi,
  type AnyRecord,
  type Entry,
  type RecordKind,
} from '@steelyard/ledger';
import {creditShare, linksOf, ticketShare, type Shares} from '../records/links';
import {toRecord} from '../records/rows';

/**
 * The records of one group, as `readRecords` would give them back. All that has
 * happened to them is in the group's own entries, and a void is never among those.
 */
export class NewRecords {
  private readonly byId = new Map<
    string,
    {entry: Entry; shares: Shares[number][]}
  >();

  constructor(entries: Entry[]) {
    for (const entry of entries.filter(({kind}) => kind in recordApi)) {
      this.byId.set(entry.id, {entry, shares: []});
      for (const allocation of entry.allocations) {
        const debt = entry.books.item(allocation.debtId);
        const credit = entry.books.item(allocation.creditId);
        if (debt.recordKind === 'ticket') {
          this.byId.get(debt.id)?.shares.push(creditShare(allocation, credit));
          this.byId.get(credit.id)?.shares.push(ticketShare(allocation, debt));
        }
      }
    }
  }

  has(id: string): boolean {
    return this.byId.has(id);
  }

  get(id: string): AnyRecord {
    const {entry, shares} = this.byId.get(id)!;
    const {books, author, now} = entry.context;
    const item = books.items.get(id);
    const recordKind = entry.kind as RecordKind;
    return toRecord({
      id,
      stallId: books.stall.id,
      seq: entry.seq,
      recordKind,
      day: entry.day,
      occurredAt: entry.occurredAt,
      createdAt: now,
      createdBy: author.userId,
      approvedBy: author.approval?.by ?? null,
      body: entry.body,
      voided: null,
      voidReason: null,
      standingCents: item?.standingCents ?? null,
      openCents: item?.openCents ?? null,
      links: linksOf(recordKind, shares as Shares),
    });
  }
}
