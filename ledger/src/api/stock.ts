import * as z from 'zod';
import {datedPageQuery, defineEndpoints, pageOf, pageQuery} from './endpoint';
import * as field from './fields';
import {recordKind} from './records/record';

export const lot = z.object({
  productId: z.string(),
  /** Null for the stall's own goods. */
  truckloadId: z.string().nullable(),
  qty: z.string(),
  /** The moment of its latest count that isn't void. */
  countedAt: z.string().nullable(),
  /** Absent for a role that may not see costs. */
  valueCents: z.int().optional(),
});
export type Lot = z.infer<typeof lot>;

export const moveReasons = [
  'purchase',
  'sale',
  'void',
  'transfer_in',
  'transfer_out',
  'stocktake',
] as const;

export const stockMove = z.object({
  id: z.string(),
  stallId: z.string(),
  productId: z.string(),
  truckloadId: z.string().nullable(),
  qty: z.string(),
  reason: z.enum(moveReasons),
  /** The record that it belongs to: for a void the void, for a correction its count. */
  refId: z.string(),
  /** The record to open for it: for a void, the one that was voided. */
  record: z.object({id: z.string(), recordKind}),
  /** Set on a correction: the late record that caused it. */
  causeId: z.string().nullable(),
  at: z.string(),
  day: z.string(),
  valueCents: z.int(),
  createdBy: z.string(),
});
export type StockMove = z.infer<typeof stockMove>;

export const stockEndpoints = defineEndpoints({
  listStock: {
    method: 'GET',
    path: '/stalls/:stallId/stock',
    summary: 'List the quantity on hand of each lot',
    access: 'member',
    query: pageQuery,
    reply: pageOf(lot),
  },
  listStockMoves: {
    method: 'GET',
    path: '/stalls/:stallId/stock-moves',
    summary: 'List goods in and out, newest first',
    access: 'stock.keep',
    query: datedPageQuery.extend({
      productId: field.id.optional(),
      truckloadId: field.id.optional(),
    }),
    reply: pageOf(stockMove),
  },
});
