import { expect, test } from 'vitest';
import { outcomeOf } from './support/client';
import { cancel, newDistrict, reread, requestIds } from './support/district';
import { serverForFile } from './support/file-server';
import {
  addVehicle,
  advance,
  bookShared,
  daysFromNow,
  journey,
  publishTrip,
  quote,
  type Carrier,
} from './support/fixtures';

const server = await serverForFile();

/** One driver with two vehicles, each with a trip tomorrow at 06:00. */
async function twoTrips() {
  const district = await newDistrict(server);
  const { farm: origin, market: destination, farmer } = district;
  const driver = await district.driver();
  const second = { ...driver, vehicle: await addVehicle(driver) };
  const publish = (by: Carrier, fields = {}) =>
    publishTrip(server, by, { origin, destination, ...fields });
  const [first, other] = [await publish(driver), await publish(second)];
  const onSale = async () => {
    const query = {
      ...journey(origin, destination),
      date: daysFromNow(server, 1, '12:00').slice(0, 10),
    };
    return (await farmer.get('/trips/search', query)).items.map(({ id }: { id: string }) => id);
  };
  const pausedBy = async ({ id }: { id: string }) => (await driver.get(`/trips/${id}`)).pausedBy;
  return {
    ...district,
    newDriver: district.driver,
    driver,
    second,
    publish,
    first,
    other,
    onSale,
    pausedBy,
  };
}

test("a booking takes the driver's other trip off sale until his last load has gone", async () => {
  const { farmer, first, other, onSale, pausedBy } = await twoTrips();
  expect(await onSale()).toHaveLength(2);
  const loads = [await bookShared(farmer, first), await bookShared(farmer, first)];
  for (const load of loads) {
    expect(await onSale()).toEqual([first.id]);
    expect([await pausedBy(first), await pausedBy(other)]).toEqual([undefined, 'vehicle_busy']);
    expect(await outcomeOf(bookShared(farmer, other))).toBe('vehicle_busy');
    await cancel(farmer, load);
  }
  expect(await onSale()).toHaveLength(2);
  expect(await outcomeOf(bookShared(farmer, other))).toBe('ok');
});

test('no kind of work fits into the hours of a booked trip, and any fits after them', async () => {
  const { farmer, driver, second, first, other, publish, ask } = await twoTrips();
  await driver.post(`/trips/${other.id}/cancel`);
  await bookShared(farmer, first);
  const request = await ask();
  expect((await reread(driver, request)).request.forDriver.vehicles).toMatchObject([
    { busy: true },
    { busy: true },
  ]);
  const next = await publish(second, { departAt: first.arriveAt });
  expect([
    await outcomeOf(
      driver.patch(`/trips/${next.id}`, { departAt: daysFromNow(server, 1, '05:00') }),
    ),
    await outcomeOf(publish(second, { departAt: daysFromNow(server, 1, '05:00') })),
    await outcomeOf(quote(driver, request)),
    await outcomeOf(ask({ vehicleId: second.vehicle.id })),
    await outcomeOf(bookShared(farmer, next)),
  ]).toEqual(['vehicle_busy', 'vehicle_busy', 'vehicle_busy', 'vehicle_busy', 'ok']);
});

test('a swap to a driver with a booked trip in those hours is refused whole', async () => {
  const { farmer, driver, first, publish, newDriver } = await twoTrips();
  const owner = await newDriver();
  const load = await bookShared(farmer, await publish(owner));
  await bookShared(farmer, first);
  await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: driver.phone });
  const swap = driver.post(`/vehicles/${owner.vehicle.id}/invitation`, { accept: true });
  expect(await outcomeOf(swap)).toBe('vehicle_busy');
  expect((await reread(farmer, load)).driverId).toBe(owner.id);
});

test('the database itself refuses a second hold on the same hours', async () => {
  const { farmer, first, other } = await twoTrips();
  await bookShared(farmer, first);
  const { id: tripId, vehicleId, driverId, departAt, arriveAt } = other;
  const row = { tripId, vehicleId, driverId, hours: `[${departAt},${arriveAt})` };
  const inserting = server.ctx.db.insertInto('reservations').values(row).execute();
  await expect(inserting).rejects.toMatchObject({ constraint: 'driver_reserved' });
});

