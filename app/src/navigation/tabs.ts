import type {ContactKind} from '@steelyard/ledger';
import type {IconName} from '../components';
import type {ScreenEntry} from './types';

export type TabParams = {
  Home: undefined;
  Contacts: {segment?: ContactKind | 'staff'} | undefined;
  Selling: {segment?: 'purchasing' | 'sales' | 'stock'} | undefined;
  Cashier:
    | {segment?: 'receipts' | 'payments' | 'transfers' | 'settlement'}
    | undefined;
  Me: undefined;
};
export type TabName = keyof TabParams;

/** Each tab, by the name of its first screen. */
export const tabs: Record<TabName, ScreenEntry & {icon: IconName}> = {
  Home: {
    path: 'home',
    icon: 'home',
    fillsWindow: true,
    load: () => import('../screens/main/home/HomeScreen'),
  },
  Contacts: {
    path: 'contacts',
    icon: 'account-multiple',
    needs: 'tab.contacts',
    load: () => import('../screens/main/contacts/ContactsScreen'),
  },
  Selling: {
    path: 'selling',
    icon: 'storefront',
    needs: ['tab.sales', 'tab.purchasing', 'tab.stock'],
    load: () => import('../screens/main/selling/SellingScreen'),
  },
  Cashier: {
    path: 'cashier',
    icon: 'cash-register',
    needs: 'tab.cashier',
    fillsWindow: 'settlement',
    load: () => import('../screens/main/cashier/CashierScreen'),
  },
  Me: {
    path: 'me',
    icon: 'account-circle',
    load: () => import('../screens/main/me/MeScreen'),
  },
};

/** The route of the stack that a tab's screens stand in. */
export const stackOf = (tab: TabName) => `${tab}Tab` as const;
