import type {VoidCommand} from '../api';
import type {Position} from '../books/lines';
import {
  fateOnVoid,
  reverseMove,
  reversePosting,
  takeBackPostings,
} from '../effects';
import {alwaysAtOwnMoment} from '../rights';
import {applyCredit, release} from './allocation';
import {withdrawCounts} from './counts';
import type {Head} from './foresee';
import {contactOf, type Layer} from './Layer';
import {recordEffects, standsAt} from './recordEffects';
import type {LocalRecord} from './rows';
import {addToSales, applyEffects} from './totals';

function payBack(
  layer: Layer,
  ticket: LocalRecord<'ticket'>,
  when: Position,
  isSlip: boolean,
) {
  for (const paid of ticket.paidBy) {
    const fate = fateOnVoid(ticket, paid, isSlip ? null : when.at);
    const cents = fate === 'moves_on' ? 0 : paid.cents;
    const postings = takeBackPostings(ticket.customerId, {...paid, cents});
    // Money can't go back before it came.
    const at = paid.occurredAt > when.at ? paid.occurredAt : when.at;
    applyEffects(layer, {moves: [], postings}, {...when, at});
    release(layer, {ticketId: ticket.id, creditId: paid.recordId}, cents);
  }
  layer.putRecord({...ticket, paidCents: 0, paidBy: [], status: 'void'});
  addToSales(layer, when.day, 'ticketCount', -1);
}

export function enterVoid(
  layer: Layer,
  {request}: VoidCommand,
  head: Head,
  target: LocalRecord,
): void {
  const isSlip =
    alwaysAtOwnMoment.includes(target.recordKind) ||
    head.occurredAt <= target.occurredAt;
  const {occurredAt} = isSlip ? target : head;
  const day = isSlip || head.day < target.day ? target.day : head.day;
  const when = isSlip
    ? {...standsAt(target), day}
    : {day, at: occurredAt, place: head.seq};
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

  const effects = recordEffects(record, layer);
  const isCount = ['stocktake', 'settlement'].includes(record.recordKind);
  const {moves, postings} = isCount
    ? withdrawCounts(layer, record.id, effects)
    : effects;
  applyEffects(
    layer,
    {moves: moves.map(reverseMove), postings: postings.map(reversePosting)},
    when,
  );
  if (record.recordKind === 'ticket') {
    payBack(layer, record, when, isSlip);
  } else if ('allocations' in record) {
    for (const {ticketId} of record.allocations) {
      release(layer, {ticketId, creditId: record.id});
    }
  }
  applyCredit(layer, contactOf(record));
}
