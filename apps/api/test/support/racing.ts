import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, expect } from 'vitest';
import { createClient, outcomeOf, type Person } from './client';

const GATE = 7_000_001;

/** The same person, calling that server. Each write carries a key, as the app's do. */
export function through<Caller extends Person>({ url }: { url: string }, person: Caller): Caller {
  const client = createClient(url, person.token);
  return {
    ...person,
    ...client,
    post: (path, body) => client.post(path, body, { key: randomUUID() }),
    delete: (path) => client.delete(path, undefined, { key: randomUUID() }),
  };
}

type Write = () => Promise<unknown>;

/**
 * Makes races certain instead of likely. The first write is stopped at its commit, with all its
 * locks held, until the second has either run into one of them or reached its own commit.
 */
export async function raceTrack(databaseUrl: string) {
  const referee = new pg.Client(databaseUrl);
  await referee.connect();
  afterAll(() => referee.end());
  await referee.query(`
    create function wait_at_gate() returns trigger language plpgsql as
      $$ begin perform pg_advisory_xact_lock_shared(${GATE}); return null; end $$;
    create constraint trigger gate after insert on idempotency_keys
      initially deferred for each row execute function wait_at_gate()`);

  const waiting = async () => {
    const { rows } = await referee.query(`
      select count(*)::int from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rows[0].count;
  };

  /** Gives the outcomes in the order of `writes`, whichever starts first. */
  return async function race(writes: [Write, Write], first: 0 | 1) {
    const outcomes: Promise<string>[] = [];
    await referee.query(`select pg_advisory_lock(${GATE})`);
    try {
      for (const [before, index] of ([first, first ? 0 : 1] as const).entries()) {
        outcomes[index] = outcomeOf(writes[index]());
        await expect.poll(waiting, { interval: 10 }).toBeGreaterThan(before);
      }
    } finally {
      await referee.query(`select pg_advisory_unlock(${GATE})`);
    }
    return Promise.all(outcomes);
  };
}

export function tally(outcomes: string[]) {
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
