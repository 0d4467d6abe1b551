import { readFileSync } from 'node:fs';
import pg from 'pg';
import pino from 'pino';
import { expect, inject, test } from 'vitest';
import { audit } from '../../src/audit/audit.service';
import { loadConfig } from '../../src/platform/config';
import { openDatabase } from '../../src/platform/database';
import { migrate } from '../../src/platform/migrations';
import { outcomeOf } from '../support/client';
import { serverForFile } from '../support/file-server';
import { advance, bookShared, OZAR, publishTrip, sharedBooking } from '../support/fixtures';
import { createDatabase } from '../support/postgres';

const { clusterUrl } = inject('engine') as { clusterUrl: string };
const env = { DATABASE_URL: await createDatabase(clusterUrl) };
const released = await openDatabase(loadConfig('api', env), pino({ level: 'silent' }));
await migrate(released.db, '09-notifications');
await released.close();
const client = new pg.Client(env.DATABASE_URL);
await client.connect();
await client.query(readFileSync(new URL('fixtures/migration-09.sql', import.meta.url), 'utf8'));
await client.end();

const server = await serverForFile({ env });
server.clock.set('2081-03-05T12:30:00+05:30');

const id = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const person = (number: number) => server.signIn({ phone: `+91900000010${number}` });
const farmer = await person(1);

test('every booking and message is there, and the audit names only the clash that was stored', async () => {
  expect((await farmer.get('/bookings')).items).toHaveLength(7);
  const { items } = await farmer.get('/notifications');
  expect(new Set(items.map(({ topic }: { topic: string }) => topic))).toEqual(new Set(['booking']));
  expect(await audit(server.ctx)).toMatchObject([{ area: 'hours' }, { area: 'hours' }]);
});

test('a driver who was booked twice keeps both bookings, and takes no more until one ends', async () => {
  const driver = await person(2);
  const trips = [await driver.get(`/trips/${id(1)}`), await driver.get(`/trips/${id(2)}`)];
  for (const trip of trips) {
    expect(trip).toMatchObject({ liveBookings: 1, pausedBy: 'vehicle_busy' });
    expect(await outcomeOf(bookShared(farmer, trip))).toBe('vehicle_busy');
  }
  await farmer.post(`/bookings/${id(11)}/cancel`);
  expect(await outcomeOf(bookShared(farmer, trips[0]))).toBe('vehicle_busy');
  expect(await outcomeOf(bookShared(farmer, trips[1]))).toBe('ok');
});

test('a hire still holds its hours', async () => {
  const driver = await person(5);
  const [vehicle] = (await driver.get('/vehicles')).items;
  const publishing = publishTrip(server, { ...driver, vehicle }, { origin: OZAR });
  expect(await outcomeOf(publishing)).toBe('vehicle_busy');
});

test('the repeat of a write that was applied gets its first result', async () => {
  const trip = await (await person(3)).get(`/trips/${id(3)}`);
  const items = [{ name: 'Onion', quantity: 10, unit: 'quintal', weightKg: 10 }];
  const booking = { ...sharedBooking(trip), id: id(14), items };
  expect((await farmer.post('/bookings', booking, { key: 'queued-booking' })).id).toBe(id(14));
  const offer = { kind: 'custom', amount: 900 };
  const driver = await person(5);
  const repeat = driver.post(`/bookings/${id(15)}/offers`, offer, { key: 'queued-offer' });
  expect((await repeat).amount).toBe(900);
});

test('each driver of a trip that was swapped on the road delivers his own load', async () => {
  const [old, next] = [await person(3), await person(4)];
  for (const stage of ['in_transit', 'arrived', 'delivered'])
    await old.post(`/bookings/${id(13)}/stage`, { stage });
  expect((await advance(next, { id: id(14) }, 'delivered')).status).toBe('delivered');
});

test('offers say why they ended', async () => {
  expect((await farmer.get(`/bookings/${id(15)}`)).offers).toMatchObject([
    { status: 'withdrawn', endReason: 'booking_released' },
    { status: 'rejected', endReason: 'other_chosen' },
  ]);
});

test("a date that was changed by hand survives an edit, and a paused schedule's trip is off sale", async () => {
  const owner = await person(7);
  const trips = async (scheduleId: string) => (await owner.get('/trips', { scheduleId })).items;
  await owner.patch(`/schedules/${id(21)}`, { ratePerKg: 5 });
  expect(await trips(id(21))).toMatchObject([{ ratePerKg: 3 }, { ratePerKg: 5 }]);
  expect(await trips(id(22))).toEqual([]);
});
