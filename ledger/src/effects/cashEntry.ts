import type {CashEntry} from '../api';
import type {Posting} from '../books/lines';
import {
  buyerSide,
  flow,
  fundSide,
  supplierSide,
  truckloadSide,
  type Effects,
  type Known,
  type Side,
} from './effects';

type Fields = Pick<
  CashEntry,
  | 'category'
  | 'amountCents'
  | 'fromAccountId'
  | 'toAccountId'
  | 'contactId'
  | 'truckloadId'
>;

/** Where a receipt's money comes from, or a payment's goes, and what it is there. */
function otherSide(
  {category, contactId, truckloadId}: Fields,
  known: Known,
): [Side, Posting['part']] {
  const contactKind = contactId && known.contactKind(contactId);
  const consigned =
    truckloadId && known.consignorOf(truckloadId)
      ? truckloadSide(truckloadId, known)
      : null;

  if (category === 'ticket' || category === 'total_debt') {
    return [buyerSide(contactId), 'receipt'];
  }
  if (category === 'other_out' && contactKind === 'customer') {
    return [buyerSide(contactId), 'payment'];
  }
  if (
    category === 'purchase' ||
    (category === 'other_in' && contactKind === 'supplier')
  ) {
    return [supplierSide(contactId), 'payment'];
  }
  if (
    consigned &&
    (category === 'consignor' ||
      (category === 'other_in' && contactKind === 'consignor'))
  ) {
    return [consigned, 'payment'];
  }
  if (category === 'truckload') {
    return [consigned ?? {book: 'expenses', truckloadId}, 'expense'];
  }
  return category === 'other_in'
    ? [{book: 'other_income'}, 'receipt']
    : [{book: 'expenses'}, 'expense'];
}

export function cashEntryEffects(entry: Fields, known: Known): Effects {
  const {amountCents, fromAccountId, toAccountId} = entry;
  if (entry.category === 'transfer') {
    return {
      moves: [],
      postings: flow(
        'transfer',
        amountCents,
        fundSide(fromAccountId),
        fundSide(toAccountId),
      ),
    };
  }
  const [side, part] = otherSide(entry, known);
  const cents = toAccountId ? amountCents : -amountCents;
  return {
    moves: [],
    postings: [
      {
        ...fundSide(toAccountId ?? fromAccountId),
        part: toAccountId ? 'receipt' : 'payment',
        cents,
      },
      {...side, part, cents: -cents},
    ],
  };
}
