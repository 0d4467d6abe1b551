import { useMemo } from 'react';
import type { TripFilter } from '../offline/cache/keys';
import { inListOrder, tripFits } from '../offline/cache/list-rules';
import { queries } from '../offline/cache/queries';
import type { TripView } from '../offline/views';
import { usePagedRead, withData, type ListRead } from './useRead';
import { useUserData } from './useUserData';
import { useTripViews, useViewer } from './useViewer';

export function useTrips({ as, when, scheduleId }: TripFilter): ListRead<TripView> {
  const { cache } = useUserData();
  const viewer = useViewer();
  const read = usePagedRead(queries.trips(cache, { as, when, scheduleId }));
  const known = useTripViews(read.data);
  const loaded = read.data !== undefined;

  const data = useMemo(() => {
    const unsent = as === 'driver' ? [] : viewer.unsent('trip', known);
    const trips = [...unsent, ...known].filter((trip) =>
      tripFits(trip, { as, when, scheduleId }, cache.userId),
    );
    return loaded || trips.length > 0
      ? inListOrder(trips, when, ({ departAt }) => departAt)
      : undefined;
  }, [viewer, known, loaded, as, when, scheduleId, cache]);
  return withData(read, data);
}
