import {
  beginning,
  type Allocation,
  type AnyRecord,
  type Move,
  type Placed,
  type Posting,
  type VoidCommand,
  type VoidTarget,
} from '@steelyard/ledger';
import type {PoolClient} from 'pg';
import {statement} from '../db/sql';
import {readRecords} from '../records/rows';
import {stands} from './loadSql';

const placedColumns = `day, at, place, record_id AS "recordId", created_by AS "createdBy",
  cause_id AS "causeId", truckload_id AS "truckloadId"`;

const ofRecord = `WHERE stall_id = $1 AND record_id = $2 AND place = $3
  AND day = ANY ($4) AND at = ANY ($5) ORDER BY seq, n`;

const postingsOf = statement<Placed<Posting>>(
  `SELECT ${placedColumns}, book, part, subject_id AS "subjectId", cents FROM postings ${ofRecord}`,
);

const movesOf = statement<Placed<Move>>(`
  SELECT ${placedColumns}, product_id AS "productId", reason, qty_milli AS "qtyMilli", packages,
    value_cents AS "valueCents", unit_price_cents AS "unitPriceCents", net_cents AS "netCents"
  FROM stock_moves ${ofRecord}`);

const allocationsOf = statement<Allocation>(`
  SELECT credit_id AS "creditId", debt_id AS "debtId", against, sum(cents) AS cents FROM (
    SELECT * FROM allocations WHERE stall_id = $1 AND debt_id = $2
    UNION ALL SELECT * FROM allocations WHERE stall_id = $1 AND credit_id = $2) a
  GROUP BY 1, 2, 3 HAVING sum(cents) <> 0 ORDER BY min(seq)`);

const otherPricesOf = statement<VoidTarget['otherPrices'][number]>(`
  SELECT named.id AS "productId", coalesce(m.unit_price_cents, m.value_cents, 0) AS "lastCents",
    CASE WHEN m.unit_price_cents IS NULL THEN coalesce(m.qty_milli, 1) ELSE 1000 END AS "lastMilli"
  FROM unnest($3::uuid[]) named (id) LEFT JOIN LATERAL (
    SELECT * FROM stock_moves m
    WHERE stall_id = $1 AND product_id = named.id AND truckload_id IS NULL AND record_id <> $2
      AND reason IN ('purchase', 'opening', 'transfer_in') AND NOT reverses
      AND NOT EXISTS (SELECT FROM records v WHERE v.stall_id = $1 AND v.voids_id = m.record_id)
    ORDER BY seq DESC, n DESC LIMIT 1) m ON true`);

const otherClosing = statement<{day: string}>(`
  SELECT day FROM records r
  WHERE stall_id = $1 AND kind = 'settlement' AND id <> $2 AND (body -> 'closesDay')::boolean AND ${stands}
  ORDER BY day DESC LIMIT 1`);

/** A later round-off with the same contact and truckload, or on a walk-in ticket that the entry paid. */
const laterRoundOff = statement(`
  SELECT FROM (
    SELECT * FROM records
    WHERE stall_id = $1 AND contact_id = $3 AND kind = 'writeOff' AND truckload_id IS NOT DISTINCT FROM $4
    UNION ALL
    SELECT * FROM records WHERE stall_id = $1 AND kind = 'writeOff'
      AND id = ANY (ARRAY(SELECT credit_id FROM allocations WHERE stall_id = $1 AND debt_id = ANY ($5)))) r
  WHERE seq > $2 AND (body -> 'roundOff')::boolean AND ${stands} LIMIT 1`);

const arrivals: Move['reason'][] = ['purchase', 'opening', 'transfer_in'];

async function isRoundOffFollowed(
  tx: PoolClient,
  record: AnyRecord,
  postings: Posting[],
  allocations: Allocation[],
) {
  const owed = postings.find(
    ({book, subjectId}) => book === 'walk_in' || (subjectId && book !== 'fund'),
  );
  if (record.recordKind !== 'cashEntry' || !owed) {
    return false;
  }
  const debtIds = allocations.map(({debtId}) => debtId);
  return (
    (
      await laterRoundOff(
        tx,
        record.stallId,
        record.seq,
        owed.subjectId,
        owed.truckloadId,
        debtIds,
      )
    ).length > 0
  );
}

export async function loadTarget(
  tx: PoolClient,
  stallId: string,
  {kind, id}: VoidCommand['target'],
): Promise<VoidTarget | null> {
  const [record] = await readRecords(tx, stallId, [id]);
  if (record?.recordKind !== kind) {
    return null;
  }
  const at = 'countedAt' in record ? record.countedAt : record.occurredAt;
  const where = [
    stallId,
    id,
    record.seq,
    [record.day, beginning.day],
    [at, beginning.at],
  ];
  const [postings, moves, allocations] = await Promise.all([
    postingsOf(tx, ...where),
    movesOf(tx, ...where),
    allocationsOf(tx, stallId, id),
  ]);
  const pricedIds = moves
    .filter(move => !move.truckloadId && arrivals.includes(move.reason))
    .map(move => move.productId);
  const [otherPrices, [closing], roundOffFollowed] = await Promise.all([
    otherPricesOf(tx, stallId, id, pricedIds),
    kind === 'settlement' ? otherClosing(tx, stallId, id) : [],
    isRoundOffFollowed(tx, record, postings, allocations),
  ]);
  return {
    record,
    postings,
    moves,
    allocations,
    otherPrices,
    otherClosedThrough: closing?.day ?? null,
    roundOffFollowed,
  };
}
