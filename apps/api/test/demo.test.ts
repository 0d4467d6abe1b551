import { DAY_MS, indiaDate, indiaInstant, MINUTE_MS } from '@rural-cargo/shared';
import { expect, test, vi } from 'vitest';
import { seedDemo } from '../src/demo/seed.service';
import { serverForFile } from './support/file-server';
import {
  carrier,
  bookShared,
  journey,
  onions,
  publishTrip,
  requestFixed,
} from './support/fixtures';

const server = await serverForFile({ mode: 'demo' });
const { demo } = await server.anonymous.get('/info');
const { pickup, drop } = demo;
const PATIENCE = { timeout: 60_000, interval: 300 };

async function searchToday() {
  const date = indiaDate(server.clock.now());
  return (await (await server.signIn()).get('/trips/search', { ...journey(pickup, drop), date }))
    .items;
}

test('a new account starts with nothing, and the sample driver with a run sheet', async () => {
  expect((await (await server.signIn()).get('/bookings')).items).toEqual([]);
  const { phone } = demo.accounts.find(({ role }: { role: string }) => role === 'driver');
  const driver = await server.signIn({ phone, roles: ['driver'] });
  expect((await driver.get('/bookings', { as: 'driver' })).items).toHaveLength(3);
});

test("the sample driver hears a request for the form's first type of vehicle", async () => {
  const { phone } = demo.accounts.find(({ role }: { role: string }) => role === 'driver');
  const driver = await server.signIn({ phone, roles: ['driver'] });
  const { id } = await requestFixed(server, await server.signIn(), { vehicleType: 'mini-truck' });
  expect((await driver.get('/requests')).items).toMatchObject([{ id }]);
});

test('scripted drivers answer a broadcast and accept a direct request', async () => {
  const farmer = await server.signIn();
  const broadcast = await requestFixed(server, farmer);
  const { items } = await farmer.get('/vehicles/nearby', {
    ...journey(pickup, drop),
    vehicleType: 'truck',
  });
  const direct = await requestFixed(server, farmer, {
    vehicleType: 'truck',
    vehicleId: items[0].id,
  });
  await vi.waitFor(async () => {
    const { offers } = await farmer.get(`/bookings/${broadcast.id}`);
    expect(new Set(offers.map(({ kind }: { kind: string }) => kind))).toEqual(
      new Set(['preset', 'custom']),
    );
    expect(await farmer.get(`/bookings/${direct.id}`)).toMatchObject({ status: 'confirmed' });
  }, PATIENCE);
});

test('the script delivers a load on a sample vehicle, and touches no other', async () => {
  const farmer = await server.signIn();
  const own = await bookShared(farmer, await publishTrip(server, await carrier(server)));
  const tripId = (await searchToday()).at(-1).id;
  const sample = await farmer.post('/bookings', {
    hireType: 'shared',
    tripId,
    pickup,
    drop,
    items: onions(50),
  });
  await vi.waitFor(async () => {
    server.clock.advance(MINUTE_MS);
    expect((await farmer.get(`/bookings/${sample.id}`)).status).toBe('delivered');
  }, PATIENCE);
  expect((await farmer.get(`/bookings/${own.id}`)).status).toBe('confirmed');
});

test.each([
  { days: 40, time: '18:00' },
  { days: 60, time: '23:58' },
])('the suggested search finds a trip at 23:59, after a start at $time', async ({ days, time }) => {
  const date = indiaDate(Date.now() + days * DAY_MS);
  server.clock.set(indiaInstant(date, time));
  await seedDemo(server.ctx);
  server.clock.set(indiaInstant(date, '23:59'));
  expect(await searchToday()).not.toEqual([]);
});
