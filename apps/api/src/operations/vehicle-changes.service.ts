import { toKg } from '@rural-cargo/shared';
import type { Vehicle, VehicleChange } from '@rural-cargo/shared/wire';
import { liveBookings } from '../bookings/bookings.service';
import { settleOffers } from '../bookings/offer-changes.service';
import { lockCrew } from '../fleet/crew.service';
import {
  presentVehicle,
  presetRatesOf,
  requireOperator,
  saveVehicle,
  toVehicleBrief,
  toVehicleColumns,
  type VehicleRow,
} from '../fleet/vehicles.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { refreshSchedules } from '../schedules/generation.service';
import { removeSchedulesOf } from '../schedules/schedules.service';
import { saveTrips, upcomingTrips } from '../trips/trips.service';

export async function lockOwnVehicle(tx: Tx, ownerId: string, id: string): Promise<VehicleRow> {
  const vehicle = requireOperator((await lockCrew(tx, id)).vehicle, ownerId);
  if (vehicle.ownerId !== ownerId) throw new Refusal('not_allowed');
  return vehicle;
}

export async function withdrawOffersOf(tx: Tx, vehicle: VehicleRow): Promise<void> {
  await settleOffers(tx, { by: 'vehicleId', ids: [vehicle.id] }, 'withdrawn');
}

/** Refused while the vehicle has bookings. Otherwise its empty trips and its offers go. */
export async function standDown(tx: Tx, vehicle: VehicleRow): Promise<void> {
  if ((await liveBookings(tx, 'vehicleId', vehicle.id)).length > 0)
    throw new Refusal('vehicle_has_bookings');
  const trips = await upcomingTrips(tx, vehicle.id);
  const empty = trips.filter(({ bookedGrams }) => bookedGrams === 0);
  await saveTrips(
    tx,
    empty.filter(({ scheduleId }) => scheduleId),
    { state: 'withdrawn' },
  );
  await saveTrips(
    tx,
    empty.filter(({ scheduleId }) => !scheduleId),
    { state: 'cancelled' },
  );
  await saveTrips(
    tx,
    trips.filter(({ bookedGrams }) => bookedGrams > 0),
    { state: 'closed' },
  );
  await withdrawOffersOf(tx, vehicle);
}

/** A trip never offers more than its vehicle carries. */
async function shrinkTrips(tx: Tx, { id, capacityGrams }: VehicleRow): Promise<void> {
  const trips = await upcomingTrips(tx, id);
  const jobs = await liveBookings(tx, 'vehicleId', id);
  const heaviest = Math.max(
    0,
    ...trips.map((trip) => trip.bookedGrams),
    ...jobs.map((job) => job.weightGrams),
  );
  if (heaviest > capacityGrams)
    throw new Refusal('capacity_below_booked', { params: { bookedKg: toKg(heaviest) } });
  await saveTrips(
    tx,
    trips.filter((trip) => trip.capacityGrams > capacityGrams),
    { capacityGrams },
  );
}

export async function changeVehicle(
  tx: Tx,
  ownerId: string,
  id: string,
  change: VehicleChange,
): Promise<Vehicle> {
  const before = await lockOwnVehicle(tx, ownerId, id);
  const columns = toVehicleColumns({
    ...toVehicleBrief(before),
    ...presetRatesOf(before),
    ...change,
  });
  const after = await saveVehicle(tx, before, { ...columns, active: change.active });
  const shrank = after.capacityGrams < before.capacityGrams;
  if (shrank) await shrinkTrips(tx, after);
  if (shrank || !after.active || after.type !== before.type) await withdrawOffersOf(tx, after);
  await refreshSchedules(tx, id);
  return presentVehicle(tx, after, ownerId);
}

export async function deleteVehicle(tx: Tx, ownerId: string, id: string): Promise<void> {
  const vehicle = await lockOwnVehicle(tx, ownerId, id);
  await standDown(tx, vehicle);
  await removeSchedulesOf(tx, id);
  await saveVehicle(tx, vehicle, {
    deletedAt: tx.clock.now(),
    active: false,
    driverId: null,
    invitedPhone: null,
  });
}
