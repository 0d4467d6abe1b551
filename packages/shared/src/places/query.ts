import { toLatinDigits } from '../typed-input';
import { keyOf, looseKey, nameKey, wordsOf } from './fold';

/** One way to read the typed words: a name, then perhaps its area or a word for "market". */
export interface Reading {
  spelling: string;
  key: string;
  /** Null while too little is typed for a loose match to mean anything. */
  loose: string | null;
  areaKey: string | null;
  wantsMarket: boolean;
}

export interface PlaceQuery {
  pin: string | null;
  readings: Reading[];
}

const SHORTEST_LOOSE_KEY = 4;
const MARKET_KEYS = ['market', 'mandi', 'sabzi', 'bazar', 'apmc', 'एपीएमसी'].map(nameKey);
/** As in "Ozar, tal. Niphad" and "मु. पो. ओझर ता. निफाड". */
const ADDRESS_WORDS = /^(at|post|mu|po|ta|tal|taluka|tehsil|ji|jila|jilha|dist|district|village)$/;

function readingOf(name: string[], following: string[]): Reading {
  const key = keyOf(name);
  const restKey = keyOf(following.filter((word) => !ADDRESS_WORDS.test(word)).slice(0, 1));
  const wantsMarket = restKey.length > 2 && MARKET_KEYS.some((word) => word.startsWith(restKey));
  return {
    spelling: name.join(''),
    key,
    loose: key.length >= SHORTEST_LOOSE_KEY ? looseKey(key) : null,
    areaKey: restKey === '' || wantsMarket ? null : restKey,
    wantsMarket,
  };
}

const PIN = /(?:^|\D)([1-9]\d\d) ?(\d{3})(?!\d)/;

export function parsePlaceQuery(typed: string): PlaceQuery {
  const text = toLatinDigits(typed);
  const [, pinStart, pinEnd] = PIN.exec(text) ?? [];
  const pin = pinStart && pinEnd ? pinStart + pinEnd : null;
  const all = wordsOf(pin ? text.replace(/\d/g, '') : text);
  const start = all.findIndex((word) => !ADDRESS_WORDS.test(word));
  const words = start > 1 ? all.slice(start) : all;
  if (words.length === 0) return { pin, readings: [] };
  const nameLengths = [words.length, 1, 2, 3].filter((n, index) => index === 0 || n < words.length);
  return {
    pin,
    readings: nameLengths.map((length) => readingOf(words.slice(0, length), words.slice(length))),
  };
}
