import { beforeEach, expect, test } from 'vitest';
import { outcomeOf } from './support/client';
import { serverForFile } from './support/file-server';
import {
  addVehicle,
  advance,
  bookShared,
  carrier,
  daysFromNow,
  LASALGAON,
  OZAR,
  PIMPALGAON,
  publishTrip,
  quote,
  requestFixed,
} from './support/fixtures';

const server = await serverForFile();
// Still the day before in UTC.
beforeEach(() => server.clock.set('2031-03-05T00:30:00+05:30'));

/** A hired driver's trip, booked from its last pickup to its first. */
async function loadedTrip() {
  const [owner, driver] = [await carrier(server), await server.signIn()];
  await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: driver.phone });
  await driver.post(`/vehicles/${owner.vehicle.id}/invitation`, { accept: true });
  const trip = await publishTrip(server, owner, { via: [PIMPALGAON, OZAR] });
  const loads = [];
  for (const origin of [OZAR, PIMPALGAON, LASALGAON]) {
    loads.unshift(await bookShared(await server.signIn(), { ...trip, origin }));
  }
  return { owner, driver, trip, loads };
}

test('the run sheet lists loads in route order, with numbers, for driver and owner', async () => {
  const { owner, driver, trip, loads } = await loadedTrip();
  const expected = loads.map(({ id, customer }) => ({ id, customer: { phone: customer.phone } }));
  for (const reader of [driver, owner]) {
    expect(await reader.get(`/trips/${trip.id}/run-sheet`)).toMatchObject({
      trip: { bookedKg: 300 },
      bookings: expected,
    });
  }
});

test('the driver moves on together the loads that he saw and that are ready', async () => {
  const { owner, driver, trip, loads } = await loadedTrip();
  const [seen, unseen, notLoaded] = loads;
  for (const load of [seen, unseen]) await advance(driver, load, 'picked_up');
  const path = `/trips/${trip.id}/stage`;
  const move = async (change: object) =>
    (await driver.post(path, change)).bookings.map(({ status }: { status: string }) => status);

  expect(await outcomeOf(owner.post(path, { stage: 'in_transit' }))).toBe('not_allowed');
  const listed = { stage: 'in_transit', bookingIds: [seen.id, notLoaded.id] };
  expect(await move(listed)).toEqual(['in_transit', 'picked_up', 'confirmed']);
  expect(await move({ stage: 'arrived' })).toEqual(['arrived', 'picked_up', 'confirmed']);
  expect(await move({ stage: 'in_transit' })).toEqual(['arrived', 'in_transit', 'confirmed']);
});

test("the owner's day is India's: each vehicle's trips, hires and driver's allowance", async () => {
  const owner = await carrier(server, { base: LASALGAON });
  const idle = await addVehicle(owner, { driverId: null });
  const at = (days: number, time: string) =>
    publishTrip(server, owner, { departAt: daysFromNow(server, days, time) });
  const [onTheRoad, tonight] = [await at(-1, '23:45'), await at(0, '22:00')];
  await at(1, '00:00');
  await owner.post(`/trips/${(await at(0, '18:00')).id}/cancel`);
  const farmer = await server.signIn();
  const hires = [];
  for (const days of [0, 1]) {
    const pickupAt = daysFromNow(server, days, '09:00');
    const offer = await quote(owner, await requestFixed(server, farmer, { pickupAt }));
    hires.push(await farmer.post(`/offers/${offer.id}/accept`));
  }

  const { items } = await owner.get('/owner/today');
  const dayOf = (id: string) =>
    items.find((day: { vehicle: { id: string } }) => day.vehicle.id === id);
  expect(dayOf(owner.vehicle.id)).toMatchObject({
    trips: [{ id: onTheRoad.id }, { id: tonight.id }],
    jobs: [{ id: hires[0].id }],
    allowance: { freeBookingsUsed: 2, blocked: false },
  });
  expect(dayOf(idle.id)).toMatchObject({ trips: [], jobs: [], allowance: null });
});
