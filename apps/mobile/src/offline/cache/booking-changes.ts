import { isLive, isOpenRequest } from '@rural-cargo/shared';
import type { Booking, Offer, Position, StageEvent } from '@rural-cargo/shared/wire';

export function withPosition(booking: Booking, position: Position): Booking {
  const isNewer = !booking.position || position.at > booking.position.at;
  return isNewer && isLive(booking.status) ? { ...booking, position } : booking;
}

export function withStage(booking: Booking, event: Omit<StageEvent, 'id'>): Booking {
  const events = booking.events.filter(({ stage }) => stage !== event.stage);
  return {
    ...booking,
    status: event.stage,
    events: [...events, { ...event, id: `${booking.id}:${event.stage}` }],
    position: isLive(event.stage) ? booking.position : null,
  };
}

export function withOffer(booking: Booking, offer: Offer): Booking {
  const offers = [...booking.offers.filter(({ id }) => id !== offer.id), offer];
  offers.sort((a, b) => a.amount - b.amount);
  if (!isOpenRequest(booking.status)) return { ...booking, offers };
  if (offer.status !== 'accepted') {
    return { ...booking, offers, status: offer.status === 'pending' ? 'quoted' : booking.status };
  }
  const { driver, driverId, vehicle, vehicleId, amount: fareEstimate } = offer;
  return {
    ...booking,
    offers,
    status: 'confirmed',
    driver,
    driverId,
    vehicle,
    vehicleId,
    fareEstimate,
  };
}

export function withDeclined(booking: Booking): Booking {
  const { request } = booking;
  if (!request?.forDriver) return booking;
  return {
    ...booking,
    request: { ...request, forDriver: { ...request.forDriver, declined: true } },
  };
}
