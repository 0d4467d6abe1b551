import { DAY_MS, HOUR_MS } from '@rural-cargo/shared';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { audit } from '../src/audit/audit.service';
import { nearestPlace } from '../src/places/places.service';
import { outcomeOf, type Person } from './support/client';
import { serverForFile } from './support/file-server';
import * as fixtures from './support/fixtures';
import { addVehicle, advance, carrier, LASALGAON, NASHIK, quote } from './support/fixtures';
import { canReadPdfs, download, textOfPdf } from './support/pdf';
import { tablesHolding } from './support/tables';

const server = await serverForFile();
afterEach(async () => expect(await audit(server.ctx)).toEqual([]));

/** Sends an idempotency key with each write, as the app does, so that the replies are stored. */
function keyed<One extends Person>(person: One): One {
  const post: Person['post'] = (path, body, options) =>
    person.post(path, body, { key: randomUUID(), ...options });
  return { ...person, post };
}

async function wait(ms: number) {
  const waiting = server.ctx.db
    .selectFrom('notifications')
    .select('id')
    .where('status', '=', 'queued');
  await expect.poll(() => waiting.execute(), { timeout: 30_000 }).toEqual([]);
  server.clock.advance(ms);
  await server.runChore('erase-accounts');
}

async function expectErased(person: Person, traces: string[]) {
  const all = [...traces, person.phone.slice(3)];
  await person.post('/me/deletion');
  const before = await tablesHolding(server.ctx.db, all);
  for (const trace of all) expect(before.join()).toContain(trace);
  await wait(7 * DAY_MS);
  expect(await tablesHolding(server.ctx.db, all)).toEqual([]);
  expect(await outcomeOf(person.get('/me'))).toBe('unauthorized');
}

async function expectInvoicesKept(
  reader: Person,
  delivered: { id: string; invoices: { pdfUrl: string }[] },
  gone: RegExp,
) {
  expect((await reader.get(`/bookings/${delivered.id}`)).invoices).toEqual(delivered.invoices);
  if (!canReadPdfs) return;
  for (const invoice of delivered.invoices) {
    const text = textOfPdf(await download(reader, invoice));
    expect(text).toContain('Deleted account');
    expect(text).not.toMatch(gone);
  }
}

const spaced = ({ phone }: Person) => `${phone.slice(3, 8)} ${phone.slice(8)}`;

test('a request blocks new work and ends what is open, and can be called off', async () => {
  const driver = await carrier(server, { base: LASALGAON });
  const [farmer, neighbour] = [await server.signIn(), await server.signIn()];
  const own = await fixtures.requestFixed(server, farmer);
  const other = await fixtures.requestFixed(server, neighbour);
  await quote(driver, other);

  const { deletionRequestedAt } = await farmer.post('/me/deletion');
  await driver.post('/me/deletion');
  expect((await farmer.get(`/bookings/${own.id}`)).status).toBe('cancelled');
  expect((await neighbour.get(`/bookings/${other.id}`)).status).toBe('requested');
  expect(await outcomeOf(fixtures.requestFixed(server, farmer))).toBe('deletion_requested');
  expect(await outcomeOf(quote(driver, other))).toBe('deletion_requested');
  expect(await outcomeOf(fixtures.publishTrip(server, driver))).toBe('deletion_requested');

  await wait(7 * DAY_MS - HOUR_MS);
  expect(await farmer.post('/me/deletion')).toMatchObject({ deletionRequestedAt });
  expect(await farmer.delete('/me/deletion')).toMatchObject({ deletionRequestedAt: null });
  await wait(2 * HOUR_MS);
  expect(await outcomeOf(fixtures.requestFixed(server, farmer))).toBe('ok');
  expect(await outcomeOf(driver.get('/me'))).toBe('unauthorized');
});

test('erasure waits for the last job', async () => {
  const { driver, farmer, booking } = await fixtures.confirmedLoad(server);
  for (const person of [farmer, driver]) await person.post('/me/deletion');
  await wait(8 * DAY_MS);
  expect(await outcomeOf(farmer.get('/me'))).toBe('ok');
  await advance(driver, booking, 'delivered');
  await wait(0);
  for (const person of [farmer, driver])
    expect(await outcomeOf(person.get('/me'))).toBe('unauthorized');
});

