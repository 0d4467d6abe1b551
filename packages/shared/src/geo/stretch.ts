import { HALF_METRE_KM, type Surroundings } from './passes';
import { CM_PER_KM, POINT_SIZE, type PackedRoute } from './route';

function hasPointBetween(route: PackedRoute, startKm: number, endKm: number): boolean {
  for (let point = 0; point < route.length; point += POINT_SIZE) {
    const km = route[point + 2]! / CM_PER_KM;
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
  const starts = from.passesOf(route);
  const ends = starts.length > 0 ? to.passesOf(route) : [];
  let shortest = Infinity;
  for (const start of starts) {
    for (const end of ends) {
      const first = Math.min(start.alongKm, end.alongKm);
      const last = Math.max(start.alongKm, end.alongKm);
      if (last - first < shortest && hasPointBetween(route, first, last)) shortest = last - first;
    }
  }
  return shortest;
}
