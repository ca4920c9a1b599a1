import * as z from 'zod';
import {limits} from '../../limits';
import * as field from '../fields';
import {recordCalls, recordRequest, recordView} from './record';

export const cashKinds = ['receipt', 'payment', 'transfer'] as const;
export type CashKind = (typeof cashKinds)[number];

/** Each category's kind, and the fields that it can't do without. */
export const cashCategories = {
  ticket: {kind: 'receipt', needs: ['toAccountId', 'ticketIds']},
  total_debt: {kind: 'receipt', needs: ['toAccountId', 'contactId']},
  other_in: {kind: 'receipt', needs: ['toAccountId']},
  daily: {kind: 'payment', needs: ['fromAccountId']},
  truckload: {kind: 'payment', needs: ['fromAccountId', 'truckloadId']},
  purchase: {kind: 'payment', needs: ['fromAccountId', 'contactId']},
  consignor: {kind: 'payment', needs: ['fromAccountId', 'truckloadId']},
  other_out: {kind: 'payment', needs: ['fromAccountId']},
  transfer: {kind: 'transfer', needs: ['fromAccountId', 'toAccountId']},
} as const;
export type CashCategory = keyof typeof cashCategories;

export const cashCategory = z.enum(
  Object.keys(cashCategories) as CashCategory[],
);

export const ticketIds = field
  .list(field.id, limits.ticketsPerReceipt, 0)
  .default([]);

/** Which tickets a receipt or a write-off pays now. */
export const ticketAllocations = z.array(
  z.object({
    ticketId: z.string(),
    day: z.string(),
    number: z.int(),
    cents: z.int(),
  }),
);

export const cashEntryRequest = recordRequest
  .extend({
    category: cashCategory,
    amountCents: field.amountCents,
    fromAccountId: field.maybe(field.id),
    toAccountId: field.maybe(field.id),
    contactId: field.maybe(field.id),
    truckloadId: field.maybe(field.id),
    ticketIds,
    note: field.note,
  })
  .superRefine((entry, context) => {
    const {needs} = cashCategories[entry.category];
    needs
      .filter(name => !entry[name]?.length)
      .forEach(name => field.fault(context, [name], 'required'));
    (['fromAccountId', 'toAccountId', 'ticketIds'] as const)
      .filter(name => entry[name]?.length && !needs.some(need => need === name))
      .forEach(name => field.fault(context, [name], 'not_for_category'));
    if (entry.toAccountId && entry.toAccountId === entry.fromAccountId) {
      field.fault(context, ['toAccountId'], 'same_account');
    }
  });
export type CashEntryRequest = z.output<typeof cashEntryRequest>;

export const cashEntry = recordView('cashEntry', {
  kind: z.enum(cashKinds),
  category: cashCategory,
  amountCents: z.int(),
  fromAccountId: z.string().nullable(),
  toAccountId: z.string().nullable(),
  contactId: z.string().nullable(),
  truckloadId: z.string().nullable(),
  note: z.string().nullable(),
  allocations: ticketAllocations,
  /** What voids of tickets have paid back out of it. */
  returnedCents: z.int(),
});
export type CashEntry = z.infer<typeof cashEntry>;

export const cashEntryCalls = recordCalls({
  path: '/cash-entries',
  noun: 'cash entry',
  readers: 'cash.keep',
  request: cashEntryRequest,
  view: cashEntry,
  filters: {
    kind: z.enum(cashKinds).optional(),
    category: cashCategory.optional(),
    contactId: field.id.optional(),
    truckloadId: field.id.optional(),
  },
});
