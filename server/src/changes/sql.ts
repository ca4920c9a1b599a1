import type {
  Contact,
  FundAccount,
  Person,
  Product,
  Role,
  SalesDay,
} from '@steelyard/ledger';
import {selectApprovals, type ApprovalRow} from '../approvals/rows';
import {selectContacts} from '../contacts/rows';
import {statement} from '../db/sql';
import {selectFundAccounts} from '../fundAccounts/rows';
import {selectProducts} from '../products/rows';
import {selectRecords} from '../records/rows';
import {selectLots, type LotRow} from '../stock/rows';
import {selectTruckloads, type TruckloadRow} from '../truckloads/rows';

export const head = statement<{seq: number; epoch: string; roles: Role[]}>(`
  SELECT s.seq, s.epoch || '.' || m.changed_seq AS epoch, m.roles
  FROM stalls s JOIN members m ON m.stall_id = s.id AND m.user_id = $2 AND m.status = 'active'
  WHERE s.id = $1`);

export const people = statement<Person>(`
  SELECT u.id, u.display_name AS "displayName", bool_or(m.status = 'active') AS active
  FROM members m JOIN users u ON u.id = m.user_id WHERE m.stall_id = $1 GROUP BY u.id ORDER BY min(m.created_at)`);

export const fundAccounts = statement<FundAccount>(
  `${selectFundAccounts} WHERE stall_id = $1 ORDER BY created_seq`,
);

const changed = 'WHERE stall_id = $1 AND changed_seq > $2';

export const contacts = statement<Contact>(`${selectContacts} ${changed}`);
export const products = statement<Product>(`${selectProducts} ${changed}`);
export const truckloads = statement<TruckloadRow>(
  `${selectTruckloads} ${changed}`,
);
export const lots = statement<LotRow>(`${selectLots} ${changed}`);
export const approvals = statement<ApprovalRow>(
  `${selectApprovals} AND changed_seq > $3`,
);

export const truckloadsById = statement<TruckloadRow>(
  `${selectTruckloads} WHERE stall_id = $1 AND id = ANY ($2)`,
);

export const salesDays = statement<SalesDay>(`
  SELECT day, ticket_count AS "ticketCount", own_cents AS "ownCents", consigned_cents AS "consignedCents",
    own_cents + consigned_cents AS "totalCents"
  FROM sales_days ${changed} AND day >= $3`);

export const records = selectRecords(
  'records',
  `WHERE r.stall_id = $1 AND r.id = ANY (ARRAY(
    SELECT coalesce(voids_id, id) FROM records WHERE stall_id = $1 AND seq > $2
    UNION SELECT id FROM items ${changed}))`,
);

export const postedSince = statement<{id: string}>(
  'SELECT id FROM records WHERE stall_id = $1 AND seq > $2 AND created_by = $3',
);

// For a fresh load.

export const postedAmong = statement<{id: string}>(
  'SELECT id FROM records WHERE stall_id = $1 AND id = ANY ($2) AND created_by = $3',
);

/** Recent truckloads, and those with money or goods left. */
export const truckloadsInPlay = statement<TruckloadRow>(`${selectTruckloads}
  WHERE stall_id = $1 AND (arrived_at >= $2
    OR consignor_id IS NOT NULL
      AND opening_cents + sales_cents <> expenses_cents + commission_cents + paid_cents + written_off_cents
    OR id IN (SELECT truckload_id FROM lots WHERE stall_id = $1 AND qty_milli <> 0))`);

export const lotsInPlay = statement<LotRow>(`${selectLots}
  WHERE stall_id = $1 AND (truckload_id IS NULL OR truckload_id IN (SELECT unnest($2::uuid[])))`);

export const recordsInPlay = selectRecords(
  'records',
  `WHERE r.stall_id = $1 AND r.id = ANY (ARRAY(
    SELECT id FROM records WHERE stall_id = $1 AND kind = ANY ($3) AND day >= $2
    UNION SELECT id FROM items WHERE stall_id = $1 AND open_cents > 0 AND record_kind = 'ticket'))`,
);

export const approvalsInPlay = statement<ApprovalRow>(
  `${selectApprovals} AND (status = 'waiting' OR id = ANY ($3))`,
);
