import {flow} from '../effects';
import {limits} from '../limits';
import {mulDiv, sum} from '../numbers/money';
import {invalid} from '../refusal';
import type {Entry} from './entry';
import type {LotRef, Move} from './lines';

/** Sends some of a lot's value to cost of goods. */
function revalue(
  entry: Entry,
  {productId, truckloadId}: LotRef,
  cents: number,
): void {
  if (cents !== 0) {
    entry.move({
      productId,
      truckloadId,
      reason: 'revalue',
      qtyMilli: 0,
      valueCents: -cents,
    });
    entry.post(flow('revalue', cents, {book: 'stock'}, {book: 'cost'}));
  }
}

/** Goods leave at the moving average, and beyond stock at the last price. Gives their cost. */
export function takeOut(entry: Entry, move: Move): number {
  const lot = entry.books.lot(move);
  const onHandMilli = Math.max(0, Math.min(-move.qtyMilli, lot.qtyMilli));
  const beyondMilli = -move.qtyMilli - onHandMilli;
  const costCents =
    (onHandMilli && mulDiv(lot.valueCents, onHandMilli, lot.qtyMilli)) +
    (beyondMilli && mulDiv(lot.lastCents, beyondMilli, lot.lastMilli));
  entry.move({...move, valueCents: 0 - costCents});
  return costCents;
}

/** Goods arrive. Own goods set the last price, and give what was sold beyond stock its true cost. */
export function bringIn(
  entry: Entry,
  move: Move,
  where = entry.position,
): void {
  const {books} = entry;
  const before = books.lot(move);
  entry.move(move, where);
  if (move.truckloadId) {
    return;
  }
  const lastPrice =
    typeof move.unitPriceCents === 'number'
      ? {lastCents: move.unitPriceCents, lastMilli: 1000}
      : {lastCents: move.valueCents, lastMilli: move.qtyMilli};
  books.lots.put({...books.lot(move), ...lastPrice});

  const coveredMilli = Math.min(move.qtyMilli, -before.qtyMilli);
  if (coveredMilli > 0) {
    const trueCents = mulDiv(move.valueCents, coveredMilli, move.qtyMilli);
    const guessedCents = mulDiv(
      before.valueCents,
      coveredMilli,
      before.qtyMilli,
    );
    revalue(entry, move, trueCents - guessedCents);
  }
}

/** A lot with no quantity has no value, and value never has the opposite sign to quantity. */
export function clearStrayValue(entry: Entry): void {
  for (const move of [...entry.moves]) {
    const lot = entry.books.lot(move);
    if (Math.sign(lot.valueCents) !== Math.sign(lot.qtyMilli)) {
      revalue(entry, lot, lot.valueCents);
    }
  }
}

/** A great quantity at a great unit cost could take totals past exact integers. A void only takes back. */
export function refuseVastValue({kind, moves}: Entry): void {
  if (
    kind !== 'void' &&
    sum(moves.map(move => Math.abs(move.valueCents))) > limits.goodsCents
  ) {
    throw invalid('lines', 'too_big');
  }
}
