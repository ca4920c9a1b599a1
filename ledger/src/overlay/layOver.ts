import type {CreateCommand, RequestOf, VoidRequest} from '../api';
import {isClosed} from '../books/dating';
import {addDays, dayOf} from '../days';
import {paidNowReceipts} from '../effects';
import {contactFor, fundAccountFor} from '../visibility';
import {applyCredit, payTickets} from './allocation';
import {addCounts} from './counts';
import {foresee, type Head, type QueuedRecordKind} from './foresee';
import {contactOf, Layer, type Onlooker} from './Layer';
import {recordEffects, standsAt} from './recordEffects';
import type {LocalRecord, StallRows, Unsent} from './rows';
import {addToSales, applyEffects, settleCommission} from './totals';
import {enterVoid} from './voiding';

/** An unsent record stands after every posted one of the same moment. */
const firstUnsentSeq = 2 ** 48;

function headOf(
  layer: Layer,
  request: Omit<VoidRequest, 'reason'>,
  {savedAt, sync}: Unsent,
): Head {
  const {stall} = layer;
  const occurredAt =
    request.occurredAt && request.occurredAt < savedAt
      ? request.occurredAt
      : savedAt;
  const day = dayOf(occurredAt, stall);
  const movesOn = request.nextDay && isClosed(stall, day);
  return {
    id: request.id,
    stallId: stall.id,
    seq: firstUnsentSeq + layer.rows.records.size,
    day: movesOn ? addDays(day, 1) : day,
    occurredAt,
    createdAt: savedAt,
    createdBy: layer.userId,
    approvedBy: null,
    voidReason: null,
    voided: null,
    sync,
  };
}

const foreseen = <Kind extends QueuedRecordKind>(
  layer: Layer,
  {kind, request}: {kind: Kind; request: RequestOf<Kind>},
  head: Head,
): LocalRecord => foresee[kind](layer, request, head);

function enterRecord(
  layer: Layer,
  command: Extract<CreateCommand, {kind: QueuedRecordKind}>,
  head: Head,
): LocalRecord {
  const record = foreseen(layer, command, head);
  layer.putRecord(record);
  if (record.sync === 'refused') {
    return record;
  }
  applyEffects(layer, recordEffects(record, layer), standsAt(record));

  if (record.recordKind === 'ticket' && command.kind === 'ticket') {
    addToSales(layer, record.day, 'ticketCount', 1);
    paidNowReceipts(command.request, record).forEach((request, index) => {
      const place = {id: request.id, seq: head.seq + index + 1};
      enterRecord(layer, {kind: 'cashEntry', request}, {...head, ...place});
    });
  } else if ('allocations' in record && 'ticketIds' in command.request) {
    payTickets(layer, record, command.request.ticketIds);
  } else if (record.recordKind === 'stocktake') {
    addCounts(layer, record);
  } else if (record.recordKind === 'commissionChange') {
    const {truckloadId, commissionBps} = record;
    const truckload = layer.get('truckloads', truckloadId);
    if (truckload) {
      layer.put('truckloads', truckloadId, {...truckload, commissionBps});
      settleCommission(layer, truckloadId, standsAt(record));
    }
  }
  return record;
}

function enter(layer: Layer, unsent: Unsent): void {
  const {command, sync} = unsent;
  const {id} = command.request;
  const {roles, id: stallId} = layer.stall;
  switch (command.kind) {
    case 'contact': {
      const contact = contactFor(roles, {
        ...command.request,
        stallId,
        archived: false,
        balanceCents: 0,
        owingSince: null,
        lastTradedAt: null,
      });
      if (contact) {
        layer.put('contacts', id, {...contact, sync});
      }
      break;
    }
    case 'product':
      layer.put('products', id, {
        ...command.request,
        stallId,
        archived: false,
        sync,
      });
      break;
    case 'fundAccount': {
      const fresh = {stallId, active: true, countedAt: null, balanceCents: 0};
      const account = fundAccountFor(roles, {...command.request, ...fresh});
      layer.put('accounts', id, {...account, sync});
      break;
    }
    case 'void': {
      const target = layer.get('records', command.target.id) ?? unsent.voids;
      if (
        target &&
        !target.voided &&
        ![sync, target.sync].includes('refused')
      ) {
        enterVoid(
          layer,
          command,
          headOf(layer, command.request, unsent),
          target,
        );
      }
      break;
    }
    case 'settlement':
    case 'stockTransfer':
      break;
    default: {
      // The commonest record, a ticket for someone with no credit, reads no other record.
      const hasNoCredit =
        command.kind === 'ticket' &&
        (layer.get('contacts', command.request.customerId)?.balanceCents ??
          0) >= 0;
      const record = enterRecord(
        layer,
        command,
        headOf(layer, command.request, unsent),
      );
      if (!hasNoCredit) {
        applyCredit(layer, contactOf(record));
      }
    }
  }
}

/**
 * The server's rows as they will be once the queue is posted. A refused record is
 * listed and moves nothing. Rows and tables that nothing touches keep their identity,
 * and laying a queue over in parts gives the same as all at once.
 */
export function layOver(
  rows: StallRows,
  queue: readonly Unsent[],
  onlooker: Onlooker,
): StallRows {
  const layer = new Layer(rows, onlooker);
  queue.forEach(unsent => enter(layer, unsent));
  return layer.rows;
}
