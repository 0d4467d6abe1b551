import { expect, test } from 'vitest';
import { outcomeOf } from '../../apps/api/test/support/client';
import {
  appForFile,
  auditScreen,
  bookShared,
  carrier,
  publishTrip,
  requestFixed,
} from '../support';

const { server, openPhone } = await appForFile();

test('acceptance check 12: a deletion request is confirmed, and blocks new bookings', async () => {
  const trip = await publishTrip(server, await carrier(server));
  const farmer = await server.signIn();
  const phone = await openPhone({ as: farmer });

  await phone.menu('Settings');
  await phone.tap('Request account deletion');
  await phone.see('Delete your account?');
  await phone.see('Your open requests are cancelled');
  await phone.tap('Request deletion');
  await phone.see('Account deletion requested');
  await auditScreen(phone, 'deletion-requested');
  await expect.poll(async () => (await farmer.get('/me')).deletionRequestedAt).not.toBeNull();
  expect(await outcomeOf(bookShared(farmer, trip))).toBe('deletion_requested');
  expect(await outcomeOf(requestFixed(server, farmer))).toBe('deletion_requested');

  await phone.menu('Home');
  await phone.see(/new bookings.* blocked/i);

  await phone.menu('Settings');
  await phone.tap('Keep my account');
  await phone.see('Your account stays.');
  expect(await outcomeOf(bookShared(farmer, trip))).toBe('ok');
});
