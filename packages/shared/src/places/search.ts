import { distanceKm, type LatLng } from '../geo/distance';
import type { ListedPlace, PlaceKind } from '../wire/places';
import { keyOf, looseKey, nameKey, wordsOf } from './fold';
import { shelfOf, type IndexedName, type PlaceIndex } from './place-index';
import type { PlaceQuery, Reading } from './query';

interface SearchOptions {
  near: LatLng | null;
  limit: number;
  marketsFirst?: boolean;
}

// A cost of 1 weighs as much as being twice as far away.
const KIND_COST: Record<PlaceKind, number> = { city: 0, town: 1, market: 1.1, village: 1.5 };
const COST = {
  otherSpelling: 0.5,
  laterWords: 0.4,
  tail: 2,
  loose: 7,
  mostForPrefix: 7,
  ignoredWords: 1,
  wanted: -4,
};
const TWIN_KM = { market: 15, other: 3 };

/** The more is typed, the surer it is that a name that goes on is not the one meant. */
function nameCost(name: IndexedName<ListedPlace>, reading: Reading): number | null {
  const tail = name.isTail ? COST.tail : 0;
  const spelt = name.spelling.startsWith(reading.spelling);
  if (name.key === reading.key) {
    return tail + (name.spelling === reading.spelling ? 0 : COST.otherSpelling);
  }
  if (reading.loose !== null && name.firstWordKey === reading.key) return tail + COST.laterWords;
  if (spelt || name.key.startsWith(reading.key)) {
    const goesOn = Math.min(reading.key.length, COST.mostForPrefix);
    return tail + goesOn + (spelt ? 0 : 2 * COST.otherSpelling);
  }
  return !name.isTail && name.loose === reading.loose ? COST.loose : null;
}

/** Areas come from the place lists, so there are only some thousands. */
const keysByArea = new Map<string, string[]>();

/** The key of each word of a place's taluka and district. */
export function areaKeys(area: string): string[] {
  const keys = keysByArea.get(area) ?? wordsOf(area).map((word) => keyOf([word]));
  keysByArea.set(area, keys);
  return keys;
}

function contextCost(place: ListedPlace, reading: Reading, isWhole: boolean): number | null {
  const { areaKey } = reading;
  if (areaKey) {
    if (!areaKeys(place.area).some((key) => key.startsWith(areaKey))) return null;
    // A letter or two more likely start the name's next word than its district.
    return areaKey.length > 2 ? 0 : 2 * COST.loose;
  }
  if (reading.wantsMarket && place.kind === 'market') return COST.wanted;
  return isWhole ? 0 : COST.ignoredWords;
}

function matchesIn<Entry extends ListedPlace>(
  index: PlaceIndex<Entry>,
  { pin, readings }: PlaceQuery,
): Map<Entry, number> {
  const costs = new Map<Entry, number>();
  readings.forEach((reading, order) => {
    for (const name of index.shelves.get(shelfOf(reading.key)) ?? []) {
      const ofName = nameCost(name, reading);
      const ofContext = ofName === null ? null : contextCost(name.place, reading, order === 0);
      if (ofName === null || ofContext === null) continue;
      costs.set(name.place, Math.min(ofName + ofContext, costs.get(name.place) ?? Infinity));
    }
  });
  if (pin === null) return costs;
  for (const place of index.places) {
    if (place.pin !== pin) continue;
    const byName = costs.get(place);
    costs.set(place, byName === undefined ? COST.loose : byName + 2 * COST.wanted);
  }
  return costs;
}

/** One place as two lists give it: much the same name at much the same point. */
export function areTwins(one: ListedPlace, other: ListedPlace): boolean {
  return (
    (one.kind === 'market') === (other.kind === 'market') &&
    distanceKm(one, other) <= (one.kind === 'market' ? TWIN_KM.market : TWIN_KM.other) &&
    looseKey(nameKey(one.label)) === looseKey(nameKey(other.label))
  );
}

/** The best matches of all the lists. A place that several lists hold comes from the earliest. */
export function searchPlaces<Entry extends ListedPlace>(
  indexes: readonly PlaceIndex<Entry>[],
  query: PlaceQuery,
  { near, limit, marketsFirst = false }: SearchOptions,
): Entry[] {
  const matches: { place: Entry; list: number; cost: number }[] = [];
  indexes.forEach((index, list) =>
    matchesIn(index, query).forEach((cost, place) => {
      const ofKind = marketsFirst && place.kind === 'market' ? COST.wanted : KIND_COST[place.kind];
      const ofDistance = near ? Math.log2(2 + distanceKm(near, place)) : 0;
      matches.push({ place, list, cost: cost + ofKind + ofDistance });
    }),
  );
  const most = limit * indexes.length;
  // One letter matches thousands, and bare numbers sort far faster than objects.
  const highestCost = new Float64Array(matches.map(({ cost }) => cost)).sort()[most] ?? Infinity;
  const hits = matches
    .filter(({ cost }) => cost <= highestCost)
    .sort((a, b) => a.cost - b.cost || a.place.lat - b.place.lat || a.place.lng - b.place.lng)
    .slice(0, most);
  return hits
    .filter((hit) => !hits.some(({ list, place }) => list < hit.list && areTwins(place, hit.place)))
    .slice(0, limit)
    .map(({ place }) => place);
}
