CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  language text NOT NULL,
  password_hash text,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  device_name text NOT NULL,
  by_code boolean NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  language text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- One row for each limit and whom it counts. Each use is the moment at which it stops counting.
CREATE TABLE throttles (
  key text COLLATE "C" PRIMARY KEY,
  uses timestamptz[] NOT NULL
);

CREATE TABLE stalls (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  request_hash text NOT NULL,
  name text NOT NULL,
  city text NOT NULL,
  time_zone text NOT NULL,
  day_starts_at text NOT NULL DEFAULT '00:00',
  commission_bps integer NOT NULL DEFAULT 0,
  round_off_cents bigint NOT NULL DEFAULT 100,
  staff_add_contacts boolean NOT NULL DEFAULT false,
  units text[] NOT NULL DEFAULT '{jin,kg,box,piece}',
  closed_through date,
  -- Every write to the stall locks this row and takes the next number.
  seq bigint NOT NULL DEFAULT 1,
  -- A new value makes every device load the stall afresh.
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX stalls_by_owner ON stalls (owner_id);

CREATE TABLE members (
  stall_id uuid NOT NULL REFERENCES stalls,
  id uuid NOT NULL,
  user_id uuid REFERENCES users,
  invite_email text NOT NULL,
  roles text[] NOT NULL,
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  mailed boolean NOT NULL DEFAULT false,
  request_hash text NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  -- Part of this member's epoch: their devices load afresh when it changes.
  changed_seq bigint NOT NULL,
  PRIMARY KEY (stall_id, id)
);
CREATE UNIQUE INDEX members_active ON members (stall_id, user_id) WHERE status = 'active';
CREATE UNIQUE INDEX members_once ON members (stall_id, invite_email) WHERE status <> 'removed';
-- The one look-up across stalls: a user's own stalls and invites.
CREATE INDEX members_by_email ON members (invite_email, status);
