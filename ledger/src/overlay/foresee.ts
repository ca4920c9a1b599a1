import {
  cashCategories,
  ticketStatus,
  type RecordHead,
  type RecordKind,
  type RequestOf,
  type Truckload,
} from '../api';
import {emptyTally, lotOf, pricePurchase, priceTicket} from '../effects';
import {derivedId, lotKey, slipCode} from '../ids';
import {toMilli, toQty} from '../numbers/decimal';
import {mulDiv} from '../numbers/money';
import {truckloadFor} from '../visibility';
import type {Layer} from './Layer';
import {leftToWriteOff} from './leftToWriteOff';
import {recordEffects, standsAt} from './recordEffects';
import type {Local, LocalRecord} from './rows';

export type Head = Local<RecordHead>;

/** A settlement and a stock transfer are never queued. */
export type QueuedRecordKind = Exclude<
  RecordKind,
  'settlement' | 'stockTransfer'
>;

function addTruckload(
  layer: Layer,
  named: Pick<Truckload, 'id' | 'label' | 'consignorId'>,
  {stallId, day, sync}: Head,
) {
  const held = layer.get('truckloads', named.id);
  if (!held || held.sync === 'refused') {
    const truckload = truckloadFor(layer.stall.roles, {
      ...named,
      ...emptyTally,
      stallId,
      arrivedAt: day,
      status: 'open',
      commissionBps: named.consignorId ? layer.stall.commissionBps : 0,
      dueCents: 0,
      leftCents: 0,
    });
    layer.put('truckloads', named.id, {...truckload, sync});
  }
}

type Naming = Pick<RequestOf<'writeOff'>, 'contactId' | 'ticketIds'>;

function contactNamed(layer: Layer, {contactId, ticketIds}: Naming) {
  const ticket = layer.get('records', ticketIds[0]);
  return (
    contactId ?? (ticket?.recordKind === 'ticket' ? ticket.customerId : null)
  );
}

/** By lot, what the records on the device have moved after a moment. */
function movedSince(layer: Layer, moment: string) {
  const moved = new Map<string, number>();
  for (const record of layer.rows.records.values()) {
    const sign =
      Number(standsAt(record).at > moment) -
      Number(record.voided !== null && record.voided.occurredAt > moment);
    if (sign !== 0 && record.sync !== 'refused') {
      for (const move of recordEffects(record, layer).moves) {
        const key = lotKey(move);
        moved.set(key, (moved.get(key) ?? 0) + sign * move.qtyMilli);
      }
    }
  }
  return moved;
}

/** Each kind of record as the server will show it, before anything pays or moves. */
export const foresee: {
  [Kind in QueuedRecordKind]: (
    layer: Layer,
    request: RequestOf<Kind>,
    head: Head,
  ) => LocalRecord<Kind>;
} = {
  ticket(layer, request, head) {
    const ticket = {...head, ...priceTicket(request, layer), paidCents: 0};
    return {
      ...ticket,
      recordKind: 'ticket',
      number: null,
      slipCode: slipCode(head.id),
      paidBy: [],
      status: ticketStatus(ticket),
    };
  },

  purchase(layer, request, head) {
    if (request.truckload) {
      const consignorId = request.type === 'own' ? null : request.contactId;
      addTruckload(layer, {...request.truckload, consignorId}, head);
    }
    return {...head, ...pricePurchase(request), recordKind: 'purchase'};
  },

  cashEntry(layer, request, head) {
    const {
      category,
      amountCents,
      fromAccountId,
      toAccountId,
      truckloadId,
      note,
    } = request;
    const consignorId =
      category === 'consignor' && layer.consignorOf(truckloadId!);
    return {
      ...head,
      ...{category, amountCents, fromAccountId, toAccountId, truckloadId, note},
      recordKind: 'cashEntry',
      kind: cashCategories[category].kind,
      contactId: consignorId || contactNamed(layer, request),
      allocations: [],
      returnedCents: 0,
    };
  },

  writeOff(layer, request, head) {
    const {amountCents, reason, truckloadId} = request;
    const owed = leftToWriteOff(layer.rows, request);
    const consignorId = truckloadId && layer.consignorOf(truckloadId);
    return {
      ...head,
      ...{amountCents, reason, truckloadId},
      recordKind: 'writeOff',
      lossCents: owed < 0 ? -amountCents : amountCents,
      roundOff:
        amountCents === Math.abs(owed) &&
        amountCents <= layer.stall.roundOffCents,
      contactId: consignorId || contactNamed(layer, request),
      allocations: [],
      returnedCents: 0,
    };
  },

  stocktake(layer, request, head) {
    const moved = movedSince(layer, head.occurredAt);
    const lines = request.lines.map(({countedQty, ...line}) => {
      const counted = lotOf(line, layer);
      const {qty = '0', valueCents = 0} =
        layer.get('lots', lotKey(counted)) ?? {};
      const heldMilli = toMilli(qty);
      const expectedMilli = heldMilli - (moved.get(lotKey(counted)) ?? 0);
      const differenceMilli = toMilli(countedQty) - expectedMilli;
      return {
        ...counted,
        countedQty,
        expectedQty: toQty(expectedMilli),
        differenceQty: toQty(differenceMilli),
        differenceCents:
          heldMilli && mulDiv(differenceMilli, valueCents, heldMilli),
      };
    });
    return {...head, recordKind: 'stocktake', lines, note: request.note};
  },

  opening(layer, request, head) {
    const {amountCents, contactId, accountId, productId, qty} = request;
    const consigned = contactId && layer.contactKind(contactId) === 'consignor';
    const truckloadId = consigned ? derivedId(head.id, 0) : null;
    if (truckloadId) {
      const label = request.truckloadLabel;
      addTruckload(
        layer,
        {id: truckloadId, label, consignorId: contactId},
        head,
      );
    }
    return {
      ...head,
      ...{amountCents, contactId, accountId, productId, qty, truckloadId},
      recordKind: 'opening',
    };
  },

  commissionChange: (layer, {truckloadId, commissionBps}, head) => ({
    ...head,
    recordKind: 'commissionChange',
    truckloadId,
    commissionBps,
    previousBps: layer.get('truckloads', truckloadId)?.commissionBps ?? 0,
  }),
};
