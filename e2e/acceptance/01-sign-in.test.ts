import { expect, test } from 'vitest';
import { signInOnScreen } from '../steps/sign-in';
import { appForFile } from '../support';

const { server, openPhone } = await appForFile();

test('acceptance check 1: a new customer signs in and sees "No trips yet."', async () => {
  const phone = await openPhone();
  await signInOnScreen(phone, '9876543210');
  await phone.field('Your name').fill('Test farmer');
  await phone.choose(/^Customer/);
  await phone.tap('Continue');
  await phone.see('No trips yet.');

  await expect
    .poll(
      async () =>
        (
          await server.anonymous
            .post('/auth/otp', { phone: '9876543210' })
            .then(() =>
              server.anonymous.post('/auth/verify', { phone: '9876543210', code: '123456' }),
            )
        ).user,
      { interval: 2000 },
    )
    .toMatchObject({ name: 'Test farmer', roles: ['customer'], language: 'en' });
  expect(phone.errors).toEqual([]);
});
