import {
  lineCents,
  readTyped,
  sum,
  toDecimal,
  type LotRef,
  type TicketRequest,
} from '@steelyard/ledger';

/** How many decimals each figure of a line takes. */
export const lineDecimals = {qty: 3, packages: 0, gross: 3, tare: 3, price: 2};
export type LineFigure = keyof typeof lineDecimals;

/** Figures are held as they were typed, since "2." is on its way to "2.5". */
export interface DraftLine extends Record<LineFigure, string> {
  productId: string;
  truckloadId: string | null;
  weighed: boolean;
  /** A price that nobody typed follows the customer. */
  priceTyped: boolean;
}

export type Payment = TicketRequest['payments'][number];

export type Paying =
  | {how: 'later'}
  | {how: 'inFull'; accountId: string}
  | {how: 'inParts'; parts: Record<string, string>}
  /** What a rewritten ticket had been paid, as far as the new total takes it. */
  | {how: 'asBefore'; payments: Payment[]};

/** The void that is saved together with a rewritten ticket. */
export interface Rewrite {
  ticketId: string;
  voidId: string;
  reason: string;
  isSlip: boolean;
}

/** An unfinished ticket. It is stored on the device, hence the version. */
export interface TicketDraft {
  version: 1;
  id: string;
  customerId: string | null;
  lines: DraftLine[];
  discount: string;
  paying: Paying;
  occurredAt: string | null;
  nextDay: boolean;
  rewrite: Rewrite | null;
}

export const emptyDraft = (
  id: string,
  customerId: string | null = null,
): TicketDraft => ({
  version: 1,
  id,
  customerId,
  lines: [],
  discount: '',
  paying: {how: 'later'},
  occurredAt: null,
  nextDay: false,
  rewrite: null,
});

/** Zero is left blank, so that a product with no price is never given away unnoticed. */
export const typedCents = (cents: number): string =>
  cents === 0 ? '' : toDecimal(cents, 2);

export const newLine = (lot: LotRef, price: string, tare = ''): DraftLine => ({
  productId: lot.productId,
  truckloadId: lot.truckloadId,
  qty: '',
  packages: '',
  gross: '',
  tare,
  price,
  weighed: false,
  priceTyped: false,
});

export const figuresOf = (line: DraftLine): [LineFigure, ...LineFigure[]] =>
  line.weighed ? ['packages', 'gross', 'tare', 'price'] : ['qty', 'price'];

/** A tile was tapped, and nothing typed since. */
export const isUntouched = (line: DraftLine): boolean =>
  !line.priceTyped && !(line.weighed ? line.packages + line.gross : line.qty);

const unitsOf = (line: DraftLine, figure: LineFigure) =>
  readTyped(line[figure], lineDecimals[figure]).units ?? 0;

const centsOf = (typed: string) => readTyped(typed, 2).units ?? 0;

export const qtyMilliOf = (line: DraftLine): number =>
  Math.max(
    0,
    line.weighed
      ? unitsOf(line, 'gross') -
          unitsOf(line, 'packages') * unitsOf(line, 'tare')
      : unitsOf(line, 'qty'),
  );

export const priceCentsOf = (line: DraftLine): number => centsOf(line.price);

export const lineCentsOf = (line: DraftLine): number =>
  lineCents(qtyMilliOf(line), priceCentsOf(line));

export const paidCentsOf = (payments: readonly {cents: number}[]): number =>
  sum(payments.map(({cents}) => cents));

function paymentsOf(paying: Paying, totalCents: number): Payment[] {
  switch (paying.how) {
    case 'later':
      return [];
    case 'inFull':
      return [{accountId: paying.accountId, cents: totalCents}];
    case 'inParts':
      return Object.entries(paying.parts).map(([accountId, typed]) => ({
        accountId,
        cents: centsOf(typed),
      }));
    case 'asBefore':
      return paying.payments.map(({accountId, cents}, index, all) => ({
        accountId,
        cents: Math.max(
          0,
          Math.min(cents, totalCents - paidCentsOf(all.slice(0, index))),
        ),
      }));
  }
}

/** What the ticket comes to so far. A figure that can't be read counts as 0 until Save names it. */
export function totalsOf(draft: TicketDraft) {
  const goodsCents = sum(draft.lines.map(lineCentsOf));
  const discountCents = centsOf(draft.discount);
  const totalCents = goodsCents - discountCents;
  const payments = paymentsOf(draft.paying, Math.max(0, totalCents)).filter(
    ({cents}) => cents !== 0,
  );
  const leftCents = totalCents - paidCentsOf(payments);
  return {goodsCents, discountCents, totalCents, payments, leftCents};
}

/** The round sums that a buyer asks for: 646.53 becomes 646, 645 or 640. */
export const roundTotals = (goodsCents: number): number[] =>
  [
    ...new Set([100, 500, 1000].map(step => goodsCents - (goodsCents % step))),
  ].filter(cents => cents > 0 && cents < goodsCents);

export const accountIdsOf = (paying: Paying): string[] =>
  paymentsOf(paying, 0).map(({accountId}) => accountId);
