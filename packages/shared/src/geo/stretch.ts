import { HALF_METRE_KM, type Surroundings } from './passes';
import { kmsAlong, legKm, POINT_SIZE, type PackedRoute } from './route';

function hasPointBetween(route: PackedRoute, startKm: number, endKm: number): boolean {
  for (let leg = 0, km = 0; leg + POINT_SIZE < route.length; leg += POINT_SIZE) {
    km += legKm(route, leg);
    if (km > startKm + HALF_METRE_KM) return km < endKm - HALF_METRE_KM;
  }
  return false;
}

/**
 * The shortest way along a route between two places, in either direction, or Infinity. A stretch
 * with no point on it is a straight line, which says nothing about the road.
 */
export function shortestStretchKm(
  route: PackedRoute,
  from: Surroundings,
  to: Surroundings,
): number {
  const starts = kmsAlong(route, from.passesOf(route));
  const ends = starts.length > 0 ? kmsAlong(route, to.passesOf(route)) : [];
  let shortest = Infinity;
  for (const start of starts) {
    for (const end of ends) {
      const first = Math.min(start, end);
      const last = Math.max(start, end);
      if (last - first < shortest && hasPointBetween(route, first, last)) shortest = last - first;
    }
  }
  return shortest;
}
