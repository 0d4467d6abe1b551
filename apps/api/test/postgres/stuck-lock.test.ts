import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, it } from 'vitest';
import { outcomeOf } from '../support/client';
import { serverForFile } from '../support/file-server';

const server = await serverForFile({ env: { LOG_LEVEL: 'silent' } });

it('gives up on a lock that is not let go, and applies the same write later', async () => {
  const farmer = await server.signIn();
  const frozen = new pg.Client(server.ctx.config.DATABASE_URL);
  await frozen.connect();
  await frozen.query('begin');
  await frozen.query('select from users where id = $1 for update', [farmer.id]);
  const key = randomUUID();
  const rename = () => farmer.patch('/me', { name: 'New name' }, { key });
  expect(await outcomeOf(rename())).toBe('internal');
  await frozen.end();
  expect((await rename()).name).toBe('New name');
});
