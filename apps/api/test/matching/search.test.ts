import { addIndiaDays, ALLOWANCE, HOUR_MS, MINUTE_MS } from '@rural-cargo/shared';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { beside } from '../../../../packages/shared/test/geo/brute-force';
import { outwaitReadLeases } from '../../src/platform/read-lease';
import { outcomeOf } from '../support/client';
import { serverForFile } from '../support/file-server';
import {
  addCrew,
  addDriver,
  addTrip,
  journeyColumns,
  reserve,
  unreserve,
  update,
  type TripRow,
} from './rows';

const server = await serverForFile();
const { ctx } = server;
const { freeBookings } = ALLOWANCE;
const farmer = await server.signIn();

const india = (day: number, time: string) => new Date(`${dateOf(day)}T${time}+05:30`);
const dateOf = (day: number) => addIndiaDays('2027-03-01', day);

/** Each test has a road of its own, 100 km long. */
let lat = 10;
const road = () => [
  { lat, lng: 75 },
  { lat, lng: 75.93 },
];
const at = (km: number, leftKm = 0) => beside(road()[0]!, road()[1]!, km, leftKm);
beforeEach(() => {
  lat += 0.5;
  server.clock.set(india(0, '05:00'));
});

/** These tests write rows directly, so the wait that follows a transaction is made here. */
async function search(day: number, fields = {}, pickup = at(30), drop = at(90)) {
  const ends = {
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    dropLat: drop.lat,
    dropLng: drop.lng,
  };
  await outwaitReadLeases();
  return farmer.get('/trips/search', { ...ends, date: dateOf(day), ...fields });
}
const idsOn = async (...query: Parameters<typeof search>) =>
  (await search(...query)).items.map(({ id }: { id: string }) => id);

test('lists a trip 8 km from the pickup, but not 12 km away or going the other way', async () => {
  const { id } = await addTrip(ctx, road(), india(1, '06:00'));
  expect(await search(1, {}, at(30, 8), at(90, -1.26))).toEqual({
    items: [
      {
        id,
        vehicleType: 'tempo',
        departAt: india(1, '06:00').toISOString(),
        pickupAt: india(1, '07:00').toISOString(),
        freeKg: 500,
        ratePerKg: 2,
        pickupOffKm: 8,
        dropOffKm: 1.3,
      },
    ],
    nextCursor: null,
  });
  expect(await idsOn(1, {}, at(30, 12))).toEqual([]);
  expect(await idsOn(1, {}, at(90), at(30))).toEqual([]);
});

test('the weight must fit, to the gram', async () => {
  const { id } = await addTrip(ctx, road(), india(1, '06:00'));
  expect(await idsOn(1, { weightKg: 500 })).toEqual([id]);
  expect(await idsOn(1, { weightKg: 500.001 })).toEqual([]);
});

test('a night trip is found on the date it departs and on the date it passes', async () => {
  const { id } = await addTrip(ctx, road(), india(1, '23:30'));
  const midnight = await addTrip(ctx, road(), india(3, '00:00'));
  expect([await idsOn(1), await idsOn(2), await idsOn(3)]).toEqual([[id], [id], [midnight.id]]);
  expect(await idsOn(2, {}, at(14))).toEqual([]);
});

test('a vehicle on the road is found until 30 minutes after the pickup, or its arrival', async () => {
  const { id, arriveAt } = await addTrip(ctx, road(), india(0, '06:00'));
  server.clock.set(india(0, '07:29'));
  expect(await idsOn(0)).toEqual([id]);
  server.clock.advance(2 * MINUTE_MS);
  expect(await idsOn(0)).toEqual([]);
  server.clock.set(new Date(arriveAt.getTime() - 1));
  expect(await idsOn(0, {}, at(95), at(100))).toEqual([id]);
  server.clock.advance(1);
  expect(await idsOn(0, {}, at(95), at(100))).toEqual([]);
});

test('pages by departure and then id, after filtering', async () => {
  const crew = await addCrew(ctx);
  const trips = [];
  for (let n = 0; n < 40; n++) {
    trips.push(await addTrip(ctx, road(), india(1, `0${9 - (n % 3)}:00`), crew));
    await addTrip(ctx, road().reverse(), india(1, '06:00'), crew);
  }
  const first = await search(1);
  const second = await search(1, { cursor: first.nextCursor });
  trips.sort((a, b) => +a.departAt - +b.departAt || (a.id < b.id ? -1 : 1));
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(trips.map(({ id }) => id));
  expect(second.nextCursor).toBeNull();
  expect(await outcomeOf(search(1, { cursor: 'page 2' }))).toBe('invalid_cursor');
});

test('an empty search names the three nearest dates with a match, none in the past', async () => {
  for (const day of [-1, 1, 3, 8, 14, 40]) await addTrip(ctx, road(), india(day, '06:00'));
  const nearest = async (day: number, fields = {}) => (await search(day, fields)).nearestDates;
  expect(await nearest(0)).toEqual([1, 3, 8].map(dateOf));
  expect(await nearest(-300)).toEqual([1, 3, 8].map(dateOf));
  expect(await nearest(10)).toEqual([3, 8, 14].map(dateOf));
  expect(await nearest(36)).toEqual([8, 14, 40].map(dateOf));
  expect(await nearest(0, { weightKg: 501 })).toEqual([]);
  expect(await nearest(1)).toBeUndefined();
});

