import type {FundAccount} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

export const selectFundAccounts = `
  SELECT id, stall_id AS "stallId", name, kind, active, balance_cents AS "balanceCents",
    (SELECT at FROM standing_counts WHERE stall_id = a.stall_id AND subject = a.id::text
     ORDER BY at DESC LIMIT 1) AS "countedAt"
  FROM fund_accounts a`;

export const readFundAccounts = statement<Required<FundAccount>>(
  `${selectFundAccounts} WHERE stall_id = $1 AND id = ANY ($2)`,
);

const ownerAccounts = statement<{id: string}>(
  "SELECT id FROM fund_accounts WHERE stall_id = $1 AND kind = 'owner'",
);

export const ownerAccountIds = async (
  db: Db,
  stallId: string,
): Promise<string[]> => (await ownerAccounts(db, stallId)).map(({id}) => id);
