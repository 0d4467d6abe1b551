import pg from 'pg';
import { pino } from 'pino';
import { expect, inject, it } from 'vitest';
import { loadConfig } from '../../src/platform/config';
import { openDatabase } from '../../src/platform/database';
import { openRealtime } from '../../src/platform/realtime';
import { TEMPLATE } from '../support/engines';
import { createDatabase } from '../support/postgres';

const { clusterUrl } = inject('engine') as { clusterUrl: string };

it('leaves no connection behind when it is closed while still connecting', async () => {
  const DATABASE_URL = await createDatabase(clusterUrl, TEMPLATE);
  const watcher = new pg.Client(DATABASE_URL);
  await watcher.connect();
  const log = pino({ level: 'silent' });
  const database = await openDatabase(loadConfig('api', { DATABASE_URL }), log);
  await openRealtime(database, log).close();
  await database.close();

  const others = `select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;
  await expect.poll(async () => (await watcher.query(others)).rowCount).toBe(0);
  await watcher.end();
});
