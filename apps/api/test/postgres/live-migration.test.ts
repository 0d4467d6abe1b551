import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/client';
import { serverForFile } from '../support/file-server';

const server = await serverForFile();

test('a running server recovers from a column that a newer one adds', async () => {
  const person = await server.signIn();
  await person.get('/me');
  await sql`alter table users add column nickname text`.execute(server.ctx.db);
  await expect.poll(() => outcomeOf(person.get('/me'))).toBe('ok');
});
