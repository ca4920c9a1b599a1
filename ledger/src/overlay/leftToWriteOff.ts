import type {WriteOffRequest} from '../api';
import {sum} from '../numbers/money';
import {isOwing, type StallRows} from './rows';

type Named = Pick<WriteOffRequest, 'contactId' | 'ticketIds' | 'truckloadId'>;

/** What a write-off could clear: positive where it is owed to the stall. */
export function leftToWriteOff(
  rows: StallRows,
  {contactId, ticketIds, truckloadId}: Named,
): number {
  if (truckloadId) {
    return 0 - (rows.truckloads.get(truckloadId)?.leftCents ?? 0);
  }
  if (ticketIds.length > 0) {
    return sum(
      ticketIds
        .flatMap(id => rows.records.get(id) ?? [])
        .filter(isOwing)
        .map(ticket => ticket.totalCents - ticket.paidCents),
    );
  }
  const {kind, balanceCents = 0} = rows.contacts.get(contactId ?? '') ?? {};
  return kind === 'supplier' ? 0 - balanceCents : Math.max(0, balanceCents);
}
