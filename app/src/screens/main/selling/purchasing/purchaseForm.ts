import {
  field,
  lineCents,
  netMilli,
  purchaseRequest,
  toMilli,
  toQty,
  weighedLine,
  type PurchaseRequest,
} from '@steelyard/ledger';
import * as z from 'zod';
import type {EntryForm} from '../../../../components';

/** A figure is null while its field is blank, and text while it can't be read. */
type Figure = number | string | null;

export interface LineValues {
  productId: string | null;
  qty: string | null;
  unitCostCents: Figure;
  weighing: {packages: Figure; grossQty: string | null; tareQty: string} | null;
}

export interface PurchaseValues extends Pick<
  PurchaseRequest,
  'id' | 'type' | 'occurredAt'
> {
  contactId: string | null;
  /** A truckload that is here already, if the goods join one. */
  joinsId: string | null;
  /** Its id is for a new truckload. */
  truckload: {id: string; label: string};
  lines: LineValues[];
}

export type PurchaseForm = EntryForm<PurchaseValues, PurchaseRequest>;

export const emptyLine: LineValues = {
  productId: null,
  qty: null,
  unitCostCents: null,
  weighing: null,
};

/** The quantity of a weighed line follows from its weighing. */
export function qtyOf(line: LineValues): string | null {
  if (!line.weighing) {
    return line.qty;
  }
  const {data} = weighedLine.shape.weighing.safeParse(line.weighing);
  return data ? toQty(netMilli(data)) : null;
}

/** What a line comes to; 0 until it is filled in. */
export function centsOf(line: LineValues): number {
  const {data: qty = '0'} = field.qty.safeParse(qtyOf(line));
  const {data: costCents = 0} = field.priceCents.safeParse(line.unitCostCents);
  return lineCents(toMilli(qty), costCents);
}

const isLineBegun = (line: LineValues) => Object.values(line).some(Boolean);

export const isBegun = ({lines}: PurchaseValues): boolean =>
  lines.some(isLineBegun);

/** Lines added at the end and left blank are none. The rest keep their places, by which faults are marked. */
function withoutSpare(lines: LineValues[]): LineValues[] {
  const lastBegun = lines.map(isLineBegun).lastIndexOf(true);
  return lines.slice(0, Math.max(lastBegun, 0) + 1);
}

function toRequest({
  joinsId,
  truckload,
  lines,
  ...values
}: PurchaseValues): unknown {
  const hasTruckload = values.type === 'consignment' || truckload.label.trim();
  return {
    ...values,
    truckload: hasTruckload
      ? {...truckload, id: joinsId ?? truckload.id}
      : null,
    lines: withoutSpare(lines).map(line => ({
      ...line,
      qty: qtyOf(line),
      // As blank text, a missing cost is named along with the other faults, not after them.
      unitCostCents: line.unitCostCents ?? (values.type === 'own' ? '' : null),
    })),
  };
}

export const purchaseSchema = z.preprocess(toRequest, purchaseRequest);
