import {
  listedPlaceSchema,
  pageOf,
  placesAroundSchema,
  placeSearchQuery,
  pointQuery,
  viaQuery,
  viaSuggestionsSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { bundledPlaces } from './bundled';
import { findPlaces, placesAround } from './places.service';
import { townsAlong } from './via-towns';

export const placesFeature: Feature = {
  start: async () => void bundledPlaces(),

  routes(api, ctx) {
    api.get(
      '/places',
      {
        schema: {
          summary: 'Search towns, villages and markets, nearer ones first',
          querystring: placeSearchQuery,
          response: { 200: pageOf(listedPlaceSchema) },
        },
      },
      ({ query }) => findPlaces(ctx, query),
    );

    api.get(
      '/places/around',
      {
        schema: {
          summary: 'The places round a point, for a phone to keep',
          querystring: pointQuery,
          response: { 200: placesAroundSchema },
        },
      },
      async ({ query }) => ({ places: await placesAround(ctx, query) }),
    );

    api.get(
      '/places/along',
      {
        schema: {
          summary: 'Towns that could be via-places of a route',
          querystring: viaQuery,
          response: { 200: viaSuggestionsSchema },
        },
      },
      async ({ query }) => ({ towns: townsAlong(query.stops) }),
    );
  },
};
