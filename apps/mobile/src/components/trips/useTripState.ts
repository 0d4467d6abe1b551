import { useServerNow } from '../../hooks/useServerNow';
import type { TripView } from '../../offline/views';
import { tripStateAt, type TripState } from './trip-state';

export function useTripState(trip: TripView): TripState {
  return tripStateAt(trip, useServerNow());
}
