import * as z from 'zod';
import {defineEndpoints} from './endpoint';
import * as field from './fields';
import {accountKind} from './fundAccounts';
import {cashCategory, recordKind} from './records';

/** Opening + receipts − payments + transfers + others = expected. */
export const handoverLine = z.object({
  accountId: z.string(),
  name: z.string(),
  kind: accountKind,
  openingCents: z.int(),
  /** These three are the cashier's own, of that day. */
  receiptsCents: z.int(),
  paymentsCents: z.int(),
  transfersCents: z.int(),
  /** The sum of `others`, `nextDayCents` and `earlierCountsCents`. */
  othersCents: z.int(),
  /** What each other person moved that day. */
  others: z.array(
    z.object({userId: z.string(), name: z.string(), cents: z.int()}),
  ),
  /** Money that has moved already, and was entered for the next day. */
  nextDayCents: z.int(),
  /** What earlier counts of that day found over, or short. */
  earlierCountsCents: z.int(),
  expectedCents: z.int(),
});
export type HandoverLine = z.infer<typeof handoverLine>;

export const handoverVoid = z.object({
  id: z.string(),
  occurredAt: z.string(),
  createdBy: z.string(),
  createdByName: z.string(),
  reason: z.string(),
  /** The record that was voided, which the fields below describe. */
  record: z.object({id: z.string(), recordKind, day: z.string()}),
  ticketNumber: z.int().nullable(),
  category: cashCategory.nullable(),
  amountCents: z.int().nullable(),
});
export type HandoverVoid = z.infer<typeof handoverVoid>;

export const settlementPreview = z.object({
  day: z.string(),
  cashierId: z.string(),
  cashierName: z.string(),
  /** The moment that the expected figures speak of. */
  countedAt: z.string(),
  lines: z.array(handoverLine),
  /** The day's voids of records that the caller may read, oldest first. */
  voids: z.array(handoverVoid),
});
export type SettlementPreview = z.infer<typeof settlementPreview>;

export const handover = settlementPreview.extend({
  settlementId: z.string(),
  closesDay: z.boolean(),
  closedAt: z.string(),
  voidReason: z.string().nullable(),
  lines: z.array(
    handoverLine.extend({
      countedCents: z.int().nullable(),
      differenceCents: z.int(),
      /** What late records have since added to the difference. It was not signed. */
      correctedCents: z.int(),
    }),
  ),
  differenceCents: z.int(),
});
export type Handover = z.infer<typeof handover>;

const path = '/stalls/:stallId/settlements';

export const handoverEndpoints = defineEndpoints({
  previewSettlement: {
    method: 'GET',
    path: `${path}/preview`,
    summary:
      'Show what each account should hold; by default today, for the caller',
    access: 'cash.keep',
    query: z.object({
      day: field.tradingDay.optional(),
      cashierId: field.id.optional(),
    }),
    reply: settlementPreview,
  },
  readHandover: {
    method: 'GET',
    path: `${path}/:id/handover`,
    summary: 'Read the figures of a handover sheet as they were signed',
    access: 'cash.keep',
    reply: handover,
  },
});
