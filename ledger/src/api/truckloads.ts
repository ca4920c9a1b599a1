import * as z from 'zod';
import {datedPageQuery, defineEndpoints, pageOf} from './endpoint';
import * as field from './fields';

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

const path = '/stalls/:stallId/truckloads';

export const truckloadEndpoints = defineEndpoints({
  listTruckloads: {
    method: 'GET',
    path,
    summary: 'List truckloads, latest arrival first',
    access: 'member',
    query: datedPageQuery.extend({
      consignorId: field.id.optional(),
      status: truckloadStatus.optional(),
    }),
    reply: pageOf(truckload),
  },
  readTruckload: {
    method: 'GET',
    path: `${path}/:id`,
    summary: 'Read a truckload',
    access: 'member',
    reply: truckload,
  },
});
