import { HOUR_MS, MINUTE_MS } from '@rural-cargo/shared';
import { decodePolyline, encodePolyline } from '@rural-cargo/shared/geo';
import { beforeEach, expect, test } from 'vitest';
import { setBookingsUsed } from './support/allowance';
import { outcomeOf } from './support/client';
import { serverForFile } from './support/file-server';
import {
  advance,
  bookShared,
  carrier,
  confirmedLoad,
  daysFromNow,
  LASALGAON,
  NASHIK,
  OZAR,
  PIMPALGAON,
  publishTrip,
  quote,
  requestFixed,
} from './support/fixtures';

const server = await serverForFile();
beforeEach(() => server.clock.set('2031-03-05T12:00:00+05:30'));

const plus = (instant: string, ms: number) => new Date(Date.parse(instant) + ms).toISOString();

test('a route runs through its via-places in order, at 30 km/h', async () => {
  const owner = await carrier(server);
  const trip = await publishTrip(server, owner, { via: [PIMPALGAON, OZAR] });
  const stops = [LASALGAON, PIMPALGAON, OZAR, NASHIK];
  expect(decodePolyline(trip.routePolyline)).toEqual(stops.map(({ lat, lng }) => ({ lat, lng })));
  // The three legs come to 54.7 km.
  expect((Date.parse(trip.arriveAt) - Date.parse(trip.departAt)) / MINUTE_MS).toBeCloseTo(109, 0);
  expect((await owner.get('/trips')).items).toEqual([{ ...trip, routePolyline: undefined }]);
});

test.each([
  [{ capacityKg: 1000 }, 'ok'],
  [{ capacityKg: 1000.001 }, 'capacity_over_vehicle'],
  [{ destination: LASALGAON }, 'invalid_route'],
  [{ origin: { label: 'Nowhere', lat: 0, lng: 0 } }, 'invalid_request'],
  [{ via: Array(21).fill(OZAR) }, 'invalid_request'],
  [{ departAt: '2031-03-05T11:00:00+05:30' }, 'ok'],
  [{ departAt: '2031-03-05T10:00:00+05:30' }, 'time_in_past'],
  [{ departAt: '2032-03-08T06:00:00+05:30' }, 'time_too_far'],
])('publishing case %# gives its answer', async (fields, outcome) => {
  expect(await outcomeOf(publishTrip(server, await carrier(server), fields))).toBe(outcome);
});

test("one vehicle's trips may touch but not overlap, when published or moved", async () => {
  const owner = await carrier(server);
  const first = await publishTrip(server, owner);
  const at = (departAt: string) => publishTrip(server, owner, { departAt });
  expect(await outcomeOf(at(plus(first.arriveAt, -1000)))).toBe('trip_overlap');
  expect(await outcomeOf(at(plus(first.departAt, -HOUR_MS)))).toBe('trip_overlap');
  await at(first.arriveAt);

  const move = (ms: number) =>
    owner.patch(`/trips/${first.id}`, { departAt: plus(first.departAt, ms) });
  expect(await outcomeOf(move(MINUTE_MS))).toBe('trip_overlap');
  expect(await outcomeOf(move(-MINUTE_MS))).toBe('ok');
});

test.each(['cancel', 'close'])('an empty trip frees its hours on %s', async (action) => {
  const owner = await carrier(server);
  await owner.post(`/trips/${(await publishTrip(server, owner)).id}/${action}`);
  expect(await outcomeOf(publishTrip(server, owner))).toBe('ok');
});

test('a closed trip with a load, and a fixed hire, keep their hours', async () => {
  const { driver, trip } = await confirmedLoad(server);
  await driver.post(`/trips/${trip.id}/close`);
  expect(await outcomeOf(publishTrip(server, driver))).toBe('trip_overlap');

  const [owner, farmer] = [await carrier(server, { base: LASALGAON }), await server.signIn()];
  const offer = await quote(owner, await requestFixed(server, farmer));
  await farmer.post(`/offers/${offer.id}/accept`);
  expect(await outcomeOf(publishTrip(server, owner))).toBe('vehicle_busy');
});

test('route, time and rate freeze while a trip has a booking', async () => {
  const { driver: owner, trip, farmer, booking } = await confirmedLoad(server);
  const edit = (change: object) => outcomeOf(owner.patch(`/trips/${trip.id}`, change));
  const frozen = [{ via: [OZAR] }, { departAt: daysFromNow(server, 2) }, { ratePerKg: 3 }];
  for (const change of frozen) expect(await edit(change)).toBe('trip_frozen');
  expect(await edit({ capacityKg: 99 })).toBe('capacity_below_booked');
  const { origin, departAt, ratePerKg } = trip;
  expect(await edit({ origin, departAt, ratePerKg, capacityKg: 100 })).toBe('ok');

  await farmer.post(`/bookings/${booking.id}/cancel`);
  for (const change of frozen) expect(await edit(change)).toBe('ok');
});

