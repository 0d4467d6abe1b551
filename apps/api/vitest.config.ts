import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'pglite',
    include: ['test/**/*.test.ts'],
    // PGlite has one connection, so it hides races.
    exclude: ['test/postgres/**'],
    globalSetup: 'test/support/setup-pglite.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
