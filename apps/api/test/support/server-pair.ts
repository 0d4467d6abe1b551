import { afterAll, inject } from 'vitest';
import { createClient, signIn, type Profile } from './client';
import { TEMPLATE } from './engines';
import { serverForFile } from './file-server';
import { createDatabase } from './postgres';
import { spawnServer } from './server-process';

/** On PostgreSQL, two processes: calls go to one and sockets to the other. PGlite allows only one. */
export async function serverPairForFile() {
  const engine = inject('engine');
  if (!('clusterUrl' in engine)) {
    const server = await serverForFile();
    return { ...server, socketUrl: server.url };
  }
  const env = { DATABASE_URL: await createDatabase(engine.clusterUrl, TEMPLATE) };
  const [calls, sockets] = await Promise.all([spawnServer(env), spawnServer(env)]);
  afterAll(() => Promise.all([calls.stop(), sockets.stop()]));
  return {
    url: calls.url,
    socketUrl: sockets.url,
    clock: calls.clock,
    anonymous: createClient(calls.url),
    signIn: (profile?: Profile) => signIn(calls.url, profile),
  };
}
