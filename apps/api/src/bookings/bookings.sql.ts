import type { BookingStatus, HireType, VehicleType } from '@rural-cargo/shared';
import type { LatLng } from '@rural-cargo/shared/geo';
import type { Booking, BookingListQuery, NewItem, Page, Place } from '@rural-cargo/shared/wire';
import {
  sql,
  type ColumnType,
  type Generated,
  type GeneratedAlways,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type Updateable,
} from 'kysely';
import type { Db } from '../platform/database';
import { refuseBreach } from '../platform/errors';
import { pageBy } from '../platform/paging';
import { anyOf, boxAround, type Hours, type Json } from '../platform/sql';

interface BookingsTable {
  id: string;
  ref: GeneratedAlways<number>;
  version: Generated<number>;
  hireType: HireType;
  /** `quoted` is never stored, and `expired` may lag; read it through `bookingStatus`. */
  status: Exclude<BookingStatus, 'quoted'>;
  customerId: string;
  driverId: string | null;
  ownerId: string | null;
  vehicleId: string | null;
  tripId: string | null;
  pickup: Json<Place>;
  dropOff: Json<Place>;
  pickupAt: Date;
  items: Json<NewItem[]>;
  weightGrams: number;
  note: string;
  /** An estimate, or a direct request's price, until confirmation freezes the agreed amount. */
  farePaise: number;
  finalPaise: number | null;
  rating: number | null;
  cancellation: ColumnType<Booking['cancellation'], never, string>;
  /** Another load of its trip was released for a breakdown. */
  brokenDown: Generated<boolean>;
  vehicleType: VehicleType | null;
  /** What else the customer would take. */
  otherVehicleTypes: Generated<VehicleType[]>;
  /** Drivers whom a broadcast passes over. */
  unaskedDriverIds: Generated<string[]>;
  roadKm: number | null;
  directVehicleId: string | null;
  directDriverId: string | null;
  /** Set once the end of a direct request's time to answer has been announced. */
  answerTimeOver: Generated<boolean>;
  broadcastAt: Date | null;
  createdAt: Date;
}

declare module '../platform/database' {
  interface Tables {
    bookings: BookingsTable;
  }
}

export type BookingRow = Selectable<BookingsTable>;
export type NewBookingRow = Insertable<BookingsTable>;
export type BookingUpdate = Updateable<BookingsTable>;

const REQUESTED = sql<boolean>`status = 'requested'`;
const DIRECT = sql<boolean>`direct_driver_id is not null and broadcast_at is null`;
const LIVE = sql<boolean>`(not ended and status <> 'requested')`;

/** A request whose pickup time is at or before `cutoff` has expired, whatever its row says. */
function isUpcoming(cutoff: Date): RawBuilder<boolean> {
  return sql`(not ended and (status <> 'requested' or pickup_at > ${cutoff}))`;
}

export function insertBooking(db: Db, booking: NewBookingRow): Promise<BookingRow> {
  return db
    .insertInto('bookings')
    .values(booking)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseBreach({ bookings_pkey: 'id_taken' }));
}

export function selectBookings(
  db: Db,
  by: 'id' | 'tripId',
  ids: string[],
  lock = false,
): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where(by, '=', anyOf(ids))
    .orderBy('pickupAt')
    .orderBy('ref')
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();
}

/** Of these, the ones that are still requests. One order for all keeps two writers from crossing. */
export async function lockRequestRows(db: Db, ids: string[]): Promise<void> {
  await db
    .selectFrom('bookings')
    .select('id')
    .where('id', '=', anyOf(ids))
    .where(REQUESTED)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function updateBookings(
  db: Db,
  ids: string[],
  change: BookingUpdate,
): Promise<BookingRow[]> {
  return db
    .updateTable('bookings')
    .set({ ...change, version: sql`version + 1` })
    .where('id', '=', anyOf(ids))
    .returningAll()
    .execute();
}

export function selectLive(
  db: Db,
  by: 'driverId' | 'vehicleId',
  id: string,
): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where(by, '=', id)
    .where(LIVE)
    .orderBy('pickupAt')
    .orderBy('ref')
    .execute();
}

