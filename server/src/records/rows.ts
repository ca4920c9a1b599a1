import {
  ticketStatus,
  type AnyRecord,
  type CashEntry,
  type RecordHead,
  type RecordKind,
  type Ticket,
} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

export interface RecordRow extends RecordHead {
  recordKind: RecordKind;
  body: {totalCents?: number; amountCents?: number};
  standingCents: number | null;
  openCents: number | null;
  /** A ticket's `paidBy`, or the `allocations` of a receipt or write-off. */
  links: Ticket['paidBy'] | CashEntry['allocations'] | null;
}

/** SQL for a moment as the API spells it, for use inside JSON. */
export const asMoment = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Selects each record `r` of `source` with what later records did to it. */
export const selectRecords = (source = 'records') => `
  SELECT r.id, r.stall_id AS "stallId", r.seq, r.kind AS "recordKind", r.day,
    r.occurred_at AS "occurredAt", r.created_at AS "createdAt", r.created_by AS "createdBy",
    r.approved_by AS "approvedBy", r.body,
    CASE WHEN v.id IS NOT NULL THEN json_build_object('id', v.id, 'seq', v.seq, 'day', v.day,
      'occurredAt', ${asMoment('v.occurred_at')}, 'createdBy', v.created_by) END AS voided,
    v.body ->> 'reason' AS "voidReason",
    i.standing_cents AS "standingCents", i.open_cents AS "openCents",
    CASE
      WHEN i.id IS NULL OR i.open_cents = i.standing_cents THEN NULL
      WHEN r.kind = 'ticket' THEN (
        SELECT json_agg(json_build_object(
          'recordId', c.id, 'recordKind', c.record_kind, 'accountId', c.account_id,
          'cents', a.cents, 'against', a.against, 'createdBy', c.created_by,
          'occurredAt', ${asMoment('c.at')}
        ) ORDER BY c.at, c.place)
        FROM (
          SELECT credit_id, against, sum(cents) AS cents FROM allocations
          WHERE stall_id = r.stall_id AND debt_id = r.id GROUP BY 1, 2 HAVING sum(cents) <> 0
        ) a, LATERAL (SELECT * FROM items WHERE stall_id = r.stall_id AND id = a.credit_id LIMIT 1) c)
      ELSE (
        SELECT json_agg(json_build_object(
          'ticketId', d.id, 'day', d.day, 'number', d.number, 'cents', a.cents
        ) ORDER BY d.at, d.place)
        FROM (
          SELECT debt_id, sum(cents) AS cents FROM allocations
          WHERE stall_id = r.stall_id AND credit_id = r.id GROUP BY 1 HAVING sum(cents) <> 0
        ) a, LATERAL (SELECT * FROM items WHERE stall_id = r.stall_id AND id = a.debt_id LIMIT 1) d
        WHERE d.record_kind = 'ticket')
    END AS links
  FROM ${source} r
  LEFT JOIN LATERAL (SELECT * FROM records WHERE stall_id = r.stall_id AND voids_id = r.id LIMIT 1) v ON true
  LEFT JOIN LATERAL (SELECT * FROM items WHERE stall_id = r.stall_id AND id = r.id LIMIT 1) i ON true`;

export function toRecord(row: RecordRow): AnyRecord {
  const {body, standingCents, openCents, links, ...head} = row;
  const {totalCents = 0, amountCents = 0} = body;
  const {voided} = head;
  const record = Object.assign(head, body);
  if (head.recordKind === 'ticket') {
    const paidCents = standingCents! - openCents!;
    const status = ticketStatus({
      totalCents,
      paidCents,
      voided,
    });
    Object.assign(record, {paidCents, paidBy: links ?? [], status});
  } else if (
    head.recordKind === 'cashEntry' ||
    head.recordKind === 'writeOff'
  ) {
    const returnedCents = voided
      ? 0
      : amountCents - (standingCents ?? amountCents);
    Object.assign(record, {allocations: links ?? [], returnedCents});
  }
  // The body is the ledger's own, stored as it was posted.
  return record as unknown as AnyRecord;
}

const byIds = statement<RecordRow>(
  `${selectRecords()} WHERE r.stall_id = $1 AND r.id = ANY ($2)`,
);

export const readRecords = async (
  db: Db,
  stallId: string,
  ids: string[],
): Promise<AnyRecord[]> => (await byIds(db, stallId, ids)).map(toRecord);
