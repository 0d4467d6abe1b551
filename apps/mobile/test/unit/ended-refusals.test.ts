import { expect, test } from 'vitest';
import { serverForFile } from '../../../api/test/support/file-server';
import { advance as drive, confirmedLoad } from '../../../api/test/support/fixtures';
import { phoneUnderTest } from './support/phone-under-test';
import { advance, book, cancel, cancelTrip } from './support/requests';

const server = await serverForFile();
const phone = phoneUnderTest(server);

const refusalIds = () => phone.app.refusals().map(({ action }) => action.id);
const statusShown = (id: string) => () => phone.app.cache.booking(id)?.status;

test('a refusal goes when its booking is later delivered', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.signIn(farmer);
  phone.app.openBooking(booking.id);
  await drive(driver, booking, 'picked_up');
  await phone.app.queue.submit(cancel(booking.id));
  await driver.post(`/bookings/${booking.id}/stage`, { stage: 'in_transit' });
  await expect.poll(statusShown(booking.id)).toBe('in_transit');
  expect(refusalIds()).toHaveLength(1);

  for (const stage of ['arrived', 'delivered'])
    await driver.post(`/bookings/${booking.id}/stage`, { stage });
  await expect.poll(refusalIds).toEqual([]);
});

test('a refusal goes when its booking ended while the app was closed', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.signIn(farmer);
  await drive(driver, booking, 'picked_up');
  await phone.app.queue.submit(cancel(booking.id));
  await phone.goOffline();
  for (const stage of ['in_transit', 'arrived', 'delivered'])
    await driver.post(`/bookings/${booking.id}/stage`, { stage });
  await phone.restart();
  expect(refusalIds()).toHaveLength(1);

  phone.link.up = true;
  await expect.poll(refusalIds).toEqual([]);
});

test('a refusal that the end itself caused stays until it has been seen', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await phone.signIn(driver);
  phone.app.openBooking(booking.id);
  await expect.poll(statusShown(booking.id)).toBe('confirmed');
  await phone.goOffline();
  await phone.app.queue.submit(advance(booking.id, 'picked_up'));
  await farmer.post(`/bookings/${booking.id}/cancel`);
  await phone.reconnectAndSend();
  await expect.poll(statusShown(booking.id)).toBe('cancelled');
  await phone.restart();
  expect(refusalIds()).toHaveLength(1);

  await phone.app.queue.markSeen(refusalIds());
  await expect.poll(refusalIds).toEqual([]);
});

test('a refused change goes when the owner cancels the trip, or deletes the vehicle', async () => {
  const { driver, trip } = await confirmedLoad(server);
  await phone.signIn(driver);
  const { cache, queries, queue } = phone.app;
  await cache.client.fetchQuery(queries.vehicles());
  const deletion = { type: 'deleteVehicle', input: { vehicleId: trip.vehicleId } } as const;
  await queue.submit({ type: 'updateTrip', input: { tripId: trip.id, change: { ratePerKg: 9 } } });
  await queue.submit({
    type: 'updateVehicle',
    input: { vehicleId: trip.vehicleId, change: { capacityKg: 50 } },
  });
  expect(refusalIds()).toHaveLength(2);

  await queue.submit(cancelTrip(trip.id));
  await expect.poll(phone.app.refusals).toMatchObject([{ action: { type: 'updateVehicle' } }]);
  await queue.submit(deletion);
  await expect.poll(refusalIds).toEqual([]);
});

test('a refusal of a record that was never made stays, seen or not, for its form', async () => {
  const { farmer, trip } = await confirmedLoad(server);
  await phone.signIn(farmer);
  await phone.app.queue.submit(book(450, trip));
  await phone.app.queue.markSeen(refusalIds());
  await phone.restart();
  expect(phone.app.refusals()).toMatchObject([{ failure: { code: 'capacity_exceeded' } }]);
});
