import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadConfig } from '../../src/platform/config';
import { openEmbedded } from '../../src/platform/database';
import { standInGateway } from '../../src/platform/sms/gateway';
import { openContext } from '../../src/server';
import { createDatabase, startPostgres } from './postgres';

/** Where a test server gets its database: a copy of one that is already migrated. */
export type Engine = { dump: string } | { clusterUrl: string };

declare module 'vitest' {
  interface ProvidedContext {
    engine: Engine;
  }
}

export const TEMPLATE = 'migrated';

export async function prepareEmbedded() {
  const database = await openEmbedded({});
  const config = loadConfig('api', {});
  const { close } = await openContext({ config, sms: standInGateway, database });
  if (!('pglite' in database.engine)) throw new Error('The embedded engine is PGlite');
  const folder = mkdtempSync(join(tmpdir(), 'rural-cargo-dump-'));
  const dump = join(folder, 'migrated.tar');
  writeFileSync(
    dump,
    Buffer.from(await (await database.engine.pglite.dumpDataDir('none')).arrayBuffer()),
  );
  await close();
  return { engine: { dump }, stop: () => rmSync(folder, { recursive: true }) };
}

export async function preparePostgres() {
  const cluster = await startPostgres({
    fsync: 'off',
    max_connections: 300,
    deadlock_timeout: 100,
  });
  try {
    const DATABASE_URL = await createDatabase(cluster.url, 'template0', TEMPLATE);
    const config = loadConfig('api', { DATABASE_URL });
    await (await openContext({ config, sms: standInGateway })).close();
  } catch (error) {
    await cluster.stop();
    throw error;
  }
  return { engine: { clusterUrl: cluster.url }, stop: cluster.stop };
}
