import { MINUTE_MS } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { locateOnTrip } from '../../src/matching/matching.service';
import { serverForFile } from '../support/file-server';
import { readTrips } from './brute-search';
import { expectBruteForceResults, randomDistrict, START } from './random-changes';

const server = await serverForFile();
const { ctx } = server;
const district = randomDistrict(11);
server.clock.set(START);
await district.fill(ctx, 400);

test('a booking gets the pickup time that its search showed', async () => {
  server.clock.advance(600 * MINUTE_MS);
  const queries = Array.from({ length: 30 }, district.query);
  const results = await expectBruteForceResults(ctx, queries);
  const trips = await readTrips(ctx.db);
  expect(results.flat().length).toBeGreaterThan(100);
  for (const [index, { pickupLat, pickupLng, dropLat, dropLng }] of queries.entries()) {
    for (const match of results[index]!) {
      const trip = trips.find(({ id }) => id === match.id)!;
      const [pickup, drop] = [
        { lat: pickupLat, lng: pickupLng },
        { lat: dropLat, lng: dropLng },
      ];
      expect(await locateOnTrip(ctx, trip, pickup, drop)).toEqual({
        pickupAt: new Date(match.pickupAt),
      });
    }
  }
});

test('every page equals the brute force while trips change and days go by', async () => {
  server.clock.set(START);
  const counts = [];
  for (let round = 0; round < 60; round++) {
    for (let change = 0; change < 5; change++) await district.change(ctx);
    const results = await expectBruteForceResults(ctx, Array.from({ length: 6 }, district.query));
    counts.push(...results.map(({ length }) => length));
    server.clock.advance(53 * MINUTE_MS);
  }
  expect(Math.max(...counts)).toBeGreaterThan(40);
  expect(counts).toContain(0);
});
