import * as z from 'zod';
import {parts} from '../books/lines';
import {datedPageQuery, defineEndpoints, pageOf} from './endpoint';
import * as field from './fields';
import {unit} from './products';
import {cashCategory, recordKind, weighing} from './records';

/** One posting. The fields after `balanceCents` describe `record`. */
export const statementLine = z.object({
  id: z.string(),
  /** The record that it belongs to: for a void the void, for a correction its count. */
  recordId: z.string(),
  day: z.string(),
  occurredAt: z.string(),
  createdBy: z.string(),
  /** What it adds to the balance. */
  amountCents: z.int(),
  balanceCents: z.int(),
  kind: z.enum(parts),
  /** The record to open: for a void, the one that was voided. */
  record: z.object({id: z.string(), recordKind, day: z.string()}),
  isVoid: z.boolean(),
  wasVoided: z.boolean(),
  /** It corrects a count for a record that arrived late. */
  isCorrection: z.boolean(),
  ticketNumber: z.int().nullable(),
  category: cashCategory.nullable(),
  /** A consignor sees only the goods of the line's truckload. */
  goods: z.array(
    z.object({
      productId: z.string(),
      name: z.string(),
      unit,
      qty: z.string(),
      weighing: weighing.nullable(),
      unitPriceCents: z.int(),
      lineCents: z.int(),
    }),
  ),
  /** The share of a ticket's discount that falls on `goods`. */
  discountCents: z.int(),
  /** A note, or the reason of a write-off or a void. */
  note: z.string().nullable(),
  /** Whom the money came from or went to; only on an account's statement. */
  contactName: z.string().nullable(),
  /** The account that the money moved through; for a transfer, the other one. */
  accountName: z.string().nullable(),
  truckloadId: z.string().nullable(),
  truckloadLabel: z.string().nullable(),
});
export type StatementLine = z.infer<typeof statementLine>;

/** The opening and closing are the whole range's, on every page. */
export const statementPage = pageOf(statementLine).extend({
  openingCents: z.int(),
  closingCents: z.int(),
});
export type StatementPage = z.infer<typeof statementPage>;

export const debtByAge = z.object({
  upTo7DaysCents: z.int(),
  upTo30DaysCents: z.int(),
  upTo60DaysCents: z.int(),
  olderCents: z.int(),
  /** The sum of the four, which don't overlap. */
  totalCents: z.int(),
});
export type DebtByAge = z.infer<typeof debtByAge>;

export const statementEndpoints = defineEndpoints({
  readContactStatement: {
    method: 'GET',
    path: '/stalls/:stallId/contacts/:id/statement',
    summary: 'List what moved a contact’s balance, newest first',
    access: 'customers.statements',
    /** `truckloadId` narrows a consignor's statement, and its balances, to one truckload. */
    query: datedPageQuery.extend({truckloadId: field.id.optional()}),
    reply: statementPage,
  },
  readDebtByAge: {
    method: 'GET',
    path: '/stalls/:stallId/contacts/:id/debt-by-age',
    summary: 'Split what a customer owes by how long it has been owed',
    access: 'customers.statements',
    reply: debtByAge,
  },
  readAccountStatement: {
    method: 'GET',
    path: '/stalls/:stallId/fund-accounts/:id/statement',
    summary: 'List the money in and out of a fund account, newest first',
    access: 'accounts.balances',
    query: datedPageQuery,
    reply: statementPage,
  },
});
