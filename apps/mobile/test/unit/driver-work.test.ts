import { HOUR_MS, type BookingStatus } from '@rural-cargo/shared';
import type { Place } from '@rural-cargo/shared/wire';
import { describe, expect, it } from 'vitest';
import { freeBookings, standingOf } from '../../src/components/driver/allowance';
import { hasPickups, jointStep, nextLoad } from '../../src/components/driver/run-order';
import { dueToday, isForLaterDay, isUnderWay, mergeWork } from '../../src/components/driver/work';
import type { BookingView, TripView } from '../../src/offline/views';

const NOW = Date.parse('2027-01-06T10:00:00+05:30');
const inHours = (hours: number) => new Date(NOW + hours * HOUR_MS).toISOString();
const trip = (hours: number) => ({ id: `trip ${hours}`, departAt: inHours(hours) }) as TripView;
const job = (hours: number, fields: Partial<BookingView> = {}) =>
  ({
    id: `job ${hours}`,
    pickupAt: inHours(hours),
    tripId: null,
    expectedStatus: 'confirmed',
    ...fields,
  }) as BookingView;
const whole = <Item>(...items: Item[]) => ({ items, hasMore: false });
const ids = (records: { id: string }[]) => records.map(({ id }) => id);

describe("a driver's work", () => {
  it('interleaves trips and fixed jobs, and leaves shared loads to their trips', () => {
    const jobs = whole(job(2), job(3, { tripId: 'trip 1' }));
    const work = mergeWork('upcoming', whole(trip(1), trip(5)), jobs);
    expect(ids(work)).toEqual(['trip 1', 'job 2', 'trip 5']);
  });

  it("lists by itself a load whose trip is another driver's", () => {
    const jobs = whole(job(-2, { tripId: 'not his' }), job(-4, { tripId: 'trip -5' }));
    expect(ids(mergeWork('past', whole(trip(-5)), jobs))).toEqual(['job -2', 'trip -5']);
  });

  it('shows the trip whose loads fill the first page of history', () => {
    const jobs = { items: [job(-4, { tripId: 'trip -5' })], hasMore: true };
    expect(ids(mergeWork('past', whole(trip(-5), trip(-30)), jobs))).toEqual(['trip -5']);
  });

  it('calls a pickup early if it is for another day, but not just past midnight', () => {
    expect(isForLaterDay(job(13.9), NOW)).toBe(false);
    expect(isForLaterDay(job(20), NOW)).toBe(true);
    expect(isForLaterDay(job(14.5), NOW + 13 * HOUR_MS)).toBe(false);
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
  const NASHIK = { label: 'Nashik', lat: 20, lng: 73.8 };
  const loads = (...statuses: BookingStatus[]) =>
    statuses.map((expectedStatus, index) => ({ id: String(index), expectedStatus, drop: NASHIK }));
  const step = (sheet: Parameters<typeof jointStep>[0]) => {
    const joint = jointStep(sheet);
    return joint && [joint.stage, ...joint.groups.map((group) => ids(group.loads))];
  };
  const boundFor = (expectedStatus: BookingStatus, ...drops: Place[]) =>
    drops.map((drop, index) => ({ id: String(index), expectedStatus, drop }));

  it('points to the first load that is furthest behind', () => {
    expect(nextLoad(loads('delivered', 'picked_up', 'confirmed', 'confirmed'))?.id).toBe('2');
    expect(nextLoad(loads('delivered', 'cancelled'))).toBeUndefined();
  });

  it('points to a load that is at its drop before those that go further', () => {
    expect(nextLoad(loads('in_transit', 'arrived'))?.id).toBe('1');
  });

  it('moves together only the loads at the stage before', () => {
    expect(step(loads('picked_up', 'confirmed', 'picked_up'))).toEqual(['in_transit', ['0', '2']]);
    expect(step(loads('in_transit', 'cancelled', 'in_transit'))).toEqual(['arrived', ['0', '2']]);
  });

  it('sets off with every load, but arrives at one drop at a time', () => {
    const ozar = { label: 'Ozar', lat: 20.1, lng: 73.9 };
    const market = { ...NASHIK, label: 'Nashik APMC', marketId: 'nashik' };
    const drops = [NASHIK, ozar, NASHIK, market];
    expect(step(boundFor('picked_up', ...drops))).toEqual(['in_transit', ['0', '1', '2', '3']]);
    expect(step(boundFor('in_transit', ...drops))).toEqual(['arrived', ['0', '2'], ['1'], ['3']]);
    expect(step(boundFor('in_transit', NASHIK, ozar, market))).toBeNull();
  });

  it('does not offer to arrive while a farmer still waits', () => {
    expect(step(loads('in_transit', 'in_transit', 'confirmed'))).toBeNull();
  });

  it('counts a delivered load as a pickup, and a cancelled one not', () => {
    expect(hasPickups(loads('confirmed', 'delivered'))).toBe(true);
    expect(hasPickups(loads('confirmed', 'cancelled'))).toBe(false);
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
