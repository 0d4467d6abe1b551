import {
  acceptanceSchema,
  bookingSchema,
  broadcastSchema,
  doneSchema,
  driverRequestsSchema,
  idParams,
  hireQuery,
  nearbyVehiclesQuery,
  nearbyVehiclesSchema,
  newBookingSchema,
  pageQuery,
  requestPreviewSchema,
} from '@rural-cargo/shared/wire';
import { oneBooking, writeBooking } from '../bookings/booking-reply';
import { bookShared } from '../bookings/shared-booking.service';
import type { Feature } from '../platform/feature';
import { DONE, write } from '../platform/http/api';
import { acceptOffer } from './acceptance.service';
import { declineForBusyDrivers, declineRequest, requestsFor } from './driver-requests.service';
import { nearbyVehicles, previewRequest } from './nearby.service';
import { askAgain, requestFixed } from './requests.service';

export const hiringFeature: Feature = {
  chores: [{ name: 'decline-for-busy-drivers', cron: '* * * * *', run: declineForBusyDrivers }],
  routes(api, ctx) {
    api.post(
      '/bookings',
      {
        schema: {
          summary: 'Book shared space, or ask for a whole vehicle',
          body: newBookingSchema,
          response: { 200: bookingSchema },
        },
      },
      (request) => {
        const { userId, body } = request;
        return writeBooking(request, (tx) =>
          body.hireType === 'shared'
            ? bookShared(tx, userId, body)
            : requestFixed(tx, userId, body),
        );
      },
    );

    api.get(
      '/requests/preview',
      {
        schema: {
          summary: 'Whom a fixed request would reach, and at what prices',
          querystring: hireQuery,
          response: { 200: requestPreviewSchema },
        },
      },
      ({ userId, query }) => previewRequest(ctx, userId, query),
    );

    api.get(
      '/vehicles/nearby',
      {
        schema: {
          summary: 'Vehicles that can be booked directly',
          querystring: nearbyVehiclesQuery,
          response: { 200: nearbyVehiclesSchema },
        },
      },
      ({ userId, query }) => nearbyVehicles(ctx, userId, query),
    );

    api.post(
      '/bookings/:id/broadcast',
      {
        schema: {
          summary: 'Ask every nearby driver',
          body: broadcastSchema.nullish(),
          ...oneBooking,
        },
      },
      (request) =>
        writeBooking(request, (tx) =>
          askAgain(tx, request.userId, request.params.id, request.body ?? {}),
        ),
    );

    api.get(
      '/requests',
      {
        schema: {
          summary: "A driver's open requests",
          querystring: pageQuery,
          response: { 200: driverRequestsSchema },
        },
      },
      ({ userId, query }) => requestsFor(ctx, userId, query.cursor),
    );

    api.post(
      '/bookings/:id/decline',
      {
        schema: {
          summary: 'Reject a request, as a driver',
          params: idParams,
          response: { 200: doneSchema },
        },
      },
      (request) =>
        write(request, (tx) =>
          declineRequest(tx, request.userId, request.params.id).then(() => DONE),
        ),
    );

    api.post(
      '/offers/:id/accept',
      {
        schema: {
          summary: 'Accept an offer, which confirms the booking',
          body: acceptanceSchema.nullish(),
          ...oneBooking,
        },
      },
      (request) =>
        writeBooking(request, (tx) =>
          acceptOffer(tx, request.userId, request.params.id, request.body?.expectedAmount),
        ),
    );
  },
};
