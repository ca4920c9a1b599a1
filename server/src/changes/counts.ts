import {
  limits,
  lotKey,
  type ChangedRows,
  type LatestCount,
} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

/** A count's difference and its corrections all stand at the count's own place. */
const latestCounts = statement<LatestCount & {subject: string}>(`
  SELECT c.subject, c.record_id AS "recordId", c.at, c.place,
    coalesce(CASE WHEN s.is_lot THEN (
      SELECT sum(qty_milli) FROM stock_moves
      WHERE (stall_id, product_id, day, at, place) = ($1, s.id, c.day, c.at, c.place)
        AND product_id || '/' || coalesce(truckload_id::text, 'own') = c.subject
    ) ELSE (
      SELECT sum(cents) FROM postings
      WHERE (stall_id, subject_id, day, at, place) = ($1, s.id, c.day, c.at, c.place)
    ) END, 0)::bigint AS units
  FROM (SELECT subject, left(subject, 36)::uuid AS id, subject LIKE '%/%' AS is_lot
    FROM unnest($2::text[]) subject) s,
  LATERAL (SELECT * FROM standing_counts WHERE stall_id = $1 AND subject = s.subject
    ORDER BY at DESC, place DESC LIMIT ${limits.latestCounts}) c
  ORDER BY c.at, c.place`);

/** Gives each counted lot and account its latest counts, if its value or balance is shown. */
export async function withLatestCounts(
  db: Db,
  stallId: string,
  rows: ChangedRows,
): Promise<ChangedRows> {
  const {lots, fundAccounts} = rows;
  const subjects = [
    ...lots.filter(lot => lot.countedAt && 'valueCents' in lot).map(lotKey),
    ...fundAccounts
      .filter(account => account.countedAt && 'balanceCents' in account)
      .map(({id}) => id),
  ];
  if (subjects.length === 0) {
    return rows;
  }
  const found = new Map<string, LatestCount[]>();
  for (const {subject, ...count} of await latestCounts(db, stallId, subjects)) {
    found.set(subject, [...(found.get(subject) ?? []), count]);
  }
  return {
    ...rows,
    lots: lots.map(lot => ({...lot, counts: found.get(lotKey(lot))})),
    fundAccounts: fundAccounts.map(account => ({
      ...account,
      counts: found.get(account.id),
    })),
  };
}
