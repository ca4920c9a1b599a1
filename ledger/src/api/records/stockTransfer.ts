import * as z from 'zod';
import {limits} from '../../limits';
import * as field from '../fields';
import {recordCalls, recordRequest, recordView} from './record';

export const stockTransferRequest = recordRequest.extend({
  toStallId: field.id,
  lines: field.list(
    z.object({
      productId: field.id,
      truckloadId: field.maybe(field.id),
      qty: field.qty,
    }),
    limits.lines,
  ),
});
export type StockTransferRequest = z.output<typeof stockTransferRequest>;

/** Both stalls hold it under one id, each with its own products and truckloads. */
export const stockTransfer = recordView('stockTransfer', {
  fromStallId: z.string(),
  toStallId: z.string(),
  otherStallName: z.string(),
  lines: z.array(
    z.object({
      productId: z.string(),
      truckloadId: z.string().nullable(),
      qty: z.string(),
      costCents: z.int(),
    }),
  ),
});
export type StockTransfer = z.infer<typeof stockTransfer>;

export const stockTransferCalls = recordCalls({
  path: '/stock-transfers',
  noun: 'stock transfer',
  readers: 'stock.keep',
  request: stockTransferRequest,
  view: stockTransfer,
  filters: {},
});
