import { expect, test } from 'vitest';
import { outcomeOf } from './support/client';
import { serverForFile } from './support/file-server';
import {
  addVehicle,
  advance,
  bookShared,
  carrier,
  confirmedLoad,
  daysFromNow,
  LASALGAON,
  publishTrip,
  quote,
  requestFixed,
} from './support/fixtures';

const server = await serverForFile();

test.each([
  ['mh-15 ab 1234', 'MH15AB1234', 'MH 15 AB १२३४'],
  ['DL 1C AA 1111', 'DL1CAA1111', 'dl01caa1111'],
  ['22 BH 1234 AB', '22BH1234AB', '22-bh-1234-ab'],
])('the plate %s is stored one way, and only once', async (typed, stored, retyped) => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const vehicle = await addVehicle(owner, { regNo: typed });
  expect(vehicle.regNo).toBe(stored);
  expect(await outcomeOf(addVehicle(other, { regNo: retyped }))).toBe('reg_no_taken');

  await owner.delete(`/vehicles/${vehicle.id}`);
  expect((await addVehicle(other, { regNo: retyped })).regNo).toBe(stored);
});

test.each([
  [{ regNo: 'my tempo' }, 'regNo'],
  [{ capacityKg: 0 }, 'capacityKg'],
  [{ capacityKg: '750' }, 'capacityKg'],
  [{ presetRatePerKg: 0.125 }, 'presetRatePerKg'],
  [{ driverId: '00000000-0000-4000-8000-000000000000' }, 'driverId'],
])('a vehicle with %j is refused by field', async (fields, name) => {
  await expect(addVehicle(await server.signIn(), fields)).rejects.toMatchObject({
    problem: { code: 'invalid_request', detail: expect.stringContaining(name) },
  });
});

test('an edit changes only the fields that it names', async () => {
  const { vehicle, patch } = await carrier(server);
  const edited = await patch(`/vehicles/${vehicle.id}`, { presetRatePerKm: 18.35 });
  expect(edited).toEqual({ ...vehicle, presetRatePerKm: 18.35 });
});

test('a smaller capacity shrinks the trips, but never below what is booked', async () => {
  const { driver: owner, trip } = await confirmedLoad(server);
  const resize = (capacityKg: number) =>
    owner.patch(`/vehicles/${owner.vehicle.id}`, { capacityKg });
  await expect(resize(99)).rejects.toMatchObject({
    problem: { code: 'capacity_below_booked', params: { bookedKg: 100 } },
  });
  await resize(100);
  expect(await owner.get(`/trips/${trip.id}`)).toMatchObject({ capacityKg: 100, status: 'full' });
});

test('off the road it takes no new work and keeps its bookings, until it is back', async () => {
  const owner = await carrier(server, { base: LASALGAON });
  const farmer = await server.signIn();
  const trip = await publishTrip(server, owner);
  const booking = await bookShared(farmer, trip);
  const request = await requestFixed(server, farmer, { pickupAt: daysFromNow(server, 3) });
  await quote(owner, request);

  await owner.patch(`/vehicles/${owner.vehicle.id}`, { active: false });
  const later = { departAt: daysFromNow(server, 2) };
  expect(await outcomeOf(publishTrip(server, owner, later))).toBe('vehicle_inactive');
  expect(await outcomeOf(bookShared(farmer, trip))).toBe('driver_unavailable');
  expect((await farmer.get(`/bookings/${request.id}`)).offers).toMatchObject([
    { status: 'withdrawn' },
  ]);
  expect((await advance(owner, booking, 'picked_up')).status).toBe('picked_up');

  await owner.patch(`/vehicles/${owner.vehicle.id}`, { active: true });
  expect(await outcomeOf(bookShared(farmer, trip))).toBe('ok');
});

test('a vehicle is deleted only once its bookings have ended, and they still name it', async () => {
  const { driver: owner, farmer, booking } = await confirmedLoad(server);
  const path = `/vehicles/${owner.vehicle.id}`;
  const empty = await publishTrip(server, owner, { departAt: daysFromNow(server, 2) });
  expect(await outcomeOf(owner.delete(path))).toBe('vehicle_has_bookings');
  expect((await owner.get(`/trips/${empty.id}`)).status).toBe('open');

  await advance(owner, booking, 'delivered');
  await owner.delete(path);
  expect((await owner.get('/vehicles')).items).toEqual([]);
  expect((await owner.get('/me/driver')).vehicles).toEqual([]);
  expect((await owner.get('/trips', { when: 'upcoming' })).items).toEqual([]);
  expect(await outcomeOf(bookShared(farmer, empty))).toBe('trip_closed');
  expect(await outcomeOf(owner.patch(path, { active: true }))).toBe('not_found');
  expect((await farmer.get(`/bookings/${booking.id}`)).vehicle.regNo).toBe(owner.vehicle.regNo);
});

test('a large fleet comes in pages of 20, each vehicle once', async () => {
  const owner = await server.signIn();
  server.clock.set(server.clock.now());
  for (let count = 0; count < 21; count++) await addVehicle(owner);
  const first = await owner.get('/vehicles');
  const second = await owner.get('/vehicles', { cursor: first.nextCursor });
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([20, 1, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(21);
});
