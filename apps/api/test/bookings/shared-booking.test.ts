import { HOUR_MS, MINUTE_MS } from '@rural-cargo/shared';
import { describe, expect, it } from 'vitest';
import { outcomeOf } from '../support/client';
import { cancel, newDistrict, northOf, reread } from '../support/district';
import { serverForFile } from '../support/file-server';
import { advance, bookShared, onions, publishTrip, sharedBooking } from '../support/fixtures';

const server = await serverForFile();

async function tripOnOffer(fields = {}) {
  const { farm, market, farmer, driver: newDriver } = await newDistrict(server);
  const driver = await newDriver();
  const trip = await publishTrip(server, driver, { origin: farm, destination: market, ...fields });
  const book = (change = {}) => farmer.post('/bookings', { ...sharedBooking(trip), ...change });
  return {
    farm,
    market,
    farmer,
    driver,
    trip,
    book,
    tripNow: () => driver.get(`/trips/${trip.id}`),
  };
}

describe('booking shared space', () => {
  it('confirms at once, with the kg taken, a proforma and both numbers', async () => {
    const { farmer, driver, book, tripNow } = await tripOnOffer();
    const booking = await book();
    expect(booking).toMatchObject({
      status: 'confirmed',
      fareEstimate: 200,
      driver: { phone: driver.phone },
      events: [{ stage: 'confirmed' }],
      invoices: [{ kind: 'proforma', total: 200 }],
    });
    expect((await reread(driver, booking)).customer.phone).toBe(farmer.phone);
    expect(await tripNow()).toMatchObject({ bookedKg: 100, freeKg: 400, status: 'open' });
  });

  it('adds weights exactly and rounds the fare once', async () => {
    const { book } = await tripOnOffer({ ratePerKg: 1.15 });
    const items = [0.1, 0.2, 0.1].flatMap(onions);
    expect(await book({ items })).toMatchObject({ weightKg: 0.4, fareEstimate: 0.46 });
  });

  it('times the pickup by its distance along the route at 30 km/h', async () => {
    const { farm, trip, book } = await tripOnOffer();
    const { pickupAt } = await book({ pickup: northOf(farm, 15) });
    expect((Date.parse(pickupAt) - Date.parse(trip.departAt)) / MINUTE_MS).toBeCloseTo(30, 0);
  });

  it('is full at the last kg, and open again after a cancellation', async () => {
    const { farmer, trip, tripNow } = await tripOnOffer();
    await expect(bookShared(farmer, trip, 500.1)).rejects.toMatchObject({
      problem: { code: 'capacity_exceeded', params: { freeKg: 500 } },
    });
    const booking = await bookShared(farmer, trip, 500);
    expect((await tripNow()).status).toBe('full');
    await cancel(farmer, booking);
    await cancel(farmer, booking);
    expect(await tripNow()).toMatchObject({ status: 'open', freeKg: 500 });
  });

  it('checks the whole match again, and a refusal leaves nothing behind', async () => {
    const { farm, market, farmer, book, tripNow } = await tripOnOffer();
    expect(await outcomeOf(book({ pickup: northOf(farm, -10.1) }))).toBe('off_route');
    expect(await outcomeOf(book({ drop: northOf(market, 10.1) }))).toBe('off_route');
    expect(await outcomeOf(book({ pickup: market, drop: farm }))).toBe('wrong_direction');
    expect(await outcomeOf(book({ expectedAmount: 199 }))).toBe('price_changed');
    expect((await farmer.get('/bookings')).items).toEqual([]);
    expect((await tripNow()).bookedKg).toBe(0);
    expect(await outcomeOf(book({ pickup: northOf(farm, -9.9), expectedAmount: 200 }))).toBe('ok');
  });

  it('stays open after the first pickup, until 30 minutes after the vehicle should have passed', async () => {
    const { farm, driver, trip, book } = await tripOnOffer();
    await advance(driver, await book(), 'picked_up');
    server.clock.set(trip.departAt);
    server.clock.advance(30 * MINUTE_MS);
    expect(await outcomeOf(book())).toBe('ok');
    server.clock.advance(MINUTE_MS);
    expect(await outcomeOf(book())).toBe('vehicle_passed');
    expect(await outcomeOf(book({ pickup: northOf(farm, 30) }))).toBe('ok');
    server.clock.advance(2 * HOUR_MS);
    expect(await outcomeOf(book({ pickup: northOf(farm, 30) }))).toBe('trip_closed');
  });

  it('counts a name as a reader sees it, and holds the limits of an item', async () => {
    const { book } = await tripOnOffer();
    const withItem = (change: object) =>
      outcomeOf(book({ items: [{ ...onions(1)[0], ...change }] }));
    expect(await withItem({ name: 'कां'.repeat(40) })).toBe('ok');
    const wrong = [
      { name: 'a'.repeat(41) },
      { name: ' ' },
      { quantity: 0 },
      { weightKg: 0.09 },
      { weightKg: 20_001 },
    ];
    for (const change of wrong) expect(await withItem(change)).toBe('invalid_request');
    expect(await outcomeOf(book({ items: [] }))).toBe('invalid_request');
  });
});

describe('ending a booking before its delivery', () => {
  it('lets the driver release it with a reason, and tells the customer', async () => {
    const { farmer, driver, book, tripNow } = await tripOnOffer();
    const booking = await book();
    const release = `/bookings/${booking.id}/release`;
    expect(await outcomeOf(farmer.post(release, { reason: 'other' }))).toBe('not_allowed');
    expect(await outcomeOf(cancel(driver, booking))).toBe('not_allowed');
    await driver.post(release, { reason: 'no_show' });
    expect(await reread(farmer, booking)).toMatchObject({
      status: 'cancelled',
      cancellation: { by: 'driver', reason: 'no_show' },
    });
    expect((await tripNow()).freeKg).toBe(500);
    await expect
      .poll(() => server.sentSms)
      .toContainEqual(expect.objectContaining({ to: farmer.phone, template: 'released.en' }));
  });

  it('is refused after the pickup, and the pickup after it', async () => {
    const { farmer, driver, book } = await tripOnOffer();
    const [aboard, cancelled] = [await book(), await book()];
    await advance(driver, aboard, 'picked_up');
    expect(await outcomeOf(cancel(farmer, aboard))).toBe('already_picked_up');
    const release = driver.post(`/bookings/${aboard.id}/release`, { reason: 'other' });
    expect(await outcomeOf(release)).toBe('already_picked_up');
    await cancel(farmer, cancelled);
    expect(await outcomeOf(advance(driver, cancelled, 'picked_up'))).toBe('booking_ended');
  });

  it('moves it from the upcoming list to the past one', async () => {
    const { farmer, book } = await tripOnOffer();
    const [kept, cancelled] = [await book(), await book()];
    await cancel(farmer, cancelled);
    const listed = async (query: object) => (await farmer.get('/bookings', { ...query })).items;
    expect(await listed({ when: 'upcoming' })).toMatchObject([{ id: kept.id }]);
    expect(await listed({ when: 'past' })).toMatchObject([{ id: cancelled.id }]);
    expect(await listed({ hireType: 'fixed' })).toEqual([]);
  });
});
