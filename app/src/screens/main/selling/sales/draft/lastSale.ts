import {
  newerFirst,
  type LocalRecord,
  type LotRef,
  type StallRows,
} from '@steelyard/ledger';

type Ticket = LocalRecord<'ticket'>;

/** The tickets on the device, newest first. */
export const heldTickets = (records: StallRows['records']): Ticket[] =>
  [...records.values()]
    .filter(record => record.recordKind === 'ticket')
    .sort(newerFirst);

export const stands = (ticket: Ticket): boolean =>
  !ticket.voided && ticket.sync !== 'refused';

export const isSameLot = (a: LotRef, b: LotRef): boolean =>
  a.productId === b.productId && a.truckloadId === b.truckloadId;

/**
 * What a new line starts with: the price that this customer last paid today, or else
 * anyone did, and the last tare. `tickets` are newest first.
 */
export function lastSale(
  tickets: readonly Ticket[],
  today: string,
  lot: LotRef,
  customerId: string | null,
): {priceCents?: number; tareQty?: string} {
  const todays = tickets.filter(each => each.day >= today && stands(each));
  const linesOf = (some: Ticket[]) =>
    some.flatMap(({lines}) =>
      lines.filter(line => isSameLot(line, lot)).reverse(),
    );
  const anyones = linesOf(todays);
  const theirs = linesOf(
    todays.filter(each => customerId && each.customerId === customerId),
  );
  return {
    // A free sample sets no price.
    priceCents: [...theirs, ...anyones].find(line => line.unitPriceCents > 0)
      ?.unitPriceCents,
    tareQty: anyones.find(line => line.weighing)?.weighing?.tareQty,
  };
}
