import { formatRegNo, LIMITS } from '@rural-cargo/shared';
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
import { tablesHolding } from './support/tables';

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

test('a swap hands over the trip and all its live loads, and leaves what was delivered', async () => {
  const { driver: owner, trip, farmer, booking: aboard } = await confirmedLoad(server);
  const [waiting, delivered] = [await bookShared(farmer, trip), await bookShared(farmer, trip)];
  await advance(owner, aboard, 'picked_up');
  await advance(owner, delivered, 'delivered');
  const later = await publishTrip(server, owner, { departAt: daysFromNow(server, 2) });
  const driver = await server.signIn();
  const ids = async (person: Person, path: string) =>
    (await person.get(path)).items.map(({ id }: { id: string }) => id).sort();

  await swapTo(driver, owner);
  expect(await ids(driver, '/trips?as=driver&when=upcoming')).toEqual([trip.id, later.id].sort());
  expect(await ids(driver, '/bookings?as=driver')).toEqual([aboard.id, waiting.id].sort());
  expect(await ids(owner, '/bookings?as=driver')).toEqual([delivered.id]);
  expect((await farmer.get(`/bookings/${aboard.id}`)).driver.phone).toBe(driver.phone);
  expect([await used(owner), await used(driver)]).toEqual([1, 2]);
  expect(await outcomeOf(advance(owner, waiting, 'picked_up'))).toBe('not_allowed');
  expect(await outcomeOf(bookShared(farmer, trip))).toBe('ok');
  await advance(driver, waiting, 'picked_up');
  for (const stage of ['in_transit', 'arrived'])
    await driver.post(`/trips/${trip.id}/stage`, { stage });
  for (const { id } of [aboard, waiting]) {
    expect((await driver.post(`/bookings/${id}/stage`, { stage: 'delivered' })).status).toBe(
      'delivered',
    );
  }
});

test("a swap frees the old driver's hours and holds the new one's", async () => {
  const { driver: owner } = await confirmedLoad(server);
  const driver = await carrier(server);
  await swapTo(driver, owner);
  expect(await outcomeOf(publishTrip(server, driver))).toBe('vehicle_busy');
  const second = { ...owner, vehicle: await addVehicle(owner) };
  expect(await outcomeOf(publishTrip(server, second))).toBe('ok');
});

test("a hire's offer says so while its job is another driver's", async () => {
  const owner = await carrier(server, { base: LASALGAON });
  await hire(owner);
  const offer = async () => (await owner.get('/offers')).items[0];
  await swapTo(await server.signIn(), owner);
  expect(await offer()).toMatchObject({ status: 'accepted', endReason: 'driver_changed' });
  await invite(owner, owner.phone);
  expect(await offer()).not.toHaveProperty('endReason');
});

test('an invitation goes by SMS to a number with no account, which is not kept', async () => {
  const owner = await carrier(server, { profile: { language: 'mr' } });
  const phone = newPhone();
  await invite(owner, phone);
  await expect
    .poll(() => server.sentSms.filter(({ to }) => to === phone))
    .toMatchObject([
      {
        template: 'vehicle_invitation.mr',
        text: expect.stringContaining(formatRegNo(owner.vehicle.regNo)),
      },
    ]);
  await invite(owner, owner.phone);
  await expect.poll(() => tablesHolding(server.ctx.db, [phone])).toEqual([]);
  expect((await owner.get('/notifications')).items).toEqual([]);
});

test("a day's invitations are limited, whether or not the numbers have accounts", async () => {
  const owner = await carrier(server);
  const known = await server.signIn();
  for (let sent = 0; sent < LIMITS.invitationsPerDay; sent++)
    await invite(owner, sent % 2 ? newPhone() : known.phone);
  for (const phone of [known.phone, newPhone()])
    expect(await outcomeOf(invite(owner, phone))).toBe('too_many_invitations');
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
