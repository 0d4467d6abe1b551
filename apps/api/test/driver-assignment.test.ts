import { formatRegNo } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { connect, newPhone, outcomeOf, type Person } from './support/client';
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
  type Carrier,
} from './support/fixtures';

const server = await serverForFile();

const invite = (owner: Carrier, phone: string) =>
  owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone });
const answer = (driver: Person, owner: Carrier, accept = true) =>
  driver.post(`/vehicles/${owner.vehicle.id}/invitation`, { accept });
const vehicleOf = (owner: Carrier) => owner.get(`/vehicles/${owner.vehicle.id}`);
const used = async (driver: Person) => (await driver.get('/me/driver')).freeBookingsUsed;

async function swapTo(driver: Person, owner: Carrier) {
  await invite(owner, driver.phone);
  await answer(driver, owner);
}

async function hire(driver: Carrier) {
  const farmer = await server.signIn();
  const offer = await quote(driver, await requestFixed(server, farmer));
  return farmer.post(`/offers/${offer.id}/accept`);
}

test('"I drive this" is instant, and makes the owner a driver', async () => {
  const owner = await server.signIn({ roles: ['owner'] });
  const vehicle = await addVehicle(owner, { driverId: null });
  expect(await outcomeOf(publishTrip(server, { ...owner, vehicle }))).toBe('vehicle_no_driver');
  const typed = `0${owner.phone.slice(3)}`;
  expect((await invite({ ...owner, vehicle }, typed)).driverId).toBe(owner.id);
  expect((await owner.get('/me')).roles).toContain('driver');
});

test('a number with no account is invited alike, and drives only once it accepts', async () => {
  const owner = await carrier(server);
  const [known, phone] = [await server.signIn(), newPhone()];
  const reply = await invite(owner, known.phone);
  expect(await invite(owner, phone)).toEqual({ ...reply, invitedPhone: phone });
  expect(await outcomeOf(answer(known, owner))).toBe('not_found');

  const driver = await server.signIn({ phone });
  expect((await driver.get('/me/driver')).invitations).toMatchObject([
    { vehicle: { id: owner.vehicle.id }, owner: { id: owner.id } },
  ]);
  expect(await outcomeOf(driver.get(`/vehicles/${owner.vehicle.id}`))).toBe('not_found');
  expect(await answer(driver, owner)).toMatchObject({
    invitations: [],
    vehicles: [{ id: owner.vehicle.id }],
  });
  expect(await vehicleOf(owner)).toMatchObject({ driverId: driver.id, invitedPhone: null });
});

test('an invitation that is declined or withdrawn leaves the present driver in place', async () => {
  const owner = await carrier(server);
  const driver = await server.signIn();
  await invite(owner, driver.phone);
  await answer(driver, owner, false);
  expect(await vehicleOf(owner)).toEqual(owner.vehicle);

  const { socket, events } = await connect(driver);
  await invite(owner, driver.phone);
  expect(await invite(owner, owner.phone)).toEqual(owner.vehicle);
  expect(await outcomeOf(answer(driver, owner))).toBe('not_found');
  // His phone hears of the invitation and of its end.
  await expect.poll(() => events('fleet:update').length).toBe(2);
  socket.close();
});

test.each([
  [true, 'has agreed to drive'],
  [false, 'said no to driving'],
])('the owner is told which vehicle an answer of %s is about', async (accept, words) => {
  const owner = await carrier(server);
  const driver = await server.signIn();
  await invite(owner, driver.phone);
  await answer(driver, owner, accept);
  await expect
    .poll(async () => (await owner.get('/notifications')).items[0]?.text)
    .toContain(`${words} your vehicle ${formatRegNo(owner.vehicle.regNo)}.`);
});

test('a swap moves future trips and waiting loads, tells their customers, and leaves loads aboard', async () => {
  const { driver: owner, farmer: early, booking: aboard } = await confirmedLoad(server);
  await advance(owner, aboard, 'picked_up');
  const trip = await publishTrip(server, owner, { departAt: daysFromNow(server, 2) });
  const farmer = await server.signIn();
  const waiting = await bookShared(farmer, trip);
  const driver = await server.signIn();
  const messages = async (person: Person) =>
    (await person.get('/notifications', { channel: 'push' })).items.length;
  await expect.poll(() => messages(farmer)).toBe(1);

  await swapTo(driver, owner);
  expect((await driver.get('/trips')).items).toMatchObject([{ id: trip.id }]);
  expect((await farmer.get(`/bookings/${waiting.id}`)).driver.phone).toBe(driver.phone);
  await expect.poll(() => messages(farmer)).toBe(2);
  expect((await early.get(`/bookings/${aboard.id}`)).driverId).toBe(owner.id);
  expect([await used(owner), await used(driver)]).toEqual([1, 1]);
  expect(await outcomeOf(advance(owner, waiting, 'picked_up'))).toBe('not_allowed');
  expect(await outcomeOf(advance(driver, waiting, 'picked_up'))).toBe('ok');
});

test('a swap to a driver who is booked for the same hours is refused whole', async () => {
  const owner = await carrier(server, { base: LASALGAON });
  const driver = await carrier(server, { base: LASALGAON });
  const job = await hire(owner);
  await hire(driver);
  expect(await outcomeOf(swapTo(driver, owner))).toBe('vehicle_busy');
  expect(await vehicleOf(owner)).toMatchObject({ driverId: owner.id, invitedPhone: driver.phone });
  expect((await owner.get(`/bookings/${job.id}`)).driverId).toBe(owner.id);
});

test('a driver is removed only once the bookings have ended, and the empty trips go too', async () => {
  const { driver: owner, trip, farmer, booking } = await confirmedLoad(server);
  const remove = () => owner.delete(`/vehicles/${owner.vehicle.id}/driver`);
  expect(await outcomeOf(remove())).toBe('vehicle_has_bookings');
  await farmer.post(`/bookings/${booking.id}/cancel`);
  expect((await remove()).driverId).toBeNull();
  expect((await owner.get(`/trips/${trip.id}`)).status).toBe('cancelled');
});

test("a hired driver can leave, but cannot do the owner's part", async () => {
  const owner = await carrier(server);
  const driver = await server.signIn();
  await swapTo(driver, owner);
  await invite(owner, newPhone());
  const path = `/vehicles/${owner.vehicle.id}`;
  expect((await driver.get(path)).invitedPhone).toBeNull();
  expect([
    await outcomeOf(driver.patch(path, { presetRatePerKm: 1 })),
    await outcomeOf(driver.post(`${path}/driver`, { phone: newPhone() })),
    await outcomeOf(driver.delete(path)),
  ]).toEqual(['not_allowed', 'not_allowed', 'not_allowed']);

  await driver.delete(`${path}/driver`);
  expect(await outcomeOf(driver.get(path))).toBe('not_found');
});
