import { DAY_MS, indiaDate, LIMITS, toKg } from '@rural-cargo/shared';
import type { NewTrip, Trip, TripChange } from '@rural-cargo/shared/wire';
import { randomUUID } from 'node:crypto';
import { lockCrew, requireReady } from '../fleet/crew.service';
import { requireFree, type Reservation } from '../fleet/reservations.service';
import { requireOperator } from '../fleet/vehicles.service';
import type { EventOf } from '../notifications/telling.service';
import { shifted } from '../platform/clock';
import type { Context, Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { changeOffering, makeOffering, toOfferingColumns, type TimedOffering } from './offering';
import { presentTrip } from './trip-view';
import {
  hoursOfTrip,
  isOpenOrFull,
  isTakingLoads,
  lockTrip,
  requireOwnTrip,
  saveTrips,
  tellOfTrip,
  tripsDuring,
} from './trips.service';
import { insertTrips, type NewTripRow, type TripRow, type TripUpdate } from './trips.sql';

export function requireNotTooFar(ctx: Context, instant: Date): void {
  if (instant > shifted(ctx.clock.now(), LIMITS.daysAhead * DAY_MS))
    throw new Refusal('time_too_far');
}

async function overlapsAnotherTrip(ctx: Context, hours: Reservation): Promise<boolean> {
  const trips = await tripsDuring(ctx, [hours.vehicleId], hours);
  return trips.some(({ id }) => id !== hours.tripId);
}

/** A trip that is already on the road may be published; one that has arrived may not. */
async function requireFreeHours(tx: Tx, hours: Reservation): Promise<void> {
  if (hours.to <= tx.clock.now()) throw new Refusal('time_in_past');
  requireNotTooFar(tx, hours.from);
  if (await overlapsAnotherTrip(tx, hours)) throw new Refusal('trip_overlap');
  await requireFree(tx, hours);
}

function tripColumns(
  offering: TimedOffering,
  driverId: string,
  departAt: Date,
): Omit<NewTripRow, 'id'> {
  return {
    ...toOfferingColumns(offering),
    driverId,
    departAt,
    arriveAt: shifted(departAt, offering.travelMs),
  };
}

export async function publishTrip(tx: Tx, userId: string, input: NewTrip): Promise<Trip> {
  const crew = await lockCrew(tx, input.vehicleId);
  requireOperator(crew.vehicle, userId);
  requireReady(tx, crew, userId);
  const offering = await makeOffering(tx, crew.vehicle, input);
  const { id = randomUUID() } = input;
  const columns = tripColumns(offering, crew.driver.user.id, new Date(input.departAt));
  await requireFreeHours(tx, hoursOfTrip({ id, ...columns }));
  const trip = found((await insertTrips(tx.db, [{ id, ...columns }]))[0]);
  tellOfTrip(tx, 'trip_published', trip);
  return presentTrip(tx, trip);
}

async function changeByHand(
  tx: Tx,
  trip: TripRow,
  change: TripUpdate,
  event: EventOf<'trip'>,
): Promise<TripRow> {
  const saved = found((await saveTrips(tx, [trip], { ...change, changedByHand: true }))[0]);
  tellOfTrip(tx, event, saved);
  return saved;
}

export async function changeTrip(
  tx: Tx,
  userId: string,
  id: string,
  change: TripChange,
): Promise<Trip> {
  const { trip, crew } = await lockTrip(tx, id);
  requireOwnTrip(trip, userId);
  if (!isTakingLoads(tx, trip)) throw new Refusal('trip_closed');
  const travelMs = trip.arriveAt.getTime() - trip.departAt.getTime();
  const offering = await changeOffering(tx, crew.vehicle, { ...trip, travelMs }, change);
  const columns = tripColumns(offering, trip.driverId, new Date(change.departAt ?? trip.departAt));
  const moved = offering.routeId !== trip.routeId || +columns.departAt !== +trip.departAt;
  if (trip.bookedGrams > 0 && (moved || offering.paisePerKg !== trip.paisePerKg))
    throw new Refusal('trip_frozen');
  if (offering.capacityGrams < trip.bookedGrams) {
    throw new Refusal('capacity_below_booked', { params: { bookedKg: toKg(trip.bookedGrams) } });
  }
  if (moved) await requireFreeHours(tx, hoursOfTrip({ id, ...columns }));
  return presentTrip(
    tx,
    await changeByHand(tx, trip, columns, moved ? 'trip_moved' : 'trip_changed'),
  );
}

export async function closeTrip(tx: Tx, userId: string, id: string): Promise<Trip> {
  const trip = requireOwnTrip((await lockTrip(tx, id)).trip, userId);
  if (trip.state !== 'open') return presentTrip(tx, trip);
  return presentTrip(tx, await changeByHand(tx, trip, { state: 'closed' }, 'trip_stopped'));
}

/** The caller holds the lock of the trip's driver. */
export async function pauseForBreakdown(tx: Tx, trip: TripRow): Promise<void> {
  if (isOpenOrFull(tx, trip)) await changeByHand(tx, trip, { brokeDown: true }, 'trip_broke_down');
  else await saveTrips(tx, [trip], { brokeDown: true });
}

/** Puts a closed trip, or one that broke down, back on sale. Only the owner says that it is mended. */
export async function putBackOnSale(tx: Tx, userId: string, id: string): Promise<Trip> {
  const trip = requireOwnTrip((await lockTrip(tx, id)).trip, userId);
  if (!isOpenOrFull(tx, trip)) throw new Refusal('trip_closed');
  if (trip.brokeDown && trip.ownerId !== userId) throw new Refusal('not_allowed');
  if (trip.state === 'open' && !trip.brokeDown) return presentTrip(tx, trip);
  if (await overlapsAnotherTrip(tx, hoursOfTrip(trip))) throw new Refusal('trip_overlap');
  const change = { state: 'open', brokeDown: false } as const;
  return presentTrip(tx, await changeByHand(tx, trip, change, 'trip_resumed'));
}

/** False if the vehicle has another trip in those hours. The caller holds the vehicle's lock. */
export async function addScheduledTrip(
  tx: Tx,
  schedule: TimedOffering & { id: string },
  driverId: string,
  departAt: Date,
): Promise<boolean> {
  const trip = { id: randomUUID(), ...tripColumns(schedule, driverId, departAt) };
  if (await overlapsAnotherTrip(tx, hoursOfTrip(trip))) return false;
  await insertTrips(tx.db, [
    { ...trip, scheduleId: schedule.id, scheduleDate: indiaDate(departAt) },
  ]);
  return true;
}

/** The same, for a date whose trip was changed by hand before its schedule took it down. */
export async function restoreScheduledTrip(
  tx: Tx,
  trip: TripRow,
  driverId: string,
  vehicleGrams: number,
): Promise<boolean> {
  if (await overlapsAnotherTrip(tx, hoursOfTrip(trip))) return false;
  const capacityGrams = Math.min(trip.capacityGrams, vehicleGrams);
  await saveTrips(tx, [trip], { state: 'open', driverId, capacityGrams });
  return true;
}
