import { distanceKm, RADIANS_PER_DEGREE, type LatLng } from './distance';

/**
 * A route packed for matching, three integers a point: latitude and longitude in a polyline's own
 * units, and centimetres from the start. A leg between two points is a great-circle arc.
 */
export type PackedRoute = Int32Array;

export const POINT_SIZE = 3;
export const UNITS_PER_DEGREE = 1e5;
export const RADIANS_PER_UNIT = RADIANS_PER_DEGREE / UNITS_PER_DEGREE;
export const CM_PER_KM = 1e5;

export function packRoute(points: readonly LatLng[]): PackedRoute {
  const route = new Int32Array(points.length * POINT_SIZE);
  let km = 0;
  points.forEach((point, index) => {
    if (index > 0) km += distanceKm(points[index - 1]!, point);
    route[index * POINT_SIZE] = Math.round(point.lat * UNITS_PER_DEGREE);
    route[index * POINT_SIZE + 1] = Math.round(point.lng * UNITS_PER_DEGREE);
    route[index * POINT_SIZE + 2] = Math.round(km * CM_PER_KM);
  });
  return route;
}

/** North of the equator an arc bows north of its ends, by less than this many units. */
export function northwardBow(lngSpan: number): number {
  return (lngSpan * lngSpan * RADIANS_PER_UNIT) / 8;
}
