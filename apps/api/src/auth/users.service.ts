import { MESSAGE_PREFERENCES, type Role } from '@rural-cargo/shared';
import type { Contact, User, UserChange } from '@rural-cargo/shared/wire';
import type { Context, Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { byId, follow } from '../platform/rows';
import {
  lockUserRow,
  selectUserByPhone,
  selectUsers,
  updateUser,
  upsertUser,
  type UserRow,
} from './users.sql';

export type { UserRow };

export function toUser(row: UserRow): User {
  const preferences = MESSAGE_PREFERENCES.map((name) => [name, !row.muted.includes(name)]);
  return {
    id: row.id,
    phone: row.phone ?? '',
    name: row.name,
    language: row.language,
    roles: row.roles,
    preferences: Object.fromEntries(preferences) as User['preferences'],
    createdAt: row.createdAt.toISOString(),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
  };
}

export function toContact(row: UserRow, withPhone: boolean): Contact {
  return { id: row.id, name: row.name, phone: withPhone ? row.phone : null };
}

export async function usersById(
  ctx: Context,
  ids: Iterable<string>,
): Promise<Map<string, UserRow>> {
  return byId(await selectUsers(ctx.db, ids));
}

export async function getUser(ctx: Context, id: string): Promise<UserRow> {
  return follow(await usersById(ctx, [id]), id);
}

export function findUserByPhone(ctx: Context, phone: string): Promise<UserRow | undefined> {
  return selectUserByPhone(ctx.db, phone);
}

/** A user's id cannot be guessed, and those who know one already see that its name has gone. */
export async function erasedAmong(ctx: Context, ids: string[]): Promise<string[]> {
  return (await selectUsers(ctx.db, ids)).filter(({ erasedAt }) => erasedAt).map(({ id }) => id);
}

export function isInGoodStanding(user: UserRow): boolean {
  return user.deletionRequestedAt === null && user.suspendedAt === null;
}

/** Holds off a deletion or a suspension until this transaction ends. */
export function holdUser(tx: Tx, id: string): Promise<UserRow> {
  return lockUserRow(tx.db, id, 'share');
}

/** For a change to the person, or to make one person's writes take turns. */
export function lockUser(tx: Tx, id: string): Promise<UserRow> {
  return lockUserRow(tx.db, id, 'update');
}

export function requireGoodStanding(user: UserRow): void {
  if (user.suspendedAt) throw new Refusal('account_suspended');
  if (user.deletionRequestedAt) throw new Refusal('deletion_requested');
}

export function saveStanding(
  tx: Tx,
  id: string,
  change: Partial<Pick<UserRow, 'deletionRequestedAt' | 'suspendedAt'>>,
): Promise<UserRow> {
  return updateUser(tx.db, id, change);
}

export async function changeUser(tx: Tx, id: string, change: UserChange): Promise<User> {
  const { preferences, roles, addRoles = [], ...fields } = change;
  const before = toUser(await lockUser(tx, id));
  const wanted = { ...before.preferences, ...preferences };
  const muted = MESSAGE_PREFERENCES.filter((name) => !wanted[name]);
  const distinctRoles = [...new Set([...(roles ?? before.roles), ...addRoles])];
  return toUser(await updateUser(tx.db, id, { ...fields, roles: distinctRoles, muted }));
}

export async function addRole(tx: Tx, user: UserRow, role: Role): Promise<void> {
  if (user.roles.includes(role)) return;
  const { roles } = await lockUser(tx, user.id);
  await updateUser(tx.db, user.id, { roles: [...new Set([...roles, role])] });
}

/** The account of a number, made if it has none. */
export function accountOf(tx: Tx, phone: string): Promise<UserRow> {
  return upsertUser(tx.db, phone, tx.clock.now());
}
