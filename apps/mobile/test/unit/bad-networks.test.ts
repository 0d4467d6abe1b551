import { HOUR_MS } from '@rural-cargo/shared';
import { afterEach, expect, test, vi } from 'vitest';
import { serverForFile } from '../../../api/test/support/file-server';
import {
  advance as drive,
  bookShared,
  carrier,
  confirmedLoad,
  OZAR,
  publishTrip,
} from '../../../api/test/support/fixtures';
import { get } from '../../src/services/api-call';
import { device, storedCharacters } from './stand-ins/device';
import { phoneUnderTest } from './support/phone-under-test';
import { advance, book, cancel } from './support/requests';

const server = await serverForFile();
const phone = phoneUnderTest(server);
afterEach(() => void vi.restoreAllMocks());

async function farmerWithTrip() {
  const driver = await carrier(server);
  const trip = await publishTrip(server, driver);
  const farmer = await server.signIn();
  await phone.signIn(farmer);
  return { farmer, trip, freeKg: async () => (await driver.get(`/trips/${trip.id}`)).freeKg };
}

const isWrite = (call: string) => call.startsWith('POST /bookings');

test('a write whose reply is lost has one effect, also across a server restart', async () => {
  const { farmer, trip, freeKg } = await farmerWithTrip();
  phone.link.mischief = (call) => (isWrite(call) ? 'lose_reply' : undefined);
  expect(await phone.app.queue.submit(book(100, trip))).toMatchObject({ status: 'pending' });
  expect(await freeKg()).toBe(400);

  await server.restart();
  phone.link.mischief = () => undefined;
  await phone.reconnectAndSend();
  const { items } = await farmer.get('/bookings');
  expect(items).toHaveLength(1);
  expect(phone.app.cache.booking(items[0].id)).toMatchObject({
    status: 'confirmed',
    ref: items[0].ref,
  });
  expect(await freeKg()).toBe(400);
});

test('a write that is never answered keeps its place, and has one effect', async () => {
  const { farmer, trip, freeKg } = await farmerWithTrip();
  phone.link.mischief = (call) => (isWrite(call) ? 'lose_reply' : undefined);
  await phone.app.queue.submit(book(100, trip));
  await phone.app.queue.submit({ type: 'updateMe', input: { name: 'Test trader' } });
  const attempts = () => phone.link.seen.filter(({ call }) => isWrite(call)).length;
  await expect.poll(attempts).toBeGreaterThan(3);
  expect(phone.app.waiting()).toMatchObject([{ type: 'bookShared' }, { type: 'updateMe' }]);

  phone.link.mischief = () => undefined;
  await phone.app.queue.retry();
  await phone.reconnectAndSend();
  expect(await farmer.get('/me')).toMatchObject({ name: 'Test trader' });
  expect(await freeKg()).toBe(400);
});

test.each(['portal', 'cut_short'] as const)(
  'a 200 that is not our whole reply (%s) keeps the action',
  async (mischief) => {
    const { trip, freeKg } = await farmerWithTrip();
    phone.link.mischief = () => mischief;
    expect(await phone.app.queue.submit(book(100, trip))).toMatchObject({ status: 'pending' });
    expect(phone.app.waiting()).toHaveLength(1);
    await expect.poll(() => phone.app.connection().online).toBe(false);

    phone.link.mischief = () => undefined;
    await phone.reconnectAndSend();
    expect(await freeKg()).toBe(400);
  },
);

test('booked, then cancelled, both offline and across a restart, sends nothing', async () => {
  const { farmer, trip } = await farmerWithTrip();
  await phone.goOffline();
  await phone.app.queue.submit(book(100, trip));
  await phone.restart();
  await phone.app.queue.submit(cancel(phone.app.waiting()[0]!.id));
  await phone.restart();
  expect(phone.app.waiting()).toEqual([]);

  phone.link.up = true;
  await expect.poll(() => phone.app.connection().socketUp).toBe(true);
  expect((await farmer.get('/bookings')).items).toEqual([]);
});

test('a cancellation frees the space for the booking after it, however often the app starts offline', async () => {
  const { farmer, trip, freeKg } = await farmerWithTrip();
  const first = await bookShared(farmer, trip, 400);
  await phone.goOffline();
  await phone.app.queue.submit(cancel(first.id));
  await phone.app.queue.submit(book(450, trip));
  for (let start = 0; start < 3; start++) {
    await phone.restart();
    await phone.goOffline();
  }
  expect(phone.app.waiting()).toMatchObject([{ attempted: false }, { attempted: false }]);

  await phone.reconnectAndSend();
  expect(phone.app.refusals()).toEqual([]);
  expect(await freeKg()).toBe(50);
});

