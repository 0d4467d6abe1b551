import { LIMITS } from '@rural-cargo/shared';
import {
  decodePolyline,
  encodePolyline,
  isInIndia,
  packRoute,
  routeKm,
  type LatLng,
  type PackedRoute,
} from '@rural-cargo/shared/geo';
import { Refusal } from '../platform/errors';

export interface RouteInput {
  origin: LatLng;
  via?: LatLng[];
  destination: LatLng;
  /** Wins over the places. */
  routePolyline?: string;
}

interface CheckedRoute {
  polyline: string;
  route: PackedRoute;
  lengthMetres: number;
}

/** Pairs of numbers of up to six signs each. The decoder itself makes points of any text. */
const POLYLINE = /^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^])+$/;

const invalid = (detail: string): Refusal => new Refusal('invalid_route', { detail });
const tooLong = (detail: string): Refusal => new Refusal('route_too_long', { detail });

export function checkRoute(input: RouteInput): CheckedRoute {
  const { origin, via = [], destination, routePolyline } = input;
  const polyline = routePolyline?.trim() || encodePolyline([origin, ...via, destination]);
  if (!POLYLINE.test(polyline)) {
    throw invalid('The polyline is cut short or is not in the encoded form.');
  }
  const points = decodePolyline(polyline);
  if (points.length > LIMITS.routePoints) {
    throw tooLong(`The route has ${points.length} points; the most is ${LIMITS.routePoints}.`);
  }
  const stray = points.find((point) => !isInIndia(point));
  if (stray) throw invalid(`The route's point ${stray.lat}, ${stray.lng} is outside India.`);

  const route = packRoute(points);
  const km = routeKm(route);
  if (km === 0) throw invalid('The route has no length: it never leaves its first point.');
  if (km > LIMITS.routeKm) {
    throw tooLong(`The route is ${Math.ceil(km)} km; the most is ${LIMITS.routeKm} km.`);
  }
  // Rounded up, so that no pickup falls after the arrival.
  return { polyline, route, lengthMetres: Math.ceil(km * 1000) };
}
