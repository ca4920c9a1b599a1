import {skipToken} from '@reduxjs/toolkit/query/react';
import type {Endpoints} from '@steelyard/ledger';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {
  toApiError,
  type AnyArgs,
  type ArgList,
  type CallName,
  type Reply,
} from '../../services/backend';
import {callingActions} from '../actions/calling';
import {selectQueueCounts} from '../selectors/session';
import {reads, type Page} from '../state/reads';
import {useActions, useStored} from './engine';

/** In place of a read's arguments, holds the read back. */
export const skip: typeof skipToken = skipToken;

export type ReadName = {
  [Name in CallName]: Endpoints[Name]['method'] extends 'GET' ? Name : never;
}[CallName];

export type ListName = {
  [Name in ReadName]: Reply<Name> extends Page ? Name : never;
}[ReadName];

type ItemOf<Name extends ListName> =
  Reply<Name> extends Page<infer Item> ? Item : never;

/** The stall's id is part of the cache key. */
function useReadOf(name: CallName, args: unknown = {}) {
  const stallId = useStored(state => state.session.stallId);
  if (args === skip) {
    return skip;
  }
  const {params, query} = args as AnyArgs;
  return {name, query, params: {stallId, ...params}};
}

interface Progress {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): PromiseLike<unknown>;
}

function useProgress({
  currentData,
  error,
  isFetching,
  isUninitialized,
  refetch,
}: Progress) {
  const loading = isFetching && currentData === undefined;
  return {
    loading,
    error: error && !loading ? toApiError(error) : null,
    refresh: useCallback(async () => {
      if (!isUninitialized) {
        await refetch();
      }
    }, [isUninitialized, refetch]),
  };
}

// What isn't a stall's, such as the list of devices, changes with no word from the server.
const whenShown = {refetchOnMountOrArgChange: true};

export function useRead<Name extends ReadName>(
  name: Name,
  ...[args]: ArgList<Name, typeof skip>
) {
  const result = reads.useOneQuery(useReadOf(name, args), whenShown);
  return {
    ...useProgress(result),
    data: result.currentData as Reply<Name> | undefined,
  };
}

export function usePages<Name extends ListName>(
  name: Name,
  ...[args]: ArgList<Name, typeof skip>
) {
  const result = reads.usePagesInfiniteQuery(useReadOf(name, args), whenShown);
  const {currentData, hasNextPage, isFetching, fetchNextPage} = result;
  // A list asks once, on reaching its end, and that may be during a refresh.
  const [wantsMore, setWantsMore] = useState(false);
  useEffect(() => {
    if (wantsMore && !isFetching) {
      setWantsMore(false);
      if (hasNextPage) {
        void fetchNextPage();
      }
    }
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);
  return {
    ...useProgress(result),
    items: useMemo(
      () =>
        (currentData?.pages.flatMap(page => page.items) ??
          []) as ItemOf<Name>[],
      [currentData],
    ),
    first: currentData?.pages[0] as Reply<Name> | undefined,
    hasMore: hasNextPage,
    loadingMore: result.isFetchingNextPage,
    loadMore: useCallback(() => setWantsMore(hasNextPage), [hasNextPage]),
  };
}

export const useCall = () => useActions(callingActions).call;

/** How the open stall's queue stands. */
export const useSyncState = () => ({
  ...useStored(
    state => ({online: state.status.online, ...selectQueueCounts(state)}),
    shallowEqual,
  ),
  sendNow: useActions(callingActions).sendNow,
});
