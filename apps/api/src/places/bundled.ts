import { indexPlaces, MARKETS, type PlaceIndex } from '@rural-cargo/shared/places';
import type { ListedPlace } from '@rural-cargo/shared/wire';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { assetPath } from '../platform/assets';
import { PointIndex } from './point-index';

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

interface BundledPlaces {
  settlements: PointIndex<Settlement>;
  towns: PointIndex<Settlement>;
  names: PlaceIndex;
}

function load(): BundledPlaces {
  const lines = gunzipSync(readFileSync(assetPath('data/places.tsv.gz'))).toString();
  const settlements = lines.split('\n').map(toSettlement);
  return {
    settlements: new PointIndex(settlements),
    towns: new PointIndex(settlements.filter(({ kind }) => kind !== 'village')),
    names: indexPlaces([...settlements, ...MARKETS]),
  };
}

let loaded: BundledPlaces | undefined;

/** The first call takes about half a second, so a server makes it before it listens. */
export function bundledPlaces(): BundledPlaces {
  return (loaded ??= load());
}
