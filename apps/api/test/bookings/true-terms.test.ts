import { expect, test } from 'vitest';
import { outcomeOf } from '../support/client';
import { newDistrict, northOf } from '../support/district';
import { serverForFile } from '../support/file-server';
import {
  advance,
  bookShared,
  daysFromNow,
  journey,
  publishTrip,
  sharedBooking,
} from '../support/fixtures';

const server = await serverForFile();

/** 5,000 kg at ₹2, tomorrow at 06:00. */
async function newTrip() {
  const district = await newDistrict(server);
  const { farm, market, farmer } = district;
  const driver = await district.driver({ vehicle: { capacityKg: 5000 } });
  const trip = await publishTrip(server, driver, {
    origin: farm,
    destination: market,
    capacityKg: 5000,
  });
  const book = (fields = {}) => farmer.post('/bookings', { ...sharedBooking(trip), ...fields });
  const match = async () =>
    (await farmer.get(`/trips/${trip.id}/match`, journey(farm, market))).match;
  const date = daysFromNow(server, 1, '12:00').slice(0, 10);
  const search = (fields = {}) =>
    farmer.get('/trips/search', { ...journey(farm, market), date, ...fields });
  return { ...district, driver, trip, book, match, search };
}

test.each([
  [10, 'quintal', 10, '10 quintal weighs 1000 kg, not 10.'],
  [500, 'kg', 5, '500 kg weighs 500 kg, not 5.'],
  [1.5, 'quintal', 150.1, '1.5 quintal weighs 150 kg, not 150.1.'],
])('%d %s cannot weigh %d kg, in either kind of hire', async (quantity, unit, weightKg, words) => {
  const { book, ask } = await newTrip();
  const items = [
    { name: 'Tomato', quantity: 4, unit: 'crate', weightKg: 73 },
    { name: 'Onion', quantity, unit, weightKg },
  ];
  const problem = { status: 400, detail: `items.1.weightKg: ${words}` };
  await expect(book({ items })).rejects.toMatchObject({ problem });
  await expect(ask({ items })).rejects.toMatchObject({ problem });
});

test('a fraction of a quintal is exact to the gram', async () => {
  const { book } = await newTrip();
  const items = [{ name: 'Onion', quantity: 1.1, unit: 'quintal', weightKg: 110 }];
  expect((await book({ items })).weightKg).toBe(110);
});

test("a refusal and the trip's match give today's price, space and time", async () => {
  const { driver, trip, book, match } = await newTrip();
  const seen = await match();
  const departAt = daysFromNow(server, 1, '09:00');
  await driver.patch(`/trips/${trip.id}`, { ratePerKg: 3, capacityKg: 400, departAt });
  const today = { ratePerKg: 3, freeKg: 400 };
  await expect(book({ expectedAmount: 200 })).rejects.toMatchObject({
    problem: { code: 'price_changed', params: { ...today, amount: 300 } },
  });
  await expect(book(sharedBooking(trip, 450))).rejects.toMatchObject({
    problem: { code: 'capacity_exceeded', params: today },
  });
  expect(await outcomeOf(book({ expectedPickupAt: seen.pickupAt }))).toBe('time_changed');
  expect(await match()).toMatchObject({ ...today, pickupAt: departAt });
  expect(await outcomeOf(book({ expectedAmount: 300, expectedPickupAt: departAt }))).toBe('ok');
});

test.each(['fill', 'close', 'cancel'])('a trip has no match after a %s', async (end) => {
  const { farmer, driver, trip, match, search } = await newTrip();
  expect([await match()]).toEqual((await search()).items);
  await (end === 'fill' ? bookShared(farmer, trip, 5000) : driver.post(`/trips/${trip.id}/${end}`));
  expect(await match()).toBeNull();
});

test('an empty search says whether vehicles pass, and the most room that one has', async () => {
  const { farm, farmer, trip, search } = await newTrip();
  await bookShared(farmer, trip, 4700);
  expect(await search({ weightKg: 301 })).toMatchObject({ items: [], mostFreeKg: 300 });
  await bookShared(farmer, trip, 300);
  expect(await search()).toMatchObject({ items: [], mostFreeKg: 0 });
  const offRoute = await search({ pickupLat: northOf(farm, -12).lat });
  expect(offRoute).toEqual({ items: [], nextCursor: null, nearestDates: [] });
});

test('loads for different drops are never marked arrived together unless they are named', async () => {
  const { farm, driver, trip, book } = await newTrip();
  const [near, far] = [await book({ drop: northOf(farm, 20) }), await book()];
  for (const load of [near, far]) await advance(driver, load, 'in_transit');
  const arrive = (bookingIds?: string[]) =>
    driver.post(`/trips/${trip.id}/stage`, { stage: 'arrived', bookingIds });
  expect(await outcomeOf(arrive())).toBe('drops_differ');
  expect((await arrive([near.id])).bookings).toMatchObject([
    { status: 'arrived' },
    { status: 'in_transit' },
  ]);
  expect((await arrive()).bookings).toMatchObject([{ status: 'arrived' }, { status: 'arrived' }]);
});

test('an empty list says whether the person has ever booked', async () => {
  const { farmer, book } = await newTrip();
  const upcoming = () => farmer.get('/bookings', { as: 'customer', when: 'upcoming' });
  expect(await upcoming()).toMatchObject({ items: [], neverBooked: true });
  await farmer.post(`/bookings/${(await book()).id}/cancel`);
  expect(await upcoming()).toMatchObject({ items: [], neverBooked: false });
});
