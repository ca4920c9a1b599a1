import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {
  callByName,
  toApiError,
  type AnyArgs,
  type ApiError,
  type Backend,
  type CallName,
} from '../../services/backend';

export interface Read extends AnyArgs {
  name: CallName;
}

export interface Page<Item = unknown> {
  items: Item[];
  next: string | null;
}

const baseQuery: BaseQueryFn<Read, unknown, ApiError> = (read, {extra}) =>
  callByName(extra as Backend, read.name, read).then(
    data => ({data}),
    error => ({error: toApiError(error)}),
  );

/** What screens read from the server. It is cached in memory only. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: ['server'],
  endpoints: build => ({
    one: build.query<unknown, Read>({
      query: read => read,
      providesTags: ['server'],
    }),
    pages: build.infiniteQuery<Page, Read, string>({
      query: ({queryArg, pageParam}) => ({
        ...queryArg,
        query: {...queryArg.query, cursor: pageParam || undefined},
      }),
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.next,
      },
      providesTags: ['server'],
    }),
  }),
});

export const readsOutdated = () => reads.util.invalidateTags(['server']);
export const readsForgotten = () => reads.util.resetApiState();
