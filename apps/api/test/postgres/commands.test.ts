import { addIndiaDays, indiaDate } from '@rural-cargo/shared';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { dltTemplates } from '../../src/platform/sms/dlt-templates';
import { SmsRefused } from '../../src/platform/sms/gateway';
import { connect, outcomeOf } from '../support/client';
import { runCommand } from '../support/command';
import { serverForFile } from '../support/file-server';
import { advance, carrier, confirmedLoad } from '../support/fixtures';
import { freePort } from '../support/postgres';

const barred = new Set<string>();
const server = await serverForFile({
  env: { LOG_LEVEL: 'silent' },
  sms: {
    async send({ to }) {
      if (barred.has(to)) throw new SmsRefused('The number is barred.');
    },
  },
});
const { DATABASE_URL } = server.ctx.config;
const run = (...args: string[]) => runCommand({ DATABASE_URL }, ...args);
const rowsOf = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
const PATIENTLY = { timeout: 30_000 };

test('a plan that was asked for is listed, and activated once', async () => {
  const driver = await carrier(server);
  await driver.post('/me/plan-request', { planId: 'month' });
  expect((await run('plan', 'requests')).out).toContain('asks for month');
  const lastDay = () => addIndiaDays(indiaDate(server.clock.now()), 29);
  const earliest = lastDay();
  const activate = () => run('plan', 'activate', `0${driver.phone.slice(3)}`);
  const { socket, events } = await connect(driver);
  const activated = await activate();
  await expect.poll(() => events('notification:new'), PATIENTLY).toMatchObject([{ topic: 'plan' }]);
  await expect.poll(() => events('fleet:update'), PATIENTLY).toHaveLength(1);
  socket.close();
  const { subscriptionUntil: until } = await driver.get('/me/driver');
  expect([earliest, lastDay()]).toContain(until);
  expect(activated).toEqual({ code: 0, out: expect.stringContaining(until), err: '' });
  expect(await activate()).toMatchObject({
    code: 1,
    err: expect.stringContaining('month, quarter'),
  });
  expect(await driver.get('/me/driver')).toMatchObject({ subscriptionUntil: until });
});

test('a suspension signs the person out, on an open socket too, until it is lifted', async () => {
  const { farmer, booking } = await confirmedLoad(server);
  const { socket } = await connect(farmer);
  expect((await run('account', 'suspend', farmer.phone)).out).toContain(
    `Still live: ${booking.ref}`,
  );
  await expect.poll(() => socket.connected, PATIENTLY).toBe(false);
  expect(await outcomeOf(farmer.get('/me'))).toBe('unauthorized');
  expect(await outcomeOf(server.signIn({ phone: farmer.phone }))).toBe('account_suspended');
  await run('account', 'restore', farmer.phone);
  expect((await server.signIn({ phone: farmer.phone })).id).toBe(farmer.id);
});

test('a stuck booking is closed and shown, and its failed SMS is listed', async () => {
  const { driver, farmer, booking } = await confirmedLoad(server, { name: 'Red\u001b[31m name' });
  await advance(driver, booking, 'in_transit');
  barred.add(farmer.phone);
  expect((await run('booking', 'close', booking.ref)).code).toBe(0);
  const { out } = await run('booking', 'show', booking.ref);
  expect(out).toMatch(
    /cancelled\nEnded by +operator\nCustomer +Red \[31m name[^]*PRO\/[^]*in_transit/,
  );
  const newest = async () => (await farmer.get('/notifications', { channel: 'sms' })).items[0];
  await expect
    .poll(newest, PATIENTLY)
    .toMatchObject({ status: 'failed', text: expect.stringContaining('cancelled') });
  expect((await run('failed-sms')).out).toContain(
    `The number is barred. | Booking ${booking.ref} is`,
  );
});

test('invoices are exported so that a spreadsheet runs nothing', async () => {
  const { driver, booking } = await confirmedLoad(server, { name: '=1+1,\n"टमाटर"' });
  const { invoices } = await advance(driver, booking, 'delivered', 2400.5);
  const { out } = await run('export-invoices');
  expect(out.startsWith('\ufeffnumber,date,')).toBe(true);
  expect(rowsOf(out)).toMatchObject([
    { number: invoices[1].number, customer: `'=1+1,\n"टमाटर"`, total: '2400.5' },
  ]);
  expect(rowsOf((await run('export-invoices', '--year', '2020-21')).out)).toEqual([]);
});

test('the templates are listed with no database', async () => {
  expect(rowsOf((await runCommand({}, 'sms-templates')).out)).toMatchObject(dltTemplates());
});

test('the audit exits with 1 on a finding', async () => {
  const { trip } = await confirmedLoad(server);
  expect(await run('audit')).toEqual({ code: 0, out: 'The audit is clean.\n', err: '' });
  await server.ctx.db
    .updateTable('trips')
    .set({ bookedGrams: 1 })
    .where('id', '=', trip.id)
    .execute();
  expect(await run('audit')).toMatchObject({ code: 1, out: expect.stringContaining(trip.id) });
});

test('a mistake is named, with no stack', async () => {
  const nowhere = { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/cargo` };
  const mistakes = [
    [await runCommand({}, 'audit'), 1, 'Set DATABASE_URL'],
    [await runCommand(nowhere, 'audit'), 1, 'cannot be opened'],
    [await run('booking', 'show', '7'), 1, 'There is no booking 7.'],
    [await run('account', 'suspend', '12345'), 2, 'Give an Indian mobile number'],
  ] as const;
  for (const [result, code, words] of mistakes) {
    expect(result).toEqual({ code, out: '', err: expect.stringContaining(words) });
    expect(result.err).not.toContain('    at ');
  }
});
