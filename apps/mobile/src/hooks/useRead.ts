import type { Page } from '@rural-cargo/shared/wire';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Pages } from '../offline/cache/keys';
import type { OneQuery, PagedQuery } from '../offline/cache/query-kinds';
import { ApiError } from '../services/api-error';
import { useConnection } from '../store/connection.store';
import { useOnScreen } from './useOnScreen';

export interface Read<Data> {
  data: Data | undefined;
  loading: boolean;
  /** Set only when there is no data to show. */
  error: ApiError | null;
  /** A refresh that the person asked for is under way. */
  refreshing: boolean;
  refresh: () => void;
}

export interface ListRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

interface ReadOptions {
  staleTime?: number;
}

/** Stands in for a query that the caller skips. It is never run. */
const SKIPPED = {
  queryKey: ['skipped'],
  queryFn: () => Promise.reject(new Error('A skipped query was run.')),
  initialPageParam: undefined,
  getNextPageParam: () => null,
} as never;

/** Screens that lie beneath the open one fetch nothing until they are shown again. */
function useFetching(wanted: boolean, options: ReadOptions): ReadOptions & { enabled: boolean } {
  return { ...options, enabled: useOnScreen() && wanted };
}

function useStatus<Data>(result: UseQueryResult<Data>, wanted: boolean): Read<Data> {
  const [refreshing, setRefreshing] = useState(false);
  const online = useConnection((connection) => connection.online);
  const { error: failure, isFetching, refetch } = result;
  // A record that the server no longer shows to this person is not shown from the cache either.
  const data =
    failure instanceof ApiError && failure.code === 'not_found' ? undefined : result.data;
  const missing = wanted && data === undefined;
  const error = useMemo(() => {
    if (!missing) return null;
    if (!online) return new ApiError({ code: 'offline' });
    if (!failure || isFetching) return null;
    return failure instanceof ApiError ? failure : new ApiError({ code: 'internal' });
  }, [missing, online, failure, isFetching]);

  const refresh = (): void => {
    if (!wanted) return;
    setRefreshing(true);
    void refetch().then(() => setRefreshing(false));
  };
  return { data, error, loading: missing && !error, refreshing, refresh };
}

export function useRead<Data>(query: OneQuery<Data> | null, options: ReadOptions = {}): Read<Data> {
  const fetching = useFetching(query !== null, options);
  return useStatus(
    useQuery({ ...(query ?? (SKIPPED as OneQuery<Data>)), ...fetching }),
    query !== null,
  );
}

/** `first` is the first page, which carries a list's totals. */
export function usePagedRead<OnePage extends Page<unknown>>(
  query: PagedQuery<OnePage> | null,
  options: ReadOptions = {},
): ListRead<OnePage['items'][number]> & { first: OnePage | undefined } {
  const fetching = useFetching(query !== null, options);
  const result = useInfiniteQuery({ ...(query ?? (SKIPPED as PagedQuery<OnePage>)), ...fetching });
  const read = useStatus(result as unknown as UseQueryResult<Pages<OnePage>>, query !== null);
  const pages = read.data?.pages;
  const data = useMemo(() => pages && [...new Set(pages.flatMap(({ items }) => items))], [pages]);
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = result;
  return {
    ...read,
    data,
    first: pages?.[0],
    hasMore: hasNextPage,
    loadingMore: isFetchingNextPage,
    loadMore: () => {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}

/** A read with other data in its place. Whenever there is data, it is neither loading nor failed. */
export function withData<Base extends Read<unknown>, Data>(
  read: Base,
  data: Data | undefined,
): Omit<Base, 'data'> & Read<Data> {
  return data === undefined ? { ...read, data } : { ...read, data, loading: false, error: null };
}
