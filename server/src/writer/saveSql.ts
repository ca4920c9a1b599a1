import {nilId, statement} from '../db/sql';

// Each statement takes the stall's id, its rows as JSON under the ledger's own
// field names and, where rows are stamped, the stall's sequence number.

export const contacts = statement(`
  INSERT INTO contacts (stall_id, changed_seq, id, kind, name, phone, note, balance_cents, balance_since, last_traded_at)
  SELECT $1, $3, * FROM json_to_recordset($2) AS (id uuid, kind text, name text, phone text, note text,
    "balanceCents" bigint, "balanceSince" date, "lastTradedAt" timestamptz)
  ON CONFLICT (stall_id, id) DO UPDATE SET changed_seq = $3, balance_cents = excluded.balance_cents,
    balance_since = excluded.balance_since, last_traded_at = excluded.last_traded_at`);

export const products = statement(`
  INSERT INTO products (stall_id, changed_seq, id, name, unit, default_price_cents)
  SELECT $1, $3, * FROM json_to_recordset($2) AS (id uuid, name text, unit text, "defaultPriceCents" bigint)`);

export const accounts = statement(`
  INSERT INTO fund_accounts (stall_id, id, name, kind, balance_cents, created_seq)
  SELECT $1, * FROM json_to_recordset($2) AS (id uuid, name text, kind text, "balanceCents" bigint, "createdSeq" bigint)
  ON CONFLICT (stall_id, id) DO UPDATE SET balance_cents = excluded.balance_cents`);

export const truckloads = statement(`
  INSERT INTO truckloads (stall_id, changed_seq, id, consignor_id, label, arrived_at, status, commission_bps,
    opening_cents, sales_cents, expenses_cents, commission_cents, paid_cents, written_off_cents)
  SELECT $1, $3, * FROM json_to_recordset($2) AS (id uuid, "consignorId" uuid, label text, "arrivedAt" date,
    status text, "commissionBps" integer, "openingCents" bigint, "salesCents" bigint, "expensesCents" bigint,
    "commissionCents" bigint, "paidCents" bigint, "writtenOffCents" bigint)
  ON CONFLICT (stall_id, id) DO UPDATE SET changed_seq = $3, status = excluded.status,
    commission_bps = excluded.commission_bps, opening_cents = excluded.opening_cents,
    sales_cents = excluded.sales_cents, expenses_cents = excluded.expenses_cents,
    commission_cents = excluded.commission_cents, paid_cents = excluded.paid_cents,
    written_off_cents = excluded.written_off_cents`);

export const lots = statement(`
  INSERT INTO lots (stall_id, changed_seq, source_id, product_id, truckload_id, qty_milli, value_cents, last_cents, last_milli)
  SELECT $1, $3, coalesce("truckloadId", '${nilId}'), * FROM json_to_recordset($2) AS ("productId" uuid,
    "truckloadId" uuid, "qtyMilli" bigint, "valueCents" bigint, "lastCents" bigint, "lastMilli" bigint)
  ON CONFLICT (stall_id, product_id, source_id) DO UPDATE SET changed_seq = $3, qty_milli = excluded.qty_milli,
    value_cents = excluded.value_cents, last_cents = excluded.last_cents, last_milli = excluded.last_milli`);

export const salesDays = statement(`
  INSERT INTO sales_days (stall_id, changed_seq, day, last_number, ticket_count, own_cents, consigned_cents)
  SELECT $1, $3, * FROM json_to_recordset($2) AS (day date, "lastNumber" integer, "ticketCount" integer,
    "ownCents" bigint, "consignedCents" bigint)
  ON CONFLICT (stall_id, day) DO UPDATE SET changed_seq = $3, last_number = excluded.last_number,
    ticket_count = excluded.ticket_count, own_cents = excluded.own_cents, consigned_cents = excluded.consigned_cents`);

