import { LIMITS, MINUTE_MS } from '@rural-cargo/shared';
import { createHash, randomBytes } from 'node:crypto';
import type { Context, Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { sessionRoom, userRoom } from '../platform/realtime';
import { countCall, deleteSessions, insertSession } from './sessions.sql';
import type { UserRow } from './users.sql';

const STAND_IN_PREFIX = 'stand-in.';

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export async function openSession(ctx: Context, user: UserRow): Promise<string> {
  const token = ctx.config.standIns
    ? `${STAND_IN_PREFIX}${user.phone?.slice(1)}`
    : randomBytes(24).toString('base64url');
  const createdAt = ctx.clock.now();
  await insertSession(ctx.db, { tokenHash: hashSecret(token), userId: user.id, createdAt });
  return token;
}

/** Gives the id of the token's user, and counts the call against that user's limit. */
export async function authenticate(ctx: Context, token: string): Promise<string> {
  // Anyone can guess a stand-in's token, and it may lie in a database that production now uses.
  if (!ctx.config.standIns && token.startsWith(STAND_IN_PREFIX)) throw new Refusal('unauthorized');
  const minute = Math.floor(ctx.clock.now().getTime() / MINUTE_MS);
  const call = await countCall(ctx.database, hashSecret(token), minute);
  if (!call || call.suspended) throw new Refusal('unauthorized');
  if (call.calls > LIMITS.callsPerMinute) throw new Refusal('rate_limited');
  return call.userId;
}

export async function closeSession(ctx: Context, token: string): Promise<void> {
  const tokenHash = hashSecret(token);
  await deleteSessions(ctx.db, 'tokenHash', tokenHash);
  ctx.realtime.in(sessionRoom(tokenHash)).disconnectSockets(true);
}

export async function closeAllSessions(tx: Tx, userId: string): Promise<void> {
  await deleteSessions(tx.db, 'userId', userId);
  tx.afterCommit(() => tx.realtime.in(userRoom(userId)).disconnectSockets(true));
}
