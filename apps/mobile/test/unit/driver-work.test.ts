import { HOUR_MS, type BookingStatus } from '@rural-cargo/shared';
import { describe, expect, it } from 'vitest';
import { freeBookings, standingOf } from '../../src/components/driver/allowance';
import { nextLoad, stepForAll } from '../../src/components/driver/run-order';
import { dueToday, isUnderWay, mergeWork } from '../../src/components/driver/work';
import type { BookingView, TripView } from '../../src/offline/views';

const NOW = Date.parse('2027-01-06T10:00:00+05:30');
const inHours = (hours: number) => new Date(NOW + hours * HOUR_MS).toISOString();
const trip = (hours: number) => ({ id: `trip ${hours}`, departAt: inHours(hours) }) as TripView;
const job = (hours: number, fields: Partial<BookingView> = {}) =>
  ({
    id: `job ${hours}`,
    pickupAt: inHours(hours),
    hireType: 'fixed',
    expectedStatus: 'confirmed',
    ...fields,
  }) as BookingView;
const whole = <Item>(...items: Item[]) => ({ items, hasMore: false });
const ids = (records: { id: string }[]) => records.map(({ id }) => id);

describe("a driver's work", () => {
  it('interleaves trips and fixed jobs, and leaves shared loads to their trips', () => {
    const jobs = whole(job(2), job(3, { hireType: 'shared' }));
    const work = mergeWork('upcoming', whole(trip(1), trip(5)), jobs);
    expect(ids(work)).toEqual(['trip 1', 'job 2', 'trip 5']);
  });

  it('holds back what an unloaded page could come before', () => {
    const trips = { items: [trip(-1), trip(-5)], hasMore: true };
    const work = mergeWork('past', trips, whole(job(-2), job(-9)));
    expect(ids(work)).toEqual(['trip -1', 'job -2', 'trip -5']);
  });

  it("counts overdue work and early pickups as today's, up to midnight in India", () => {
    const jobs = whole(job(40, { expectedStatus: 'picked_up' }), job(41));
    const work = mergeWork('upcoming', whole(trip(-30), trip(13.9), trip(14)), jobs);
    expect(ids(dueToday(work, NOW))).toEqual(['trip -30', 'trip 13.9', 'job 40']);
  });

  it('shares the position from three hours before a pickup until the delivery', () => {
    expect(isUnderWay(job(3.1), NOW)).toBe(false);
    expect(isUnderWay(job(3), NOW)).toBe(true);
    expect(isUnderWay(job(9, { expectedStatus: 'arrived' }), NOW)).toBe(true);
    expect(isUnderWay(job(-1, { expectedStatus: 'delivered' }), NOW)).toBe(false);
  });
});

describe('a run sheet', () => {
  const loads = (...statuses: BookingStatus[]) =>
    statuses.map((expectedStatus, index) => ({ id: String(index), expectedStatus }));

  it('points to the first load that is furthest behind', () => {
    expect(nextLoad(loads('delivered', 'picked_up', 'confirmed', 'confirmed'))?.id).toBe('2');
    expect(nextLoad(loads('delivered', 'cancelled'))).toBeUndefined();
  });

  it('moves together only the loads at the stage before', () => {
    expect(stepForAll(loads('picked_up', 'confirmed', 'picked_up'))).toEqual({
      stage: 'in_transit',
      bookingIds: ['0', '2'],
    });
    expect(stepForAll(loads('in_transit', 'cancelled', 'in_transit'))).toEqual({
      stage: 'arrived',
      bookingIds: ['0', '2'],
    });
  });

  it('does not offer to arrive while a farmer still waits', () => {
    expect(stepForAll(loads('in_transit', 'in_transit', 'confirmed'))).toBeNull();
  });
});

describe('the allowance', () => {
  const allowance = (freeBookingsUsed: number, subscriptionUntil: string | null = null) => ({
    freeBookingsUsed,
    subscriptionUntil,
    requestedPlanId: null,
    blocked: false,
  });

  it('warns at 80 and at 95', () => {
    const standings = [79, 80, 94, 95].map((used) => standingOf(allowance(used), NOW));
    expect(standings).toEqual(['free', 'low', 'low', 'veryLow']);
  });

  it("does not warn through a plan's last day, nor count past the free bookings", () => {
    expect(standingOf(allowance(140, '2027-01-06'), NOW)).toBe('subscribed');
    expect(standingOf(allowance(96, '2027-01-05'), NOW)).toBe('veryLow');
    expect(freeBookings(allowance(140))).toEqual({ used: 100, free: 100 });
  });
});
