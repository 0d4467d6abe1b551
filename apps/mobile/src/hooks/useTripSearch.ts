import type { TripMatch } from '@rural-cargo/shared/wire';
import { queries, type TripSearch } from '../offline/cache/queries';
import { useCacheValue } from './useCacheValue';
import { usePagedRead, type ListRead } from './useRead';

export function useTripSearch(
  search: TripSearch | null,
): ListRead<TripMatch> & { nearestDates: string[] } {
  const read = usePagedRead(search && queries.search(search));
  return { ...read, nearestDates: read.first?.nearestDates ?? [] };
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
