import type {CommissionChangeRequest} from '../api';
import {begin} from '../books/dating';
import type {Body, Context, Entry} from '../books/entry';
import {commissionToPost} from '../effects';

export function postCommissionChange(
  context: Context,
  request: CommissionChangeRequest,
): Entry[] {
  const {truckloadId, commissionBps} = request;
  const entry = begin(context, 'commissionChange', request);
  const before = context.books.consignedTruckload(truckloadId, null);
  const after = context.books.truckloads.put({...before, commissionBps});
  entry.contactId = before.consignorId;
  entry.truckloadId = truckloadId;
  entry.notices.push({kind: 'commission', cents: commissionToPost(after)});
  entry.body = {
    truckloadId,
    previousBps: before.commissionBps,
    commissionBps,
  } satisfies Body<'commissionChange'>;
  return [entry];
}
