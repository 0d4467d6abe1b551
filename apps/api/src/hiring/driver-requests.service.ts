import type { DriverRequests } from '@rural-cargo/shared/wire';
import { isAsked, reaches } from '../bookings/access.service';
import { directDriverOf, hoursOfHire, isOpen } from '../bookings/booking-rules';
import { presentBookings } from '../bookings/booking-view';
import {
  announceBooking,
  lockBooking,
  openDirectRequests,
  openRequests,
  saveBooking,
  tellOfBooking,
} from '../bookings/bookings.service';
import { recordOutcome, withdrawOffers } from '../bookings/offer-changes.service';
import { recipientsOf, recordAnswer } from '../bookings/recipients.service';
import { baseOf, getDriver } from '../fleet/drivers.service';
import { areBusy } from '../fleet/reservations.service';
import { vehiclesDrivenBy, type VehicleRow } from '../fleet/vehicles.service';
import { liveOffers, offersOn, unclosedOffers, type OfferFilter } from '../offers/offers.service';
import { transact, type Context, type Tx } from '../platform/context';
import { found } from '../platform/errors';
import { mapPage, pageOfList } from '../platform/paging';

/** Direct requests first, then by pickup time. */
export async function requestsFor(
  ctx: Context,
  driverId: string,
  cursor: string | undefined,
): Promise<DriverRequests> {
  const driver = await getDriver(ctx, driverId);
  const base = driver.available && baseOf(driver);
  const [vehicles, named, around, offers] = await Promise.all([
    vehiclesDrivenBy(ctx, [driverId]),
    openRequests(ctx, { directDriverId: driverId }),
    base ? openRequests(ctx, { around: base, km: driver.coverageKm }) : [],
    unclosedOffers(ctx, { by: 'driverId', ids: [driverId] }),
  ]);
  const groups = [
    named.filter(directDriverOf),
    around.filter((row) => reaches(row, driver, vehicles)),
  ];
  const all = groups.flatMap((group) =>
    group.sort((a, b) => +a.pickupAt - +b.pickupAt || a.ref - b.ref),
  );
  const answers = await recipientsOf(
    ctx,
    all.map(({ id }) => id),
    driverId,
  );
  const hidden = new Set(
    answers.filter(({ declined }) => declined).map(({ bookingId }) => bookingId),
  );
  const offered = new Set(liveOffers(ctx, offers).map(({ bookingId }) => bookingId));
  const shown = all.filter(({ id }) => !hidden.has(id));
  const page = await mapPage(pageOfList(shown, cursor), (rows) =>
    presentBookings(ctx, rows, driverId),
  );
  return { ...page, unanswered: shown.filter(({ id }) => !offered.has(id)).length };
}

/** Hides the request from this driver, and takes back any offer of his on it. */
export async function declineRequest(tx: Tx, driverId: string, bookingId: string): Promise<void> {
  const before = await lockBooking(tx, bookingId);
  found(await isAsked(tx, before, driverId));
  const [answer] = await recipientsOf(tx, [bookingId], driverId);
  if (!isOpen(tx, before) || answer?.declined) return;
  const own = (await offersOn(tx, [bookingId])).filter((offer) => offer.driverId === driverId);
  const his: OfferFilter = { by: 'id', ids: own.map(({ id }) => id) };
  // His no to a direct request says all that the customer needs to hear.
  if (directDriverOf(before))
    await recordOutcome(tx, his, { status: 'withdrawn', endReason: 'taken_back' });
  else await withdrawOffers(tx, his, 'taken_back');
  await recordAnswer(tx, { bookingId, driverId, declined: true });
  const booking = await saveBooking(tx, bookingId);
  if (directDriverOf(booking)) tellOfBooking(tx, 'direct_request_declined', booking);
  announceBooking(tx, booking, [booking.customerId]);
}

/** Its driver can no longer come with it, so nobody is left waiting for his answer. */
export async function declineRequestsFor(tx: Tx, { id, driverId }: VehicleRow): Promise<void> {
  if (!driverId) return;
  for (const request of await openRequests(tx, { directDriverId: driverId })) {
    if (directDriverOf(request) && request.directVehicleId === id)
      await declineRequest(tx, driverId, request.id);
  }
}

/** Says no for each driver who was asked directly and has since given those hours to other work. */
export async function declineForBusyDrivers(ctx: Context): Promise<void> {
  const asked = (await openDirectRequests(ctx)).flatMap((request) => {
    const { id: bookingId, directDriverId: driverId, directVehicleId: vehicleId } = request;
    return driverId && vehicleId ? { bookingId, driverId, vehicleId, ...hoursOfHire(request) } : [];
  });
  const busy = await areBusy(ctx, asked);
  for (const { driverId, bookingId } of asked.filter((_, index) => busy[index])) {
    await transact(ctx, (tx) => declineRequest(tx, driverId, bookingId));
  }
}
