import {flow, fundSide} from '../effects';
import {lotKey} from '../ids';
import {mulDiv} from '../numbers/money';
import {invalid} from '../refusal';
import {requireOwner} from './dating';
import type {Entry} from './entry';
import {comparePositions, type LotRef, type Position} from './lines';
import type {Count} from './state';
import type {WorkingSet} from './workingSet';

/** What can be counted: a fund account in cents, or a lot in thousandths. */
type Counted = {accountId: string} | LotRef;

const subjectOf = (counted: Counted) =>
  'accountId' in counted ? counted.accountId : lotKey(counted);

type UnitCost = Pick<Count, 'costCents' | 'costUnits'>;

/** How much the books hold now, and what a unit of it is worth. */
function holding(
  books: WorkingSet,
  counted: Counted,
): UnitCost & {units: number} {
  if ('accountId' in counted) {
    return {
      units: books.account(counted.accountId).balanceCents,
      costCents: 1,
      costUnits: 1,
    };
  }
  const lot = books.lot(counted);
  return lot.qtyMilli > 0
    ? {units: lot.qtyMilli, costCents: lot.valueCents, costUnits: lot.qtyMilli}
    : {units: lot.qtyMilli, costCents: lot.lastCents, costUnits: lot.lastMilli};
}

/** Adds `units` to the books, out of cash short or stock loss. Gives their worth. */
function adjust(
  entry: Entry,
  counted: Counted,
  units: number,
  cost: UnitCost,
  where: Position | Count,
): number {
  const cents = mulDiv(units, cost.costCents, cost.costUnits);
  if ('accountId' in counted) {
    entry.post(
      flow('count', cents, {book: 'cash_short'}, fundSide(counted.accountId)),
      where,
    );
  } else if (units !== 0) {
    entry.move(
      {...counted, reason: 'stocktake', qtyMilli: units, valueCents: cents},
      where,
    );
    entry.post(
      flow('count', cents, {book: 'stock_loss'}, {book: 'stock'}),
      where,
    );
  }
  return cents;
}

/** What the books show for the moment of the count that is being posted. */
export const expectedOf = (books: WorkingSet, counted: Counted): number =>
  holding(books, counted).units -
  (books.movedSince.get(subjectOf(counted)) ?? 0);

/** Posts the difference between a count and the books at its moment. */
export function postCount(
  entry: Entry,
  counted: Counted,
  countedUnits: number,
) {
  const {costCents, costUnits} = holding(entry.books, counted);
  const expected = expectedOf(entry.books, counted);
  const difference = countedUnits - expected;
  entry.counts.push({
    ...entry.position,
    subject: subjectOf(counted),
    recordId: entry.id,
    createdBy: entry.context.author.userId,
    costCents,
    costUnits,
  });
  const differenceCents = adjust(
    entry,
    counted,
    difference,
    {costCents, costUnits},
    entry.position,
  );
  return {expected, difference, differenceCents};
}

/** One record counts each account or lot once. */
export function refuseRepeats(lines: Counted[], field: string): void {
  const seen = new Set<string>();
  lines.forEach((line, index) => {
    if (seen.add(subjectOf(line)).size === index) {
      throw invalid(`lines.${index}.${field}`, 'repeated');
    }
  });
}

export const firstCountAfter = (
  books: WorkingSet,
  counted: Counted,
  position: Position,
): Count | undefined =>
  books
    .countsOf(subjectOf(counted))
    .find(count => comparePositions(count, position) > 0);

/**
 * What a record moved before a count was already in what was counted. So the first
 * count after it is corrected by as much, and the balance stays as it is. This holds
 * for cash and stock, and for every record: late counts, voids and openings too.
 */
export function correctLaterCounts(entry: Entry): void {
  const late = new Map<Count, {counted: Counted; units: number}>();
  const note = (counted: Counted, position: Position, units: number) => {
    const count = firstCountAfter(entry.books, counted, position);
    if (count) {
      late.set(count, {counted, units: units + (late.get(count)?.units ?? 0)});
    }
  };
  for (const posting of entry.postings) {
    if (posting.book === 'fund') {
      note({accountId: posting.subjectId!}, posting, posting.cents);
    }
  }
  if (late.size > 0) {
    requireOwner(
      entry.context,
      'it is dated before a count of an account that it moves',
    );
  }
  for (const move of entry.moves) {
    note(
      {productId: move.productId, truckloadId: move.truckloadId},
      move,
      move.qtyMilli,
    );
  }
  late.forEach(({counted, units}, count) =>
    adjust(entry, counted, -units, count, count),
  );
}
