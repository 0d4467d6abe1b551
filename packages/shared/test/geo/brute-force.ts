/**
 * The matching rule worked out a second way: vectors in space, every leg, no index. It takes
 * nothing from the product, not even its constants.
 */
export interface Point {
  lat: number;
  lng: number;
}

type Vector = [number, number, number];

const RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const plus = (a: Vector, b: Vector, times: number): Vector => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
const unit = (a: Vector) => plus([0, 0, 0], a, 1 / Math.hypot(...a));
const arcKm = (a: Vector, b: Vector) =>
  RADIUS_KM * Math.atan2(Math.hypot(...cross(a, b)), dot(a, b));
const headingFrom = (a: Vector, b: Vector) => unit(cross(cross(a, plus(b, a, -1)), a));
const turned = (a: Vector, heading: Vector, km: number) =>
  plus(plus([0, 0, 0], a, Math.cos(km / RADIUS_KM)), heading, Math.sin(km / RADIUS_KM));

function toVector({ lat, lng }: Point): Vector {
  const flat = Math.cos(lat * RADIANS);
  return [flat * Math.cos(lng * RADIANS), flat * Math.sin(lng * RADIANS), Math.sin(lat * RADIANS)];
}

const toPoint = ([x, y, z]: Vector): Point => ({
  lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
  lng: Math.atan2(y, x) / RADIANS,
});

export const kmBetween = (a: Point, b: Point) => arcKm(toVector(a), toVector(b));

/** So many km from one point towards another, and then so many square to the left. */
export function beside(from: Point, towards: Point, aheadKm: number, leftKm = 0) {
  const start = toVector(from);
  const heading = headingFrom(start, toVector(towards));
  return toPoint(turned(turned(start, heading, aheadKm), cross(start, heading), leftKm));
}

/** The distance from the place at each point of the route, and at each dip between two points. */
function profile(route: Point[], place: Point) {
  const target = toVector(place);
  const points = route.map(toVector);
  const samples = [{ alongKm: 0, offKm: arcKm(points[0]!, target) }];
  let alongKm = 0;
  for (const [index, to] of points.slice(1).entries()) {
    const from = points[index]!;
    const legKm = arcKm(from, to);
    if (legKm === 0) continue;
    const heading = headingFrom(from, to);
    const footKm = RADIUS_KM * Math.atan2(dot(target, heading), dot(target, from));
    if (footKm > 0 && footKm < legKm) {
      samples.push({
        alongKm: alongKm + footKm,
        offKm: arcKm(turned(from, heading, footKm), target),
      });
    }
    alongKm += legKm;
    samples.push({ alongKm, offKm: arcKm(to, target) });
  }
  return samples;
}

/** A pass is the first nearest point of the stretch round it that stays close. */
export function brutePasses(route: Point[], place: Point, withinKm = 10) {
  const samples = profile(route, place);
  const limit = withinKm + 0.0005;
  return samples.filter(({ offKm }, index) => {
    if (offKm > limit) return false;
    const staysClose = (at: number) =>
      (samples[at]?.offKm ?? Infinity) <= Math.min(limit, offKm + 0.5);
    for (let at = index - 1; staysClose(at); at--)
      if (samples[at]!.offKm <= offKm + 1e-9) return false;
    for (let at = index + 1; staysClose(at); at++)
      if (samples[at]!.offKm < offKm - 1e-9) return false;
    return true;
  });
}

export function bruteRide(
  route: Point[],
  pickup: Point,
  drop: Point,
  departAt: number,
  now: number,
) {
  const tenths = (km: number) => Math.round(km * 10) / 10;
  const drops = brutePasses(route, drop);
  const pairs = brutePasses(route, pickup).flatMap((on) => drops.map((off) => ({ on, off })));
  if (pairs.length === 0) return 'off_route';
  const onward = pairs.filter(({ on, off }) => on.alongKm - off.alongKm <= 2.0005);
  if (onward.length === 0) return 'wrong_direction';
  const [best] = onward
    .map(({ on, off }) => ({
      pickupAt: departAt + Math.round(on.alongKm * 120_000),
      pickupOffKm: tenths(on.offKm),
      dropOffKm: tenths(off.offKm),
    }))
    .filter(({ pickupAt }) => now - pickupAt <= 30 * 60_000)
    .sort(
      (a, b) =>
        a.pickupOffKm - b.pickupOffKm || a.pickupAt - b.pickupAt || a.dropOffKm - b.dropOffKm,
    );
  return best ?? 'vehicle_passed';
}

/** The vehicle covers a metre in this time. */
export const SAME_TIME_MS = 120;
