import { buildWebApp, install, succeeds } from './set-up.js';

const CHECKS = [
  'npx eslint . --max-warnings 0',
  'npx prettier --check .',
  'npx tsc -p packages/shared',
  'npx tsc -p apps/api',
  'npx tsc -p apps/mobile',
  'npx tsc -p e2e',
  'npx tsc -p bench',
  'npx vitest run',
  'npm run test:native --workspace apps/mobile',
  'npm run export:native --workspace apps/mobile',
];

install();
buildWebApp();
const failed = CHECKS.filter((command) => {
  console.log(`\n$ ${command}`);
  return !succeeds(command);
});
for (const command of failed) console.error(`Failed: ${command}`);
console.log(`checks: ${CHECKS.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
