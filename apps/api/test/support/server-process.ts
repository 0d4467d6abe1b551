import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { systemClock } from '../../src/platform/clock';
import { freePort } from './postgres';

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));
const FROM_SOURCE = ['--import', 'tsx', 'apps/api/src/cli/main.ts'];

interface ProcessOptions {
  command?: 'api' | 'demo' | 'serve';
  /** Node's arguments up to the command. The source by default. */
  program?: string[];
  cwd?: string;
}

/** The real command in a process of its own, once it answers. `env` holds its settings. */
export async function spawnServer(env: Record<string, string>, options: ProcessOptions = {}) {
  const { command = 'api', program = FROM_SOURCE, cwd = ROOT } = options;
  const PORT = env.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [...program, command], {
    cwd,
    env: { PATH: process.env.PATH, ...env, PORT },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close');
  const url = `http://127.0.0.1:${PORT}`;
  while (
    !(await fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null) throw new Error(await exited.then(() => output));
    await sleep(100);
  }
  return {
    url,
    port: PORT,
    pid: child.pid,
    clock: systemClock,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
