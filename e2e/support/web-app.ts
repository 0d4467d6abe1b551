import { existsSync } from 'node:fs';
import { join } from 'node:path';

export function builtWebApp() {
  const folder = join(import.meta.dirname, '../../apps/mobile/dist/web');
  if (!existsSync(folder))
    throw new Error('There is no web build. Run: npm run build:web -w apps/mobile');
  return folder;
}
