import { hasEnded } from '@rural-cargo/shared';
import type { Booking, Trip } from '@rural-cargo/shared/wire';
import type { BookingFilter, TripFilter } from './keys';

export function bookingFits(
  booking: Booking,
  { as, when, hireType }: BookingFilter,
  userId: string,
): boolean {
  if (hireType && booking.hireType !== hireType) return false;
  if (when && hasEnded(booking.status) !== (when === 'past')) return false;
  if (as === 'customer') return booking.customerId === userId;
  return as !== 'driver' || booking.driverId === userId;
}

export function tripFits(
  trip: Trip,
  { as, when, scheduleId }: TripFilter,
  userId: string,
): boolean {
  const ended = trip.status === 'completed' || trip.status === 'cancelled';
  if (when && ended !== (when === 'past')) return false;
  if (scheduleId && trip.scheduleId !== scheduleId) return false;
  return as !== 'driver' || trip.driverId === userId;
}

/** Soonest first for what is to come, latest first for what is past, as the API orders them. */
export function inListOrder<Item>(
  items: Item[],
  when: BookingFilter['when'],
  timeOf: (item: Item) => string,
): Item[] {
  const sign = when === 'past' ? -1 : 1;
  return [...items].sort((a, b) => sign * (Date.parse(timeOf(a)) - Date.parse(timeOf(b))));
}
