import { canCancel, nextStage } from '@rural-cargo/shared';
import type { RunSheet, Trip, TripStageChange } from '@rural-cargo/shared/wire';
import { isParty } from '../bookings/booking-rules';
import { presentBookings } from '../bookings/booking-view';
import { bookingsOnTrip } from '../bookings/bookings.service';
import { releaseBooking } from '../bookings/cancellation.service';
import { advanceStage } from '../bookings/stages.service';
import type { Context, Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { presentTrip, presentTrips } from '../trips/trip-view';
import { getTrip, lockTrip, requireOwnTrip, saveTrips } from '../trips/trips.service';

export async function runSheet(ctx: Context, userId: string, tripId: string): Promise<RunSheet> {
  const [row, loads] = await Promise.all([getTrip(ctx, tripId), bookingsOnTrip(ctx, tripId)]);
  const own = loads.filter((booking) => isParty(booking, userId));
  // After a swap on the road, the new driver has loads on a trip that is still the old one's.
  if (!own.some(({ driverId }) => driverId === userId)) requireOwnTrip(row, userId);
  const [[trip], bookings] = await Promise.all([
    presentTrips(ctx, [row]),
    presentBookings(ctx, own, userId),
  ]);
  return { trip: found(trip), bookings };
}

/** Loads that are not at the stage before are left alone: one may have been cancelled meanwhile. */
export async function advanceTrip(
  tx: Tx,
  userId: string,
  tripId: string,
  change: TripStageChange,
  at: Date,
): Promise<RunSheet> {
  const { trip } = await lockTrip(tx, tripId);
  const { bookingIds, ...step } = change;
  const driven = (await bookingsOnTrip(tx, tripId)).filter(({ driverId }) => driverId === userId);
  if (driven.length === 0 && requireOwnTrip(trip, userId).driverId !== userId)
    throw new Refusal('not_allowed');
  for (const { id, status } of driven) {
    if (nextStage(status) === step.stage && (bookingIds?.includes(id) ?? true))
      await advanceStage(tx, userId, id, step, at);
  }
  return runSheet(tx, userId, tripId);
}

export async function cancelTrip(tx: Tx, userId: string, tripId: string): Promise<Trip> {
  const trip = requireOwnTrip((await lockTrip(tx, tripId)).trip, userId);
  const loads = (await bookingsOnTrip(tx, tripId)).filter(({ status }) => status !== 'cancelled');
  if (!loads.every(({ status }) => canCancel(status))) throw new Refusal('trip_has_pickups');
  for (const { id } of loads) await releaseBooking(tx, userId, id, 'trip_cancelled');
  const [cancelled] = await saveTrips(tx, trip.state === 'withdrawn' ? [] : [trip], {
    state: 'cancelled',
  });
  return presentTrip(tx, cancelled ?? trip);
}
