import * as z from 'zod';
import * as field from '../fields';
import {recordCalls, recordRequest, recordView} from './record';

export const openingRequest = recordRequest
  .extend({
    /** A contact's balance, what an account held, or what the stock is worth. */
    amountCents: field.signedCents,
    contactId: field.maybe(field.id),
    accountId: field.maybe(field.id),
    productId: field.maybe(field.id),
    qty: field.maybe(field.qty),
    /** The label of the truckload made for a consignor's opening balance. */
    truckloadLabel: field.name.default('期初 Opening'),
  })
  .superRefine(
    ({amountCents, contactId, accountId, productId, qty}, context) => {
      if ([contactId, accountId, productId].filter(Boolean).length !== 1) {
        field.fault(context, ['contactId'], 'one_subject');
      } else if (Boolean(productId) !== Boolean(qty)) {
        field.fault(context, [productId ? 'qty' : 'productId'], 'required');
      } else if (productId && amountCents < 0) {
        field.fault(context, ['amountCents'], 'too_small');
      } else if (!productId && amountCents === 0) {
        field.fault(context, ['amountCents'], 'required');
      }
    },
  );
export type OpeningRequest = z.output<typeof openingRequest>;

export const opening = recordView('opening', {
  amountCents: z.int(),
  contactId: z.string().nullable(),
  truckloadId: z.string().nullable(),
  accountId: z.string().nullable(),
  productId: z.string().nullable(),
  qty: z.string().nullable(),
});
export type Opening = z.infer<typeof opening>;

export const openingCalls = recordCalls({
  path: '/openings',
  noun: 'opening balance',
  readers: 'books.manage',
  request: openingRequest,
  view: opening,
  /** The id of a contact, an account or a product. */
  filters: {subjectId: field.id.optional()},
});
