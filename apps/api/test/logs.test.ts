import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { newPhone, outcomeOf } from './support/client';
import { serverForFile } from './support/file-server';
import { advance, confirmedLoad, journey, LASALGAON, NASHIK } from './support/fixtures';

const UNREACHABLE = newPhone();
const lines: string[] = [];
const server = await serverForFile({
  env: { LOG_LEVEL: 'debug' },
  logTo: { write: (line) => void lines.push(line) },
  sms: {
    async send({ to }) {
      if (to === UNREACHABLE) throw new Error(`The gateway has no route to ${to}`);
    },
  },
});

test('logs hold no code, token, whole phone number or place, failures included', async () => {
  const { driver, farmer, booking } = await confirmedLoad(server);
  await advance(driver, booking, 'delivered');
  await farmer.get('/requests/preview', journey(LASALGAON, NASHIK));
  await outcomeOf(server.anonymous.post('/auth/verify', { phone: farmer.phone, code: '654321' }));
  await outcomeOf(server.anonymous.post('/auth/otp', { phone: UNREACHABLE }));

  // A database error quotes the row that it refused.
  await sql`alter table users add constraint never check (name <> 'Refused')`.execute(
    server.ctx.db,
  );
  expect(await outcomeOf(farmer.patch('/me', { name: 'Refused' }))).toBe('internal');

  const log = lines.join('');
  expect(log).toMatch(/sign-in code not sent[^]*request failed/);
  const numbers = [driver.phone, farmer.phone, UNREACHABLE].map((phone) => phone.slice(-10));
  for (const secret of [...numbers, driver.token, farmer.token, String(LASALGAON.lat)]) {
    expect.soft(log).not.toContain(secret);
  }
  expect(log).not.toMatch(/\b(123456|654321)\b/);
});
