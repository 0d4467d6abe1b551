import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGrid, findRide, journeyBetween, packRoute, Surroundings } from '../../src/geo';
import { kmsAlong } from '../../src/geo/route';
import { beside, brutePasses, bruteRide, kmBetween, SAME_TIME_MS, type Point } from './brute-force';
import { placeAt, pointsIn, routes, spots } from './routes';

const MINUTE = 60_000;
const anyRoute = routes(pointsIn(6, 68, 38, 98), 600);
const longLeg = fc.tuple(pointsIn(6, 68, 38, 98), pointsIn(6, 68, 38, 98));
const rounded = (points: Point[]) =>
  points.map(({ lat, lng }) => ({ lat: +lat.toFixed(5), lng: +lng.toFixed(5) }));
const everyRoute = fc.oneof({ weight: 5, arbitrary: anyRoute }, longLeg.map(rounded));
const SEEDED = { seed: 7, numRuns: 4000 };

const ride = (route: Point[], pickup: Point, drop: Point, now = 0) =>
  findRide(packRoute(route), journeyBetween(pickup, drop), 0, now);

describe('against the brute force', () => {
  test('a route has the same passes', () => {
    fc.assert(
      fc.property(everyRoute, spots, fc.constantFrom(2, 10), (route, spot, km) => {
        const place = placeAt(route, spot);
        const passes = new Surroundings(place, km).passesOf(packRoute(route));
        const kms = kmsAlong(packRoute(route), passes);
        expect(passes.map(({ offKm }, index) => ({ alongKm: kms[index], offKm }))).toEqual(
          brutePasses(route, place, km).map(({ alongKm, offKm }) => ({
            alongKm: expect.closeTo(alongKm, 3),
            offKm: expect.closeTo(offKm, 6),
          })),
        );
      }),
      SEEDED,
    );
  });

  test('a journey has the same ride or the same refusal', () => {
    const outcomes = new Set<string>();
    fc.assert(
      fc.property(
        everyRoute,
        spots,
        spots,
        fc.integer({ min: -200, max: 600 }),
        (route, on, off, minutes) => {
          const [pickup, drop, now] = [
            placeAt(route, on),
            placeAt(route, off),
            minutes * MINUTE + 777,
          ];
          const expected = bruteRide(route, pickup, drop, 0, now);
          outcomes.add(typeof expected === 'string' ? expected : 'ride');
          expect(ride(route, pickup, drop, now)).toEqual(
            typeof expected === 'string'
              ? expected
              : {
                  ...expected,
                  pickupAt: expect.toSatisfy(
                    (at) => Math.abs(at - expected.pickupAt) <= SAME_TIME_MS,
                  ),
                },
          );
        },
      ),
      SEEDED,
    );
    expect([...outcomes].sort()).toEqual([
      'off_route',
      'ride',
      'vehicle_passed',
      'wrong_direction',
    ]);
  });

  test("a route's patches hold every place within reach of it, in the piece that passes", () => {
    const grids = [0.05, 0.1, 0.2].flatMap((degrees) =>
      [2, 10].map((km) => ({ km, grid: createGrid(degrees, km) })),
    );
    fc.assert(
      fc.property(
        everyRoute,
        fc.array(spots, { minLength: 10 }),
        fc.constantFrom(...grids),
        (route, many, { km, grid }) => {
          let missed = many
            .map((spot) => placeAt(route, { ...spot, leftKm: (spot.leftKm * km) / 10 }))
            .flatMap((place) =>
              brutePasses(route, place, km).map(({ alongKm }) => ({
                alongKm,
                cell: grid.cellOf(place),
                patch: grid.patchOf(place),
              })),
            );
          grid.cover(packRoute(route), (cell, patches, { fromKm, toKm }) => {
            missed = missed.filter(
              (pass) =>
                pass.cell !== cell ||
                (pass.patch & patches) === 0 ||
                pass.alongKm < fromKm - 0.001 ||
                pass.alongKm > toKm + 0.001,
            );
          });
          expect(missed).toEqual([]);
        },
      ),
      { ...SEEDED, numRuns: 1500 },
    );
  });
});

describe('on one road', () => {
  const [start, end] = [
    { lat: 20, lng: 74 },
    { lat: 20.5, lng: 74.8 },
  ];
  const lengthKm = kmBetween(start, end);
  const at = (km: number, leftKm = 0) => beside(start, end, km, leftKm);
  const after = (km: number) => expect.closeTo(km * 2 * MINUTE, -1);

  test('10.000 km is near enough and 10.001 km is not, beside the road and past its end', () => {
    expect(ride([start, end], at(30, 10), at(lengthKm + 10))).toEqual({
      pickupAt: after(30),
      pickupOffKm: 10,
      dropOffKm: 10,
    });
    expect(ride([start, end], at(30, 10.001), end)).toBe('off_route');
    expect(ride([start, end], start, at(lengthKm + 10.001))).toBe('off_route');
  });

  test('a long leg follows the great circle, far north of both its ends', () => {
    const [west, east] = [
      { lat: 30, lng: 70 },
      { lat: 30, lng: 96 },
    ];
    const middle = beside(west, east, kmBetween(west, east) / 2);
    expect(ride([west, east], middle, east)).toMatchObject({ pickupOffKm: 0 });
    expect(ride([west, east], { lat: 30, lng: 83 }, east)).toBe('off_route');
  });

  test('the drop may lie 2 km before the pickup and no more', () => {
    expect(ride([start, end], at(30, 5), at(28, -5))).toMatchObject({ pickupAt: after(30) });
    expect(ride([start, end], at(30, 5), at(27.999, -5))).toBe('wrong_direction');
  });

  test('many points, or a bend, do not make one pass into several', () => {
    const dense = rounded(Array.from({ length: 200 }, (_, n) => at(n / 4, n % 2 ? 0.2 : 0)));
    expect(ride(dense, at(30, 4), at(25))).toBe('wrong_direction');
  });

  test('the vehicle counts until 30 minutes after it passes', () => {
    expect(ride([start, end], start, end, 30 * MINUTE)).toMatchObject({ pickupAt: 0 });
    expect(ride([start, end], start, end, 30 * MINUTE + 1)).toBe('vehicle_passed');
  });

  test('there and back takes the first pass, and the second once that has gone by', () => {
    const route = [start, end, start];
    expect(ride(route, at(30), at(10))).toMatchObject({ pickupAt: after(30) });
    expect(ride(route, at(30), at(10), 91 * MINUTE)).toMatchObject({
      pickupAt: after(2 * lengthKm - 30),
    });
    expect(ride(route, at(30), at(50), 91 * MINUTE)).toBe('vehicle_passed');
  });

  test('a turn within 10 km of the drop still makes two passes', () => {
    expect(ride([start, end, start], end, at(lengthKm - 6))).toMatchObject({ dropOffKm: 0 });
  });

  test('a later pass through the village beats an earlier one far from it', () => {
    const route = rounded([start, at(60), at(60, 9), at(0, 9)]);
    expect(ride(route, at(30, 9), at(5, 9))).toMatchObject({ pickupOffKm: 0, dropOffKm: 0 });
  });
});
