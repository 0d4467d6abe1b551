import { bookingSchema, idParams, type Booking } from '@rural-cargo/shared/wire';
import type { Tx } from '../platform/context';
import { write, type WriteRequest } from '../platform/http/api';
import { presentBooking } from './booking-view';
import type { BookingRow } from './bookings.service';

export const oneBooking = { params: idParams, response: { 200: bookingSchema } };

/** A write that answers with the whole booking, so that the phone needs no second call. */
export function writeBooking(
  request: WriteRequest,
  work: (tx: Tx) => Promise<BookingRow>,
): Promise<Booking> {
  return write(request, async (tx) => presentBooking(tx, await work(tx), request.userId));
}
