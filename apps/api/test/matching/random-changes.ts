import {
  addIndiaDays,
  HOUR_MS,
  indiaDate,
  indiaInstant,
  MINUTE_MS,
  VEHICLE_TYPES,
} from '@rural-cargo/shared';
import type { TripMatch, TripSearchQuery } from '@rural-cargo/shared/wire';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import {
  inIndia,
  placeAt,
  pointsIn,
  routes,
  spots,
} from '../../../../packages/shared/test/geo/routes';
import { searchTrips } from '../../src/matching/matching.service';
import type { Context } from '../../src/platform/context';
import { outwaitReadLeases } from '../../src/platform/read-lease';
import { allowingRounding, bruteSearch, readTrips } from './brute-search';
import { addCrew, addTrip, journeyColumns, reserve, update, type TripRow } from './rows';

export const START = indiaInstant('2027-03-01', '12:00');

/** Trips on a few routes in one district over three days, and seeded changes to them. */
export function randomDistrict(seed: number) {
  const roads = fc.sample(routes(pointsIn(20, 74, 20.3, 74.3), 120), { seed, numRuns: 12 });
  const places = fc.sample(spots, { seed, numRuns: 500 });
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 50_000 });
  const below = (limit: number) => numbers.pop()! % limit;
  const pick = <Item>(items: readonly Item[]) => items[below(items.length)]!;
  const departure = () => START.getTime() + below(120) * 30 * MINUTE_MS;
  const trips: TripRow[] = [];

  async function publish(ctx: Context) {
    const { vehicleId, ownerId, driverId } =
      trips.length > 0 && below(4) > 0 ? pick(trips) : await addCrew(ctx);
    return addTrip(ctx, pick(roads), departure(), { vehicleId, ownerId, driverId });
  }

  const rarely = <Value>(odd: Value, usual: Value) => (below(3) === 0 ? odd : usual);
  const freeOf = (ctx: Context, { vehicleId, driverId }: TripRow) =>
    sql`delete from reservations where vehicle_id = ${vehicleId} or driver_id = ${driverId}`.execute(
      ctx.db,
    );
  const changes: ((ctx: Context, trip: TripRow) => Promise<unknown>)[] = [
    async (ctx) => trips.push(await publish(ctx)),
    (ctx, { id }) => update(ctx, 'trips', id, { bookedGrams: below(6) * 100_000 }),
    (ctx, { id }) => update(ctx, 'trips', id, { paisePerKg: 100 + below(300) }),
    (ctx, { id }) => update(ctx, 'trips', id, { state: rarely('cancelled', 'open') }),
    (ctx, { id }) => update(ctx, 'trips', id, { brokeDown: rarely(true, false) }),
    async (ctx, { id }) =>
      update(ctx, 'trips', id, await journeyColumns(ctx, pick(roads), departure())),
    (ctx, { id }) => sql`delete from trips where id = ${id}`.execute(ctx.db),
    (ctx, { vehicleId }) =>
      update(ctx, 'vehicles', vehicleId, {
        active: rarely(false, true),
        type: pick(VEHICLE_TYPES),
      }),
    (ctx, { vehicleId, driverId, ownerId }) =>
      update(ctx, 'vehicles', vehicleId, { driverId: rarely(ownerId, driverId) }),
    (ctx, { driverId }) =>
      update(ctx, 'drivers', driverId, {
        freeBookingsUsed: 99 + below(2),
        subscriptionUntil: pick([null, addIndiaDays(indiaDate(START), below(3))]),
      }),
    (ctx, trip) =>
      update(ctx, 'users', pick([trip.ownerId, trip.driverId]), {
        [pick(['suspendedAt', 'deletionRequestedAt'])]: rarely(START, null),
      }),
    freeOf,
    async (ctx, trip) => {
      await freeOf(ctx, trip);
      const from = departure();
      await reserve(ctx, trip, new Date(from), new Date(from + 5 * HOUR_MS));
    },
  ];

  return {
    async fill(ctx: Context, count: number) {
      while (trips.length < count) trips.push(await publish(ctx));
    },
    change: (ctx: Context) => pick(changes)(ctx, pick(trips)),
    query(): TripSearchQuery {
      const road = pick(roads);
      const [pickup, drop] = [0, 1].map(() => inIndia(placeAt(road, pick(places))));
      return {
        pickupLat: pickup!.lat,
        pickupLng: pickup!.lng,
        dropLat: drop!.lat,
        dropLng: drop!.lng,
        date: addIndiaDays(indiaDate(START), below(4)),
        weightKg: pick([undefined, 0, 100, 300.5]),
      };
    },
  };
}

async function allPages(ctx: Context, query: TripSearchQuery): Promise<TripMatch[]> {
  const { items, nextCursor } = await searchTrips(ctx, query);
  if (nextCursor) expect(items).toHaveLength(20);
  return nextCursor
    ? [...items, ...(await allPages(ctx, { ...query, cursor: nextCursor }))]
    : items;
}

/** Runs the searches at once, and gives each one's matches. */
export async function expectBruteForceResults(ctx: Context, queries: TripSearchQuery[]) {
  await outwaitReadLeases();
  const results = await Promise.all(queries.map((query) => allPages(ctx, query)));
  const trips = await readTrips(ctx.db);
  results.forEach((found, index) => {
    expect(found).toEqual(
      allowingRounding(bruteSearch(trips, queries[index]!, ctx.clock.now()), found),
    );
  });
  for (const [index, query] of queries.entries()) {
    if (results[index]!.length > 0) continue;
    // With a kg more on every trip, the full ones match too.
    const roomier = trips.map((trip) => ({ ...trip, freeGrams: trip.freeGrams + 1000 }));
    const passing = bruteSearch(roomier, { ...query, weightKg: 0 }, ctx.clock.now());
    const mostFreeKg =
      passing.length > 0 ? Math.max(...passing.map(({ freeKg }) => freeKg)) - 1 : undefined;
    expect((await searchTrips(ctx, query)).mostFreeKg).toBe(mostFreeKg);
  }
  return results;
}
