import type {StockTransferRequest} from '../api';
import {bringIn, takeOut} from '../books/costs';
import {begin, requirePermission} from '../books/dating';
import type {Body, Context, Entry} from '../books/entry';
import type {LotRef} from '../books/lines';
import {addTruckload} from '../books/truckloads';
import {flow} from '../effects';
import {derivedId} from '../ids';
import {toMilli, toQty} from '../numbers/decimal';
import {forbidden, invalid, Refusal} from '../refusal';
import {writePermission} from '../rights';
import {newContact} from './adding';

/** The lot in the other stall, whose product, consignor and truckload are matched by name or created. */
function matchLot(out: Entry, into: Entry, lot: LotRef, index: number): LotRef {
  const {products, contacts, truckloads} = into.books;
  const newId = (offset: number) => derivedId(into.id, 3 * index + offset);
  const sent = out.books.product(lot.productId);
  const product =
    products
      .all()
      .find(({name, unit}) => name === sent.name && unit === sent.unit) ??
    products.put({...sent, id: newId(0)});
  if (!lot.truckloadId) {
    return {productId: product.id, truckloadId: null};
  }
  const {label, consignorId, commissionBps} = out.books.truckload(
    lot.truckloadId,
  );
  const sender = out.books.contact(consignorId!);
  const namesakes = contacts.all().filter(({name}) => name === sender.name);
  const consignor =
    namesakes[0] ??
    contacts.put(
      newContact({
        id: newId(1),
        kind: 'consignor',
        name: sender.name,
        phone: sender.phone,
        note: null,
      }),
    );
  const truckload =
    truckloads
      .all()
      .find(
        each =>
          each.label === label &&
          namesakes.some(({id}) => id === each.consignorId),
      ) ??
    addTruckload(
      into,
      {id: newId(2), label, consignorId: consignor.id},
      commissionBps,
    );
  return {productId: product.id, truckloadId: truckload.id};
}

/** The server dates a transfer, even one that has waited for an Owner. */
function beginNow(context: Context, request: StockTransferRequest): Entry {
  const {author, now} = context;
  const approval = author.approval && {...author.approval, askedAt: now};
  return begin({...context, author: {...author, approval}}, 'stockTransfer', {
    ...request,
    occurredAt: null,
  });
}

/** Gives the record in this stall, and its twin in the other. */
export function postStockTransfer(
  context: Context,
  request: StockTransferRequest,
): Entry[] {
  const {books, partner} = context;
  requirePermission(context, writePermission.stockTransfer);
  if (
    request.toStallId === books.stall.id ||
    (partner && partner.books.stall.ownerId !== books.stall.ownerId)
  ) {
    throw invalid('toStallId', 'other_owner');
  }
  if (!partner) {
    throw forbidden('You have no role in the other stall.');
  }
  const into = beginNow(partner, request);
  const out = beginNow(context, request);

  const lines = request.lines.map((line, index) => {
    const lot = books.lotOfLine(line, index);
    const qtyMilli = toMilli(line.qty);
    const onHandMilli = books.lot(lot).qtyMilli;
    if (qtyMilli > onHandMilli) {
      const onHandQty = toQty(onHandMilli);
      throw new Refusal(
        'insufficient_stock',
        `Line ${index + 1} sends ${line.qty}, but ${onHandQty} is on hand.`,
        {...lot, onHandQty},
      );
    }
    const costCents = takeOut(out, {
      ...lot,
      reason: 'transfer_out',
      qtyMilli: -qtyMilli,
      valueCents: 0,
    });
    out.post(
      flow('transfer', costCents, {book: 'stock'}, {book: 'stall_transfers'}),
    );

    const otherLot = matchLot(out, into, lot, index);
    into.post(
      flow('transfer', costCents, {book: 'stall_transfers'}, {book: 'stock'}),
    );
    bringIn(into, {
      ...otherLot,
      reason: 'transfer_in',
      qtyMilli,
      valueCents: costCents,
    });
    return {
      sent: {...lot, qty: line.qty, costCents},
      taken: {...otherLot, qty: line.qty, costCents},
    };
  });

  const route = {fromStallId: books.stall.id, toStallId: request.toStallId};
  out.body = {
    ...route,
    otherStallName: partner.books.stall.name,
    lines: lines.map(line => line.sent),
  } satisfies Body<'stockTransfer'>;
  into.body = {
    ...route,
    otherStallName: books.stall.name,
    lines: lines.map(line => line.taken),
  } satisfies Body<'stockTransfer'>;
  return [out, into];
}
