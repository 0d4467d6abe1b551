import { afterAll, beforeEach, expect, inject, it } from 'vitest';
import { outcomeOf, signIn } from '../support/client';
import { accept, bookingsUsed, newDistrict, preset } from '../support/district';
import { TEMPLATE } from '../support/engines';
import { quote } from '../support/fixtures';
import { createDatabase } from '../support/postgres';
import { tally } from '../support/racing';
import { spawnServer } from '../support/server-process';

const CROWD = 5;
const { clusterUrl } = inject('engine') as { clusterUrl: string };
const server = await spawnServer({ DATABASE_URL: await createDatabase(clusterUrl, TEMPLATE) });
afterAll(() => server.stop());
// A deadlock's loser is run again, so only the log shows one.
beforeEach(() => {
  const seen = server.output().length;
  return () => expect(server.output().slice(seen)).toBe('');
});

/** Each driver has an offer on each customer's request, so every write touches all the requests. */
async function tangle() {
  const district = await newDistrict(server);
  const drivers = await district.drivers(CROWD);
  const pairs = [];
  for (const [index, driver] of drivers.entries()) {
    const customer = await signIn(server.url);
    const request = await district.ask({}, customer);
    // Different prices give each driver's offers a different order.
    const offers = await Promise.all(
      drivers.map((one, place) => quote(one, request, 1500 + ((index + place) % CROWD))),
    );
    pairs.push({ customer, driver, request, offer: offers[index] });
  }
  return { ...district, drivers, pairs };
}

const together = async (writes: Promise<unknown>[]) =>
  tally(await Promise.all(writes.map(outcomeOf)));

it("customers who accept across one another's drivers give each driver one hire", async () => {
  const { drivers, pairs } = await tangle();
  const accepts = pairs.map(({ customer, offer }) => accept(customer, offer));
  expect(await together(accepts)).toEqual({ ok: CROWD });
  expect(await Promise.all(drivers.map(bookingsUsed))).toEqual(Array(CROWD).fill(1));
});

it('drivers who share open requests each say yes to a direct one', async () => {
  const { drivers, ask } = await tangle();
  const asked = await Promise.all(drivers.map(({ vehicle }) => ask({ vehicleId: vehicle.id })));
  const answers = drivers.map((driver, index) => preset(driver, asked[index]));
  expect(await together(answers)).toEqual({ ok: CROWD });
});

it('drivers quote late on requests that each other won', async () => {
  const { drivers, pairs } = await tangle();
  for (const { customer, offer } of pairs) await accept(customer, offer);
  const quotes = drivers.flatMap((driver) => pairs.map(({ request }) => quote(driver, request)));
  expect(await together(quotes)).toEqual({ request_closed: CROWD * CROWD });
});

it('drivers leave, and vehicles go off the road, while others are hired', async () => {
  const { pairs } = await tangle();
  const writes = pairs.map(({ customer, driver, offer }, index) => {
    if (index % 3 === 0) return accept(customer, offer);
    if (index % 3 === 1) return driver.post('/me/deletion');
    return driver.patch(`/vehicles/${driver.vehicle.id}`, { active: false });
  });
  expect(await together(writes)).toEqual({ ok: CROWD });
});
