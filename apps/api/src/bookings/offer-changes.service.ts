import type { OfferEndReason } from '@rural-cargo/shared';
import {
  closeOffers,
  liveOffers,
  unclosedOffers,
  type OfferFilter,
  type OfferOutcome,
  type OfferRow,
} from '../offers/offers.service';
import type { Tx } from '../platform/context';
import { emitToUsers } from '../platform/realtime';
import { byId, follow } from '../platform/rows';
import { directDriverOf, isOpen } from './booking-rules';
import { announceBooking, saveBooking, tellOfBooking } from './bookings.service';
import { lockRequestRows, updateBookings, type BookingRow } from './bookings.sql';
import { recipientsOf } from './recipients.service';

/**
 * Locks these requests and those that the offers are on, and gives the offers. A write that may touch
 * several requests calls this first, with them all, and holds what stops new offers from joining.
 */
export async function lockRequests(
  tx: Tx,
  filter: OfferFilter,
  requestIds: string[] = [],
): Promise<OfferRow[]> {
  const offers = await unclosedOffers(tx, filter);
  const ids = [...requestIds, ...offers.map(({ bookingId }) => bookingId)];
  if (ids.length > 0) await lockRequestRows(tx.db, ids);
  return offers;
}

type Withdrawal = Exclude<
  OfferEndReason,
  'other_chosen' | 'request_cancelled' | `booking_${string}`
>;

type ClosedOffer = { offer: OfferRow; booking: BookingRow };

/** The one way that an offer stops being pending. The caller holds its request's lock. */
export async function recordOutcome(
  tx: Tx,
  filter: OfferFilter,
  outcome: OfferOutcome,
): Promise<ClosedOffer[]> {
  const offers = await closeOffers(tx, filter, outcome);
  if (offers.length === 0) return [];
  const changedIds = offers.map(({ bookingId }) => bookingId);
  const bookings = byId(await updateBookings(tx.db, changedIds, {}));
  return offers.map((offer) => {
    const { id: offerId, bookingId, driverId, ownerId, status } = offer;
    const booking = follow(bookings, bookingId);
    const event = { bookingId, version: booking.version, offerId, status };
    tx.afterCommit(() =>
      emitToUsers(tx.realtime, [booking.customerId, driverId, ownerId], 'offer:update', event),
    );
    return { offer, booking };
  });
}

/** Ends offers on requests that go on. Tells each driver why, and a customer who has none left. */
async function endOffers(tx: Tx, filter: OfferFilter, withdrawal?: Withdrawal): Promise<void> {
  const ids = (await lockRequests(tx, filter)).map(({ id }) => id);
  if (ids.length === 0) return;
  const outcome = { status: withdrawal ? 'withdrawn' : 'expired', endReason: withdrawal } as const;
  const closed = (await recordOutcome(tx, { by: 'id', ids }, outcome)).filter(({ booking }) =>
    isOpen(tx, booking),
  );
  for (const { offer, booking } of closed) {
    const why = (offer.status === 'withdrawn' && withdrawal) || 'expired';
    tellOfBooking(tx, `offer_${why}`, booking, { ids: [offer.driverId] });
  }
  const requests = byId(closed.map(({ booking }) => booking));
  const remaining = await unclosedOffers(tx, { by: 'bookingId', ids: [...requests.keys()] });
  for (const { bookingId } of liveOffers(tx, remaining)) requests.delete(bookingId);
  for (const booking of requests.values()) tellOfBooking(tx, 'last_live_offer_gone', booking);
}

export function withdrawOffers(tx: Tx, filter: OfferFilter, reason: Withdrawal): Promise<void> {
  return endOffers(tx, filter, reason);
}

export function expireOffers(tx: Tx): Promise<void> {
  return endOffers(tx, { expiredBy: tx.clock.now() });
}

/** Ends its offers, and takes the request off every driver's list. The caller holds its lock. */
export async function closeRequest(
  tx: Tx,
  booking: BookingRow,
  outcome: OfferOutcome,
): Promise<void> {
  const closed = await recordOutcome(tx, { by: 'bookingId', ids: [booking.id] }, outcome);
  // The driver of a direct request hears how it ended as one of its parties.
  const losers = closed
    .filter(
      ({ offer }) => offer.status === 'rejected' && offer.driverId !== directDriverOf(booking),
    )
    .map(({ offer }) => offer.driverId);
  tellOfBooking(tx, 'offer_lost', booking, { ids: losers });
  const asked = await recipientsOf(tx, [booking.id]);
  // A phone ignores a version that it already has.
  announceBooking(
    tx,
    await saveBooking(tx, booking.id),
    asked.map(({ driverId }) => driverId),
  );
}
