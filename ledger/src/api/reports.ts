import * as z from 'zod';
import {salesDay} from './changes';
import {defineEndpoints, pageOf, rangeQuery} from './endpoint';
import {accountKind} from './fundAccounts';
import {unit} from './products';
import {truckload, truckloadDues, truckloadQuery} from './truckloads';

/** A range's sales. As in every report, `days` runs oldest first and leaves out idle days. */
export const salesByDay = salesDay
  .omit({day: true})
  .extend({days: z.array(salesDay)});
export type SalesByDay = z.infer<typeof salesByDay>;

export const dailySales = salesByDay.extend({
  /** Largest first. */
  products: z.array(
    z.object({
      productId: z.string(),
      name: z.string(),
      unit,
      qty: z.string(),
      netCents: z.int(),
    }),
  ),
});
export type DailySales = z.infer<typeof dailySales>;

/** Opening + receipts − payments + transfers + difference = closing. */
export const cashFlow = z.object({
  openingCents: z.int(),
  receiptsCents: z.int(),
  paymentsCents: z.int(),
  transfersCents: z.int(),
  /** What counts found over, or short, after their corrections. */
  differenceCents: z.int(),
  closingCents: z.int(),
});
export type CashFlow = z.infer<typeof cashFlow>;

/** With no `from`, the totals are of all days, but `days` lists only the last 31, from this one on. */
const daysFrom = z.string().optional();

/** All fund accounts together. */
export const cashClose = cashFlow.extend({
  daysFrom,
  days: z.array(
    cashFlow.extend({
      day: z.string(),
      closed: z.boolean(),
      /** Those that aren't void, with the difference that was signed. */
      settlements: z.array(
        z.object({
          id: z.string(),
          cashierId: z.string(),
          closesDay: z.boolean(),
          differenceCents: z.int(),
        }),
      ),
    }),
  ),
});
export type CashClose = z.infer<typeof cashClose>;

export const fundBalances = cashFlow.extend({
  accounts: z.array(
    cashFlow.extend({
      accountId: z.string(),
      name: z.string(),
      kind: accountKind,
      active: z.boolean(),
    }),
  ),
});
export type FundBalances = z.infer<typeof fundBalances>;

/** Costs and losses are positive. */
export const profitFigures = z.object({
  salesCents: z.int(),
  costCents: z.int(),
  commissionCents: z.int(),
  otherIncomeCents: z.int(),
  expensesCents: z.int(),
  stockLossCents: z.int(),
  cashShortCents: z.int(),
  writeOffCents: z.int(),
  profitCents: z.int(),
});
export type ProfitFigures = z.infer<typeof profitFigures>;

export const profitAndLoss = profitFigures.extend({
  daysFrom,
  days: z.array(profitFigures.extend({day: z.string()})),
});
export type ProfitAndLoss = z.infer<typeof profitAndLoss>;

export const truckloadReport = pageOf(
  truckload.extend({...truckloadDues.shape, consignorName: z.string()}),
).extend({
  /** Over every page. */
  totals: truckloadDues
    .omit({commissionBps: true})
    .extend({count: z.int(), openCount: z.int()}),
});
export type TruckloadReport = z.infer<typeof truckloadReport>;

const path = '/stalls/:stallId/reports';
const report = {
  method: 'GET',
  access: 'reports.read',
  query: rangeQuery,
} as const;

export const reportEndpoints = defineEndpoints({
  readSalesByDay: {
    ...report,
    path: '/stalls/:stallId/sales-days',
    summary: 'Total the sales of a range, by day',
    access: 'tickets.read',
    reply: salesByDay,
  },
  reportDailySales: {
    ...report,
    path: `${path}/daily-sales`,
    summary: 'Report sales by day and by product',
    reply: dailySales,
  },
  reportCashClose: {
    ...report,
    path: `${path}/cash-close`,
    summary: 'Report each day’s money in and out, and its settlements',
    reply: cashClose,
  },
  reportFundBalances: {
    ...report,
    path: `${path}/fund-balances`,
    summary: 'Report what each fund account held, took and paid',
    reply: fundBalances,
  },
  reportProfitAndLoss: {
    ...report,
    path: `${path}/profit-and-loss`,
    summary: 'Report profit and loss',
    reply: profitAndLoss,
  },
  reportTruckloads: {
    ...report,
    path: `${path}/truckloads`,
    summary: 'Report the dues of consigned truckloads, latest arrival first',
    query: truckloadQuery,
    reply: truckloadReport,
  },
});
