import { expect, test } from 'vitest';
import { advance, appForFile, bookShared, carrier, publishTrip, requestFixed } from '../support';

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
