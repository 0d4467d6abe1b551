import { DAY_MS, HOUR_MS, indiaDate } from '@rural-cargo/shared';
import { expect, it } from 'vitest';
import { audit } from '../../src/audit/audit.service';
import { advanceStage } from '../../src/bookings/stages.service';
import { transact } from '../../src/platform/context';
import { accept, newDistrict, offerStatuses, reread } from '../support/district';
import { serverForFile } from '../support/file-server';
import { advance, carrier, confirmedLoad, LASALGAON, NASHIK, quote } from '../support/fixtures';
import { raceTrack, through } from '../support/racing';

// A clock can be moved only from inside its process, so these two servers share one.
const east = await serverForFile();
const DATABASE_URL = east.ctx.config.DATABASE_URL!;
const west = await serverForFile({ env: { DATABASE_URL } });
const race = await raceTrack(DATABASE_URL);

function setClocks(instant: string | number) {
  for (const { clock } of [east, west]) clock.set(new Date(instant));
}

it.each([0, 1] as const)(
  'an accept against the expiry of its offer, number %d first',
  async (first) => {
    setClocks(`2030-0${first + 1}-07T10:00:00+05:30`);
    const { farmer, driver, ask } = await newDistrict(east);
    const nearby = await driver();
    const request = await ask();
    const offer = await quote(nearby, request);
    east.clock.advance(2 * HOUR_MS - 1);
    west.clock.advance(2 * HOUR_MS);

    const accepting = () => accept(through(east, farmer), offer);
    const expiring = () => west.runChore('record-expiries');
    // The job is no keyed write, so it cannot be held at its commit.
    if (first) {
      await expiring();
      await expect(accepting()).rejects.toMatchObject({ code: 'offer_expired' });
    } else expect(await race([accepting, expiring], 0)).toEqual(['ok', 'ok']);
    expect(await offerStatuses(farmer, request)).toEqual([first ? 'expired' : 'accepted']);
  },
);

it('numbers invoices 1 to N in each year, through a crowd, a rollback and midnight on 31 March', async () => {
  setClocks('2031-03-31T23:59:59.999+05:30');
  const loads = await Promise.all(Array.from({ length: 12 }, () => confirmedLoad(east)));
  await Promise.all(loads.map(({ driver, booking }) => advance(driver, booking, 'arrived')));
  west.clock.advance(1);

  const { driver, booking } = loads[0]!;
  const rolledBack = transact(east.ctx, async (tx) => {
    await advanceStage(tx, driver.id, booking.id, { stage: 'delivered' }, tx.clock.now());
    throw new Error('A failure after the number was taken');
  });
  await expect(rolledBack).rejects.toThrow('after the number was taken');
  expect((await reread(driver, booking)).status).toBe('arrived');

  const delivered = await Promise.all(
    loads.map((load, index) =>
      through(index % 2 ? east : west, load.driver).post(`/bookings/${load.booking.id}/stage`, {
        stage: 'delivered',
      }),
    ),
  );
  const numbers = delivered
    .flatMap(({ invoices }) => invoices)
    .filter(({ kind }) => kind === 'final')
    .map(({ number }) => number);
  expect(numbers.sort()).toEqual(
    ['30-31', '31-32'].flatMap((year) =>
      [1, 2, 3, 4, 5, 6].map((serial) => `INV/${year}/00000${serial}`),
    ),
  );
});

it('makes one trip a date and none in the past, when the schedule job runs twice after three days down', async () => {
  const start = Date.parse('2031-06-02T10:00:00+05:30');
  setClocks(start);
  const owner = await carrier(east);
  const schedule = await owner.post('/schedules', {
    vehicleId: owner.vehicle.id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    departTime: '04:00',
    origin: LASALGAON,
    destination: NASHIK,
    capacityKg: 500,
    ratePerKg: 2,
  });
  const datesAfter = async (days: number) => {
    setClocks(start + days * DAY_MS);
    await Promise.all([east, west, east, west].map((server) => server.runChore('generate-trips')));
    const trips = await east.ctx.db
      .selectFrom('trips')
      .select('departAt')
      .where('scheduleId', '=', schedule.id)
      .orderBy('departAt')
      .execute();
    return trips.map(({ departAt }) => indiaDate(departAt));
  };
  const dates = (from: number, count: number) =>
    Array.from({ length: count }, (_, day) => indiaDate(start + (from + day) * DAY_MS));

  expect(await datesAfter(0)).toEqual(dates(1, 14));
  expect(await datesAfter(3)).toEqual(dates(1, 17));
  expect(await datesAfter(20)).toEqual([...dates(1, 17), ...dates(21, 14)]);
});

it('leaves the audit clean', async () => {
  await expect.poll(() => audit(west.ctx)).toEqual([]);
});
