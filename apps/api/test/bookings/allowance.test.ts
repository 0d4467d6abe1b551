import { DAY_MS } from '@rural-cargo/shared';
import { describe, expect, it } from 'vitest';
import { activatePlan } from '../../src/fleet/allowance.service';
import { transact } from '../../src/platform/context';
import { setBookingsUsed } from '../support/allowance';
import { outcomeOf } from '../support/client';
import {
  accept,
  bookingsUsed,
  cancel,
  newDistrict,
  offerStatuses,
  preset,
} from '../support/district';
import { serverForFile } from '../support/file-server';
import {
  advance,
  bookShared,
  confirmedLoad,
  daysFromNow,
  publishTrip,
  quote,
} from '../support/fixtures';

const server = await serverForFile();
server.clock.set('2030-06-03T10:00:00+05:30');

describe("a driver's allowance", () => {
  it('counts each confirmed booking once, and gives back one that ends before pickup', async () => {
    const { farmer, driver: newDriver, ask, hire } = await newDistrict(server);
    const driver = await newDriver();
    const trip = await publishTrip(server, driver, { departAt: daysFromNow(server, 3) });
    await quote(driver, await ask({ pickupAt: daysFromNow(server, 5) }));
    const [fixed, released, carried] = [
      await hire(driver),
      await bookShared(farmer, trip),
      await bookShared(farmer, trip),
    ];
    expect(await bookingsUsed(driver)).toBe(3);
    await cancel(farmer, fixed);
    await cancel(farmer, fixed);
    await driver.post(`/bookings/${released.id}/release`, { reason: 'no_show' });
    await advance(driver, carried, 'delivered');
    expect(await bookingsUsed(driver)).toBe(1);
  });

  it('allows the 100th, then withdraws his offers and blocks all but the jobs he has', async () => {
    const { farmer, driver: newDriver, ask, hire } = await newDistrict(server);
    const driver = await newDriver();
    const trip = await publishTrip(server, driver, { departAt: daysFromNow(server, 3) });
    const later = await ask({ pickupAt: daysFromNow(server, 5) });
    const standing = await quote(driver, later);
    await setBookingsUsed(server, driver, 99);

    const hundredth = await hire(driver);
    expect(await driver.get('/me/driver')).toMatchObject({ freeBookingsUsed: 100, blocked: true });
    expect(await offerStatuses(farmer, later)).toEqual(['withdrawn']);
    expect(await outcomeOf(quote(driver, later))).toBe('allowance_exhausted');
    expect(await outcomeOf(preset(driver, later))).toBe('allowance_exhausted');
    expect(await outcomeOf(accept(farmer, standing))).toBe('driver_unavailable');
    expect(await outcomeOf(bookShared(farmer, trip))).toBe('driver_unavailable');
    expect((await advance(driver, hundredth, 'delivered')).status).toBe('delivered');
  });

  it.each([80, 95])('warns at %d', async (count) => {
    const { driver, farmer, trip } = await confirmedLoad(server);
    await setBookingsUsed(server, driver, count - 1);
    await bookShared(farmer, trip);
    await expect
      .poll(async () => JSON.stringify(await driver.get('/notifications')))
      .toContain(`You have used ${count} of your 100`);
  });

  it('is lifted by an activated plan through its last day in India, and not by asking', async () => {
    const { farmer, driver: newDriver, ask } = await newDistrict(server);
    const driver = await newDriver();
    await setBookingsUsed(server, driver, 100);
    const request = await ask({ pickupAt: daysFromNow(server, 40) });
    expect(await driver.post('/me/plan-request', { planId: 'month' })).toMatchObject({
      blocked: true,
      requestedPlanId: 'month',
    });
    expect(await transact(server.ctx, (tx) => activatePlan(tx, driver.id, 'month'))).toBe(
      '2030-07-02',
    );

    server.clock.set('2030-07-02T23:59:59+05:30');
    const offer = await quote(driver, request);
    server.clock.advance(1000);
    expect(await outcomeOf(accept(farmer, offer))).toBe('driver_unavailable');
    await server.runChore('record-expiries');
    expect(await offerStatuses(farmer, request)).toEqual(['withdrawn']);
    server.clock.advance(DAY_MS);
    expect(await outcomeOf(quote(driver, request))).toBe('allowance_exhausted');
  });
});
