import { covers, driversById, type DriverRow } from '../fleet/drivers.service';
import { vehiclesDrivenBy, type VehicleRow } from '../fleet/vehicles.service';
import { offersOn } from '../offers/offers.service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { isOpen, isParty, typesAsked } from './booking-rules';
import { getBooking, type BookingRow } from './bookings.service';
import { recipientsOf } from './recipients.service';

export function isOfTypeAsked(vehicle: VehicleRow, booking: BookingRow): boolean {
  return vehicle.active && typesAsked(booking).includes(vehicle.type);
}

/** Whether a broadcast would reach this driver now, though it may have gone out before. */
export function reaches(booking: BookingRow, driver: DriverRow, vehicles: VehicleRow[]): boolean {
  return (
    booking.broadcastAt !== null &&
    booking.customerId !== driver.id &&
    !booking.unaskedDriverIds.includes(driver.id) &&
    covers(driver, booking.pickup) &&
    vehicles.some((vehicle) => isOfTypeAsked(vehicle, booking))
  );
}

/** Also true once the request has closed, so that an answer that was queued is told why it failed. */
export async function isAsked(ctx: Context, booking: BookingRow, userId: string): Promise<boolean> {
  if ((await recipientsOf(ctx, [booking.id], userId)).length > 0) return true;
  const driver = (await driversById(ctx, [userId])).get(userId);
  return !!driver && reaches(booking, driver, await vehiclesDrivenBy(ctx, [userId]));
}

/** Its parties may read a booking, and so may a driver who was asked and an owner who offered. */
export async function getReadableBooking(
  ctx: Context,
  id: string,
  userId: string,
): Promise<BookingRow> {
  const booking = await getBooking(ctx, id);
  const mayRead =
    isParty(booking, userId) ||
    (await recipientsOf(ctx, [id], userId)).length > 0 ||
    (isOpen(ctx, booking) && (await isAsked(ctx, booking, userId))) ||
    (await offersOn(ctx, [id])).some(({ ownerId }) => ownerId === userId);
  return found(mayRead && booking);
}
