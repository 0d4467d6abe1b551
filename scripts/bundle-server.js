import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './set-up.js';

/** One file, because Node does not run TypeScript from node_modules. */
export async function bundleServer(outfile) {
  const { build } = await import('esbuild');
  // The package's own dependencies are those that read files beside their code.
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/api/src/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    minifyWhitespace: true,
    lineLimit: 200,
    external: Object.keys(dependencies),
    banner: {
      js: `#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);`,
    },
    logLevel: 'error',
  });
}
