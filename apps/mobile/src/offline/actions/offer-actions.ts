import { isOpenRequest } from '@rural-cargo/shared';
import { offerService } from '../../services/offer.service';
import { requestService } from '../../services/request.service';
import { storeBooking } from './booking-actions';
import { changing, declare } from './declaration';

export const offerActions = {
  ...declare('broadcastRequest', {
    offline: 'pending',
    call: ({ bookingId, ...body }) => requestService.broadcast(bookingId, body),
    links: ({ bookingId }) => changing('booking', bookingId),
    applied: storeBooking,
  }),

  ...declare('declineRequest', {
    offline: 'pending',
    call: ({ bookingId }) => requestService.decline(bookingId),
    links: ({ bookingId }) => changing('booking', bookingId),
    expects: { booking: () => ({ declining: true }) },
    applied: (cache, _, { bookingId }) => cache.requestDeclined(bookingId),
  }),

  ...declare('sendOffer', {
    offline: 'pending',
    call: ({ bookingId, offer }, id) => offerService.create(bookingId, { ...offer, id }),
    links: ({ bookingId }, id) => changing('booking', bookingId, { provides: [`offer:${id}`] }),
    expects: {
      booking: ({ offer }, booking, { id }) => {
        if (booking.offers.some((known) => known.id === id)) return {};
        const amount = offer.kind === 'custom' ? offer.amount : (offer.expectedAmount ?? 0);
        return { pendingOffer: { id, kind: offer.kind, amount, note: offer.note ?? '' } };
      },
    },
    applied: (cache, offer) => cache.offerChanged(offer),
  }),

  ...declare('withdrawOffer', {
    offline: 'pending',
    call: ({ offerId }) => offerService.withdraw(offerId),
    links: ({ bookingId, offerId }) =>
      changing('booking', bookingId, { needs: [`offer:${offerId}`] }),
    expects: {
      booking: ({ offerId }, { pendingOffer, withdrawingOfferIds }) => ({
        pendingOffer: pendingOffer?.id === offerId ? null : pendingOffer,
        withdrawingOfferIds: [...withdrawingOfferIds, offerId],
      }),
    },
    applied: (cache, offer) => cache.offerChanged(offer),
  }),

  ...declare('acceptOffer', {
    offline: 'pending',
    call: ({ offerId, expectedAmount }) => offerService.accept(offerId, { expectedAmount }),
    links: ({ bookingId }) => changing('booking', bookingId),
    expects: {
      booking: ({ offerId }, { expectedStatus }) =>
        isOpenRequest(expectedStatus)
          ? { expectedStatus: 'confirmed', acceptingOfferId: offerId }
          : {},
    },
    applied: storeBooking,
  }),
};
