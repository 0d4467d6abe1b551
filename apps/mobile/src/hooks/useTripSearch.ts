import type { TripMatch, TripSearchResult } from '@rural-cargo/shared/wire';
import { queries, type TripSearch } from '../offline/cache/queries';
import { useCacheValue } from './useCacheValue';
import { usePagedRead, type ListRead } from './useRead';

export function useTripSearch(
  search: TripSearch | null,
): ListRead<TripMatch> & { first: TripSearchResult | undefined } {
  return usePagedRead(search && queries.search(search));
}

/** The newest search that has results on the phone, and so can be shown with no network. */
export function useLastSearch(): TripSearch | null {
  return useCacheValue((cache) => {
    const [newest] = cache
      .findAll({ queryKey: ['search'], predicate: ({ state }) => state.data !== undefined })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    return (newest?.queryKey[1] as TripSearch | undefined) ?? null;
  });
}
