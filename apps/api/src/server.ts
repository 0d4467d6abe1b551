import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DestinationStream } from 'pino';
import { requireSignIn } from './auth/guard';
import { FEATURES } from './features';
import { systemClock, type Clock } from './platform/clock';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import { openDatabase, type Database } from './platform/database';
import { claimDatabase } from './platform/database-use';
import { startChore } from './platform/feature';
import type { Api } from './platform/http/api';
import { createApi } from './platform/http/create-api';
import { serveWebApp } from './platform/http/pages';
import { startJobs } from './platform/jobs';
import { createLog } from './platform/log';
import { migrate } from './platform/migrations';
import { openRealtime } from './platform/realtime';
import type { SmsGateway } from './platform/sms/gateway';

export interface ContextOptions {
  config: Config;
  sms: SmsGateway;
  clock?: Clock;
  database?: Database;
  logTo?: DestinationStream;
  /** Whether timetabled work runs in this process. */
  chores?: boolean;
}

interface OpenContext {
  ctx: Context;
  close(): Promise<void>;
}

/** The services without a listener, which is all that an operator's command needs. */
export async function openContext(options: ContextOptions): Promise<OpenContext> {
  const { config, sms, clock = systemClock, chores = false } = options;
  const log = createLog(config, options.logTo);
  const database = options.database ?? (await openDatabase(config, log));
  await migrate(database.db);
  const jobs = await startJobs(database, log, chores);
  const { realtime, close: closeRealtime } = openRealtime(database, log);
  const ctx: Context = { config, clock, log, db: database.db, database, jobs, realtime, sms };
  for (const feature of FEATURES) await feature.prepare?.(ctx);
  const close = async (): Promise<void> => {
    // The last write's events are sent on the next turn.
    await nextTurn();
    await jobs.stop({ timeout: 10_000 });
    await closeRealtime();
    await database.close();
  };
  return { ctx, close };
}

export interface Server extends OpenContext {
  api: Api;
}

/** The whole server, not yet listening. */
export async function buildServer(options: ContextOptions & { webApp?: string }): Promise<Server> {
  const { ctx, close } = await openContext(options);
  await claimDatabase(ctx.db, ctx.config.mode).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const api = await createApi(ctx);
  requireSignIn(api, ctx);
  for (const feature of FEATURES) {
    feature.routes?.(api, ctx);
    await feature.start?.(ctx);
    if (options.chores) for (const chore of feature.chores ?? []) await startChore(ctx, chore);
  }
  if (options.webApp) serveWebApp(api, options.webApp);

  ctx.realtime.attach(api.server);
  ctx.realtime.on('connection', (socket) => {
    for (const feature of FEATURES) feature.socket?.(socket, ctx);
  });
  // Dropping the transport, unlike a disconnect, tells each phone to connect again.
  api.addHook('preClose', async () => void ctx.realtime.engine.close());
  api.addHook('onClose', close);
  await api.ready();
  return { ctx, api, close: () => api.close() };
}
