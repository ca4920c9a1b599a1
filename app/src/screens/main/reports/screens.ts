import type {Screens} from '../../../navigation/types';
import type {DayRange} from '../../../utils';

export type RecordList =
  'ticket' | 'receipt' | 'payment' | 'stocktake' | 'settlement' | 'writeOff';

export type ReportsParams = {
  DailySales: undefined;
  CashClose: undefined;
  FundBalances: undefined;
  ProfitAndLoss: undefined;
  TruckloadSettlement: DayRange | undefined;
  ReportRecords: {list: RecordList; from: string; to: string};
};

const needs = 'reports.read';

export const reportsScreens: Screens<ReportsParams> = {
  DailySales: {
    path: 'reports/daily-sales',
    needs,
    load: () => import('./DailySalesScreen'),
  },
  CashClose: {
    path: 'reports/cash-close',
    needs,
    load: () => import('./CashCloseScreen'),
  },
  FundBalances: {
    path: 'reports/fund-balances',
    needs,
    load: () => import('./FundBalancesScreen'),
  },
  ProfitAndLoss: {
    path: 'reports/profit-and-loss',
    needs,
    load: () => import('./ProfitAndLossScreen'),
  },
  TruckloadSettlement: {
    path: 'reports/truckloads',
    needs,
    load: () => import('./TruckloadSettlementScreen'),
  },
  ReportRecords: {
    path: 'reports/records/:from/:to',
    needs,
    load: () => import('./RecordsScreen'),
  },
};
