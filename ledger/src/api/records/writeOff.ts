import * as z from 'zod';
import * as field from '../fields';
import {ticketAllocations, ticketIds} from './cashEntry';
import {recordCalls, recordRequest, recordView} from './record';

export const writeOffRequest = recordRequest
  .extend({
    amountCents: field.amountCents,
    reason: field.reason,
    contactId: field.maybe(field.id),
    ticketIds,
    truckloadId: field.maybe(field.id),
  })
  .superRefine((request, context) => {
    const hasTickets = request.ticketIds.length > 0;
    if (!request.contactId && !request.truckloadId && !hasTickets) {
      field.fault(context, ['contactId'], 'required');
    } else if (request.truckloadId && hasTickets) {
      field.fault(context, ['ticketIds'], 'wrong_kind');
    }
  });
export type WriteOffRequest = z.output<typeof writeOffRequest>;

export const writeOff = recordView('writeOff', {
  amountCents: z.int(),
  /** What the stall loses by it; negative where the stall is let off. */
  lossCents: z.int(),
  /** It cleared all that was left, within the stall's limit. */
  roundOff: z.boolean(),
  reason: z.string(),
  contactId: z.string().nullable(),
  truckloadId: z.string().nullable(),
  allocations: ticketAllocations,
  /** What voids of the debts that it forgave have undone. */
  returnedCents: z.int(),
});
export type WriteOff = z.infer<typeof writeOff>;

export const writeOffCalls = recordCalls({
  path: '/write-offs',
  noun: 'write-off',
  readers: 'cash.keep',
  request: writeOffRequest,
  view: writeOff,
  filters: {contactId: field.id.optional(), truckloadId: field.id.optional()},
});
