import * as z from 'zod';
import {limits} from '../../limits';
import {toMilli} from '../../numbers/decimal';
import * as field from '../fields';

const weighingRequest = z.object({
  packages: z.int().min(0).max(limits.packages),
  grossQty: field.qty,
  /** Per package. */
  tareQty: field.qtyOrZero,
});

export const weighing = z.object({
  packages: z.int(),
  grossQty: z.string(),
  tareQty: z.string(),
});
export type Weighing = z.infer<typeof weighing>;

export const netMilli = ({packages, grossQty, tareQty}: Weighing): number =>
  toMilli(grossQty) - packages * toMilli(tareQty);

/** A line of goods whose quantity agrees with its weighing, if it has one. */
export const weighedLine = z
  .object({
    productId: field.id,
    qty: field.qty,
    weighing: field.maybe(weighingRequest),
  })
  .superRefine((line, context) => {
    if (line.weighing && netMilli(line.weighing) !== toMilli(line.qty)) {
      field.fault(context, ['qty'], 'weighing_mismatch');
    }
  });
