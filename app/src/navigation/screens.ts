import {
  cashierScreens,
  type CashierParams,
} from '../screens/main/cashier/screens';
import {
  contactsScreens,
  type ContactsParams,
} from '../screens/main/contacts/screens';
import {filesScreens, type FilesParams} from '../screens/main/files/screens';
import {fundsScreens, type FundsParams} from '../screens/main/funds/screens';
import {meScreens, type MeParams} from '../screens/main/me/screens';
import {
  profileScreens,
  type ProfileParams,
} from '../screens/main/profile/screens';
import {
  recordsScreens,
  type RecordsParams,
} from '../screens/main/records/screens';
import {
  reportsScreens,
  type ReportsParams,
} from '../screens/main/reports/screens';
import {
  purchasingScreens,
  type PurchasingParams,
} from '../screens/main/selling/purchasing/screens';
import {
  salesScreens,
  type SalesParams,
} from '../screens/main/selling/sales/screens';
import {
  stockScreens,
  type StockParams,
} from '../screens/main/selling/stock/screens';
import {sheetsScreens, type SheetsParams} from '../screens/main/sheets/screens';
import {staffScreens, type StaffParams} from '../screens/main/staff/screens';
import {syncScreens, type SyncParams} from '../screens/main/sync/screens';
import type {Screens} from './types';

export type PageParams = CashierParams &
  ContactsParams &
  FilesParams &
  FundsParams &
  MeParams &
  ProfileParams &
  RecordsParams &
  ReportsParams &
  PurchasingParams &
  SalesParams &
  StockParams &
  SheetsParams &
  StaffParams &
  SyncParams;

/** Every page. Each can be opened in any tab, so Back always returns to where one came from. */
export const screens: Screens<PageParams> = {
  ...cashierScreens,
  ...contactsScreens,
  ...filesScreens,
  ...fundsScreens,
  ...meScreens,
  ...profileScreens,
  ...recordsScreens,
  ...reportsScreens,
  ...purchasingScreens,
  ...salesScreens,
  ...stockScreens,
  ...sheetsScreens,
  ...staffScreens,
  ...syncScreens,
};
