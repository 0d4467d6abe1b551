import { hasEnded, nextStage, toPaise } from '@rural-cargo/shared';
import type { StageChange, StageEvent } from '@rural-cargo/shared/wire';
import { giveBookingBack } from '../fleet/allowance.service';
import { freeReservation } from '../fleet/reservations.service';
import { queueMessages } from '../notifications/notifications.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { emitToUsers } from '../platform/realtime';
import { changeLoad } from '../trips/trips.service';
import { partiesOf } from './booking-rules';
import { lockBooking, requireActor, saveBooking } from './bookings.service';
import type { BookingRow, BookingUpdate } from './bookings.sql';
import { invoiceBooking } from './invoicing.service';
import { insertStageEvent } from './stage-events.sql';

interface Transition {
  stage: StageEvent['stage'];
  at?: Date;
  lat?: number;
  lng?: number;
  change?: BookingUpdate;
  /** What the customer is told, where the stage's own message would mislead. */
  message?: 'released';
}

/** Gives back what an ended booking held: its hours, and its kg and allowance if it never moved. */
async function letGo(tx: Tx, before: BookingRow, cancelled: boolean): Promise<void> {
  if (!before.driverId) return;
  if (before.tripId) await changeLoad(tx, before.tripId, cancelled ? -before.weightGrams : 0, -1);
  else await freeReservation(tx, before.id);
  if (before.status === 'confirmed') await giveBookingBack(tx, before.driverId);
}

/** The one way that a booking changes stage. The caller holds its lock and has checked the step. */
export async function changeStage(
  tx: Tx,
  before: BookingRow,
  transition: Transition,
): Promise<BookingRow> {
  const {
    stage,
    at = tx.clock.now(),
    lat = null,
    lng = null,
    change,
    message = stage,
  } = transition;
  if (hasEnded(stage)) await letGo(tx, before, stage === 'cancelled');
  const booking = await saveBooking(tx, before.id, { ...change, status: stage });
  const { id: bookingId, version } = booking;
  const stored = await insertStageEvent(tx.db, { bookingId, stage, at, lat, lng });
  queueMessages(tx, { kind: message, to: [booking.customerId], booking });
  const event = { bookingId, version, stage, at: stored.at.toISOString(), lat, lng };
  tx.afterCommit(() => emitToUsers(tx.realtime, partiesOf(booking), 'stage:update', event));
  return booking;
}

export async function advanceStage(
  tx: Tx,
  driverId: string,
  bookingId: string,
  step: StageChange,
  at: Date,
): Promise<BookingRow> {
  const booking = await lockBooking(tx, bookingId);
  requireActor(booking, driverId, booking.driverId);
  const { stage, finalAmount, lat, lng } = step;
  if (stage === booking.status) return booking;
  if (booking.status === 'cancelled') throw new Refusal('booking_ended');
  if (stage !== nextStage(booking.status)) throw new Refusal('stage_out_of_order');
  if (stage !== 'delivered') return changeStage(tx, booking, { stage, at, lat, lng });
  const finalPaise = finalAmount === undefined ? booking.farePaise : toPaise(finalAmount);
  const delivered = await changeStage(tx, booking, { stage, at, lat, lng, change: { finalPaise } });
  await invoiceBooking(tx, delivered);
  return delivered;
}
