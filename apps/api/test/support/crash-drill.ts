import { DAY_MS, HOUR_MS, STAGES } from '@rural-cargo/shared';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { bundleServer } from '../../../../scripts/bundle-server.js';
import { audit } from '../../src/audit/audit.service';
import { activatePlan } from '../../src/fleet/allowance.service';
import { assetPath } from '../../src/platform/assets';
import { loadConfig } from '../../src/platform/config';
import { transact } from '../../src/platform/context';
import { standInGateway } from '../../src/platform/sms/gateway';
import { openContext } from '../../src/server';
import { ApiError, createClient, signIn, type Person } from './client';
import {
  bookShared,
  carrier,
  LASALGAON,
  publishTrip,
  quote,
  requestFixed,
  type Carrier,
} from './fixtures';
import { startPostgres } from './postgres';
import { spawnServer } from './server-process';

const PAIRS = 4;
const OUTBOX_PATIENCE_MS = 240_000;

/** Sends a write as a phone does: with one key, to either server, until it gets an answer. */
function persistent<Who extends Person>(
  person: Who,
  urls: string[],
  tally: { writes: number; retries: number },
): Who {
  const post: Person['post'] = async (path, body) => {
    const key = randomUUID();
    for (let attempt = tally.writes; ; attempt++) {
      try {
        const result = await createClient(urls[attempt % urls.length]!, person.token).post(
          path,
          body,
          { key },
        );
        tally.writes++;
        return result;
      } catch (error) {
        if (error instanceof ApiError && error.status < 429) throw error;
        tally.retries++;
        await sleep(100);
      }
    }
  };
  return { ...person, post };
}

/** Kills servers and crashes PostgreSQL under a mixed load, then compares the database with what was acknowledged. */
export async function crashDrill({ kills, restarts }: { kills: number; restarts: number }) {
  const cluster = await startPostgres();
  const bundle = assetPath(`dist/drill-${process.pid}/rural-cargo.js`);
  await bundleServer(bundle);
  const env = { DATABASE_URL: cluster.url, LOG_LEVEL: 'silent' };
  const start = (extra = {}) => spawnServer({ ...env, ...extra }, { program: [bundle] });
  const servers = [await start(), await start()];
  const host = servers[0]!;
  const { ctx, close } = await openContext({ config: loadConfig('api', env), sms: standInGateway });
  const tally = { writes: 0, retries: 0 };
  const acknowledged = new Map<string, string>();
  let running = true;

  /** The server makes every id, so a write that was applied twice would leave an extra row. */
  async function work(farmer: Person, driver: Carrier) {
    for (let round = 0; running; round++) {
      const at = new Date(Date.now() + DAY_MS + round * 6 * HOUR_MS).toISOString();
      const booking =
        round % 2
          ? await farmer.post(
              `/offers/${(await quote(driver, await requestFixed(host, farmer, { pickupAt: at }))).id}/accept`,
            )
          : await bookShared(farmer, await publishTrip(host, driver, { departAt: at }));
      let { status } = booking;
      if (round % 5 === 4) ({ status } = await farmer.post(`/bookings/${booking.id}/cancel`));
      else
        for (const stage of STAGES.slice(1, 2 + ((round + 3) % 7)))
          ({ status } = await driver.post(`/bookings/${booking.id}/stage`, { stage }));
      acknowledged.set(booking.id, status);
      await sleep(300);
    }
  }

  const count = async (rows: string) =>
    (await sql<{ count: number }>`select count(*)::int from ${sql.raw(rows)}`.execute(ctx.db))
      .rows[0]!.count;

  try {
    const urls = servers.map(({ url }) => url);
    const pairs = [];
    for (let pair = 0; pair < PAIRS; pair++) {
      const driver = await carrier(host, { base: LASALGAON });
      await transact(ctx, (tx) => activatePlan(tx, driver.id, 'year'));
      pairs.push([
        persistent(await signIn(host.url), urls, tally),
        persistent(driver, urls, tally),
      ] as const);
    }
    const load = Promise.all(pairs.map(([farmer, driver]) => work(farmer, driver))).finally(
      () => (running = false),
    );
    load.catch(() => undefined);
    for (let kill = 1; kill <= kills && running; kill++) {
      await sleep(500 + ((kill * 397) % 1000));
      const victim = servers[kill % 2]!;
      await victim.stop('SIGKILL');
      if (Math.floor((kill * restarts) / kills) > Math.floor(((kill - 1) * restarts) / kills))
        await cluster.restart('immediate');
      servers[kill % 2] = await start({ PORT: victim.port });
    }
    running = false;
    await load;

    const unsent = () => count("notifications where status <> 'sent'");
    for (const until = Date.now() + OUTBOX_PATIENCE_MS; (await unsent()) > 0 && Date.now() < until;)
      await sleep(1000);
    const stored = new Map(
      (await ctx.db.selectFrom('bookings').select(['id', 'status']).execute()).map((row) => [
        row.id,
        row.status,
      ]),
    );
    const orphans = await count(
      'trips where id not in (select trip_id from bookings where trip_id is not null)',
    );
    return {
      ...tally,
      bookings: acknowledged.size,
      lost: [...acknowledged].filter(([id, status]) => stored.get(id) !== status).length,
      doubled:
        [...stored.keys()].filter((id) => !acknowledged.has(id)).length +
        orphans +
        (await count(
          "offers where status <> 'accepted' and end_reason is distinct from 'booking_cancelled'",
        )),
      unsentMessages: await unsent(),
      findings: await audit(ctx),
    };
  } finally {
    running = false;
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await close();
    await cluster.stop();
    rmSync(dirname(bundle), { recursive: true });
  }
}
