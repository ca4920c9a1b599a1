import type {ContactKind} from '../api';
import type {LotRef, Move, Posting} from '../books/lines';

/**
 * What a record does to quantities, debts and cash. Effects need no costs and never
 * refuse, so a device can lay them over what it last heard from the server.
 */
export interface Effects {
  moves: Move[];
  postings: Posting[];
}

/** The little that effects need to know of the stall. */
export interface Known {
  contactKind(contactId: string): ContactKind | undefined;
  consignorOf(truckloadId: string): string | null | undefined;
}

/** Goods of the stall's own truckloads lie in the product's own lot. */
export const lotOf = (
  {productId, truckloadId}: LotRef,
  known: Known,
): LotRef => ({
  productId,
  truckloadId:
    truckloadId && known.consignorOf(truckloadId) ? truckloadId : null,
});

/** A place in the books that money can come from or go to. */
export type Side = Omit<Posting, 'part' | 'cents'>;

export const fundSide = (accountId: string | null): Side => ({
  book: 'fund',
  subjectId: accountId,
});

export const buyerSide = (customerId: string | null): Side =>
  customerId ? {book: 'customer', subjectId: customerId} : {book: 'walk_in'};

export const supplierSide = (supplierId: string | null): Side => ({
  book: 'supplier',
  subjectId: supplierId,
});

export const truckloadSide = (truckloadId: string, known: Known): Side => ({
  book: 'consignor',
  subjectId: known.consignorOf(truckloadId),
  truckloadId,
});

/** The side of a record that names a buyer, a supplier or a consignor's truckload. */
export function contactSide(
  {contactId, truckloadId}: Record<'contactId' | 'truckloadId', string | null>,
  known: Known,
): Side {
  if (truckloadId) {
    return truckloadSide(truckloadId, known);
  }
  return contactId && known.contactKind(contactId) === 'supplier'
    ? supplierSide(contactId)
    : buyerSide(contactId);
}

const postingTo = (
  {book, subjectId, truckloadId}: Side,
  part: Posting['part'],
  cents: number,
): Posting => ({book, subjectId, truckloadId, part, cents});

/** Two postings that sum to zero. */
export const flow = (
  part: Posting['part'],
  cents: number,
  from: Side,
  to: Side,
): Posting[] => [postingTo(to, part, cents), postingTo(from, part, 0 - cents)];
