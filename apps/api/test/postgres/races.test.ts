import { afterAll, describe, expect, inject, it } from 'vitest';
import { connect, outcomeOf, signIn, type Person } from '../support/client';
import { runCommand } from '../support/command';
import {
  accept,
  bookingsUsed,
  cancel,
  newDistrict,
  offerStatuses,
  preset,
  reread,
} from '../support/district';
import { TEMPLATE } from '../support/engines';
import {
  addVehicle,
  advance,
  bookShared,
  carrier,
  confirmedLoad,
  daysFromNow,
  publishTrip,
  quote,
} from '../support/fixtures';
import { createDatabase } from '../support/postgres';
import { raceTrack, tally, through } from '../support/racing';
import { spawnServer } from '../support/server-process';

const { clusterUrl } = inject('engine') as { clusterUrl: string };
const env = { DATABASE_URL: await createDatabase(clusterUrl, TEMPLATE) };
const [east, west] = await Promise.all([spawnServer(env), spawnServer(env)]);
afterAll(() => Promise.all([east.stop(), west.stop()]));
const race = await raceTrack(env.DATABASE_URL);

const onEast = <Caller extends Person>(person: Caller) => through(east, person);
const onWest = <Caller extends Person>(person: Caller) => through(west, person);
const allAtOnce = (people: Person[], write: (person: Person) => Promise<unknown>) =>
  Promise.all(
    people.map((person, index) => outcomeOf(write((index % 2 ? onEast : onWest)(person)))),
  );

describe('a crowd on two servers', () => {
  it('of 20 farmers never overbooks, and the losers leave no trace', async () => {
    const driver = await carrier(east);
    const trip = await publishTrip(east, driver);
    const farmers = await Promise.all(Array.from({ length: 20 }, () => signIn(east.url)));
    const outcomes = await allAtOnce(farmers, (farmer) => bookShared(farmer, trip));
    expect(tally(outcomes)).toEqual({ ok: 5, capacity_exceeded: 15 });
    expect(await driver.get(`/trips/${trip.id}/run-sheet`)).toMatchObject({
      trip: { bookedKg: 500, status: 'full' },
      bookings: { length: 5 },
    });
    expect(await bookingsUsed(driver)).toBe(5);
    for (const loser of farmers.filter((_, index) => outcomes[index] !== 'ok')) {
      for (const list of ['/bookings', '/notifications'])
        expect((await loser.get(list)).items).toEqual([]);
    }
  });

  it('of ten drivers gets exactly five offers of a kind in', async () => {
    const { farmer, drivers, ask } = await newDistrict(east);
    const ten = await drivers(10);
    for (const [kind, send] of [
      ['custom', quote],
      ['preset', preset],
    ] as const) {
      const request = await ask();
      const outcomes = await allAtOnce(ten, (driver) => send(driver, request));
      expect(tally(outcomes)).toEqual({ ok: 5, [`offers_full_${kind}`]: 5 });
      expect(await offerStatuses(farmer, request)).toEqual(Array(5).fill('pending'));
    }
  });
});