test('a customer leaves no trace, and the invoices keep their totals', async () => {
  const driver = keyed(await carrier(server, { base: LASALGAON }));
  const farmer = keyed(await server.signIn({ name: 'Zephyr Oldname' }));
  const booking = await fixtures.requestFixed(server, farmer, {
    pickup: { label: 'Zephyr farm', devanagari: 'झेफिर मळा', lat: 20.14391, lng: 74.24087 },
    items: [{ name: 'Zephyr onions', quantity: 1, unit: 'bag', weightKg: 50 }],
    note: `Call Zephyr on ${farmer.phone}`,
  });
  await farmer.post(`/offers/${(await quote(driver, booking)).id}/accept`);
  await advance(driver, booking, 'arrived');
  const finish = () =>
    driver.post(
      `/bookings/${booking.id}/stage`,
      { stage: 'delivered', finalAmount: 2400 },
      { key: 'last' },
    );
  const delivered = await finish();
  await farmer.patch('/me', { name: 'Quillon Newname' });
  const { id: vehicleId } = await addVehicle(driver, { driverId: undefined });
  await driver.post(`/vehicles/${vehicleId}/driver`, { phone: farmer.phone });

  await expectErased(farmer, ['Zephyr', 'Quillon', 'झेफिर', '20.14391']);
  await expectInvoicesKept(driver, delivered, new RegExp(`Zephyr|${spaced(farmer)}`));
  const seen = await driver.get(`/bookings/${booking.id}`);
  expect(seen.pickup).toEqual(await nearestPlace(server.ctx, booking.pickup));
  expect(seen.version).toBeGreaterThan(delivered.version);
  expect(await finish()).toMatchObject({
    status: 'delivered',
    customer: { name: '', phone: null },
  });

  const again = await server.signIn({ phone: farmer.phone });
  expect(again.id).not.toBe(farmer.id);
  expect((await again.get('/bookings')).items).toEqual([]);
});

test('an owner who drives leaves no trace, and his vehicles, schedules and trips go', async () => {
  const yard = { label: 'Xanthe yard', lat: 20.14122, lng: 74.23811 };
  const owner = keyed(await carrier(server, { base: yard, profile: { name: 'Xanthe Carrier' } }));
  const farmer = keyed(await server.signIn());
  const booking = await fixtures.requestFixed(server, farmer);
  const offer = await owner.post(`/bookings/${booking.id}/offers`, {
    kind: 'custom',
    amount: 900,
    note: 'Ask for Xanthe',
  });
  await farmer.post(`/offers/${offer.id}/accept`);
  await owner.post('/me/position', yard);
  const delivered = await advance(owner, booking, 'delivered');
  const route = { vehicleId: owner.vehicle.id, origin: yard, destination: NASHIK };
  const weekly = { weekdays: [1, 4], departTime: '06:00', capacityKg: 500, ratePerKg: 2 };
  await owner.post('/schedules', { ...route, ...weekly });

  await expectErased(owner, ['Xanthe', owner.vehicle.regNo, '20.14122']);
  await expectInvoicesKept(farmer, delivered, new RegExp(`Xanthe|${spaced(owner)}|MH `));
  const { db } = server.ctx;
  const trips = db.selectFrom('trips').select('state').where('ownerId', '=', owner.id);
  const ahead = await trips.where('departAt', '>', server.clock.now()).execute();
  expect(new Set(ahead.map(({ state }) => state))).toEqual(new Set(['withdrawn']));
  expect(
    await db.selectFrom('schedules').select('id').where('ownerId', '=', owner.id).execute(),
  ).toEqual([]);
  expect(await outcomeOf(addVehicle(farmer, { regNo: owner.vehicle.regNo }))).toBe('ok');
});

test('a hired driver leaves the vehicle, and a proforma that was replaced', async () => {
  const { driver: owner, farmer, booking } = await fixtures.confirmedLoad(server);
  const hired = keyed(await server.signIn({ name: 'Yorick Hired', roles: ['driver'] }));
  const seat = async (vehicleId: string) => {
    await keyed(owner).post(`/vehicles/${vehicleId}/driver`, { phone: hired.phone });
    await hired.post(`/vehicles/${vehicleId}/invitation`, { accept: true });
  };
  const spare = await addVehicle(owner, { driverId: undefined });
  await seat(spare.id);
  await seat(owner.vehicle.id);
  await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: owner.phone });

  await expectErased(hired, ['Yorick']);
  expect(await owner.get(`/vehicles/${spare.id}`)).toMatchObject({
    regNo: spare.regNo,
    driver: null,
  });
  expect(await farmer.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'confirmed',
    driver: { name: 'Test driver' },
    invoices: [{ kind: 'proforma' }],
  });
});
