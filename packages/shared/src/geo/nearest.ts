import { distanceKm, type LatLng } from './distance';

export function nearestFirst<Point extends LatLng>(
  points: readonly Point[],
  centre: LatLng,
  withinKm: number,
): Point[] {
  return points
    .map((point) => ({ point, km: distanceKm(centre, point) }))
    .filter(({ km }) => km <= withinKm)
    .sort((a, b) => a.km - b.km)
    .map(({ point }) => point);
}
