import { distanceKm, EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '../geo/distance';
import type { ListedPlace } from '../wire/places';
import { looseKey, nameKey } from './fold';

const TWIN_KM = { market: 15, other: 3 };

/** A place is compared with many others, and folding its name is the slow part. */
const looseKeys = new WeakMap<ListedPlace, string>();

function looseKeyOf(place: ListedPlace): string {
  const key = looseKeys.get(place) ?? looseKey(nameKey(place.label));
  looseKeys.set(place, key);
  return key;
}

/** One place as two lists give it: much the same name at much the same point. */
export function areTwins(one: ListedPlace, other: ListedPlace): boolean {
  const isMarket = one.kind === 'market';
  const km = isMarket ? TWIN_KM.market : TWIN_KM.other;
  return (
    isMarket === (other.kind === 'market') &&
    // Most pairs end here, which spares them the trigonometry.
    Math.abs(one.lat - other.lat) * RADIANS_PER_DEGREE * EARTH_RADIUS_KM <= km &&
    distanceKm(one, other) <= km &&
    looseKeyOf(one) === looseKeyOf(other)
  );
}
