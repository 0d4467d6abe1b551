import { toKg } from '@rural-cargo/shared';
import type { Page, Trip, TripListQuery } from '@rural-cargo/shared/wire';
import { usersById } from '../auth/users.service';
import { obstacleTo } from '../fleet/crew.service';
import { driversById } from '../fleet/drivers.service';
import { areBusy } from '../fleet/reservations.service';
import { vehiclesById } from '../fleet/vehicles.service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { mapPage } from '../platform/paging';
import { follow } from '../platform/rows';
import { polylineOf } from '../roads/roads.service';
import { presentOffering } from './offering';
import { freeGrams, hoursOfTrip, isOpenOrFull, tripStatus } from './trips.service';
import { pageTrips, type TripRow } from './trips.sql';

export async function presentTrips(ctx: Context, rows: TripRow[]): Promise<Trip[]> {
  const unfinished = rows.filter((row) => isOpenOrFull(ctx, row));
  const [busy, vehicles, drivers, users] = await Promise.all([
    areBusy(ctx, unfinished.map(hoursOfTrip)),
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
    if (!unfinished.includes(row)) return undefined;
    if (row.brokeDown) return 'breakdown';
    if (row.state === 'closed') return 'loads_stopped';
    const driver = { user: follow(users, row.driverId), profile: follow(drivers, row.driverId) };
    const crew = {
      vehicle: follow(vehicles, row.vehicleId),
      owner: follow(users, row.ownerId),
      driver,
    };
    return obstacleTo(ctx, crew) ?? (busy[unfinished.indexOf(row)] ? 'vehicle_busy' : undefined);
  };
  return rows.map((row) => ({
    id: row.id,
    ...presentOffering(row, follow(vehicles, row.vehicleId)),
    driverId: row.driverId,
    ownerId: row.ownerId,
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
