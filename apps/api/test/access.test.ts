import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { connect, outcomeOf, type Person } from './support/client';
import {
  addVehicle,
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
  sharedBooking,
} from './support/fixtures';
import { serverPairForFile } from './support/server-pair';

const server = await serverPairForFile();

const WEEKLY = { weekdays: [1], departTime: '15:00', capacityKg: 500, ratePerKg: 2 };
const ROUTE = { origin: LASALGAON, destination: NASHIK };

/** One body that is valid for every write, so that none is refused before its access check. */
const ANY_BODY = {
  ...{ phone: '9000000000', accept: true, active: false, capacityKg: 200, reason: 'other' },
  ...{ stage: 'in_transit', stars: 5, kind: 'custom', amount: 900 },
};

async function listen(person: Person) {
  const line = await connect({ url: server.socketUrl, token: person.token });
  onTestFinished(() => void line.socket.close());
  const join = async (id: unknown) => (await line.socket.emitWithAck('booking:join', id)).ok;
  return { ...line, join };
}

test("every call on another person's record answers as if there were no such record", async () => {
  const owner = await carrier(server, { base: LASALGAON });
  const farmer = await server.signIn();
  const trip = await publishTrip(server, owner);
  const booking = await bookShared(farmer, trip);
  const request = await requestFixed(server, farmer, { pickupAt: daysFromNow(server, 3) });
  const schedule = await owner.post('/schedules', {
    ...WEEKLY,
    ...ROUTE,
    vehicleId: trip.vehicleId,
  });
  const ids: Record<string, string[]> = {
    vehicles: [owner.vehicle.id],
    trips: [trip.id],
    schedules: [schedule.id],
    bookings: [booking.id, request.id],
    offers: [(await quote(owner, request)).id],
    invoices: [booking.invoices[0].id],
  };
  const stranger = await carrier(server, { profile: { roles: ['customer', 'owner', 'driver'] } });
  const answerTo = async (method: string, path: string) => {
    const reply = await stranger.raw(method, path, method === 'GET' ? undefined : ANY_BODY);
    return `${reply.status} ${await reply.text()}`;
  };

  const { paths } = await server.anonymous.get('/openapi.json');
  const tried = new Set();
  for (const [path, methods] of Object.entries<object>(paths)) {
    const kind = /^\/(\w+)\/{id}/.exec(path)?.[1];
    // It gives what any search gives.
    if (!kind || path === '/trips/{id}/match') continue;
    tried.add(kind);
    for (const method of Object.keys(methods).map((name) => name.toUpperCase())) {
      const missing = await answerTo(method, path.replace('{id}', randomUUID()));
      expect.soft(missing, `${method} ${path}`).toMatch(/^404 /);
      for (const id of ids[kind] ?? []) {
        expect.soft(await answerTo(method, path.replace('{id}', id)), path).toBe(missing);
      }
    }
  }
  expect(tried).toEqual(new Set(Object.keys(ids)));

  const borrowed = { ...stranger, vehicle: owner.vehicle };
  expect(await outcomeOf(publishTrip(server, borrowed))).toBe('not_found');
  const fields = { ...WEEKLY, ...ROUTE, vehicleId: owner.vehicle.id };
  expect(await outcomeOf(stranger.post('/schedules', fields))).toBe('not_found');
  expect(await outcomeOf(addVehicle(stranger, { id: owner.vehicle.id }))).toBe('id_taken');
  const lists = ['/trips', `/trips?scheduleId=${schedule.id}`, '/schedules', '/notifications'];
  for (const path of [...lists, '/bookings', '/offers', '/offers?as=owner', '/requests']) {
    expect.soft((await stranger.get(path)).items, path).toEqual([]);
  }
});

test('farmers on one trip never see each other', async () => {
  const { trip, farmer, booking } = await confirmedLoad(server, { name: 'First farmer' });
  const neighbour = await server.signIn();
  const own = await bookShared(neighbour, trip);
  for (const path of [`/trips/${trip.id}/run-sheet`, `/bookings/${booking.id}`]) {
    expect(await outcomeOf(neighbour.get(path))).toBe('not_found');
  }
  const seen = JSON.stringify([own, await neighbour.get('/bookings')]);
  for (const secret of [farmer.id, farmer.phone, 'First farmer'])
    expect(seen).not.toContain(secret);
});

