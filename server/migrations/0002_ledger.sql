-- What records name. Balances here are kept in the same transaction as the
-- lines that they sum, and `steelyard verify` works them out again.
-- `changed_seq` is the stall's sequence number when the row last changed.

CREATE TABLE contacts (
  stall_id uuid NOT NULL REFERENCES stalls,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('customer', 'consignor', 'supplier')),
  name text NOT NULL,
  phone text,
  note text,
  archived boolean NOT NULL DEFAULT false,
  -- The sum of a customer's postings; for the other kinds, minus that sum.
  balance_cents bigint NOT NULL DEFAULT 0,
  -- The day on which the balance last left zero or changed sign.
  balance_since date,
  last_traded_at timestamptz,
  changed_seq bigint NOT NULL,
  PRIMARY KEY (stall_id, id)
);
CREATE INDEX contacts_by_name ON contacts (stall_id, name, id);
CREATE INDEX contacts_changed ON contacts (stall_id, changed_seq);

CREATE TABLE products (
  stall_id uuid NOT NULL REFERENCES stalls,
  id uuid NOT NULL,
  name text NOT NULL,
  unit text NOT NULL CHECK (unit IN ('jin', 'kg', 'box', 'piece')),
  default_price_cents bigint NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  changed_seq bigint NOT NULL,
  PRIMARY KEY (stall_id, id)
);
CREATE INDEX products_by_name ON products (stall_id, name, id);
CREATE INDEX products_changed ON products (stall_id, changed_seq);

CREATE TABLE fund_accounts (
  stall_id uuid NOT NULL REFERENCES stalls,
  id uuid NOT NULL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('cash', 'bank', 'wallet', 'owner')),
  active boolean NOT NULL DEFAULT true,
  balance_cents bigint NOT NULL DEFAULT 0,
  created_seq bigint NOT NULL,
  PRIMARY KEY (stall_id, id)
) WITH (fillfactor = 50);

CREATE TABLE truckloads (
  stall_id uuid NOT NULL REFERENCES stalls,
  id uuid NOT NULL,
  consignor_id uuid,
  label text NOT NULL,
  arrived_at date NOT NULL,
  commission_bps integer NOT NULL,
  -- Each sums the truckload's postings of one part; opening and sales with the sign turned.
  opening_cents bigint NOT NULL,
  sales_cents bigint NOT NULL,
  expenses_cents bigint NOT NULL,
  commission_cents bigint NOT NULL,
  paid_cents bigint NOT NULL,
  written_off_cents bigint NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'settled')),
  changed_seq bigint NOT NULL,
  PRIMARY KEY (stall_id, id),
  FOREIGN KEY (stall_id, consignor_id) REFERENCES contacts
);
CREATE INDEX truckloads_by_arrival ON truckloads (stall_id, arrived_at, id);
CREATE INDEX truckloads_by_consignor ON truckloads (stall_id, consignor_id, arrived_at, id);
CREATE INDEX truckloads_open ON truckloads (stall_id, arrived_at, id) WHERE status = 'open';
CREATE INDEX truckloads_changed ON truckloads (stall_id, changed_seq);

-- In a key, the nil UUID stands for "none": as `source_id`, the stall's own goods.
CREATE TABLE lots (
  stall_id uuid NOT NULL,
  product_id uuid NOT NULL,
  source_id uuid NOT NULL,
  truckload_id uuid,
  qty_milli bigint NOT NULL,
  value_cents bigint NOT NULL,
  -- The last price is `last_cents` for `last_milli`, so that it is never rounded.
  last_cents bigint NOT NULL,
  last_milli bigint NOT NULL,
  changed_seq bigint NOT NULL,
  PRIMARY KEY (stall_id, product_id, source_id),
  FOREIGN KEY (stall_id, product_id) REFERENCES products,
  FOREIGN KEY (stall_id, truckload_id) REFERENCES truckloads,
  CHECK (source_id = coalesce(truckload_id, '00000000-0000-0000-0000-000000000000'))
);
CREATE INDEX lots_changed ON lots (stall_id, changed_seq);

-- The books. These rows are only ever inserted.

