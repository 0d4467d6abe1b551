export interface LatLng {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance. */
export function distanceKm(from: LatLng, to: LatLng): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(sinLat ** 2 + cosLats * sinLng ** 2));
}

export function pathLengthKm(points: readonly LatLng[]): number {
  return points.reduce((km, point, index) => km + distanceKm(points[index - 1] ?? point, point), 0);
}

interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The smallest box that holds every point within `km` of the centre. */
export function boundsAround(centre: LatLng, km: number): Bounds {
  const angle = km / EARTH_RADIUS_KM;
  const lat = angle / RADIANS_PER_DEGREE;
  const lng =
    Math.asin(Math.sin(angle) / Math.cos(centre.lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return {
    south: centre.lat - lat,
    west: centre.lng - lng,
    north: centre.lat + lat,
    east: centre.lng + lng,
  };
}

/** Distances are shown to 0.1 km. */
export function roundKm(km: number): number {
  return Math.round(km * 10) / 10;
}
