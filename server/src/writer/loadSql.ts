import type {
  Item,
  Loaded,
  StallState,
  StandingSettlement,
} from '@steelyard/ledger';
import {isVoided} from '../books/records';
import {totalsAfter} from '../books/totals';
import {nilId, statement} from '../db/sql';
import {asMoment} from '../records/rows';
import {selectTruckloads} from '../truckloads/rows';

/** The test that the record `r` is not void. */
export const stands = `NOT ${isVoided('r.id')}`;

/** In id order, so that two transfers between the same stalls can't deadlock. */
export const lockStalls = statement<StallState>(`
  SELECT id, owner_id AS "ownerId", name, time_zone AS "timeZone", day_starts_at AS "dayStartsAt",
    commission_bps AS "commissionBps", round_off_cents AS "roundOffCents",
    staff_add_contacts AS "staffAddContacts", closed_through AS "closedThrough", seq
  FROM stalls WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`);

export interface Posted {
  id: string;
  createdBy: string;
  requestHash: string;
}

const itemColumns = `id, day, ${asMoment('at')} AS at, place, rank, number, side,
  record_kind AS "recordKind", customer_id AS "customerId", account_id AS "accountId",
  created_by AS "createdBy", standing_cents AS "standingCents", open_cents AS "openCents"`;

export const items = statement<Item>(
  `SELECT ${itemColumns} FROM items WHERE stall_id = $1 AND id = ANY ($2)`,
);

const countsOfSubject =
  'SELECT * FROM standing_counts WHERE stall_id = $1 AND subject = named.subject';

const namedSets = {
  posted: `
    SELECT id, created_by AS "createdBy", request_hash AS "requestHash"
    FROM records WHERE stall_id = $1 AND id = ANY ($2)`,
  truckloads: `${selectTruckloads} WHERE stall_id = $1 AND id = ANY ($3)`,
  contacts: `
    SELECT id, kind, name, phone, note, balance_cents AS "balanceCents",
      balance_since AS "balanceSince", ${asMoment('last_traded_at')} AS "lastTradedAt"
    FROM contacts
    WHERE stall_id = $1
      AND id = ANY ($4::uuid[] || ARRAY(SELECT consignor_id FROM truckloads WHERE stall_id = $1 AND id = ANY ($3)))`,
  products: `
    SELECT id, name, unit, default_price_cents AS "defaultPriceCents"
    FROM products WHERE stall_id = $1 AND id = ANY ($5)`,
  accounts: `
    SELECT id, name, kind, balance_cents AS "balanceCents", created_seq AS "createdSeq"
    FROM fund_accounts WHERE stall_id = $1 AND id = ANY ($6)`,
  lots: `
    SELECT l.* FROM unnest($7::uuid[], $8::uuid[]) named (product_id, truckload_id), LATERAL (
      SELECT product_id AS "productId", truckload_id AS "truckloadId", qty_milli AS "qtyMilli",
        value_cents AS "valueCents", last_cents AS "lastCents", last_milli AS "lastMilli"
      FROM lots
      WHERE stall_id = $1 AND product_id = named.product_id
        AND source_id = coalesce(named.truckload_id, '${nilId}') LIMIT 1) l`,
  salesDays: `
    SELECT day, last_number AS "lastNumber", ticket_count AS "ticketCount",
      own_cents AS "ownCents", consigned_cents AS "consignedCents"
    FROM sales_days WHERE stall_id = $1 AND day = ANY ($9)`,
  // Walks each customer's open items, oldest first, only until they add up to `cents`.
  items: `
    WITH RECURSIVE walk AS (
      SELECT i.*, reach.cents - i.open_cents AS left_cents
      FROM json_to_recordset($10) reach ("customerId" uuid, side text, cents bigint), LATERAL (
        SELECT * FROM items
        WHERE stall_id = $1 AND customer_id = reach."customerId" AND side = reach.side AND open_cents > 0
        ORDER BY rank, at, place LIMIT 1) i
      UNION ALL
      SELECT i.*, walk.left_cents - i.open_cents FROM walk, LATERAL (
        SELECT * FROM items
        WHERE stall_id = $1 AND customer_id = walk.customer_id AND side = walk.side AND open_cents > 0
          AND (rank, at, place) > (walk.rank, walk.at, walk.place)
        ORDER BY rank, at, place LIMIT 1) i
      WHERE walk.left_cents > 0)
    SELECT ${itemColumns} FROM walk`,
  // Each subject's counts within each span, and the first after it. Most often the stall has none so late.
  counts: `
    SELECT DISTINCT ON (c.at, c.place, c.subject)
      c.subject, c.day, ${asMoment('c.at')} AS at, c.place, c.record_id AS "recordId",
      c.created_by AS "createdBy", c.cost_cents AS "costCents", c.cost_units AS "costUnits"
    FROM (
      SELECT * FROM unnest($12::timestamptz[], $13::timestamptz[]) span (first, last)
      WHERE first <= (SELECT max(at) FROM counts WHERE stall_id = $1) OFFSET 0
    ) span, unnest($11::text[]) named (subject), LATERAL (
      (${countsOfSubject} AND at BETWEEN span.first AND span.last)
      UNION ALL
      (${countsOfSubject} AND at > span.last ORDER BY at, place LIMIT 1) OFFSET 0) c
    ORDER BY c.at, c.place, c.subject`,
};