-- One row for each create and void that was posted. Adding a contact, product or
-- fund account has one too, so that one look-up answers every replay.
CREATE TABLE records (
  stall_id uuid NOT NULL,
  id uuid NOT NULL,
  seq bigint NOT NULL,
  kind text COLLATE "C" NOT NULL,
  day date NOT NULL,
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL,
  approved_by uuid,
  request_hash text NOT NULL,
  contact_id uuid,
  truckload_id uuid,
  voids_id uuid,
  -- What the API shows of it, less what later records change.
  body jsonb NOT NULL,
  PRIMARY KEY (stall_id, id),
  FOREIGN KEY (stall_id, contact_id) REFERENCES contacts,
  FOREIGN KEY (stall_id, truckload_id) REFERENCES truckloads,
  FOREIGN KEY (stall_id, voids_id) REFERENCES records
);
CREATE UNIQUE INDEX records_in_order ON records (stall_id, seq);
CREATE UNIQUE INDEX records_voided_once ON records (stall_id, voids_id) WHERE voids_id IS NOT NULL;
CREATE INDEX records_by_kind ON records (stall_id, kind, day, occurred_at, seq);
CREATE INDEX records_by_contact ON records (stall_id, contact_id, kind, day, occurred_at, seq)
  WHERE contact_id IS NOT NULL;
CREATE INDEX records_by_truckload ON records (stall_id, truckload_id, kind, day, occurred_at, seq)
  WHERE truckload_id IS NOT NULL;
-- IS NOT NULL keeps these three from the plans of queries that don't ask for that field.
CREATE UNIQUE INDEX tickets_by_number ON records (stall_id, ((body -> 'number')::integer), day)
  WHERE kind = 'ticket' AND (body -> 'number')::integer IS NOT NULL;
CREATE INDEX tickets_by_slip_code ON records (stall_id, (body ->> 'slipCode') COLLATE "C")
  WHERE kind = 'ticket' AND (body ->> 'slipCode') COLLATE "C" IS NOT NULL;
CREATE INDEX purchases_by_type ON records (stall_id, (body ->> 'type'), day, occurred_at, seq)
  WHERE kind = 'purchase' AND body ->> 'type' IS NOT NULL;
CREATE INDEX openings_by_subject
  ON records (stall_id, coalesce(body ->> 'contactId', body ->> 'accountId', body ->> 'productId'))
  WHERE kind = 'opening';
-- Receipts against tickets are most of the cash entries; these two find the rest among them.
CREATE INDEX cash_entries_by_kind ON records (stall_id, (body ->> 'kind'), day, occurred_at, seq)
  WHERE kind = 'cashEntry' AND body ->> 'kind' <> 'receipt';
CREATE INDEX cash_entries_by_category ON records (stall_id, (body ->> 'category'), day, occurred_at, seq)
  WHERE kind = 'cashEntry' AND body ->> 'category' <> 'ticket';

-- A posting or stock move stands at (`at`, `place`). `place` is the `seq` of its
-- record, but a void at its record's moment takes that record's place, and a
-- correction its count's. `seq` and `n` say when it was written. An opening
-- stands at 1999-01-01. A correction's `record_id` is its count, and its
-- `cause_id` the late record.
CREATE TABLE postings (
  stall_id uuid NOT NULL,
  at timestamptz NOT NULL,
  place bigint NOT NULL,
  seq bigint NOT NULL,
  -- Positive for what the stall holds, is owed or has spent.
  cents bigint NOT NULL,
  day date NOT NULL,
  n integer NOT NULL,
  record_id uuid NOT NULL,
  cause_id uuid,
  created_by uuid NOT NULL,
  -- The fund account or contact, in the books that have one.
  subject_id uuid,
  truckload_id uuid,
  book text COLLATE "C" NOT NULL,
  part text COLLATE "C" NOT NULL,
  account_id uuid GENERATED ALWAYS AS (CASE book WHEN 'fund' THEN subject_id END) STORED,
  PRIMARY KEY (stall_id, day, at, place, seq, n),
  FOREIGN KEY (stall_id, account_id) REFERENCES fund_accounts
);
CREATE INDEX postings_by_subject ON postings (stall_id, subject_id, day, at, place, seq, n)
  WHERE subject_id IS NOT NULL;
CREATE INDEX postings_by_truckload ON postings (stall_id, truckload_id, day, at, place, seq, n)
  WHERE book = 'consignor';

-- A move of reason 'revalue' has no quantity: it is value that went to cost of goods.
CREATE TABLE stock_moves (
  stall_id uuid NOT NULL,
  at timestamptz NOT NULL,
  place bigint NOT NULL,
  seq bigint NOT NULL,
  qty_milli bigint NOT NULL,
  value_cents bigint NOT NULL,
  -- Of a purchase, a sale and their voids.
  unit_price_cents bigint,
  -- What a sale brought in after the discount; negative on its void.
  net_cents bigint NOT NULL,
  day date NOT NULL,
  n integer NOT NULL,
  -- With the sign of the quantity; 0 where the line wasn't weighed.
  packages integer NOT NULL,
  record_id uuid NOT NULL,
  cause_id uuid,
  created_by uuid NOT NULL,
  product_id uuid NOT NULL,
  truckload_id uuid,
  source_id uuid NOT NULL
    GENERATED ALWAYS AS (coalesce(truckload_id, '00000000-0000-0000-0000-000000000000')) STORED,
  -- A void's move keeps the reason of the move that it reverses.
  reason text COLLATE "C" NOT NULL,
  reverses boolean NOT NULL,
  PRIMARY KEY (stall_id, day, at, place, seq, n),
  FOREIGN KEY (stall_id, product_id, source_id) REFERENCES lots
);
CREATE INDEX stock_moves_by_product ON stock_moves (stall_id, product_id, day, at, place, seq, n);
CREATE INDEX stock_moves_by_truckload ON stock_moves (stall_id, truckload_id, day, at, place, seq, n)
  WHERE truckload_id IS NOT NULL;
