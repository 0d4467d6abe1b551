import { expect, it } from 'vitest';
import { setBookingsUsed } from '../../apps/api/test/support/allowance';
import { appForFile, carrier, LASALGAON, requestFixed } from '../support';

const { server, openPhone } = await appForFile();

it('acceptance check 8: with 100 bookings used, Accept is disabled and Subscription opens', async () => {
  const driver = await carrier(server, { base: LASALGAON });
  await requestFixed(server, await server.signIn());
  await setBookingsUsed(server, driver, 100);

  const phone = await openPhone({ as: driver, role: 'driver' });
  await phone.byId('booking-card').click();
  await phone.page.getByRole('heading', { name: 'Subscription' }).waitFor();
  await phone.see('100 of 100');
  await phone.tap('Ask for this plan');
  await phone.see('You asked for the');
  expect(await driver.get('/me/driver')).toMatchObject({
    blocked: true,
    requestedPlanId: expect.any(String),
  });

  await phone.tap('Back');
  expect(await phone.button(/^Accept preset/).isDisabled()).toBe(true);
  expect(await phone.button('Send quote').isDisabled()).toBe(true);
});
