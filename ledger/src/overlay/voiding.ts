import type {VoidCommand} from '../api';
import {
  fateOnVoid,
  reverseMove,
  reversePosting,
  takeBackPostings,
} from '../effects';
import {lotKey} from '../ids';
import {applyCredit, release} from './allocation';
import type {Head} from './foresee';
import {contactOf, type Layer} from './Layer';
import {recordEffects, standsAt} from './recordEffects';
import type {LocalRecord} from './rows';
import {addToSales, applyEffects, type When} from './totals';

function payBack(
  layer: Layer,
  ticket: LocalRecord<'ticket'>,
  when: When,
  isSlip: boolean,
) {
  for (const paid of ticket.paidBy) {
    const fate = fateOnVoid(ticket, paid, isSlip ? null : when.occurredAt);
    const cents = fate === 'moves_on' ? 0 : paid.cents;
    const postings = takeBackPostings(ticket.customerId, {...paid, cents});
    applyEffects(layer, {moves: [], postings}, when);
    release(layer, {ticketId: ticket.id, creditId: paid.recordId}, cents);
  }
  layer.putRecord({...ticket, paidCents: 0, paidBy: [], status: 'void'});
  addToSales(layer, when.day, 'ticketCount', -1);
}

function forgetCounts(layer: Layer, stocktake: LocalRecord<'stocktake'>) {
  for (const key of stocktake.lines.map(lotKey)) {
    const lot = layer.get('lots', key);
    if (lot?.countedAt === stocktake.occurredAt) {
      layer.put('lots', key, {...lot, countedAt: null});
    }
  }
}

export function enterVoid(
  layer: Layer,
  {request}: VoidCommand,
  head: Head,
  target: LocalRecord,
): void {
  const isSlip =
    ['stocktake', 'settlement', 'opening'].includes(target.recordKind) ||
    head.occurredAt <= target.occurredAt;
  const {occurredAt} = isSlip ? target : head;
  const day = isSlip || head.day < target.day ? target.day : head.day;
  const when = isSlip ? {...standsAt(target), day} : {day, occurredAt};
  const record = {
    ...target,
    sync: head.sync,
    voidReason: request.reason,
    voided: {
      id: head.id,
      seq: head.seq,
      day,
      occurredAt,
      createdBy: head.createdBy,
    },
  };
  layer.putRecord(record);

  const {moves, postings} = recordEffects(record, layer);
  applyEffects(
    layer,
    {moves: moves.map(reverseMove), postings: postings.map(reversePosting)},
    when,
  );
  if (record.recordKind === 'ticket') {
    payBack(layer, record, when, isSlip);
  } else if (record.recordKind === 'stocktake') {
    forgetCounts(layer, record);
  } else if ('allocations' in record) {
    for (const {ticketId} of record.allocations) {
      release(layer, {ticketId, creditId: record.id});
    }
  }
  applyCredit(layer, contactOf(record));
}
