import { getBooking, type BookingRow } from '../bookings/bookings.service';
import { lockRequests } from '../bookings/offer-changes.service';
import { lockCrew, type Crew } from '../fleet/crew.service';
import type { Tx } from '../platform/context';
import { present } from '../platform/rows';

/** All that hiring this vehicle changes: its crew, the request, and the others that it has offers on. */
export async function lockHire(
  tx: Tx,
  vehicleId: string,
  bookingId: string,
): Promise<{ crew: Crew; booking: BookingRow }> {
  const crew = await lockCrew(tx, vehicleId);
  const driverIds = present([crew.vehicle.driverId]);
  await lockRequests(tx, { by: 'driverId', ids: driverIds }, [bookingId]);
  return { crew, booking: await getBooking(tx, bookingId) };
}
