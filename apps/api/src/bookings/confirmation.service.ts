import { countBooking, giveBookingBack, isBlocked } from '../fleet/allowance.service';
import { pairingOf, type DrivenCrew } from '../fleet/crew.service';
import type { Reservation } from '../fleet/reservations.service';
import { announceFleetChange } from '../fleet/vehicles.service';
import { recordHandOver } from '../offers/offers.service';
import type { Tx } from '../platform/context';
import { present } from '../platform/rows';
import { addLoad, holdHours, hoursOfTrip } from '../trips/trips.service';
import { hoursOfHire, partiesOf } from './booking-rules';
import { announceBooking, saveBooking, tellOfBooking } from './bookings.service';
import type { BookingRow } from './bookings.sql';
import { invoiceBooking } from './invoicing.service';
import { closeRequest, withdrawOffers } from './offer-changes.service';
import { changeStage } from './stages.service';

/** Counts the job against its driver's allowance, and withdraws the offers that he cannot now keep. */
async function commitDriver(tx: Tx, work: Reservation): Promise<void> {
  const driver = await countBooking(tx, work.driverId);
  await withdrawOffers(tx, { crew: work, during: work }, 'hours_taken');
  if (isBlocked(tx, driver)) await withdrawOffers(tx, { crew: work }, 'allowance_exhausted');
}

/** A shared booking takes its kg and its trip's hours; a fixed hire ends its request and takes its own. */
async function takeVehicle(
  tx: Tx,
  booking: BookingRow,
  crew: DrivenCrew,
  offerId?: string,
): Promise<Reservation> {
  if (booking.tripId) return hoursOfTrip(await addLoad(tx, booking.tripId, booking.weightGrams));
  await closeRequest(tx, booking, {
    status: 'rejected',
    endReason: 'other_chosen',
    acceptedId: offerId,
  });
  const work = { bookingId: booking.id, ...pairingOf(crew), ...hoursOfHire(booking) };
  await holdHours(tx, work);
  return work;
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
  await commitDriver(tx, await takeVehicle(tx, booking, crew, offerId));
  const change = { ...pairingOf(crew), ownerId: crew.owner.id, farePaise };
  const event = booking.tripId ? 'load_booked' : 'hire_confirmed';
  const confirmed = await changeStage(tx, booking, { stage: 'confirmed', event, change });
  if (change.ownerId !== change.driverId) announceFleetChange(tx, [change.ownerId]);
  await invoiceBooking(tx, confirmed);
  return confirmed;
}

/** Hands a live booking to its vehicle's new driver, who already holds the hours of its `work`. */
export async function handOver(tx: Tx, before: BookingRow, work: Reservation): Promise<void> {
  await commitDriver(tx, work);
  const booking = await saveBooking(tx, before.id, { driverId: work.driverId });
  if (before.driverId) await giveBookingBack(tx, before.driverId);
  if (!booking.tripId) await recordHandOver(tx, booking.id, work.driverId);
  tellOfBooking(tx, 'taken_from_old_driver', booking, { ids: present([before.driverId]) });
  tellOfBooking(tx, 'handed_to_new_driver', booking);
  announceBooking(tx, booking, [...partiesOf(booking), before.driverId]);
  await invoiceBooking(tx, booking);
}

/** The customer looks out for a plate and a type, so a change to either is confirmed to her afresh. */
export async function reconfirmVehicle(tx: Tx, { id }: BookingRow): Promise<void> {
  const booking = await saveBooking(tx, id);
  tellOfBooking(tx, 'plate_or_type_changed', booking);
  announceBooking(tx, booking, partiesOf(booking));
  await invoiceBooking(tx, booking);
}
