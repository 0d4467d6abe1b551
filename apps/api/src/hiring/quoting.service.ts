import { FIXED_HIRE, toPaise } from '@rural-cargo/shared';
import type { NewOffer, Offer, Page, SentOffer, SentOffersQuery } from '@rural-cargo/shared/wire';
import { randomUUID } from 'node:crypto';
import { holdUser } from '../auth/users.service';
import { isAsked, isOfTypeAsked } from '../bookings/access.service';
import { directDriverOf, hoursOfHire, isOpen, requestExpiry } from '../bookings/booking-rules';
import {
  bookingsById,
  getBooking,
  requirePriceSeen,
  saveBooking,
  tellOfBooking,
  type BookingRow,
} from '../bookings/bookings.service';
import { confirmBooking } from '../bookings/confirmation.service';
import { recordOutcome, withdrawOffers } from '../bookings/offer-changes.service';
import { recipientsOf, recordAnswer } from '../bookings/recipients.service';
import { presetFor, vehiclesFor } from '../bookings/request-view';
import { pairingOf, requireReady } from '../fleet/crew.service';
import { areBusy } from '../fleet/reservations.service';
import { vehiclesDrivenBy, type VehicleRow } from '../fleet/vehicles.service';
import {
  getOffer,
  liveOffers,
  offersOn,
  offersSentBy,
  placesLeft,
  presentOffer,
  presentOffers,
  saveOffer,
  type OfferRow,
} from '../offers/offers.service';
import type { Context, Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { mapPage } from '../platform/paging';
import { emitToUsers } from '../platform/realtime';
import { follow } from '../platform/rows';
import { requireFreeForHire, requireRoom } from './crew-checks';
import { lockHire } from './hire-lock.service';

/** The smallest that fits and is free; failing that, the largest, whose refusal will say why. */
async function chooseVehicle(
  ctx: Context,
  booking: BookingRow,
  driverId: string,
  wantedId?: string,
): Promise<VehicleRow> {
  const driven = await vehiclesDrivenBy(ctx, [driverId]);
  found(!wantedId || driven.some(({ id }) => id === wantedId));
  const options = vehiclesFor(booking, driven).filter(({ id }) => !wantedId || id === wantedId);
  const largest = options.at(-1);
  if (!largest) throw new Refusal('no_matching_vehicle');
  if (options.length === 1) return largest;
  const busy = await areBusy(
    ctx,
    options.map(({ id }) => ({ vehicleId: id, driverId, ...hoursOfHire(booking) })),
  );
  return (
    options.find(
      ({ capacityGrams }, index) => capacityGrams >= booking.weightGrams && !busy[index],
    ) ?? largest
  );
}

function priceOf(input: NewOffer, booking: BookingRow, vehicle: VehicleRow): number {
  if (input.kind === 'custom') return toPaise(input.amount);
  const paise = presetFor(booking, vehicle);
  if (!paise)
    throw new Refusal('invalid_request', { detail: 'kind: The vehicle has no preset rates.' });
  requirePriceSeen(input.expectedAmount, paise);
  return paise;
}

async function announceOffer(tx: Tx, row: OfferRow, isFirst: boolean): Promise<Offer> {
  const booking = await saveBooking(tx, row.bookingId);
  if (isFirst) tellOfBooking(tx, 'first_live_offer', booking);
  const offer = await presentOffer(tx, row);
  const event = { bookingId: booking.id, version: booking.version, offer };
  tx.afterCommit(() =>
    emitToUsers(tx.realtime, [booking.customerId, row.driverId, row.ownerId], 'offer:new', event),
  );
  return offer;
}

/** A preset on a direct request is the driver's yes, and confirms it. */
export async function makeOffer(
  tx: Tx,
  driverId: string,
  bookingId: string,
  input: NewOffer,
): Promise<Offer> {
  const seen = await getBooking(tx, bookingId);
  found(await isAsked(tx, seen, driverId));
  // Every confirmation holds its customer, so that a deletion sees the job whole or not at all.
  if (directDriverOf(seen)) await holdUser(tx, seen.customerId);
  const vehicle = await chooseVehicle(tx, seen, driverId, input.vehicleId);
  const { crew, booking } = await lockHire(tx, vehicle.id, bookingId);
  if (!isOpen(tx, booking)) throw new Refusal('request_closed');
  requireReady(tx, crew, driverId);
  const pairing = pairingOf(crew);
  if (pairing.driverId !== driverId || !isOfTypeAsked(crew.vehicle, booking))
    throw new Refusal('no_matching_vehicle');
  requireRoom(crew.vehicle, booking.weightGrams);
  await requireFreeForHire(tx, pairing, booking);

  const confirms = input.kind === 'preset' && directDriverOf(booking) !== null;
  // The customer has been told no, and may have made other plans.
  if (confirms && (await recipientsOf(tx, [bookingId], driverId))[0]?.declined)
    throw new Refusal('request_closed');
  const earlier = await offersOn(tx, [bookingId]);
  const live = liveOffers(tx, earlier);
  if (!confirms && live.some((offer) => offer.driverId === driverId))
    throw new Refusal('offer_exists');
  if (placesLeft(live, input.kind) <= 0) throw new Refusal(`offers_full_${input.kind}`);
  const own = earlier.filter((offer) => offer.driverId === driverId && offer.status === 'pending');
  if (own.length > 0)
    await recordOutcome(
      tx,
      { by: 'id', ids: own.map(({ id }) => id) },
      { status: 'withdrawn', endReason: 'taken_back' },
    );

  const now = tx.clock.now();
  const row: OfferRow = {
    ...pairing,
    id: input.id ?? randomUUID(),
    bookingId,
    ownerId: crew.owner.id,
    kind: input.kind,
    paise: priceOf(input, booking, crew.vehicle),
    note: input.note ?? '',
    status: confirms ? 'accepted' : 'pending',
    endReason: null,
    expiresAt: new Date(Math.min(+now + FIXED_HIRE.offerLifeMs, +requestExpiry(booking))),
    createdAt: now,
  };
  await saveOffer(tx, row, hoursOfHire(booking));
  await recordAnswer(tx, { bookingId, driverId, declined: false });
  if (!confirms) return announceOffer(tx, row, live.length === 0);
  await confirmBooking(tx, booking, crew, row.paise);
  return presentOffer(tx, row);
}

export async function withdrawOffer(tx: Tx, userId: string, id: string): Promise<Offer> {
  const { driverId, ownerId } = await getOffer(tx, id);
  found([driverId, ownerId].includes(userId));
  await withdrawOffers(tx, { by: 'id', ids: [id] }, 'taken_back');
  const offer = await getOffer(tx, id);
  if (offer.status === 'accepted') throw new Refusal('offer_closed');
  return presentOffer(tx, offer);
}

export function sentOffers(
  ctx: Context,
  userId: string,
  query: SentOffersQuery,
): Promise<Page<SentOffer>> {
  return mapPage(offersSentBy(ctx, userId, query), async (rows) => {
    const [offers, bookings] = await Promise.all([
      presentOffers(ctx, rows),
      bookingsById(
        ctx,
        rows.map(({ bookingId }) => bookingId),
      ),
    ]);
    return offers.map((offer) => {
      const { pickup, dropOff, pickupAt } = follow(bookings, offer.bookingId);
      return { ...offer, pickup, drop: dropOff, pickupAt: pickupAt.toISOString() };
    });
  });
}
