import type { Channel, Language, Role } from '@rural-cargo/shared';
import type { Notification, NotificationListQuery, Page } from '@rural-cargo/shared/wire';
import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { pageBy } from '../platform/paging';
import { anyOf } from '../platform/sql';
import { TOPIC_OF_KIND } from './events';
import type { MessageKind } from './message-kinds';

export interface NotificationRow {
  id: string;
  /** Null on an SMS to a number with no account. */
  userId: string | null;
  /** That number, kept only until the SMS is sent. */
  phone: string | null;
  senderId: string | null;
  role: Role | null;
  bookingId: string | null;
  tripId: string | null;
  kind: MessageKind;
  language: Language;
  channel: Channel;
  text: string;
  /** A push is sent once it is in the inbox. An SMS is queued until the gateway answers. */
  status: 'queued' | Notification['status'];
  failure: string | null;
  read: boolean;
  sentAt: Date;
}

declare module '../platform/database' {
  interface Tables {
    notifications: NotificationRow;
  }
}

export type Draft = Pick<NotificationRow, 'kind' | 'language' | 'channel' | 'text'> &
  Partial<Pick<NotificationRow, 'userId' | 'phone' | 'role' | 'bookingId' | 'tripId'>>;

export function toNotification(row: NotificationRow, userId: string): Notification {
  const { id, bookingId, channel, text, status } = row;
  return {
    ...{ id, userId, bookingId, channel, text },
    tripId: row.tripId ?? undefined,
    topic: TOPIC_OF_KIND.get(row.kind),
    role: row.role ?? undefined,
    sentAt: row.sentAt.toISOString(),
    status: status === 'failed' ? 'failed' : 'sent',
    read: row.read || channel === 'sms',
  };
}

/** Each row is timed after its reader's last, so an inbox keeps its order when servers' clocks differ. */
export async function insertNotifications(
  db: Db,
  drafts: Draft[],
  senderId: string | null,
  now: Date,
): Promise<Pick<NotificationRow, 'id' | 'channel'>[]> {
  const { rows } = await sql<Pick<NotificationRow, 'id' | 'channel'>>`
    insert into notifications
      (user_id, phone, role, sender_id, booking_id, trip_id,
        kind, language, channel, text, status, sent_at)
    select "userId", phone, role, ${senderId}::uuid, "bookingId", "tripId",
      kind, language, channel, text,
      case channel when 'push' then 'sent' else 'queued' end,
      greatest(
        ${now}::timestamptz,
        (select max(sent_at) + interval '1 ms' from notifications where user_id = "userId"))
      + interval '1 ms' * (row_number() over (partition by "userId", channel order by ordinality) - 1)
    from rows from (json_to_recordset(${JSON.stringify(drafts)}::text::json)
      as ("userId" uuid, phone text, role text, "bookingId" uuid, "tripId" uuid,
        kind text, language text, channel text, text text))
      with ordinality
    returning id, channel`.execute(db);
  return rows;
}

export function selectNotifications(db: Db, ids: string[]): Promise<NotificationRow[]> {
  return db
    .selectFrom('notifications')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .orderBy('sentAt')
    .execute();
}

export async function recordDelivery(db: Db, id: string, failure: string | null): Promise<void> {
  await db
    .updateTable('notifications')
    .set(
      failure === null ? { status: 'sent', failure, phone: null } : { status: 'failed', failure },
    )
    .where('id', '=', id)
    .where('status', '<>', 'sent')
    .execute();
}

export function selectInbox(
  db: Db,
  userId: string,
  { channel, cursor }: NotificationListQuery,
): Promise<Page<NotificationRow>> {
  const settled = db
    .selectFrom('notifications')
    .selectAll()
    .where((where) => where.and({ userId, channel }))
    .where('status', '<>', 'queued');
  return pageBy(settled, 'sentAt', 'desc', cursor);
}

const UNREAD = sql<boolean>`channel = 'push' and not read`;

export async function countUnread(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('notifications')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('userId', '=', userId)
    .where(UNREAD)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markReadUpTo(db: Db, userId: string, upTo: Date): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where(UNREAD)
    .where('sentAt', '<=', upTo)
    .execute();
}

export function selectFailedSms(db: Db, since: Date): Promise<NotificationRow[]> {
  return db
    .selectFrom('notifications')
    .selectAll()
    .where('status', '=', 'failed')
    .where('sentAt', '>=', since)
    .orderBy('sentAt')
    .execute();
}

export async function countInvitations(db: Db, senderId: string, since: Date): Promise<number> {
  const { count } = await db
    .selectFrom('notifications')
    .select(sql<number>`count(*)::int`.as('count'))
    .where(sql<boolean>`kind = 'vehicle_invitation' and channel = 'sms'`)
    .where('senderId', '=', senderId)
    .where('sentAt', '>=', since)
    .executeTakeFirstOrThrow();
  return count;
}
