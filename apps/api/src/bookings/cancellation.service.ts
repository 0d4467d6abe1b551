import { canCancel, hasEnded, type EndReason } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import { endAcceptedOffer } from '../offers/offers.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { bookingStatus } from './booking-rules';
import { lockBooking, requireActor, type BookingRow } from './bookings.service';
import { recordBreakdown } from './breakdown.service';
import { closeRequest } from './offer-changes.service';
import { changeStage } from './stages.service';

type Cancellation = NonNullable<Booking['cancellation']>;

async function cancel(
  tx: Tx,
  booking: BookingRow,
  cancellation: Cancellation,
  at?: Date,
): Promise<BookingRow> {
  if (booking.status === 'cancelled') return booking;
  const { by } = cancellation;
  const status = bookingStatus(tx, booking);
  if (hasEnded(status)) throw new Refusal('booking_ended');
  if (!canCancel(status) && by !== 'operator') throw new Refusal('already_picked_up');
  const released = by === 'driver' || by === 'owner';
  if (status === 'requested') {
    await closeRequest(tx, booking, { status: 'rejected', endReason: 'request_cancelled' });
  } else if (!booking.tripId) {
    await endAcceptedOffer(tx, booking.id, released);
  }
  if (cancellation.reason === 'breakdown') await recordBreakdown(tx, booking);
  return changeStage(tx, booking, {
    stage: 'cancelled',
    at,
    change: { cancellation: JSON.stringify(cancellation) },
    event: released ? 'released' : 'cancelled',
  });
}

export async function cancelBooking(
  tx: Tx,
  customerId: string,
  id: string,
  at?: Date,
): Promise<BookingRow> {
  const booking = await lockBooking(tx, id);
  requireActor(booking, customerId, booking.customerId);
  return cancel(tx, booking, { by: 'customer', reason: null }, at);
}

export async function releaseBooking(
  tx: Tx,
  userId: string,
  id: string,
  reason: EndReason,
  at?: Date,
): Promise<BookingRow> {
  const booking = await lockBooking(tx, id);
  requireActor(booking, userId, booking.driverId, booking.ownerId);
  return cancel(tx, booking, { by: booking.driverId === userId ? 'driver' : 'owner', reason }, at);
}

/** For the operator, who may end a booking that is stuck at any stage. */
export async function closeBooking(tx: Tx, id: string): Promise<BookingRow> {
  return cancel(tx, await lockBooking(tx, id), { by: 'operator', reason: null });
}
