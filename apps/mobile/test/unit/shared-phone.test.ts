import { ERASURE_DELAY_MS, SIGN_IN } from '@rural-cargo/shared';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { eraseDueAccounts } from '../../../api/src/erasure/erasure.service';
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
  await phone.app.account.changeLanguage('mr');
  await phone.signIn(person);
  await expect.poll(language).toBe('mr');

  await phone.goOffline();
  await phone.app.account.changeLanguage('hi');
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

test('a language chosen offline, before a sign-out, ends up on both the phone and the account', async () => {
  const person = await server.signIn();
  await phone.signIn(person);
  await phone.goOffline();
  await phone.app.account.changeLanguage('mr');
  expect(phone.app.language()).toBe('mr');
  await phone.app.account.signOut();

  phone.link.up = true;
  await phone.signIn(person);
  await phone.reconnectAndSend();
  expect([phone.app.language(), (await person.get('/me')).language]).toEqual(['mr', 'mr']);
});

test("the phone goes back to the account's language when a change is discarded, and follows another phone's", async () => {
  const person = await server.signIn({ language: 'hi' });
  await phone.signIn(person);
  await phone.goOffline();
  await phone.app.account.changeLanguage('mr');
  await phone.app.queue.discard(phone.app.waiting()[0]!.id);
  expect(phone.app.language()).toBe('hi');

  phone.link.up = true;
  await person.patch('/me', { language: 'en' });
  await phone.signIn(person);
  expect(phone.app.language()).toBe('en');
  expect(phone.app.waiting()).toEqual([]);
});

test('settings changed offline leave alone what another phone changed meanwhile', async () => {
  const person = await server.signIn();
  await phone.signIn(person);
  await phone.goOffline();
  await phone.app.queue.submit({ type: 'updateMe', input: { addRoles: ['owner'] } });
  await phone.app.queue.submit({ type: 'updateMe', input: { preferences: { offerSms: false } } });
  await person.patch('/me', { addRoles: ['driver'], preferences: { requestSms: false } });

  await phone.reconnectAndSend();
  const account = await person.get('/me');
  expect(account).toMatchObject({
    roles: ['customer', 'driver', 'owner'],
    preferences: { offerSms: false, requestSms: false, bookingSms: true },
  });
  expect(phone.app.session()?.user).toEqual(account);
  expect((await person.patch('/me', { roles: ['owner'] })).roles).toEqual(['owner']);
});

test('a deletion is never queued, but one that is already stored is sent', async () => {
  const person = await server.signIn();
  await phone.signIn(person);
  await phone.goOffline();
  await expect(phone.app.account.requestDeletion()).rejects.toMatchObject({ code: 'offline' });
  expect(phone.app.waiting()).toEqual([]);

  await phone.app.quit();
  const action = { type: 'requestDeletion', input: {}, id: randomUUID(), queuedAt: Date.now() };
  const actions = [{ ...action, attempted: false, setAside: false }];
  device.storage.set(`queue:${person.id}`, JSON.stringify({ format: 1, actions, refusals: [] }));
  await phone.restart();
  expect(phone.app.waiting()).toHaveLength(1);
  await phone.reconnectAndSend();
  expect(phone.app.session()?.user.deletionRequestedAt).toEqual(expect.any(String));
});

test('of two people who signed out, the erased one loses the queue and the other keeps it', async () => {
  const [erased, other] = [await server.signIn(), await server.signIn()];
  await erased.post('/me/deletion');
  for (const person of [erased, other]) {
    phone.link.up = true;
    await phone.signIn(person);
    await phone.goOffline();
    await phone.app.queue.submit({ type: 'updateMe', input: { name: 'Unsent name' } });
    await phone.app.account.signOut();
  }
  server.clock.advance(ERASURE_DELAY_MS);
  await eraseDueAccounts(server.ctx);

  await phone.restart();
  await expect.poll(() => phone.app.connection().online).toBe(false);
  phone.link.up = true;
  await expect
    .poll(() => [...device.storage.keys()].filter((key) => /^(queue|user):/.test(key)))
    .toEqual([`queue:${other.id}`]);
  expect(phone.app.signInState().ending).toBeNull();
});

test('the code step outlasts a restart for as long as its code does', async () => {
  const person = await server.signIn();
  await phone.app.account.requestCode(person.phone);
  const { codeSentAt } = phone.app.signInState();
  await phone.restart();
  expect(phone.app.signInState()).toMatchObject({ phone: person.phone, codeSentAt });

  const now = vi.spyOn(Date, 'now').mockReturnValue(codeSentAt! + SIGN_IN.codeLifeMs + 1);
  await phone.restart();
  now.mockRestore();
  expect(phone.app.signInState()).toMatchObject({ phone: person.phone, codeSentAt: null });

  await phone.signIn(person);
  await phone.app.account.signOut();
  expect([...device.storage.values()].join()).not.toContain(person.phone);
});
