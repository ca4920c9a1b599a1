import * as z from 'zod';
import {datedPageQuery, defineEndpoints, pageOf} from './endpoint';
import * as field from './fields';
import {unit} from './products';
import {recordKind} from './records/record';

const truckloadStatus = z.enum(['open', 'settled']);

export const truckloadDues = z.object({
  commissionBps: z.int(),
  openingCents: z.int(),
  salesCents: z.int(),
  expensesCents: z.int(),
  commissionCents: z.int(),
  /** Opening and sales, less expenses and commission; 0 on an own truckload. */
  dueCents: z.int(),
  paidCents: z.int(),
  writtenOffCents: z.int(),
  /** Due, less paid and written off. */
  leftCents: z.int(),
});
export type TruckloadDues = z.infer<typeof truckloadDues>;

/** The dues are absent for a role that may not see them. */
export const truckload = z.object({
  id: z.string(),
  stallId: z.string(),
  /** Null for a truckload of the stall's own goods. */
  consignorId: z.string().nullable(),
  label: z.string(),
  arrivedAt: z.string(),
  status: truckloadStatus,
  ...truckloadDues.partial().shape,
});
export type Truckload = z.infer<typeof truckload>;

/** Days are those of arrival. */
export const truckloadQuery = datedPageQuery.extend({
  consignorId: field.id.optional(),
  status: truckloadStatus.optional(),
});

/** `packages` counts the lines that were weighed, and is null where it can't be told. */
const goodsCount = z.object({qty: z.string(), packages: z.int().nullable()});
export type GoodsCount = z.infer<typeof goodsCount>;

const namedProduct = z.object({productId: z.string(), name: z.string(), unit});

/**
 * Received − sold − lost − transferred = left. Own goods join their product's
 * own lot, so an own truckload has only `received`, and null for the rest.
 */
export const truckloadGoods = namedProduct.extend({
  received: goodsCount,
  sold: goodsCount.nullable(),
  lost: goodsCount.nullable(),
  transferred: goodsCount.nullable(),
  left: goodsCount.nullable(),
});
export type TruckloadGoods = z.infer<typeof truckloadGoods>;

const accountEntry = z.object({
  record: z.object({id: z.string(), recordKind}),
  day: z.string(),
  amountCents: z.int(),
  note: z.string().nullable(),
});
export type AccountEntry = z.infer<typeof accountEntry>;

/** Lists run oldest first, leave out what was voided, and sum to the truckload's dues. */
export const accountOfSales = z.object({
  truckload: truckload.extend(truckloadDues.shape),
  consignorName: z.string().nullable(),
  goods: z.array(truckloadGoods),
  /** One for each day, product and price. `netCents` is after discounts. */
  sales: z.array(
    namedProduct.extend({
      ...goodsCount.shape,
      day: z.string(),
      unitPriceCents: z.int(),
      netCents: z.int(),
    }),
  ),
  /** What each stocktake found missing; negative where it found more. */
  losses: z.array(
    namedProduct.extend({
      day: z.string(),
      qty: z.string(),
      note: z.string().nullable(),
    }),
  ),
  expenses: z.array(accountEntry),
  /** Advances too; negative where the consignor paid money back. */
  payments: z.array(accountEntry),
  writeOffs: z.array(accountEntry),
});
export type AccountOfSales = z.infer<typeof accountOfSales>;

const path = '/stalls/:stallId/truckloads';

export const truckloadEndpoints = defineEndpoints({
  listTruckloads: {
    method: 'GET',
    path,
    summary: 'List truckloads, latest arrival first',
    access: 'member',
    query: truckloadQuery,
    reply: pageOf(truckload),
  },
  readTruckload: {
    method: 'GET',
    path: `${path}/:id`,
    summary: 'Read a truckload',
    access: 'member',
    reply: truckload,
  },
  readTruckloadGoods: {
    method: 'GET',
    path: `${path}/:id/goods`,
    summary: 'Show what became of each product of a truckload',
    access: 'member',
    reply: z.object({goods: z.array(truckloadGoods)}),
  },
  readAccountOfSales: {
    method: 'GET',
    path: `${path}/:id/account-of-sales`,
    summary: 'Read a truckload’s account of sales, which names no buyers',
    access: 'cash.keep',
    reply: accountOfSales,
  },
});
