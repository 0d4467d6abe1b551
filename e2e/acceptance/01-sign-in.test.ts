import { expect, test } from 'vitest';
import { signInOnScreen } from '../steps/sign-in';
import { appForFile } from '../support';

const { openPhone } = await appForFile();

test('acceptance check 1: a new customer signs in and sees "No trips yet."', async () => {
  const phone = await openPhone();
  await signInOnScreen(phone, '9876543210');
  await phone.field('Your name').fill('Test farmer');
  await phone.choose(/^Customer/);
  await phone.tap('Continue');
  await phone.see('No trips yet.');

  await phone.page.reload();
  await phone.see('No trips yet.');
  expect(phone.errors).toEqual([]);
});
