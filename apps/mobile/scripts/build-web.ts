import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { APP_FOLDER, expoExport } from './expo-export';

const BASE = '/app';
const FINISHED = path.join(APP_FOLDER, 'dist/web');
/** A build that fails half way never replaces a good one. */
const DRAFT = path.join(APP_FOLDER, 'dist/web-draft');

/** Skips tree shaking and compression, for a faster turn while developing. */
const quick = process.argv.includes('--quick');

async function addServiceWorker(): Promise<void> {
  await generateSW({
    swDest: path.join(DRAFT, 'sw.js'),
    globDirectory: DRAFT,
    globPatterns: ['**/*.{html,js,css,ttf,svg,png}'],
    globIgnores: [],
    // These names hold a hash, so the worker can take them from the browser's cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: `${BASE}/index.html`,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
}

function compress(): void {
  for (const name of readdirSync(DRAFT, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(html|js|css|ttf|svg)$/.test(name)) continue;
    const file = path.join(DRAFT, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
}

async function main(): Promise<void> {
  expoExport({
    flags: ['--platform', 'web', ...(quick ? ['--no-minify'] : [])],
    folder: DRAFT,
    shake: !quick,
    env: { WEB_BASE_URL: BASE, API_URL: '' },
  });
  await addServiceWorker();
  if (!quick) compress();
  rmSync(FINISHED, { recursive: true, force: true });
  renameSync(DRAFT, FINISHED);
}

void main();
