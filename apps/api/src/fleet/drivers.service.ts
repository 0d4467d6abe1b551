import { distanceKm, type LatLng } from '@rural-cargo/shared/geo';
import type { DriverChange, DriverContact, Rating } from '@rural-cargo/shared/wire';
import { toContact, type UserRow } from '../auth/users.service';
import type { Context, Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { byId } from '../platform/rows';
import { boxAround } from '../platform/sql';
import * as drivers from './drivers.sql';
import type { DriverRow, PositionRow } from './drivers.sql';

export type { DriverRow, PositionRow };

export async function driversById(ctx: Context, ids: string[]): Promise<Map<string, DriverRow>> {
  return byId(await drivers.selectDrivers(ctx.db, ids));
}

/** A person's driver record is made when it is first needed. */
export async function getDriver(ctx: Context, id: string): Promise<DriverRow> {
  const [driver] = await drivers.selectDrivers(ctx.db, [id]);
  return driver ?? drivers.insertDriver(ctx.db, id).then(() => getDriver(ctx, id));
}

/** All changes to one driver's work take turns on this lock. */
export async function lockDriver(tx: Tx, id: string): Promise<DriverRow> {
  const driver = await drivers.lockDriverRow(tx.db, id);
  return driver ?? drivers.insertDriver(tx.db, id).then(() => lockDriver(tx, id));
}

export function baseOf({
  baseLat,
  baseLng,
}: Pick<DriverRow, 'baseLat' | 'baseLng'>): LatLng | null {
  return baseLat === null || baseLng === null ? null : { lat: baseLat, lng: baseLng };
}

export function kmFromBase(driver: DriverRow, point: LatLng): number | null {
  const base = baseOf(driver);
  return base && distanceKm(base, point);
}

export function covers(driver: DriverRow, point: LatLng): boolean {
  return driver.available && (kmFromBase(driver, point) ?? Infinity) <= driver.coverageKm;
}

export async function driversCovering(ctx: Context, point: LatLng): Promise<DriverRow[]> {
  const around = await drivers.selectDriversAround(ctx.db, point);
  return around.filter((driver) => covers(driver, point));
}

export async function changeDriver(tx: Tx, id: string, change: DriverChange): Promise<void> {
  const before = await lockDriver(tx, id);
  const after = { ...before, ...change };
  const base = baseOf(after);
  if (after.available && !base) throw new Refusal('base_required');
  await drivers.updateDriver(tx.db, id, {
    ...change,
    baseLabel: change.baseLabel ?? (change.baseLat === undefined ? before.baseLabel : null),
    reach: base && boxAround(base, after.coverageKm),
  });
}

export function ratingOf({ ratingSum, ratingCount }: DriverRow): Rating | null {
  if (ratingCount === 0) return null;
  return { mean: Math.round((ratingSum / ratingCount) * 100) / 100, count: ratingCount };
}

export function toDriverContact(
  user: UserRow,
  driver: DriverRow,
  withPhone: boolean,
): DriverContact {
  return { ...toContact(user, withPhone), rating: ratingOf(driver) };
}

export async function addRating(tx: Tx, driverId: string, stars: number): Promise<void> {
  await drivers.addToCounts(tx.db, driverId, { stars });
}

export function savePosition(ctx: Context, position: PositionRow): Promise<boolean> {
  return drivers.upsertPosition(ctx.db, position);
}

export async function positionsOf(
  ctx: Context,
  driverIds: string[],
): Promise<Map<string, PositionRow>> {
  return byId(await drivers.selectPositions(ctx.db, driverIds));
}
