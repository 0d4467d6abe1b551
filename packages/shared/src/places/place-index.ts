import type { ListedPlace } from '../wire/places';
import { keyOf, looseKey, wordsOf } from './fold';

export interface IndexedName {
  place: ListedPlace;
  spelling: string;
  key: string;
  loose: string;
  /** People often leave out the later words: "Pimpalgaon" for Pimpalgaon Baswant. */
  firstWordKey: string;
  /** The name from its second word on, or a later one: "Baswant" for Pimpalgaon Baswant. */
  isTail: boolean;
}

export interface PlaceIndex {
  places: readonly ListedPlace[];
  /** Names by the first letter of their loose key, which every kind of match shares. */
  shelves: Map<string, IndexedName[]>;
}

/** A lone c may yet become Cuttack or Chakan. */
export const shelfOf = (loose: string): string => loose.charAt(0).replace('c', 'k');

export function indexPlaces(places: readonly ListedPlace[]): PlaceIndex {
  const shelves = new Map<string, IndexedName[]>();
  for (const place of places) {
    for (const name of [place.label, place.devanagari ?? '', ...(place.aliases ?? [])]) {
      const words = wordsOf(name);
      for (let start = 0; start < words.length; start += 1) {
        const part = words.slice(start);
        const key = keyOf(part);
        const loose = looseKey(key);
        const firstWordKey = part.length > 1 ? keyOf(part.slice(0, 1)) : key;
        const letter = shelfOf(loose);
        const shelf = shelves.get(letter) ?? [];
        shelf.push({ place, spelling: part.join(''), key, loose, firstWordKey, isTail: start > 0 });
        shelves.set(letter, shelf);
      }
    }
  }
  return { places, shelves };
}
