import * as z from 'zod';
import {limits} from '../../limits';
import * as field from '../fields';
import {recordCalls, recordRequest, recordView} from './record';

export const settlementRequest = recordRequest.extend({
  day: field.tradingDay,
  cashierId: field.maybe(field.id),
  closesDay: z.boolean().default(true),
  lines: field.list(
    z.object({
      accountId: field.id,
      expectedCents: field.signedCents,
      /** Null leaves the account uncounted. */
      countedCents: field.maybe(field.signedCents),
    }),
    limits.lines,
    0,
  ),
});
export type SettlementRequest = z.output<typeof settlementRequest>;

export const settlement = recordView('settlement', {
  cashierId: z.string(),
  closesDay: z.boolean(),
  closedAt: z.string(),
  /** The moment that the counts speak of. */
  countedAt: z.string(),
  lines: z.array(
    z.object({
      accountId: z.string(),
      expectedCents: z.int(),
      countedCents: z.int().nullable(),
      differenceCents: z.int(),
    }),
  ),
  differenceCents: z.int(),
});
export type Settlement = z.infer<typeof settlement>;

export const settlementCalls = recordCalls({
  path: '/settlements',
  noun: 'settlement',
  readers: 'cash.keep',
  request: settlementRequest,
  view: settlement,
  filters: {},
});
