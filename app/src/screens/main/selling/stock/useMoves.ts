import {
  knownOf,
  recordEffects,
  toQty,
  type Local,
  type StallRows,
  type StockMove,
} from '@steelyard/ledger';
import {useMemo} from 'react';
import {
  usePages,
  useQueued,
  useStallRows,
  type Queued,
} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {isOfLot} from './lotRows';
import type {LotFilter} from './screens';

export type LoggedMove = Local<
  Pick<
    StockMove,
    | 'id'
    | 'productId'
    | 'truckloadId'
    | 'qty'
    | 'refId'
    | 'record'
    | 'causeId'
    | 'at'
    | 'day'
    | 'createdBy'
  >
>;

function movesOf({id, voids, sync}: Queued, rows: StallRows): LoggedMove[] {
  const record = rows.records.get(voids?.id ?? id);
  const dated = voids ? record?.voided : record;
  if (!record || !dated || sync === 'refused') {
    return [];
  }
  return recordEffects(record, knownOf(rows))
    .moves.filter(move => move.qtyMilli !== 0)
    .map(({productId, truckloadId, qtyMilli}, index) => ({
      ...{productId, truckloadId, record, sync},
      id: `${id}-${index}`,
      qty: toQty(voids ? -qtyMilli : qtyMilli),
      refId: id,
      causeId: null,
      at: dated.occurredAt,
      day: dated.day,
      createdBy: dated.createdBy,
    }));
}

/** Goods in and out: what this device has yet to send, then the server's pages. */
export function useMoves(query: LotFilter & DayRange) {
  const {productId, truckloadId, from, to} = query;
  const pages = usePages('listStockMoves', {query});
  const queued = useQueued();
  const rows = useStallRows();
  const items = useMemo(() => {
    const posted = new Set(pages.items.map(move => move.refId));
    return queued
      .filter(({id}) => !posted.has(id))
      .flatMap(entry => movesOf(entry, rows))
      .filter(isOfLot({productId, truckloadId}))
      .filter(({day}) => day >= (from ?? day) && day <= (to ?? day))
      .reverse()
      .concat(pages.items);
  }, [pages.items, queued, rows, productId, truckloadId, from, to]);
  const offline = pages.error?.code === 'offline';
  return {...pages, items, offline, error: offline ? null : pages.error};
}
