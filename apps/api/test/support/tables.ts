import { sql } from 'kysely';
import type { Db } from '../../src/platform/database';

/** Every row of every table as text, the job queue's included. */
async function allRows(db: Db) {
  const { rows: tables } = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`.execute(db);
  const contents: Record<string, string[]> = {};
  for (const { name } of tables) {
    const query = sql<{ row: string }>`select t::text as row from ${sql.raw(name)} t order by 1`;
    contents[name] = (await query.execute(db)).rows.map(({ row }) => row);
  }
  return contents;
}

export async function tablesHolding(db: Db, texts: string[]) {
  return Object.entries(await allRows(db)).flatMap(([table, rows]) =>
    texts
      .filter((text) => rows.some((row) => row.includes(text)))
      .map((text) => `${table}: ${text}`),
  );
}
