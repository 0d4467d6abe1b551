import { FIXED_HIRE, HOUR_MS, LIMITS, MINUTE_MS } from '@rural-cargo/shared';
import { describe, expect, it } from 'vitest';
import { connect, outcomeOf } from '../support/client';
import { accept, cancel, newDistrict, northOf, requestIds, reread } from '../support/district';
import { serverForFile } from '../support/file-server';
import { addVehicle, daysFromNow, journey, onions, quote } from '../support/fixtures';

const server = await serverForFile();
server.clock.set('2030-06-03T10:00:00+05:30');

describe('a broadcast', () => {
  it('reaches available drivers of the type within their own coverage, as the preview counted', async () => {
    const { farm, market, farmer, driver, ask } = await newDistrict(server);
    const reached = [
      await driver({ base: northOf(farm, 4.99), coverageKm: 5 }),
      await driver({
        base: northOf(farm, -99.9),
        coverageKm: 100,
        vehicle: { presetRatePerKm: 30 },
      }),
      await driver({ vehicle: { capacityKg: 300 } }),
    ];
    await addVehicle(reached[0]!);
    const [resting, offRoad] = [await driver(), await driver()];
    await resting.patch('/me/driver', { available: false });
    await offRoad.patch(`/vehicles/${offRoad.vehicle.id}`, { active: false });
    const tooFar = await driver({ base: northOf(farm, 5.01), coverageKm: 5 });
    const truck = await driver({ vehicle: { type: 'truck' } });

    const preview = await farmer.get('/requests/preview', {
      ...journey(farm, market),
      weightKg: 400,
    });
    expect(preview).toMatchObject({
      roadKm: 60,
      types: [
        { type: 'tempo', recipients: 3, bigEnough: 2, presetRange: { low: 1400, high: 2000 } },
        { type: 'mini-truck', recipients: 0, presetRange: null },
        { type: 'truck', recipients: 1 },
      ],
    });
    const request = await ask();
    expect(request).toMatchObject({ status: 'requested', request: { asked: 3, roadKm: 60 } });
    for (const each of reached) expect(await requestIds(each)).toEqual([request.id]);
    for (const each of [resting, offRoad, tooFar, truck]) {
      expect(await requestIds(each)).toEqual([]);
      expect(await outcomeOf(quote(each, request))).toBe('not_found');
    }
  });

  it('is accepted when it reaches nobody, and is seen by a driver who becomes available later', async () => {
    const { farm, driver, ask } = await newDistrict(server);
    const request = await ask();
    expect(request.request.asked).toBe(0);
    const late = await driver({ base: undefined });
    expect(await outcomeOf(late.patch('/me/driver', { available: true }))).toBe('base_required');
    await late.patch('/me/driver', { available: true, baseLat: farm.lat, baseLng: farm.lng });
    expect(await late.get('/requests')).toMatchObject({
      unanswered: 1,
      items: [
        { id: request.id, customer: { phone: null }, request: { forDriver: { distanceKm: 0 } } },
      ],
    });
    await quote(late, request);
    expect((await late.get('/requests')).unanswered).toBe(0);
  });

  it('tells a driver who became available later that it has closed', async () => {
    const { farmer, driver, ask } = await newDistrict(server);
    const request = await ask();
    const late = await driver();
    await cancel(farmer, request);
    expect(await outcomeOf(quote(late, request))).toBe('request_closed');
    expect(await outcomeOf(late.get(`/bookings/${request.id}`))).toBe('not_found');
  });

  it('texts only the nearest 20 who could offer', async () => {
    const { farm, driver, ask } = await newDistrict(server);
    await driver({ vehicle: { capacityKg: 300 } });
    const able = await Promise.all(
      Array.from({ length: 22 }, (_, km) => driver({ base: northOf(farm, km + 1) })),
    );
    const request = await ask();
    const texted = await server.ctx.db
      .selectFrom('notifications')
      .select('userId')
      .where('bookingId', '=', request.id)
      .where('channel', '=', 'sms')
      .execute();
    expect(request.request.asked).toBe(23);
    expect(new Set(texted.map(({ userId }) => userId))).toEqual(
      new Set(able.slice(0, 20).map(({ id }) => id)),
    );
  });

  it('is hidden by Reject from that driver alone, and the customer sees the count', async () => {
    const { farmer, driver, ask } = await newDistrict(server);
    const [unwilling, willing] = [await driver(), await driver()];
    const request = await ask();
    await quote(unwilling, request);
    for (let times = 0; times < 2; times++) await unwilling.post(`/bookings/${request.id}/decline`);
    expect([await requestIds(unwilling), await requestIds(willing)]).toEqual([[], [request.id]]);
    expect(await reread(farmer, request)).toMatchObject({
      status: 'requested',
      offers: [{ status: 'withdrawn' }],
      request: { asked: 2, declined: 1 },
    });
  });

  it.each(['cancelled', 'confirmed'])(
    'tells a driver who has not answered, with a newer version, when it is %s',
    async (end) => {
      const { farmer, driver, ask } = await newDistrict(server);
      const [silent, rival] = [await driver(), await driver()];
      const { socket, events } = await connect(silent);
      const request = await ask();
      await expect.poll(() => events('request:new')).toMatchObject([{ bookingId: request.id }]);
      const offer = end === 'confirmed' && (await quote(rival, request));
      const { version } = await reread(silent, request);
      await (offer ? accept(farmer, offer) : cancel(farmer, request));
      await expect.poll(() => events('booking:update')[0]?.version).toBeGreaterThan(version);
      expect(await reread(silent, request)).toMatchObject({
        status: end,
        driver: null,
        fareEstimate: 0,
        offers: [],
      });
      expect(await requestIds(silent)).toEqual([]);
      socket.close();
    },
  );

  it('can be sent again after 15 minutes, to those who have not answered', async () => {
    const { farmer, driver, ask } = await newDistrict(server);
    const [silent, unwilling] = [await driver(), await driver()];
    const request = await ask();
    await unwilling.post(`/bookings/${request.id}/decline`);
    const again = () => outcomeOf(farmer.post(`/bookings/${request.id}/broadcast`));
    expect(await again()).toBe('ask_too_soon');
    server.clock.advance(15 * MINUTE_MS);
    expect(await again()).toBe('ok');
    const pushes = async (reader: typeof silent) =>
      (await reader.get('/notifications', { channel: 'push' })).items.length;
    await expect.poll(() => pushes(silent)).toBe(2);
    expect(await pushes(unwilling)).toBe(1);
  });

  it('expires 2 hours after its pickup time, with no job run', async () => {
    const { farmer, driver: newDriver, ask } = await newDistrict(server);
    const driver = await newDriver();
    const request = await ask();
    server.clock.set(request.pickupAt);
    server.clock.advance(2 * HOUR_MS - 1);
    const offer = await quote(driver, request);
    server.clock.advance(1);
    expect((await reread(farmer, request)).status).toBe('expired');
    expect((await farmer.get('/bookings', { when: 'upcoming' })).items).toEqual([]);
    expect(await requestIds(driver)).toEqual([]);
    expect(await outcomeOf(accept(farmer, offer))).toBe('offer_expired');
    expect(await outcomeOf(quote(driver, request))).toBe('request_closed');
    expect(await outcomeOf(cancel(farmer, request))).toBe('booking_ended');
    await server.runChore('record-expiries');
    await expect
      .poll(async () => JSON.stringify(await farmer.get('/notifications')))
      .toContain('has expired');
  });
});

describe("a customer's requests", () => {
  it('are at most 20 at a time', async () => {
    const { farmer, ask } = await newDistrict(server);
    const [first] = await Promise.all(Array.from({ length: FIXED_HIRE.openRequests }, () => ask()));
    expect(await outcomeOf(ask())).toBe('too_many_open_requests');
    await cancel(farmer, first);
    expect(await outcomeOf(ask())).toBe('ok');
  });

  it('need a time within reach, and may be of the heaviest load', async () => {
    const { driver, ask } = await newDistrict(server);
    await driver();
    expect(await outcomeOf(ask({ pickupAt: daysFromNow(server, -1) }))).toBe('time_in_past');
    expect(await outcomeOf(ask({ pickupAt: daysFromNow(server, 400) }))).toBe('time_too_far');
    const items = Array(LIMITS.itemRows).fill(LIMITS.maxItemKg).flatMap(onions);
    expect(await ask({ items })).toMatchObject({ weightKg: 1_000_000, fareEstimate: 0 });
  });
});
