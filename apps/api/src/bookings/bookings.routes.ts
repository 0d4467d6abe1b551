import { HEADERS } from '@rural-cargo/shared';
import {
  bookingListQuery,
  bookingPageSchema,
  bookingPollQuery,
  bookingPollSchema,
  idParams,
  newRatingSchema,
  releaseSchema,
  stageChangeSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { tappedAt } from '../platform/http/api';
import { getReadableBooking } from './access.service';
import { oneBooking, writeBooking } from './booking-reply';
import { listBookings, presentBooking } from './booking-view';
import { cancelBooking, releaseBooking } from './cancellation.service';
import { recordExpiries } from './expiry.service';
import { rateBooking } from './rating.service';
import { advanceStage } from './stages.service';

export const bookingsFeature: Feature = {
  chores: [{ name: 'record-expiries', cron: '* * * * *', run: recordExpiries }],
  routes(api, ctx) {
    api.get(
      '/bookings',
      {
        schema: {
          summary: "One's bookings and jobs",
          querystring: bookingListQuery,
          response: { 200: bookingPageSchema },
        },
      },
      ({ userId, query, headers }) => listBookings(ctx, userId, query, !headers[HEADERS.polled]),
    );

    api.get(
      '/bookings/:id',
      { schema: { summary: 'A booking', ...oneBooking } },
      async ({ userId, params }) =>
        presentBooking(ctx, await getReadableBooking(ctx, params.id, userId), userId),
    );

    api.get(
      '/bookings/:id/poll',
      {
        schema: {
          summary: "The vehicle's position, and the booking only if it has changed",
          params: idParams,
          querystring: bookingPollQuery,
          response: { 200: bookingPollSchema },
        },
      },
      async ({ userId, params, query }) => {
        const row = await getReadableBooking(ctx, params.id, userId);
        const booking = await presentBooking(ctx, row, userId);
        const changed = booking.version !== query.version;
        return { booking: changed ? booking : null, position: booking.position };
      },
    );

    api.post(
      '/bookings/:id/cancel',
      { schema: { summary: 'Cancel, as the customer', ...oneBooking } },
      (request) =>
        writeBooking(request, (tx) =>
          cancelBooking(tx, request.userId, request.params.id, tappedAt(request)),
        ),
    );

    api.post(
      '/bookings/:id/release',
      {
        schema: {
          summary: 'Give up a booking, as driver or owner',
          body: releaseSchema,
          ...oneBooking,
        },
      },
      (request) =>
        writeBooking(request, (tx) =>
          releaseBooking(
            tx,
            request.userId,
            request.params.id,
            request.body.reason,
            tappedAt(request),
          ),
        ),
    );

    api.post(
      '/bookings/:id/stage',
      { schema: { summary: 'Move to the next stage', body: stageChangeSchema, ...oneBooking } },
      (request) =>
        writeBooking(request, (tx) =>
          advanceStage(tx, request.userId, request.params.id, request.body, tappedAt(request)),
        ),
    );

    api.post(
      '/bookings/:id/rating',
      { schema: { summary: 'Rate a delivered booking', body: newRatingSchema, ...oneBooking } },
      (request) =>
        writeBooking(request, (tx) =>
          rateBooking(tx, request.userId, request.params.id, request.body.stars),
        ),
    );
  },
};
