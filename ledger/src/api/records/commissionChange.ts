import * as z from 'zod';
import * as field from '../fields';
import {recordCalls, recordRequest, recordView} from './record';

export const commissionChangeRequest = recordRequest.extend({
  truckloadId: field.id,
  commissionBps: field.bps,
});
export type CommissionChangeRequest = z.output<typeof commissionChangeRequest>;

export const commissionChange = recordView('commissionChange', {
  truckloadId: z.string(),
  previousBps: z.int(),
  commissionBps: z.int(),
});
export type CommissionChange = z.infer<typeof commissionChange>;

export const commissionChangeCalls = recordCalls({
  path: '/commission-changes',
  noun: 'change of commission',
  readers: 'books.manage',
  request: commissionChangeRequest,
  view: commissionChange,
  filters: {truckloadId: field.id.optional()},
});
