import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { audit } from '../src/audit/audit.service';
import { serverForFile } from './support/file-server';
import * as fixtures from './support/fixtures';

const server = await serverForFile();

const shared = await fixtures.confirmedLoad(server);
const { farmer, trip } = shared;
await farmer.post(`/bookings/${(await fixtures.bookShared(farmer, trip)).id}/cancel`);
const dropped = await fixtures.bookShared(farmer, trip);
await shared.driver.post(`/bookings/${dropped.id}/release`, { reason: 'no_show' });
await fixtures.advance(shared.driver, shared.booking, 'delivered', 250);
const hired = await fixtures.carrier(server, { base: fixtures.LASALGAON });
const rival = await fixtures.carrier(server, { base: fixtures.LASALGAON });
const request = await fixtures.requestFixed(server, farmer);
await fixtures.quote(rival, request);
await farmer.post(`/offers/${(await fixtures.quote(hired, request)).id}/accept`);

test('ordinary work leaves the audit clean', async () => {
  expect(await audit(server.ctx)).toEqual([]);
});

test.each([
  ['kg', 'update trips set booked_grams = booked_grams + 1'],
  ['kg', 'update trips set live_bookings = 1'],
  ['kg', 'update vehicles set deleted_at = now(), active = false'],
  ['offers', `update offers set status = 'pending' where status = 'rejected'`],
  ['offers', `update offers set status = 'rejected'`],
  ['offers', 'update offers set paise = 1'],
  ['allowances', 'update drivers set free_bookings_used = 0'],
  ['invoices', `update invoices set serial = 9 where kind = 'proforma' and serial = 2`],
  ['invoices', 'update invoice_counters set last_serial = last_serial + 1'],
  ['invoices', `update invoices set total_paise = 1 where kind = 'final'`],
  ['invoices', `delete from invoices where kind = 'final'`],
  ['messages', `delete from notifications where kind = 'arrived' and channel = 'sms'`],
  ['messages', `update notifications set status = 'queued', sent_at = now() - interval '2 hours'`],
])('the audit of %s notices: %s', async (area, damage) => {
  const db = await server.ctx.db.startTransaction().execute();
  try {
    await sql.raw(damage).execute(db);
    const findings = await audit({ db, clock: server.clock });
    expect(new Set(findings.map((finding) => finding.area))).toEqual(new Set([area]));
  } finally {
    await db.rollback().execute();
  }
});
