import { DAY_MS, indiaDate, indiaTime } from '@rural-cargo/shared';
import type { Trip } from '@rural-cargo/shared/wire';
import { beforeEach, expect, test } from 'vitest';
import { outcomeOf } from './support/client';
import { serverForFile } from './support/file-server';
import {
  bookShared,
  carrier,
  journey,
  LASALGAON,
  NASHIK,
  publishTrip,
  type Carrier,
} from './support/fixtures';

const server = await serverForFile();
const WEDNESDAY = '2031-03-05T12:00:00+05:30';
beforeEach(() => server.clock.set(WEDNESDAY));

/** Mondays and Thursdays at 04:00, which in UTC is the evening before. */
async function weekly(fields: object = {}, givenOwner?: Carrier) {
  const owner = givenOwner ?? (await carrier(server));
  const { id, skipped } = await owner.post('/schedules', {
    vehicleId: owner.vehicle.id,
    weekdays: [4, 1],
    departTime: '04:00',
    origin: LASALGAON,
    destination: NASHIK,
    capacityKg: 500,
    ratePerKg: 2,
    ...fields,
  });
  const trips = async (when?: string): Promise<[Trip, ...Trip[]]> =>
    (await owner.get('/trips', { scheduleId: id, when })).items;
  return {
    owner,
    skipped,
    trips,
    /** The days of March on which it has a trip. */
    days: async (when?: string) =>
      (await trips(when)).map(({ departAt }) => Number(indiaDate(Date.parse(departAt)).slice(8))),
    change: (change: object) => owner.patch(`/schedules/${id}`, change),
  };
}

test.each([
  [WEDNESDAY, [6, 10, 13, 17]],
  ['2031-03-06T00:00:00+05:30', [6, 10, 13, 17]],
  ['2031-03-06T03:59:59.999+05:30', [6, 10, 13, 17]],
  ['2031-03-06T04:00:00+05:30', [10, 13, 17, 20]],
  ['2031-03-09T23:59:59+05:30', [10, 13, 17, 20]],
  ['2031-03-10T05:29:00+05:30', [13, 17, 20, 24]],
])('two weekdays give exactly four trips at %s', async (now, expected) => {
  server.clock.set(now);
  expect(await (await weekly()).days()).toEqual(expected);
});

test('a schedule for Monday 04:00 is found by a search for Monday, and not for Sunday', async () => {
  server.clock.set('2031-06-04T12:00:00+05:30');
  const { trips } = await weekly({ weekdays: [1, 1] });
  const [first] = await trips();
  expect(first.departAt).toBe('2031-06-08T22:30:00.000Z');
  const farmer = await server.signIn();
  const query = { ...journey(LASALGAON, NASHIK), date: '2031-06-09' };
  expect((await farmer.get('/trips/search', query)).items).toMatchObject([{ id: first.id }]);
  expect((await farmer.get('/trips/search', { ...query, date: '2031-06-08' })).items).toEqual([]);
});

test('the job keeps 14 days ahead, one trip a date, however often it runs', async () => {
  const { days } = await weekly();
  server.clock.advance(DAY_MS);
  await Promise.all([server.runChore('generate-trips'), server.runChore('generate-trips')]);
  await server.runChore('generate-trips');
  expect(await days()).toEqual([6, 10, 13, 17, 20]);
});

test.each([
  [3, [6, 10, 13, 17, 20]],
  [20, [6, 10, 13, 17, 27, 31, 3, 7]],
])('after %i days down the job catches up, and makes nothing in the past', async (down, all) => {
  const { days } = await weekly();
  server.clock.advance(down * DAY_MS);
  await server.runChore('generate-trips');
  expect(await days()).toEqual(all);
  expect(await days('upcoming')).toHaveLength(4);
});

test('a pause keeps booked trips; a date cancelled by hand stays cancelled on resuming', async () => {
  const { owner, trips, days, change } = await weekly();
  const [booked, cancelled] = await trips();
  await bookShared(await server.signIn(), booked);
  await owner.post(`/trips/${cancelled?.id}/cancel`);

  await change({ active: false });
  await server.runChore('generate-trips');
  expect([await days('upcoming'), await days('past')]).toEqual([[6], [10]]);
  await change({ active: true });
  expect([await days('upcoming'), await days('past')]).toEqual([[6, 13, 17], [10]]);
});

test('an edit remakes the empty trips and leaves the booked one', async () => {
  const { trips, change } = await weekly();
  const [booked, stale] = await trips();
  const farmer = await server.signIn();
  await bookShared(farmer, booked);
  await change({ weekdays: [4], departTime: '21:30', ratePerKg: 3 });
  const terms = (await trips()).map((trip) => [
    indiaTime(Date.parse(trip.departAt)),
    trip.ratePerKg,
  ]);
  expect(terms).toEqual([
    ['04:00', 2],
    ['21:30', 3],
  ]);
  expect(await outcomeOf(bookShared(farmer, { ...booked, ...stale }))).toBe('trip_closed');
});

