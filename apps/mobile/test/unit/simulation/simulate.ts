import { DAY_MS, MINUTE_MS } from '@rural-cargo/shared';
import type { Trip } from '@rural-cargo/shared/wire';
import {
  carrier,
  daysFromNow,
  LASALGAON,
  publishTrip,
} from '../../../../api/test/support/fixtures';
import type { TestServer } from '../../../../api/test/support/server';
import { audit } from './audit';
import { auditOrder, auditSpace } from './audit-order';
import { createDice, type Dice } from './dice';
import { driverChoice, farmerChoice, rebooking } from './people';
import { count, SimulatedPhone, type Tally } from './phone';

const FARMERS = 5;
const DRIVERS = 6;
/** Then new people take over, before the drivers' free bookings and the trips' room run out. */
const ACTIONS_PER_VILLAGE = 500;

async function signInAgain(server: TestServer, phone: SimulatedPhone) {
  // Past the hourly limit on sign-in codes.
  server.clock.advance(13 * MINUTE_MS);
  await server.anonymous.post('/auth/otp', { phone: phone.person.phone });
  const session = await server.anonymous.post('/auth/verify', {
    phone: phone.person.phone,
    code: '123456',
  });
  phone.person.token = session.token;
  phone.tokenRefused = false;
  await phone.restart();
}

async function refreshScreen({ person, bookings }: SimulatedPhone, isDriver: boolean) {
  const paths = isDriver
    ? ['/bookings?as=driver&when=upcoming', '/requests']
    : ['/bookings?when=upcoming'];
  const pages = await Promise.all(paths.map((path) => person.get(path)));
  const delivered = isDriver ? [] : (await person.get('/bookings?when=past')).items.slice(0, 1);
  bookings.clear();
  for (const booking of [...pages.flatMap(({ items }) => items), ...delivered])
    bookings.set(booking.id, booking);
}

async function runVillage(server: TestServer, dice: Dice, actions: number, tally: Tally) {
  const farmers: SimulatedPhone[] = [];
  const drivers: SimulatedPhone[] = [];
  const trips: Trip[] = [];
  while (farmers.length < FARMERS)
    farmers.push(new SimulatedPhone(await server.signIn(), dice, tally));
  while (drivers.length < DRIVERS) {
    const driver = await carrier(server, { base: LASALGAON });
    trips.push(
      await publishTrip(server, driver, { departAt: daysFromNow(server, 2), capacityKg: 1000 }),
    );
    drivers.push(new SimulatedPhone(driver, dice, tally));
  }
  /** A trip for each farmer that nobody else books or drives, so that its space is hers alone. */
  const ownTrips = new Map<SimulatedPhone, Trip>();
  for (const farmer of farmers) {
    const fields = { departAt: daysFromNow(server, 2), capacityKg: 500 };
    ownTrips.set(farmer, await publishTrip(server, await carrier(server), fields));
  }
  const phones = [...farmers, ...drivers];
  const expired = new Set<SimulatedPhone>();
  const renew = async (phone: SimulatedPhone) =>
    expired.delete(phone) && signInAgain(server, phone);
  const happens = (event: string, percent: number) =>
    dice.chance(percent) && (count(tally, event), true);
  for (const phone of phones) await phone.restart();

  for (let done = 0; done < actions;) {
    server.clock.advance(dice.between(1, 20) * 1000);
    const phone = dice.pick(phones)!;
    const isDriver = drivers.includes(phone);
    if (dice.chance(phone.signal ? 10 : 25)) phone.signal = !phone.signal;
    if (phone.tokenRefused) await renew(phone);
    if (happens('phone restarts', 3)) await phone.restart();
    if (happens('server restarts', 0.3)) await server.restart(() => phone.wait(MINUTE_MS));
    if (phone.signal && !expired.has(phone) && dice.chance(50))
      await refreshScreen(phone, isDriver);
    if (!expired.has(phone) && happens('expired tokens', 1)) {
      await phone.person.post('/auth/sign-out');
      expired.add(phone);
    }
    if (dice.chance(20)) await phone.lateCopies.shift()?.();

    const waiting = dice.pick(phone.state.actions);
    if (waiting && dice.chance(5) && (await phone.queue.discard(waiting.id)) === 'discarded') {
      phone.dropped.add(waiting.id);
      count(tally, 'discards');
    }
    await phone.wait(dice.between(1, 40) * 1000);

    const pickupAt = daysFromNow(server, dice.between(3, 12));
    const ownTrip = ownTrips.get(phone);
    const requests =
      ownTrip && happens('rebookings', 15)
        ? rebooking(phone, dice, ownTrip)
        : [isDriver ? driverChoice(phone, dice) : farmerChoice(phone, dice, trips, pickupAt)];
    for (const request of requests.filter((chosen) => !!chosen).slice(0, actions - done)) {
      const { status } = await phone.submit(request);
      if (status === 'not_saved') count(tally, 'shown as not saved');
      else done++;
    }
    const coldStarts = !phone.signal && dice.chance(30) ? dice.between(1, 4) : 0;
    for (let start = 0; start < coldStarts; start++) await phone.startWithNoNetwork();
  }

  for (const phone of phones) {
    phone.signal = true;
    phone.faulty = false;
    await renew(phone);
    await phone.queue.retry();
    await phone.wait(MINUTE_MS);
    for (const deliver of phone.lateCopies) await deliver();
  }
  for (const [farmer, trip] of ownTrips) auditSpace(farmer, trip);
  phones.forEach(auditOrder);
  await audit(farmers, drivers, trips, () => server.clock.advance(200));

  for (const { saved, applied, dropped } of phones) {
    for (const id of saved.keys())
      if (!applied.has(id) && !dropped.has(id)) count(tally, 'taken back unsent');
    applied.forEach(() => count(tally, 'applied'));
    dropped.forEach(() => count(tally, 'visibly dropped'));
  }
  for (const { person } of drivers) await person.patch('/me/driver', { available: false });
  server.clock.advance(15 * DAY_MS);
}

/** Throws at the first thing that does not add up. Otherwise counts what happened. */
export async function simulate(
  server: TestServer,
  { seed, actions }: { seed: number; actions: number },
) {
  const dice = createDice(seed);
  const tally: Tally = {};
  server.clock.set(new Date());
  for (let left = actions; left > 0; left -= ACTIONS_PER_VILLAGE) {
    await runVillage(server, dice, Math.min(left, ACTIONS_PER_VILLAGE), tally);
  }
  return tally;
}
