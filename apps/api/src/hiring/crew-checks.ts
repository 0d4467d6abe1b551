import { toKg } from '@rural-cargo/shared';
import { hoursOfHire } from '../bookings/booking-rules';
import type { BookingRow } from '../bookings/bookings.service';
import { requireFree, type Pairing } from '../fleet/reservations.service';
import type { VehicleRow } from '../fleet/vehicles.service';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';

export function requireRoom(vehicle: VehicleRow, grams: number): void {
  if (vehicle.capacityGrams >= grams) return;
  throw new Refusal('vehicle_too_small', { params: { capacityKg: toKg(vehicle.capacityGrams) } });
}

export function requireFreeForHire(
  ctx: Context,
  { vehicleId, driverId }: Pairing,
  hire: Pick<BookingRow, 'pickupAt' | 'roadKm'>,
): Promise<void> {
  return requireFree(ctx, { vehicleId, driverId, ...hoursOfHire(hire) });
}
