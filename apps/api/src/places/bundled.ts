import { indexPlaces, MARKETS } from '@rural-cargo/shared/places';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { assetPath } from '../platform/assets';
import { Grid } from './grid';

export interface Settlement extends ListedPlace {
  /** People, in thousands. 0 for a village, and 1 for a town whose count is not known. */
  thousands: number;
}

const CITY_THOUSANDS = 300;

/** The columns are those that scripts/build-places.ts writes. */
function toSettlement(line: string): Settlement {
  const [area = '', areaDevanagari, pin, label = '', devanagari, aliases, lat, lng, size] =
    line.split('\t');
  const thousands = Number(size);
  return {
    label,
    lat: Number(lat),
    lng: Number(lng),
    devanagari: devanagari || undefined,
    kind: thousands >= CITY_THOUSANDS ? 'city' : thousands > 0 ? 'town' : 'village',
    area,
    areaDevanagari: areaDevanagari || undefined,
    pin: pin || undefined,
    aliases: aliases ? aliases.split('|') : undefined,
    thousands,
  };
}

/** Built at first use, so that a server starts without paying for it. */
function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

const settlements = lazy(() =>
  gunzipSync(readFileSync(assetPath('data/places.tsv.gz')))
    .toString()
    .split('\n')
    .map(toSettlement),
);

export const bundledTowns = lazy(() => settlements().filter(({ kind }) => kind !== 'village'));
export const townGrid = lazy(() => new Grid(bundledTowns()));
export const settlementGrid = lazy(() => new Grid(settlements()));
export const bundledIndex = lazy(() => indexPlaces([...settlements(), ...MARKETS]));
