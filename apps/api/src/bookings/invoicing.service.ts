import { toContact, usersById } from '../auth/users.service';
import { issueInvoice } from '../billing/billing.service';
import { getVehicle } from '../fleet/vehicles.service';
import type { Tx } from '../platform/context';
import { follow } from '../platform/rows';
import { partiesOf } from './booking-rules';
import type { BookingRow } from './bookings.sql';
import { selectStageEvents } from './stage-events.sql';

/** The final invoice once there is a final amount, and a proforma before. Call it last: numbers take turns. */
export async function invoiceBooking(tx: Tx, booking: BookingRow): Promise<void> {
  const { customerId, driverId, ownerId, vehicleId, farePaise, finalPaise } = booking;
  if (!driverId || !ownerId || !vehicleId) throw new Error('Only a confirmed booking is invoiced');
  const users = await usersById(tx, partiesOf(booking));
  const { regNo, type } = await getVehicle(tx, vehicleId);
  const events = finalPaise === null ? [] : await selectStageEvents(tx.db, [booking.id]);
  await issueInvoice(tx, {
    kind: finalPaise === null ? 'proforma' : 'final',
    bookingId: booking.id,
    ref: booking.ref,
    language: follow(users, customerId).language,
    customer: toContact(follow(users, customerId), true),
    carrier: toContact(follow(users, ownerId), true),
    driver: toContact(follow(users, driverId), true),
    vehicle: { regNo, type },
    pickup: booking.pickup,
    drop: booking.dropOff,
    pickupAt: events.find(({ stage }) => stage === 'picked_up')?.at ?? booking.pickupAt,
    items: booking.items,
    agreedPaise: farePaise,
    totalPaise: finalPaise ?? farePaise,
  });
}
