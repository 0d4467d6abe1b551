import { decodePolyline } from '@rural-cargo/shared/geo';
import type { TripMatch, TripSearchQuery } from '@rural-cargo/shared/wire';
import { sql } from 'kysely';
import {
  bruteRide,
  kmBetween,
  SAME_TIME_MS,
} from '../../../../packages/shared/test/geo/brute-force';
import type { Db } from '../../src/platform/database';

interface Facts {
  id: string;
  state: string;
  brokeDown: boolean;
  departAt: Date;
  arriveAt: Date;
  freeGrams: number;
  paisePerKg: number;
  routeId: number;
  polyline: string;
  lengthMetres: number;
  type: TripMatch['vehicleType'];
  active: boolean;
  driverId: string;
  assignedId: string | null;
  freeBookingsUsed: number;
  subscriptionUntil: string | null;
  bars: number;
  held: [from: string, until: string][] | null;
}

const dateInIndia = (instant: Date | number) =>
  new Date(Number(instant) + 330 * 60_000).toISOString().slice(0, 10);

/** Every trip, or all that are on the road near a date, from the tables and not from the view. */
export async function readTrips(db: Db, near?: string) {
  const { rows } = await sql<Facts>`
    select t.id, state, broke_down, depart_at, arrive_at, t.capacity_grams - booked_grams as free_grams,
      t.paise_per_kg, route_id, polyline, length_metres, type, active, t.driver_id, v.driver_id as assigned_id,
      free_bookings_used, subscription_until,
      num_nonnulls(a.suspended_at, a.deletion_requested_at, b.suspended_at, b.deletion_requested_at) as bars,
      (select json_agg(array[lower(hours), upper(hours)]) from reservations
        where trip_id is distinct from t.id and (vehicle_id = t.vehicle_id or driver_id = t.driver_id)) as held
    from trips t, routes r, vehicles v, drivers d, users a, users b
    where (r.id, v.id, d.id, a.id, b.id) = (route_id, vehicle_id, t.driver_id, t.driver_id, t.owner_id)
      and ${near ? sql`(depart_at, arrive_at) overlaps (${near}::date - interval '6 hours', interval '25 hours')` : sql`true`}
    order by depart_at, t.id`.execute(db);
  return rows.map((row) => ({ ...row, route: decodePolyline(row.polyline) }));
}

function takesLoads(trip: Facts, now: Date) {
  const blocked = trip.freeBookingsUsed >= 100 && (trip.subscriptionUntil ?? '') < dateInIndia(now);
  const reserved = trip.held?.some(
    ([from, until]) => new Date(from) < trip.arriveAt && trip.departAt < new Date(until),
  );
  const crewed = trip.active && trip.assignedId === trip.driverId && trip.bars === 0;
  return (
    trip.state === 'open' &&
    !trip.brokeDown &&
    now < trip.arriveAt &&
    crewed &&
    !blocked &&
    !reserved
  );
}

/** Every match, with no paging. */
export function bruteSearch(
  trips: Awaited<ReturnType<typeof readTrips>>,
  query: TripSearchQuery,
  now: Date,
) {
  const pickup = { lat: query.pickupLat, lng: query.pickupLng };
  const drop = { lat: query.dropLat, lng: query.dropLng };
  return trips.flatMap((trip): TripMatch[] => {
    if (trip.freeGrams === 0 || trip.freeGrams / 1000 < (query.weightKg ?? 0)) return [];
    if (kmBetween(trip.route[0]!, pickup) > trip.lengthMetres / 1000 + 11) return [];
    if (!takesLoads(trip, now)) return [];
    const ride = bruteRide(trip.route, pickup, drop, trip.departAt.getTime(), now.getTime());
    if (typeof ride === 'string') return [];
    if (![trip.departAt, ride.pickupAt].map(dateInIndia).includes(query.date)) return [];
    const { id, type: vehicleType } = trip;
    const times = {
      departAt: trip.departAt.toISOString(),
      pickupAt: new Date(ride.pickupAt).toISOString(),
    };
    return [
      {
        ...ride,
        ...times,
        id,
        vehicleType,
        freeKg: trip.freeGrams / 1000,
        ratePerKg: trip.paisePerKg / 100,
      },
    ];
  });
}

/** The expected matches, with each pickup time taken from the found ones if it is as good as equal. */
export function allowingRounding(expected: TripMatch[], found: TripMatch[]) {
  return expected.map((match, index) => {
    const { pickupAt = '' } = found[index] ?? {};
    const isClose = Math.abs(Date.parse(pickupAt) - Date.parse(match.pickupAt)) <= SAME_TIME_MS;
    return isClose ? { ...match, pickupAt } : match;
  });
}
