import { distanceKm, type LatLng } from '../geo/distance';
import type { ListedPlace, PlaceKind } from '../wire/places';
import { keyOf, looseKey, wordsOf } from './fold';
import { shelfOf, type IndexedName, type PlaceIndex } from './place-index';
import type { PlaceQuery, Reading } from './query';
import { Shortlist } from './shortlist';
import { areTwins } from './twins';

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
  pinAndName: -8,
  pinAlone: 7,
};
/** A name that only sounds alike is left out if it is some 8 times as far as a true match. */
const LOOSE_MARGIN = COST.loose + 3;

/** The more is typed, the surer it is that a name that goes on is not the one meant. */
function nameCost(name: IndexedName, reading: Reading): number | null {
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
  return null;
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

function placeCost(place: ListedPlace, { near, marketsFirst }: SearchOptions): number {
  const ofKind = marketsFirst && place.kind === 'market' ? COST.wanted : KIND_COST[place.kind];
  return ofKind + (near ? Math.log2(2 + distanceKm(near, place)) : 0);
}

/** A place may match several times, by different names or readings. */
function forEachMatch(
  index: PlaceIndex,
  { pin, readings }: PlaceQuery,
  take: (place: ListedPlace, cost: number, isLoose: boolean) => void,
): void {
  readings.forEach((reading, order) => {
    for (const name of index.shelves.get(shelfOf(looseKey(reading.key))) ?? []) {
      const ofName = nameCost(name, reading);
      if (ofName === null && (name.isTail || name.loose !== reading.loose)) continue;
      const ofContext = contextCost(name.place, reading, order === 0);
      if (ofContext === null) continue;
      const ofPin = name.place.pin === pin ? COST.pinAndName : 0;
      take(name.place, (ofName ?? COST.loose) + ofContext + ofPin, ofName === null);
    }
  });
  if (pin === null) return;
  for (const place of index.places) if (place.pin === pin) take(place, COST.pinAlone, false);
}

/** The best matches of all the lists. A place that several lists hold comes from the earliest. */
export function searchPlaces(
  indexes: readonly PlaceIndex[],
  query: PlaceQuery,
  options: SearchOptions,
): ListedPlace[] {
  const shortlist = new Shortlist(options.limit * indexes.length);
  indexes.forEach((index, list) =>
    forEachMatch(index, query, (place, cost, isLoose) =>
      shortlist.offer({ place, list, isLoose, cost: cost + placeCost(place, options) }),
    ),
  );
  const hits = shortlist.ranked();
  const highestLooseCost = (hits[0]?.cost ?? 0) + LOOSE_MARGIN;
  return hits
    .filter(({ isLoose, cost }) => !isLoose || cost <= highestLooseCost)
    .filter((hit) => !hits.some(({ list, place }) => list < hit.list && areTwins(place, hit.place)))
    .slice(0, options.limit)
    .map(({ place }) => place);
}
