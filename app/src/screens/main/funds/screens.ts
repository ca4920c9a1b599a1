import type {Correcting, Screens} from '../../../navigation/types';

export type FundsParams = {
  FundAccounts: undefined;
  AccountStatement: {id: string; from?: string; to?: string};
  FundAccountForm: ({id?: string} & Correcting) | undefined;
};

export const fundsScreens: Screens<FundsParams> = {
  FundAccounts: {
    path: 'fund-accounts',
    needs: 'accounts.balances',
    load: () => import('./FundAccountsScreen'),
  },
  AccountStatement: {
    path: 'fund-accounts/:id',
    needs: 'accounts.balances',
    load: () => import('./AccountStatementScreen'),
  },
  FundAccountForm: {
    path: 'fund-account-form',
    needs: 'accounts.manage',
    load: () => import('./FundAccountFormScreen'),
  },
};
