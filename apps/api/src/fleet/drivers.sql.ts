import type { LatLng } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';
import { sql, type Generated, type Selectable, type UpdateObject } from 'kysely';
import type { Db, Tables } from '../platform/database';
import { anyOf, type Json } from '../platform/sql';

interface DriversTable {
  id: string;
  available: Generated<boolean>;
  baseLat: number | null;
  baseLng: number | null;
  baseLabel: string | null;
  coverageKm: Generated<number>;
  /** The box round the coverage circle, which a broadcast looks up by index. */
  reach: string | null;
  freeBookingsUsed: Generated<number>;
  subscriptionUntil: string | null;
  requestedPlanId: string | null;
  /** The last thing that he was told of this plan's end. */
  planNotice: 'ending' | 'ended' | null;
  ratingSum: Generated<number>;
  ratingCount: Generated<number>;
}

interface PositionsTable {
  id: string;
  lat: number;
  lng: number;
  near: Json<Place | null>;
  at: Date;
}

declare module '../platform/database' {
  interface Tables {
    drivers: DriversTable;
    driverPositions: PositionsTable;
  }
}

export type DriverRow = Selectable<DriversTable>;
export type PositionRow = Selectable<PositionsTable>;

export async function selectDrivers(db: Db, ids: string[]): Promise<DriverRow[]> {
  if (ids.length === 0) return [];
  return db.selectFrom('drivers').selectAll().where('id', '=', anyOf(ids)).execute();
}

export function selectDriversAround(db: Db, { lat, lng }: LatLng): Promise<DriverRow[]> {
  return db
    .selectFrom('drivers')
    .selectAll()
    .where(sql<boolean>`available and reach && box(point(${lng}, ${lat}))`)
    .execute();
}

export function selectPlansEndingBy(db: Db, date: string): Promise<DriverRow[]> {
  return db
    .selectFrom('drivers')
    .selectAll()
    .where('subscriptionUntil', '<=', date)
    .where(sql<boolean>`plan_notice is distinct from 'ended'`)
    .execute();
}

export async function insertDriver(db: Db, id: string): Promise<void> {
  await db
    .insertInto('drivers')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function lockDriverRow(db: Db, id: string): Promise<DriverRow | undefined> {
  return db
    .selectFrom('drivers')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function updateDriver(
  db: Db,
  id: string,
  change: UpdateObject<Tables, 'drivers'>,
): Promise<DriverRow> {
  return db
    .updateTable('drivers')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function addToCounts(
  db: Db,
  id: string,
  { bookings = 0, stars = 0 }: { bookings?: number; stars?: number },
): Promise<DriverRow> {
  return updateDriver(db, id, {
    freeBookingsUsed: sql`free_bookings_used + ${bookings}`,
    ratingSum: sql`rating_sum + ${stars}`,
    ratingCount: sql`rating_count + ${Math.sign(stars)}`,
  });
}

/** False if a newer position is already stored. */
export async function upsertPosition(db: Db, position: PositionRow): Promise<boolean> {
  const values = { ...position, near: JSON.stringify(position.near) };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('driverPositions')
    .values(values)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(values).where('driverPositions.at', '<=', position.at),
    )
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function selectPositions(db: Db, driverIds: string[]): Promise<PositionRow[]> {
  if (driverIds.length === 0) return [];
  return db.selectFrom('driverPositions').selectAll().where('id', '=', anyOf(driverIds)).execute();
}
