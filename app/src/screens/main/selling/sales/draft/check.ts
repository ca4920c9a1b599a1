import {
  faultOf,
  readTyped,
  ticketRequest,
  toQty,
  type Reason,
  type TicketRequest,
} from '@steelyard/ledger';
import {
  lineDecimals,
  qtyMilliOf,
  totalsOf,
  type DraftLine,
  type LineFigure,
  type TicketDraft,
} from './draft';

/** One figure of a ticket that can be typed into. */
export type Place =
  | {pad: 'line'; index: number; figure: LineFigure}
  | {pad: 'discount'}
  | {pad: 'parts'; accountId: string};

export interface DraftFault {
  /** Null where no figure is to blame. */
  place: Place | null;
  reason: Reason;
}

/** The request that a draft makes, or else its first fault, by the ledger's own schema. */
export function checkDraft(
  draft: TicketDraft,
): {request: TicketRequest} | {fault: DraftFault} {
  const unreadable: DraftFault[] = [];
  const places = new Map<string, Place>();

  function read(path: string, place: Place, typed: string, decimals = 2) {
    const {units = 0, reason} = readTyped(typed, decimals);
    places.set(path, place);
    if (reason) {
      unreadable.push({place, reason});
    }
    return units;
  }

  function readLine(line: DraftLine, index: number) {
    const figureAt = (path: string, figure: LineFigure, whenBlank = '') =>
      read(
        `lines.${index}.${path}`,
        {pad: 'line', index, figure},
        line[figure] || whenBlank,
        lineDecimals[figure],
      );
    const typedMilli = figureAt('qty', line.weighed ? 'gross' : 'qty');
    return {
      productId: line.productId,
      truckloadId: line.truckloadId,
      qty: toQty(line.weighed ? qtyMilliOf(line) : typedMilli),
      weighing: line.weighed
        ? {
            packages: figureAt('weighing.packages', 'packages'),
            grossQty: toQty(figureAt('weighing.grossQty', 'gross')),
            tareQty: toQty(figureAt('weighing.tareQty', 'tare', '0')),
          }
        : null,
      unitPriceCents: figureAt('unitPriceCents', 'price'),
    };
  }

  const {paying, discount} = draft;
  const {payments} = totalsOf(draft);
  const parsed = ticketRequest.safeParse({
    ...draft,
    lines: draft.lines.map(readLine),
    discountCents: read('discountCents', {pad: 'discount'}, discount || '0'),
    payments,
  });
  if (paying.how === 'inParts') {
    for (const [accountId, typed] of Object.entries(paying.parts)) {
      if (typed) {
        const index = payments.findIndex(paid => paid.accountId === accountId);
        read(`payments.${index}.cents`, {pad: 'parts', accountId}, typed);
        places.set('payments', {pad: 'parts', accountId});
      }
    }
  }

  if (unreadable[0]) {
    return {fault: unreadable[0]};
  }
  if (parsed.success) {
    return {request: parsed.data};
  }
  const {path, reason} = faultOf(parsed.error.issues[0]!);
  return {fault: {place: places.get(path) ?? null, reason}};
}