/** Fixed hires that start in those hours, or started before and are still live. */
export function selectFixedJobs(db: Db, vehicleIds: string[], hours: Hours): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('vehicleId', '=', anyOf(vehicleIds))
    .where('hireType', '=', 'fixed')
    .where('pickupAt', '<', hours.to)
    .where(sql<boolean>`(${LIVE} or (status = 'delivered' and pickup_at >= ${hours.from}))`)
    .orderBy('pickupAt')
    .execute();
}

export type RequestFilter =
  { customerId: string } | { directDriverId: string } | { around: LatLng; km: number };

export function selectOpenRequests(
  db: Db,
  filter: RequestFilter,
  cutoff: Date,
): Promise<BookingRow[]> {
  const open = db.selectFrom('bookings').selectAll().where(REQUESTED).where(isUpcoming(cutoff));
  if (!('around' in filter)) return open.where((where) => where.and(filter)).execute();
  const pickup = sql`point((pickup->>'lng')::float8, (pickup->>'lat')::float8)`;
  return open.where(sql<boolean>`${pickup} <@ ${boxAround(filter.around, filter.km)}`).execute();
}

export function selectDirectRequests(db: Db, cutoff: Date): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where(REQUESTED)
    .where(isUpcoming(cutoff))
    .where(DIRECT)
    .execute();
}

export function selectOverdueRequests(db: Db, cutoff: Date): Promise<{ id: string }[]> {
  return db
    .selectFrom('bookings')
    .select('id')
    .where(REQUESTED)
    .where('pickupAt', '<=', cutoff)
    .execute();
}

export function selectUnannouncedWaits(db: Db, sentBy: Date): Promise<{ id: string }[]> {
  return db
    .selectFrom('bookings')
    .select('id')
    .where(REQUESTED)
    .where(DIRECT)
    .where('answerTimeOver', '=', false)
    .where('createdAt', '<=', sentBy)
    .execute();
}

export async function selectBrokenDownDrivers(
  db: Db,
  customerId: string,
  since: Date,
): Promise<(string | null)[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('stageEvents', 'stageEvents.bookingId', 'bookings.id')
    .select('driverId')
    .where('customerId', '=', customerId)
    .where(sql<boolean>`cancellation->>'reason' = 'breakdown' and stage = 'cancelled'`)
    .where('at', '>', since)
    .execute();
  return rows.map(({ driverId }) => driverId);
}

export async function countDirectRequests(
  db: Db,
  customerId: string,
  since: Date,
): Promise<number> {
  const rows = await db
    .selectFrom('bookings')
    .select('id')
    .where('customerId', '=', customerId)
    .where('directDriverId', 'is not', null)
    .where('createdAt', '>=', since)
    .execute();
  return rows.length;
}

export async function selectDriversUsed(db: Db, customerId: string): Promise<(string | null)[]> {
  const rows = await db
    .selectFrom('bookings')
    .select('driverId')
    .distinct()
    .where('customerId', '=', customerId)
    .where('status', '=', 'delivered')
    .execute();
  return rows.map(({ driverId }) => driverId);
}

export function pageBookings(
  db: Db,
  userId: string,
  query: BookingListQuery,
  cutoff: Date,
): Promise<Page<BookingRow>> {
  const { as, when, hireType, vehicleId, cursor } = query;
  const sides = as ? [as] : (['customer', 'driver', 'owner'] as const);
  let bookings = db
    .selectFrom('bookings')
    .selectAll()
    .where((where) => where.or(sides.map((side) => where(`${side}Id`, '=', userId))));
  if (hireType) bookings = bookings.where('hireType', '=', hireType);
  if (vehicleId) bookings = bookings.where('vehicleId', '=', vehicleId);
  if (when) bookings = bookings.where(isUpcoming(cutoff), '=', when === 'upcoming');
  return pageBy(bookings, 'pickupAt', when === 'upcoming' ? 'asc' : 'desc', cursor);
}