export const items = statement(`
  INSERT INTO items (stall_id, changed_seq, id, day, at, place, rank, number, side, record_kind,
    customer_id, account_id, created_by, standing_cents, open_cents)
  SELECT $1, $3, * FROM json_to_recordset($2) AS (id uuid, day date, at timestamptz, place bigint, rank integer,
    number integer, side text, "recordKind" text, "customerId" uuid, "accountId" uuid, "createdBy" uuid,
    "standingCents" bigint, "openCents" bigint)
  ON CONFLICT (stall_id, id) DO UPDATE SET changed_seq = $3,
    standing_cents = excluded.standing_cents, open_cents = excluded.open_cents`);

export const records = statement(`
  INSERT INTO records (stall_id, id, seq, kind, day, occurred_at, created_at, created_by, approved_by,
    request_hash, contact_id, truckload_id, voids_id, body)
  SELECT $1, * FROM json_to_recordset($2) AS (id uuid, seq bigint, kind text, day date, "occurredAt" timestamptz,
    "createdAt" timestamptz, "createdBy" uuid, "approvedBy" uuid, "requestHash" text,
    "contactId" uuid, "truckloadId" uuid, "voidsId" uuid, body jsonb)`);

const placedColumns =
  'day, at, place, seq, n, record_id, cause_id, created_by, truckload_id';
const placedFields = `day date, at timestamptz, place bigint, seq bigint, n integer,
  "recordId" uuid, "causeId" uuid, "createdBy" uuid, "truckloadId" uuid`;

export const postings = statement(`
  WITH posted AS (
    INSERT INTO postings (stall_id, ${placedColumns}, book, part, subject_id, cents)
    SELECT $1, * FROM json_to_recordset($2) AS (${placedFields}, book text, part text, "subjectId" uuid, cents bigint)
    RETURNING subject_id, day, book, part, cents)
  INSERT INTO day_totals (stall_id, subject_id, day, book, part, cents)
  SELECT $1, coalesce(subject_id, '${nilId}'), day, book, part, sum(cents) FROM posted GROUP BY 2, 3, 4, 5
  ON CONFLICT (stall_id, subject_id, day, book, part) DO UPDATE SET cents = day_totals.cents + excluded.cents`);

export const moves = statement(`
  WITH moved AS (
    INSERT INTO stock_moves (stall_id, ${placedColumns}, product_id, reason, reverses,
      qty_milli, value_cents, unit_price_cents, net_cents, packages)
    SELECT $1, * FROM json_to_recordset($2) AS (${placedFields}, "productId" uuid, reason text, reverses boolean,
      "qtyMilli" bigint, "valueCents" bigint, "unitPriceCents" bigint, "netCents" bigint, packages integer)
    RETURNING day, product_id, reason, qty_milli, net_cents)
  INSERT INTO product_days (stall_id, day, product_id, qty_milli, net_cents)
  SELECT $1, day, product_id, -sum(qty_milli), sum(net_cents) FROM moved WHERE reason = 'sale' GROUP BY 2, 3
  ON CONFLICT (stall_id, day, product_id) DO UPDATE SET
    qty_milli = product_days.qty_milli + excluded.qty_milli, net_cents = product_days.net_cents + excluded.net_cents`);

export const allocations = statement(`
  INSERT INTO allocations (stall_id, debt_id, credit_id, seq, n, cents, against)
  SELECT $1, * FROM json_to_recordset($2) AS ("debtId" uuid, "creditId" uuid, seq bigint, n integer,
    cents bigint, against boolean)`);

export const counts = statement(`
  INSERT INTO counts (stall_id, subject, day, at, place, record_id, created_by, cost_cents, cost_units)
  SELECT $1, * FROM json_to_recordset($2) AS (subject text, day date, at timestamptz, place bigint,
    "recordId" uuid, "createdBy" uuid, "costCents" bigint, "costUnits" bigint)`);

export const activity = statement(`
  INSERT INTO activity (stall_id, seq, kind, day, at, user_id, record_id, detail)
  SELECT $1, * FROM json_to_recordset($2) AS (seq bigint, kind text, day date, at timestamptz,
    "userId" uuid, "recordId" uuid, detail jsonb)`);

export const stall = statement(
  'UPDATE stalls SET closed_through = $2, seq = $3 WHERE id = $1',
);
