import type { Locator } from 'playwright-core';
import { expect, it } from 'vitest';
import { sendQuote } from '../steps/driver';
import {
  addVehicle,
  appForFile,
  carrier,
  daysFromNow,
  LASALGAON,
  PUNE,
  quote,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();

it('asks for a base, shows requests live, and tells the outcome of each answer', async () => {
  const driver = await carrier(server);
  const bigger = await addVehicle(driver, { capacityKg: 1500, presetRatePerKm: 30 });
  const farmer = await server.signIn();
  const phone = await openPhone({ as: driver, role: 'driver' });
  await phone.page.getByRole('switch', { name: /^Available/ }).click();
  await phone.tap(/^Base place/);
  await phone.field('Village, market or PIN').fill('lasalgav');
  await phone
    .button(/^Lasalgaon/)
    .first()
    .click();
  await phone.choose('50');
  await phone.tap('Go available');
  await phone.see('No requests right now.');
  await expect
    .poll(() => driver.get('/me/driver'))
    .toMatchObject({ available: true, coverageKm: 50 });

  const broadcast = await requestFixed(server, farmer);
  await requestFixed(server, farmer, {
    vehicleId: driver.vehicle.id,
    pickupAt: daysFromNow(server, 3),
  });
  await phone.see(/^2 new$/);
  const cards = phone.byId('booking-card');
  await cards.filter({ hasText: 'Only for you' }).waitFor();
  const tops = await cards.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.textContent),
  );
  expect(tops[0]).toContain('Only for you');
  const topOf = async (box: Locator) => (await box.boundingBox())?.y ?? NaN;
  expect(await topOf(cards.first())).toBeLessThan(await topOf(phone.button(/Coverage/)));
  await cards.filter({ hasText: 'Only for you' }).click();
  await phone.tap('Reject');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await phone.see(/^1 new$/);

  await cards.click();
  await sendQuote(phone.page, '1,900');
  await phone.tap('Withdraw offer');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Withdraw offer' }).click();
  await phone.see('This offer was taken back.');
  await phone.choose(/1,500 kg/);
  await phone.tap(/^Accept preset/);
  await phone.see('Waiting for the customer to choose.');

  const { offers } = await farmer.get(`/bookings/${broadcast.id}`);
  const preset = offers.find((offer: { status: string }) => offer.status === 'pending');
  expect(preset).toMatchObject({ kind: 'preset', vehicleId: bigger.id });
  await farmer.post(`/offers/${preset.id}/accept`, {});
  await phone.button('Mark picked up').waitFor();
});

it('keeps a quote across a restart, and reopens it filled when it is refused later', async () => {
  const nearby = () => carrier(server, { base: PUNE });
  const [late, ...five] = await Promise.all([nearby(), ...Array.from({ length: 5 }, nearby)]);
  const farmer = await server.signIn();
  const request = await requestFixed(server, farmer, { pickup: PUNE, drop: LASALGAON });
  const phone = await openPhone({ as: late, role: 'driver', path: `requests/${request.id}` });
  await phone.tap('Send quote');
  await phone.field('Your price').fill('5,200');
  await expect
    .poll(() => phone.page.evaluate(() => Object.values(localStorage).join()))
    .toContain('5,200');
  await phone.page.reload();
  await expect.poll(() => phone.field('Your price').inputValue()).toBe('5,200');
  await phone.see('Your preset price is');

  await phone.setOffline(true);
  await phone.tap('Send quote');
  await phone.see('The customer has not seen this yet.');
  const offers = await Promise.all(five.map((driver) => quote(driver, request)));
  await phone.setOffline(false);
  await phone.tap('Open the form again');
  await expect.poll(() => phone.field('Your price').inputValue()).toBe('5,200');

  const rival = await openPhone({ as: five[1], role: 'driver', path: `requests/${request.id}` });
  await rival.see('Waiting for the customer to choose.');
  await farmer.post(`/offers/${offers[0].id}/accept`, {});
  await rival.see('The customer chose another vehicle.');
  await rival.see('The customer chose another offer.');
});
