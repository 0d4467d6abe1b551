import { boundsAround, type LatLng } from '@rural-cargo/shared/geo';
import { sql, type ColumnType, type RawBuilder } from 'kysely';

/** A jsonb column. It is written as text, because the driver would send an array as an SQL array. */
export type Json<Value> = ColumnType<Value, string, string>;

/**
 * For `where(column, '=', anyOf(ids))`: one parameter, however many ids, and none is fine. The subquery
 * hides their number from PostgreSQL, which would otherwise plan the statement anew on every call.
 */
export function anyOf(ids: Iterable<string>): RawBuilder<string> {
  return sql`any((select ${[...new Set(ids)]}::uuid[])::uuid[])`;
}

export interface Hours {
  from: Date;
  to: Date;
}

export function rangeOf({ from, to }: Hours): RawBuilder<string> {
  return sql`tstzrange(${from}, ${to})`;
}

export function boxAround(centre: LatLng, km: number): RawBuilder<string> {
  const { west, south, east, north } = boundsAround(centre, km);
  return sql`box(point(${west}, ${south}), point(${east}, ${north}))`;
}

export function present<Value>(values: (Value | null | undefined)[]): Value[] {
  return values.filter((value) => value !== null && value !== undefined);
}

export function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function groupBy<Row, Key>(rows: Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/** Follows a foreign key into rows that were loaded for it. */
export function follow<Row>(rows: Map<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new Error(`Row ${id} was not loaded`);
  return row;
}
