import { sql } from 'kysely';
import type { Db } from '../platform/database';
import type { ImportedKind } from './places.sql';

/** Makes other imports wait their turn. Searches go on. */
export async function beginImport(db: Db, replaced: ImportedKind | null): Promise<void> {
  await sql`set local lock_timeout = 0`.execute(db);
  await sql`lock table imported_places in exclusive mode`.execute(db);
  if (replaced) await db.deleteFrom('importedPlaces').where('kind', '=', replaced).execute();
}

/** Takes a JSON array of ImportedRow, and counts the rows that were new or differed. */
export async function upsertPlaces(db: Db, rowsJson: string): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into imported_places as known
      (cell, key, lat, lng, kind, tail_key, loose_key, name, devanagari, area, area_keys, pin)
    select * from json_to_recordset(${rowsJson}::text::json) as given (
      cell integer, key text, lat float8, lng float8, kind text, "tailKey" text, "looseKey" text,
      name text, devanagari text, area text, "areaKeys" text, pin text)
    on conflict (cell, key, lat, lng, kind) do update set
      tail_key = excluded.tail_key, name = excluded.name, devanagari = excluded.devanagari,
      area = excluded.area, area_keys = excluded.area_keys, pin = excluded.pin
    where (known.name, known.devanagari, known.area, known.pin)
      is distinct from (excluded.name, excluded.devanagari, excluded.area, excluded.pin)
  `.execute(db);
  return Number(numAffectedRows ?? 0);
}

export async function analysePlaces(db: Db): Promise<void> {
  await sql`analyze imported_places`.execute(db);
}
