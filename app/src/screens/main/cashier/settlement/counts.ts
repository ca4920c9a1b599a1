import {
  field,
  settlementRequest,
  sum,
  type HandoverLine,
} from '@steelyard/ledger';
import * as z from 'zod';
import {typedCents} from '../entries';

export const countSchema = settlementRequest
  .pick({id: true, cashierId: true})
  .extend({
    /** Null follows today, until a day is picked or a count is typed. */
    day: field.maybe(field.day),
    shiftOnly: z.boolean(),
    /** By account. */
    counted: z.record(z.string(), field.maybe(field.signedCents)),
    /** What each account was expected to hold when its count was typed. */
    seen: z.record(z.string(), z.int()),
  });
type Counts = z.input<typeof countSchema>;

/**
 * The figures on screen follow the books, so a sale can land between a count and the close.
 * Each count therefore goes with the figure that it was made against, and the server refuses
 * the close if that has moved. One that agrees with the new figure needs no second look.
 */
export function countOf(
  {accountId, expectedCents}: Pick<HandoverLine, 'accountId' | 'expectedCents'>,
  {counted, seen}: Pick<Counts, 'counted' | 'seen'>,
) {
  const countedCents = typedCents(counted[accountId]) ?? null;
  const differenceCents =
    countedCents === null ? 0 : countedCents - expectedCents;
  return {
    accountId,
    countedCents,
    differenceCents,
    expectedCents:
      differenceCents === 0
        ? expectedCents
        : (seen[accountId] ?? expectedCents),
  };
}

export type Count = ReturnType<typeof countOf>;

/** Over and short apart, so that one account's surplus doesn't hide another's shortage. Empty if nothing was counted. */
export function differencesOf(
  counts: readonly Pick<Count, 'countedCents' | 'differenceCents'>[],
): number[] {
  const found = counts
    .filter(count => count.countedCents !== null)
    .map(count => count.differenceCents);
  const sides = [
    found.filter(cents => cents < 0),
    found.filter(cents => cents > 0),
  ]
    .map(sum)
    .filter(Boolean);
  return sides.length > 0 ? sides : found.slice(0, 1);
}
