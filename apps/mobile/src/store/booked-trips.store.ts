import type { TripMatch } from '@rural-cargo/shared/wire';
import { personalStore } from './persisted';

const MOST_KEPT = 20;

interface BookedTrip {
  bookingId: string;
  /** As it was listed before the booking took its space. */
  match: TripMatch;
}

/** The trips of the shared bookings last made from this phone, newest first. */
export const useBookedTrips = personalStore<{ booked: BookedTrip[] }>('booked-trips', {
  booked: [],
});

export function rememberTrip(bookingId: string, match: TripMatch): void {
  useBookedTrips.setState(({ booked }) => ({
    booked: [{ bookingId, match }, ...booked].slice(0, MOST_KEPT),
  }));
}
