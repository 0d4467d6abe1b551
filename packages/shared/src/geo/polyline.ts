import codec from '@mapbox/polyline';
import type { LatLng } from './distance';

export function encodePolyline(points: readonly LatLng[]): string {
  return codec.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string): LatLng[] {
  return codec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}
