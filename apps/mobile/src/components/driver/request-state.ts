import { isOpenRequest, type OfferEndReason, type OfferStatus } from '@rural-cargo/shared';
import type { Booking, Offer, VehicleOption } from '@rural-cargo/shared/wire';
import type { BookingView } from '../../offline/views';
import { offerStatusAt } from '../offers/offer-status';

/** A saved request lapses on time even when the phone has not heard so. */
export function isAnswerable({ status, request, declining }: BookingView, now: number): boolean {
  if (!request?.forDriver || request.forDriver.declined || declining) return false;
  return isOpenRequest(status) && now < Date.parse(request.expiresAt);
}

/** Only the parties to a booking are shown its driver. To anyone else it stays a request. */
export function isOwnJob({ driverId }: Booking): boolean {
  return driverId !== null;
}

/** Those that stand come first. Expiry alone cannot order them, since late offers all end with the request. */
export function newestFirst(offers: Offer[]): Offer[] {
  const stands = ({ status }: Offer): number =>
    Number(status === 'pending' || status === 'accepted');
  const madeAt = ({ createdAt, expiresAt }: Offer): number => Date.parse(createdAt ?? expiresAt);
  return [...offers].sort((a, b) => stands(b) - stands(a) || madeAt(b) - madeAt(a));
}

/** An owner who also drives sees his other drivers' offers, so the reader's are picked out. */
export function offersBy({ offers }: Booking, driverId: string): Offer[] {
  return newestFirst(offers.filter((offer) => offer.driverId === driverId));
}

export function outcomeOf(offer: Offer, now: number): OfferEndReason | OfferStatus | 'handed_over' {
  if (offer.status === 'accepted') return offer.endReason ? 'handed_over' : 'accepted';
  return offer.endReason ?? offerStatusAt(offer, now);
}

export function hadWon({ status, endReason }: Offer): boolean {
  return (
    status === 'accepted' || endReason === 'booking_cancelled' || endReason === 'booking_released'
  );
}

/** What closed the request for this reader. What became of another's job is not his story. */
export function whyClosed(
  booking: BookingView,
  driverId: string,
): 'rejected' | 'handedOver' | 'taken' | 'cancelled' | 'byOffice' | 'expired' | 'notYours' {
  const { status, declining, request, cancellation } = booking;
  if (declining || request?.forDriver?.declined) return 'rejected';
  if (offersBy(booking, driverId).some(hadWon)) return 'handedOver';
  if (isOpenRequest(status)) return request?.forDriver ? 'expired' : 'notYours';
  if (status === 'expired') return 'expired';
  if (cancellation?.by === 'customer') return 'cancelled';
  return cancellation?.by === 'operator' ? 'byOffice' : 'taken';
}

/** The driver's offer that stands, or will once the queue is sent. */
export function standingOffer(
  booking: BookingView,
  driverId: string,
  now: number,
): Pick<Offer, 'id' | 'amount'> | undefined {
  return (
    booking.pendingOffer ??
    offersBy(booking, driverId).find(
      (offer) =>
        offerStatusAt(offer, now) === 'pending' && !booking.withdrawingOfferIds.includes(offer.id),
    )
  );
}

/** A direct request names its vehicle. */
export function vehicleChoices({ request }: Booking): VehicleOption[] {
  const vehicles = request?.forDriver?.vehicles ?? [];
  return vehicles.filter(({ id }) => !request?.direct || id === request.direct.vehicle.id);
}

export function canOffer({ fits, busy }: VehicleOption): boolean {
  return fits && !busy;
}

/** The chosen vehicle, or else the smallest that can be offered. */
export function offeredVehicle(booking: Booking, chosenId?: string): VehicleOption | undefined {
  const able = vehicleChoices(booking).filter(canOffer);
  return able.find(({ id }) => id === chosenId) ?? able[0];
}

/** The refusal that any offer of this driver's would meet, or null if he can make one. */
export function obstacleToOffer(
  booking: Booking,
): 'no_matching_vehicle' | 'vehicle_too_small' | 'vehicle_busy' | null {
  const vehicles = vehicleChoices(booking);
  if (vehicles.some(canOffer)) return null;
  if (vehicles.length === 0) return 'no_matching_vehicle';
  return vehicles.some(({ fits }) => fits) ? 'vehicle_busy' : 'vehicle_too_small';
}

export function presetAmount({ request }: Booking, vehicle?: VehicleOption): number | null {
  return vehicle ? (request?.direct?.amount ?? vehicle.presetAmount) : null;
}
