import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { fileURLToPath } from 'node:url';
import { vi } from 'vitest';
import { freePort } from './postgres';
import { findProgram, hasPrograms } from './programs';

export const hasKannel = hasPrograms(
  ['bearerbox', 'smsbox', 'fakesmsc'],
  'apt-get install kannel kannel-extras',
);

const WRITE_CONFIG = fileURLToPath(
  new URL('../../../../infra/kannel/write-config.sh', import.meta.url),
);

function listening(port: number) {
  return vi.waitFor(
    async () => {
      const socket = connect(port, '127.0.0.1');
      await once(socket, 'connect');
      socket.destroy();
    },
    { timeout: 30_000 },
  );
}

/** fakesmsc logs `<from to text Hello>`, or `ucs-2` and the bytes URL-encoded. */
function messagesIn(log: string) {
  return [...log.matchAll(/Got message \d+: <(\S+) (\S+) (\S+) (.*)>$/gm)].map(
    ([, from, to, coding, body = '']) => {
      const bytes = () => unescapeBuffer(body.replaceAll('+', ' '));
      return { from, to, text: coding === 'text' ? body : bytes().swap16().toString('utf16le') };
    },
  );
}

/** Real Kannel with the configuration that infra/ ships, linked to this carrier or to a fake one. */
export async function startKannel(carrier?: string) {
  const folder = mkdtempSync(join(tmpdir(), 'rural-cargo-kannel-'));
  const [admin, box, send, centre] = await Promise.all([
    freePort(),
    freePort(),
    freePort(),
    freePort(),
  ]);
  const account = { KANNEL_USER: 'tests', KANNEL_PASSWORD: `${randomUUID()}&+%` };
  const ports = {
    KANNEL_ADMIN_PORT: `${admin}`,
    KANNEL_BOX_PORT: `${box}`,
    KANNEL_SEND_PORT: `${send}`,
  };
  const [smsc, spool, config] = [
    join(folder, 'smsc.conf'),
    join(folder, 'spool'),
    join(folder, 'conf'),
  ];
  mkdirSync(spool);
  writeFileSync(
    smsc,
    carrier ?? `group = smsc\nsmsc = fake\nour-host = 127.0.0.1\nport = ${centre}\n`,
  );
  const env = { PATH: process.env.PATH, ...account, ...ports };
  writeFileSync(config, execFileSync('sh', [WRITE_CONFIG, smsc, spool], { env }));

  const children: ChildProcess[] = [];
  let log = '';
  const run = (name: string, ...args: string[]) => {
    const child = spawn(findProgram(name) ?? name, args, { stdio: ['pipe', 'ignore', 'pipe'] });
    child.stderr.setEncoding('utf8').on('data', (text) => (log += text));
    children.push(child);
  };
  const stop = () => {
    for (const child of children) child.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
  };
  try {
    run('bearerbox', '-v', '2', config);
    await listening(box);
    run('smsbox', '-v', '2', config);
    await listening(send);
    if (!carrier)
      run('fakesmsc', '-H', '127.0.0.1', '-r', `${centre}`, '-m', '0', '1 2 text unused');
  } catch (error) {
    stop();
    throw new Error(`Kannel did not start:\n${log}`, { cause: error });
  }
  const KANNEL_URL = `http://127.0.0.1:${send}/cgi-bin/sendsms`;
  return {
    env: { ...account, KANNEL_URL, SMS_SENDER: 'RCARGO' },
    received: () => messagesIn(log),
    stop,
  };
}
