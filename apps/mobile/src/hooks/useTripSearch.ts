import type { TripMatch } from '@rural-cargo/shared/wire';
import { useCallback, useSyncExternalStore } from 'react';
import { notifyManager } from '@tanstack/react-query';
import { queries, type TripSearch } from '../offline/cache/queries';
import { usePagedRead, type ListRead } from './useRead';
import { useUserData } from './useUserData';

export function useTripSearch(
  search: TripSearch | null,
): ListRead<TripMatch> & { nearestDates: string[] } {
  const read = usePagedRead(search && queries.search(search));
  return { ...read, nearestDates: read.first?.nearestDates ?? [] };
}

/** The newest search that has results on the phone, and so can be shown with no network. */
export function useLastSearch(): TripSearch | null {
  const queryCache = useUserData().cache.client.getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => {
    const [newest] = queryCache
      .findAll({ queryKey: ['search'], predicate: ({ state }) => state.data !== undefined })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    return (newest?.queryKey[1] as TripSearch | undefined) ?? null;
  });
}
