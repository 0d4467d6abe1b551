import { toKg } from '@rural-cargo/shared';
import type { Page, Trip, TripListQuery } from '@rural-cargo/shared/wire';
import { usersById } from '../auth/users.service';
import { obstacleTo } from '../fleet/crew.service';
import { driversById } from '../fleet/drivers.service';
import { vehiclesById } from '../fleet/vehicles.service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { mapPage } from '../platform/paging';
import { follow } from '../platform/rows';
import { polylineOf } from '../roads/roads.service';
import { presentOffering } from './offering';
import { freeGrams, tripStatus } from './trips.service';
import { pageTrips, type TripRow } from './trips.sql';

export async function presentTrips(ctx: Context, rows: TripRow[]): Promise<Trip[]> {
  const [vehicles, drivers, users] = await Promise.all([
    vehiclesById(
      ctx,
      rows.map(({ vehicleId }) => vehicleId),
    ),
    driversById(
      ctx,
      rows.map(({ driverId }) => driverId),
    ),
    usersById(
      ctx,
      rows.flatMap(({ ownerId, driverId }) => [ownerId, driverId]),
    ),
  ]);
  const pausedBy = (row: TripRow): Trip['pausedBy'] => {
    if (tripStatus(ctx, row) !== 'open') return undefined;
    const driver = { user: follow(users, row.driverId), profile: follow(drivers, row.driverId) };
    const crew = {
      vehicle: follow(vehicles, row.vehicleId),
      owner: follow(users, row.ownerId),
      driver,
    };
    return obstacleTo(ctx, crew) ?? undefined;
  };
  return rows.map((row) => ({
    id: row.id,
    ...presentOffering(row, follow(vehicles, row.vehicleId)),
    driverId: row.driverId,
    departAt: row.departAt.toISOString(),
    arriveAt: row.arriveAt.toISOString(),
    bookedKg: toKg(row.bookedGrams),
    freeKg: toKg(freeGrams(row)),
    liveBookings: row.liveBookings,
    scheduleId: row.scheduleId,
    status: tripStatus(ctx, row),
    pausedBy: pausedBy(row),
  }));
}

export async function presentTrip(ctx: Context, row: TripRow): Promise<Trip> {
  const [trip] = await presentTrips(ctx, [row]);
  return { ...found(trip), routePolyline: await polylineOf(ctx, row.routeId) };
}

export function listTrips(ctx: Context, userId: string, query: TripListQuery): Promise<Page<Trip>> {
  return mapPage(pageTrips(ctx.db, userId, query, ctx.clock.now()), (rows) =>
    presentTrips(ctx, rows),
  );
}
