import { CHANNELS, type Language, type Role } from '@rural-cargo/shared';
import { usersById, type UserRow } from '../auth/users.service';
import type { Tx } from '../platform/context';
import { emitToUsers } from '../platform/realtime';
import { follow, present } from '../platform/rows';
import { signed } from '../platform/sms/templates';
import { EVENTS, type EventName, type EventOf } from './events';
import { goesBySms, messageText, type MessageKind } from './message-kinds';
import { insertNotifications, type Draft } from './notifications.sql';
import { postToOutbox } from './outbox';

export type { EventOf };

type Parties = Partial<Record<Role, string | string[] | null>>;

interface About {
  /** What the text names. */
  subject?: string;
  bookingId?: string;
  tripId?: string;
  /** Narrows who gets the SMS. */
  smsTo?: string[];
}

type Message = About & { kind: MessageKind; userId: string; role: Role };

/** A person with two parts in an event hears once, as the first of these. */
const PARTS: Role[] = ['customer', 'driver', 'owner'];

const waiting = new WeakMap<Tx, Message[]>();

function messagesOf(tx: Tx, event: EventName, parties: Parties, about: About): Message[] {
  const hears = EVENTS[event];
  const messages = new Map<string, Message>();
  for (const part of PARTS) {
    const kind = hears[part];
    for (const userId of present([parties[part]].flat())) {
      const knows = userId === tx.actorId && !hears.evenIfActor?.includes(part);
      if (kind && !knows && !messages.has(userId))
        messages.set(userId, { ...about, kind, userId, role: part });
    }
  }
  return [...messages.values()];
}

function draftsOf(message: Message, readers: Map<string, UserRow>): Draft[] {
  const { kind, userId, role, subject = '', bookingId, tripId, smsTo } = message;
  const { language, muted, erasedAt } = follow(readers, userId);
  if (erasedAt) return [];
  const text = messageText(kind, language, subject);
  const push: Draft = { userId, role, bookingId, tripId, kind, language, channel: 'push', text };
  const texted = goesBySms(kind, muted) && (smsTo?.includes(userId) ?? true);
  return texted ? [push, { ...push, channel: 'sms', text: signed(text) }] : [push];
}

async function store(tx: Tx, drafts: Draft[]): Promise<void> {
  const rows = await insertNotifications(tx.db, drafts, tx.actorId ?? null, tx.clock.now());
  for (const channel of CHANNELS) {
    const ids = rows.filter((row) => row.channel === channel).map((row) => row.id);
    await postToOutbox(tx, channel, ids);
  }
}

async function storeWaiting(tx: Tx): Promise<void> {
  const messages = waiting.get(tx) ?? [];
  const readers = await usersById(
    tx,
    messages.map(({ userId }) => userId),
  );
  await store(
    tx,
    messages.flatMap((message) => draftsOf(message, readers)),
  );
  // A booking has events of its own.
  const readerIds = messages.filter(({ bookingId }) => !bookingId).map(({ userId }) => userId);
  tx.afterCommit(() => emitToUsers(tx.realtime, readerIds, 'fleet:update'));
}

/**
 * The one way that people are told of an event. A write's messages are stored together as it ends,
 * and leave once it is committed.
 */
export function tell(tx: Tx, event: EventName, parties: Parties, about: About = {}): void {
  const messages = messagesOf(tx, event, parties, about);
  if (messages.length === 0) return;
  waiting.set(tx, (waiting.get(tx) ?? []).concat(messages));
  tx.beforeCommit(storeWaiting);
}

/** For someone who has no account yet, and so no inbox. */
export function inviteBySms(
  tx: Tx,
  phone: string,
  language: Language,
  plate: string,
): Promise<void> {
  const kind = 'vehicle_invitation';
  const text = signed(messageText(kind, language, plate));
  return store(tx, [{ phone, kind, language, channel: 'sms', text }]);
}
