import type {Truckload, TruckloadDues} from '../api';
import type {Book, Part, Posting} from '../books/lines';
import {commissionCents} from '../numbers/money';

/** A supplier's or consignor's balance is positive when the stall owes them. */
export const balanceSign = (book: Book): 1 | -1 =>
  book === 'supplier' || book === 'consignor' ? -1 : 1;

/** What a truckload's postings add up to. */
export type TruckloadTally = Omit<TruckloadDues, 'dueCents' | 'leftCents'> &
  Pick<Truckload, 'consignorId'>;

export const emptyTally = {
  openingCents: 0,
  salesCents: 0,
  expensesCents: 0,
  commissionCents: 0,
  paidCents: 0,
  writtenOffCents: 0,
};

const tallied: Partial<Record<Part, [keyof typeof emptyTally, 1 | -1]>> = {
  opening: ['openingCents', -1],
  sale: ['salesCents', -1],
  expense: ['expensesCents', 1],
  commission: ['commissionCents', 1],
  payment: ['paidCents', 1],
  write_off: ['writtenOffCents', 1],
};

/** The truckload after one more of its postings. */
export function tallyTruckload<Tally extends TruckloadTally>(
  tally: Tally,
  {part, cents}: Posting,
): Tally {
  const [name, sign] = tallied[part]!;
  return {...tally, [name]: tally[name] + sign * cents};
}

/** The commission on the whole truckload, less what has been posted of it. */
export const commissionToPost = (tally: TruckloadTally): number =>
  commissionCents(tally.salesCents, tally.commissionBps) -
  tally.commissionCents;

export function duesOf(
  tally: TruckloadTally,
): Pick<TruckloadDues, 'dueCents' | 'leftCents'> & Pick<Truckload, 'status'> {
  const dueCents = tally.consignorId
    ? tally.openingCents +
      tally.salesCents -
      tally.expensesCents -
      tally.commissionCents
    : 0;
  const leftCents = dueCents - tally.paidCents - tally.writtenOffCents;
  const cleared = tally.paidCents !== 0 || tally.writtenOffCents !== 0;
  return {
    dueCents,
    leftCents,
    status: cleared && leftCents === 0 ? 'settled' : 'open',
  };
}
