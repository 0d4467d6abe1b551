import { expect, test } from 'vitest';
import type { Person } from '../../apps/api/test/support/client';
import { seeStatus } from '../steps/customer';
import {
  advance,
  appForFile,
  bookShared,
  carrier,
  confirmedLoad,
  publishTrip,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();

test('history pages past twenty bookings, and filters by time and hire type', async () => {
  const [farmer, driver] = [await server.signIn(), await carrier(server)];
  const trip = await publishTrip(server, driver);
  for (let load = 0; load < 21; load++) await bookShared(farmer, trip, 10);
  const delivered = await bookShared(farmer, trip, 33);
  await advance(driver, delivered, 'delivered');
  const pickupAt = new Date(Date.parse(trip.departAt) + 3_600_000).toISOString();
  await requestFixed(server, farmer, { pickupAt });

  const phone = await openPhone({ as: farmer, path: 'history' });
  const cards = phone.byId('booking-card');
  await cards.first().hover();
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 1500);
      return cards.filter({ hasText: '400 kg' }).count();
    })
    .toBe(1);

  await phone.open('history');
  await phone.choose('Fixed hire');
  await expect.poll(() => cards.allTextContents()).toEqual([expect.stringContaining('400 kg')]);
  await phone.page.getByRole('tab', { name: 'Past' }).click();
  await phone.see('No past trips.');
  await phone.choose('Shared hire');
  await expect.poll(() => cards.allTextContents()).toEqual([expect.stringContaining('33 kg')]);
  // It was picked up a day early, so the card gives the real time and not the estimate.
  expect(await cards.textContent()).not.toContain('about');
  expect(await cards.textContent()).toContain(delivered.ref);
});

test('on a new phone, a farmer with only past trips does not read "No trips yet"', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  await advance(driver, booking, 'delivered');
  const phone = await openPhone({ as: farmer });
  await phone.see('No upcoming trips.');
  expect(await phone.text('No trips yet.').count()).toBe(0);
});

test.each(['drives', 'owns'])('a vehicle that she %s is not offered for rating', async (part) => {
  const owner = await carrier(server, { profile: { roles: ['customer', 'driver', 'owner'] } });
  let driver: Person = owner;
  if (part === 'owns') {
    driver = await server.signIn({ roles: ['driver'] });
    await owner.post(`/vehicles/${owner.vehicle.id}/driver`, { phone: driver.phone });
    await driver.post(`/vehicles/${owner.vehicle.id}/invitation`, { accept: true });
  }
  const booking = await bookShared(owner, await publishTrip(server, owner));
  await advance(driver, booking, 'delivered');

  const phone = await openPhone({ as: owner, role: 'customer', path: `bookings/${booking.id}` });
  await phone.button('Invoice PDF').waitFor();
  expect(await phone.text(/^How was/).count()).toBe(0);
  expect(await phone.button('Book this driver again').count()).toBe(part === 'owns' ? 1 : 0);
});

test('nothing new can be sent from an account that is being deleted', async () => {
  const farmer = await server.signIn();
  const { id } = await requestFixed(server, farmer);
  await farmer.post('/me/deletion');
  const phone = await openPhone({ as: farmer, path: `bookings/${id}` });
  await seeStatus(phone, 'Cancelled');
  expect(await phone.button(/^(Book again|Find another vehicle)$/).count()).toBe(0);

  await phone.open('fixed-hire');
  await phone.see(phone.t('errors.deletion_requested'));
  expect(await phone.button(/^(Send request|Choose a vehicle myself)$/).count()).toBe(0);
});
