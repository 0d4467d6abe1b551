import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { lockFolder } from '../src/platform/folder-lock';

function folderHeldBy(pid: number) {
  const folder = mkdtempSync(join(tmpdir(), 'rural-cargo-lock-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, `held-by-${pid}`), '');
  return folder;
}

test('a folder that a running process holds is refused', () => {
  const folder = folderHeldBy(process.ppid);
  expect(() => lockFolder(folder)).toThrow(`in use by process ${process.ppid}`);
  expect(readdirSync(folder)).toEqual([`held-by-${process.ppid}`]);
});

test("a dead holder's lock is taken over at once", () => {
  const folder = folderHeldBy(spawnSync(process.execPath, ['--version']).pid);
  const release = lockFolder(folder);
  expect(readdirSync(folder)).toEqual([`held-by-${process.pid}`]);
  release();
  expect(readdirSync(folder)).toEqual([]);
});
