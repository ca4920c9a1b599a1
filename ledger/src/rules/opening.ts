import type {OpeningRequest} from '../api';
import {bringIn} from '../books/costs';
import {begin} from '../books/dating';
import {addItem} from '../books/debts';
import type {Body, Context, Entry} from '../books/entry';
import type {Position} from '../books/lines';
import {addTruckload} from '../books/truckloads';
import {beginning} from '../days';
import {
  balanceSign,
  buyerSide,
  flow,
  fundSide,
  supplierSide,
  truckloadSide,
  type Side,
} from '../effects';
import {derivedId} from '../ids';
import {toMilli} from '../numbers/decimal';
import {invalid} from '../refusal';

/** Opens the subject's stock, debt or truckload, and gives its side of the books. */
function openSubject(
  entry: Entry,
  request: OpeningRequest,
  first: Position,
): Side {
  const {books} = entry;
  const {amountCents, accountId, productId} = request;
  if (accountId) {
    return fundSide(books.account(accountId).id);
  }
  if (productId) {
    books.product(productId);
    const qtyMilli = toMilli(request.qty!);
    bringIn(
      entry,
      {
        productId,
        truckloadId: null,
        reason: 'opening',
        qtyMilli,
        valueCents: amountCents,
      },
      first,
    );
    return {book: 'stock'};
  }
  const {id, kind} = books.contact(request.contactId!);
  entry.contactId = id;
  if (kind === 'supplier') {
    return supplierSide(id);
  }
  if (kind === 'customer') {
    addItem(entry, amountCents, {recordKind: 'opening', at: first.at});
    return buyerSide(id);
  }
  entry.truckloadId = derivedId(entry.id, 0);
  addTruckload(entry, {
    id: entry.truckloadId,
    label: request.truckloadLabel,
    consignorId: id,
  });
  return truckloadSide(entry.truckloadId, books);
}

export function postOpening(
  context: Context,
  request: OpeningRequest,
): Entry[] {
  const {amountCents, contactId, accountId, productId, qty} = request;
  const entry = begin(context, 'opening', request);
  const path = (['contactId', 'accountId', 'productId'] as const).find(
    name => request[name],
  )!;
  if (context.books.opened.get(request[path]!)) {
    throw invalid(path, 'has_opening');
  }
  context.books.opened.put({id: request[path]!});

  // Whenever it is entered, an opening is older than every other record.
  const first = {...beginning, place: entry.seq};
  const side = openSubject(entry, request, first);
  entry.post(
    flow(
      'opening',
      balanceSign(side.book) * amountCents,
      {book: 'opening'},
      side,
    ),
    first,
  );
  entry.body = {
    amountCents,
    contactId,
    truckloadId: entry.truckloadId,
    accountId,
    productId,
    qty,
  } satisfies Body<'opening'>;
  return [entry];
}
