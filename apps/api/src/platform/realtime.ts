import type { ClientEvents, ServerEvents } from '@rural-cargo/shared/wire';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import type { Database } from './database';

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

/**
 * The adapter never gives back a listening connection that has died, so each restart of PostgreSQL
 * would cost the pool a place and hold up shutdown. It listens on a connection of its own instead.
 */
function withOwnListener(pool: pg.Pool): pg.Pool {
  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(pool.options).on('error', () => undefined);
    await client.connect();
    // A command that ends before this connects must not be kept alive by it.
    (client as pg.Client & { unref(): void }).unref();
    return Object.assign(client, { release: () => void client.end() });
  }
  return { connect, query: pool.query.bind(pool) } as unknown as pg.Pool;
}

export function createRealtime({ engine }: Database, log: Logger): Realtime {
  const errorHandler = (err: Error): void => log.warn({ err }, 'realtime relay error');
  return new Server({
    serveClient: false,
    maxHttpBufferSize: 4096,
    // Fewer pings spare a 2G plan, and a slow reply is not a dead phone.
    pingInterval: 45_000,
    pingTimeout: 30_000,
    ...('pool' in engine && {
      adapter: createAdapter(withOwnListener(engine.pool), { errorHandler }),
    }),
  });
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
