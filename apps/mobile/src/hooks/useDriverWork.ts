import type { When } from '@rural-cargo/shared/wire';
import { useMemo } from 'react';
import { mergeWork, type Work } from '../components/driver/work';
import { useBookings } from './useBookings';
import type { ListRead } from './useRead';
import { useTrips } from './useTrips';

/** A driver's trips and jobs as one list. */
export function useDriverWork(when: When): ListRead<Work> {
  const trips = useTrips({ as: 'driver', when });
  const jobs = useBookings({ as: 'driver', when });
  const data = useMemo(() => {
    if (!trips.data || !jobs.data) return undefined;
    return mergeWork(
      when,
      { items: trips.data, hasMore: trips.hasMore },
      { items: jobs.data, hasMore: jobs.hasMore },
    );
  }, [when, trips.data, trips.hasMore, jobs.data, jobs.hasMore]);

  const both = [trips, jobs];
  return {
    data,
    error: trips.error ?? jobs.error,
    loading: both.some((list) => list.loading),
    refreshing: both.some((list) => list.refreshing),
    hasMore: both.some((list) => list.hasMore),
    loadingMore: both.some((list) => list.loadingMore),
    refresh: () => both.forEach((list) => list.refresh()),
    loadMore: () => both.forEach((list) => list.loadMore()),
  };
}
