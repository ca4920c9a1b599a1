import type {AnyRecord, RecordKind, VoidCommand, VoidRequest} from '../api';
import {
  dateOf,
  requireOpenDay,
  requirePermission,
  requireRecent,
} from '../books/dating';
import {Entry, type Context} from '../books/entry';
import type {Position} from '../books/lines';
import type {VoidTarget} from '../books/state';
import {amountOf} from '../books/notices';
import {reverseMove, reversePosting} from '../effects';
import {forbidden, Refusal} from '../refusal';
import {alwaysAtOwnMoment, mayVoid, writePermission} from '../rights';
import {can} from '../roles';
import {voidItem} from './voidDebts';

function checkedTarget(context: Context, kind: RecordKind): VoidTarget {
  const {books, author} = context;
  const {target} = books;
  requirePermission(context, writePermission[kind]);
  if (target?.record.recordKind !== kind) {
    throw new Refusal('not_found', 'There is no such record to void.');
  }
  if (!mayVoid(author, target.record)) {
    throw forbidden('Only an Owner may void this record.');
  }
  if (target.record.voided) {
    throw new Refusal('already_void', 'This record is already void.');
  }
  if (target.roundOffFollowed && !can(author.roles, 'books.oversee')) {
    throw forbidden(
      'A round-off followed this entry. Void that first, or ask an Owner.',
    );
  }
  return target;
}

/** A slip of the pen is a void at its record's own moment: nothing went back. */
function beginVoid(context: Context, request: VoidRequest, record: AnyRecord) {
  const asked = dateOf(request, context);
  const isSlip =
    alwaysAtOwnMoment.includes(record.recordKind) ||
    asked.occurredAt < record.occurredAt ||
    request.occurredAt === record.occurredAt;
  const dated = isSlip
    ? record
    : {...asked, day: asked.day < record.day ? record.day : asked.day};
  requireOpenDay(context, record.day);
  requireRecent(context, dated.occurredAt);
  const entry = new Entry(context, 'void', request.id, dated);
  if (isSlip) {
    entry.position = {...entry.position, place: record.seq};
  }
  return {entry, isSlip};
}

/** Undoes what the record did besides its lines. */
function undoMarks(
  {books, day}: Entry,
  {record, otherPrices, otherClosedThrough}: VoidTarget,
): void {
  for (const {productId, ...lastPrice} of otherPrices) {
    books.lots.put({
      ...books.lot({productId, truckloadId: null}),
      ...lastPrice,
    });
  }
  if (record.recordKind === 'ticket') {
    const sales = books.salesDay(day);
    books.salesDays.put({...sales, ticketCount: sales.ticketCount - 1});
  } else if (record.recordKind === 'stocktake') {
    record.lines.forEach(line => books.lots.put(books.lot(line)));
  } else if (record.recordKind === 'settlement') {
    books.stall = {...books.stall, closedThrough: otherClosedThrough};
  }
}

function voidInStall(
  context: Context,
  {request, target: {kind}}: VoidCommand,
): Entry {
  const target = checkedTarget(context, kind);
  const {entry, isSlip} = beginVoid(context, request, target.record);
  const item = context.books.items.get(target.record.id);
  const placeOf = (line: Position) => (isSlip ? line : entry.position);

  for (const move of target.moves) {
    entry.move(reverseMove(move), placeOf(move));
  }
  for (const posting of target.postings) {
    // Voids of tickets may already have taken back a part of a receipt or write-off.
    const cents =
      item?.side === 'credit'
        ? Math.sign(posting.cents) * item.standingCents
        : posting.cents;
    entry.post([reversePosting({...posting, cents})], placeOf(posting));
  }
  if (item) {
    entry.contactId = item.customerId;
    voidItem(entry, item, target, isSlip);
  }
  undoMarks(entry, target);
  entry.voidsId = target.record.id;
  entry.body = {reason: request.reason};
  entry.notices.push({kind: 'void', cents: amountOf(target.record) ?? 0});
  return entry;
}

export function postVoid(context: Context, command: VoidCommand): Entry[] {
  const entry = voidInStall(context, command);
  if (command.target.kind !== 'stockTransfer') {
    return [entry];
  }
  if (!context.partner) {
    throw forbidden('You have no role in the other stall.');
  }
  return [entry, voidInStall(context.partner, command)];
}
