import {
  endpoints,
  newerFirst,
  recordApi,
  type LocalRecord,
  type RecordKind,
} from '@steelyard/ledger';
import {useMemo} from 'react';
import {filtered, type RecordFilter} from '../selectors/recordFilter';
import {selectMirror} from '../selectors/session';
import {useStored} from './engine';
import {skip, usePages, useRead} from './server';
import {useHeldRecords, useLookup, useRow} from './stall';

const callNames = new Map<unknown, string>(
  Object.entries(endpoints).map(([name, endpoint]) => [endpoint, name]),
);

// Every kind is listed and read as tickets are, so theirs stand for the types of all.
const listName = (kind: RecordKind) =>
  callNames.get(recordApi[kind].list) as 'listTickets';
const readName = (kind: RecordKind) =>
  callNames.get(recordApi[kind].read) as 'readTicket';

/** The device's own word on a record wins, since the queue is laid over it. */
function merged<Row extends LocalRecord>(
  held: readonly Row[],
  matching: Row[],
  fetched: readonly Row[],
  hasMore: boolean,
): Row[] {
  const oldest = fetched[fetched.length - 1];
  if (!oldest) {
    return matching;
  }
  const heldIds = new Set(held.map(({id}) => id));
  // An old unpaid ticket waits for its page, or the list would have a gap before it.
  const isReached = (row: Row) =>
    !hasMore || row.sync || newerFirst(row, oldest) <= 0;
  return [
    ...matching.filter(isReached),
    ...fetched.filter(({id}) => !heldIds.has(id)),
  ].sort(newerFirst);
}

/** Records newest first: the device's, unsent ones too, and older pages from the server. */
export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  filter?: RecordFilter<Kind>,
) {
  const filterText = JSON.stringify(filter ?? {});
  const query = useMemo(
    () => JSON.parse(filterText) as Record<string, string | undefined>,
    [filterText],
  );
  const heldFrom = useStored(state => selectMirror(state).head.heldFrom);
  const holdsAll =
    (query.from ?? '') >= heldFrom ||
    ['owing', 'unpaid', 'partial'].includes(query.status ?? '');

  const held = useHeldRecords(kind);
  const contacts = useLookup('contacts');
  const pages = usePages(listName(kind), holdsAll ? skip : {query});
  const fetched = pages.items as LocalRecord[] as LocalRecord<Kind>[];
  const items = useMemo(
    () => merged(held, filtered(held, query, contacts), fetched, pages.hasMore),
    [held, query, contacts, fetched, pages.hasMore],
  );

  const partial = pages.error?.code === 'offline';
  const {hasMore, loadMore, refresh} = pages;
  return {
    ...{items, partial, hasMore, loadMore, refresh},
    error: partial ? null : pages.error,
    loading: pages.loading && items.length === 0,
    loadingMore: pages.loadingMore || (pages.loading && items.length > 0),
  };
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
) {
  const row = useRow('records', id);
  const held = row?.recordKind === kind ? row : undefined;
  const {data, ...progress} = useRead(
    readName(kind),
    held || !id ? skip : {params: {id}},
  );
  return {...progress, record: (held ?? data) as LocalRecord<Kind> | undefined};
}
