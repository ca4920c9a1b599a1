import type {Correcting, Screens} from '../../../navigation/types';
import {unbuilt} from '../../../navigation/unbuilt';

export type FundsParams = {
  FundAccounts: undefined;
  AccountStatement: {id: string};
  FundAccountForm: ({id?: string} & Correcting) | undefined;
};

export const fundsScreens: Screens<FundsParams> = {
  FundAccounts: {
    path: 'fund-accounts',
    needs: 'accounts.balances',
    load: unbuilt,
  },
  AccountStatement: {
    path: 'fund-accounts/:id',
    needs: 'accounts.balances',
    load: unbuilt,
  },
  FundAccountForm: {
    path: 'fund-account-form',
    needs: 'accounts.manage',
    load: unbuilt,
  },
};
