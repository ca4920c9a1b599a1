import {boundsOf, type Range} from '../books/range';
import {statement, type Db} from '../db/sql';

const selectFirst = statement<{day: string | null}>(
  'SELECT max(day) - 30 AS day FROM postings WHERE stall_id = $1 AND day > $2 AND day <= $3',
);

/** Where a report's list of days begins if its range has no start. Its totals still take in all days. */
export async function firstListedDay(
  db: Db,
  stallId: string,
  range: Range,
): Promise<string | undefined> {
  const [first] = range.from
    ? []
    : await selectFirst(db, stallId, ...boundsOf(range));
  return first?.day ?? undefined;
}
