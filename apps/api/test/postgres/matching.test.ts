import { indiaDate, MINUTE_MS } from '@rural-cargo/shared';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { searchTrips } from '../../src/matching/matching.service';
import { transact, type Tx } from '../../src/platform/context';
import { hasChangedSearches, outwaitReadLeases } from '../../src/platform/read-lease';
import { buildServer } from '../../src/server';
import { expectBruteForceResults, randomDistrict, START } from '../matching/random-changes';
import { addCrew, addTrip, reserve, update } from '../matching/rows';
import { serverForFile } from '../support/file-server';
import { journey } from '../support/fixtures';

const server = await serverForFile();
server.clock.set(START);
const { ctx } = server;
const { config, sms, clock } = ctx;
const second = await buildServer({ config, sms, clock });
const other = second.ctx;
afterAll(() => second.close());

function newRoad(lat: number) {
  const [from, to] = [
    { label: 'From', lat, lng: 78 },
    { label: 'To', lat, lng: 78.5 },
  ];
  const foundAtOnce = async () =>
    (await searchTrips(ctx, { ...journey(from, to), date: indiaDate(START) })).items;
  // Rows that are written outside `transact` are not followed by its wait.
  const found = () => outwaitReadLeases().then(foundAtOnce);
  return { points: [from, to], found, foundAtOnce };
}

/** Does the work on the other server, and commits only when the returned function is called. */
function holdOpen(work: (tx: Tx) => Promise<unknown>) {
  return new Promise<() => Promise<void>>((resolve, reject) => {
    const committed: Promise<void> = transact(other, async (tx) => {
      await work(tx);
      await new Promise<void>((release) => resolve(() => (release(), committed)));
    });
    committed.catch(reject);
  });
}

test('a transaction that commits after later ones is not missed', async () => {
  const { points, found } = newRoad(12);
  await addTrip(other, points, START);
  const commit = await holdOpen((tx) => addTrip(tx, points, START));
  await addTrip(other, points, START);
  expect(await found()).toHaveLength(2);
  expect(await found()).toHaveLength(2);
  await commit();
  expect(await found()).toHaveLength(3);
});

test('a change to a vehicle reaches a trip that was published while it was open', async () => {
  const { points, found } = newRoad(13);
  const crew = await addCrew(other);
  const commit = await holdOpen((tx) => update(tx, 'vehicles', crew.vehicleId, { active: false }));
  await addTrip(other, points, START, crew);
  expect(await found()).toHaveLength(1);
  await commit();
  expect(await found()).toHaveLength(0);
});

test("a booking that holds a trip's row does not hold up its vehicle or driver", async () => {
  const { points, found } = newRoad(14);
  const trip = await addTrip(other, points, START);
  const commit = await holdOpen((tx) => update(tx, 'trips', trip.id, { bookedGrams: 100_000 }));
  await update(ctx, 'vehicles', trip.vehicleId, { type: 'truck' });
  await update(ctx, 'drivers', trip.driverId, { subscriptionUntil: '2027-12-31' });
  expect(await found()).toMatchObject([{ vehicleType: 'truck', freeKg: 500 }]);
  await commit();
  expect(await found()).toMatchObject([{ vehicleType: 'truck', freeKg: 400 }]);
});

test('a search never shows more room than there was when it began', async () => {
  const { points, foundAtOnce: found } = newRoad(15);
  const { id } = await transact(other, (tx) => addTrip(tx, points, START));
  let freeKg = 500;
  async function book() {
    for (; freeKg > 300; freeKg--)
      await transact(other, (tx) =>
        update(tx, 'trips', id, { bookedGrams: (501 - freeKg) * 1000 }),
      );
  }
  async function watch() {
    while (freeKg > 300) {
      const before = freeKg;
      expect((await found())[0]?.freeKg).toBeLessThanOrEqual(before);
    }
  }
  await Promise.all([book(), watch(), watch(), watch(), watch()]);
  expect(await found()).toMatchObject([{ freeKg: 300 }]);
});

test('a crash, which empties the unlogged tables, loses no change', async () => {
  const { points, found } = newRoad(16);
  expect(await found()).toHaveLength(0);
  await addTrip(other, points, START);
  await sql`truncate search_changes, search_epoch`.execute(other.db);
  expect(await found()).toHaveLength(1);
});

test('a bulk load with triggers off is seen once the epoch is deleted', async () => {
  const { points, found } = newRoad(17);
  await addTrip(other, points, START);
  expect([await found(), await found()].flat()).toHaveLength(2);
  await transact(other, async (tx) => {
    await sql`set local session_replication_role = replica`.execute(tx.db);
    await addTrip(tx, points, START);
    await sql`delete from search_epoch`.execute(tx.db);
  });
  expect(await found()).toHaveLength(2);
});

test('searches go on after their connection is lost', async () => {
  const { points, found } = newRoad(18);
  const whoAmI = { name: 'who-am-i', text: 'select pg_backend_pid() as pid' };
  const [connection] = await ctx.database.unpooled<{ pid: number }>(whoAmI, []);
  await sql`select pg_terminate_backend(${connection!.pid}, 30000)`.execute(other.db);
  await addTrip(other, points, START);
  expect(await found()).toHaveLength(1);
});

test('only a write that a search could see has to wait for read leases', async () => {
  const trip = await addTrip(other, newRoad(19).points, START);
  const waits = (write: (tx: Tx) => Promise<unknown>) =>
    transact(other, (tx) => write(tx).then(() => hasChangedSearches(tx.db)));
  expect(await waits((tx) => update(tx, 'trips', trip.id, { bookedGrams: 1 }))).toBe(true);
  expect(await waits((tx) => update(tx, 'users', trip.ownerId, { name: 'Owner' }))).toBe(false);
  expect(await waits((tx) => reserve(tx, trip, START, trip.arriveAt))).toBe(true);
});

test('results equal the brute force after changes that race with searches and loads', async () => {
  const district = randomDistrict(23);
  await district.fill(other, 700);
  let matches = 0;
  for (let round = 0; round < 25; round++) {
    if (round % 5 === 0) await sql`delete from search_epoch`.execute(other.db);
    const queries = Array.from({ length: 6 }, district.query);
    let changing = true;
    async function change() {
      for (let count = 0; count < 12; count++) await transact(other, district.change);
      changing = false;
    }
    const searching = queries.map(async (query) => {
      while (changing) await searchTrips(ctx, query);
    });
    await Promise.all([change(), ...searching]);
    matches += (await expectBruteForceResults(ctx, queries)).flat().length;
    await expectBruteForceResults(other, queries);
    server.clock.advance(97 * MINUTE_MS);
  }
  expect(matches).toBeGreaterThan(500);
});
