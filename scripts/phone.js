import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { buildWebApp, install, ROOT, runTypeScript } from './set-up.js';

install();
buildWebApp();
await runTypeScript('apps/api/src/cli/main.ts', ['demo', '--lan']);

if (!process.exitCode) {
  // The app takes the host from Expo and the port from PORT, so the phone needs no setting.
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCli, 'start', '--lan', '--port', '8081'], {
    cwd: join(ROOT, 'apps/mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: 'inherit',
  });
  expo.on('exit', () => process.emit('SIGTERM'));
  process.on('exit', () => expo.kill());
}
