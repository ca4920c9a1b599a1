import {Shelf, thousandths} from './arithmetic';
import {Books, correctCounts, lotName} from './books';
import {owedOn} from './debts';
import {purchase, stocktake, stockTransfer, ticket} from './goods';
import {Lot} from './holdings';
import * as money from './money';

const rules = {
  purchases: purchase,
  tickets: ticket,
  stocktakes: stocktake,
  'stock-transfers': stockTransfer,
  'cash-entries': money.cashEntry,
  'write-offs': money.writeOff,
  openings: money.opening,
  'commission-changes': money.commissionChange,
  settlements: money.settlement,
};

const hourMs = 3_600_000;

// The audited stalls are in Shanghai and start their day at 20:00, which is noon UTC.
export const tradingDay = at =>
  new Date(at + 12 * hourMs).toISOString().slice(0, 10);
export const lastMomentOf = day => Date.parse(day) + 12 * hourMs - 1;

/**
 * Keeps a second set of books from the requests that were posted, in posting
 * order. It shares no code with the ledger. From a reply it takes only what the
 * server alone can choose: the order, new ids, and the moment of an undated record.
 */
export class Auditor {
  stalls = new Shelf(() => new Books());
  findings = [];
  figuresChecked = 0;
  corrections = 0;
  place = 0;

  /** Notes each figure of `expected` that `found` gives otherwise. */
  compare(what, found, expected) {
    if (typeof expected === 'object' && expected !== null) {
      for (const [key, value] of Object.entries(expected)) {
        this.compare(`${what}.${key}`, found?.[key], value);
      }
      return;
    }
    this.figuresChecked += 1;
    if (found !== expected && this.findings.length < 20) {
      this.findings.push(`${what} is ${found}, but should be ${expected}`);
    }
  }

  /** The code with which the books as they stand must refuse a request, or null. */
  objection(stallId, {path, body}) {
    const books = this.stalls.at(stallId);
    const tickets = money.ticketsOf(books, body);
    const over = (cents, code) => (body.amountCents > cents ? code : null);
    if (path === '/write-offs') {
      const debts = tickets[0]
        ? tickets
        : books.tabs.at(body.contactId).open.debt;
      const owed = money.owedByStall(books, body) ?? owedOn(debts);
      return over(Math.abs(owed), 'more_than_owed');
    }
    if (tickets[0] && !tickets[0].tab.customerId) {
      return over(owedOn(tickets), 'more_than_owed');
    }
    if (body.category === 'transfer') {
      const from = books.accounts.at(body.fromAccountId);
      const when = {at: Date.parse(body.occurredAt), place: Infinity};
      const free =
        books.kinds.get(from.id) === 'owner' || from.firstCountAfter(when);
      return free ? null : over(from.units, 'insufficient_funds');
    }
    const short = line =>
      thousandths(line.qty) > books.lots.at(lotName(line)).units;
    const leaving = path === '/stock-transfers' && body.toStallId !== stallId;
    return leaving && body.lines.some(short) ? 'insufficient_stock' : null;
  }

  enter({path, body, reply, withOwner}) {
    const what = `${path} ${body.id}`;
    const books = this.stalls.at(reply.stallId);
    const [, kind, targetId] = path.split('/');
    const target = books.entries.get(targetId);
    const head = target ? reply.voided : reply;
    const refusal = this.objection(reply.stallId, {path, body});
    this.compare(`${what}: refusal`, null, refusal);
    this.compare(`${what}: posted twice`, books.entries.has(body.id), false);

    const at = Date.parse(body.occurredAt ?? head.occurredAt);
    const dated = {at, place: ++this.place, day: dayOf(books, at, body)};
    const when = (target ? dateVoid : dateRecord)(dated, kind, target ?? body);
    const entry = {id: body.id, books, lines: [], receipts: [], ...when};
    books.entries.set(body.id, entry);
    this.compare(`${what}.day`, head.day, entry.day);

    if (target) {
      money.undo(entry, target);
    } else {
      this.compare(what, reply, rules[kind](entry, body, reply) ?? {});
    }
    (target ?? entry).item?.tab.applyCredit();
    const counted = [entry, ...entry.receipts].flatMap(correctCounts);
    this.corrections += counted.length;

    const closed = kind !== 'settlements' && entry.day <= books.closedThrough;
    if (closed || counted.some(holding => !(holding instanceof Lot))) {
      this.compare(`${what}: let in by an Owner`, withOwner, true);
    }
  }
}

function dayOf(books, at, {nextDay}) {
  const day = tradingDay(at);
  const closedBefore = closing =>
    !closing.voided && closing.day === day && closing.at <= at;
  const movesOn = nextDay && books.closings.some(closedBefore);
  return movesOn ? tradingDay(at + 24 * hourMs) : day;
}

function dateRecord(dated, kind, {day}) {
  if (kind === 'settlements') {
    return {...dated, day, at: Math.min(dated.at, lastMomentOf(day))};
  }
  return kind === 'openings' ? {...dated, at: -Infinity} : dated;
}

function dateVoid(dated, kind, {at, place, day}) {
  const pinned = ['settlements', 'stocktakes', 'openings'].includes(kind);
  return pinned || dated.at <= at
    ? {at, place, day}
    : {...dated, day: dated.day < day ? day : dated.day};
}
