import { isLive } from '@rural-cargo/shared';
import type { Tx } from '../platform/context';
import { present } from '../platform/rows';
import { pauseForBreakdown } from '../trips/publishing.service';
import { getTrip, tripsDuring } from '../trips/trips.service';
import { hoursOfHire, partiesOf } from './booking-rules';
import {
  announceBooking,
  bookingsOnTrip,
  saveBooking,
  tellOfBooking,
  type BookingRow,
} from './bookings.service';

async function markLoads(tx: Tx, loads: BookingRow[], brokenDown: boolean): Promise<void> {
  for (const load of loads.filter((one) => isLive(one.status) && one.brokenDown !== brokenDown)) {
    const booking = await saveBooking(tx, load.id, { brokenDown });
    tellOfBooking(tx, brokenDown ? 'breakdown_on_its_trip' : 'its_trip_resumed', booking);
    announceBooking(tx, booking, partiesOf(booking));
  }
}

/** Takes the vehicle's trips in this booking's hours off sale, and warns their other loads. */
export async function recordBreakdown(tx: Tx, released: BookingRow): Promise<void> {
  const trips = released.tripId
    ? [await getTrip(tx, released.tripId)]
    : await tripsDuring(tx, present([released.vehicleId]), hoursOfHire(released));
  for (const trip of trips) {
    if (!trip.brokeDown) await pauseForBreakdown(tx, trip);
    const others = (await bookingsOnTrip(tx, trip.id)).filter(({ id }) => id !== released.id);
    await markLoads(tx, others, true);
  }
}

/** The caller holds the trip's lock. */
export async function recordRepair(tx: Tx, tripId: string): Promise<void> {
  await markLoads(tx, await bookingsOnTrip(tx, tripId), false);
}
