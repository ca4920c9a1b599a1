import type {
  Command,
  NoticeKind,
  RecordHead,
  RecordKind,
  RecordOf,
} from '../api';
import {beginning} from '../days';
import {balanceSign, tallyTruckload} from '../effects';
import type {Move, Placed, Position, Posting} from './lines';
import type {Allocation, Author, Count} from './state';
import type {WorkingSet} from './workingSet';

/** Where, by whom and when a record is being posted. */
export interface Context {
  books: WorkingSet;
  author: Author;
  now: string;
  /** The other stall of a stock transfer, if the author is a member there. */
  partner?: Context;
}

/** What is stored of a record: all that the API shows, less what later records change. */
export type Body<Kind extends RecordKind> = Omit<
  RecordOf<Kind>,
  | keyof RecordHead
  | 'recordKind'
  | 'paidCents'
  | 'paidBy'
  | 'status'
  | 'allocations'
  | 'returnedCents'
>;

/** Something about a record that an Owner should look over. */
export interface Notice {
  kind: NoticeKind;
  cents: number;
}

export interface Dated {
  day: string;
  occurredAt: string;
}

/** One record on its way into the books. Each line that it takes moves the balances at once. */
export class Entry {
  readonly context: Context;
  readonly books: WorkingSet;
  readonly kind: Command['kind'];
  readonly id: string;
  readonly seq: number;
  readonly day: string;
  readonly occurredAt: string;
  /** Where its lines stand, unless they say otherwise. */
  position: Position;
  body: object = {};
  contactId: string | null = null;
  truckloadId: string | null = null;
  voidsId: string | null = null;
  readonly moves: Placed<Move>[] = [];
  readonly allocations: Allocation[] = [];
  readonly counts: Count[] = [];
  readonly notices: Notice[] = [];
  private readonly postingsByKey = new Map<string, Placed<Posting>>();

  constructor(
    context: Context,
    kind: Command['kind'],
    id: string,
    {day, occurredAt}: Dated,
  ) {
    this.context = context;
    this.books = context.books;
    this.kind = kind;
    this.id = id;
    this.seq = this.books.stall.seq + 1;
    this.books.stall = {...this.books.stall, seq: this.seq};
    this.day = day;
    this.occurredAt = occurredAt;
    this.position = {day, at: occurredAt, place: this.seq};
  }

  get postings(): Placed<Posting>[] {
    return [...this.postingsByKey.values()].filter(({cents}) => cents !== 0);
  }

  /** With a count as `where`, the lines are corrections that belong to that count. */
  post(postings: Posting[], where: Position | Count = this.position): void {
    for (const posting of postings) {
      const {book, part, subjectId, truckloadId, cents} = posting;
      if (cents === 0) {
        continue;
      }
      const key = `${book} ${part} ${truckloadId ?? subjectId ?? ''} ${where.day} ${where.place}`;
      const twin = this.postingsByKey.get(key);
      if (twin) {
        twin.cents += cents;
      } else {
        this.postingsByKey.set(key, this.placed(posting, where));
      }
      this.addToBalances(posting);
    }
  }

  move(move: Move, where: Position | Count = this.position): void {
    const {books} = this;
    this.moves.push(this.placed(move, where));
    const lot = books.lot(move);
    books.lots.put({
      ...lot,
      qtyMilli: lot.qtyMilli + move.qtyMilli,
      valueCents: lot.valueCents + move.valueCents,
    });
    if (move.netCents) {
      const sales = books.salesDay(where.day);
      const goods = move.truckloadId ? 'consignedCents' : 'ownCents';
      books.salesDays.put({...sales, [goods]: sales[goods] + move.netCents});
    }
  }

  private placed<Line>(line: Line, where: Position | Count): Placed<Line> {
    const corrected = 'subject' in where ? where : null;
    // Several times quicker than a spread that is followed by new fields.
    return Object.assign({}, line, {
      day: where.day,
      at: where.at,
      place: where.place,
      recordId: corrected?.recordId ?? this.id,
      createdBy: corrected?.createdBy ?? this.context.author.userId,
      causeId: corrected && this.id,
    });
  }

  private addToBalances(posting: Posting): void {
    const {books, occurredAt} = this;
    const {book, subjectId, truckloadId, cents} = posting;
    if (truckloadId) {
      books.truckloads.put(
        tallyTruckload(books.truckload(truckloadId), posting),
      );
    }
    if (subjectId && book === 'fund') {
      const account = books.account(subjectId);
      books.accounts.put({
        ...account,
        balanceCents: account.balanceCents + cents,
      });
    } else if (subjectId) {
      const contact = books.contact(subjectId);
      const balanceCents = contact.balanceCents + balanceSign(book) * cents;
      const turned =
        Math.sign(balanceCents) !== Math.sign(contact.balanceCents);
      const {day} = this.kind === 'opening' ? beginning : this;
      books.contacts.put({
        ...contact,
        balanceCents,
        balanceSince: turned ? day : contact.balanceSince,
        lastTradedAt:
          occurredAt > (contact.lastTradedAt ?? '')
            ? occurredAt
            : contact.lastTradedAt,
      });
    }
  }
}
