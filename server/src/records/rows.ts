import {
  ticketStatus,
  type AnyRecord,
  type RecordHead,
  type RecordKind,
} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';
import {linksOf, selectShares, type Links, type Shares} from './links';

export interface RecordRow extends RecordHead {
  recordKind: RecordKind;
  body: {totalCents?: number; amountCents?: number};
  standingCents: number | null;
  openCents: number | null;
  links: Links | null;
}

/** SQL for a moment as the API spells it, for use inside JSON. */
export const asMoment = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

// Only an item with nothing standing can be void, which spares most records the look-up.
const voidOf = (value: string) => `
  CASE WHEN coalesce(i.standing_cents, 0) = 0 THEN (
    SELECT ${value} FROM records v WHERE stall_id = r.stall_id AND voids_id = r.id) END`;

type StoredRow = Omit<RecordRow, 'links'> & {links: Shares | null};

/** A statement for each record `r` of `source`, with what later records did to it. */
export function selectRecords(source: string, rest: string) {
  const select = statement<StoredRow>(`
    SELECT r.id, r.stall_id AS "stallId", r.seq, r.kind AS "recordKind", r.day,
      r.occurred_at AS "occurredAt", r.created_at AS "createdAt", r.created_by AS "createdBy",
      r.approved_by AS "approvedBy", r.body,
      ${voidOf(`json_build_object('id', v.id, 'seq', v.seq, 'day', v.day,
        'occurredAt', ${asMoment('v.occurred_at')}, 'createdBy', v.created_by)`)} AS voided,
      ${voidOf("v.body ->> 'reason'")} AS "voidReason",
      i.standing_cents AS "standingCents", i.open_cents AS "openCents",
      CASE WHEN i.open_cents <> i.standing_cents THEN ${selectShares} END AS links
    FROM ${source} r
    LEFT JOIN LATERAL (SELECT * FROM items WHERE stall_id = r.stall_id AND id = r.id LIMIT 1) i ON true
    ${rest}`);
  return async (db: Db, ...values: unknown[]): Promise<RecordRow[]> =>
    (await select(db, ...values)).map(row => ({
      ...row,
      links: row.links && linksOf(row.recordKind, row.links),
    }));
}

/** What a ticket, receipt or write-off shows of the money that has met it since. */
function settledPart({
  recordKind,
  body,
  voided,
  standingCents,
  openCents,
  links,
}: RecordRow) {
  const {totalCents = 0, amountCents = 0} = body;
  if (recordKind === 'ticket') {
    const paidCents = standingCents! - openCents!;
    const status = ticketStatus({totalCents, paidCents, voided});
    return {paidCents, paidBy: links ?? [], status};
  }
  if (recordKind === 'cashEntry' || recordKind === 'writeOff') {
    const returnedCents = voided
      ? 0
      : amountCents - (standingCents ?? amountCents);
    return {allocations: links ?? [], returnedCents};
  }
  return undefined;
}

export const toRecord = (row: RecordRow) =>
  ({
    id: row.id,
    stallId: row.stallId,
    seq: row.seq,
    recordKind: row.recordKind,
    day: row.day,
    occurredAt: row.occurredAt,
    createdAt: row.createdAt,
    createdBy: row.createdBy,
    approvedBy: row.approvedBy,
    voided: row.voided,
    voidReason: row.voidReason,
    // The body is the ledger's own, stored as it was posted.
    ...row.body,
    ...settledPart(row),
  }) as AnyRecord;

const byIds = selectRecords(
  'records',
  'WHERE r.stall_id = $1 AND r.id = ANY ($2)',
);

export const readRecords = async (
  db: Db,
  stallId: string,
  ids: string[],
): Promise<AnyRecord[]> => (await byIds(db, stallId, ids)).map(toRecord);
