import {endOf, oldestFirst, startOf, type LineKey} from '../books/order';
import {boundsOf, type Range} from '../books/range';
import {totalsAfter} from '../books/totals';
import {statement, type Db} from '../db/sql';
import {towardBalance, type Subject} from './subject';

// Only a part of a day is summed line by line.
const subjectSince = statement<{cents: number}>(`
  SELECT coalesce(sum(cents), 0) AS cents FROM (
    SELECT cents FROM ${totalsAfter('day_totals', 'stall_id = $1 AND subject_id = $2', '$3::date')}
    UNION ALL
    SELECT cents FROM day_totals WHERE stall_id = $1 AND subject_id = $2 AND day = $3 AND $4::timestamptz = '-infinity'
    UNION ALL
    SELECT cents FROM postings
    WHERE stall_id = $1 AND subject_id = $2 AND day = $3 AND (at, place, seq, n) >= ($4, $5, $6, $7)
      AND $4 > '-infinity'
  ) since`);

const truckloadSince = statement<{cents: number}>(`
  SELECT coalesce(sum(cents), 0) AS cents FROM postings l
  WHERE stall_id = $1 AND truckload_id = $2 AND book = 'consignor'
    AND (${oldestFirst}) >= ($3, $4, $5, $6, $7)`);

/** Worked back from the present balance, so a recent page costs the same in any year. */
export async function balanceBefore(
  db: Db,
  subject: Subject,
  key: LineKey,
): Promise<number> {
  const {stallId, id, truckload} = subject;
  const [since] = await (truckload
    ? truckloadSince(db, stallId, truckload.id, ...key)
    : subjectSince(db, stallId, id, ...key));
  return subject.balanceCents - towardBalance(subject, since!.cents);
}

export async function rangeBalances(db: Db, subject: Subject, range: Range) {
  const [from, to] = boundsOf(range);
  const [openingCents, closingCents] = await Promise.all([
    range.from ? balanceBefore(db, subject, startOf(from)) : 0,
    range.to ? balanceBefore(db, subject, endOf(to)) : subject.balanceCents,
  ]);
  return {openingCents, closingCents};
}
