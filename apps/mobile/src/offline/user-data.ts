import type { Session, User } from '@rural-cargo/shared/wire';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { send } from '../services/client';
import { sendUnsentPosition } from '../services/position.service';
import { openSocket, reconnectSocket } from '../services/socket.service';
import { hasRecentReply } from '../store/clock.store';
import { useBookedTrips } from '../store/booked-trips.store';
import { useConnection } from '../store/connection.store';
import { openDrafts } from '../store/draft.store';
import { useLastBooking } from '../store/last-booking.store';
import { useKeptPlaces } from '../store/places.store';
import { EMPTY_QUEUE, useQueue } from '../store/queue.store';
import { rememberUser } from '../store/session.store';
import { followAccountLanguage } from './account-language';
import { declarationOf, linksOf } from './actions';
import { recordName } from './actions/declaration';
import { announce } from './announcements';
import { LiveEvents } from './cache/live-events';
import { Poller } from './cache/poller';
import { createQueryClient } from './cache/query-client';
import { RecordCache } from './cache/record-cache';
import { Refresher } from './cache/refresher';
import { StoredCache } from './cache/stored-cache';
import { dismissEndedRefusals } from './ended-refusals';
import { httpTransport } from './queue/http-transport';
import { phoneClock } from './queue/phone-clock';
import { nextToSend } from './queue/queue-state';
import { queueStorage } from './queue/queue-storage';
import { WriteQueue } from './queue/write-queue';
import { isOnline, probe } from './reachability';
import { wipeUserStorage } from './user-storage';

/** The cache, queue and socket of one sign-in. The next sign-in shares none of them. */
export interface UserData {
  token: string;
  cache: RecordCache;
  queue: WriteQueue;
  close: () => void;
}

function isBeingWritten(bookingId: string): boolean {
  const { actions, stalled } = useQueue.getState();
  const sending = stalled ? undefined : nextToSend(actions);
  return !!sending && linksOf(sending).touches.includes(recordName('booking', bookingId));
}

function createQueue(
  { token, user }: Session,
  cache: RecordCache,
  stored: StoredCache,
): WriteQueue {
  return new WriteQueue({
    clock: phoneClock,
    newId: randomUUID,
    storage: queueStorage(user.id, () => stored.evict()),
    transport: httpTransport((call, headers) => send(call, { token, headers }), {
      isOnline,
      hasRecentReply,
      probe,
    }),
    onChange: (snapshot) => useQueue.setState(snapshot),
    async onApplied(action, result) {
      declarationOf(action).applied(cache, result, action.input);
      await stored.save();
    },
    onRefused(refusal, shownInPlace) {
      // A refusal means that the phone's picture was out of date.
      void cache.client.invalidateQueries({ refetchType: 'none' });
      cache.refresh();
      if (!shownInPlace) announce({ refusal });
    },
  });
}

async function openUserData(session: Session): Promise<UserData> {
  const { token, user } = session;
  const client = createQueryClient();
  const cache: RecordCache = new RecordCache(client, user.id, () => refresher.soon());
  const refresher = new Refresher(cache, isOnline);
  const events = new LiveEvents(cache, isBeingWritten);
  const stored = new StoredCache(client, user.id);
  const queue = createQueue(session, cache, stored);

  await Promise.all([
    wipeUserStorage(user.id),
    stored.open(),
    openDrafts(user.id),
    useKeptPlaces.open(user.id),
    useLastBooking.open(user.id),
    useBookedTrips.open(user.id),
  ]);
  client.setQueryData(['me'], user);
  // The stored session is as old as the stored cache.
  void client.invalidateQueries({ queryKey: ['me'], refetchType: 'none' });
  await queue.open();
  refresher.soon();
  const poller = new Poller(cache, (message) => events.messageArrived(message));

  const stops = [
    client.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryKey[0] === 'me')
        void rememberUser(query.state.data as User);
    }),
    useConnection.subscribe((now, before) => {
      if (before.socketUp && !now.socketUp) void probe();
      if ((now.online && !before.online) || (now.socketUp && !before.socketUp)) {
        reconnectSocket();
        queue.wake();
        void sendUnsentPosition();
        void refresher.catchUp();
      }
    }),
    followAccountLanguage(queue),
    openSocket(token, (socket) => events.listen(socket)),
    dismissEndedRefusals(cache, queue),
  ];

  const close = (): void => {
    for (const part of [queue, refresher, poller, events, stored]) part.close();
    for (const stop of stops) stop();
    client.clear();
    useQueue.setState(EMPTY_QUEUE);
  };
  return { token, cache, queue, close };
}

let opened: UserData | null = null;
const inTurn = pLimit(1);

export function openedUserData(): UserData | null {
  return opened;
}

/** Closes what belongs to any other sign-in, and opens this one's if it is not open yet. */
export function userDataFor(session: Session | null): Promise<UserData | null> {
  return inTurn(async () => {
    if (opened?.token === session?.token) return opened;
    opened?.close();
    opened = null;
    opened = session && (await openUserData(session));
    return opened;
  });
}
