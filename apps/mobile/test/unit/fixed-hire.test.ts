import { MINUTE_MS, VEHICLE_TYPES } from '@rural-cargo/shared';
import type { FixedRequest, RequestPreview } from '@rural-cargo/shared/wire';
import { describe, expect, test } from 'vitest';
import {
  directStateAt,
  mayBroadcast,
  needsOthers,
} from '../../src/components/offers/request-state';
import { typeChoice } from '../../src/components/offers/type-choice';
import { pickupTimeOf, withTimeAhead } from '../../src/components/request/pickup-time';
import { obstacleOf } from '../../src/components/request/reach';
import { areTwoPlaces } from '../../src/components/request/two-places';
import type { BookingView } from '../../src/offline/views';

const NOON = Date.parse('2027-01-06T12:00:00+05:30');
const inMinutes = (minutes: number) => new Date(NOON + minutes * MINUTE_MS).toISOString();

describe("a form's time, at noon on the 6th", () => {
  test.each([
    ['2027-01-07', '16:00', '2027-01-07', '16:00'],
    ['2027-01-06', '12:15', '2027-01-06', '12:15'],
    ['2027-01-06', '12:00', '2027-01-06', ''],
    ['2027-01-05', '16:00', '', ''],
    ['2027-01-05', '', '', ''],
    ['2027-01-06', '', '2027-01-06', ''],
    ['', '06:00', '', '06:00'],
    ['', '', '', ''],
  ])('"%s" "%s" comes back as "%s" "%s"', (date, time, keptDate, keptTime) => {
    const kept = withTimeAhead({ date, time, note: 'Gate 2' }, NOON);
    expect(kept).toMatchObject({ date: keptDate, time: keptTime, note: 'Gate 2' });
    expect('passedAt' in kept).toBe(time !== keptTime);
  });

  test("a booking's time is copied as India's", () => {
    expect(pickupTimeOf('2027-01-06T22:45:00Z')).toEqual({ date: '2027-01-07', time: '04:15' });
  });
});

test('a village, its market and an address there are different places', () => {
  const village = { label: 'Lasalgaon', lat: 20.1427, lng: 74.2395 };
  expect(areTwoPlaces(village, { ...village, marketId: 'lasalgaon' })).toBe(true);
  expect(areTwoPlaces(village, { ...village, label: 'Cold store, Lasalgaon' })).toBe(true);
  expect(areTwoPlaces(village, { ...village, lat: 19 })).toBe(true);
  expect(areTwoPlaces(village, { ...village, marketId: null })).toBe(false);
});

test.each([
  [0, 0, 0, 'nobody'],
  [2, 0, 0, 'tooSmall'],
  [2, 1, 0, 'notFree'],
  [2, 1, 1, null],
])('%i nearby, %i big enough and %i able: %s', (recipients, bigEnough, able, obstacle) => {
  const reach = { type: 'tempo', recipients, bigEnough, able, presetRange: null } as const;
  expect(obstacleOf(reach)).toBe(obstacle);
});

describe('the types that a request for a truck is sent to', () => {
  const able = (...counts: number[]): RequestPreview => ({
    roadKm: 60,
    types: VEHICLE_TYPES.map((type, index) => {
      return { type, recipients: 5, bigEnough: 5, able: counts[index], presetRange: null };
    }),
  });

  test('others are on offer, and added only when no truck can come', () => {
    expect(typeChoice(['truck'], able(1, 0, 1), null)).toEqual({
      own: ['truck'],
      others: ['tempo'],
      added: [],
    });
    expect(typeChoice(['truck'], able(1, 2, 0), null).added).toEqual(['tempo', 'mini-truck']);
  });

  test('her picks stand while those types can come', () => {
    expect(typeChoice(['truck'], able(1, 2, 0), []).added).toEqual([]);
    expect(typeChoice(['truck'], able(0, 2, 1), ['tempo', 'mini-truck']).added).toEqual([
      'mini-truck',
    ]);
  });

  test('none is listed when none can come, and all when nothing could be counted', () => {
    expect(typeChoice(['truck'], able(0, 0, 0), null)).toEqual({ own: [], others: [], added: [] });
    expect(typeChoice(['truck'], undefined, null)).toEqual({
      own: ['truck'],
      others: ['tempo', 'mini-truck'],
      added: [],
    });
  });
});

describe('a request sent at noon', () => {
  const quote = { id: 'quote', status: 'pending', expiresAt: inMinutes(120) };
  const direct = (state: string) => ({ direct: { state, answerBy: inMinutes(15) } });

  test.each([
    ['one driver is thinking', direct('waiting'), [], 14, ['waiting', false, false]],
    ['he is silent', direct('waiting'), [], 15, ['unanswered', true, true]],
    ['he declines', direct('declined'), [], 1, ['declined', true, true]],
    ['he quotes', direct('countered'), [quote], 1, ['countered', true, true]],
    ['his quote lapses', direct('countered'), [quote], 120, ['lapsed', true, true]],
    ['its time is over', direct('waiting'), [], 600, ['unanswered', false, true]],
    ['three drivers are thinking', {}, [], 14, [null, false, false]],
    ['they are silent', {}, [], 15, [null, true, true]],
    ['one of them quotes', {}, [quote], 15, [null, false, true]],
    ['all three decline', { declined: 3 }, [], 1, [null, true, false]],
    ['nobody was near', { asked: 0 }, [], 1, [null, true, false]],
  ])('%s', (_, fields, offers, minutes, expected) => {
    const times = { askAgainAt: inMinutes(15), expiresAt: inMinutes(600) };
    const request = { asked: 3, declined: 0, direct: null, ...times, ...fields } as FixedRequest;
    const view = { expectedStatus: 'requested', refusals: [] as unknown[], request, offers };
    const [booking, now] = [view as BookingView, NOON + minutes * MINUTE_MS];
    expect([
      directStateAt(booking, now),
      needsOthers(booking, request, now),
      mayBroadcast(booking, request, now),
    ]).toEqual(expected);
  });
});
