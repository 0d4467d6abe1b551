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
