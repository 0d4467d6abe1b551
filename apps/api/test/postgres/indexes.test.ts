import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/file-server';

const server = await serverForFile();

test('deleting a schedule finds its trips by an index', async () => {
  const plan = await server.ctx.db.transaction().execute(async (db) => {
    await sql`set local enable_seqscan = off`.execute(db);
    return sql`explain select from trips where schedule_id = (select gen_random_uuid())`.execute(
      db,
    );
  });
  expect(JSON.stringify(plan.rows)).toContain('Index Cond: (schedule_id =');
});
