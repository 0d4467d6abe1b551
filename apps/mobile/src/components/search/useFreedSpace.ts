import { indiaDate } from '@rural-cargo/shared';
import { distanceKm } from '@rural-cargo/shared/geo';
import type { TripMatch } from '@rural-cargo/shared/wire';
import { useBookingViews } from '../../hooks/useViewer';
import type { TripSearch } from '../../offline/cache/queries';
import type { BookingView } from '../../offline/views';
import { useBookedTrips } from '../../store/booked-trips.store';

function freesSpaceFor({ pickup, drop, date }: TripSearch, booking: BookingView): boolean {
  return (
    booking.status === 'confirmed' &&
    booking.expectedStatus === 'cancelled' &&
    indiaDate(Date.parse(booking.pickupAt)) === date &&
    distanceKm(booking.pickup, pickup) + distanceKm(booking.drop, drop) === 0
  );
}

/**
 * The matches, with the trips on which her unsent cancellations will free space. The server still
 * counts that space as taken, but hears of a cancellation before any booking that follows it.
 */
export function useFreedSpace(
  search: TripSearch | null,
  found: TripMatch[] | undefined,
): TripMatch[] | undefined {
  const { booked } = useBookedTrips();
  const bookings = useBookingViews(booked.map(({ bookingId }) => bookingId));
  const freeing = bookings.filter((booking) => search && freesSpaceFor(search, booking));
  const freed = booked.filter(({ bookingId }) => freeing.some(({ id }) => id === bookingId));
  if (freed.length === 0) return found;
  const roomiestLast = [...(found ?? []), ...freed.map(({ match }) => match)].sort(
    (a, b) => a.freeKg - b.freeKg,
  );
  const matches = [...new Map(roomiestLast.map((match) => [match.id, match])).values()];
  return matches.sort((a, b) => Date.parse(a.departAt) - Date.parse(b.departAt));
}
