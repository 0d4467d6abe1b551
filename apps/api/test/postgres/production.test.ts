import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import pg from 'pg';
import { afterAll, expect, inject, test, vi } from 'vitest';
import { connect, createClient, newPhone, outcomeOf, signIn } from '../support/client';
import { runCommand } from '../support/command';
import { TEMPLATE } from '../support/engines';
import { confirmedLoad } from '../support/fixtures';
import { createDatabase } from '../support/postgres';
import { spawnServer } from '../support/server-process';

const { clusterUrl } = inject('engine') as { clusterUrl: string };
const DATABASE_URL = await createDatabase(clusterUrl, TEMPLATE);

/** Takes messages as Kannel's HTTP interface does. The real one is in kannel.test.ts. */
const texts: URLSearchParams[] = [];
const gateway = createServer((request, reply) => {
  texts.push(new URL(request.url ?? '', 'http://gateway').searchParams);
  reply.writeHead(202).end('0: Accepted for delivery');
});
await new Promise<void>((resolve) => gateway.listen(0, '127.0.0.1', resolve));
const settings = {
  DATABASE_URL,
  KANNEL_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/cgi-bin/sendsms`,
  KANNEL_USER: 'tests',
  KANNEL_PASSWORD: 'gateway-secret',
  SMS_SENDER: 'RCARGO',
  TRUSTED_PROXIES: '127.0.0.1',
};

const [standIn, other, production] = await Promise.all([
  spawnServer({ DATABASE_URL }),
  spawnServer({ DATABASE_URL }),
  spawnServer(settings, { command: 'serve' }),
]);
const anonymous = createClient(production.url);
afterAll(async () => {
  await Promise.all([standIn, other, production].map((server) => server.stop()));
  gateway.close();
});

async function askCode(phone: string) {
  await anonymous.post('/auth/otp', { phone });
  const sent = texts.findLast((sms) => sms.get('to')?.endsWith(phone.slice(3)));
  return /\d{6}/.exec(sent?.get('text') ?? '')?.[0] ?? '';
}

test('serve names everything that is missing', async () => {
  const { code, err } = await runCommand({}, 'serve');
  expect(code).toBe(1);
  for (const name of ['DATABASE_URL', 'KANNEL_URL', 'KANNEL_PASSWORD']) expect(err).toContain(name);
});

test("the stand-in's code and tokens do not work, and there is no sample data", async () => {
  const { token, phone } = await signIn(standIn.url);
  expect(await outcomeOf(createClient(production.url, token).get('/me'))).toBe('unauthorized');
  await expect(connect({ url: production.url, token })).rejects.toThrow('unauthorized');
  await askCode(phone);
  expect(await outcomeOf(anonymous.post('/auth/verify', { phone, code: '123456' }))).toBe(
    'wrong_code',
  );
  expect(await anonymous.get('/info')).toEqual({ standInCode: null, demo: null });
  expect((await runCommand({ DATABASE_URL }, 'demo')).err).toContain('used by production');
});

test('a token is random and stored hashed, and the log holds no secret', async () => {
  const phone = newPhone();
  const code = await askCode(phone);
  const { token } = await anonymous.post('/auth/verify', { phone, code });
  const again = await anonymous.post('/auth/verify', { phone, code: await askCode(phone) });
  expect(again.token).not.toBe(token);
  await createClient(production.url, token).get('/places', {
    q: 'lasalgaon',
    lat: 20.1427,
    lng: 74.2395,
  });

  const database = new pg.Client(DATABASE_URL);
  await database.connect();
  const { rows } = await database.query('select * from sessions');
  await database.end();
  expect(JSON.stringify(rows)).not.toContain(token);

  await vi.waitFor(() => expect(production.output()).toContain('"route":"/places"'), 30_000);
  const lines = production
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'));
  const logged = JSON.stringify(lines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 })));
  for (const secret of [token, code, phone.slice(3), '20.1427', 'gateway-secret'])
    expect(logged).not.toContain(secret);
});

test("an address's limit follows the client behind a trusted proxy, and no one else's header", async () => {
  const from = (client: string, url = production.url) =>
    outcomeOf(
      createClient(url).post(
        '/auth/otp',
        { phone: newPhone() },
        { headers: { 'x-forwarded-for': client } },
      ),
    );
  for (let code = 0; code < 300; code++) expect(await from('203.0.113.7')).toBe('ok');
  expect(await from('203.0.113.7')).toBe('too_many_codes');
  expect(await from('198.51.100.1, 203.0.113.7')).toBe('too_many_codes');
  expect(await from('203.0.113.8')).toBe('ok');
  expect(await from('203.0.113.7', standIn.url)).toBe('ok');
});

test('pages carry security headers, and data is never cached or sniffed', async () => {
  const page = await anonymous.raw('GET', '/delete-account');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(page.headers.get('strict-transport-security')).toContain('max-age');
  const { headers } = await anonymous.raw('GET', '/info');
  expect([headers.get('cache-control'), headers.get('x-content-type-options')]).toEqual([
    'no-store',
    'nosniff',
  ]);
});

test('an event, a key and a sign-out on one process count on the other', async () => {
  const { driver, farmer, booking } = await confirmedLoad(standIn);
  const { socket, events } = await connect({ url: other.url, token: farmer.token });
  const pickUp = (url: string) =>
    createClient(url, driver.token).post(
      `/bookings/${booking.id}/stage`,
      { stage: 'picked_up' },
      { key: 'once' },
    );
  expect(await pickUp(standIn.url)).toEqual(await pickUp(other.url));
  await vi.waitFor(
    () =>
      expect(events('stage:update')).toContainEqual(
        expect.objectContaining({ stage: 'picked_up' }),
      ),
    30_000,
  );
  await farmer.post('/auth/sign-out');
  await vi.waitFor(() => expect(socket.connected).toBe(false), 30_000);
});

test('health follows the database, and a signal ends the server cleanly', async () => {
  const name = new URL(DATABASE_URL).pathname.slice(1);
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`alter database ${name} allow_connections false`);
  await admin.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    name,
  ]);
  await vi.waitFor(
    async () => expect(await outcomeOf(anonymous.get('/health'))).toBe('unavailable'),
    30_000,
  );
  await admin.query(`alter database ${name} allow_connections true`);
  await admin.end();
  await vi.waitFor(
    async () => expect(await outcomeOf(anonymous.get('/health'))).toBe('ok'),
    30_000,
  );
  expect(await production.stop()).toBe(0);
});
