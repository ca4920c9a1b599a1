import type {WriteOff} from '../api';
import {contactSide, flow, type Effects, type Known} from './effects';

export const writeOffEffects = (
  writeOff: Pick<WriteOff, 'lossCents' | 'contactId' | 'truckloadId'>,
  known: Known,
): Effects => ({
  moves: [],
  postings: flow(
    'write_off',
    writeOff.lossCents,
    contactSide(writeOff, known),
    {book: 'write_offs'},
  ),
});
