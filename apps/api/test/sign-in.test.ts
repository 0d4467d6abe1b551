import { HOUR_MS, MINUTE_MS } from '@rural-cargo/shared';
import { expect, test, vi } from 'vitest';
import { connect, createClient, newPhone, outcomeOf } from './support/client';
import { serverForFile } from './support/file-server';

const server = await serverForFile();
const askCode = (phone: string) => server.anonymous.post('/auth/otp', { phone });
const verify = (phone: string, code = '123456') =>
  server.anonymous.post('/auth/verify', { phone, code });

test('a number gives one account however it is typed', async () => {
  const ids = new Set();
  for (const typed of ['+91 98765 43210', '098765-43210', '919876543210', '९८७६५४३२१०']) {
    await askCode(typed);
    const { user } = await verify(typed, '१२३ ४५६');
    expect(user.phone).toBe('+919876543210');
    ids.add(user.id);
  }
  expect(ids.size).toBe(1);
});

test('a wrong, used or expired code is a 400', async () => {
  const phone = newPhone();
  await askCode(phone);
  await expect(verify(phone, '000000')).rejects.toMatchObject({ status: 400, code: 'wrong_code' });
  await verify(phone);
  expect(await outcomeOf(verify(phone))).toBe('wrong_code');
  await askCode(phone);
  server.clock.advance(10 * MINUTE_MS);
  expect(await outcomeOf(verify(phone))).toBe('wrong_code');
});

test('five wrong tries lock a number for an hour, through resends and a restart', async () => {
  const phone = newPhone();
  await askCode(phone);
  const outcomes = await Promise.all(
    Array.from({ length: 8 }, () => outcomeOf(verify(phone, '1'))),
  );
  expect(outcomes.filter((code) => code === 'wrong_code')).toHaveLength(5);
  await server.restart();
  await askCode(phone);
  expect(await outcomeOf(verify(phone))).toBe('too_many_tries');
  server.clock.advance(HOUR_MS);
  await askCode(phone);
  expect(await outcomeOf(verify(phone))).toBe('ok');
});

test('a number gets five codes an hour', async () => {
  const phone = newPhone();
  const outcomes = await Promise.all(Array.from({ length: 7 }, () => outcomeOf(askCode(phone))));
  expect(outcomes.sort()).toEqual([...Array(5).fill('ok'), 'too_many_codes', 'too_many_codes']);
});

test('replies do not tell who has an account', async () => {
  const known = await server.signIn();
  const repliesFor = async (phone: string) => [
    await askCode(phone),
    await verify(phone, '000000').catch((error) => error.problem),
  ];
  expect(await repliesFor(known.phone)).toEqual(await repliesFor(newPhone()));
});

test('signing out revokes the token and closes its socket', async () => {
  const person = await server.signIn();
  const { socket } = await connect(person);
  await person.post('/auth/sign-out');
  await expect(person.get('/me')).rejects.toMatchObject({ status: 401 });
  await vi.waitFor(() => expect(socket.connected).toBe(false));
  await expect(connect(person)).rejects.toThrow('unauthorized');
});

test('every route but the public few needs a token', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  const stranger = createClient(server.url, 'made-up');
  const open = [];
  for (const [path, methods] of Object.entries<object>(paths)) {
    for (const method of Object.keys(methods)) {
      const { status } = await stranger.raw(method.toUpperCase(), path.replace(/{\w+}/g, 'x'));
      if (status !== 401) open.push(path);
    }
  }
  const allowed = ['/health', '/info', '/auth/otp', '/auth/verify', '/auth/erased'];
  expect(open.filter((path) => !allowed.includes(path))).toEqual([]);
  expect(open).toContain('/health');
});

test('a person gets 600 calls a minute', async () => {
  const person = await server.signIn();
  server.clock.set('2031-01-01T00:00:00Z');
  for (let call = 0; call < 600; call++) await person.get('/me');
  await expect(person.get('/me')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  server.clock.advance(MINUTE_MS);
  expect(await outcomeOf(person.get('/me'))).toBe('ok');
});
