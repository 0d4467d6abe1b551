import { SERVICE_AREA } from '../limits';
import type { LatLng } from './distance';

export function isInIndia({ lat, lng }: LatLng): boolean {
  const { minLat, maxLat, minLng, maxLng } = SERVICE_AREA;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}
