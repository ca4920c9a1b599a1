import {commissionToPost, emptyTally, flow, truckloadSide} from '../effects';
import type {Entry} from './entry';
import type {TruckloadState} from './state';

/** A consigned truckload takes the stall's commission rate as it arrives. */
export const addTruckload = (
  {books, day}: Entry,
  truckload: Pick<TruckloadState, 'id' | 'label' | 'consignorId'>,
  commissionBps = truckload.consignorId ? books.stall.commissionBps : 0,
): TruckloadState =>
  books.truckloads.put({
    ...truckload,
    ...emptyTally,
    arrivedAt: day,
    commissionBps,
  });

/** Works out again the commission of each truckload that the record touched, and posts the difference. */
export function postCommission(entry: Entry): void {
  const {books} = entry;
  for (const {truckloadId} of [entry, ...entry.postings]) {
    if (truckloadId) {
      const cents = commissionToPost(books.truckload(truckloadId));
      entry.post(
        flow(
          'commission',
          cents,
          {book: 'commission'},
          truckloadSide(truckloadId, books),
        ),
      );
    }
  }
}
