import { expect, test } from 'vitest';
import { findUserByPhone } from '../src/auth/users.service';
import { suspendAccount } from '../src/erasure/standing.service';
import { transact } from '../src/platform/context';
import { newPhone } from './support/client';
import { serverForFile } from './support/file-server';

const server = await serverForFile();

async function submit(fields: Record<string, string>, language = 'en') {
  const url = `${server.url}/delete-account?language=${language}`;
  const reply = await fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: reply.status, page: await reply.text() };
}
const requestedAt = async (phone: string) =>
  (await findUserByPhone(server.ctx, phone))?.deletionRequestedAt;

test.each([
  ['', 'Delete your Rural Cargo account'],
  ['?language=hi', 'खाता हटाएं'],
  ['?language=mr', 'खाते हटवा'],
  ['?language=xx', 'Delete your Rural Cargo account'],
])('the page "%s" needs no sign-in', async (query, title) => {
  const reply = await fetch(`${server.url}/delete-account${query}`);
  expect(reply.headers.get('content-security-policy')).toContain("form-action 'self'");
  expect(await reply.text()).toContain(title);
});

test('only the right code asks for deletion, and the phone stays signed in', async () => {
  const farmer = await server.signIn();
  const { phone } = farmer;
  await submit({ phone: `0${phone.slice(3, 8)} ${phone.slice(8)}` }, 'mr');
  expect(server.sentSms.at(-1)).toMatchObject({ to: phone, template: 'sign_in_code.mr' });
  const wrong = await submit({ phone, code: '000000' });
  expect(wrong).toEqual({ status: 400, page: expect.stringContaining('The code is wrong') });
  expect(await requestedAt(phone)).toBeNull();
  expect((await submit({ phone, code: '१२३४५६' })).page).toContain('We have your request');
  expect((await farmer.get('/me')).deletionRequestedAt).not.toBeNull();
});

test('a suspended person can ask too', async () => {
  const { id, phone } = await server.signIn();
  await transact(server.ctx, (tx) => suspendAccount(tx, id));
  await submit({ phone });
  await submit({ phone, code: '123456' });
  expect(await requestedAt(phone)).toBeInstanceOf(Date);
});

test('only its holder learns that a number has no account, and none is made', async () => {
  const [phone, known] = [newPhone(), (await server.signIn()).phone];
  const withoutDigits = async (one: string) =>
    (await submit({ phone: one })).page.replace(/\d/g, '');
  expect(await withoutDigits(phone)).toBe(await withoutDigits(known));
  expect((await submit({ phone, code: '123456' })).page).toContain('has no account');
  expect(await findUserByPhone(server.ctx, phone)).toBeUndefined();
});

test('a bad number is kept in its field, as text', async () => {
  const { status, page } = await submit({ phone: '"><b>98' });
  expect(status).toBe(400);
  expect(page).toContain('Enter a 10-digit mobile number.');
  expect(page).toContain('value="&quot;&gt;&lt;b&gt;98"');
});
