import { DAY_MS, indiaDate, LIMITS, toKg } from '@rural-cargo/shared';
import type { NewTrip, Trip, TripChange } from '@rural-cargo/shared/wire';
import { randomUUID } from 'node:crypto';
import { lockCrew, requireReady } from '../fleet/crew.service';
import { reservedAmong, type Pairing } from '../fleet/reservations.service';
import { requireOperator } from '../fleet/vehicles.service';
import { shifted } from '../platform/clock';
import type { Context, Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import type { Hours } from '../platform/sql';
import { changeOffering, makeOffering, toOfferingColumns, type TimedOffering } from './offering';
import { presentTrip } from './trip-view';
import {
  hoursOfTrip,
  isTakingLoads,
  lockTrip,
  requireOwnTrip,
  saveTrips,
  tripsDuring,
} from './trips.service';
import { insertTrips, selectScheduledDates, type NewTripRow } from './trips.sql';

export function requireNotTooFar(ctx: Context, instant: Date): void {
  if (instant > shifted(ctx.clock.now(), LIMITS.daysAhead * DAY_MS))
    throw new Refusal('time_too_far');
}

/** A trip that is already on the road may be published; one that has arrived may not. */
async function requireFreeHours(
  tx: Tx,
  pairing: Pairing,
  hours: Hours,
  tripId: string,
): Promise<void> {
  if (hours.to <= tx.clock.now()) throw new Refusal('time_in_past');
  requireNotTooFar(tx, hours.from);
  const others = await tripsDuring(tx, [pairing.vehicleId], hours);
  if (others.some(({ id }) => id !== tripId)) throw new Refusal('trip_overlap');
  if ((await reservedAmong(tx, [pairing], hours)).length > 0) throw new Refusal('vehicle_busy');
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
  await requireFreeHours(tx, columns, hoursOfTrip(columns), id);
  const [trip] = await insertTrips(tx.db, [{ id, ...columns }]);
  return presentTrip(tx, found(trip));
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
  if (moved) await requireFreeHours(tx, trip, hoursOfTrip(columns), id);
  const [saved] = await saveTrips(tx, [trip], columns);
  return presentTrip(tx, found(saved));
}

export async function closeTrip(tx: Tx, userId: string, id: string): Promise<Trip> {
  const trip = requireOwnTrip((await lockTrip(tx, id)).trip, userId);
  const [closed] = await saveTrips(tx, trip.state === 'open' ? [trip] : [], { state: 'closed' });
  return presentTrip(tx, closed ?? trip);
}

/** The dates on which a schedule already has a trip, or had one cancelled by hand. */
export async function datesTaken(ctx: Context, scheduleId: string): Promise<Set<string | null>> {
  return new Set(await selectScheduledDates(ctx.db, scheduleId, indiaDate(ctx.clock.now())));
}

/** False if the vehicle has another trip in those hours. The caller holds the vehicle's lock. */
export async function addScheduledTrip(
  tx: Tx,
  schedule: TimedOffering & { id: string },
  driverId: string,
  departAt: Date,
): Promise<boolean> {
  const columns = tripColumns(schedule, driverId, departAt);
  const others = await tripsDuring(tx, [schedule.vehicleId], hoursOfTrip(columns));
  if (others.length > 0) return false;
  const origin = { scheduleId: schedule.id, scheduleDate: indiaDate(departAt) };
  await insertTrips(tx.db, [{ id: randomUUID(), ...columns, ...origin }]);
  return true;
}