describe('a trip leaves the search and returns with', () => {
  type Change = (trip: TripRow) => Promise<() => Promise<unknown>>;
  const set =
    (table: string, key: keyof TripRow, column: string, away: unknown, back: unknown): Change =>
    async (trip) => {
      await update(ctx, table, String(trip[key]), { [column]: away });
      return () => update(ctx, table, String(trip[key]), { [column]: back });
    };
  const hire =
    (shared: 'vehicleId' | 'driverId'): Change =>
    async (trip) => {
      const who = { ...(await addCrew(ctx)), [shared]: trip[shared] };
      await reserve(ctx, who, india(1, '01:00'), trip.departAt);
      await reserve(ctx, who, trip.arriveAt, india(2, '01:00'));
      const overlapping = await reserve(ctx, who, india(1, '07:00'), india(1, '07:01'));
      return () => unreserve(ctx, overlapping);
    };
  const move =
    (points: typeof road, day: number): Change =>
    async ({ id, routeId, departAt, arriveAt }) => {
      await update(ctx, 'trips', id, await journeyColumns(ctx, points(), india(day, '06:00')));
      return () => update(ctx, 'trips', id, { routeId, departAt, arriveAt });
    };
  const swapDriver: Change = async ({ id, vehicleId }) => {
    const driverId = await addDriver(ctx);
    await update(ctx, 'vehicles', vehicleId, { driverId });
    return () => update(ctx, 'trips', id, { driverId });
  };

  test.each<[string, Change]>([
    ['its state', set('trips', 'id', 'state', 'closed', 'open')],
    ['its last kg', set('trips', 'id', 'bookedGrams', 500_000, 499_999)],
    ['its date', move(road, 2)],
    ['its route', move(() => road().reverse(), 1)],
    ['its vehicle', set('vehicles', 'vehicleId', 'active', false, true)],
    ['a swap of drivers', swapDriver],
    [
      "its driver's allowance",
      set('drivers', 'driverId', 'freeBookingsUsed', freeBookings, freeBookings - 1),
    ],
    ["its driver's suspension", set('users', 'driverId', 'suspendedAt', new Date(), null)],
    ["its driver's deletion", set('users', 'driverId', 'deletionRequestedAt', new Date(), null)],
    ["its owner's suspension", set('users', 'ownerId', 'suspendedAt', new Date(), null)],
    ["its owner's deletion", set('users', 'ownerId', 'deletionRequestedAt', new Date(), null)],
    ['a fixed hire of its vehicle', hire('vehicleId')],
    ['a fixed hire of its driver', hire('driverId')],
  ])('%s', async (_name, change) => {
    const trip = await addTrip(ctx, road(), india(1, '06:00'));
    expect(await idsOn(1)).toEqual([trip.id]);
    const undo = await change(trip);
    expect(await idsOn(1)).toEqual([]);
    await undo();
    expect(await idsOn(1)).toEqual([trip.id]);
  });
});

test("a driver's plan keeps his trips listed until its last day ends in India", async () => {
  const { id, driverId } = await addTrip(ctx, road(), india(5, '06:00'));
  await update(ctx, 'drivers', driverId, { freeBookingsUsed: 100 });
  expect(await idsOn(5)).toEqual([]);
  await update(ctx, 'drivers', driverId, { subscriptionUntil: dateOf(2) });
  server.clock.set(india(2, '23:59:59.999'));
  expect(await idsOn(5)).toEqual([id]);
  server.clock.advance(1);
  expect(await idsOn(5)).toEqual([]);
});

test('a change that was forgotten before this server saw it is not missed', async () => {
  const { id } = await addTrip(ctx, road(), india(1, '06:00'));
  expect(await idsOn(1)).toEqual([id]);
  await sql`delete from trips where id = ${id}`.execute(ctx.db);
  await sql`update search_changes set at = at - interval '25 hours'`.execute(ctx.db);
  await server.runChore('forget-old-search-changes');
  expect(await idsOn(1)).toEqual([]);
});

test('a clock that is set back brings back the trips that had arrived', async () => {
  const { id } = await addTrip(ctx, road(), india(70, '06:00'));
  server.clock.set(india(70, '20:00'));
  expect(await idsOn(70)).toEqual([]);
  server.clock.advance(-15 * HOUR_MS);
  expect(await idsOn(70)).toEqual([id]);
});

test('a trip whose long route keeps changing is found once, on its latest route', async () => {
  const shuttle = (km: number) => [
    ...Array.from({ length: 4998 }, (_, n) => at((n % 2) / 10)),
    at(km),
  ];
  const { id } = await addTrip(ctx, road(), india(1, '06:00'));
  const [short, long] = await Promise.all(
    [50, 100].map((km) => journeyColumns(ctx, shuttle(km), india(1, '06:00'))),
  );
  for (let change = 0; change < 40; change++) {
    await update(ctx, 'trips', id, short!);
    expect(await idsOn(1)).toEqual([]);
    await update(ctx, 'trips', id, long!);
    expect(await idsOn(1)).toEqual([id]);
  }
});

test('searches at once for more dates than are kept each get their own', async () => {
  const crew = await addCrew(ctx);
  const days = Array.from({ length: 50 }, (_, n) => 100 + n);
  const trips = await Promise.all(
    days.map((day) => addTrip(ctx, road(), india(day, '06:00'), crew)),
  );
  expect(await Promise.all(days.map((day) => idsOn(day)))).toEqual(trips.map(({ id }) => [id]));
});
