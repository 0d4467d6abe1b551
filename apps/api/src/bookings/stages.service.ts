import { hasEnded, nextStage, toPaise } from '@rural-cargo/shared';
import type { StageChange, StageEvent } from '@rural-cargo/shared/wire';
import { giveBookingBack } from '../fleet/allowance.service';
import { freeReservation } from '../fleet/reservations.service';
import { announceFleetChange } from '../fleet/vehicles.service';
import type { EventOf } from '../notifications/telling.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { emitToUsers } from '../platform/realtime';
import { rejoinSchedule } from '../schedules/generation.service';
import { endLoad } from '../trips/trips.service';
import { partiesOf } from './booking-rules';
import { lockBooking, requireActor, saveBooking, tellOfBooking } from './bookings.service';
import type { BookingRow, BookingUpdate } from './bookings.sql';
import { invoiceBooking } from './invoicing.service';
import { insertStageEvent } from './stage-events.sql';

interface Transition {
  stage: StageEvent['stage'];
  at?: Date;
  lat?: number;
  lng?: number;
  change?: BookingUpdate;
  event: EventOf<'booking'>;
}

/** Gives back what an ended booking held: its hours, and its kg and allowance if it never moved. */
async function letGo(tx: Tx, before: BookingRow, cancelled: boolean): Promise<void> {
  if (!before.driverId) return;
  const freedGrams = cancelled ? before.weightGrams : 0;
  if (before.tripId) await rejoinSchedule(tx, await endLoad(tx, before.tripId, freedGrams));
  else await freeReservation(tx, { bookingId: before.id });
  if (before.ownerId !== before.driverId) announceFleetChange(tx, [before.ownerId]);
  if (before.status === 'confirmed') await giveBookingBack(tx, before.driverId);
}

/** The one way that a booking changes stage. The caller holds its lock and has checked the step. */
export async function changeStage(
  tx: Tx,
  before: BookingRow,
  transition: Transition,
): Promise<BookingRow> {
  const { stage, at = tx.clock.now(), lat = null, lng = null, change, event } = transition;
  if (hasEnded(stage)) await letGo(tx, before, stage === 'cancelled');
  const booking = await saveBooking(tx, before.id, { ...change, status: stage, brokenDown: false });
  const { id: bookingId, version } = booking;
  const stored = await insertStageEvent(tx.db, { bookingId, stage, at, lat, lng });
  tellOfBooking(tx, event, booking);
  const update = { bookingId, version, stage, at: stored.at.toISOString(), lat, lng };
  tx.afterCommit(() => emitToUsers(tx.realtime, partiesOf(booking), 'stage:update', update));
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
  if (stage === 'confirmed' || stage !== nextStage(booking.status))
    throw new Refusal('stage_out_of_order');
  const transition = { stage, event: stage, at, lat, lng };
  if (stage !== 'delivered') return changeStage(tx, booking, transition);
  const finalPaise = finalAmount === undefined ? booking.farePaise : toPaise(finalAmount);
  const delivered = await changeStage(tx, booking, { ...transition, change: { finalPaise } });
  await invoiceBooking(tx, delivered);
  return delivered;
}
