import { CHANNELS } from '@rural-cargo/shared';
import type { Inbox, NotificationListQuery } from '@rural-cargo/shared/wire';
import { usersById } from '../auth/users.service';
import type { Context, Tx } from '../platform/context';
import { signed } from '../platform/sms/templates';
import { goesBySms, messageText, type MessageKind } from './message-kinds';
import * as notifications from './notifications.sql';
import { postToOutbox } from './outbox';

export type { MessageKind };

export interface Messages {
  kind: MessageKind;
  to: string[];
  booking?: { id: string; ref: number };
  /** Narrows who gets the SMS. */
  smsTo?: string[];
}

/** The messages stand or fall with the change that they report, and leave once it is committed. */
export async function queueMessages(tx: Tx, messages: Messages): Promise<void> {
  const { kind, to, booking, smsTo = to } = messages;
  if (to.length === 0) return;
  const mayText = new Set(smsTo);
  const readers = [...(await usersById(tx, to)).values()].filter((user) => !user.erasedAt);
  const drafts = readers.flatMap(({ id: userId, language, muted }): notifications.Draft[] => {
    const text = messageText(kind, language, booking?.ref);
    const push = { userId, language, channel: 'push', text } as const;
    const texted = mayText.has(userId) && goesBySms(kind, muted);
    return texted ? [push, { ...push, channel: 'sms', text: signed(text) }] : [push];
  });
  const about = { kind, bookingId: booking?.id ?? null, sentAt: tx.clock.now() };
  const rows = await notifications.insertNotifications(tx.db, about, drafts);
  for (const channel of CHANNELS) {
    const ids = rows.filter((row) => row.channel === channel).map((row) => row.id);
    await postToOutbox(tx, channel, ids);
  }
}

export async function readInbox(
  ctx: Context,
  userId: string,
  query: NotificationListQuery,
): Promise<Inbox> {
  const { items, nextCursor } = await notifications.selectInbox(ctx.db, userId, query);
  const unread = await notifications.countUnread(ctx.db, userId);
  return { items: items.map(notifications.toNotification), nextCursor, unread };
}

export function markRead(tx: Tx, userId: string, upTo: Date): Promise<void> {
  return notifications.markReadUpTo(tx.db, userId, upTo);
}

export function failedSms(ctx: Context, since: Date): Promise<notifications.NotificationRow[]> {
  return notifications.selectFailedSms(ctx.db, since);
}
