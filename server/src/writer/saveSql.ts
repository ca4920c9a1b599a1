import {monthOf} from '../books/totals';
import {nilId} from '../db/sql';

/** SQL for a set's rows, from the ledger's names and the types of their fields. */
type Rows = (fields: string) => string;

const insertItems = (rows: Rows) => `
  INSERT INTO items (stall_id, changed_seq, id, day, at, place, rank, number, side, record_kind,
    customer_id, account_id, created_by, standing_cents, open_cents)
  SELECT $1, $2, * FROM ${rows(
    `id uuid, day date, at timestamptz, place bigint, rank integer, number integer, side text, recordKind text,
    customerId uuid, accountId uuid, createdBy uuid, standingCents bigint, openCents bigint`,
  )}`;

const placedColumns =
  'day, at, place, seq, n, record_id, cause_id, created_by, truckload_id';
const placedFields = `day date, at timestamptz, place bigint, seq bigint, n integer,
  recordId uuid, causeId uuid, createdBy uuid, truckloadId uuid`;

/** $1 is the stall, and $2 its seq. */
export const writes = {
  contacts: rows => `
    INSERT INTO contacts (stall_id, changed_seq, id, kind, name, phone, note, balance_cents, balance_since, last_traded_at)
    SELECT $1, $2, * FROM ${rows('id uuid, kind text, name text, phone text, note text, balanceCents bigint, balanceSince date, lastTradedAt timestamptz')}
    ON CONFLICT (stall_id, id) DO UPDATE SET changed_seq = $2, balance_cents = excluded.balance_cents,
      balance_since = excluded.balance_since, last_traded_at = excluded.last_traded_at`,

  products: rows => `
    INSERT INTO products (stall_id, changed_seq, id, name, unit, default_price_cents)
    SELECT $1, $2, * FROM ${rows('id uuid, name text, unit text, defaultPriceCents bigint')}`,

  accounts: rows => `
    INSERT INTO fund_accounts (stall_id, id, name, kind, balance_cents, created_seq)
    SELECT $1, * FROM ${rows('id uuid, name text, kind text, balanceCents bigint, createdSeq bigint')}
    ON CONFLICT (stall_id, id) DO UPDATE SET balance_cents = excluded.balance_cents`,

  truckloads: rows => `
    INSERT INTO truckloads (stall_id, changed_seq, id, consignor_id, label, arrived_at, status, commission_bps,
      opening_cents, sales_cents, expenses_cents, commission_cents, paid_cents, written_off_cents)
    SELECT $1, $2, * FROM ${rows(`id uuid, consignorId uuid, label text, arrivedAt date, status text, commissionBps integer, openingCents bigint,
      salesCents bigint, expensesCents bigint, commissionCents bigint, paidCents bigint, writtenOffCents bigint`)}
    ON CONFLICT (stall_id, id) DO UPDATE SET changed_seq = $2, status = excluded.status,
      commission_bps = excluded.commission_bps, opening_cents = excluded.opening_cents,
      sales_cents = excluded.sales_cents, expenses_cents = excluded.expenses_cents,
      commission_cents = excluded.commission_cents, paid_cents = excluded.paid_cents,
      written_off_cents = excluded.written_off_cents`,

  lots: rows => `
    INSERT INTO lots (stall_id, changed_seq, source_id, product_id, truckload_id, qty_milli, value_cents, last_cents, last_milli)
    SELECT $1, $2, coalesce("truckloadId", '${nilId}'), *
    FROM ${rows('productId uuid, truckloadId uuid, qtyMilli bigint, valueCents bigint, lastCents bigint, lastMilli bigint')}
    ON CONFLICT (stall_id, product_id, source_id) DO UPDATE SET changed_seq = $2, qty_milli = excluded.qty_milli,
      value_cents = excluded.value_cents, last_cents = excluded.last_cents, last_milli = excluded.last_milli`,

  salesDays: rows => `
    INSERT INTO sales_days (stall_id, changed_seq, day, last_number, ticket_count, own_cents, consigned_cents)
    SELECT $1, $2, * FROM ${rows('day date, lastNumber integer, ticketCount integer, ownCents bigint, consignedCents bigint')}
    ON CONFLICT (stall_id, day) DO UPDATE SET changed_seq = $2, last_number = excluded.last_number,
      ticket_count = excluded.ticket_count, own_cents = excluded.own_cents, consigned_cents = excluded.consigned_cents`,

  newItems: insertItems,

  oldItems: rows => `${insertItems(rows)}
    ON CONFLICT (stall_id, id) DO UPDATE SET changed_seq = $2,
      standing_cents = excluded.standing_cents, open_cents = excluded.open_cents`,

  records: rows => `
    INSERT INTO records (stall_id, id, seq, kind, day, occurred_at, created_at, created_by,
      approved_by, request_hash, contact_id, truckload_id, voids_id, body)
    SELECT $1, * FROM ${rows(`id uuid, seq bigint, kind text, day date, occurredAt timestamptz, createdAt timestamptz, createdBy uuid,
      approvedBy uuid, requestHash text, contactId uuid, truckloadId uuid, voidsId uuid, body jsonb`)}`,

  postings: rows => `
    INSERT INTO postings (stall_id, ${placedColumns}, book, part, subject_id, cents)
    SELECT $1, * FROM ${rows(`${placedFields}, book text, part text, subjectId uuid, cents bigint`)}
    RETURNING subject_id, day, book, part, cents`,

  moves: rows => `
    INSERT INTO stock_moves (stall_id, ${placedColumns}, product_id, reason, qty_milli, value_cents,
      unit_price_cents, reverses, net_cents, packages)
    SELECT $1, day, at, place, seq, n, "recordId", "causeId", "createdBy", "truckloadId", "productId", reason,
      "qtyMilli", "valueCents", "unitPriceCents", reverses IS TRUE, coalesce("netCents", 0), coalesce(packages, 0)
    FROM ${rows(`${placedFields}, productId uuid, reason text, qtyMilli bigint, valueCents bigint,
      unitPriceCents bigint, reverses boolean, netCents bigint, packages integer`)}
    RETURNING day, product_id, truckload_id, reason, qty_milli, value_cents, net_cents`,

  allocations: rows => `
    INSERT INTO allocations (stall_id, debt_id, credit_id, seq, n, cents, against)
    SELECT $1, * FROM ${rows('debtId uuid, creditId uuid, seq bigint, n integer, cents bigint, against boolean')}`,

  counts: rows => `
    INSERT INTO counts (stall_id, subject, day, at, place, record_id, created_by, cost_cents, cost_units)
    SELECT $1, * FROM ${rows('subject text, day date, at timestamptz, place bigint, recordId uuid, createdBy uuid, costCents bigint, costUnits bigint')}`,

  activity: rows => `
    INSERT INTO activity (stall_id, seq, kind, day, at, user_id, record_id, detail)
    SELECT $1, * FROM ${rows('seq bigint, kind text, day date, at timestamptz, userId uuid, recordId uuid, detail jsonb')}`,
} satisfies Record<string, (rows: Rows) => string>;

