import * as z from 'zod';
import {limits} from '../../limits';
import {toMilli} from '../../numbers/decimal';
import {lineCents, sum} from '../../numbers/money';
import * as field from '../fields';
import {recordCalls, recordRequest, recordView} from './record';
import {weighedLine, weighing} from './weighing';

export const purchaseTypes = ['own', 'consignment'] as const;

export const purchaseRequest = recordRequest
  .extend({
    type: z.enum(purchaseTypes),
    contactId: field.id,
    truckload: field.maybe(z.object({id: field.id, label: field.name})),
    lines: field.list(
      weighedLine.safeExtend({unitCostCents: field.maybe(field.priceCents)}),
      limits.lines,
    ),
  })
  .superRefine(({type, truckload, lines}, context) => {
    if (type === 'consignment' && !truckload) {
      field.fault(context, ['truckload'], 'required');
    }
    lines.forEach((line, index) => {
      if (type === 'own' && line.unitCostCents === null) {
        field.fault(context, ['lines', index, 'unitCostCents'], 'required');
      }
    });
    const linesCents = lines.map(line =>
      lineCents(toMilli(line.qty), line.unitCostCents ?? 0),
    );
    if (sum(linesCents) > limits.amountCents) {
      field.fault(context, ['lines'], 'too_big');
    }
  });
export type PurchaseRequest = z.output<typeof purchaseRequest>;

export const purchase = recordView('purchase', {
  type: z.enum(purchaseTypes),
  contactId: z.string(),
  truckloadId: z.string().nullable(),
  truckloadLabel: z.string().nullable(),
  lines: z.array(
    z.object({
      productId: z.string(),
      qty: z.string(),
      weighing: weighing.nullable(),
      /** On a consignment, a guide price only. */
      unitCostCents: z.int().nullable(),
      lineCents: z.int(),
    }),
  ),
  /** What the stall owes for it: 0 on a consignment. */
  totalCents: z.int(),
});
export type Purchase = z.infer<typeof purchase>;

export const purchaseCalls = recordCalls({
  path: '/purchases',
  noun: 'purchase',
  readers: 'stock.keep',
  request: purchaseRequest,
  view: purchase,
  filters: {
    type: z.enum(purchaseTypes).optional(),
    contactId: field.id.optional(),
    truckloadId: field.id.optional(),
    productId: field.id.optional(),
  },
});
