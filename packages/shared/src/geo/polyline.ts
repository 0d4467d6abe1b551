import { decode, encode } from '@googlemaps/polyline-codec';
import type { LatLng } from './distance';

export function encodePolyline(points: readonly LatLng[]): string {
  return encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string): LatLng[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}
