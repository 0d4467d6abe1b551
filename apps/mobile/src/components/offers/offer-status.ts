import type { OfferStatus } from '@rural-cargo/shared';
import type { Offer } from '@rural-cargo/shared/wire';

/** A saved offer lapses on time even when the phone has not heard so. */
export function offerStatusAt(offer: Offer, now: number): OfferStatus {
  return offer.status === 'pending' && now >= Date.parse(offer.expiresAt)
    ? 'expired'
    : offer.status;
}