describe.each([0, 1] as const)('two writes on two servers, number %d first', (first) => {
  /** The one that starts first wins, and the other is refused with its code. */
  const firstWins = (...refusals: [string, string]) =>
    refusals.map((code, index) => (index === first ? 'ok' : code));

  async function quotedRequest() {
    const district = await newDistrict(east);
    const [driver, rival] = [await district.driver(), await district.driver()];
    const request = await district.ask();
    const [offer, dearer] = [await quote(driver, request), await quote(rival, request, 1600)];
    const accepting = () => accept(onEast(district.farmer), offer);
    return { ...district, driver, rival, request, offer, dearer, accepting };
  }

  it('accept against another accept', async () => {
    const { farmer, request, dearer, accepting } = await quotedRequest();
    const outcomes = await race([accepting, () => accept(onWest(farmer), dearer)], first);
    expect(outcomes).toEqual(firstWins('request_closed', 'request_closed'));
    expect(await offerStatuses(farmer, request)).toEqual(
      first ? ['rejected', 'accepted'] : ['accepted', 'rejected'],
    );
  });

  it("loads on the trips of one driver's two vehicles", async () => {
    const driver = await carrier(east);
    const second = { ...driver, vehicle: await addVehicle(driver) };
    const trips = [await publishTrip(east, driver), await publishTrip(east, second)];
    const farmers = [onEast(await signIn(east.url)), onWest(await signIn(east.url))] as const;
    const outcomes = await race(
      [() => bookShared(farmers[0], trips[0]), () => bookShared(farmers[1], trips[1])],
      first,
    );
    expect(outcomes).toEqual(firstWins('vehicle_busy', 'vehicle_busy'));
  });

  it("a swap against a load on the new driver's own trip", async () => {
    const { driver: owner } = await confirmedLoad(east);
    const driver = await carrier(east);
    const [trip, farmer] = [await publishTrip(east, driver), await signIn(east.url)];
    await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: driver.phone });
    const swap = () =>
      onEast(driver).post(`/vehicles/${owner.vehicle.id}/invitation`, { accept: true });
    const outcomes = await race([swap, () => bookShared(onWest(farmer), trip)], first);
    expect(outcomes).toEqual(firstWins('vehicle_busy', 'vehicle_busy'));
  });

  it("a direct request's yes against her choice of another driver", async () => {
    const { farmer, driver, ask } = await newDistrict(east);
    const [asked, other] = [await driver(), await driver()];
    const request = await ask({ vehicleId: asked.vehicle.id });
    const replace = () =>
      ask({ vehicleId: other.vehicle.id, replaces: request.id }, onWest(farmer));
    const outcomes = await race([() => preset(onEast(asked), request), replace], first);
    expect(outcomes).toEqual(firstWins('request_closed', 'request_closed'));
  });

  it('accept against a withdrawal', async () => {
    const { farmer, driver, request, offer, accepting } = await quotedRequest();
    const outcomes = await race(
      [accepting, () => onWest(driver).post(`/offers/${offer.id}/withdraw`)],
      first,
    );
    expect(outcomes).toEqual(firstWins('offer_closed', 'offer_closed'));
    expect(await offerStatuses(farmer, request)).toEqual(
      first ? ['withdrawn', 'pending'] : ['accepted', 'rejected'],
    );
  });

  it('accept against a cancellation', async () => {
    const { farmer, driver, request, accepting, hire } = await quotedRequest();
    const outcomes = await race([accepting, () => cancel(onWest(farmer), request)], first);
    expect(outcomes).toEqual(firstWins('request_closed', 'ok'));
    expect((await reread(farmer, request)).status).toBe('cancelled');
    expect(await offerStatuses(farmer, request)).not.toContain('pending');
    expect(await bookingsUsed(driver)).toBe(0);
    expect((await hire(driver)).status).toBe('confirmed');
  });

  it('accept against a late quote', async () => {
    const { farmer, farm, request, accepting } = await quotedRequest();
    const late = await carrier(east, { base: farm });
    const outcomes = await race([accepting, () => quote(onWest(late), request)], first);
    expect(outcomes).toEqual(firstWins('ok', 'request_closed'));
    expect(await offerStatuses(farmer, request)).not.toContain('pending');
  });

  it('two customers accept one vehicle for the same hours', async () => {
    const { driver, ask, accepting } = await quotedRequest();
    const neighbour = await signIn(east.url);
    const offer = await quote(driver, await ask({}, neighbour));
    const outcomes = await race([accepting, () => accept(onWest(neighbour), offer)], first);
    expect(outcomes).toEqual(firstWins('vehicle_busy', 'vehicle_busy'));
  });

  it('a fixed hire against a shared booking for the same hours', async () => {
    const { driver, accepting } = await quotedRequest();
    const [trip, neighbour] = [await publishTrip(east, driver), await signIn(east.url)];
    const outcomes = await race([accepting, () => bookShared(onWest(neighbour), trip)], first);
    expect(outcomes).toEqual(firstWins('vehicle_busy', 'vehicle_busy'));
  });

  it('two confirmations at 99 bookings used', async () => {
    const { driver, accepting } = await quotedRequest();
    const trip = await publishTrip(east, driver, { departAt: daysFromNow(east, 3) });
    const trader = await signIn(east.url);
    for (let used = 0; used < 99; used++) await bookShared(trader, trip, 1);
    const outcomes = await race([accepting, () => bookShared(onWest(trader), trip)], first);
    expect(outcomes).toEqual(firstWins('driver_unavailable', 'driver_unavailable'));
    expect(await bookingsUsed(driver)).toBe(100);
  });

  it('a cancellation against the pickup', async () => {
    const { driver, farmer, booking } = await confirmedLoad(east);
    const outcomes = await race(
      [() => cancel(onEast(farmer), booking), () => advance(onWest(driver), booking, 'picked_up')],
      first,
    );
    expect(outcomes).toEqual(firstWins('already_picked_up', 'booking_ended'));
  });

  async function bookingAgainst(
    end: (scene: {
      driver: Person;
      farmer: Person;
      trip: { id: string; vehicleId: string };
    }) => Promise<unknown>,
  ) {
    const [driver, farmer] = [await carrier(east), await signIn(east.url)];
    const trip = await publishTrip(east, driver);
    const ending = () => end({ driver: onWest(driver), farmer: onWest(farmer), trip });
    const outcomes = await race([() => bookShared(onEast(farmer), trip), ending], first);
    return { outcomes, live: (await farmer.get('/bookings', { when: 'upcoming' })).items.length };
  }

  it("a booking against its trip's cancellation", async () => {
    expect(
      await bookingAgainst(({ driver, trip }) => driver.post(`/trips/${trip.id}/cancel`)),
    ).toEqual({
      outcomes: firstWins('trip_closed', 'ok'),
      live: 0,
    });
  });

  it("a booking against its vehicle's deletion", async () => {
    expect(
      await bookingAgainst(({ driver, trip }) => driver.delete(`/vehicles/${trip.vehicleId}`)),
    ).toEqual({
      outcomes: firstWins('trip_closed', 'vehicle_has_bookings'),
      live: first ? 0 : 1,
    });
  });

  // A job that came first may finish: erasure waits for it.
  it.each([
    ['farmer', 'deletion_requested'],
    ['driver', 'driver_unavailable'],
  ] as const)("a booking against the deletion of the %s's account", async (who, refusal) => {
    expect(await bookingAgainst((scene) => scene[who].post('/me/deletion'))).toEqual({
      outcomes: firstWins(refusal, 'ok'),
      live: first ? 0 : 1,
    });
  });

  it("a driver's yes to a direct request against the deletion of the customer's account", async () => {
    const { farmer, driver: newDriver, ask } = await newDistrict(east);
    const driver = await newDriver();
    const request = await ask({ vehicleId: driver.vehicle.id });
    const outcomes = await race(
      [() => preset(onEast(driver), request), () => onWest(farmer).post('/me/deletion')],
      first,
    );
    expect(outcomes).toEqual(firstWins('request_closed', 'ok'));
    expect((await reread(farmer, request)).status).toBe(first ? 'cancelled' : 'confirmed');
  });
});

it('sends an event on one server to a phone on the other', async () => {
  const { driver, farmer, booking } = await confirmedLoad(east);
  const { socket, events } = await connect(onWest(farmer));
  await advance(driver, booking, 'picked_up');
  await expect.poll(() => events('stage:update')).toMatchObject([{ stage: 'picked_up' }]);
  socket.close();
});

it('leaves the audit clean', async () => {
  expect(await runCommand(env, 'audit')).toMatchObject({ code: 0, out: 'The audit is clean.\n' });
});
