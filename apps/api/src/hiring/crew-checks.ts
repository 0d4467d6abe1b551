import { toKg } from '@rural-cargo/shared';
import { hoursOfHire } from '../bookings/booking-rules';
import type { BookingRow } from '../bookings/bookings.service';
import type { Pairing } from '../fleet/reservations.service';
import type { VehicleRow } from '../fleet/vehicles.service';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { busyTest } from '../trips/trips.service';

export function requireRoom(vehicle: VehicleRow, grams: number): void {
  if (vehicle.capacityGrams >= grams) return;
  throw new Refusal('vehicle_too_small', { params: { capacityKg: toKg(vehicle.capacityGrams) } });
}

export async function requireFree(
  ctx: Context,
  pairing: Pairing,
  hire: Pick<BookingRow, 'pickupAt' | 'roadKm'>,
): Promise<void> {
  const isBusy = await busyTest(ctx, [pairing], hoursOfHire(hire));
  if (isBusy(pairing)) throw new Refusal('vehicle_busy');
}
