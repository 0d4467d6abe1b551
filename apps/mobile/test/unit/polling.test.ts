import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { serverForFile } from '../../../api/test/support/file-server';
import {
  addVehicle,
  bookShared,
  carrier,
  confirmedLoad,
  daysFromNow,
  LASALGAON,
  NASHIK,
  publishTrip,
} from '../../../api/test/support/fixtures';
import type { OneQuery, PagedQuery } from '../../src/offline/cache/query-kinds';
import { phoneUnderTest } from './support/phone-under-test';

const server = await serverForFile();
const phone = phoneUnderTest(server);

beforeEach(() => {
  phone.link.webSockets = false;
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});
afterEach(() => void vi.useRealTimers());

type AnyQuery = OneQuery<unknown> | PagedQuery<never>;

const client = () => phone.app.cache.client;
const settled = () => vi.waitUntil(() => client().isFetching() === 0, 30_000);

/** Reads as a screen does, until the returned function is called. */
async function show(...queries: { queryKey: unknown }[]) {
  const stops = (queries as AnyQuery[]).map((query) =>
    ('initialPageParam' in query
      ? new InfiniteQueryObserver(client(), query)
      : new QueryObserver(client(), query)
    ).subscribe(() => undefined),
  );
  await settled();
  return () => stops.forEach((stop) => stop());
}

/** Lets 30 seconds pass, and gives the polls that were made. */
async function poll() {
  const before = phone.link.seen.length;
  vi.advanceTimersByTime(30_000);
  await settled();
  return phone.link.seen.slice(before).filter(({ call }) => call.startsWith('GET /changes'));
}

test('one call a poll carries every kind of read, and is a 304 while nothing changes', async () => {
  const { driver, trip, booking } = await confirmedLoad(server);
  await phone.app.signIn(driver);
  const { queries, cache } = phone.app;
  const journey = { pickup: LASALGAON, drop: NASHIK, weightKg: 100 };
  const screens = [
    [
      queries.me(),
      queries.driver(),
      queries.vehicles(),
      queries.schedules(),
      queries.inbox('push'),
    ],
    [queries.sentOffers('driver'), queries.requests(cache), queries.ownerDay(cache)],
    [queries.bookings(cache, { as: 'driver' }), queries.booking(cache, booking.id)],
    [queries.trips(cache, { as: 'owner' }), queries.trip(cache, trip.id)],
    [queries.runSheet(cache, trip.id), queries.tripCheck(trip.id, journey)],
    [queries.search({ ...journey, date: trip.departAt.slice(0, 10) })],
    [queries.preview({ ...journey, pickupAt: daysFromNow(server, 1) }), queries.nearby(journey)],
  ];
  for (const reads of screens) {
    const leave = await show(...reads);
    await poll();
    await poll();
    const [only, ...others] = await poll();
    expect([only?.status, only?.call.match(/read=/g)?.length, others]).toEqual([
      304,
      reads.length,
      [],
    ]);
    leave();
  }
});

test('a poll brings what has changed, and announces a new message once', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.app.signIn(farmer);
  const { queries, cache } = phone.app;
  const upcoming = queries.bookings(cache, { as: 'customer', when: 'upcoming' });
  await show(upcoming, queries.inbox('push'), queries.me());
  await poll();
  expect(phone.app.announced).toEqual([]);

  await driver.post(`/bookings/${booking.id}/release`, { reason: 'breakdown' });
  await farmer.patch('/me', { language: 'mr' });
  await poll();
  expect(client().getQueryData(upcoming.queryKey)).toMatchObject({ pages: [{ items: [] }] });
  expect(phone.app.language()).toBe('mr');
  await poll();
  expect(phone.app.announced).toMatchObject([{ notification: { bookingId: booking.id } }]);
});

test('what was off screen at a poll is fetched as soon as it is shown again', async () => {
  const owner = await carrier(server);
  const trip = await publishTrip(server, owner);
  await phone.app.signIn(owner);
  const detail = phone.app.queries.trip(phone.app.cache, trip.id);
  (await show(detail))();

  await bookShared(await server.signIn(), trip, 120);
  expect(await poll()).toEqual([]);
  await show(detail);
  expect(client().getQueryData(detail.queryKey)).toMatchObject({ bookedKg: 120 });
});

test('a read that is refused fails alone, and a poll with no answer means offline', async () => {
  const owner = await carrier(server);
  const { booking: anothers } = await confirmedLoad(server);
  await phone.app.signIn(owner);
  const { queries, cache } = phone.app;
  await show(queries.booking(cache, anothers.id), queries.vehicles());

  await addVehicle(owner);
  expect(await poll()).toHaveLength(1);
  expect(client().getQueryState(['booking', anothers.id])?.error).toMatchObject({
    code: 'not_found',
  });
  expect(client().getQueryData(['vehicles'])).toHaveLength(2);

  phone.link.cut();
  await poll();
  expect(phone.app.connection().online).toBe(false);
  expect(client().getQueryData(['vehicles'])).toHaveLength(2);
});

test('nothing is polled while the socket is up', async () => {
  phone.link.webSockets = true;
  await phone.app.signIn(await server.signIn());
  await vi.waitUntil(() => phone.app.connection().socketUp, 30_000);
  await show(phone.app.queries.inbox('push'));
  expect(await poll()).toEqual([]);
});
