import {statement, type Db} from '../db/sql';
import {keyOf, startOf, type Keyed} from './order';
import {boundsOf, type Range} from './range';

const selectSeq = statement<{seq: number}>(
  'SELECT seq FROM stalls WHERE id = $1',
);

/**
 * The books are only ever added to, so their rows up to this `seq` stay one
 * consistent whole, with no transaction held open while a slow client reads.
 */
export async function cutOf(db: Db, stallId: string): Promise<number> {
  const [stall] = await selectSeq(db, stallId);
  return stall!.seq;
}

/** Few enough that a query doesn't hold up the embedded database. */
export const chunkRows = 1000;

/** Reads a long list by key: `next` gets the last row so far, and gives up to `chunkRows` more. */
export async function* inChunks<Row>(
  next: (last: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await next(rows.at(-1));
    yield rows;
  } while (rows.length === chunkRows);
}

/**
 * A range's postings or moves, oldest first, as they stood at `cut`. `next` takes
 * the five parts of the key to read on from, the last day and the cut.
 */
export function linesIn<Row extends Keyed>(
  range: Range,
  cut: number,
  next: (...values: unknown[]) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  const [from, to] = boundsOf(range);
  return inChunks<Row>(last =>
    next(...(last ? keyOf(last) : startOf(from)), to, cut),
  );
}
