import type { Page, TripListQuery } from '@rural-cargo/shared/wire';
import {
  sql,
  type Generated,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type UpdateObject,
} from 'kysely';
import type { Pairing } from '../fleet/reservations.service';
import type { Db, Tables } from '../platform/database';
import { refuseBreach } from '../platform/errors';
import { pageBy } from '../platform/paging';
import { anyOf, type Hours } from '../platform/sql';
import type { OfferingColumns } from './offering';

interface TripsTable extends OfferingColumns {
  id: string;
  driverId: string;
  departAt: Date;
  arriveAt: Date;
  /** Of every booking that was not cancelled. */
  bookedGrams: Generated<number>;
  liveBookings: Generated<number>;
  /** A `withdrawn` trip was empty and taken back by its schedule, which may make that date again. */
  state: Generated<'open' | 'closed' | 'cancelled' | 'withdrawn'>;
  scheduleId: string | null;
  scheduleDate: string | null;
}

declare module '../platform/database' {
  interface Tables {
    trips: TripsTable;
  }
}

export type TripRow = Selectable<TripsTable>;
export type NewTripRow = Insertable<TripsTable>;
export type TripUpdate = UpdateObject<Tables, 'trips'>;

/** A trip that was closed while empty has ended, so its hours are free again. */
const RUNS = sql<boolean>`(state in ('open', 'closed') and (state = 'open' or booked_grams > 0))`;

function isUpcoming(now: Date): RawBuilder<boolean> {
  return sql`(live_bookings > 0 or (state = 'open' and arrive_at > ${now}))`;
}

function overlaps({ from, to }: Hours): RawBuilder<boolean> {
  return sql`(arrive_at > ${from} and depart_at < ${to})`;
}

export function insertTrips(db: Db, trips: NewTripRow[]): Promise<TripRow[]> {
  return db
    .insertInto('trips')
    .values(trips)
    .returningAll()
    .execute()
    .catch(refuseBreach({ trips_pkey: 'id_taken' }));
}

export function selectTrip(db: Db, id: string, lock = false): Promise<TripRow | undefined> {
  return db
    .selectFrom('trips')
    .selectAll()
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}

export async function updateTrips(db: Db, ids: string[], change: TripUpdate): Promise<TripRow[]> {
  if (ids.length === 0) return [];
  return db.updateTable('trips').set(change).where('id', '=', anyOf(ids)).returningAll().execute();
}

export async function addToLoad(
  db: Db,
  id: string,
  grams: number,
  bookings: number,
): Promise<void> {
  await updateTrips(db, [id], {
    bookedGrams: sql`booked_grams + ${grams}`,
    liveBookings: sql`live_bookings + ${bookings}`,
  });
}

export function selectRunning(db: Db, vehicleIds: string[], hours: Hours): Promise<TripRow[]> {
  return db
    .selectFrom('trips')
    .selectAll()
    .where('vehicleId', '=', anyOf(vehicleIds))
    .where(RUNS)
    .where(overlaps(hours))
    .orderBy('departAt')
    .execute();
}

export function selectUpcoming(db: Db, vehicleId: string, now: Date): Promise<TripRow[]> {
  return db
    .selectFrom('trips')
    .selectAll()
    .where('vehicleId', '=', vehicleId)
    .where(isUpcoming(now))
    .execute();
}

export function selectLoaded(db: Db, among: Pairing[], hours: Hours): Promise<Pairing[]> {
  const vehicleIds = anyOf(among.map(({ vehicleId }) => vehicleId));
  const driverIds = anyOf(among.map(({ driverId }) => driverId));
  return db
    .selectFrom('trips')
    .select(['vehicleId', 'driverId'])
    .where(
      sql<boolean>`live_bookings > 0 and (vehicle_id = ${vehicleIds} or driver_id = ${driverIds})`,
    )
    .where(overlaps(hours))
    .execute();
}

export async function selectScheduledDates(
  db: Db,
  scheduleId: string,
  from: string,
): Promise<(string | null)[]> {
  const rows = await db
    .selectFrom('trips')
    .select('scheduleDate')
    .where('scheduleId', '=', scheduleId)
    .where('scheduleDate', '>=', from)
    .where(sql<boolean>`state <> 'withdrawn'`)
    .execute();
  return rows.map(({ scheduleDate }) => scheduleDate);
}

export function pageTrips(
  db: Db,
  userId: string,
  query: TripListQuery,
  now: Date,
): Promise<Page<TripRow>> {
  const { as, when, scheduleId, cursor } = query;
  const sides = as ? [as] : (['owner', 'driver'] as const);
  let trips = db
    .selectFrom('trips')
    .selectAll()
    .where((where) => where.or(sides.map((side) => where(`${side}Id`, '=', userId))))
    .where(sql<boolean>`state <> 'withdrawn'`);
  if (scheduleId) trips = trips.where('scheduleId', '=', scheduleId);
  if (when) trips = trips.where(isUpcoming(now), '=', when === 'upcoming');
  const soonestFirst = when === 'upcoming' || (scheduleId && !when);
  return pageBy(trips, 'departAt', soonestFirst ? 'asc' : 'desc', cursor);
}
