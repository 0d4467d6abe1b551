import { boundsAround, RADIANS_PER_DEGREE, type LatLng } from '@rural-cargo/shared/geo';
import type { Reading } from '@rural-cargo/shared/places';
import { sql } from 'kysely';
import type { Database, Db, Statement } from '../platform/database';
import { cellsWithin } from './grid';

export type ImportedKind = 'village' | 'market';

export interface ImportedPlace extends LatLng {
  kind: ImportedKind;
  name: string;
  devanagari: string | null;
  area: string;
  pin: string | null;
}

export interface ImportedRow extends ImportedPlace {
  cell: number;
  key: string;
  /** The key from the second word on. */
  tailKey: string | null;
  looseKey: string;
  /** Each key follows a space. */
  areaKeys: string;
}

declare module '../platform/database' {
  interface Tables {
    importedPlaces: ImportedRow;
  }
}

const SHOWN = ['kind', 'name', 'devanagari', 'area', 'pin', 'lat', 'lng'] as const;

const NEAR_KM = 40;
/** With no point to rank from, any fixed one keeps the pages of a search in one order. */
const MIDDLE_OF_INDIA = { lat: 22, lng: 79 };

// "{" is the byte after "z".
const startsWith = (column: string): string => `${column} >= $1 and ${column} < $1 || '{'`;
const nearby = (test: string): string =>
  `select * from imported_places where cell = any($4) and ${test}`;
const anywhere = (test: string, order: string): string =>
  `select * from imported_places where ${test} order by ${order} limit $8`;
const best = (rows: string, most: number): string => `(
  select ${SHOWN.join(', ')} from (${rows}) as found where strpos(area_keys, $3) > 0
  order by key = $1 desc, (lat - $5) * (lat - $5) + (lng - $6) * (lng - $6) * $7 limit ${most})`;

/**
 * Every match near the point is weighed, but only so many from the whole country. A name so common
 * that some are passed over has plenty nearby.
 */
const CANDIDATES: Statement = {
  name: 'place-candidates',
  text: [
    best(nearby(startsWith('key')), 60),
    best(nearby(startsWith('tail_key')), 20),
    best(nearby('loose_key = $2'), 10),
    best(anywhere(startsWith('key'), 'key'), 60),
    best(anywhere(`kind = 'market' and ${startsWith('key')}`, 'key'), 10),
    best(anywhere('loose_key = $2', 'cell'), 20),
  ].join(' union '),
};

const lngWeight = ({ lat }: LatLng): number => Math.cos(lat * RADIANS_PER_DEGREE) ** 2;

export function selectCandidates(
  database: Database,
  { key, loose, areaKey }: Reading,
  near: LatLng | null,
): Promise<ImportedPlace[]> {
  const centre = near ?? MIDDLE_OF_INDIA;
  return database.prepared(CANDIDATES, [
    key,
    loose,
    areaKey ? ` ${areaKey}` : '',
    near ? cellsWithin(near, NEAR_KM) : [],
    centre.lat,
    centre.lng,
    lngWeight(centre),
    areaKey ? 3000 : 800,
  ]);
}

export function selectByPin(db: Db, pin: string): Promise<ImportedPlace[]> {
  return db.selectFrom('importedPlaces').select(SHOWN).where('pin', '=', pin).limit(500).execute();
}

/** Nearest first, from the box that holds the circle. */
export function selectVillagesNear(
  db: Db,
  centre: LatLng,
  km: number,
  most: number,
): Promise<ImportedPlace[]> {
  const { south, west, north, east } = boundsAround(centre, km);
  return db
    .selectFrom('importedPlaces')
    .select(SHOWN)
    .where('cell', 'in', cellsWithin(centre, km))
    .where('kind', '=', 'village')
    .where((where) => where.between('lat', south, north).and(where.between('lng', west, east)))
    .orderBy(sql`(lat - ${centre.lat}) ^ 2 + (lng - ${centre.lng}) ^ 2 * ${lngWeight(centre)}`)
    .limit(most)
    .execute();
}
