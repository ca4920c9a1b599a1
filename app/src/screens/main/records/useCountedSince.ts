import {lotKey, type LocalRecord, type LotRef} from '@steelyard/ledger';
import {useLookup} from '../../../store/hooks';

interface Moved {
  lots?: LotRef[];
  accountIds?: (string | null)[];
}

/** A count or an opening is left out: its void always takes its own moment. */
function movedBy(record: LocalRecord): Moved {
  switch (record.recordKind) {
    case 'ticket':
      return {
        lots: record.lines,
        accountIds: record.paidBy
          .filter(paid => paid.against)
          .map(paid => paid.accountId),
      };
    case 'purchase': {
      const truckloadId = record.type === 'own' ? null : record.truckloadId;
      return {
        lots: record.lines.map(({productId}) => ({productId, truckloadId})),
      };
    }
    case 'stockTransfer':
      return {lots: record.lines};
    case 'cashEntry':
      return {accountIds: [record.fromAccountId, record.toAccountId]};
    default:
      return {};
  }
}

/** Whether goods or money that the record moved have been counted since. */
export function useCountedSince(record: LocalRecord): boolean {
  const heldLots = useLookup('lots');
  const accounts = useLookup('accounts');
  const {lots = [], accountIds = []} = movedBy(record);
  return [
    ...lots.map(lot => heldLots.get(lotKey(lot))),
    ...accountIds.map(id => accounts.get(id ?? '')),
  ].some(
    counted => counted?.countedAt && counted.countedAt >= record.occurredAt,
  );
}