export type SetName = keyof typeof writes;

const periodOf = {day: 'day', month: monthOf('day')};

const addPostings = (table: string, period: keyof typeof periodOf) => `
  INSERT INTO ${table} AS t (stall_id, subject_id, ${period}, book, part, cents)
  SELECT $1, coalesce(subject_id, '${nilId}'), ${periodOf[period]}, book, part, sum(cents)
  FROM saved_postings GROUP BY 2, 3, 4, 5
  ON CONFLICT (stall_id, subject_id, ${period}, book, part) DO UPDATE SET cents = t.cents + excluded.cents`;

const addMoves = (table: string, period: keyof typeof periodOf) => `
  INSERT INTO ${table} AS t (stall_id, ${period}, product_id, net_cents, qty_milli, own_milli, own_cents)
  SELECT $1, ${periodOf[period]}, product_id, sum(net_cents), -coalesce(sum(qty_milli) FILTER (WHERE reason = 'sale'), 0),
    coalesce(sum(qty_milli) FILTER (WHERE truckload_id IS NULL), 0),
    coalesce(sum(value_cents) FILTER (WHERE truckload_id IS NULL), 0)
  FROM saved_moves GROUP BY 2, 3
  ON CONFLICT (stall_id, ${period}, product_id) DO UPDATE SET net_cents = t.net_cents + excluded.net_cents,
    qty_milli = t.qty_milli + excluded.qty_milli, own_milli = t.own_milli + excluded.own_milli,
    own_cents = t.own_cents + excluded.own_cents`;

/** What is summed from a set's rows as they are written. */
export const totals: Partial<Record<SetName, string[]>> = {
  postings: [
    addPostings('day_totals', 'day'),
    addPostings('month_totals', 'month'),
  ],
  moves: [addMoves('product_days', 'day'), addMoves('product_months', 'month')],
};
