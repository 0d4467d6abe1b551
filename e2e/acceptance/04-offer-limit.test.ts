import { expect, it } from 'vitest';
import { sendQuote } from '../steps/driver';
import { appForFile, carrier, LASALGAON, quote, requestFixed } from '../support';

const { server, openPhone } = await appForFile();

it('acceptance check 4: a sixth quote is refused with "Offer limit reached."', async () => {
  const nearby = () => carrier(server, { base: LASALGAON });
  const [sixth, ...five] = await Promise.all([nearby(), ...Array.from({ length: 5 }, nearby)]);
  const farmer = await server.signIn();
  const request = await requestFixed(server, farmer);
  for (const driver of five) await quote(driver, request);

  const phone = await openPhone({ as: sixth, role: 'driver' });
  await phone.byId('booking-card').click();
  await expect.poll(() => phone.byId('places-left').innerText()).toMatch(/Custom quotes\s+0 of 5/);
  await sendQuote(phone.page, '1,400');
  await phone.see('Offer limit reached.');
  expect(await phone.field('Your price').inputValue()).toBe('1,400');
  const kinds = async () => {
    const { items } = await farmer.get(`/bookings/${request.id}/offers`);
    return items.map((offer: { kind: string }) => offer.kind).sort();
  };
  expect(await kinds()).toEqual(Array(5).fill('custom'));

  await phone.see('Try the other kind');
  await phone.tap('Back');
  await phone.tap(/^Accept preset/);
  await phone.see('Waiting for the customer to choose.');
  expect(await kinds()).toEqual([...Array(5).fill('custom'), 'preset']);
});
