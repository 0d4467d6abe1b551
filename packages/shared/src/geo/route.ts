import { distanceKm, EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type LatLng } from './distance';
import { cosine } from './series';

/**
 * A route packed for matching: each point's latitude and longitude, in a polyline's own units. A
 * point is known by its position, and so is the leg that starts at it, which is a great-circle arc.
 */
export type PackedRoute = Int32Array;

export const POINT_SIZE = 2;
export const UNITS_PER_DEGREE = 1e5;
export const RADIANS_PER_UNIT = RADIANS_PER_DEGREE / UNITS_PER_DEGREE;

/** Within this span a leg is flat to a millimetre. */
const FLAT_SPAN = 0.06 * UNITS_PER_DEGREE;

export function packRoute(points: readonly LatLng[]): PackedRoute {
  const route = new Int32Array(points.length * POINT_SIZE);
  points.forEach(({ lat, lng }, index) => {
    route[index * POINT_SIZE] = Math.round(lat * UNITS_PER_DEGREE);
    route[index * POINT_SIZE + 1] = Math.round(lng * UNITS_PER_DEGREE);
  });
  return route;
}

function pointOf(route: PackedRoute, point: number): LatLng {
  return { lat: route[point]! / UNITS_PER_DEGREE, lng: route[point + 1]! / UNITS_PER_DEGREE };
}

export function legKm(route: PackedRoute, leg: number): number {
  const latSpan = route[leg + POINT_SIZE]! - route[leg]!;
  const lngSpan = route[leg + POINT_SIZE + 1]! - route[leg + 1]!;
  if (Math.abs(latSpan) > FLAT_SPAN || Math.abs(lngSpan) > FLAT_SPAN) {
    return distanceKm(pointOf(route, leg), pointOf(route, leg + POINT_SIZE));
  }
  const eastward = lngSpan * cosine((route[leg]! + latSpan / 2) * RADIANS_PER_UNIT);
  return Math.sqrt(latSpan * latSpan + eastward * eastward) * RADIANS_PER_UNIT * EARTH_RADIUS_KM;
}

/** So far into one of a route's legs. */
export interface Position {
  leg: number;
  intoLegKm: number;
}

const START: Position = { leg: 0, intoLegKm: 0 };

/** Along the route, to a position on the same leg or a later one. Counting stops beyond `mostKm`. */
export function kmBetween(
  route: PackedRoute,
  from: Position,
  to: Position,
  mostKm = Infinity,
): number {
  let km = to.intoLegKm - from.intoLegKm;
  for (let leg = from.leg; leg < to.leg && km <= mostKm; leg += POINT_SIZE) km += legKm(route, leg);
  return km;
}

/** How far each position lies from the start. They must be in travel order. */
export function kmsAlong(route: PackedRoute, positions: Position[]): number[] {
  let km = 0;
  return positions.map((at, index) => (km += kmBetween(route, positions[index - 1] ?? START, at)));
}

export function routeKm(route: PackedRoute): number {
  return kmBetween(route, START, { leg: route.length - POINT_SIZE, intoLegKm: 0 });
}

/** North of the equator an arc bows north of its ends, by less than this many units. */
export function northwardBow(lngSpan: number): number {
  return (lngSpan * lngSpan * RADIANS_PER_UNIT) / 8;
}
