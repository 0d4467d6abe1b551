import { HOUR_MS, indiaDate } from '@rural-cargo/shared';
import { readFileSync } from 'node:fs';
import { FEATURES } from '../../src/features';
import { loadConfig, type Environment, type Mode } from '../../src/platform/config';
import { openEmbedded } from '../../src/platform/database';
import type { Sms, SmsGateway } from '../../src/platform/sms/gateway';
import { buildServer, type ContextOptions } from '../../src/server';
import { createClient, signIn, type Profile } from './client';
import { TEMPLATE, type Engine } from './engines';
import { createDatabase } from './postgres';

/** Runs with the real clock until it is `set`, and then stands still between moves. */
function createClock() {
  // "Tomorrow" must not become today half way through a test, so a day's last hour is skipped.
  let offset = indiaDate(Date.now()) === indiaDate(Date.now() + HOUR_MS) ? 0 : HOUR_MS;
  let frozen: number | undefined;
  return {
    now: () => new Date((frozen ?? Date.now()) + offset),
    advance: (ms: number) => void (offset += ms),
    set(instant: Date | string) {
      frozen = new Date(instant).getTime();
      offset = 0;
    },
  };
}

export interface ServerOptions extends Pick<ContextOptions, 'logTo'> {
  mode?: Mode;
  env?: Environment;
  sms?: SmsGateway;
  /** The folder of a web build to serve. */
  webApp?: string;
}

/** The real server on a database of its own, listening on loopback. Chores run only when asked. */
export async function startServer(engine: Engine, options: ServerOptions = {}) {
  const clock = createClock();
  const sentSms: Sms[] = [];
  const { mode = 'api', sms = { send: async (message) => void sentSms.push(message) } } = options;
  const DATABASE_URL =
    'clusterUrl' in engine ? await createDatabase(engine.clusterUrl, TEMPLATE) : undefined;
  const config = loadConfig(mode, { DATABASE_URL, ...options.env });
  const embedded =
    'dump' in engine
      ? await openEmbedded({ loadDataDir: new Blob([readFileSync(engine.dump)]) })
      : undefined;
  const build = () =>
    buildServer({
      ...options,
      config,
      sms,
      clock,
      // The embedded database outlives a restart.
      database: embedded && { ...embedded, close: async () => undefined },
    });

  let running = await build();
  const url = await running.api.listen({ host: '127.0.0.1', port: 0 });
  const stop = async () => {
    const closed = running.close();
    running.api.server.closeAllConnections();
    await closed;
  };
  return {
    url,
    clock,
    sentSms,
    anonymous: createClient(url),
    get ctx() {
      return running.ctx;
    },
    signIn: (profile?: Profile) => signIn(url, profile),
    async runChore(name: string) {
      const chore = FEATURES.flatMap(({ chores = [] }) => chores).find((one) => one.name === name);
      if (!chore) throw new Error(`There is no chore named ${name}`);
      await chore.run(running.ctx);
    },
    /** A new server on the same port and database. */
    async restart(whileDown?: () => Promise<void>) {
      await stop();
      await whileDown?.();
      running = await build();
      await running.api.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
    },
    async close() {
      await stop();
      await embedded?.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
