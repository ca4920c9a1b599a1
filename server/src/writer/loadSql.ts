import type {
  AccountState,
  ContactState,
  Count,
  Item,
  LotState,
  ProductState,
  SalesDayState,
  StallState,
  StandingSettlement,
  TruckloadState,
} from '@steelyard/ledger';
import {nilId, statement} from '../db/sql';
import {selectTruckloads} from '../truckloads/rows';

/** The test that the record `r` is not void. */
export const stands =
  'NOT EXISTS (SELECT FROM records v WHERE v.stall_id = $1 AND v.voids_id = r.id)';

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

export const posted = statement<Posted>(`
  SELECT id, created_by AS "createdBy", request_hash AS "requestHash"
  FROM records WHERE stall_id = $1 AND id = ANY ($2)`);

export const contacts = statement<ContactState>(`
  SELECT id, kind, name, phone, note, balance_cents AS "balanceCents",
    balance_since AS "balanceSince", last_traded_at AS "lastTradedAt"
  FROM contacts
  WHERE stall_id = $1
    AND id = ANY ($2::uuid[] || ARRAY(SELECT consignor_id FROM truckloads WHERE stall_id = $1 AND id = ANY ($3)))`);

export const products = statement<ProductState>(`
  SELECT id, name, unit, default_price_cents AS "defaultPriceCents"
  FROM products WHERE stall_id = $1 AND id = ANY ($2)`);

export const accounts = statement<AccountState>(`
  SELECT id, name, kind, balance_cents AS "balanceCents", created_seq AS "createdSeq"
  FROM fund_accounts WHERE stall_id = $1 AND id = ANY ($2)`);

export const truckloads = statement<TruckloadState>(
  `${selectTruckloads} WHERE stall_id = $1 AND id = ANY ($2)`,
);

export const lots = statement<LotState>(`
  SELECT l.* FROM unnest($2::uuid[], $3::uuid[]) named (product_id, truckload_id), LATERAL (
    SELECT product_id AS "productId", truckload_id AS "truckloadId", qty_milli AS "qtyMilli",
      value_cents AS "valueCents", last_cents AS "lastCents", last_milli AS "lastMilli"
    FROM lots
    WHERE stall_id = $1 AND product_id = named.product_id
      AND source_id = coalesce(named.truckload_id, '${nilId}') LIMIT 1) l`);

export const salesDays = statement<SalesDayState>(`
  SELECT day, last_number AS "lastNumber", ticket_count AS "ticketCount",
    own_cents AS "ownCents", consigned_cents AS "consignedCents"
  FROM sales_days WHERE stall_id = $1 AND day = ANY ($2)`);

const itemColumns = `id, day, at, place, rank, number, side, record_kind AS "recordKind",
  customer_id AS "customerId", account_id AS "accountId", created_by AS "createdBy",
  standing_cents AS "standingCents", open_cents AS "openCents"`;

export const items = statement<Item>(
  `SELECT ${itemColumns} FROM items WHERE stall_id = $1 AND id = ANY ($2)`,
);

/** Walks each customer's open items, oldest first, only until they add up to `cents`. */
export const oldestOpenItems = statement<Item>(`
  WITH RECURSIVE walk AS (
    SELECT i.*, reach.cents - i.open_cents AS left_cents
    FROM json_to_recordset($2) reach ("customerId" uuid, side text, cents bigint), LATERAL (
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
  SELECT ${itemColumns} FROM walk`);

/** Each subject's counts from $3 up to the first after $4. Most often the stall has none so late. */
export const counts = statement<Count>(`
  SELECT c.subject, c.day, c.at, c.place, c.record_id AS "recordId", c.created_by AS "createdBy",
    c.cost_cents AS "costCents", c.cost_units AS "costUnits"
  FROM unnest($2::text[]) named (subject), LATERAL (
    (SELECT * FROM standing_counts WHERE stall_id = $1 AND subject = named.subject AND at BETWEEN $3 AND $4)
    UNION ALL
    (SELECT * FROM standing_counts WHERE stall_id = $1 AND subject = named.subject AND at > $4
     ORDER BY at, place LIMIT 1)) c
  WHERE (SELECT max(at) FROM counts WHERE stall_id = $1) >= $3
  ORDER BY c.at, c.place`);

export const opened = statement<{id: string}>(`
  SELECT coalesce(body ->> 'contactId', body ->> 'accountId', body ->> 'productId') AS id FROM records r
  WHERE stall_id = $1 AND kind = 'opening' AND ${stands}
    AND coalesce(body ->> 'contactId', body ->> 'accountId', body ->> 'productId') = ANY ($2)`);

export const settlements = statement<StandingSettlement>(`
  SELECT day, body ->> 'cashierId' AS "cashierId", body -> 'closesDay' AS "closesDay", occurred_at AS "closedAt"
  FROM records r WHERE stall_id = $1 AND kind = 'settlement' AND day >= $2::date - 2 AND ${stands}`);

export const staff = statement<{id: string}>(
  'SELECT user_id AS id FROM members WHERE stall_id = $1',
);

// In any time zone, a line's day is at most two before its moment's date.
const afterMoment =
  "day >= ($3::timestamptz AT TIME ZONE 'UTC')::date - 2 AND at > $3";

export const cashMovedSince = statement<{subject: string; units: number}>(`
  SELECT subject_id AS subject, sum(cents) AS units FROM postings
  WHERE stall_id = $1 AND subject_id = ANY ($2) AND ${afterMoment} GROUP BY 1`);

export const stockMovedSince = statement<{subject: string; units: number}>(`
  SELECT product_id || '/' || coalesce(truckload_id::text, 'own') AS subject, sum(qty_milli) AS units
  FROM stock_moves WHERE stall_id = $1 AND product_id = ANY ($2) AND ${afterMoment}
  GROUP BY product_id, truckload_id`);
