import { LIMITS } from '@rural-cargo/shared';
import {
  decodePolyline,
  distanceKm,
  isInIndia,
  pathLengthKm,
  type LatLng,
} from '@rural-cargo/shared/geo';
import type { ViaSuggestions } from '@rural-cargo/shared/wire';
import { Refusal } from '../platform/errors';
import { bundledPlaces, type Settlement } from './bundled';

const MOST_SUGGESTIONS = 10;
const LEAST_GAP_KM = 8;
/** Roads bend: Sangamner makes the straight way from Nashik to Pune 13% longer. */
const MOST_DETOUR = 0.16;
/** The largest detour counts against a town as much as being this many times smaller. */
const DETOUR_WEIGHT = 8;
/** A town whose size is not known heads a taluka or has a market. */
const LEAST_THOUSANDS = 20;

interface Candidate {
  place: Settlement;
  leg: number;
  fromKm: number;
  merit: number;
}

function candidatesOn(leg: number, from: LatLng, to: LatLng): Candidate[] {
  const legKm = distanceKm(from, to);
  return bundledPlaces().towns.all.flatMap((place) => {
    const fromKm = distanceKm(from, place);
    if (fromKm >= legKm) return [];
    const toKm = distanceKm(place, to);
    const detour = ((fromKm + toKm) / legKm - 1) / MOST_DETOUR;
    if (detour > 1 || toKm > legKm) return [];
    const merit = Math.max(place.thousands, LEAST_THOUSANDS) / DETOUR_WEIGHT ** detour;
    return [{ place, leg, fromKm, merit }];
  });
}

/** Large towns that lie much on the way between each stop and the next, in travel order. */
export function townsAlong(encodedStops: string): ViaSuggestions['towns'] {
  const stops = decodePolyline(encodedStops);
  if (stops.length < 2 || stops.length > LIMITS.viaPlaces + 2 || !stops.every(isInIndia)) {
    throw new Refusal('invalid_route');
  }
  const candidates = stops
    .slice(1)
    .flatMap((to, leg) => candidatesOn(leg, stops[leg] ?? to, to))
    .sort((a, b) => b.merit - a.merit);
  const gapKm = Math.max(LEAST_GAP_KM, pathLengthKm(stops) / (1.5 * MOST_SUGGESTIONS));
  const chosen: Candidate[] = [];
  for (const candidate of candidates) {
    const taken = [...stops, ...chosen.map(({ place }) => place)];
    if (taken.every((other) => distanceKm(other, candidate.place) >= gapKm)) chosen.push(candidate);
    if (chosen.length === MOST_SUGGESTIONS) break;
  }
  return chosen.sort((a, b) => a.leg - b.leg || a.fromKm - b.fromKm).map(({ place }) => place);
}
