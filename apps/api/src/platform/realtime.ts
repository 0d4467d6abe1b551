import type { ClientEvents, ServerEvents } from '@rural-cargo/shared/wire';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import type { Database } from './database';
import { createEventRelay } from './event-relay';

interface SocketData {
  userId: string;
}
type NoEvents = Record<string, never>;

export type Realtime = Server<ClientEvents, ServerEvents, NoEvents, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, NoEvents, SocketData>;

export const userRoom = (userId: string): string => `user:${userId}`;
/** A booking's room has a part for each person, so one who stops being a party hears no more. */
export const bookingRoom = (bookingId: string, userId: string): string =>
  `booking:${bookingId}:${userId}`;
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

export function openRealtime(
  { engine }: Database,
  log: Logger,
): { realtime: Realtime; close(): Promise<void> } {
  const relay = 'pool' in engine ? createEventRelay(engine.pool, log) : undefined;
  const realtime: Realtime = new Server({
    serveClient: false,
    maxHttpBufferSize: 4096,
    // Fewer pings spare a 2G plan, and a slow reply is not a dead phone.
    pingInterval: 45_000,
    pingTimeout: 30_000,
    ...(relay && { adapter: relay.adapter }),
  });
  async function close(): Promise<void> {
    await realtime.sockets.adapter.close();
    await relay?.close();
  }
  return { realtime, close };
}

/** Socket.IO sends to everyone when given no room, so an empty audience is caught here. */
export function emitToUsers<Name extends keyof ServerEvents>(
  realtime: Realtime,
  userIds: readonly (string | null)[],
  name: Name,
  ...event: Parameters<ServerEvents[Name]>
): void {
  const rooms = userIds.filter((id) => id !== null).map(userRoom);
  if (rooms.length === 0) return;
  const audience: { emit(name: string, ...event: unknown[]): unknown } = realtime.to(rooms);
  audience.emit(name, ...event);
}
