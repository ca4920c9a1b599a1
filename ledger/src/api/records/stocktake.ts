import * as z from 'zod';
import {limits} from '../../limits';
import * as field from '../fields';
import {recordCalls, recordRequest, recordView} from './record';

export const stocktakeRequest = recordRequest.extend({
  lines: field.list(
    z.object({
      productId: field.id,
      truckloadId: field.maybe(field.id),
      countedQty: field.qtyOrZero,
    }),
    limits.stocktakeLines,
  ),
  note: field.note,
});
export type StocktakeRequest = z.output<typeof stocktakeRequest>;

export const stocktake = recordView('stocktake', {
  lines: z.array(
    z.object({
      productId: z.string(),
      truckloadId: z.string().nullable(),
      countedQty: z.string(),
      expectedQty: z.string(),
      differenceQty: z.string(),
      differenceCents: z.int(),
    }),
  ),
  note: z.string().nullable(),
});
export type Stocktake = z.infer<typeof stocktake>;

export const stocktakeCalls = recordCalls({
  path: '/stocktakes',
  noun: 'stocktake',
  readers: 'stock.keep',
  request: stocktakeRequest,
  view: stocktake,
  filters: {},
});
