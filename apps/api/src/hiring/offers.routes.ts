import {
  idParams,
  newOfferSchema,
  offerSchema,
  pageOf,
  pageQuery,
  sentOfferSchema,
  sentOffersQuery,
} from '@rural-cargo/shared/wire';
import { getReadableBooking } from '../bookings/access.service';
import { presentBooking } from '../bookings/booking-view';
import type { Feature } from '../platform/feature';
import { write } from '../platform/http/api';
import { pageOfList } from '../platform/paging';
import { makeOffer, sentOffers, withdrawOffer } from './quoting.service';

export const offersFeature: Feature = {
  routes(api, ctx) {
    const oneOffer = { params: idParams, response: { 200: offerSchema } };

    api.post(
      '/bookings/:id/offers',
      {
        schema: { summary: 'Quote, or accept the preset price', body: newOfferSchema, ...oneOffer },
      },
      (request) =>
        write(request, (tx) => makeOffer(tx, request.userId, request.params.id, request.body)),
    );

    api.get(
      '/bookings/:id/offers',
      {
        schema: {
          summary: 'The offers that one may see, cheapest first',
          params: idParams,
          querystring: pageQuery,
          response: { 200: pageOf(offerSchema) },
        },
      },
      async ({ userId, params, query }) => {
        const booking = await getReadableBooking(ctx, params.id, userId);
        return pageOfList((await presentBooking(ctx, booking, userId)).offers, query.cursor);
      },
    );

    api.post(
      '/offers/:id/withdraw',
      { schema: { summary: 'Take an offer back', ...oneOffer } },
      (request) => write(request, (tx) => withdrawOffer(tx, request.userId, request.params.id)),
    );

    api.get(
      '/offers',
      {
        schema: {
          summary: "A driver's offers, or those of an owner's vehicles",
          querystring: sentOffersQuery,
          response: { 200: pageOf(sentOfferSchema) },
        },
      },
      ({ userId, query }) => sentOffers(ctx, userId, query),
    );
  },
};
