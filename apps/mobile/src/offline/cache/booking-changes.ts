import { isLive, isOpenRequest } from '@rural-cargo/shared';
import type { Booking, Offer, Position, StageEvent } from '@rural-cargo/shared/wire';

/** A position does not raise the version, so the newer of the two is kept apart from the rest. */
export function newerBooking(cached: Booking | undefined, arrived: Booking): Booking {
  if (!cached) return arrived;
  if (arrived.version < cached.version) return cached;
  const sameDriver = cached.driverId === arrived.driverId;
  return cached.position && sameDriver ? withPosition(arrived, cached.position) : arrived;
}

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
  const quoted = offer.status === 'pending' && isOpenRequest(booking.status);
  return { ...booking, offers, status: quoted ? 'quoted' : booking.status };
}

export function withDeclined(booking: Booking): Booking {
  const { request } = booking;
  if (!request?.forDriver) return booking;
  return {
    ...booking,
    request: { ...request, forDriver: { ...request.forDriver, declined: true } },
  };
}
