import type { Database, Db, Statement } from '../platform/database';

declare module '../platform/database' {
  interface Tables {
    sessions: { tokenHash: string; userId: string; createdAt: Date };
  }
}

interface CountedCall {
  userId: string;
  suspended: boolean;
  calls: number;
}

/** One statement, because it runs before every call. */
const COUNT_CALL: Statement = {
  name: 'count-call',
  text: `
    insert into call_counts as counted (user_id, minute, calls)
    select user_id, $2, 1 from sessions where token_hash = $1
    on conflict (user_id) do update set
      minute = excluded.minute,
      calls = case when counted.minute = excluded.minute then counted.calls + 1 else 1 end
    returning user_id as "userId", calls,
      (select suspended_at is not null from users where id = counted.user_id) as suspended`,
};

export async function countCall(
  database: Database,
  tokenHash: string,
  minute: number,
): Promise<CountedCall | undefined> {
  return (await database.prepared<CountedCall>(COUNT_CALL, [tokenHash, minute]))[0];
}

export async function insertSession(
  db: Db,
  session: { tokenHash: string; userId: string; createdAt: Date },
): Promise<void> {
  await db
    .insertInto('sessions')
    .values(session)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteSessions(
  db: Db,
  by: 'tokenHash' | 'userId',
  value: string,
): Promise<void> {
  await db.deleteFrom('sessions').where(by, '=', value).execute();
}