test('a date on which the vehicle has another trip is skipped with its reason, until that goes', async () => {
  const owner = await carrier(server);
  const other = await publishTrip(server, owner, { departAt: '2031-03-10T03:00:00+05:30' });
  const { skipped, days } = await weekly({}, owner);
  expect(skipped).toEqual([{ date: '2031-03-10', reason: 'trip_overlap' }]);
  expect(await days()).toEqual([6, 13, 17]);

  await owner.post(`/trips/${other.id}/cancel`);
  await server.runChore('generate-trips');
  expect(await days()).toEqual([6, 10, 13, 17]);
  expect((await owner.get('/schedules')).items).toMatchObject([{ skipped: [] }]);
});

test('a schedule follows its vehicle: driver, road, capacity and deletion', async () => {
  const { owner, trips, days } = await weekly({ weekdays: [4] });
  const path = `/vehicles/${owner.vehicle.id}`;
  const reasons = async () =>
    (await owner.get('/schedules')).items[0].skipped.map((skip: { reason: string }) => skip.reason);
  await owner.delete(`${path}/driver`);
  expect([await days(), await reasons()]).toEqual([[], ['vehicle_no_driver', 'vehicle_no_driver']]);
  await owner.post(`${path}/driver`, { phone: owner.phone });
  expect([await days(), await reasons()]).toEqual([[6, 13], []]);

  await owner.patch(path, { active: false });
  server.clock.advance(DAY_MS);
  await server.runChore('generate-trips');
  expect(await reasons()).toEqual(['vehicle_inactive']);
  await owner.patch(path, { active: true, capacityKg: 300 });
  expect(await trips('upcoming')).toMatchObject([{ capacityKg: 300 }, { capacityKg: 300 }]);

  await owner.delete(path);
  expect((await owner.get('/schedules')).items).toEqual([]);
  expect((await owner.get('/trips', { when: 'upcoming' })).items).toEqual([]);
});

test.each([
  [{ weekdays: [] }, 'invalid_request'],
  [{ weekdays: [0] }, 'invalid_request'],
  [{ departTime: '24:00' }, 'invalid_request'],
  [{ capacityKg: 1001 }, 'capacity_over_vehicle'],
])('a schedule with %j is refused', async (fields, code) => {
  expect(await outcomeOf(weekly(fields))).toBe(code);
});

test.each([
  ['paused', { active: false }, []],
  ['moved to another hour', { departTime: '09:00' }, ['09:00', '09:00', '09:00', '09:00']],
])('a booked trip follows a schedule that was %s once its booking goes', async (_, edit, times) => {
  const { trips, change } = await weekly();
  const farmer = await server.signIn();
  const [kept] = await trips();
  const booking = await bookShared(farmer, kept);
  await change(edit);
  await farmer.post(`/bookings/${booking.id}/cancel`);
  expect((await trips()).map(({ departAt }) => indiaTime(Date.parse(departAt)))).toEqual(times);
  expect(await outcomeOf(bookShared(farmer, kept))).toBe('trip_closed');
});

test('a date changed by hand keeps its change through an edit, a pause and a new driver', async () => {
  const { owner, trips, change } = await weekly();
  const [{ id }] = await trips();
  await owner.patch(`/trips/${id}`, { ratePerKg: 3 });
  const asChanged = [{ id, ratePerKg: 3 }, ...Array(3).fill({ ratePerKg: 5 })];
  await change({ ratePerKg: 5 });
  expect(await trips()).toMatchObject(asChanged);
  await change({ active: false });
  expect(await trips()).toEqual([]);
  await change({ active: true });
  expect(await trips()).toMatchObject(asChanged);
  await owner.delete(`/vehicles/${owner.vehicle.id}/driver`);
  await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: owner.phone });
  expect(await trips()).toMatchObject(asChanged);
});

test('a booked trip of a paused schedule that is cancelled by hand stays cancelled', async () => {
  const { owner, trips, days, change } = await weekly();
  const [kept] = await trips();
  await bookShared(await server.signIn(), kept);
  await change({ active: false });
  await owner.post(`/trips/${kept.id}/cancel`);
  await change({ active: true });
  expect(await days('upcoming')).toEqual([10, 13, 17]);
});

test('deleting a schedule takes down its trips, the booked ones when their bookings go', async () => {
  const { owner, trips } = await weekly();
  const farmer = await server.signIn();
  const [kept] = await trips();
  const booking = await bookShared(farmer, kept);
  await owner.delete(`/schedules/${kept.scheduleId}`);
  await server.runChore('generate-trips');
  expect((await owner.get('/schedules')).items).toEqual([]);
  expect((await owner.get('/trips')).items).toMatchObject([{ id: kept.id, scheduleId: null }]);
  await farmer.post(`/bookings/${booking.id}/cancel`);
  expect((await owner.get('/trips')).items).toEqual([]);
});
