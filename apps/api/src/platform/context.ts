import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database, Db } from './database';
import { postgresError } from './errors';
import type { Jobs } from './jobs';
import { hasChangedSearches, outwaitReadLeases } from './read-lease';
import type { Realtime } from './realtime';
import type { SmsGateway } from './sms/gateway';

/** All that a service can reach. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  /** In a `Tx` this is the transaction. */
  db: Db;
  database: Database;
  jobs: Jobs;
  realtime: Realtime;
  sms: SmsGateway;
  /** Whose write this is. The clock and the operator are nobody. */
  actorId?: string;
}

/** A service that takes a `Tx` writes, and its writes stand or fall with the caller's. */
export interface Tx extends Context {
  /** Runs once, after the work, however often it is given. */
  beforeCommit(step: (tx: Tx) => Promise<void>): void;
  afterCommit(effect: () => void): void;
}

const DEADLOCK = '40P01';
const ATTEMPTS = 4;

/**
 * Rows are locked in one order: user, driver, vehicle, trip, booking, offer, invoice counter; and
 * open requests all at once, by `lockRequests`. A write that learns of a row late, as a swap of
 * drivers does, can still cross another. The loser is run again.
 */
export async function transact<Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const effects: (() => void)[] = [];
    const steps = new Set<(tx: Tx) => Promise<void>>();
    const hooks: Omit<Tx, keyof Context> = {
      beforeCommit: (step) => void steps.add(step),
      afterCommit: (effect) => void effects.push(effect),
    };
    try {
      const { result, mustWait } = await ctx.db.transaction().execute(async (db) => {
        const tx = { ...ctx, ...hooks, db };
        const done = await work(tx);
        for (const step of steps) await step(tx);
        return { result: done, mustWait: await hasChangedSearches(db) };
      });
      if (mustWait) await outwaitReadLeases();
      // The caller's reply leaves first.
      setImmediate(() => effects.forEach((effect) => effect()));
      return result;
    } catch (error) {
      if (postgresError(error).code !== DEADLOCK || attempt === ATTEMPTS) throw error;
      ctx.log.warn({ err: error }, 'write run again');
    }
  }
}

/** State that lives as long as one server, such as a cache. Tests run many in one process. */
export function perServer<State extends object>(
  create: (ctx: Context) => State,
): (ctx: Context) => State {
  const states = new WeakMap<Database, State>();
  return (ctx) => {
    const state = states.get(ctx.database) ?? create(ctx);
    states.set(ctx.database, state);
    return state;
  };
}
