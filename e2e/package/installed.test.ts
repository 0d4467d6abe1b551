import { indiaDate } from '@rural-cargo/shared';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../apps/api/test/support/client';
import { journey, onions } from '../../apps/api/test/support/fixtures';
import { spawnServer } from '../../apps/api/test/support/server-process';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd });

test('the packed package, installed elsewhere, runs the main job', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'rural-cargo-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [packed] = Object.values<{ filename: string; size: number }>(
    JSON.parse(
      (
        await npm(
          ROOT,
          'pack',
          '--json',
          '--foreground-scripts=false',
          '--pack-destination',
          folder,
        )
      ).stdout,
    ),
  );
  expect(packed?.size).toBeLessThan(10_000_000);
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--prefer-offline', '--no-audit', `./${packed?.filename}`);

  const server = await spawnServer(
    {},
    { command: 'demo', cwd: folder, program: ['node_modules/.bin/rural-cargo'] },
  );
  try {
    const farmer = await signIn(server.url);
    expect(await (await farmer.raw('GET', '/')).text()).toContain('<div id="root">');
    expect((await farmer.get('/places', { q: 'निफाड' })).items[0].label).toContain('Niphad');
    const { pickup, drop } = (await farmer.get('/info')).demo;
    const { items } = await farmer.get('/trips/search', {
      ...journey(pickup, drop),
      date: indiaDate(Date.now()),
    });
    const booking = await farmer.post('/bookings', {
      hireType: 'shared',
      tripId: items.at(-1).id,
      pickup,
      drop,
      items: onions(700),
    });
    expect(booking.status).toBe('confirmed');
    expect(await (await farmer.raw('GET', booking.invoices[0].pdfUrl)).text()).toMatch(/^%PDF/);
    expect(server.output()).toContain(`${server.url}/app/`);
  } finally {
    expect(await server.stop()).toBe(0);
  }
}, 600_000);
