import { sharedFarePaise, toKg, totalGrams } from '@rural-cargo/shared';
import type { NewSharedBooking } from '@rural-cargo/shared/wire';
import { holdUser, requireGoodStanding } from '../auth/users.service';
import { requireReady } from '../fleet/crew.service';
import { reservedAmong } from '../fleet/reservations.service';
import { locateOnTrip } from '../matching/matching.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { freeGrams, hoursOfTrip, isTakingLoads, lockTrip } from '../trips/trips.service';
import { addBooking, requirePriceSeen, type BookingRow } from './bookings.service';
import { confirmBooking } from './confirmation.service';

/** Checks the whole match again under the trip's lock: the search may be hours old. */
export async function bookShared(
  tx: Tx,
  customerId: string,
  input: NewSharedBooking,
): Promise<BookingRow> {
  requireGoodStanding(await holdUser(tx, customerId));
  const { trip, crew } = await lockTrip(tx, input.tripId);
  if (!isTakingLoads(tx, trip)) throw new Refusal('trip_closed');
  requireReady(tx, crew, customerId);
  if (crew.driver.user.id !== trip.driverId) throw new Refusal('trip_closed');
  if ((await reservedAmong(tx, [trip], hoursOfTrip(trip))).length > 0)
    throw new Refusal('vehicle_busy');
  const { pickupAt } = await locateOnTrip(tx, trip, input.pickup, input.drop);
  const grams = totalGrams(input.items);
  if (grams > freeGrams(trip))
    throw new Refusal('capacity_exceeded', { params: { freeKg: toKg(freeGrams(trip)) } });
  const farePaise = sharedFarePaise(trip.paisePerKg, grams);
  requirePriceSeen(input.expectedAmount, farePaise);
  const booking = await addBooking(tx, customerId, input, { tripId: trip.id, pickupAt, farePaise });
  return confirmBooking(tx, booking, crew, farePaise);
}
