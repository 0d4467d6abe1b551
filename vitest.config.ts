import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'shared', include: ['packages/shared/test/**/*.test.ts'] } },
      'apps/*/vitest*.config.{ts,mts}',
      'e2e/vitest.config.ts',
    ],
  },
});
