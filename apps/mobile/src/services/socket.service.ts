import { MINUTE_MS } from '@rural-cargo/shared';
import type { ClientEvents, PositionReport, ServerEvents } from '@rural-cargo/shared/wire';
import { io, type Socket } from 'socket.io-client';
import { setSocketUp } from '../store/connection.store';
import { endSession } from '../store/session.store';
import { API_URL } from './api-url';

const RETRY_AFTER_REFUSAL_MS = 10_000;

export type ApiSocket = Socket<ServerEvents, ClientEvents>;

let current: ApiSocket | null = null;
/** How many screens watch each booking. */
const watchers = new Map<string, number>();

/** Connects as one person, and stays connected until the returned function is called. */
export function openSocket(token: string, listen: (socket: ApiSocket) => void): () => void {
  const socket: ApiSocket = io(API_URL || undefined, {
    auth: { token },
    // Where WebSockets are blocked, our own 30-second polls cost less than long polling.
    transports: ['websocket'],
    reconnectionDelayMax: 10 * MINUTE_MS,
    forceNew: true,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;
  // Socket.IO gives up when it is the server that ends or refuses a connection.
  const retryIfGivenUp = (): void => {
    clearTimeout(retry);
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS);
  };

  socket.on('connect', () => {
    for (const bookingId of watchers.keys()) socket.emit('booking:join', bookingId);
    setSocketUp(true);
  });
  socket.on('disconnect', () => {
    setSocketUp(false);
    retryIfGivenUp();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') void endSession(token);
    else retryIfGivenUp();
  });
  listen(socket);
  current = socket;

  return () => {
    clearTimeout(retry);
    socket.off().disconnect();
    current = null;
    setSocketUp(false);
  };
}

/** Skips the rest of the backoff, for when the API has just answered again. */
export function reconnectSocket(): void {
  if (current && !current.connected) current.disconnect().connect();
}

/** Stays in a booking's room, across reconnections, until the returned function is called. */
export function watchBooking(bookingId: string): () => void {
  const count = watchers.get(bookingId) ?? 0;
  watchers.set(bookingId, count + 1);
  if (count === 0 && current?.connected) current.emit('booking:join', bookingId);

  return () => {
    const left = (watchers.get(bookingId) ?? 1) - 1;
    if (left > 0) return void watchers.set(bookingId, left);
    watchers.delete(bookingId);
    if (current?.connected) current.emit('booking:leave', bookingId);
  };
}

/** False when the socket is down. */
export function emitPosition(report: PositionReport): boolean {
  if (!current?.connected) return false;
  current.emit('driver:position', report);
  return true;
}
