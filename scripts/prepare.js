import { readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { bundleServer } from './bundle-server.js';
import { buildWebApp, install, ROOT } from './set-up.js';

// npm runs this for `npm pack`, for an install from a git URL, and for an install in the checkout.
// Only the first two need a build.
const { npm_command: command, INIT_CWD: startedIn = '' } = process.env;
const installsCheckout =
  !['pack', 'publish'].includes(command) && (startedIn + sep).startsWith(ROOT);

if (!installsCheckout) {
  install();
  buildWebApp();
  const { bin } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await bundleServer(bin['rural-cargo']);
}
