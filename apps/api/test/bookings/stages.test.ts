import { HEADERS, HOUR_MS, MINUTE_MS, STAGES } from '@rural-cargo/shared';
import { describe, expect, it } from 'vitest';
import { connect, outcomeOf, type Person } from '../support/client';
import { reread } from '../support/district';
import { serverForFile } from '../support/file-server';
import { advance, bookShared, confirmedLoad, OZAR } from '../support/fixtures';

const server = await serverForFile({ env: { TAX_PERCENT: '5' } });
server.clock.set('2030-06-03T10:00:00+05:30');

const move = (driver: Person, booking: { id: string }, body: object, waitedMs = 0) =>
  driver.post(`/bookings/${booking.id}/stage`, body, {
    headers: { [HEADERS.waitedMs]: String(waitedMs) },
  });

describe('stages', () => {
  it('takes only the next stage, only from the driver, and a repeat changes nothing', async () => {
    const { driver, farmer, booking } = await confirmedLoad(server);
    expect(await outcomeOf(move(driver, booking, { stage: 'in_transit' }))).toBe(
      'stage_out_of_order',
    );
    expect(await outcomeOf(move(farmer, booking, { stage: 'picked_up' }))).toBe('not_allowed');
    const first = await move(driver, booking, { stage: 'picked_up' });
    expect(await move(driver, booking, { stage: 'picked_up' })).toEqual(first);
    expect(await outcomeOf(move(driver, booking, { stage: 'confirmed' }))).toBe(
      'stage_out_of_order',
    );
  });

  it('writes an event and sends a push and an SMS for each', async () => {
    const { driver, farmer, booking } = await confirmedLoad(server);
    const { socket, events } = await connect(farmer);
    const delivered = await advance(driver, booking, 'delivered');
    expect(delivered.events).toMatchObject(STAGES.map((stage) => ({ stage })));
    await expect.poll(() => events('stage:update').length).toBe(4);
    const heard = events('stage:update').sort((a, b) => a.version - b.version);
    expect(heard).toMatchObject(STAGES.slice(1).map((stage) => ({ stage, bookingId: booking.id })));
    expect(heard.at(-1).version).toBe(delivered.version);
    for (const channel of ['push', 'sms']) {
      await expect
        .poll(async () => (await farmer.get('/notifications', { channel })).items.length)
        .toBe(5);
    }
    socket.close();
  });

  it('dates an event by the tap, between the event before and now', async () => {
    const { driver, booking } = await confirmedLoad(server);
    server.clock.advance(HOUR_MS);
    const tapped = new Date(+server.clock.now() - 20 * MINUTE_MS).toISOString();
    await move(driver, booking, { stage: 'picked_up' }, 20 * MINUTE_MS);
    await move(driver, booking, { stage: 'in_transit' }, 5 * HOUR_MS);
    const { events } = await move(driver, booking, { stage: 'arrived' });
    expect(events.slice(1)).toMatchObject([
      { at: tapped },
      { at: tapped },
      { at: server.clock.now().toISOString() },
    ]);
  });

  it('keeps where the tap was made, also when a whole trip moves at once', async () => {
    const { driver, farmer, trip, booking } = await confirmedLoad(server);
    const point = { lat: OZAR.lat, lng: OZAR.lng };
    await move(driver, booking, { stage: 'picked_up', ...point });
    await driver.post(`/trips/${trip.id}/stage`, { stage: 'in_transit', ...point });
    expect((await reread(farmer, booking)).events).toMatchObject([{ lat: null }, point, point]);
  });
});

describe('the final amount', () => {
  it('is the agreed amount by default, and cannot be changed afterwards', async () => {
    const { driver, booking } = await confirmedLoad(server);
    await advance(driver, booking, 'delivered');
    const again = await move(driver, booking, { stage: 'delivered', finalAmount: 999 });
    expect(again).toMatchObject({ finalAmount: 200, invoices: { length: 2 } });
  });

  it.each([
    [2400, 2200, 114.29],
    [150.5, -49.5, 7.17],
  ])(
    'of %d has its difference as a line and its tax carved out',
    async (total, difference, tax) => {
      const { driver, farmer, booking } = await confirmedLoad(server);
      await advance(driver, booking, 'delivered', total);
      const { items } = await farmer.get(`/bookings/${booking.id}/invoices`);
      const final = items.find(({ kind }: { kind: string }) => kind === 'final');
      expect(final).toMatchObject({
        number: expect.stringMatching(/^INV\/30-31\/\d{6}$/),
        total,
        tax,
        lines: [
          { kind: 'freight', amount: 200 },
          { kind: 'adjustment', amount: difference },
        ],
      });
      expect(final.subtotal).toBeCloseTo(total - tax, 2);
      expect((await reread(farmer, booking)).fareEstimate).toBe(200);
    },
  );

  it.each([0, -5, 10.005])('refuses %d and leaves the load undelivered', async (finalAmount) => {
    const { driver, booking } = await confirmedLoad(server);
    expect(await outcomeOf(advance(driver, booking, 'delivered', finalAmount))).toBe(
      'invalid_request',
    );
    expect((await reread(driver, booking)).status).toBe('arrived');
  });
});

describe('ratings', () => {
  it('are given once, after delivery, and make a real mean', async () => {
    const { driver, farmer, trip, booking } = await confirmedLoad(server);
    const second = await bookShared(farmer, trip);
    const rate = ({ id }: { id: string }, stars: number, by = farmer) =>
      outcomeOf(by.post(`/bookings/${id}/rating`, { stars }));
    expect(booking.driver.rating).toBeNull();
    expect(await rate(booking, 5)).toBe('not_delivered');
    for (const load of [booking, second]) await advance(driver, load, 'delivered');
    expect(await rate(booking, 5, driver)).toBe('not_allowed');
    expect(await rate(booking, 6)).toBe('invalid_request');
    expect([await rate(booking, 5), await rate(booking, 1)]).toEqual(['ok', 'already_rated']);
    await rate(second, 4);
    expect((await reread(farmer, booking)).driver.rating).toEqual({ mean: 4.5, count: 2 });
  });
});
