import { defineProject } from 'vitest/config';
import { findPostgres, INSTALL_POSTGRES } from './test/support/postgres.ts';
import { reportMissing } from './test/support/requirements.ts';

const installed = findPostgres() !== undefined;
if (!installed) reportMissing('PostgreSQL', INSTALL_POSTGRES);

export default defineProject({
  test: {
    name: 'postgres',
    include: installed ? ['test/**/*.test.ts'] : [],
    globalSetup: installed ? 'test/support/setup-postgres.ts' : [],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
