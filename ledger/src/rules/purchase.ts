import type {PurchaseRequest} from '../api';
import {bringIn} from '../books/costs';
import {begin} from '../books/dating';
import type {Body, Context, Entry} from '../books/entry';
import {addTruckload} from '../books/truckloads';
import {pricePurchase, purchaseEffects} from '../effects';
import {invalid} from '../refusal';

export function postPurchase(
  context: Context,
  request: PurchaseRequest,
): Entry[] {
  const {books} = context;
  const entry = begin(context, 'purchase', request);
  const own = request.type === 'own';
  entry.contactId = books.contact(
    request.contactId,
    'contactId',
    own ? 'supplier' : 'consignor',
  ).id;

  request.lines.forEach(({productId}, index) =>
    books.product(productId, `lines.${index}.productId`),
  );

  const consignorId = own ? null : request.contactId;
  const truckload =
    request.truckload &&
    (books.truckloads.get(request.truckload.id) ??
      addTruckload(entry, {...request.truckload, consignorId}));
  if (truckload && truckload.consignorId !== consignorId) {
    throw invalid('truckload.id', 'other_consignor');
  }

  const purchase = pricePurchase({...request, truckload});
  const {moves, postings} = purchaseEffects(purchase);
  entry.post(postings);
  moves.forEach(move => bringIn(entry, move));
  entry.truckloadId = purchase.truckloadId;
  entry.body = purchase satisfies Body<'purchase'>;
  return [entry];
}
