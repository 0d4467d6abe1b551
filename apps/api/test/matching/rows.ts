import { travelMs } from '@rural-cargo/shared';
import { encodePolyline, type LatLng } from '@rural-cargo/shared/geo';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { transact, type Context } from '../../src/platform/context';
import { storeRoute } from '../../src/roads/roads.service';
import { newPhone } from '../support/client';

/** These write rows directly, to reach states and volumes that the API would take long to make. */
async function insert({ db }: Context, table: string, row: Record<string, unknown>) {
  const columns = sql.join(Object.keys(row).map((column) => sql.ref(column)));
  const values = sql.join(Object.values(row));
  await sql`insert into ${sql.table(table)} (${columns}) values (${values})`.execute(db);
}

export async function update(
  { db }: Context,
  table: string,
  id: string,
  change: Record<string, unknown>,
) {
  const sets = Object.entries(change).map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  await sql`update ${sql.table(table)} set ${sql.join(sets)} where id = ${id}`.execute(db);
}

export async function addDriver(ctx: Context) {
  const id = randomUUID();
  await insert(ctx, 'users', { id, phone: newPhone(), createdAt: ctx.clock.now() });
  await insert(ctx, 'drivers', { id });
  return id;
}

/** A tempo whose owner and driver are two people. */
export async function addCrew(ctx: Context) {
  const crew = {
    vehicleId: randomUUID(),
    ownerId: await addDriver(ctx),
    driverId: await addDriver(ctx),
  };
  const { vehicleId: id, ...people } = crew;
  const fields = { type: 'tempo', capacityGrams: 1e6, paisePerKm: 2000, paisePerKg: 50 };
  await insert(ctx, 'vehicles', {
    id,
    regNo: id,
    ...people,
    ...fields,
    createdAt: ctx.clock.now(),
  });
  return crew;
}

type Crew = Awaited<ReturnType<typeof addCrew>>;

export function addRoute(ctx: Context, points: LatLng[]) {
  const ends = { origin: points[0]!, destination: points.at(-1)! };
  const store = (tx: Parameters<typeof storeRoute>[0]) =>
    storeRoute(tx, { ...ends, routePolyline: encodePolyline(points) });
  return ctx.db.isTransaction
    ? store({ ...ctx, beforeCommit() {}, afterCommit() {} })
    : transact(ctx, store);
}

export async function journeyColumns(
  ctx: Context,
  points: LatLng[],
  departure: Date | string | number,
) {
  const { id: routeId, lengthKm } = await addRoute(ctx, points);
  const departAt = new Date(departure);
  return { routeId, departAt, arriveAt: new Date(departAt.getTime() + travelMs(lengthKm)) };
}

/** 500 kg at ₹2. */
export async function addTrip(
  ctx: Context,
  points: LatLng[],
  departure: Date | string | number,
  crew?: Crew,
) {
  const trip = {
    id: randomUUID(),
    ...(crew ?? (await addCrew(ctx))),
    ...(await journeyColumns(ctx, points, departure)),
  };
  const places = { origin: '{}', via: '[]', destination: '{}' };
  await insert(ctx, 'trips', { ...trip, ...places, capacityGrams: 500_000, paisePerKg: 200 });
  return trip;
}

export type TripRow = Awaited<ReturnType<typeof addTrip>>;

export async function reserve(
  ctx: Context,
  who: Pick<Crew, 'vehicleId' | 'driverId'>,
  from: Date,
  until: Date,
) {
  const bookingId = randomUUID();
  const hours = `[${from.toISOString()},${until.toISOString()})`;
  await insert(ctx, 'reservations', {
    bookingId,
    vehicleId: who.vehicleId,
    driverId: who.driverId,
    hours,
  });
  return bookingId;
}

export async function unreserve({ db }: Context, bookingId: string) {
  await sql`delete from reservations where booking_id = ${bookingId}`.execute(db);
}