test('a queued booking is refused if the price has changed', async () => {
  const { trip, freeKg } = await farmerWithTrip();
  await phone.goOffline();
  await phone.app.queue.submit(book(100, { ...trip, ratePerKg: 1.5 }));
  await phone.reconnectAndSend();
  expect(phone.app.refusals()).toMatchObject([{ failure: { code: 'price_changed' } }]);
  expect(await freeKg()).toBe(500);
});

test('full storage costs the cache first, and then the save is shown as failed', async () => {
  const { farmer, booking } = await confirmedLoad(server);
  await phone.signIn(farmer);
  await expect.poll(() => device.storage.get(`user:${farmer.id}:cache`)).toContain(booking.id);
  await phone.goOffline();

  device.storageCharacters = storedCharacters();
  expect(await phone.app.queue.submit(cancel(booking.id))).toMatchObject({ status: 'pending' });
  device.storageCharacters = 0;
  expect(await phone.app.queue.submit(book())).toMatchObject({ status: 'not_saved' });
  expect(phone.app.waiting()).toMatchObject([{ type: 'cancelBooking' }]);
});

test('a cancellation that arrives after the pickup loses, and the farmer has a number to call', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.signIn(farmer);
  phone.app.openBooking(booking.id);
  await phone.goOffline();
  await phone.app.queue.submit(cancel(booking.id));
  await drive(driver, booking, 'picked_up');

  await phone.reconnectAndSend();
  expect(phone.app.refusals()).toMatchObject([{ failure: { code: 'already_picked_up' } }]);
  await expect
    .poll(() => phone.app.cache.booking(booking.id))
    .toMatchObject({ status: 'picked_up', driver: { phone: driver.phone } });
});

test('a pickup that arrives after the cancellation loses, and the driver has a number to call', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.signIn(driver);
  phone.app.openBooking(booking.id);
  await phone.goOffline();
  await phone.app.queue.submit(advance(booking.id, 'picked_up'));
  await phone.app.queue.submit(advance(booking.id, 'in_transit'));
  await farmer.post(`/bookings/${booking.id}/cancel`);

  await phone.reconnectAndSend();
  expect(phone.app.refusals()).toMatchObject([
    { failure: { code: 'booking_ended' } },
    { followed: true },
  ]);
  await expect
    .poll(() => phone.app.cache.booking(booking.id))
    .toMatchObject({ status: 'cancelled', customer: { phone: farmer.phone } });
});

test('after a server restart the booking is fetched again and its room is joined again', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.signIn(farmer);
  phone.app.openBooking(booking.id);
  await expect.poll(() => phone.app.cache.booking(booking.id)?.status).toBe('confirmed');

  await server.restart(phone.goOffline);
  await drive(driver, booking, 'picked_up');
  phone.link.up = true;
  await expect.poll(() => phone.app.cache.booking(booking.id)?.status).toBe('picked_up');
  await expect.poll(() => phone.app.connection().socketUp).toBe(true);
  await expect
    .poll(async () => {
      await driver.post('/me/position', { lat: OZAR.lat, lng: OZAR.lng });
      return phone.app.cache.booking(booking.id)?.position?.lat;
    })
    .toBe(OZAR.lat);
});

test('a slow poll that lands after a newer event does not move the booking backwards', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.signIn(farmer);
  const { cache, queries } = phone.app;
  cache.putBooking(booking);
  let land = () => undefined as void;
  const held = new Promise<void>((resolve) => (land = resolve));
  phone.link.mischief = (call) => (call.includes('hireType') ? held : undefined);
  const poll = cache.client.fetchInfiniteQuery(queries.bookings(cache, { hireType: 'shared' }));
  await expect.poll(() => phone.link.seen.some(({ call }) => call.includes('hireType'))).toBe(true);

  await drive(driver, booking, 'picked_up');
  await expect.poll(() => cache.booking(booking.id)?.status).toBe('picked_up');
  land();
  await poll;
  expect(cache.booking(booking.id)?.status).toBe('picked_up');
});

test('a read that has not changed costs a 304', async () => {
  const { farmer, booking } = await confirmedLoad(server);
  await phone.signIn(farmer);
  const { client } = phone.app;
  const invoices = get(`/bookings/${booking.id}/invoices`);
  const first = await client.request(invoices);
  expect(await client.request(invoices)).toEqual(first);
  expect(phone.link.seen.findLast(({ call }) => call.endsWith('/invoices'))?.status).toBe(304);
});

