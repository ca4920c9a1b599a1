import {
  comparePositions,
  recordApi,
  type Allocation,
  type AnyRecord,
  type Entry,
  type Item,
  type RecordKind,
} from '@steelyard/ledger';
import {toRecord} from '../records/rows';

/** An allocation, and the item at its other end. */
interface Link {
  allocation: Allocation;
  other: Item;
}

const toPaidBy = ({allocation, other}: Link) => ({
  recordId: other.id,
  recordKind: other.recordKind,
  accountId: other.accountId,
  cents: allocation.cents,
  against: allocation.against,
  createdBy: other.createdBy,
  occurredAt: other.at,
});

const toTicketPaid = ({allocation, other}: Link) => ({
  ticketId: other.id,
  day: other.day,
  number: other.number!,
  cents: allocation.cents,
});

/**
 * The records of one group, as `readRecords` would give them back. All that has
 * happened to them is in the group's own entries, and a void is never among those.
 */
export class NewRecords {
  private readonly byId = new Map<string, {entry: Entry; links: Link[]}>();

  constructor(entries: Entry[]) {
    for (const entry of entries.filter(({kind}) => kind in recordApi)) {
      this.byId.set(entry.id, {entry, links: []});
      for (const allocation of entry.allocations) {
        const debt = entry.books.item(allocation.debtId);
        const credit = entry.books.item(allocation.creditId);
        this.byId.get(debt.id)?.links.push({allocation, other: credit});
        this.byId.get(credit.id)?.links.push({allocation, other: debt});
      }
    }
  }

  has(id: string): boolean {
    return this.byId.has(id);
  }

  get(id: string): AnyRecord {
    const {entry, links} = this.byId.get(id)!;
    const {books, author, now} = entry.context;
    const item = books.items.get(id);
    links.sort((a, b) => comparePositions(a.other, b.other));
    return toRecord({
      id,
      stallId: books.stall.id,
      seq: entry.seq,
      recordKind: entry.kind as RecordKind,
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
      links:
        entry.kind === 'ticket'
          ? links.map(toPaidBy)
          : links
              .filter(({other}) => other.recordKind === 'ticket')
              .map(toTicketPaid),
    });
  }
}
