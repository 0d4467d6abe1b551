import type { TripStatus } from '@rural-cargo/shared';
import type { Trip } from '@rural-cargo/shared/wire';
import type { TripView } from '../../offline/views';
import { stopsForGood } from '../../offline/views/stopped-trip';

export interface TripState {
  status: TripStatus;
  pausedBy: Trip['pausedBy'];
  /** It is still ahead and does not wait to be resumed, so it can be edited or stopped. */
  changeable: boolean;
  /** A farmer's search finds it. */
  onSale: boolean;
}

const isAhead = (status: TripStatus): boolean => status === 'open' || status === 'full';

/** A saved trip departs on time even when the phone has not heard so. */
export function tripStateAt(trip: TripView, now: number): TripState {
  const stopped = trip.pausedBy === 'loads_stopped';
  const hasGone = stopped ? stopsForGood(trip, now) : now >= Date.parse(trip.arriveAt);
  const gone = trip.liveBookings > 0 ? 'departed' : 'completed';
  const ahead = isAhead(trip.expectedStatus) && !hasGone;
  return {
    status: isAhead(trip.status) && hasGone ? gone : trip.status,
    pausedBy: ahead ? trip.pausedBy : undefined,
    changeable: ahead && !stopped && trip.pausedBy !== 'breakdown',
    onSale: ahead && !trip.pausedBy && trip.freeKg > 0,
  };
}

/** A load that has been delivered still holds the route, time and rate that it was booked at. */
export function isFrozen({ bookedKg }: Trip): boolean {
  return bookedKg > 0;
}

/** A driver who was swapped out can still read the trip, but no longer change it. */
export function runsTrip({ driverId, ownerId }: Trip, userId: string): boolean {
  return driverId === userId || ownerId === userId;
}

export function mayResume(trip: TripView, userId: string, now: number): boolean {
  const { pausedBy } = tripStateAt(trip, now);
  if (pausedBy === 'breakdown') return trip.ownerId === userId;
  return pausedBy === 'loads_stopped' && runsTrip(trip, userId);
}

/** Until it is sent, farmers can still book. */
export function isBeingStopped({ pending }: TripView): boolean {
  return pending.some(({ type }) => type === 'closeTrip');
}
