import { BOOKING_STATUSES, isLive, toKg, toRupees } from '@rural-cargo/shared';
import type {
  Booking,
  BookingListQuery,
  BookingPage,
  Position,
  StageEvent,
} from '@rural-cargo/shared/wire';
import { invoicesOf } from '../billing/billing.service';
import { loadDirectory } from '../fleet/directory.service';
import { positionsOf, type PositionRow } from '../fleet/drivers.service';
import { liveOffers, offersOn, toOffer } from '../offers/offers.service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { groupBy, present } from '../platform/rows';
import { bookingStatus, directDriverOf, isParty } from './booking-rules';
import { bookingsOf } from './bookings.service';
import type { BookingRow } from './bookings.sql';
import { loadRequestView } from './request-view';
import { selectStageEvents, type StageEventRow } from './stage-events.sql';

/** A driver who was only asked sees the request and that it closed, not who won or at what price. */
function asSeenBy(readerId: string, row: BookingRow): BookingRow {
  if (isParty(row, readerId)) return row;
  return {
    ...row,
    status: row.driverId ? 'confirmed' : row.status,
    cancellation: row.driverId ? null : row.cancellation,
    driverId: null,
    ownerId: null,
    vehicleId: null,
    farePaise: directDriverOf(row) ? row.farePaise : 0,
    finalPaise: null,
    rating: null,
  };
}

function toEvents(rows: StageEventRow[] = []): StageEvent[] {
  return rows
    .sort((a, b) => BOOKING_STATUSES.indexOf(a.stage) - BOOKING_STATUSES.indexOf(b.stage))
    .map((row) => ({ ...row, id: `${row.bookingId}:${row.stage}`, at: row.at.toISOString() }));
}

export function toPosition({ lat, lng, near, at }: PositionRow): Position {
  return { lat, lng, near, at: at.toISOString() };
}

/**
 * Whole bookings, so that any screen needs one call, in a fixed number of queries. With positions,
 * a list changes whenever a vehicle moves, and a poll would have to send all of it again.
 */
export async function presentBookings(
  ctx: Context,
  stored: BookingRow[],
  readerId: string,
  { withPositions = false } = {},
): Promise<Booking[]> {
  if (stored.length === 0) return [];
  const rows = stored.map((row) => asSeenBy(readerId, row));
  const ownIds = rows.filter((row) => isParty(row, readerId)).map(({ id }) => id);
  const requests = rows.filter(({ hireType }) => hireType === 'fixed');
  const tracked = withPositions ? rows.filter(({ status }) => isLive(status)) : [];
  const [offerRows, eventRows, invoices, positions, requestView] = await Promise.all([
    offersOn(
      ctx,
      requests.map(({ id }) => id),
    ),
    selectStageEvents(ctx.db, ownIds),
    invoicesOf(ctx, ownIds),
    positionsOf(ctx, present(tracked.map(({ driverId }) => driverId))),
    loadRequestView(ctx, requests, readerId),
  ]);
  const asked = requests.map((row) => ({
    driverId: row.directDriverId,
    vehicleId: row.directVehicleId,
  }));
  const directory = await loadDirectory(ctx, [...rows, ...offerRows, ...asked]);
  const offersByBooking = groupBy(offerRows, ({ bookingId }) => bookingId);
  const eventsByBooking = groupBy(eventRows, ({ bookingId }) => bookingId);

  return rows.map((row) => {
    const { id, customerId, driverId, vehicleId } = row;
    const offers = offersByBooking.get(id) ?? [];
    const live = liveOffers(ctx, offers);
    const position = driverId && isLive(row.status) ? positions.get(driverId) : undefined;
    const mayCallCustomer = isParty(row, readerId) || directDriverOf(row) === readerId;
    return {
      id,
      ref: String(row.ref),
      version: row.version,
      hireType: row.hireType,
      status: bookingStatus(ctx, row, live.length > 0),
      customerId,
      customer: directory.person(customerId, mayCallCustomer),
      driverId,
      driver: driverId ? directory.driver(driverId, true) : null,
      ownerId: row.ownerId ?? undefined,
      vehicleId,
      vehicle: vehicleId ? directory.vehicle(vehicleId) : null,
      tripId: row.tripId,
      pickup: row.pickup,
      drop: row.dropOff,
      pickupAt: row.pickupAt.toISOString(),
      items: row.items.map((item, index) => ({ ...item, id: `${id}:${index + 1}`, bookingId: id })),
      weightKg: toKg(row.weightGrams),
      note: row.note,
      fareEstimate: toRupees(row.farePaise),
      finalAmount: row.finalPaise === null ? null : toRupees(row.finalPaise),
      rating: row.rating,
      cancellation: row.cancellation,
      brokenDown: row.brokenDown || undefined,
      events: toEvents(eventsByBooking.get(id)),
      // A fix from before the booking belongs to someone else's job.
      position: position && position.at >= row.createdAt ? toPosition(position) : null,
      invoices: invoices.get(id) ?? [],
      offers: offers
        .filter((offer) => [customerId, offer.driverId, offer.ownerId].includes(readerId))
        .map((offer) => toOffer(ctx, offer, directory)),
      request: requestView(row, live, directory),
      createdAt: row.createdAt.toISOString(),
    };
  });
}

export async function presentBooking(
  ctx: Context,
  row: BookingRow,
  readerId: string,
): Promise<Booking> {
  return found((await presentBookings(ctx, [row], readerId, { withPositions: true }))[0]);
}

export async function listBookings(
  ctx: Context,
  userId: string,
  query: BookingListQuery,
  withPositions: boolean,
): Promise<BookingPage> {
  const { items, nextCursor } = await bookingsOf(ctx, userId, query);
  if (items.length > 0 || query.cursor) {
    return { items: await presentBookings(ctx, items, userId, { withPositions }), nextCursor };
  }
  const unfiltered = await bookingsOf(ctx, userId, { as: query.as });
  return { items: [], nextCursor, neverBooked: unfiltered.items.length === 0 };
}
