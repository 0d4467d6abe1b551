import { tripSearchQuery, tripSearchResultSchema } from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { searchTrips } from './matching.service';

export const matchingFeature: Feature = {
  routes(api, ctx) {
    api.get(
      '/trips/search',
      {
        schema: {
          summary: 'Vehicles that pass the pickup and then the drop',
          querystring: tripSearchQuery,
          response: { 200: tripSearchResultSchema },
        },
      },
      ({ query }) => searchTrips(ctx, query),
    );
  },
};
