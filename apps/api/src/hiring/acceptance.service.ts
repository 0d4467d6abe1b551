import { holdUser, requireGoodStanding } from '../auth/users.service';
import { isOpen } from '../bookings/booking-rules';
import { requirePriceSeen, type BookingRow } from '../bookings/bookings.service';
import { confirmBooking } from '../bookings/confirmation.service';
import { requireReady } from '../fleet/crew.service';
import { getOffer, offerStatus } from '../offers/offers.service';
import type { Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { requireFreeForHire, requireRoom } from './crew-checks';
import { lockHire } from './hire-lock.service';

export async function acceptOffer(
  tx: Tx,
  customerId: string,
  offerId: string,
  expectedAmount?: number,
): Promise<BookingRow> {
  const { bookingId, vehicleId } = await getOffer(tx, offerId);
  const customer = await holdUser(tx, customerId);
  const { crew, booking } = await lockHire(tx, vehicleId, bookingId);
  found(booking.customerId === customerId);
  requireGoodStanding(customer);
  const offer = await getOffer(tx, offerId);
  if (offer.status === 'accepted') return booking;

  const status = offerStatus(tx, offer);
  if (status === 'expired') throw new Refusal('offer_expired');
  if (!isOpen(tx, booking)) throw new Refusal('request_closed');
  // These come before the offer's own state, because they are why an offer gets withdrawn.
  await requireFreeForHire(tx, offer, booking);
  requireReady(tx, crew, customerId);
  if (status !== 'pending' || crew.driver.user.id !== offer.driverId)
    throw new Refusal('offer_closed');
  requireRoom(crew.vehicle, booking.weightGrams);
  requirePriceSeen(expectedAmount, offer.paise);
  return confirmBooking(tx, booking, crew, offer.paise, offerId);
}
