import type {Counted, LatestCount} from '../api';
import {comparePositions, type Position} from '../books/lines';
import type {Effects} from '../effects';
import {lotKey} from '../ids';
import {toMilli} from '../numbers/decimal';
import type {Layer} from './Layer';
import {standsAt} from './recordEffects';
import {emptyLot, type LocalRecord} from './rows';

/** A role that is not shown the counts still knows when the latest was. */
const countsOf = ({counts, countedAt}: Counted): LatestCount[] =>
  counts ??
  (countedAt ? [{recordId: '', at: countedAt, place: 0, units: 0}] : []);

function withCounts<Row extends Counted>(row: Row, counts: LatestCount[]): Row {
  return {...row, counts, countedAt: counts[counts.length - 1]?.at ?? null};
}

/**
 * What moved before a count was already in what was counted. Gives the row with the
 * first count after that moment corrected, or null if there is none.
 */
export function correctedBy<Row extends Counted>(
  row: Row,
  when: Position,
  units: number,
): Row | null {
  const counts = countsOf(row);
  const next = counts.find(count => comparePositions(count, when) > 0);
  if (!next) {
    return null;
  }
  const corrected = {...next, units: next.units - units};
  return withCounts(
    row,
    counts.map(count => (count === next ? corrected : count)),
  );
}

export function addCounts(layer: Layer, stocktake: LocalRecord<'stocktake'>) {
  const {at, place} = standsAt(stocktake);
  for (const line of stocktake.lines) {
    const lot = layer.get('lots', lotKey(line)) ?? emptyLot(line, layer.stall);
    const units = toMilli(line.differenceQty);
    const counts = [
      ...countsOf(lot),
      {recordId: stocktake.id, at, place, units},
    ].sort(comparePositions);
    layer.put('lots', lotKey(line), withCounts(lot, counts));
  }
}

/**
 * Takes a stocktake's or settlement's counts off their lots and accounts. Given its
 * effects as it was signed, gives them as late records have corrected them.
 */
export function withdrawCounts(
  layer: Layer,
  recordId: string,
  signed: Effects,
): Effects {
  function withdraw(table: 'lots' | 'accounts', key: string) {
    const row = layer.get(table, key);
    const count = row?.counts?.find(each => each.recordId === recordId);
    if (row && count) {
      const others = countsOf(row).filter(each => each !== count);
      layer.put(table, key, withCounts(row, others));
    }
    return count?.units;
  }
  return {
    moves: signed.moves.map(move => {
      const qtyMilli = withdraw('lots', lotKey(move)) ?? move.qtyMilli;
      return qtyMilli === move.qtyMilli
        ? move
        : {...move, qtyMilli, valueCents: 0};
    }),
    postings: signed.postings.map(posting => ({
      ...posting,
      cents: withdraw('accounts', posting.subjectId!) ?? posting.cents,
    })),
  };
}
