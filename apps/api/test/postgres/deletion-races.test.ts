import { DAY_MS } from '@rural-cargo/shared';
import { afterEach, expect, test } from 'vitest';
import { audit } from '../../src/audit/audit.service';
import { outcomeOf } from '../support/client';
import { serverForFile } from '../support/file-server';
import * as fixtures from '../support/fixtures';

const server = await serverForFile();
afterEach(() => expect.poll(() => audit(server.ctx), { timeout: 30_000 }).toEqual([]));

/** Starts the two in one order on even rounds and in the other on odd ones. */
async function race(round: number, first: () => Promise<unknown>, second: () => Promise<unknown>) {
  const calls = round % 2 ? [second, first] : [first, second];
  const outcomes = await Promise.all(calls.map((call) => outcomeOf(call())));
  return round % 2 ? outcomes.reverse() : outcomes;
}
const ROUNDS = [0, 1, 2, 3];

test.each(ROUNDS)('no request or offer outlives a deletion request (%i)', async (round) => {
  const driver = await fixtures.carrier(server, { base: fixtures.LASALGAON });
  const [farmer, neighbour] = [await server.signIn(), await server.signIn()];
  const request = await fixtures.requestFixed(server, neighbour);
  const asks = () => fixtures.requestFixed(server, farmer);
  await race(round, asks, () => farmer.post('/me/deletion'));
  const quotes = () => fixtures.quote(driver, request);
  await race(round, quotes, () => driver.post('/me/deletion'));
  expect((await farmer.get('/bookings', { when: 'upcoming' })).items).toEqual([]);
  expect((await neighbour.get(`/bookings/${request.id}`)).status).toBe('requested');
});

test.each(ROUNDS)(
  "a booking against its driver's deletion has a driver or fails (%i)",
  async (round) => {
    const [driver, farmer] = [await fixtures.carrier(server), await server.signIn()];
    const trip = await fixtures.publishTrip(server, driver);
    const books = () => fixtures.bookShared(farmer, trip);
    const [booked, asked] = await race(round, books, () => driver.post('/me/deletion'));
    expect(asked).toBe('ok');
    server.clock.advance(7 * DAY_MS);
    await server.runChore('erase-accounts');
    expect(await outcomeOf(driver.get('/me'))).toBe(booked === 'ok' ? 'ok' : 'unauthorized');
  },
);

test.each(ROUNDS)('calling off against erasure tells the truth (%i)', async (round) => {
  const farmer = await server.signIn();
  await farmer.post('/me/deletion');
  server.clock.advance(7 * DAY_MS);
  const erases = () => server.runChore('erase-accounts');
  const [calledOff] = await race(round, () => farmer.delete('/me/deletion'), erases);
  expect(await outcomeOf(farmer.get('/me'))).toBe(calledOff);
});
