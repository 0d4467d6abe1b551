import codec from '@mapbox/polyline';
import type { LatLng } from './distance';
import { packRoute, type PackedRoute } from './route';

export function encodePolyline(points: readonly LatLng[]): string {
  return codec.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string): LatLng[] {
  return codec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

export function packPolyline(polyline: string): PackedRoute {
  return packRoute(decodePolyline(polyline));
}