CREATE INDEX stock_moves_bought ON stock_moves (stall_id, product_id, day, at, place)
  WHERE reason = 'purchase' AND NOT reverses;
CREATE INDEX stock_moves_arrivals ON stock_moves (stall_id, product_id, seq, n)
  WHERE reason IN ('purchase', 'opening', 'transfer_in') AND NOT reverses;

-- Which money (a credit) paid which debt. A void adds the same row with the sign turned.
CREATE TABLE allocations (
  stall_id uuid NOT NULL,
  debt_id uuid NOT NULL,
  credit_id uuid NOT NULL,
  seq bigint NOT NULL,
  cents bigint NOT NULL,
  n integer NOT NULL,
  against boolean NOT NULL,
  PRIMARY KEY (stall_id, debt_id, seq, n)
);
CREATE INDEX allocations_by_credit ON allocations (stall_id, credit_id);

-- One row for each account or lot that a settlement or stocktake counted.
CREATE TABLE counts (
  stall_id uuid NOT NULL,
  -- The account's id, or the lot's key: PRODUCT/TRUCKLOAD or PRODUCT/own.
  subject text COLLATE "C" NOT NULL,
  at timestamptz NOT NULL,
  place bigint NOT NULL,
  day date NOT NULL,
  record_id uuid NOT NULL,
  created_by uuid NOT NULL,
  -- Its unit cost is `cost_cents` for `cost_units`.
  cost_cents bigint NOT NULL,
  cost_units bigint NOT NULL,
  PRIMARY KEY (stall_id, subject, at, place),
  FOREIGN KEY (stall_id, record_id) REFERENCES records
);
CREATE INDEX counts_by_moment ON counts (stall_id, at);

CREATE VIEW standing_counts AS
SELECT * FROM counts c
WHERE NOT EXISTS (SELECT FROM records v WHERE v.stall_id = c.stall_id AND v.voids_id = c.record_id);

-- What an Owner should look over. `kind` is 'void', 'discount', 'write_off',
-- 'count_difference', 'backdated' or 'commission' for a record, else 'roles' or 'settings'.
CREATE TABLE activity (
  stall_id uuid NOT NULL,
  seq bigint NOT NULL,
  kind text NOT NULL,
  -- When the server took it, whatever date the record bears.
  day date NOT NULL,
  at timestamptz NOT NULL,
  user_id uuid NOT NULL,
  -- The record to open: for a void, the one that was voided.
  record_id uuid,
  detail jsonb NOT NULL,
  PRIMARY KEY (stall_id, day, seq, kind)
);
CREATE INDEX activity_by_kind ON activity (stall_id, kind, day, seq);
CREATE INDEX activity_by_user ON activity (stall_id, user_id, day, seq, kind);

CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Rows of % are never changed or removed. Void the record instead.', TG_TABLE_NAME;
END $$;

CREATE TRIGGER insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON records EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON postings EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_moves EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON allocations EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON counts EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON activity EXECUTE FUNCTION refuse_rewrite();

-- Totals kept beside the books, so that no read grows with history.

-- A customer's or walk-in's debts (tickets, refunds, an opening) and credits
-- (receipts, write-offs, a negative opening), each under its record's id.
CREATE TABLE items (
  stall_id uuid NOT NULL,
  id uuid NOT NULL,
  at timestamptz NOT NULL,
  place bigint NOT NULL,
  -- The record's amount, less what voids took back; 0 once it is void itself.
  standing_cents bigint NOT NULL,
  -- Of that, what no allocation covers.
  open_cents bigint NOT NULL CHECK (open_cents BETWEEN 0 AND standing_cents),
  changed_seq bigint NOT NULL,
  day date NOT NULL,
  -- 0 for a refund, which is paid before all other debts; else 1.
  rank integer NOT NULL,
  -- A ticket's number.
  number integer,
  customer_id uuid,
  -- The account that took a receipt.
  account_id uuid,
  created_by uuid NOT NULL,
  side text COLLATE "C" NOT NULL,
  record_kind text COLLATE "C" NOT NULL,
  PRIMARY KEY (stall_id, id)
);
CREATE INDEX items_open ON items (stall_id, customer_id, side, rank, at, place, id) WHERE open_cents > 0;
CREATE INDEX tickets_owing ON items (stall_id, day, at, place) WHERE record_kind = 'ticket' AND open_cents > 0;
CREATE INDEX tickets_at_zero ON items (stall_id, day, at, place, customer_id)
  WHERE record_kind = 'ticket' AND standing_cents = 0;
