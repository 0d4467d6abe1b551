import { useMemo } from 'react';
import { queries } from '../offline/cache/queries';
import type { BookingView, TripView } from '../offline/views';
import { useRead, withData, type Read } from './useRead';
import { useUnsent } from './useUnsent';
import { useUserData } from './useUserData';
import { useBookingViews, useTripViews } from './useViewer';

interface RunSheetView {
  trip: TripView;
  /** In the order of their pickups along the route. */
  bookings: BookingView[];
}

export function useRunSheet(tripId: string): Read<RunSheetView> {
  const { cache } = useUserData();
  const unsent = useUnsent('trip', tripId);
  const read = useRead(unsent ? null : queries.runSheet(cache, tripId));
  const [trip = unsent] = useTripViews([tripId]);
  const bookings = useBookingViews(read.data);
  // A trip that has no loads needs no stored sheet to open offline.
  const isWhole =
    read.data !== undefined || (trip?.bookedKg === 0 && read.error?.code !== 'not_found');
  const data = useMemo(
    () => (trip && isWhole ? { trip, bookings } : undefined),
    [trip, isWhole, bookings],
  );
  return withData(read, data);
}
