import {
  endpoints,
  field,
  fundAccountFor,
  invalid,
  type FundAccount,
} from '@steelyard/ledger';
import {statement} from '../db/sql';
import {readCursor, toPage} from '../http/paging';
import {found} from '../http/problem';
import {route, type Route} from '../http/route';
import {createRoute} from '../writer/routes';
import {readFundAccounts, selectFundAccounts} from './rows';

const listAccounts = statement<FundAccount>(`${selectFundAccounts}
  WHERE stall_id = $1
    AND created_seq > coalesce((SELECT created_seq FROM fund_accounts WHERE stall_id = $1 AND id = $2), 0)
  ORDER BY created_seq LIMIT $3`);

const updateAccount = statement(
  'UPDATE fund_accounts SET name = $3, active = $4 WHERE stall_id = $1 AND id = $2',
);

export const fundAccountRoutes: Route[] = [
  createRoute(endpoints.createFundAccount, 'fundAccount'),

  route(
    endpoints.listFundAccounts,
    async ({db, caller, params, query: {cursor, limit}}) => {
      const rows = await listAccounts(
        db,
        params.stallId,
        readCursor(field.id, cursor),
        limit + 1,
      );
      return toPage(
        rows.map(row => fundAccountFor(caller.roles, row)),
        limit,
        row => row.id,
      );
    },
  ),

  route(
    endpoints.readFundAccount,
    async ({db, caller, params: {stallId, id}}) =>
      fundAccountFor(
        caller.roles,
        found((await readFundAccounts(db, stallId, [id]))[0]),
      ),
  ),

  route(endpoints.updateFundAccount, ({writer, params: {stallId, id}, body}) =>
    writer.change(stallId, async tx => {
      const before = found((await readFundAccounts(tx, stallId, [id]))[0]);
      const account = {...before, ...body};
      if (before.active && !account.active && account.balanceCents !== 0) {
        throw invalid('active', 'not_zero');
      }
      await updateAccount(tx, stallId, id, account.name, account.active);
      return account;
    }),
  ),
];
