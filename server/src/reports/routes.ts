import {endpoints} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {inSnapshot, type Db} from '../db/sql';
import {route} from '../http/route';
import {cashClose, fundBalances} from './cash';
import {profitAndLoss} from './profit';
import {dailySales, salesByDay} from './sales';
import {truckloadReport} from './truckloads';

const fromSnapshot =
  <Query, Report>(
    read: (db: Db, stallId: string, query: Query) => Promise<Report>,
  ) =>
  ({db, params, query}: {db: Pool; params: {stallId: string}; query: Query}) =>
    inSnapshot(db, tx => read(tx, params.stallId, query));

export const reportRoutes = [
  route(endpoints.readSalesByDay, ({db, params, query}) =>
    salesByDay(db, params.stallId, query),
  ),
  route(endpoints.reportDailySales, ({db, params, query}) =>
    dailySales(db, params.stallId, query),
  ),
  route(endpoints.reportCashClose, fromSnapshot(cashClose)),
  route(endpoints.reportFundBalances, fromSnapshot(fundBalances)),
  route(endpoints.reportProfitAndLoss, fromSnapshot(profitAndLoss)),
  route(endpoints.reportTruckloads, fromSnapshot(truckloadReport)),
];
