import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';

interface EventRelay {
  adapter: ReturnType<typeof createAdapter>;
  /** Call it after the adapter's own `close`. */
  close(): Promise<void>;
}

const NEVER = new Promise<never>(() => undefined);

/**
 * Carries socket events between servers. The adapter gives back neither a listening connection that
 * has died nor one that is still opening when it closes, so that connection is kept here.
 */
export function createEventRelay(pool: pg.Pool, log: Logger): EventRelay {
  let listener: { client: pg.Client; opened: Promise<unknown> } | undefined;
  let closed = false;

  async function connect(): Promise<pg.Client> {
    // The adapter answers a failure by trying again, so after closing it gets no answer.
    if (closed) return NEVER;
    const client = new pg.Client(pool.options).on('error', () => undefined);
    listener = { client, opened: client.connect() };
    await listener.opened;
    return closed ? NEVER : Object.assign(client, { release: () => undefined });
  }

  async function close(): Promise<void> {
    closed = true;
    await listener?.opened.catch(() => undefined);
    await listener?.client.removeAllListeners('end').end();
  }

  const connections = { connect, query: pool.query.bind(pool) } as unknown as pg.Pool;
  const errorHandler = (err: Error): void => log.warn({ err }, 'realtime relay error');
  return { adapter: createAdapter(connections, { errorHandler }), close };
}