test("a driver who lost a request sees no phone number, and nothing of the winner's", async () => {
  const [winner, loser] = [
    await carrier(server, { base: LASALGAON }),
    await carrier(server, { base: LASALGAON }),
  ];
  const farmer = await server.signIn();
  const request = await requestFixed(server, farmer);
  await quote(loser, request, 2000);
  const offer = await quote(winner, request, 1777.77);
  expect(JSON.stringify(await farmer.get(`/bookings/${request.id}`))).not.toContain(winner.phone);
  await farmer.post(`/offers/${offer.id}/accept`);

  const paths = [`/bookings/${request.id}`, `/bookings/${request.id}/offers`, '/offers'];
  const seen = JSON.stringify(await Promise.all(paths.map((path) => loser.get(path))));
  for (const secret of [farmer.phone, winner.id, '1777.77']) expect(seen).not.toContain(secret);
  expect(await (await listen(loser)).join(request.id)).toBe(false);
});

test("a booking's room opens to its parties alone", async () => {
  const { driver, farmer, booking } = await confirmedLoad(server);
  await expect(connect({ url: server.url, token: 'made-up' })).rejects.toThrow('unauthorized');
  const [own, stranger] = [await listen(farmer), await listen(await server.signIn())];
  expect(await own.join(booking.id)).toBe(true);
  for (const given of [booking.id, `user:${farmer.id}`, [booking.id], null]) {
    expect(await stranger.join(given)).toBe(false);
  }

  await advance(driver, booking, 'picked_up');
  await driver.post('/me/position', OZAR);
  await expect.poll(() => own.events('driver:position')).toHaveLength(1);
  // An answer on the same socket comes after anything that was sent to it before.
  await stranger.join(booking.id);
  expect(stranger.heard).toEqual([]);
});

test('a driver who is swapped out hears no more on the socket that he has open', async () => {
  const { driver: owner, farmer, booking } = await confirmedLoad(server);
  const [first, second] = [await server.signIn(), await server.signIn()];
  const seat = async (driver: Person) => {
    await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: driver.phone });
    await driver.post(`/vehicles/${owner.vehicle.id}/invitation`, { accept: true });
  };
  await seat(first);
  const [old, own] = [await listen(first), await listen(farmer)];
  expect([await old.join(booking.id), await own.join(booking.id)]).toEqual([true, true]);

  await seat(second);
  await advance(second, booking, 'picked_up');
  await first.post('/me/position', PIMPALGAON);
  await second.post('/me/position', OZAR);
  await expect.poll(() => own.events('driver:position')).toMatchObject([{ lat: OZAR.lat }]);
  expect(await old.join(booking.id)).toBe(false);
  expect([old.events('stage:update'), old.events('driver:position')]).toEqual([[], []]);
  expect(await outcomeOf(first.get(`/bookings/${booking.id}`))).toBe('not_found');
});

test('fares, statuses, counters and owners sent by a client are ignored', async () => {
  const farmer = await server.signIn();
  const forged = { ownerId: farmer.id, status: 'delivered', bookedKg: 499, liveBookings: 9 };
  const owner = await carrier(server, { vehicle: forged });
  const trip = await publishTrip(server, owner, { ...forged, driverId: farmer.id });
  expect(owner.vehicle.ownerId).toBe(owner.id);
  expect(await owner.patch(`/trips/${trip.id}`, forged)).toMatchObject({
    status: 'open',
    bookedKg: 0,
    driverId: owner.id,
  });

  const prices = { fareEstimate: 1, finalAmount: 1, weightKg: 1, customerId: owner.id };
  const booking = await farmer.post('/bookings', { ...sharedBooking(trip), ...forged, ...prices });
  expect(booking).toMatchObject({
    status: 'confirmed',
    fareEstimate: 200,
    finalAmount: null,
    weightKg: 100,
    customerId: farmer.id,
  });
  const allowance = { freeBookingsUsed: 0, subscriptionUntil: '2099-01-01' };
  expect(await owner.patch('/me/driver', allowance)).toMatchObject({
    freeBookingsUsed: 1,
    subscriptionUntil: null,
  });
  const user = await farmer.patch('/me', { id: owner.id, phone: '+919000000000' });
  expect(user).toMatchObject({ id: farmer.id, phone: farmer.phone });
});
