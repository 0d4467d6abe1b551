import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

export const INSTALL_POSTGRES = 'apt-get install postgresql, or brew install postgresql';

/** The folder of PostgreSQL's programs. Debian keeps them off the PATH. */
export function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).sort().reverse() : [];
  return [
    ...versions.map((version) => join(debian, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((folder) => ['initdb', 'pg_ctl'].every((name) => existsSync(join(folder, name))));
}

export async function freePort() {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** PostgreSQL refuses to run as root. */
function serverAccount() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway cluster on loopback. `settings` are postgresql.conf values. */
export async function startPostgres(settings: Record<string, string | number> = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error(`PostgreSQL was not found. To install it: ${INSTALL_POSTGRES}`);
  const folder = mkdtempSync(join(tmpdir(), 'rural-cargo-pg-'));
  const account = serverAccount();
  if (account) chownSync(folder, account.uid, account.gid);
  const data = join(folder, 'data');
  const run = (program: string, args: string[]) =>
    promisify(execFile)(join(bin, program), ['-D', data, ...args], { ...account, cwd: folder });
  const control = (...args: string[]) => run('pg_ctl', ['-w', '-l', join(folder, 'log'), ...args]);

  const port = await freePort();
  const options = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  };
  const flags = Object.entries(options).map(([name, value]) => `-c ${name}=${value}`);
  await run('initdb', ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync']);
  await control('-o', flags.join(' '), 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** `immediate` is a crash: the next start recovers from the log. */
    restart: (mode: 'fast' | 'immediate' = 'fast') => control('-m', mode, 'restart'),
    async stop() {
      await control('-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Makes a database in the cluster and gives its URL. */
export async function createDatabase(clusterUrl: string, template = 'template0', name?: string) {
  const url = new URL(clusterUrl);
  url.pathname = name ?? `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${url.pathname.slice(1)} template ${template}`);
  await client.end();
  return url.href;
}
