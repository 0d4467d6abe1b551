import { sql, type Generated, type Insertable } from 'kysely';
import type { Db } from '../platform/database';

interface RoutesTable {
  id: Generated<number>;
  digest: string;
  polyline: string;
  lengthMetres: number;
  cells: number[];
}

declare module '../platform/database' {
  interface Tables {
    routes: RoutesTable;
  }
}

export type NewRoute = Insertable<RoutesTable>;

/** Takes no lock on a route that is already there, however many trips share it. */
export async function insertRouteOnce(db: Db, route: NewRoute): Promise<number> {
  const inserted = await db
    .insertInto('routes')
    .values(route)
    .onConflict((conflict) => conflict.column('digest').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) return inserted.id;
  const twin = db.selectFrom('routes').select('id').where('digest', '=', route.digest);
  return (await twin.executeTakeFirstOrThrow()).id;
}

export function selectPolylines(
  db: Db,
  ids: number[],
): Promise<{ id: number; polyline: string }[]> {
  return db
    .selectFrom('routes')
    .select(['id', 'polyline'])
    .where('id', '=', sql<number>`any(${ids}::integer[])`)
    .execute();
}

export async function selectRouteIdsThrough(db: Db, cells: number[]): Promise<number[]> {
  const rows = await db
    .selectFrom('routes')
    .select('id')
    .where(sql<boolean>`cells @> ${cells}::integer[]`)
    .execute();
  return rows.map(({ id }) => id);
}
