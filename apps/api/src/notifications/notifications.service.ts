import type { Inbox, NotificationListQuery } from '@rural-cargo/shared/wire';
import type { Context, Tx } from '../platform/context';
import * as notifications from './notifications.sql';

export async function readInbox(
  ctx: Context,
  userId: string,
  query: NotificationListQuery,
): Promise<Inbox> {
  const { items, nextCursor } = await notifications.selectInbox(ctx.db, userId, query);
  const unread = await notifications.countUnread(ctx.db, userId);
  return {
    items: items.map((row) => notifications.toNotification(row, userId)),
    nextCursor,
    unread,
  };
}

export function markRead(tx: Tx, userId: string, upTo: Date): Promise<void> {
  return notifications.markReadUpTo(tx.db, userId, upTo);
}

export function failedSms(ctx: Context, since: Date): Promise<notifications.NotificationRow[]> {
  return notifications.selectFailedSms(ctx.db, since);
}

export function invitationsSentSince(ctx: Context, senderId: string, since: Date): Promise<number> {
  return notifications.countInvitations(ctx.db, senderId, since);
}
