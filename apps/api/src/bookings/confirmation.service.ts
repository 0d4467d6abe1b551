import { countBooking, giveBookingBack, isBlocked } from '../fleet/allowance.service';
import { pairingOf, type DrivenCrew } from '../fleet/crew.service';
import { freeReservation, reserve } from '../fleet/reservations.service';
import { queueMessages } from '../notifications/notifications.service';
import type { Tx } from '../platform/context';
import { changeLoad, getTrip, hoursOfTrip } from '../trips/trips.service';
import { hoursOfHire, partiesOf } from './booking-rules';
import { announceBooking, saveBooking } from './bookings.service';
import type { BookingRow } from './bookings.sql';
import { invoiceBooking } from './invoicing.service';
import { closeRequest, settleOffers } from './offer-changes.service';
import { changeStage } from './stages.service';

/** Takes the driver's allowance and a fixed hire's hours, and withdraws offers he cannot now keep. */
async function commitCrew(tx: Tx, booking: BookingRow, crew: DrivenCrew): Promise<void> {
  const pairing = pairingOf(crew);
  const { tripId } = booking;
  const hours = tripId ? hoursOfTrip(await getTrip(tx, tripId)) : hoursOfHire(booking);
  if (!tripId) await reserve(tx, booking.id, pairing, hours);
  const blocked = isBlocked(tx, await countBooking(tx, pairing.driverId));
  await settleOffers(tx, { crew: pairing, during: blocked ? undefined : hours }, 'withdrawn');
}

/**
 * The one way that a booking is confirmed. The caller holds the locks of the crew and of its trip
 * or requests, and has checked that the crew is ready and has the room.
 */
export async function confirmBooking(
  tx: Tx,
  booking: BookingRow,
  crew: DrivenCrew,
  farePaise: number,
  offerId?: string,
): Promise<BookingRow> {
  if (booking.tripId) await changeLoad(tx, booking.tripId, booking.weightGrams, 1);
  else await closeRequest(tx, booking, offerId);
  await commitCrew(tx, booking, crew);
  const change = { ...pairingOf(crew), ownerId: crew.owner.id, farePaise };
  const confirmed = await changeStage(tx, booking, { stage: 'confirmed', change });
  const kind = booking.tripId ? 'new_load' : 'offer_accepted';
  queueMessages(tx, { kind, to: [change.driverId], booking });
  await invoiceBooking(tx, confirmed);
  return confirmed;
}

/** Hands a booking that is not yet picked up to its vehicle's new driver. */
export async function handOver(tx: Tx, before: BookingRow, crew: DrivenCrew): Promise<void> {
  const { driverId } = pairingOf(crew);
  await freeReservation(tx, before.id);
  await commitCrew(tx, before, crew);
  const booking = await saveBooking(tx, before.id, { driverId });
  if (before.driverId) {
    await giveBookingBack(tx, before.driverId);
    queueMessages(tx, { kind: 'job_cancelled', to: [before.driverId], booking });
  }
  queueMessages(tx, { kind: 'driver_changed', to: [booking.customerId], booking });
  queueMessages(tx, { kind: 'job_assigned', to: [driverId], booking });
  announceBooking(tx, booking, [...partiesOf(booking), before.driverId]);
  await invoiceBooking(tx, booking);
}
