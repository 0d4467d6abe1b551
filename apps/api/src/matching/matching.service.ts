import { indiaDate, indiaInstant, PAGE_SIZE, toGrams, toKg, toRupees } from '@rural-cargo/shared';
import {
  findRide,
  journeyBetween,
  packPolyline,
  type Journey,
  type LatLng,
} from '@rural-cargo/shared/geo';
import type {
  JourneyQuery,
  TripCheck,
  TripMatch,
  TripSearchQuery,
  TripSearchResult,
} from '@rural-cargo/shared/wire';
import { perServer, type Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { polylineOf } from '../roads/roads.service';
import { Calendar, DAYS_KEPT_AHEAD, type OpenDay } from './calendar';
import { deleteOldChanges } from './changes.sql';
import type { Wanted } from './day-index';
import { dayOf, startOfDay } from './days';
import { settle, type Match } from './matches';
import { selectTouchedTrips } from './searchable-trips.sql';

const NEAREST_DATES = 3;
const DAYS_EITHER_SIDE = 7;

const calendarOf = perServer((ctx) => new Calendar(ctx));

/** The booking transaction's check of the route, by the same rule as search. */
export async function locateOnTrip(
  ctx: Context,
  trip: { routeId: number; departAt: Date },
  pickup: LatLng,
  drop: LatLng,
): Promise<{ pickupAt: Date }> {
  const route = packPolyline(await polylineOf(ctx, trip.routeId));
  const now = ctx.clock.now().getTime();
  const ride = findRide(route, journeyBetween(pickup, drop), trip.departAt.getTime(), now);
  if (typeof ride === 'string') throw new Refusal(ride);
  return { pickupAt: new Date(ride.pickupAt) };
}

function toTripMatch({ trip, ride }: Match): TripMatch {
  return {
    id: trip.id,
    vehicleType: trip.vehicleType,
    departAt: new Date(trip.departAt).toISOString(),
    pickupAt: new Date(ride.pickupAt).toISOString(),
    freeKg: toKg(trip.freeGrams),
    ratePerKg: toRupees(trip.paisePerKg),
    pickupOffKm: ride.pickupOffKm,
    dropOffKm: ride.dropOffKm,
  };
}

/** The days that schedules fill and the week on either side of the day asked for, nearest first. */
function daysAround(asked: number, today: number): number[] {
  const days = new Set<number>();
  for (let day = today; day <= today + DAYS_KEPT_AHEAD; day++) days.add(day);
  const first = Math.max(today, asked - DAYS_EITHER_SIDE);
  for (let day = first; day <= asked + DAYS_EITHER_SIDE; day++) days.add(day);
  days.delete(asked);
  return [...days].sort((a, b) => Math.abs(a - asked) - Math.abs(b - asked) || a - b);
}

async function nearestDates(
  ctx: Context,
  open: OpenDay,
  asked: number,
  wanted: Wanted,
): Promise<string[]> {
  const dates: string[] = [];
  for (const day of daysAround(asked, dayOf(wanted.now))) {
    const index = await open(day);
    const [match] = await settle(ctx, index, index.any(wanted), wanted, 1);
    if (match) dates.push(indiaDate(startOfDay(day)));
    if (dates.length === NEAREST_DATES) break;
  }
  return dates.sort();
}

async function findPage(
  ctx: Context,
  open: OpenDay,
  day: number,
  wanted: Wanted,
): Promise<TripSearchResult> {
  const index = await open(day);
  const most = PAGE_SIZE + 1;
  const matches = await settle(ctx, index, index.first(wanted, most), wanted, most);
  if (matches.length === 0 && !wanted.after) {
    const [roomiest] = await settle(ctx, index, index.tooFull(wanted), wanted, 1);
    return {
      items: [],
      nextCursor: null,
      mostFreeKg: roomiest && toKg(roomiest.trip.freeGrams),
      nearestDates: await nearestDates(ctx, open, day, wanted),
    };
  }
  const last = matches.length > PAGE_SIZE ? matches[PAGE_SIZE - 1]?.trip : undefined;
  return {
    items: matches.slice(0, PAGE_SIZE).map(toTripMatch),
    nextCursor: last ? encodeCursor({ at: new Date(last.departAt), id: last.id }) : null,
  };
}

function journeyOf({ pickupLat, pickupLng, dropLat, dropLng }: JourneyQuery): Journey {
  return journeyBetween({ lat: pickupLat, lng: pickupLng }, { lat: dropLat, lng: dropLng });
}

/** One trip as a search would list it now, for a load of any weight. */
export async function checkTrip(ctx: Context, id: string, query: JourneyQuery): Promise<TripCheck> {
  const now = ctx.clock.now().getTime();
  const trip = (await selectTouchedTrips(ctx.database, [id], now)).find((row) => row.id === id);
  if (!trip?.routeId || trip.freeGrams === 0 || now >= trip.listedUntil) return { match: null };
  const ride = findRide(packPolyline(trip.polyline), journeyOf(query), trip.departAt, now);
  return { match: typeof ride === 'string' ? null : toTripMatch({ trip, ride }) };
}

/** Never call it inside a transaction. */
export async function searchTrips(ctx: Context, query: TripSearchQuery): Promise<TripSearchResult> {
  const cursor = query.cursor === undefined ? undefined : decodeCursor(query.cursor);
  const wanted: Wanted = {
    journey: journeyOf(query),
    grams: Math.max(1, toGrams(query.weightKg ?? 0)),
    now: ctx.clock.now().getTime(),
    after: cursor && { departAt: cursor.at.getTime(), id: cursor.id },
  };
  const day = dayOf(indiaInstant(query.date).getTime());
  return calendarOf(ctx).read(wanted.now, (open) => findPage(ctx, open, day, wanted));
}

/** Loads the coming days, today first, so that few searches have to wait for one. */
export async function loadComingDays(ctx: Context, stop?: AbortSignal): Promise<void> {
  for (let ahead = 0; ahead <= DAYS_KEPT_AHEAD && !stop?.aborted; ahead++) {
    const now = ctx.clock.now().getTime();
    await calendarOf(ctx).read(now, (open) => open(dayOf(now) + ahead));
  }
}

export function forgetOldChanges(ctx: Context): Promise<void> {
  return deleteOldChanges(ctx.db);
}