test('the app follows the API, whatever netinfo says', async () => {
  const { trip } = await farmerWithTrip();
  const hint = (isConnected: boolean) =>
    device.netInfoListeners.forEach((tell) => tell({ isConnected }));
  hint(false);
  expect(await phone.app.queue.submit(book(100, trip))).toMatchObject({ status: 'applied' });
  expect(phone.app.connection().online).toBe(true);

  await phone.goOffline();
  hint(true);
  expect(await phone.app.queue.submit(book(50, trip))).toMatchObject({ status: 'pending' });
  expect(phone.app.connection().online).toBe(false);
  expect(device.netInfoConfig.reachabilityUrl).toBe(`${phone.link.url}/health`);
  expect(device.netInfoConfig.reachabilityShouldRun?.()).toBe(false);
});

test('with a wrong clock, the time is the server’s and a stage keeps the time of its tap', async () => {
  const { driver, booking } = await confirmedLoad(server);
  server.clock.advance(5 * HOUR_MS);
  await phone.signIn(driver);
  const tapped = server.clock.now().getTime();
  expect(Math.abs(phone.app.clock.serverNow() - tapped)).toBeLessThan(HOUR_MS / 60);

  await phone.goOffline();
  await phone.app.queue.submit(advance(booking.id, 'picked_up'));
  const realNow = Date.now;
  vi.spyOn(Date, 'now').mockImplementation(() => realNow() + HOUR_MS);
  await phone.reconnectAndSend();
  const pickup = (await driver.get(`/bookings/${booking.id}`)).events.at(-1);
  expect(Math.abs(Date.parse(pickup.at) - tapped)).toBeLessThan(HOUR_MS / 60);
});

test('a stage tapped on a slow clock keeps its time when the clock is corrected and the app restarts', async () => {
  const { driver, booking } = await confirmedLoad(server);
  server.clock.advance(5 * HOUR_MS);
  await phone.signIn(driver);
  await phone.goOffline();
  const tapped = server.clock.now().getTime();
  await phone.app.queue.submit(advance(booking.id, 'picked_up'));

  // The server shares this process's clock, so its own is moved back by as much.
  const [realNow, slowBy] = [Date.now, tapped - Date.now()];
  vi.spyOn(Date, 'now').mockImplementation(() => realNow() + slowBy);
  server.clock.advance(HOUR_MS - slowBy);
  await phone.restart();
  await phone.reconnectAndSend();
  const pickup = (await driver.get(`/bookings/${booking.id}`)).events.at(-1);
  expect(Math.abs(Date.parse(pickup.at) - tapped)).toBeLessThan(HOUR_MS / 60);
});

test('of the positions taken offline, only the newest is sent', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.signIn(driver);
  await phone.goOffline();
  for (const lat of [20.1, 20.2])
    phone.app.position.reportPosition({ lat, lng: 74, takenAt: Date.now() });
  phone.link.up = true;
  await expect
    .poll(async () => (await farmer.get(`/bookings/${booking.id}`)).position)
    .not.toBeNull();
  expect((await farmer.get(`/bookings/${booking.id}`)).position.lat).toBe(20.2);
});

test('a run sheet that was never opened is on the phone after a restart offline', async () => {
  const { farmer, driver, trip, booking } = await confirmedLoad(server);
  await phone.signIn(driver);
  await expect.poll(() => device.storage.get(`user:${driver.id}:cache`)).toContain('runSheet');
  await phone.goOffline();
  await phone.restart();
  expect(phone.app.cache.client.getQueryData(['runSheet', trip.id])).toEqual([booking.id]);
  expect(phone.app.cache.booking(booking.id)?.customer.phone).toBe(farmer.phone);
});

test('with the socket down, a poll brings the position alone until the booking changes', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  phone.link.webSockets = false;
  await phone.app.signIn(farmer);
  const screen = phone.app.openBooking(booking.id);
  await screen.refetch();

  await driver.post('/me/position', { lat: OZAR.lat, lng: OZAR.lng });
  const { version, position } = (await screen.refetch()).data!;
  expect(position?.lat).toBe(OZAR.lat);
  expect(await farmer.get(`/bookings/${booking.id}/poll`, { version })).toEqual({
    booking: null,
    position,
  });
  await screen.refetch();
  expect(phone.link.seen.findLast(({ call }) => call.includes('/poll'))?.status).toBe(304);

  await drive(driver, booking, 'picked_up');
  expect((await screen.refetch()).data?.status).toBe('picked_up');
});
