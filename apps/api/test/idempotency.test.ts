import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { outcomeOf } from './support/client';
import { serverForFile } from './support/file-server';
import { bookShared, carrier, publishTrip, sharedBooking } from './support/fixtures';

const server = await serverForFile();

/** A farmer about to book 100 kg under one key. */
async function keyedBooking() {
  const [owner, farmer] = [await carrier(server), await server.signIn()];
  const trip = await publishTrip(server, owner);
  const key = randomUUID();
  return {
    farmer,
    trip,
    key,
    send: (kg = 100) => farmer.post('/bookings', sharedBooking(trip, kg), { key }),
    discard: async () => (await farmer.post(`/writes/${key}/discard`)).applied,
    bookedKg: async () => (await owner.get(`/trips/${trip.id}`)).bookedKg,
  };
}

test('a double tap and a retry after a restart have one effect and one result', async () => {
  const { send, bookedKg } = await keyedBooking();
  const [first, ...others] = await Promise.all([send(), send(), send()]);
  await server.restart();
  expect([...others, await send()]).toEqual([first, first, first]);
  expect(await bookedKg()).toBe(100);
});

test('a late duplicate does not bring back a booking that was cancelled since', async () => {
  const { farmer, send, bookedKg } = await keyedBooking();
  const booking = await send();
  await farmer.post(`/bookings/${booking.id}/cancel`);
  expect(await send()).toEqual(booking);
  expect(await bookedKg()).toBe(0);
});

test('the same key with another body or address is refused, and keeps its result', async () => {
  const { farmer, key, send, bookedKg } = await keyedBooking();
  const booking = await send();
  expect(await outcomeOf(send(200))).toBe('key_reused');
  const cancel = farmer.post(`/bookings/${booking.id}/cancel`, undefined, { key });
  expect(await outcomeOf(cancel)).toBe('key_reused');
  expect(await send()).toEqual(booking);
  expect(await bookedKg()).toBe(100);
});

test("one person's key is nothing to another", async () => {
  const { trip, key, send } = await keyedBooking();
  const other = await server.signIn();
  await send();
  const booking = await other.post('/bookings', sharedBooking(trip), { key });
  expect(booking.customerId).toBe(other.id);
});

test('a refusal stands for its key, even once its cause has gone', async () => {
  const { farmer, trip, send, discard, bookedKg } = await keyedBooking();
  const inTheWay = await bookShared(farmer, trip, 450);
  const refusal = { problem: { code: 'capacity_exceeded', params: { freeKg: 50 } } };
  await expect(send()).rejects.toMatchObject(refusal);
  await farmer.post(`/bookings/${inTheWay.id}/cancel`);
  await expect(send()).rejects.toMatchObject(refusal);
  expect([await discard(), await bookedKg()]).toEqual([false, 0]);
});

test('a discarded key can never be applied, and an applied one cannot be discarded', async () => {
  const unsent = await keyedBooking();
  expect(await unsent.discard()).toBe(false);
  expect(await outcomeOf(unsent.send())).toBe('write_discarded');
  expect([await unsent.discard(), await unsent.bookedKg()]).toEqual([false, 0]);

  const sent = await keyedBooking();
  const booking = await sent.send();
  expect(await sent.discard()).toBe(true);
  expect(await sent.send()).toEqual(booking);
});

test('a discard that races its write tells the truth', async () => {
  const { send, discard, bookedKg } = await keyedBooking();
  const [outcome, applied] = await Promise.all([outcomeOf(send()), discard()]);
  expect([outcome, await bookedKg()]).toEqual(applied ? ['ok', 100] : ['write_discarded', 0]);
});
