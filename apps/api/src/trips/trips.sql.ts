import { indiaDate } from '@rural-cargo/shared';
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
  /** Off sale until its owner resumes it. */
  brokeDown: Generated<boolean>;
  scheduleId: string | null;
  /** Stays when the schedule is deleted. */
  scheduleDate: string | null;
  /** An edit of its schedule leaves it as it is. */
  changedByHand: Generated<boolean>;
}

declare module '../platform/database' {
  interface Tables {
    trips: TripsTable;
  }
}

export type TripRow = Selectable<TripsTable>;
export type NewTripRow = Insertable<TripsTable>;
export type TripUpdate = UpdateObject<Tables, 'trips'>;

/** A trip that was closed while empty leaves its hours free. */
const RUNS = sql<boolean>`(state in ('open', 'closed') and (state = 'open' or booked_grams > 0))`;

function isUpcoming(now: Date): RawBuilder<boolean> {
  return sql`(live_bookings > 0 or (state = 'open' and arrive_at > ${now})
    or (state = 'closed' and booked_grams = 0 and depart_at > ${now}))`;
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

export function addToLoad(db: Db, id: string, grams: number, bookings: number): Promise<TripRow[]> {
  return updateTrips(db, [id], {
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

/** The open trips of this vehicle, or of this driver, in those hours. */
export function selectOpenDuring(db: Db, work: Pairing & Hours, now: Date): Promise<TripRow[]> {
  const { vehicleId, driverId } = work;
  return db
    .selectFrom('trips')
    .selectAll()
    .where((where) => where.or({ vehicleId, driverId }))
    .where(sql<boolean>`state = 'open' and arrive_at > ${now}`)
    .where(overlaps(work))
    .execute();
}

/** Of the withdrawn ones, only those that were changed by hand are ever needed again. */
export function selectScheduled(db: Db, scheduleId: string, now: Date): Promise<TripRow[]> {
  return db
    .selectFrom('trips')
    .selectAll()
    .where('scheduleId', '=', scheduleId)
    .where((where) => where('scheduleDate', '>=', indiaDate(now)).or('departAt', '>', now))
    .where(sql<boolean>`(state <> 'withdrawn' or changed_by_hand)`)
    .execute();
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
