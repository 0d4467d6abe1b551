import fc from 'fast-check';
import { beside, kmBetween, type Point } from './brute-force';

const within = (least: number, most: number) =>
  fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((n) => least + ((most - least) * n) / 1e6);

const clamp = (value: number, least: number, most: number) =>
  Math.round(Math.min(most, Math.max(least, value)) * 1e5) / 1e5;

function stepped(from: Point, bearing: number, km: number) {
  const towards = { lat: from.lat + Math.cos(bearing), lng: from.lng + Math.sin(bearing) };
  return beside(from, towards, km);
}

export const inIndia = ({ lat, lng }: Point) => ({
  lat: clamp(lat, 6, 38),
  lng: clamp(lng, 68, 98),
});

const bearing = within(0, 2 * Math.PI);
const step = (longestKm: number) =>
  fc.record({
    turn: fc.oneof(within(-0.5, 0.5), bearing),
    km: fc.oneof(fc.constant(0), within(0.01, 2), within(2, 30), within(2, longestKm)),
  });

/** Winding routes with repeated points and long legs: one way, there and back, or in loops. */
export function routes(starts: fc.Arbitrary<Point>, longestLegKm: number) {
  const steps = fc.array(step(longestLegKm), { minLength: 1, maxLength: 12, size: 'max' });
  const shape = fc.constantFrom('one way', 'one way', 'there and back', 'loop', 'two loops');
  return fc
    .tuple(starts, bearing, steps, shape)
    .map(([start, heading, legs, kind]) => {
      const points = [inIndia(start)];
      for (const { turn, km } of legs)
        points.push(inIndia(stepped(points.at(-1)!, (heading += turn), km)));
      if (kind === 'there and back') return [...points, ...points.toReversed()];
      if (kind === 'loop') return [...points, points[0]!];
      return kind === 'two loops' ? [...points, ...points] : points;
    })
    .filter((points) => points.some((point) => kmBetween(point, points[0]!) > 0.1));
}

export const pointsIn = (south: number, west: number, north: number, east: number) =>
  fc.record({ lat: within(south, north), lng: within(west, east) });

/** A place on some leg of a route or beside it, often within metres of the 10 km edge. */
export const spots = fc.record({
  leg: within(0, 0.999),
  share: fc.oneof(within(0, 1), fc.constantFrom(0, 1), within(-0.2, 1.2)),
  leftKm: fc.oneof(within(-12, 12), within(-3, 3), fc.constantFrom(0, 10, -10, 10.002, -9.998)),
});

export function placeAt(route: Point[], spot: { leg: number; share: number; leftKm: number }) {
  const legs = route.slice(1).map((to, index) => ({ from: route[index]!, to }));
  const real = legs.filter(({ from, to }) => kmBetween(from, to) > 0);
  const { from, to } = real[Math.floor(spot.leg * real.length)]!;
  return beside(from, to, spot.share * kmBetween(from, to), spot.leftKm);
}
