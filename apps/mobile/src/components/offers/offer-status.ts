import { FIXED_HIRE, type OfferKind, type OfferStatus } from '@rural-cargo/shared';
import type { Offer } from '@rural-cargo/shared/wire';

/** A saved offer lapses on time even when the phone has not heard so. */
export function offerStatusAt(offer: Offer, now: number): OfferStatus {
  return offer.status === 'pending' && now >= Date.parse(offer.expiresAt)
    ? 'expired'
    : offer.status;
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
