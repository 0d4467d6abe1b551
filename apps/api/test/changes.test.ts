import { LIMITS, MINUTE_MS } from '@rural-cargo/shared';
import { expect, test } from 'vitest';
import { outcomeOf, type Client } from './support/client';
import { serverForFile } from './support/file-server';
import { confirmedLoad, OZAR } from './support/fixtures';

const server = await serverForFile();

const changes = (person: Client, ...reads: string[]) =>
  person.get(`/changes?${new URLSearchParams(reads.map((read) => ['read', read]))}`);

async function tagged(person: Client, path: string) {
  const etag = (await person.raw('GET', path)).headers.get('etag');
  return etag?.split('"')[1] + path;
}

test('only the replies that have changed are sent, each as its own route gives it', async () => {
  const { farmer } = await confirmedLoad(server);
  const reads = [await tagged(farmer, '/bookings?when=upcoming'), await tagged(farmer, '/me')];
  expect(await changes(farmer, ...reads)).toEqual({ changed: [] });

  const body = await farmer.patch('/me', { language: 'mr' });
  const etag = (await farmer.raw('GET', '/me')).headers.get('etag');
  expect(await changes(farmer, ...reads)).toEqual({
    changed: [{ index: 1, status: 200, etag, body }],
  });
});

test("a vehicle's movement changes its booking's poll, and no list", async () => {
  const { farmer, driver, trip, booking } = await confirmedLoad(server);
  const hers = [
    await tagged(farmer, '/bookings'),
    await tagged(farmer, `/bookings/${booking.id}/poll?version=${booking.version}`),
  ];
  const his = [
    await tagged(driver, `/trips/${trip.id}/run-sheet`),
    await tagged(driver, '/bookings'),
  ];
  await driver.post('/me/position', OZAR);
  expect((await changes(farmer, ...hers)).changed).toMatchObject([{ index: 1 }]);
  expect((await changes(driver, ...his)).changed).toEqual([]);
  expect((await farmer.get('/bookings')).items[0].position).toMatchObject({ lat: OZAR.lat });
});

test("another person's record gives nothing", async () => {
  const { booking } = await confirmedLoad(server);
  expect(await changes(await server.signIn(), `/bookings/${booking.id}`)).toMatchObject({
    changed: [{ status: 404, body: { code: 'not_found' } }],
  });
});

test.each(['/changes?read=/me', '/openapi.json', '/me/../health', '/invoices/1/pdf', 'me', ''])(
  '"%s" cannot be polled',
  async (read) => {
    expect(await outcomeOf(changes(await server.signIn(), read))).toBe('invalid_request');
  },
);

test('a poll has few reads, and each counts as a call', async () => {
  const person = await server.signIn();
  const most = Array<string>(LIMITS.readsPerPoll).fill('/me');
  expect(await outcomeOf(changes(person, ...most, '/me'))).toBe('invalid_request');

  server.clock.set(new Date(Math.ceil(server.clock.now().getTime() / MINUTE_MS) * MINUTE_MS));
  for (let calls = 0; calls < LIMITS.callsPerMinute; calls += 1 + most.length) {
    await changes(person, ...most);
  }
  expect(await outcomeOf(person.get('/me'))).toBe('rate_limited');
});
