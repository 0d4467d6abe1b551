import { DAY_MS, indiaDate, indiaInstant } from '@rural-cargo/shared';
import type { Page, VehicleDay } from '@rural-cargo/shared/wire';
import { presentBookings } from '../bookings/booking-view';
import { fixedJobsDuring } from '../bookings/bookings.service';
import { toAllowance } from '../fleet/allowance.service';
import { driversById } from '../fleet/drivers.service';
import { ownedVehicles, presentVehicles } from '../fleet/vehicles.service';
import { shifted } from '../platform/clock';
import type { Context } from '../platform/context';
import { mapPage } from '../platform/paging';
import { follow, present } from '../platform/rows';
import { presentTrips } from '../trips/trip-view';
import { tripsDuring } from '../trips/trips.service';

export function ownerDay(
  ctx: Context,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<VehicleDay>> {
  const from = indiaInstant(indiaDate(ctx.clock.now()));
  const today = { from, to: shifted(from, DAY_MS) };
  return mapPage(ownedVehicles(ctx, ownerId, cursor), async (rows) => {
    const ids = rows.map(({ id }) => id);
    const [vehicles, drivers, trips, jobs] = await Promise.all([
      presentVehicles(ctx, rows, ownerId),
      driversById(ctx, present(rows.map(({ driverId }) => driverId))),
      tripsDuring(ctx, ids, today).then((found) => presentTrips(ctx, found)),
      fixedJobsDuring(ctx, ids, today).then((found) => presentBookings(ctx, found, ownerId)),
    ]);
    return vehicles.map((vehicle) => ({
      vehicle,
      allowance: vehicle.driverId ? toAllowance(ctx, follow(drivers, vehicle.driverId)) : null,
      trips: trips.filter(({ vehicleId }) => vehicleId === vehicle.id),
      jobs: jobs.filter(({ vehicleId }) => vehicleId === vehicle.id),
    }));
  });
}
