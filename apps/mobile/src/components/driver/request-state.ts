import { isOpenRequest } from '@rural-cargo/shared';
import type { Booking, Offer, VehicleOption } from '@rural-cargo/shared/wire';
import type { BookingView } from '../../offline/views';
import { offerStatusAt } from '../offers/offer-status';

/** A saved request lapses on time even when the phone has not heard so. */
export function isAnswerable({ status, request }: Booking, now: number): boolean {
  return isOpenRequest(status) && !!request?.forDriver && now < Date.parse(request.expiresAt);
}

/** An owner who also drives sees his other drivers' offers, so the reader's are picked out. */
export function offersBy({ offers }: Booking, driverId: string): Offer[] {
  return offers
    .filter((offer) => offer.driverId === driverId)
    .sort((a, b) => Date.parse(b.expiresAt) - Date.parse(a.expiresAt));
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

/** The chosen vehicle, or else the smallest that fits. */
export function offeredVehicle(booking: Booking, chosenId?: string): VehicleOption | undefined {
  const fitting = vehicleChoices(booking).filter(({ fits }) => fits);
  return fitting.find(({ id }) => id === chosenId) ?? fitting[0];
}

export function presetAmount({ request }: Booking, vehicle?: VehicleOption): number | null {
  return vehicle ? (request?.direct?.amount ?? vehicle.presetAmount) : null;
}
