import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { runCommand } from '../support/command';
import { serverForFile } from '../support/file-server';

const server = await serverForFile();
const folder = mkdtempSync(join(tmpdir(), 'rural-cargo-import-'));
afterAll(() => rmSync(folder, { recursive: true }));

function importFile(name: string, bytes: Buffer) {
  const path = join(folder, name);
  writeFileSync(path, bytes);
  return runCommand({ DATABASE_URL: server.ctx.config.DATABASE_URL }, 'import', 'villages', path);
}

test('a running server finds the villages of a gzipped Windows file at once', async () => {
  const farmer = await server.signIn();
  const text = '\ufeffName;District;LAT;Lng\r\nझेंडेवाडी;Nashik;20,21;74,31\r\n';
  expect(await importFile('villages.csv.gz', gzipSync(text))).toMatchObject({
    code: 0,
    out: 'Rows imported: 1. New or changed: 1.\n',
  });
  const { items } = await farmer.get('/places', { q: 'zendewadi', lat: 20, lng: 74 });
  expect(items[0]).toMatchObject({ label: 'झेंडेवाडी', lat: 20.21, lng: 74.31 });
});

test('a file in another encoding is refused, with the way to mend it', async () => {
  const bytes = Buffer.from('\ufeffname,district,lat,lng\nRui,Nashik,20,74\n', 'utf16le');
  const { code, err } = await importFile('villages.csv', bytes);
  expect(code).toBe(1);
  expect(err).toContain('save it as "CSV UTF-8"');
});