CREATE INDEX items_changed ON items (stall_id, changed_seq);

-- Postings summed by day; `subject_id` is the nil UUID in books without subjects.
CREATE TABLE day_totals (
  stall_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  cents bigint NOT NULL,
  day date NOT NULL,
  book text COLLATE "C" NOT NULL,
  part text COLLATE "C" NOT NULL,
  PRIMARY KEY (stall_id, subject_id, day, book, part)
) WITH (fillfactor = 70);

-- The same by month, which is named by its first day.
CREATE TABLE month_totals (
  stall_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  cents bigint NOT NULL,
  month date NOT NULL,
  book text COLLATE "C" NOT NULL,
  part text COLLATE "C" NOT NULL,
  PRIMARY KEY (stall_id, subject_id, month, book, part)
) WITH (fillfactor = 70);

-- Sales by day. A void counts against the day of the void, in `ticket_count` too.
CREATE TABLE sales_days (
  stall_id uuid NOT NULL,
  day date NOT NULL,
  last_number integer NOT NULL,
  ticket_count integer NOT NULL,
  own_cents bigint NOT NULL,
  consigned_cents bigint NOT NULL,
  changed_seq bigint NOT NULL,
  PRIMARY KEY (stall_id, day)
) WITH (fillfactor = 70);

-- The same by product, own and consigned goods together. What is sold is positive.
CREATE TABLE product_days (
  stall_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty_milli bigint NOT NULL,
  net_cents bigint NOT NULL,
  -- The sum of all moves of the product's own lot, sales or not.
  own_milli bigint NOT NULL,
  day date NOT NULL,
  PRIMARY KEY (stall_id, day, product_id)
) WITH (fillfactor = 70);
CREATE INDEX product_days_by_product ON product_days (stall_id, product_id, day);

CREATE TABLE product_months (
  stall_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty_milli bigint NOT NULL,
  net_cents bigint NOT NULL,
  own_milli bigint NOT NULL,
  month date NOT NULL,
  PRIMARY KEY (stall_id, month, product_id)
) WITH (fillfactor = 70);

CREATE TABLE approvals (
  stall_id uuid NOT NULL REFERENCES stalls,
  id uuid NOT NULL,
  seq bigint NOT NULL,
  request_hash text NOT NULL,
  -- JSON kept as text: it holds unchecked input, which jsonb may not be able to store.
  requests text NOT NULL,
  results text NOT NULL DEFAULT '[]',
  -- The roles that the author held when they asked.
  roles text[] NOT NULL,
  status text NOT NULL CHECK (status IN ('waiting', 'approved', 'declined')),
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  decided_by uuid REFERENCES users,
  decided_at timestamptz,
  changed_seq bigint NOT NULL,
  PRIMARY KEY (stall_id, id)
);
CREATE INDEX approvals_in_order ON approvals (stall_id, seq);
CREATE INDEX approvals_changed ON approvals (stall_id, changed_seq);

-- One plan serves every stall. So the planner must not count on `stall_id` to narrow
-- these down to an average stall's few rows: the biggest stall has thousands.
ALTER TABLE contacts ALTER stall_id SET (n_distinct = 1);
ALTER TABLE products ALTER stall_id SET (n_distinct = 1);
ALTER TABLE truckloads ALTER stall_id SET (n_distinct = 1);
ALTER TABLE lots ALTER stall_id SET (n_distinct = 1);
ALTER TABLE counts ALTER stall_id SET (n_distinct = 1);
-- Nor may it pass over these columns' indexes because one value fills them so far.
ALTER TABLE records ALTER contact_id SET (n_distinct = 500), ALTER truckload_id SET (n_distinct = 500);
ALTER TABLE postings ALTER subject_id SET (n_distinct = 500), ALTER truckload_id SET (n_distinct = 500);
ALTER TABLE stock_moves ALTER product_id SET (n_distinct = 50), ALTER truckload_id SET (n_distinct = 500);
ALTER TABLE activity ALTER user_id SET (n_distinct = 20), ALTER kind SET (n_distinct = 8);
-- Sorting bodies is most of the work of ANALYZE, and no query compares them.
ALTER TABLE records ALTER body SET STATISTICS 0;
