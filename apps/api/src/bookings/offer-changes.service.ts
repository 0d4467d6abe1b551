import type { OfferStatus } from '@rural-cargo/shared';
import { queueMessages } from '../notifications/notifications.service';
import {
  closeOffers,
  unclosedOffers,
  type OfferFilter,
  type OfferOutcome,
  type OfferRow,
} from '../offers/offers.service';
import type { Tx } from '../platform/context';
import { emitToUsers } from '../platform/realtime';
import { byId, follow } from '../platform/rows';
import { announceBooking, saveBooking } from './bookings.service';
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

/** The one way that an offer stops being pending. Gives the offers that it closed. */
async function recordOutcome(
  tx: Tx,
  filter: OfferFilter,
  outcome: OfferOutcome,
): Promise<OfferRow[]> {
  const closed = await closeOffers(tx, filter, outcome);
  if (closed.length === 0) return [];
  const changedIds = closed.map(({ bookingId }) => bookingId);
  const bookings = byId(await updateBookings(tx.db, changedIds, {}));
  for (const { id: offerId, bookingId, driverId, ownerId, status } of closed) {
    const { customerId, version } = follow(bookings, bookingId);
    const event = { bookingId, version, offerId, status };
    tx.afterCommit(() =>
      emitToUsers(tx.realtime, [customerId, driverId, ownerId], 'offer:update', event),
    );
  }
  return closed;
}

export async function settleOffers(
  tx: Tx,
  filter: OfferFilter,
  status: OfferStatus,
): Promise<void> {
  const ids = (await lockRequests(tx, filter)).map(({ id }) => id);
  if (ids.length > 0) await recordOutcome(tx, { by: 'id', ids }, { status });
}

/** Rejects the other offers, and takes the request off every driver's list. The caller holds its lock. */
export async function closeRequest(
  tx: Tx,
  booking: BookingRow,
  acceptedId?: string,
): Promise<void> {
  const outcome = { status: 'rejected', acceptedId } as const;
  const closed = await recordOutcome(tx, { by: 'bookingId', ids: [booking.id] }, outcome);
  const losers = closed
    .filter(({ status }) => status === 'rejected')
    .map(({ driverId }) => driverId);
  queueMessages(tx, { kind: 'offer_lost', to: losers, booking });
  const asked = await recipientsOf(tx, [booking.id]);
  // A phone ignores a version that it already has.
  announceBooking(
    tx,
    await saveBooking(tx, booking.id),
    asked.map(({ driverId }) => driverId),
  );
}
