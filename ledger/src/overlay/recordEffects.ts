import type {Move} from '../books/lines';
import {beginning} from '../days';
import {
  balanceSign,
  buyerSide,
  cashEntryEffects,
  fundSide,
  purchaseEffects,
  supplierSide,
  ticketEffects,
  truckloadSide,
  writeOffEffects,
  type Effects,
  type Known,
} from '../effects';
import {toMilli} from '../numbers/decimal';
import type {LocalRecord} from './rows';
import type {When} from './totals';

const moving = (moves: Move[]): Effects => ({moves, postings: []});

function openingEffects(
  opening: LocalRecord<'opening'>,
  known: Known,
): Effects {
  const {amountCents, accountId, contactId, productId, truckloadId, qty} =
    opening;
  if (productId && qty) {
    const goods = {qtyMilli: toMilli(qty), valueCents: amountCents};
    return moving([{productId, truckloadId, reason: 'opening', ...goods}]);
  }
  const contactSide =
    contactId && known.contactKind(contactId) === 'supplier'
      ? supplierSide
      : buyerSide;
  const ownSide = accountId ? fundSide(accountId) : contactSide(contactId);
  const side = truckloadId ? truckloadSide(truckloadId, known) : ownSide;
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
export const standsAt = ({recordKind, day, occurredAt}: LocalRecord): When =>
  recordKind === 'opening'
    ? {day: beginning.day, occurredAt: beginning.at}
    : {day, occurredAt};
