import { SHARED_HIRE, sharedFarePaise, toKg, toRupees, totalGrams } from '@rural-cargo/shared';
import type { NewSharedBooking } from '@rural-cargo/shared/wire';
import { holdUser, requireGoodStanding } from '../auth/users.service';
import { requireReady } from '../fleet/crew.service';
import { requireFree } from '../fleet/reservations.service';
import { locateOnTrip } from '../matching/matching.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { freeGrams, hoursOfTrip, isTakingLoads, lockTrip } from '../trips/trips.service';
import {
  addBooking,
  requireExactWeights,
  requirePriceSeen,
  type BookingRow,
} from './bookings.service';
import { confirmBooking } from './confirmation.service';

function requireTimeSeen(seen: string | undefined, pickupAt: Date): void {
  if (!seen || Math.abs(Date.parse(seen) - +pickupAt) <= SHARED_HIRE.pickupShiftMs) return;
  throw new Refusal('time_changed', { params: { pickupAt: pickupAt.toISOString() } });
}

/** Checks the whole match again under the trip's lock: the search may be hours old. */
export async function bookShared(
  tx: Tx,
  customerId: string,
  input: NewSharedBooking,
): Promise<BookingRow> {
  requireExactWeights(input.items);
  requireGoodStanding(await holdUser(tx, customerId));
  const { trip, crew } = await lockTrip(tx, input.tripId);
  if (!isTakingLoads(tx, trip) || trip.brokeDown) throw new Refusal('trip_closed');
  requireReady(tx, crew, customerId);
  if (crew.driver.user.id !== trip.driverId) throw new Refusal('trip_closed');
  await requireFree(tx, hoursOfTrip(trip));
  const { pickupAt } = await locateOnTrip(tx, trip, input.pickup, input.drop);
  const grams = totalGrams(input.items);
  const today = { freeKg: toKg(freeGrams(trip)), ratePerKg: toRupees(trip.paisePerKg) };
  if (grams > freeGrams(trip)) throw new Refusal('capacity_exceeded', { params: today });
  const farePaise = sharedFarePaise(trip.paisePerKg, grams);
  requirePriceSeen(input.expectedAmount, farePaise, today);
  requireTimeSeen(input.expectedPickupAt, pickupAt);
  const booking = await addBooking(tx, customerId, input, { tripId: trip.id, pickupAt, farePaise });
  return confirmBooking(tx, booking, crew, farePaise);
}
