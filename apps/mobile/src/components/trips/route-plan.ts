import { MINUTE_MS, travelMs } from '@rural-cargo/shared';
import { distanceKm, type LatLng } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';

/** Past this, a straight line strays so far from the road that farmers along it are missed. */
const LONG_LEG_KM = 50;

const ROUGH_MS = 5 * MINUTE_MS;

export interface Route {
  origin: Place;
  via: Place[];
  destination: Place;
}

/** A route in a form, whose ends may not be chosen yet. */
export interface RouteDraft {
  origin: Place | null;
  via: Place[];
  destination: Place | null;
}

interface Leg<Stop> {
  from: Stop;
  to: Stop;
  km: number;
}

/** Empty until both ends are chosen. */
export function stopsOf({ origin, via, destination }: RouteDraft): Place[] {
  return origin && destination ? [origin, ...via, destination] : [];
}

export function reversed({ origin, via, destination }: RouteDraft): RouteDraft {
  return { origin: destination, via: [...via].reverse(), destination: origin };
}

/** Rounded up, so that an estimate does not look exact. */
export function roughTravelMs(km: number): number {
  return Math.ceil(travelMs(km) / ROUGH_MS) * ROUGH_MS;
}

function legsOf<Stop extends LatLng>(stops: readonly Stop[]): Leg<Stop>[] {
  return stops.flatMap((to, index) => {
    const from = stops[index - 1];
    return from ? [{ from, to, km: distanceKm(from, to) }] : [];
  });
}

/** The leg into which a place fits with the least detour. */
export function bestLeg(stops: readonly LatLng[], place: LatLng): number {
  const detours = legsOf(stops).map(
    ({ from, to, km }) => distanceKm(from, place) + distanceKm(place, to) - km,
  );
  return detours.indexOf(Math.min(...detours));
}

export function withVia(via: readonly Place[], place: Place, leg: number): Place[] {
  return [...via.slice(0, leg), place, ...via.slice(leg)];
}

/** The longest leg, if it is long enough to need a via-place. */
export function longLeg(stops: readonly Place[]): Leg<Place> | undefined {
  return legsOf(stops)
    .filter(({ km }) => km > LONG_LEG_KM)
    .sort((a, b) => b.km - a.km)[0];
}

/** The first of each set of records that stop at the same places. */
export function distinctRoutes<Item extends Route>(items: readonly Item[]): Item[] {
  const keys = items.map((item) =>
    stopsOf(item)
      .map(({ lat, lng }) => [lat, lng])
      .join(),
  );
  return items.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}
