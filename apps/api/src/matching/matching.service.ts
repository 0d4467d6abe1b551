import {
  addIndiaDays,
  indiaDate,
  indiaInstant,
  PAGE_SIZE,
  toGrams,
  toKg,
  toRupees,
} from '@rural-cargo/shared';
import {
  decodePolyline,
  findRide,
  journeyBetween,
  packRoute,
  type LatLng,
} from '@rural-cargo/shared/geo';
import type { TripMatch, TripSearchQuery, TripSearchResult } from '@rural-cargo/shared/wire';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { polylineOf } from '../roads/roads.service';
import { selectTripsOnRoad } from './matching.sql';

/** The booking transaction's check of the route, by the same rule as search. */
export async function locateOnTrip(
  ctx: Context,
  trip: { routeId: number; departAt: Date },
  pickup: LatLng,
  drop: LatLng,
): Promise<{ pickupAt: Date }> {
  const route = packRoute(decodePolyline(await polylineOf(ctx, trip.routeId)));
  const now = ctx.clock.now().getTime();
  const ride = findRide(route, journeyBetween(pickup, drop), trip.departAt.getTime(), now);
  if (typeof ride === 'string') throw new Refusal(ride);
  return { pickupAt: new Date(ride.pickupAt) };
}

async function matchesOn(ctx: Context, query: TripSearchQuery, date: string): Promise<TripMatch[]> {
  const now = ctx.clock.now();
  const journey = journeyBetween(
    { lat: query.pickupLat, lng: query.pickupLng },
    { lat: query.dropLat, lng: query.dropLng },
  );
  const trips = await selectTripsOnRoad(
    ctx.db,
    indiaInstant(date),
    indiaInstant(addIndiaDays(date, 1)),
  );
  return trips.flatMap((trip) => {
    if (now >= trip.listedUntil || trip.freeGrams < toGrams(query.weightKg ?? 0)) return [];
    const route = packRoute(decodePolyline(trip.polyline));
    const ride = findRide(route, journey, trip.departAt.getTime(), now.getTime());
    if (typeof ride === 'string') return [];
    if (![trip.departAt, ride.pickupAt].map(indiaDate).includes(date)) return [];
    return {
      ...ride,
      id: trip.id,
      vehicleType: trip.vehicleType,
      departAt: trip.departAt.toISOString(),
      pickupAt: new Date(ride.pickupAt).toISOString(),
      freeKg: toKg(trip.freeGrams),
      ratePerKg: toRupees(trip.paisePerKg),
    };
  });
}

export async function searchTrips(ctx: Context, query: TripSearchQuery): Promise<TripSearchResult> {
  const after = query.cursor === undefined ? undefined : decodeCursor(query.cursor);
  const matches = (await matchesOn(ctx, query, query.date)).filter(
    ({ departAt, id }) => !after || departAt + id > after.at.toISOString() + after.id,
  );
  if (matches.length === 0 && !after) {
    const nearestDates: string[] = [];
    for (let days = 1; days <= 14; days++) {
      for (const date of [addIndiaDays(query.date, -days), addIndiaDays(query.date, days)]) {
        if (nearestDates.length < 3 && (await matchesOn(ctx, query, date)).length > 0)
          nearestDates.push(date);
      }
    }
    return { items: [], nextCursor: null, nearestDates: nearestDates.sort() };
  }
  const last = matches.length > PAGE_SIZE ? matches[PAGE_SIZE - 1] : undefined;
  return {
    items: matches.slice(0, PAGE_SIZE),
    nextCursor: last ? encodeCursor({ at: new Date(last.departAt), id: last.id }) : null,
  };
}
