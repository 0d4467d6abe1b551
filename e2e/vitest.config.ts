import { defineProject } from 'vitest/config';
import { reportMissing } from '../apps/api/test/support/requirements.ts';
import { findChromium, INSTALL_CHROMIUM } from './support/chromium.ts';

const hasChromium = findChromium() !== undefined;
if (!hasChromium) reportMissing('Chromium', INSTALL_CHROMIUM);

export default defineProject({
  test: {
    name: 'e2e',
    include: hasChromium ? ['**/*.test.ts'] : [],
    globalSetup: '../apps/api/test/support/setup-pglite.ts',
    // Each file has a browser, a server and a database of its own, which fill a small machine.
    fileParallelism: false,
    testTimeout: 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
