import { toKg } from '@rural-cargo/shared';
import type { Vehicle, VehicleChange } from '@rural-cargo/shared/wire';
import { isDeepStrictEqual } from 'node:util';
import { liveBookings } from '../bookings/bookings.service';
import { reconfirmVehicle } from '../bookings/confirmation.service';
import { withdrawOffers } from '../bookings/offer-changes.service';
import { lockCrew } from '../fleet/crew.service';
import {
  presentVehicle,
  presetRatesOf,
  requireOperator,
  saveVehicle,
  tellOfVehicle,
  toVehicleBrief,
  toVehicleColumns,
  type VehicleRow,
} from '../fleet/vehicles.service';
import { declineRequestsFor } from '../hiring/driver-requests.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { groupBy } from '../platform/rows';
import { refreshSchedules } from '../schedules/generation.service';
import { removeSchedulesOf } from '../schedules/schedules.service';
import { saveTrips, upcomingTrips } from '../trips/trips.service';
import { withdrawInvitation } from './invitations.service';

type Cause = 'vehicle_changed' | 'driver_changed';

export async function lockOwnVehicle(tx: Tx, ownerId: string, id: string): Promise<VehicleRow> {
  const vehicle = requireOperator((await lockCrew(tx, id)).vehicle, ownerId);
  if (vehicle.ownerId !== ownerId) throw new Refusal('not_allowed');
  return vehicle;
}

export function withdrawOffersOf(tx: Tx, vehicle: VehicleRow, cause: Cause): Promise<void> {
  return withdrawOffers(tx, { by: 'vehicleId', ids: [vehicle.id] }, cause);
}

/** Refused while the vehicle has bookings. Otherwise its empty trips and its offers go. */
export async function standDown(tx: Tx, vehicle: VehicleRow, cause: Cause): Promise<void> {
  if ((await liveBookings(tx, 'vehicleId', vehicle.id)).length > 0)
    throw new Refusal('vehicle_has_bookings');
  const trips = await upcomingTrips(tx, vehicle.id);
  const byNextState = groupBy(trips, ({ bookedGrams, scheduleId, state }) => {
    if (bookedGrams > 0) return 'closed';
    return scheduleId && state === 'open' ? 'withdrawn' : 'cancelled';
  });
  for (const [state, some] of byNextState) await saveTrips(tx, some, { state });
  await declineRequestsFor(tx, vehicle);
  await withdrawOffersOf(tx, vehicle, cause);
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

async function tellOfChange(tx: Tx, before: VehicleRow, after: VehicleRow): Promise<void> {
  if (after.active !== before.active) {
    tellOfVehicle(tx, after.active ? 'vehicle_on_road' : 'vehicle_off_road', after);
  }
  if (!isDeepStrictEqual(after, { ...before, active: after.active }))
    tellOfVehicle(tx, 'vehicle_edited', after);
  if (after.regNo === before.regNo && after.type === before.type) return;
  for (const booking of await liveBookings(tx, 'vehicleId', after.id))
    await reconfirmVehicle(tx, booking);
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
  if (!after.active) await declineRequestsFor(tx, after);
  if (shrank || !after.active || after.type !== before.type)
    await withdrawOffersOf(tx, after, 'vehicle_changed');
  await refreshSchedules(tx, id);
  await tellOfChange(tx, before, after);
  return presentVehicle(tx, after, ownerId);
}

export async function deleteVehicle(tx: Tx, ownerId: string, id: string): Promise<void> {
  const vehicle = await lockOwnVehicle(tx, ownerId, id);
  await standDown(tx, vehicle, 'vehicle_changed');
  await withdrawInvitation(tx, vehicle);
  tellOfVehicle(tx, 'vehicle_deleted', vehicle);
  await removeSchedulesOf(tx, id);
  await saveVehicle(tx, vehicle, {
    deletedAt: tx.clock.now(),
    active: false,
    driverId: null,
    invitedPhone: null,
  });
}
