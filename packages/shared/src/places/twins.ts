import { distanceKm } from '../geo/distance';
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
  return (
    (one.kind === 'market') === (other.kind === 'market') &&
    distanceKm(one, other) <= (one.kind === 'market' ? TWIN_KM.market : TWIN_KM.other) &&
    looseKeyOf(one) === looseKeyOf(other)
  );
}