test("a hire that borrows a trip's id does not touch that trip's hours", async () => {
  const { farmer, first, hire, newDriver } = await twoTrips();
  await hire(await newDriver(), { id: first.id });
  expect(await outcomeOf(bookShared(farmer, first))).toBe('ok');
});

test('a breakdown pauses the trip until its owner resumes it', async () => {
  const { farmer, driver: owner, first, other, onSale, pausedBy } = await twoTrips();
  await owner.post(`/trips/${other.id}/cancel`);
  const driver = await server.signIn();
  await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: driver.phone });
  await driver.post(`/vehicles/${owner.vehicle.id}/invitation`, { accept: true });
  await driver.post(`/bookings/${(await bookShared(farmer, first)).id}/release`, {
    reason: 'no_show',
  });
  await driver.post(`/bookings/${(await bookShared(farmer, first)).id}/release`, {
    reason: 'breakdown',
  });
  expect([await onSale(), await pausedBy(first)]).toEqual([[], 'breakdown']);
  expect(await outcomeOf(bookShared(farmer, first))).toBe('trip_closed');
  expect(await outcomeOf(driver.post(`/trips/${first.id}/resume`))).toBe('not_allowed');
  await owner.post(`/trips/${first.id}/resume`);
  expect([await onSale(), await pausedBy(first)]).toEqual([[first.id], undefined]);
});

test("a trip's other loads read as broken down until it resumes or they move on", async () => {
  const { farmer, driver, first } = await twoTrips();
  const load = () => bookShared(farmer, first);
  const [released, moved, waiting] = [await load(), await load(), await load()];
  const marks = async () => [
    (await reread(farmer, moved)).brokenDown,
    (await reread(farmer, waiting)).brokenDown,
  ];
  await driver.post(`/bookings/${released.id}/release`, { reason: 'breakdown' });
  expect(await marks()).toEqual([true, true]);
  await advance(driver, moved, 'picked_up');
  expect(await marks()).toEqual([undefined, true]);
  await driver.post(`/trips/${first.id}/resume`);
  expect(await marks()).toEqual([undefined, undefined]);
});

test("a hire blocks the trips in its hours, and its breakdown pauses that vehicle's", async () => {
  const { driver, first, other, hire, pausedBy } = await twoTrips();
  const job = await hire(driver, { vehicleId: driver.vehicle.id });
  expect([await pausedBy(first), await pausedBy(other)]).toEqual(['vehicle_busy', 'vehicle_busy']);
  await driver.post(`/bookings/${job.id}/release`, { reason: 'breakdown' });
  expect([await pausedBy(first), await pausedBy(other)]).toEqual(['breakdown', undefined]);
});

test('a driver who broke down is not sent her replacement request, but is sent those of others', async () => {
  const { farm, market, farmer, driver, first, ask, newDriver } = await twoTrips();
  const sound = await newDriver();
  await driver.post(`/bookings/${(await bookShared(farmer, first)).id}/release`, {
    reason: 'breakdown',
  });
  const [tempo] = (await farmer.get('/requests/preview', journey(farm, market))).types;
  expect(tempo).toMatchObject({ recipients: 1, able: 1 });
  const [hers, anothers] = [await ask(), await ask({}, await server.signIn())];
  expect(hers.request.asked).toBe(1);
  expect(await requestIds(driver)).toEqual([anothers.id]);
  expect(await requestIds(sound)).toEqual([hers.id, anothers.id]);
});

test('a trip that stops taking loads has not left until its time, and can start again', async () => {
  const { farmer, driver, first, other, onSale } = await twoTrips();
  const act = (action: string, { id } = first) => driver.post(`/trips/${id}/${action}`);
  await act('cancel', other);
  expect(await act('close')).toMatchObject({ status: 'open', pausedBy: 'loads_stopped' });
  expect((await driver.get('/trips', { when: 'upcoming' })).items).toMatchObject([
    { id: first.id },
  ]);
  expect(await onSale()).toEqual([]);
  await act('resume');
  const load = await bookShared(farmer, first);
  await act('close');
  server.clock.set(first.departAt);
  expect((await act('close')).status).toBe('departed');
  expect(await outcomeOf(act('resume'))).toBe('trip_closed');
  await advance(driver, load, 'delivered');
  expect((await act('close')).status).toBe('completed');
});
