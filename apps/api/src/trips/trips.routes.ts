import {
  idParams,
  newTripSchema,
  pageOf,
  tripChangeSchema,
  tripListQuery,
  tripSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { write } from '../platform/http/api';
import { changeTrip, closeTrip, publishTrip } from './publishing.service';
import { listTrips, presentTrip } from './trip-view';
import { getTrip, requireOwnTrip } from './trips.service';

export const tripsFeature: Feature = {
  routes(api, ctx) {
    const oneTrip = { params: idParams, response: { 200: tripSchema } };

    api.post(
      '/trips',
      { schema: { summary: 'Publish a trip', body: newTripSchema, response: { 200: tripSchema } } },
      (request) => write(request, (tx) => publishTrip(tx, request.userId, request.body)),
    );

    api.get(
      '/trips',
      {
        schema: {
          summary: 'The trips that one owns or drives',
          querystring: tripListQuery,
          response: { 200: pageOf(tripSchema) },
        },
      },
      ({ userId, query }) => listTrips(ctx, userId, query),
    );

    api.get(
      '/trips/:id',
      { schema: { summary: 'A trip with its route', ...oneTrip } },
      async ({ userId, params }) =>
        presentTrip(ctx, requireOwnTrip(await getTrip(ctx, params.id), userId)),
    );

    api.patch(
      '/trips/:id',
      { schema: { summary: 'Edit a trip', body: tripChangeSchema, ...oneTrip } },
      (request) =>
        write(request, (tx) => changeTrip(tx, request.userId, request.params.id, request.body)),
    );

    api.post(
      '/trips/:id/close',
      { schema: { summary: 'Stop taking loads', ...oneTrip } },
      (request) => write(request, (tx) => closeTrip(tx, request.userId, request.params.id)),
    );
  },
};
