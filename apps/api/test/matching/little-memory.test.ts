import { addIndiaDays, indiaDate, MINUTE_MS } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { Calendar } from '../../src/matching/calendar';
import { dayOf } from '../../src/matching/days';
import { searchTrips } from '../../src/matching/matching.service';
import { serverForFile } from '../support/file-server';
import { expectBruteForceResults, randomDistrict, START } from './random-changes';

const ROOM_BYTES = 8192;
const server = await serverForFile({ env: { SEARCH_ROUTES_MB: String(ROOM_BYTES / 2 ** 20) } });
const { ctx } = server;
const district = randomDistrict(5);
server.clock.set(START);
await district.fill(ctx, 500);

test('the days together keep no more routes than they have room for', async () => {
  const calendar = new Calendar(ctx);
  const now = START.getTime();
  const days = await Promise.all(
    [0, 1, 2, 3].map((ahead) => calendar.read(now, (open) => open(dayOf(now) + ahead))),
  );
  const bytes = days.reduce((sum, { routeBytes }) => sum + routeBytes, 0);
  expect(bytes).toBeLessThanOrEqual(ROOM_BYTES);
  expect(bytes).toBeGreaterThan(ROOM_BYTES * 0.9);
});

test('pages and nearest dates equal the brute force when most routes are not in memory', async () => {
  const dates = [0, 1, 2, 3, 4].map((ahead) => addIndiaDays(indiaDate(START), ahead));
  const counts = [];
  for (let round = 0; round < 12; round++) {
    for (let change = 0; change < 5; change++) await district.change(ctx);
    const query = district.query();
    const results = await expectBruteForceResults(
      ctx,
      dates.map((date) => ({ ...query, date })),
    );
    const { nearestDates } = await searchTrips(ctx, { ...query, date: '2027-02-28' });
    expect(nearestDates).toEqual(dates.filter((_, day) => results[day]!.length > 0).slice(0, 3));
    counts.push(...results.map(({ length }) => length));
    server.clock.advance(31 * MINUTE_MS);
  }
  expect(Math.max(...counts)).toBeGreaterThan(20);
});
