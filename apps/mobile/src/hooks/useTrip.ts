import { queries } from '../offline/cache/queries';
import type { TripView } from '../offline/views';
import { useNeverMade } from './useNeverMade';
import { useRead, withData, type Read } from './useRead';
import { useUnsent } from './useUnsent';
import { useUserData } from './useUserData';
import { useTripViews } from './useViewer';

export function useTrip(id: string | null): Read<TripView> {
  const { cache } = useUserData();
  const unsent = useUnsent('trip', id);
  const [known] = useTripViews(id ? [id] : []);
  // A trip that came in a list is shown at once, and fetched for its route.
  const neverMade = useNeverMade(id);
  const read = useRead(
    id && !unsent && !neverMade ? queries.trip(cache, id) : null,
    known?.routePolyline ? {} : { staleTime: 0 },
  );
  return withData(read, unsent ? (known ?? unsent) : read.data && known);
}
