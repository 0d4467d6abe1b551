import {
  decodePolyline,
  distanceKm,
  encodePolyline,
  pathLengthKm,
  type LatLng,
} from '@rural-cargo/shared/geo';
import { describe, expect, test } from 'vitest';
import { transact } from '../../src/platform/context';
import { polylineOf, roadDistanceKm, storeRoute } from '../../src/roads/roads.service';
import type { RouteInput } from '../../src/roads/route-input';
import { serverForFile } from '../support/file-server';
import { LASALGAON, NASHIK, OZAR } from '../support/fixtures';
import { addRoute } from './rows';

const { ctx } = await serverForFile();
const store = (input: Partial<RouteInput>) =>
  transact(ctx, (tx) => storeRoute(tx, { origin: LASALGAON, destination: NASHIK, ...input }));
const at = (lat: number, lng: number) => ({ lat, lng });
const zigzag = (count: number, step: number) =>
  encodePolyline(Array.from({ length: count }, (_, index) => at(20 + (index % 2) * step, 75)));

describe('storing a route', () => {
  test('runs through the via-places, and equal routes share a row', async () => {
    const [first, second] = await Promise.all([store({ via: [OZAR] }), store({ via: [OZAR] })]);
    const points = [LASALGAON, OZAR, NASHIK].map(({ lat, lng }) => at(lat, lng));
    expect(second).toEqual(first);
    expect(first.lengthKm).toBeCloseTo(pathLengthKm(points), 2);
    expect(decodePolyline(await polylineOf(ctx, first.id))).toEqual(points);
    expect((await store({})).id).not.toBe(first.id);
  });

  test('a polyline wins over the places, pasted with a line end too', async () => {
    const polyline = encodePolyline([NASHIK, OZAR]);
    const { id } = await store({ routePolyline: `${polyline}\n` });
    expect(await polylineOf(ctx, id)).toBe(polyline);
  });

  test('takes 5,000 points', async () => {
    expect((await store({ routePolyline: zigzag(5000, 0.001) })).lengthKm).toBeCloseTo(555.9, 1);
  });

  test.each([
    ['cut short', encodePolyline([NASHIK, OZAR]).slice(0, -1), 'invalid_route', /cut short/],
    ['plain text', 'नाशिक to Pune', 'invalid_route', /encoded form/],
    ['endless number', '~'.repeat(250_000), 'invalid_route', /encoded form/],
    ['a number that overflows', `${'~'.repeat(204)}^?`, 'invalid_route', /encoded form/],
    ['swapped', encodePolyline([NASHIK, at(73.8, 18.5)]), 'invalid_route', /73.8, 18.5 is outside/],
    ['one point', encodePolyline([NASHIK]), 'invalid_route', /no length/],
    ['one point twice', encodePolyline([NASHIK, NASHIK]), 'invalid_route', /no length/],
    ['5,001 points', zigzag(5001, 0.001), 'route_too_long', /5001 points/],
    ['a body full of points', '?'.repeat(260_000), 'route_too_long', /130000 points/],
    ['over 4,000 km', zigzag(5, 9), 'route_too_long', /4004 km/],
  ])('refuses: %s', async (_name, routePolyline, code, detail) => {
    await expect(store({ routePolyline })).rejects.toMatchObject({
      problem: { code, detail: expect.stringMatching(detail) },
    });
  });
});

describe('road distance', () => {
  let lat = 21;
  /** Two places 100 km apart where no other test has a route, and a way between them. */
  function newPair() {
    const [from, to] = [at((lat += 1), 78), at(lat, 79)];
    return {
      from,
      to,
      km: distanceKm(from, to),
      bowed: (by: number) => [from, at(from.lat + by, 78.5), to],
    };
  }
  const roadKm = (from: LatLng, to: LatLng) => transact(ctx, (tx) => roadDistanceKm(tx, from, to));

  test('is 1.25 times the straight line until a route has a point between the ends', async () => {
    const { from, to, km } = newPair();
    await addRoute(ctx, [from, to]);
    await addRoute(ctx, [from, from, to, to]);
    await addRoute(ctx, [at(from.lat + 0.2, 77.5), from, to]);
    expect(await roadKm(from, to)).toBeCloseTo(1.25 * km, 1);
    expect(await roadKm(from, from)).toBe(0);
  });

  test('follows the shortest route, either way, within 1.1 to 1.5 times', async () => {
    const { from, to, km, bowed } = newPair();
    for (const [by, expected] of [
      [0.9, 1.5 * km],
      [0.4, pathLengthKm(bowed(0.4))],
      [0.3, pathLengthKm(bowed(0.3))],
      [0.35, pathLengthKm(bowed(0.3))],
      [0.01, 1.1 * km],
    ] as const) {
      await addRoute(ctx, bowed(by));
      expect(await roadKm(from, to)).toBeCloseTo(expected, 1);
      expect(await roadKm(to, from)).toBeCloseTo(expected, 1);
    }
  });

  test('takes only the stretch between the ends, which must be within 2 km of it', async () => {
    const { from, to, bowed } = newPair();
    await addRoute(ctx, [at(from.lat + 0.3, 77.5), ...bowed(0.4), at(from.lat + 0.3, 79.5)]);
    const [near, far] = [at(to.lat - 0.0179, 79), at(to.lat - 0.0181, 79)];
    expect(await roadKm(from, near)).toBeCloseTo(pathLengthKm(bowed(0.4)), 1);
    expect(await roadKm(from, far)).toBeCloseTo(1.25 * distanceKm(from, far), 1);
  });
});