type NamedSets = Pick<Loaded & {posted: Posted[]}, keyof typeof namedSets>;

/** One row with a column for each set: sending a statement costs more than any of these look-ups. */
export const named = statement<NamedSets>(
  `SELECT ${Object.entries(namedSets).map(
    ([name, select]) =>
      `(SELECT coalesce(json_agg(found), '[]') FROM (${select}) found) AS "${name}"`,
  )}`,
);

export const opened = statement<{id: string}>(`
  SELECT coalesce(body ->> 'contactId', body ->> 'accountId', body ->> 'productId') AS id FROM records r
  WHERE stall_id = $1 AND kind = 'opening' AND ${stands}
    AND coalesce(body ->> 'contactId', body ->> 'accountId', body ->> 'productId') = ANY ($2)`);

export const settlements = statement<StandingSettlement>(`
  SELECT day, body ->> 'cashierId' AS "cashierId", body -> 'closesDay' AS "closesDay", occurred_at AS "closedAt"
  FROM records r WHERE stall_id = $1 AND kind = 'settlement' AND day = ANY ($2) AND ${stands}`);

export const staff = statement<{id: string}>(
  'SELECT user_id AS id FROM members WHERE stall_id = $1',
);

// In any time zone, a line's day lies between these, counted from its moment's date.
// So only those days are read line by line, and all later ones from their totals.
const dateOfMoment = "($3::timestamptz AT TIME ZONE 'UTC')::date";
const lastNearDay = `${dateOfMoment} + 3`;
const soonAfter = `day BETWEEN ${dateOfMoment} - 2 AND ${lastNearDay} AND at > $3`;

export const cashMovedSince = statement<{subject: string; units: number}>(`
  SELECT subject, sum(cents) AS units FROM unnest($2::uuid[]) named (subject), LATERAL (
    SELECT cents FROM postings WHERE stall_id = $1 AND subject_id = subject AND ${soonAfter}
    UNION ALL
    SELECT cents FROM ${totalsAfter('day_totals', 'stall_id = $1 AND subject_id = subject', lastNearDay)} OFFSET 0) moved
  GROUP BY 1`);

/** Takes the products in $2 and the truckloads in $4. */
export const stockMovedSince = statement<{subject: string; units: number}>(`
  SELECT named.id || '/own' AS subject, sum(qty_milli) AS units FROM unnest($2::uuid[]) named (id), LATERAL (
    SELECT qty_milli FROM stock_moves
    WHERE stall_id = $1 AND product_id = named.id AND truckload_id IS NULL AND ${soonAfter}
    UNION ALL
    SELECT own_milli FROM ${totalsAfter('product_days', 'stall_id = $1 AND product_id = named.id', lastNearDay)} OFFSET 0) moved
  GROUP BY named.id
  UNION ALL
  SELECT product_id || '/' || truckload_id, sum(qty_milli) FROM stock_moves
  WHERE stall_id = $1 AND truckload_id = ANY ($4) AND truckload_id IS NOT NULL AND at > $3
  GROUP BY product_id, truckload_id`);
