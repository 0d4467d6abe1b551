import { sql } from 'kysely';
import type { Db } from '../platform/database';

interface SignInCode {
  phone: string;
  codeHash: string;
  expiresAt: Date;
}

interface Attempt {
  kind: 'code_sent' | 'wrong_code';
  phone: string;
  address: string;
  at: Date;
}

declare module '../platform/database' {
  interface Tables {
    signInCodes: SignInCode;
    signInAttempts: Attempt;
  }
}

/** Makes attempts on one number or from one address take turns, so a burst cannot pass a limit. */
export async function takeTurn(db: Db, subject: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`sign-in ${subject}`}, 0))`.execute(db);
}

export async function countAttempts(
  db: Db,
  like: Partial<Omit<Attempt, 'at'>>,
  since: Date,
): Promise<number> {
  const { count } = await db
    .selectFrom('signInAttempts')
    .select(sql<number>`count(*)::int`.as('count'))
    .where((where) => where.and(like))
    .where('at', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertAttempt(db: Db, attempt: Attempt): Promise<void> {
  await db.insertInto('signInAttempts').values(attempt).execute();
}

export async function saveCode(db: Db, code: SignInCode): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(code))
    .execute();
}

export async function useUpCode(
  db: Db,
  phone: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where((where) => where.and({ phone, codeHash }))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

export async function deleteSignInsBefore(db: Db, instant: Date): Promise<void> {
  await db.deleteFrom('signInAttempts').where('at', '<', instant).execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<', instant).execute();
}
