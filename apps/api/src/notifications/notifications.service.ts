import { CHANNELS } from '@rural-cargo/shared';
import type { Inbox, NotificationListQuery } from '@rural-cargo/shared/wire';
import { usersById, type UserRow } from '../auth/users.service';
import type { Context, Tx } from '../platform/context';
import { signed } from '../platform/sms/templates';
import { follow } from '../platform/rows';
import { goesBySms, messageText, type MessageKind } from './message-kinds';
import * as notifications from './notifications.sql';
import { postToOutbox } from './outbox';

export type { MessageKind };

export interface Messages {
  kind: MessageKind;
  to: string[];
  booking?: { id: string; ref: number };
  /** What the text names, where that is not the booking. */
  subject?: string;
  /** Narrows who gets the SMS. */
  smsTo?: string[];
}

const waiting = new WeakMap<Tx, Messages[]>();

function draftsOf(messages: Messages, readers: Map<string, UserRow>): notifications.Draft[] {
  const { kind, to, booking, subject = String(booking?.ref ?? ''), smsTo = to } = messages;
  const mayText = new Set(smsTo);
  return [...new Set(to)].flatMap((userId): notifications.Draft[] => {
    const { language, muted, erasedAt } = follow(readers, userId);
    if (erasedAt) return [];
    const text = messageText(kind, language, subject);
    const push = {
      userId,
      bookingId: booking?.id ?? null,
      kind,
      language,
      channel: 'push',
      text,
    } as const;
    const texted = mayText.has(userId) && goesBySms(kind, muted);
    return texted ? [push, { ...push, channel: 'sms', text: signed(text) }] : [push];
  });
}

async function storeWaiting(tx: Tx): Promise<void> {
  const all = waiting.get(tx) ?? [];
  const readers = await usersById(
    tx,
    all.flatMap(({ to }) => to),
  );
  const drafts = all.flatMap((messages) => draftsOf(messages, readers));
  const rows = await notifications.insertNotifications(tx.db, drafts, tx.clock.now());
  for (const channel of CHANNELS) {
    const ids = rows.filter((row) => row.channel === channel).map((row) => row.id);
    await postToOutbox(tx, channel, ids);
  }
}

/** A write's messages are stored together as it ends, and leave once it is committed. */
export function queueMessages(tx: Tx, messages: Messages): void {
  if (messages.to.length === 0) return;
  waiting.set(tx, [...(waiting.get(tx) ?? []), messages]);
  tx.beforeCommit(storeWaiting);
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