test('a drawn line survives a new rate, and gives way to a new stop', async () => {
  const owner = await carrier(server);
  const routePolyline = encodePolyline([LASALGAON, PIMPALGAON, NASHIK]);
  const { id, arriveAt } = await publishTrip(server, owner, { routePolyline });
  expect(await owner.patch(`/trips/${id}`, { ratePerKg: 3 })).toMatchObject({
    routePolyline,
    arriveAt,
  });
  const rerouted = await owner.patch(`/trips/${id}`, { destination: OZAR });
  expect(rerouted.routePolyline).toBe(encodePolyline([LASALGAON, OZAR]));
});

test('a trip is full, open again, departed and completed as its loads and the clock move', async () => {
  const { driver, trip, farmer, booking } = await confirmedLoad(server);
  const state = async () => {
    const { status, bookedKg } = await driver.get(`/trips/${trip.id}`);
    const { items } = await driver.get('/trips', { when: 'upcoming' });
    return [status, bookedKg, items.length > 0 ? 'upcoming' : 'past'];
  };
  const rest = await bookShared(farmer, trip, 400);
  expect(await state()).toEqual(['full', 500, 'upcoming']);
  await farmer.post(`/bookings/${rest.id}/cancel`);
  await advance(driver, booking, 'arrived');
  expect(await state()).toEqual(['open', 100, 'upcoming']);

  server.clock.set(trip.arriveAt);
  expect(await state()).toEqual(['departed', 100, 'upcoming']);
  await driver.post(`/bookings/${booking.id}/stage`, { stage: 'delivered' });
  expect(await state()).toEqual(['completed', 100, 'past']);
  expect((await driver.get('/trips', { when: 'past' })).items).toMatchObject([{ id: trip.id }]);
});

test('a closed trip keeps its loads and takes no more, nor any edit', async () => {
  const { driver, trip, farmer } = await confirmedLoad(server);
  const closed = await driver.post(`/trips/${trip.id}/close`);
  expect(closed).toMatchObject({ status: 'open', pausedBy: 'loads_stopped', liveBookings: 1 });
  expect(await outcomeOf(bookShared(farmer, trip))).toBe('trip_closed');
  expect(await outcomeOf(driver.patch(`/trips/${trip.id}`, { capacityKg: 600 }))).toBe(
    'trip_closed',
  );
});

test('cancelling releases every booking and gives the free ones back', async () => {
  const { driver, trip, farmer } = await confirmedLoad(server);
  await bookShared(farmer, trip);
  const cancelled = await driver.post(`/trips/${trip.id}/cancel`);
  expect(cancelled).toMatchObject({ status: 'cancelled', bookedKg: 0, liveBookings: 0 });
  const released = { status: 'cancelled', cancellation: { reason: 'trip_cancelled' } };
  expect((await farmer.get('/bookings')).items).toMatchObject([released, released]);
  expect((await driver.get('/me/driver')).freeBookingsUsed).toBe(0);
  expect((await driver.post(`/trips/${trip.id}/close`)).status).toBe('cancelled');
});

test('cancelling is refused after a pickup, and releases nothing', async () => {
  const { driver, trip, farmer, booking } = await confirmedLoad(server);
  const waiting = await bookShared(farmer, trip);
  await advance(driver, booking, 'picked_up');
  expect(await outcomeOf(driver.post(`/trips/${trip.id}/cancel`))).toBe('trip_has_pickups');
  expect((await farmer.get(`/bookings/${waiting.id}`)).status).toBe('confirmed');
});

test('an open trip says why it takes no bookings', async () => {
  const driver = await carrier(server);
  const trip = await publishTrip(server, driver);
  const pausedBy = async () => (await driver.get(`/trips/${trip.id}`)).pausedBy;
  expect(await pausedBy()).toBeUndefined();
  await driver.patch(`/vehicles/${trip.vehicleId}`, { active: false });
  expect(await pausedBy()).toBe('vehicle_inactive');
  await driver.patch(`/vehicles/${trip.vehicleId}`, { active: true });
  await driver.post('/me/deletion');
  expect(await pausedBy()).toBe('driver_unavailable');
  await driver.delete('/me/deletion');
  await setBookingsUsed(server, driver, 100);
  expect(await pausedBy()).toBe('allowance_exhausted');
  expect((await driver.post(`/trips/${trip.id}/cancel`)).pausedBy).toBeUndefined();
});
