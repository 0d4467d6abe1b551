import type { TripStatus } from '@rural-cargo/shared';
import { lockCrew, type Crew } from '../fleet/crew.service';
import { reservedAmong, type Pairing } from '../fleet/reservations.service';
import type { Context, Tx } from '../platform/context';
import { found } from '../platform/errors';
import type { Hours } from '../platform/sql';
import * as trips from './trips.sql';
import type { TripRow, TripUpdate } from './trips.sql';

export const hoursOfTrip = (trip: Pick<TripRow, 'departAt' | 'arriveAt'>): Hours => ({
  from: trip.departAt,
  to: trip.arriveAt,
});

export const freeGrams = (trip: TripRow): number => trip.capacityGrams - trip.bookedGrams;

export function tripStatus(ctx: Context, trip: TripRow): TripStatus {
  if (trip.state === 'cancelled' || trip.state === 'withdrawn') return 'cancelled';
  if (trip.state === 'closed' || ctx.clock.now() >= trip.arriveAt) {
    return trip.liveBookings > 0 ? 'departed' : 'completed';
  }
  return freeGrams(trip) > 0 ? 'open' : 'full';
}

export function isTakingLoads(ctx: Context, trip: TripRow): boolean {
  return ['open', 'full'].includes(tripStatus(ctx, trip));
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

export function changeLoad(tx: Tx, tripId: string, grams: number, bookings: 1 | -1): Promise<void> {
  return trips.addToLoad(tx.db, tripId, grams, bookings);
}

/** Gives a test of whether a fixed hire or a booked trip holds a vehicle or its driver then. */
export async function busyTest(
  ctx: Context,
  among: Pairing[],
  hours: Hours,
): Promise<(pairing: Pairing) => boolean> {
  const held = [
    ...(await reservedAmong(ctx, among, hours)),
    ...(await trips.selectLoaded(ctx.db, among, hours)),
  ];
  const ids = new Set(held.flatMap(({ vehicleId, driverId }) => [vehicleId, driverId]));
  return ({ vehicleId, driverId }) => ids.has(vehicleId) || ids.has(driverId);
}
