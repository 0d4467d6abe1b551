import { PAGE_SIZE } from '@rural-cargo/shared';
import { RADIANS_PER_DEGREE, type LatLng } from '@rural-cargo/shared/geo';
import type { Reading } from '@rural-cargo/shared/places';
import { sql } from 'kysely';
import type { Database, Db, Statement } from '../platform/database';
import { cellsWithin } from './cells';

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

export const MOST_BY_NAME = 3 * PAGE_SIZE;
export const MOST_BY_PIN = 25 * PAGE_SIZE;

const NEAR_KM = 40;
/** With no point to rank from, any fixed one keeps the pages of a search in one order. */
const MIDDLE_OF_INDIA = { lat: 22, lng: 79 };

/**
 * A subquery hides a value from the planner, which then plans the statement once. Shown the values,
 * it plans every call, and starts parallel workers for a null loose key.
 */
const hidden = (position: number, type: string): string => `(select $${position}::${type})`;
const KEY = hidden(1, 'text');
const LOOSE_KEY = hidden(2, 'text');
const CELLS = `${hidden(4, 'integer[]')}::integer[]`;

/** Keys hold digits and small letters: "!" comes before them all, and "{" after. */
const startsWith = (column: string, end = `'{'`): string =>
  `${column} >= ${KEY} and ${column} < ${KEY} || ${end}`;
const nearby = (test: string): string =>
  `select * from imported_places where cell = any(${CELLS}) and ${test}`;
const anywhere = (test: string, order: string): string =>
  `select * from imported_places where ${test} order by ${order} limit ${hidden(8, 'integer')}`;
const best = (rows: string, most: number): string => `(
  select ${SHOWN.join(', ')} from (${rows}) as found where strpos(area_keys, $3) > 0
  order by key = $1 desc, (lat - $5) * (lat - $5) + (lng - $6) * (lng - $6) * $7 limit ${most})`;

/**
 * For a key too short to have a loose form, a far name that only starts with it cannot displace a
 * full list of near ones. Reading those would be most of the statement's work.
 */
const FAR_END = `(select case when ${LOOSE_KEY} is null and count(*) = ${MOST_BY_NAME} then '!' else '{' end from near)`;

/**
 * Every match near the point is weighed, but only so many from the whole country. A name so common
 * that some are passed over has plenty nearby.
 */
const CANDIDATES: Statement = {
  name: 'place-candidates',
  text: [
    `with near as ${best(nearby(startsWith('key')), MOST_BY_NAME)} select * from near`,
    best(nearby(startsWith('tail_key')), 20),
    best(nearby(`loose_key = ${LOOSE_KEY}`), 10),
    best(anywhere(startsWith('key', FAR_END), 'key'), MOST_BY_NAME),
    best(anywhere(`kind = 'market' and ${startsWith('key')}`, 'key'), 10),
    best(anywhere(`loose_key = ${LOOSE_KEY}`, 'cell'), 20),
  ].join(' union '),
};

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
    Math.cos(centre.lat * RADIANS_PER_DEGREE) ** 2,
    areaKey ? 3000 : 800,
  ]);
}

export function selectByPin(db: Db, pin: string): Promise<ImportedPlace[]> {
  return db
    .selectFrom('importedPlaces')
    .select(SHOWN)
    .where('pin', '=', pin)
    .limit(MOST_BY_PIN)
    .execute();
}

/** However far away they are. */
export function selectNearestVillages(
  db: Db,
  { lat, lng }: LatLng,
  most: number,
): Promise<ImportedPlace[]> {
  return db
    .selectFrom('importedPlaces')
    .select(SHOWN)
    .where('kind', '=', sql.lit('village' as const))
    .orderBy(sql`mercator(lat, lng) <-> mercator(${lat}, ${lng})`)
    .limit(sql.lit(most))
    .execute();
}
