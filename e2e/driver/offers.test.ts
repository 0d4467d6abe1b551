import { MINUTE_MS } from '@rural-cargo/shared';
import { expect, it } from 'vitest';
import { sendQuote } from '../steps/driver';
import {
  appForFile,
  auditScreen,
  carrier,
  LASALGAON,
  quote,
  READERS,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();
const nearby = () => carrier(server, { base: LASALGAON });

it('after a release the winner does not read Accepted, nor the loser that she cancelled', async () => {
  const [winner, loser, farmer] = [await nearby(), await nearby(), await server.signIn()];
  const request = await requestFixed(server, farmer);
  await quote(loser, request, 1800);
  await farmer.post(`/offers/${(await quote(winner, request)).id}/accept`, {});
  await winner.post(`/bookings/${request.id}/release`, { reason: 'other' });

  const won = await openPhone({ as: winner, role: 'driver', path: 'sent-offers' });
  await won.see('then released the booking.');
  expect(await won.text('Accepted').count()).toBe(0);
  await won.byId('sent-offer').click();
  await won.see('Released by the driver');

  const lost = await openPhone({ as: loser, role: 'driver', path: `requests/${request.id}` });
  await lost.see('The customer chose another vehicle.');
  expect(await lost.text(/cancelled/i).count()).toBe(0);
});

it.for(READERS)(
  'a driver hired for those hours is told, and cannot offer, in $language',
  async (reader) => {
    const [driver, farmer] = [await nearby(), await server.signIn()];
    const [taken, other] = [await requestFixed(server, farmer), await requestFixed(server, farmer)];
    const chosen = await quote(driver, taken);
    await quote(driver, other);
    const phone = await openPhone({
      as: driver,
      role: 'driver',
      path: `requests/${other.id}`,
      ...reader,
    });
    const { t } = phone;
    await phone.listening;
    await farmer.post(`/offers/${chosen.id}/accept`, {});
    await phone.see(t('driver.offer.outcome.hours_taken'));
    await phone.see(t('driver.request.busyDetail'));
    expect(await phone.button(t('driver.request.quote')).isDisabled()).toBe(true);
    expect(await phone.byId('preset-price').count()).toBe(0);
    await auditScreen(phone, `driver-busy-request-${reader.language}`);
    await phone.open('sent-offers');
    await phone.see(t('driver.offer.outcome.hours_taken'));
    await auditScreen(phone, `driver-ended-offers-${reader.language}`);
  },
);

it('a requote after the pickup time shows the live price', async () => {
  const [driver, farmer] = [await nearby(), await server.signIn()];
  const pickupAt = new Date(server.clock.now().getTime() + 10 * MINUTE_MS).toISOString();
  const request = await requestFixed(server, farmer, { pickupAt });
  server.clock.advance(20 * MINUTE_MS);
  await driver.post(`/offers/${(await quote(driver, request, 1500)).id}/withdraw`);
  const phone = await openPhone({ as: driver, role: 'driver', path: `requests/${request.id}` });
  await sendQuote(phone.page, '1,900');
  await phone.see('Waiting for the customer to choose.');
  expect(await phone.byId('offer').innerText()).toContain('₹1,900');
});

it('a quote form whose request is cancelled says so, and has nothing to send', async () => {
  const [driver, farmer] = [await nearby(), await server.signIn()];
  const request = await requestFixed(server, farmer);
  const phone = await openPhone({
    as: driver,
    role: 'driver',
    path: `requests/${request.id}/quote`,
  });
  await phone.field('Your price').fill('1,900');
  await phone.listening;
  await farmer.post(`/bookings/${request.id}/cancel`);
  await phone.see('The customer cancelled it.');
  expect(await phone.button('Send quote').count()).toBe(0);
});
