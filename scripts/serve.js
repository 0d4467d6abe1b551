import { buildWebApp, install, runTypeScript } from './set-up.js';

const args = process.argv.slice(2);
install();
if (args[0] === 'demo') buildWebApp();
await runTypeScript('apps/api/src/cli/main.ts', args);
