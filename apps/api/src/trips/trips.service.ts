import { indiaDate, indiaTime, shortDate, type TripStatus } from '@rural-cargo/shared';
import { lockCrew, type Crew } from '../fleet/crew.service';
import { freeReservation, reserve, type Reservation } from '../fleet/reservations.service';
import { tell, type EventOf } from '../notifications/telling.service';
import type { Context, Tx } from '../platform/context';
import { found } from '../platform/errors';
import type { Hours } from '../platform/sql';
import * as trips from './trips.sql';
import type { TripRow, TripUpdate } from './trips.sql';

export type { TripRow };

export function hoursOfTrip(
  trip: Pick<TripRow, 'id' | 'vehicleId' | 'driverId' | 'departAt' | 'arriveAt'>,
): Reservation {
  const { id: tripId, vehicleId, driverId, departAt: from, arriveAt: to } = trip;
  return { tripId, vehicleId, driverId, from, to };
}

export const freeGrams = (trip: TripRow): number => trip.capacityGrams - trip.bookedGrams;

/** Closing a trip says that it has left only once its time has come, or its loads are delivered. */
function hasLeft(ctx: Context, trip: TripRow): boolean {
  if (trip.state !== 'closed') return ctx.clock.now() >= trip.arriveAt;
  return ctx.clock.now() >= trip.departAt || (trip.bookedGrams > 0 && trip.liveBookings === 0);
}

export function tripStatus(ctx: Context, trip: TripRow): TripStatus {
  if (trip.state === 'cancelled' || trip.state === 'withdrawn') return 'cancelled';
  if (hasLeft(ctx, trip)) return trip.liveBookings > 0 ? 'departed' : 'completed';
  return freeGrams(trip) > 0 ? 'open' : 'full';
}

/** It may still be paused. */
export function isOpenOrFull(ctx: Context, trip: TripRow): boolean {
  return ['open', 'full'].includes(tripStatus(ctx, trip));
}

export function isTakingLoads(ctx: Context, trip: TripRow): boolean {
  return trip.state === 'open' && isOpenOrFull(ctx, trip);
}

export function tellOfTrip(tx: Tx, event: EventOf<'trip'>, trip: TripRow): void {
  const subject = `${shortDate(indiaDate(trip.departAt))} ${indiaTime(trip.departAt)}`;
  tell(tx, event, { driver: trip.driverId, owner: trip.ownerId }, { subject, tripId: trip.id });
}

export async function getTrip(ctx: Context, id: string): Promise<TripRow> {
  return found(await trips.selectTrip(ctx.db, id));
}

export function requireOwnTrip(trip: TripRow, userId: string): TripRow {
  return found([trip.ownerId, trip.driverId].includes(userId) && trip);
}

export async function lockTrip(tx: Tx, id: string): Promise<{ trip: TripRow; crew: Crew }> {
  const crew = await lockCrew(tx, (await getTrip(tx, id)).vehicleId);
  return { crew, trip: found(await trips.selectTrip(tx.db, id, true)) };
}

export function tripsDuring(ctx: Context, vehicleIds: string[], hours: Hours): Promise<TripRow[]> {
  return trips.selectRunning(ctx.db, vehicleIds, hours);
}

export function upcomingTrips(ctx: Context, vehicleId: string): Promise<TripRow[]> {
  return trips.selectUpcoming(ctx.db, vehicleId, ctx.clock.now());
}

export function saveTrips(tx: Tx, rows: TripRow[], change: TripUpdate): Promise<TripRow[]> {
  return trips.updateTrips(
    tx.db,
    rows.map(({ id }) => id),
    change,
  );
}

export function scheduledTrips(ctx: Context, scheduleId: string): Promise<TripRow[]> {
  return trips.selectScheduled(ctx.db, scheduleId, ctx.clock.now());
}

/** Reserves the hours, which takes the vehicle's and the driver's other trips off sale for them. */
export async function holdHours(tx: Tx, work: Reservation): Promise<void> {
  await reserve(tx, work);
  for (const trip of await trips.selectOpenDuring(tx.db, work, tx.clock.now())) {
    if (trip.id !== work.tripId) tellOfTrip(tx, 'trip_blocked', trip);
  }
}

export async function addLoad(tx: Tx, tripId: string, grams: number): Promise<TripRow> {
  const trip = found((await trips.addToLoad(tx.db, tripId, grams, 1))[0]);
  if (trip.liveBookings === 1) await holdHours(tx, hoursOfTrip(trip));
  return trip;
}

export async function endLoad(tx: Tx, tripId: string, freedGrams: number): Promise<TripRow> {
  const trip = found((await trips.addToLoad(tx.db, tripId, -freedGrams, -1))[0]);
  if (trip.liveBookings === 0) await freeReservation(tx, { tripId });
  return trip;
}
