import { expect, test } from 'vitest';
import { askForCode, signInOnScreen } from '../steps/sign-in';
import { appForFile } from '../support';

const { server, openPhone } = await appForFile();

test.each(['+91 98765 43210', '098765-43210', '919876543210', '९८७६५४३२१०'])(
  '%s is one number, typed or pasted',
  async (number) => {
    const phone = await openPhone();
    const box = phone.field('Mobile number');
    await box.pressSequentially(number);
    expect(await box.inputValue()).toBe('98765 43210');

    await box.clear();
    await phone.page.keyboard.insertText(number);
    expect(await box.inputValue()).toBe('98765 43210');
    await phone.tap('Send code');
    await phone.see('Sent by SMS to +91 98765 43210');
  },
);

test('a short number and a missing network are each explained', async () => {
  const phone = await openPhone();
  await askForCode(phone, '98765');
  await phone.see('Write a 10-digit mobile number.');
  await phone.choose('मराठी');
  await phone.see('10 अंकी मोबाईल नंबर लिहा.');

  await phone.choose('English');
  await phone.setOffline(true);
  await askForCode(phone, '9000000010');
  await phone.see('There is no network.');
});

test('a new code can be asked for after a minute, and a whole SMS can be pasted', async () => {
  const phone = await openPhone();
  await askForCode(phone, '9000000011');
  await phone.see(/Ask again in \d+ s/);
  await phone.see('The code is 123456.');
  expect(await phone.button('Send a new code').count()).toBe(0);

  await phone.page.clock.setFixedTime(Date.now() + 61_000);
  await phone.tap('Send a new code');
  await phone.see('A new code is on its way.');
  await phone.field('6-digit code').fill('Valid for 10 minutes: 123456');
  await phone.see('Welcome');
});

test('the next person starts at their own home, in their own language', async () => {
  const next = await server.signIn({ name: 'Second person', language: 'hi', roles: ['owner'] });
  const phone = await openPhone({
    as: await server.signIn({ name: 'First person' }),
    path: 'settings',
  });
  await phone.tap('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signInOnScreen(phone, next.phone);
  await phone.button('मेन्यू').waitFor();
  expect(phone.page.url()).toBe(`${server.url}/app/`);
  expect(await phone.text('First').count()).toBe(0);
});

test('a restart on the code step keeps the number, the step and the time already waited', async () => {
  const phone = await openPhone();
  const sentAt = Date.now();
  await phone.page.clock.setFixedTime(sentAt);
  await askForCode(phone, '9000000012');
  await phone.see('Ask again in 60 s');

  await phone.page.clock.setFixedTime(sentAt + 45_000);
  await phone.page.reload();
  await phone.see('Sent by SMS to +91 90000 00012');
  await phone.see('Ask again in 15 s');
  await phone.field('6-digit code').fill('123456');
  await phone.see('Welcome');

  await phone.tap('Use another number');
  expect(await phone.field('Mobile number').inputValue()).toBe('');
});
