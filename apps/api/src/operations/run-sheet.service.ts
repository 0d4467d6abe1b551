import { canCancel, nextStage } from '@rural-cargo/shared';
import type { RunSheet, Trip, TripStageChange } from '@rural-cargo/shared/wire';
import { isParty } from '../bookings/booking-rules';
import { presentBookings } from '../bookings/booking-view';
import { bookingsOnTrip } from '../bookings/bookings.service';
import { recordRepair } from '../bookings/breakdown.service';
import { releaseBooking } from '../bookings/cancellation.service';
import { advanceStage } from '../bookings/stages.service';
import type { Context, Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { putBackOnSale } from '../trips/publishing.service';
import { presentTrip, presentTrips } from '../trips/trip-view';
import {
  getTrip,
  lockTrip,
  requireOwnTrip,
  saveTrips,
  tellOfTrip,
  tripStatus,
} from '../trips/trips.service';

export async function runSheet(ctx: Context, userId: string, tripId: string): Promise<RunSheet> {
  const [row, loads] = await Promise.all([getTrip(ctx, tripId), bookingsOnTrip(ctx, tripId)]);
  const own = loads.filter((booking) => isParty(booking, userId));
  // After a swap, the old driver still sees the loads that he delivered.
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
  const due = driven.filter(
    ({ id, status }) => nextStage(status) === step.stage && (bookingIds?.includes(id) ?? true),
  );
  const drops = new Set(due.map(({ dropOff }) => `${dropOff.lat},${dropOff.lng}`));
  if (step.stage === 'arrived' && !bookingIds && drops.size > 1) throw new Refusal('drops_differ');
  for (const { id } of due) await advanceStage(tx, userId, id, step, at);
  return runSheet(tx, userId, tripId);
}

export async function resumeTrip(tx: Tx, userId: string, tripId: string): Promise<Trip> {
  const trip = await putBackOnSale(tx, userId, tripId);
  await recordRepair(tx, tripId);
  return trip;
}

export async function cancelTrip(tx: Tx, userId: string, tripId: string): Promise<Trip> {
  const trip = requireOwnTrip((await lockTrip(tx, tripId)).trip, userId);
  const loads = (await bookingsOnTrip(tx, tripId)).filter(({ status }) => status !== 'cancelled');
  if (!loads.every(({ status }) => canCancel(status))) throw new Refusal('trip_has_pickups');
  if (tripStatus(tx, trip) === 'cancelled') return presentTrip(tx, trip);
  // Before the loads go, so that its schedule does not make the date again.
  await saveTrips(tx, [trip], { state: 'cancelled' });
  for (const { id } of loads) await releaseBooking(tx, userId, id, 'trip_cancelled');
  tellOfTrip(tx, 'trip_cancelled', trip);
  return presentTrip(tx, await getTrip(tx, tripId));
}
