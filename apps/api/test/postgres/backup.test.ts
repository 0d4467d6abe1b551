import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, inject, test } from 'vitest';
import { audit } from '../../src/audit/audit.service';
import { createClient } from '../support/client';
import * as fixtures from '../support/fixtures';
import { download } from '../support/pdf';
import { createDatabase, findPostgres } from '../support/postgres';
import { startServer } from '../support/server';

const run = (program: string, ...args: string[]) =>
  promisify(execFile)(join(findPostgres() ?? '', program), args);

test('a backup of a running server is restored, and work goes on from it', async (context) => {
  const engine = inject('engine');
  const folder = mkdtempSync(join(tmpdir(), 'rural-cargo-backup-'));
  context.onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'cargo.dump');

  const original = await startServer(engine);
  context.onTestFinished(() => original.close());
  const { driver, farmer, trip, booking } = await fixtures.confirmedLoad(original, {
    name: 'शेतकरी',
  });
  const { invoices } = await fixtures.advance(driver, booking, 'delivered', 2400);
  const live = await fixtures.bookShared(farmer, trip);
  const url = original.ctx.config.DATABASE_URL!;
  await run('pg_dump', '--format=custom', `--file=${file}`, url);

  const DATABASE_URL = await createDatabase(url);
  await run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${DATABASE_URL}`, file);
  const restored = await startServer(engine, { env: { DATABASE_URL } });
  context.onTestFinished(() => restored.close());

  const sameFarmer = { ...farmer, ...createClient(restored.url, farmer.token) };
  const sameDriver = { ...driver, ...createClient(restored.url, driver.token) };
  expect(await sameFarmer.get('/bookings')).toEqual(await farmer.get('/bookings'));
  const pdf = await download(sameFarmer, invoices[1]);
  expect(pdf.equals(await download(farmer, invoices[1]))).toBe(true);
  const date = trip.departAt.slice(0, 10);
  const search = { ...fixtures.journey(trip.origin, trip.destination), date };
  expect((await sameFarmer.get('/trips/search', search)).items).toMatchObject([{ freeKg: 300 }]);

  const next = await fixtures.advance(sameDriver, live, 'delivered');
  expect(next.invoices[1].number).toMatch(/^INV.*000002$/);
  expect(Number((await fixtures.bookShared(sameFarmer, trip)).ref)).toBe(Number(live.ref) + 1);
  await expect
    .poll(() => restored.sentSms.map(({ text }) => text).join(), { timeout: 30_000 })
    .toContain(`Booking ${live.ref}: your goods are delivered.`);
  expect(await audit(restored.ctx)).toEqual([]);
});
