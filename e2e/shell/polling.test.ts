import { expect, test } from 'vitest';
import { appForFile, bookShared, carrier, confirmedLoad, publishTrip } from '../support';

const { server, openPhone } = await appForFile();

test("with no socket, a farmer's home, bell and inbox are at most a poll old", async () => {
  const { farmer, driver, trip, booking } = await confirmedLoad(server);
  const phone = await openPhone({ as: farmer, noSocket: true });
  await phone.see('Confirmed');
  await phone.button('Notifications, 1 new').waitFor();

  await driver.post(`/bookings/${booking.id}/release`, { reason: 'other' });
  await phone.nextPoll();
  await phone.gone('Confirmed');
  await phone.byId('toast').getByText(booking.ref).waitFor();
  await phone.tap('Notifications, 2 new');

  const next = await bookShared(farmer, trip);
  await phone.nextPoll();
  await phone.button(new RegExp(`${next.ref}.*Today, `, 's')).waitFor();
  expect(phone.errors).toEqual([]);
});

test.each([
  { role: 'driver', path: 'jobs' },
  { role: 'owner', path: 'trips' },
] as const)('with no socket, the list at $path is at most a poll old', async (screen) => {
  const owner = await carrier(server);
  const trip = await publishTrip(server, owner);
  const phone = await openPhone({ as: owner, noSocket: true, ...screen });
  await phone.see(/^0 of 500 kg/);

  await bookShared(await server.signIn(), trip, 120);
  await phone.nextPoll();
  await phone.see(/^120 of 500 kg/);
});
