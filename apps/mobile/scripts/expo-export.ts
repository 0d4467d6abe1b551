import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const APP_FOLDER = path.join(__dirname, '..');

const TREE_SHAKING = { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' };

interface Export {
  flags: string[];
  folder: string;
  shake: boolean;
  env?: Record<string, string>;
}

export function expoExport({ flags, folder, shake, env }: Export): void {
  const cli = createRequire(__filename).resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, 'export', '--output-dir', folder, ...flags], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(shake && TREE_SHAKING),
      ...env,
    },
  });
}
