import type { OfferStatus } from '@rural-cargo/shared';
import { queueMessages } from '../notifications/notifications.service';
import {
  closeOffers,
  unclosedOffers,
  type OfferFilter,
  type OfferRow,
} from '../offers/offers.service';
import type { Tx } from '../platform/context';
import { emitToUsers } from '../platform/realtime';
import { byId, follow } from '../platform/sql';
import { announceBooking, saveBooking } from './bookings.service';
import { updateBookings, type BookingRow } from './bookings.sql';
import { recipientsOf } from './recipients.service';

/** The one way that an offer stops being pending. Gives the offers that it closed. */
export async function settleOffers(
  tx: Tx,
  filter: OfferFilter,
  status: OfferStatus,
  asOf = tx.clock.now(),
): Promise<OfferRow[]> {
  const pending = await unclosedOffers(tx, filter);
  if (pending.length === 0) return [];
  // Raising the versions first also takes the bookings' locks before the offers'.
  const bookings = byId(
    await updateBookings(
      tx.db,
      pending.map(({ bookingId }) => bookingId),
      {},
    ),
  );
  const closed = await closeOffers(tx, pending, status, asOf);
  for (const { id: offerId, bookingId, driverId, ownerId, status: outcome } of closed) {
    const { customerId, version } = follow(bookings, bookingId);
    const event = { bookingId, version, offerId, status: outcome };
    tx.afterCommit(() =>
      emitToUsers(tx.realtime, [customerId, driverId, ownerId], 'offer:update', event),
    );
  }
  return closed;
}

/** Rejects what is still pending, and takes the request off every driver's list. */
export async function closeRequest(tx: Tx, booking: BookingRow): Promise<void> {
  const closed = await settleOffers(tx, { by: 'bookingId', ids: [booking.id] }, 'rejected');
  const losers = closed
    .filter(({ status }) => status === 'rejected')
    .map(({ driverId }) => driverId);
  if (losers.length > 0) await queueMessages(tx, { kind: 'offer_lost', to: losers, booking });
  const asked = await recipientsOf(tx, [booking.id]);
  // A phone ignores a version that it already has.
  announceBooking(
    tx,
    await saveBooking(tx, booking.id),
    asked.map(({ driverId }) => driverId),
  );
}
