import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addressAt,
  indexPlaces,
  MARKETS,
  nameKey,
  parsePlaceQuery,
  placeLabel,
  searchPlaces,
  toPlace,
} from '../src/places';
import type { ListedPlace } from '../src/wire';

const NIPHAD: ListedPlace = {
  kind: 'town',
  label: 'Niphad',
  devanagari: 'निफाड',
  area: 'Nashik, Maharashtra',
  lat: 20.0794,
  lng: 74.1093,
};
const markets = indexPlaces(MARKETS);
const find = (lists: ListedPlace[][], typed: string, marketsFirst = false) =>
  searchPlaces([...lists.map((list) => indexPlaces(list)), markets], parsePlaceQuery(typed), {
    near: NIPHAD,
    limit: 20,
    marketsFirst,
  });

test.each([
  ['Lasalgaon', 'Lāsalgaon', 'LASAL-GAV', 'lasalgaw', 'लासलगाव', 'लासलगाँव', 'લાસલગાવ'],
  ['Ozar', 'Ojhar', 'ओझर'],
  ['Rewari', 'Revari', 'रेवाड़ी'],
  ['Beed', 'Bid', 'बीड'],
  ['Pimpalgaon Bk.', 'Pimpalgav Budruk', 'पिंपळगाव बुद्रुक'],
])('%s has one key in all its spellings', (...spellings) => {
  expect(new Set(spellings.map(nameKey)).size).toBe(1);
});

test('names that differ keep different keys', () => {
  const names = ['Pune', 'Puri', 'Pali', 'Pili', 'Nashik', 'Nakshi', 'Sinnar', 'Sonar'];
  expect(new Set(names.map(nameKey)).size).toBe(names.length);
});

test('a market is matched at every key while its name is typed, in either script', () => {
  // A letter and its nukta are one key.
  const keysOf = (name: string) => name.match(/.\u093c?/g) ?? [];
  const lost = MARKETS.flatMap((market) => {
    const index = indexPlaces([market]);
    return [market.label, market.devanagari ?? '']
      .flatMap((name) => keysOf(name).map((_, end, keys) => keys.slice(0, end + 1).join('')))
      .filter((typed) => {
        const options = { near: null, limit: 1 };
        return searchPlaces([index], parsePlaceQuery(typed), options).length === 0;
      });
  });
  expect(lost).toEqual([]);
});

test('any text gives keys of small letters and digits only', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      for (const { key } of parsePlaceQuery(typed).readings) expect(key).toMatch(/^[a-z0-9]+$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a town comes before its market, but after it for a destination', () => {
  expect(find([[NIPHAD]], 'niphad')[0]?.label).toBe('Niphad');
  expect(find([[NIPHAD]], 'niphad', true)[0]?.label).toBe('Niphad Market');
});

test('a place that two lists hold is shown once, from the earlier list', () => {
  const surveyed = { ...NIPHAD, label: 'Nifad', devanagari: undefined, lat: 20.085 };
  const labels = find([[NIPHAD], [surveyed]], 'nifad').map(({ label }) => label);
  expect(labels).toEqual(['Niphad', 'Niphad Market']);
});

test('a free address takes the point of its village and names it once', () => {
  const address = toPlace(addressAt('Behind the school', NIPHAD));
  expect(address).toMatchObject({ lat: NIPHAD.lat, lng: NIPHAD.lng });
  expect(placeLabel(address, 'en')).toBe('Behind the school, Niphad');
  expect(placeLabel(address, 'mr')).toBe('Behind the school, निफाड');
  expect(addressAt('Mill road, niphad', NIPHAD).label).toBe('Mill road, niphad');
});

test('a short list of results is the start of a long one', () => {
  for (const typed of ['p', 'ka', 'market', 'na ma']) {
    const best = (limit: number) =>
      searchPlaces([markets], parsePlaceQuery(typed), { near: NIPHAD, limit });
    expect(best(2), typed).toEqual(best(MARKETS.length).slice(0, 2));
    expect(best(2), typed).toHaveLength(2);
  }
});

test('a far name that only sounds alike is shown only when nothing better is near', () => {
  const far = { ...NIPHAD, label: 'Nuapada', devanagari: undefined, lat: 20.82, lng: 82.53 };
  const near = { ...far, lat: 20.1, lng: 74.15 };
  const search = (places: ListedPlace[]) =>
    searchPlaces([indexPlaces(places)], parsePlaceQuery('निफाड'), { near: NIPHAD, limit: 20 });
  expect(search([NIPHAD, near, far])).toEqual([NIPHAD, near]);
  expect(search([far])).toEqual([far]);
});

test('a name of three words is found with its district after it', () => {
  const village = { ...NIPHAD, label: 'Rui Khurd Tanda' };
  expect(find([[village]], 'rui khurd tanda nashik')).toEqual([village]);
});
