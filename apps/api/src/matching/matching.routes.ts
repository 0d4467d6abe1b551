import {
  idParams,
  journeyQuery,
  tripCheckSchema,
  tripSearchQuery,
  tripSearchResultSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import type { Api } from '../platform/http/api';
import { checkTrip, forgetOldChanges, loadComingDays, searchTrips } from './matching.service';

/** The server answers meanwhile: a search loads the day that it needs. */
function loadDaysOnceListening(api: Api): void {
  const closing = new AbortController();
  let loading: Promise<void> | undefined;
  api.addHook('onListen', async () => {
    loading = loadComingDays(api.ctx, closing.signal).catch((err: unknown) =>
      api.ctx.log.warn({ err }, 'the coming days were not loaded'),
    );
  });
  api.addHook('preClose', async () => {
    closing.abort();
    await loading;
  });
}

export const matchingFeature: Feature = {
  chores: [{ name: 'forget-old-search-changes', cron: '20 * * * *', run: forgetOldChanges }],
  routes(api, ctx) {
    loadDaysOnceListening(api);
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

    api.get(
      '/trips/:id/match',
      {
        schema: {
          summary: "One trip's present price and space for a journey",
          params: idParams,
          querystring: journeyQuery,
          response: { 200: tripCheckSchema },
        },
      },
      ({ params, query }) => checkTrip(ctx, params.id, query),
    );
  },
};
