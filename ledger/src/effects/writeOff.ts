import type {WriteOff} from '../api';
import {
  buyerSide,
  flow,
  supplierSide,
  truckloadSide,
  type Effects,
  type Known,
} from './effects';

export function writeOffEffects(
  {
    lossCents,
    contactId,
    truckloadId,
  }: Pick<WriteOff, 'lossCents' | 'contactId' | 'truckloadId'>,
  known: Known,
): Effects {
  const contact =
    contactId && known.contactKind(contactId) === 'supplier'
      ? supplierSide(contactId)
      : buyerSide(contactId);
  const side = truckloadId ? truckloadSide(truckloadId, known) : contact;
  return {
    moves: [],
    postings: flow('write_off', lossCents, side, {book: 'write_offs'}),
  };
}
