import {
  bookingRouteSchema,
  doneSchema,
  idParams,
  positionReportSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { DONE } from '../platform/http/api';
import { bookingRoute, reportPosition } from './tracking.service';
import { serveTracking } from './tracking.socket';

export const trackingFeature: Feature = {
  socket: serveTracking,
  routes(api, ctx) {
    api.post(
      '/me/position',
      {
        schema: {
          summary: "Share a driver's position when the socket is down",
          body: positionReportSchema,
          response: { 200: doneSchema },
        },
      },
      ({ userId, body }) => reportPosition(ctx, userId, body).then(() => DONE),
    );

    api.get(
      '/bookings/:id/route',
      {
        schema: {
          summary: "The line of a booking's route",
          params: idParams,
          response: { 200: bookingRouteSchema },
        },
      },
      ({ userId, params }) => bookingRoute(ctx, userId, params.id),
    );
  },
};
