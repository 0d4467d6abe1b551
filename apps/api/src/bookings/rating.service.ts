import { addRating } from '../fleet/drivers.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import {
  announceBooking,
  lockBooking,
  requireActor,
  saveBooking,
  tellOfBooking,
  type BookingRow,
} from './bookings.service';

export async function rateBooking(
  tx: Tx,
  customerId: string,
  id: string,
  stars: number,
): Promise<BookingRow> {
  const booking = await lockBooking(tx, id);
  requireActor(booking, customerId, booking.customerId);
  if (booking.status !== 'delivered' || !booking.driverId) throw new Refusal('not_delivered');
  if ([booking.driverId, booking.ownerId].includes(customerId)) {
    throw new Refusal('not_allowed', { detail: 'One cannot rate a trip on one’s own vehicle.' });
  }
  if (booking.rating !== null) throw new Refusal('already_rated');
  await addRating(tx, booking.driverId, stars);
  const rated = await saveBooking(tx, id, { rating: stars });
  tellOfBooking(tx, 'rated', rated);
  announceBooking(tx, rated, [rated.driverId, rated.ownerId]);
  return rated;
}
