import type { Language, MessagePreference, Role } from '@rural-cargo/shared';
import { sql, type Generated, type Selectable, type Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db } from '../platform/database';
import { anyOf } from '../platform/sql';

interface UsersTable {
  id: string;
  /** Null once erased. */
  phone: string | null;
  name: Generated<string>;
  language: Generated<Language>;
  roles: Generated<Role[]>;
  muted: Generated<MessagePreference[]>;
  createdAt: Date;
  suspendedAt: Date | null;
  deletionRequestedAt: Date | null;
  erasedAt: Date | null;
}

declare module '../platform/database' {
  interface Tables {
    users: UsersTable;
  }
}

export type UserRow = Selectable<UsersTable>;

export function selectUsers(db: Db, ids: Iterable<string>): Promise<UserRow[]> {
  return db.selectFrom('users').selectAll().where('id', '=', anyOf(ids)).execute();
}

export function selectUserByPhone(db: Db, phone: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

export function lockUserRow(db: Db, id: string, mode: 'share' | 'update'): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .modifyEnd(mode === 'share' ? sql`for share` : sql`for no key update`)
    .executeTakeFirstOrThrow();
}

export function upsertUser(db: Db, phone: string, createdAt: Date): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), phone, createdAt })
    .onConflict((conflict) =>
      conflict.column('phone').doUpdateSet({ createdAt: sql`users.created_at` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateUser(db: Db, id: string, change: Updateable<UsersTable>): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
