import type {Move, Position} from '../books/lines';
import {beginning} from '../days';
import {
  balanceSign,
  cashEntryEffects,
  contactSide,
  fundSide,
  purchaseEffects,
  ticketEffects,
  writeOffEffects,
  type Effects,
  type Known,
} from '../effects';
import {toMilli} from '../numbers/decimal';
import type {LocalRecord} from './rows';

const moving = (moves: Move[]): Effects => ({moves, postings: []});

function openingEffects(
  opening: LocalRecord<'opening'>,
  known: Known,
): Effects {
  const {amountCents, accountId, productId, truckloadId, qty} = opening;
  if (productId && qty) {
    const goods = {qtyMilli: toMilli(qty), valueCents: amountCents};
    return moving([{productId, truckloadId, reason: 'opening', ...goods}]);
  }
  const side = accountId ? fundSide(accountId) : contactSide(opening, known);
  const cents = balanceSign(side.book) * amountCents;
  return {moves: [], postings: [{...side, part: 'opening', cents}]};
}

/** What a record does as it stands, which is also what its void would undo. */
export function recordEffects(record: LocalRecord, known: Known): Effects {
  switch (record.recordKind) {
    case 'ticket':
      return ticketEffects(record, known);
    case 'purchase':
      return purchaseEffects(record);
    case 'cashEntry': {
      const amountCents = record.amountCents - record.returnedCents;
      return cashEntryEffects({...record, amountCents}, known);
    }
    case 'writeOff': {
      const lossCents = record.lossCents - record.returnedCents;
      return writeOffEffects({...record, lossCents}, known);
    }
    case 'opening':
      return openingEffects(record, known);
    case 'stocktake':
      return moving(
        record.lines.map(line => ({
          ...line,
          reason: 'stocktake',
          qtyMilli: toMilli(line.differenceQty),
          valueCents: line.differenceCents,
        })),
      );
    case 'stockTransfer': {
      const sign = record.toStallId === record.stallId ? 1 : -1;
      return moving(
        record.lines.map(line => ({
          ...line,
          reason: sign > 0 ? 'transfer_in' : 'transfer_out',
          qtyMilli: sign * toMilli(line.qty),
          valueCents: sign * line.costCents,
        })),
      );
    }
    case 'settlement':
      return {
        moves: [],
        postings: record.lines.map(line => ({
          ...fundSide(line.accountId),
          part: 'count',
          cents: line.differenceCents,
        })),
      };
    case 'commissionChange':
      return moving([]);
  }
}

/** Where a record's effects stand in the books: an opening's before all others. */
export function standsAt(record: LocalRecord): Position {
  const {day, seq: place} = record;
  if (record.recordKind === 'opening') {
    return {...beginning, place};
  }
  const at = 'countedAt' in record ? record.countedAt : record.occurredAt;
  return {day, at, place};
}
