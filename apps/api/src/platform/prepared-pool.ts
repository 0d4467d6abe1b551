import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { postgresError } from './errors';

const MOST_STATEMENTS = 500;
const RESULT_TYPE_CHANGED = '0A000';

/** Names each statement, so that a connection plans it once. Planning costs more than running. */
export function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  let named = 0;

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `statement-${named++}`);
    return names.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client
        .query({ name: values.length > 0 ? nameOf(text) : undefined, text, values })
        .catch((error: unknown) => {
          // A newer server has migrated a table. This call fails, and its retry is planned afresh.
          if (postgresError(error).code === RESULT_TYPE_CHANGED) names.clear();
          throw error;
        });
    // Kysely also declares a cursor form of `query`, which nothing here uses.
    return { query, release: client.release } as unknown as PostgresPoolClient;
  }

  return { connect, end: () => pool.end(), options: pool.options };
}
