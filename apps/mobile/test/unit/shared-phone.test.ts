import { expect, test } from 'vitest';
import { createClient } from '../../../api/test/support/client';
import { serverForFile } from '../../../api/test/support/file-server';
import { confirmedLoad } from '../../../api/test/support/fixtures';
import { accountService } from '../../src/services/account.service';
import { device } from './stand-ins/device';
import { phoneUnderTest } from './support/phone-under-test';
import { cancel } from './support/requests';

const server = await serverForFile();
const phone = phoneUnderTest(server);

test('after a 401 nothing of the first person is sent, shown or cached for the second, and it is sent when the first returns', async () => {
  const { farmer, driver, booking } = await confirmedLoad(server);
  const second = await server.signIn();
  const status = async () => (await driver.get(`/bookings/${booking.id}`)).status;
  await phone.signIn(farmer);
  await expect.poll(() => device.storage.get(`user:${farmer.id}:cache`)).toContain(booking.id);
  await phone.goOffline();
  await phone.app.queue.submit(cancel(booking.id));
  phone.app.drafts.saveDraft({ name: 'note', values: { note: 'Private' } });

  await createClient(server.url, phone.app.session()!.token).post('/auth/sign-out');
  phone.link.up = true;
  await expect.poll(() => phone.app.session()).toBeNull();

  await phone.signIn(second);
  await phone.app.queue.retry();
  expect(phone.app.waiting()).toEqual([]);
  expect(phone.app.cache.booking(booking.id)).toBeUndefined();
  expect(phone.app.drafts.findDraft('note')).toBeUndefined();
  expect([...device.storage.keys()].filter((key) => key.includes(farmer.id))).toEqual([
    `queue:${farmer.id}`,
  ]);
  await phone.app.account.signOut();
  expect(await status()).toBe('confirmed');

  await phone.signIn(farmer);
  await expect.poll(status).toBe('cancelled');
});

test('a late 401 for an old token leaves the new sign-in standing', async () => {
  const person = await server.signIn();
  await phone.signIn(person);
  const reply = await phone.app.client.send(accountService.get(), { token: 'an-old-token' });
  expect(reply.kind).toBe('unauthorized');
  await phone.restart();
  expect(phone.app.session()?.user.id).toBe(person.id);
});

test('a wrong code is an error for the form, and is never queued', async () => {
  const person = await server.signIn();
  await phone.app.account.requestCode(person.phone);
  await expect(phone.app.account.signIn(person.phone, '000000')).rejects.toMatchObject({
    code: 'wrong_code',
  });
  phone.link.cut();
  await expect(phone.app.account.signIn(person.phone, '123456')).rejects.toMatchObject({
    code: 'offline',
  });
  expect([...device.storage.keys()].filter((key) => key.startsWith('queue'))).toEqual([]);
});

test('a language chosen before signing in, or offline, reaches the account', async () => {
  const person = await server.signIn();
  const language = async () => (await person.get('/me')).language;
  phone.app.account.changeLanguage('mr');
  await phone.signIn(person);
  await expect.poll(language).toBe('mr');

  await phone.goOffline();
  phone.app.account.changeLanguage('hi');
  phone.link.up = true;
  await expect.poll(language).toBe('hi');
});

test('a draft survives a restart, and a sign-out wipes it', async () => {
  await phone.signIn(await server.signIn());
  phone.app.drafts.saveDraft({ name: 'request', values: { note: 'कांदा' } });
  await phone.restart();
  expect(phone.app.drafts.findDraft('request')?.values).toEqual({ note: 'कांदा' });
  await phone.app.account.signOut();
  expect([...device.storage.values()].join()).not.toContain('कांदा');
});
