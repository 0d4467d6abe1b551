import {
  FIXED_HIRE,
  type ErrorCode,
  type OfferEndReason,
  type OfferKind,
  type OfferStatus,
} from '@rural-cargo/shared';
import type { Offer } from '@rural-cargo/shared/wire';
import type { BookingView } from '../../offline/views';

/** A saved offer lapses on time even when the phone has not heard so. */
export function offerStatusAt(offer: Offer, now: number): OfferStatus {
  return offer.status === 'pending' && now >= Date.parse(offer.expiresAt)
    ? 'expired'
    : offer.status;
}

const ENDED_BY_CANCELLATION: (OfferEndReason | undefined)[] = [
  'request_cancelled',
  'booking_cancelled',
  'booking_released',
];

/** Nobody turned it down or took it back: its request or booking is what ended. */
export function isCancelled({ endReason }: Offer): boolean {
  return ENDED_BY_CANCELLATION.includes(endReason);
}

/** Refusals that a second try at the same offer would meet again. */
const LASTING_REFUSALS: string[] = [
  'vehicle_busy',
  'vehicle_too_small',
  'driver_unavailable',
  'offer_expired',
  'offer_closed',
  'request_closed',
] satisfies ErrorCode[];

/** The offers that can be accepted, cheapest first. */
export function liveOffers(
  { offers, refusals }: Pick<BookingView, 'offers' | 'refusals'>,
  now: number,
): Offer[] {
  const refusedIds = refusals.flatMap(({ action, failure }) =>
    action.type === 'acceptOffer' && failure && LASTING_REFUSALS.includes(failure.code)
      ? action.input.offerId
      : [],
  );
  return offers.filter(
    (offer) => offerStatusAt(offer, now) === 'pending' && !refusedIds.includes(offer.id),
  );
}

const SHOWN_FIRST: OfferStatus[] = ['accepted', 'pending', 'rejected', 'expired', 'withdrawn'];

/** At most five, cheapest first. One that has lapsed or was withdrawn never hides a live one. */
export function offersToShow(offers: readonly Offer[], kind: OfferKind, now: number): Offer[] {
  const rank = (offer: Offer): number => SHOWN_FIRST.indexOf(offerStatusAt(offer, now));
  return offers
    .filter((offer) => offer.kind === kind)
    .sort((a, b) => rank(a) - rank(b) || a.amount - b.amount)
    .slice(0, FIXED_HIRE.offersPerKind);
}
