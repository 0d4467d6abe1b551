import { LIMITS, travelMs, type VehicleType } from '@rural-cargo/shared';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Database, Db } from '../platform/database';

/** Times are in epoch milliseconds, which are far quicker to read in bulk than dates. */
export interface TripRow {
  id: string;
  departAt: number;
  arriveAt: number;
  listedUntil: number;
  freeGrams: number;
  paisePerKg: number;
  vehicleType: VehicleType;
  routeId: number;
  polyline: string;
}

export type UnlistedTrip = { id: string; routeId: null };

const LONGEST_TRIP_MS = travelMs(LIMITS.routeKm + 1);
const BATCH = 500;

const milliseconds = (column: string): string => `round(date_part('epoch', ${column}) * 1000)`;
const FIELDS = `${milliseconds('depart_at')} as "departAt", ${milliseconds('arrive_at')} as "arriveAt",
  ${milliseconds('listed_until')} as "listedUntil", free_grams as "freeGrams",
  paise_per_kg as "paisePerKg", vehicle_type as "vehicleType", route_id as "routeId", polyline`;

const TOUCHED_TRIPS = {
  name: 'touched-trips',
  text: `select touched as id, ${FIELDS}
    from (select touched, (trip).* from trips_touched_by($1, $2)) trips`,
};

/** The trips on the road between two times, a batch at a time. */
export function readTripsOnRoad(
  db: Db,
  from: number,
  until: number,
  take: (batch: TripRow[]) => void,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await sql`set local cursor_tuple_fraction = 1`.execute(tx);
    await sql`declare batches no scroll cursor for
      select id, ${sql.raw(FIELDS)} from searchable_trips
      where depart_at > ${new Date(from - LONGEST_TRIP_MS)} and depart_at < ${new Date(until)}
        and arrive_at >= ${new Date(from)}`.execute(tx);
    const fetch = () => sql<TripRow>`fetch ${sql.lit(BATCH)} from batches`.execute(tx);
    for (let { rows } = await fetch(); rows.length > 0;) {
      // PostgreSQL prepares the next batch meanwhile.
      [{ rows }] = await Promise.all([fetch(), setImmediate(rows).then(take)]);
    }
  });
}

/** The present state of these trips, and of the trips of these vehicles and people. */
export function selectTouchedTrips(
  database: Database,
  subjects: string[],
  onRoadAfter: number,
): Promise<(TripRow | UnlistedTrip)[]> {
  return database.prepared(TOUCHED_TRIPS, [subjects, new Date(onRoadAfter - LONGEST_TRIP_MS)]);
}
