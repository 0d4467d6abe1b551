import { FIXED_HIRE, travelMs, type BookingStatus, type VehicleType } from '@rural-cargo/shared';
import { shifted } from '../platform/clock';
import type { Context } from '../platform/context';
import { present } from '../platform/rows';
import type { Hours } from '../platform/sql';
import type { BookingRow } from './bookings.sql';

export function requestExpiry(booking: BookingRow): Date {
  return shifted(booking.pickupAt, FIXED_HIRE.requestGraceMs);
}

/** A request with a pickup time at or before this has expired. */
export function expiryCutoff(ctx: Context): Date {
  return shifted(ctx.clock.now(), -FIXED_HIRE.requestGraceMs);
}

export function isOpen(ctx: Context, booking: BookingRow): boolean {
  return booking.status === 'requested' && booking.pickupAt > expiryCutoff(ctx);
}

export function bookingStatus(
  ctx: Context,
  booking: BookingRow,
  hasLiveOffer = false,
): BookingStatus {
  if (booking.status !== 'requested') return booking.status;
  if (!isOpen(ctx, booking)) return 'expired';
  return hasLiveOffer ? 'quoted' : 'requested';
}

/** The one driver who is asked, until the request goes to everyone. */
export function directDriverOf(booking: BookingRow): string | null {
  return booking.broadcastAt ? null : booking.directDriverId;
}

export function typesAsked({ vehicleType, otherVehicleTypes }: BookingRow): VehicleType[] {
  return [...new Set(present([vehicleType, ...otherVehicleTypes]))];
}

export function partiesOf(booking: BookingRow): string[] {
  return [...new Set(present([booking.customerId, booking.driverId, booking.ownerId]))];
}

export function isParty(booking: BookingRow, userId: string): boolean {
  return partiesOf(booking).includes(userId);
}

/** The hours for which a fixed hire holds its vehicle and driver. */
export function hoursOfHire({ pickupAt, roadKm }: Pick<BookingRow, 'pickupAt' | 'roadKm'>): Hours {
  return { from: pickupAt, to: shifted(pickupAt, travelMs(roadKm ?? 0) + FIXED_HIRE.turnaroundMs) };
}
