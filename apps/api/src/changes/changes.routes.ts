import { changesQuery, changesSchema } from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { changesTo } from './changes.service';

export const changesFeature: Feature = {
  routes(api) {
    api.get(
      '/changes',
      {
        schema: {
          summary: 'Repeat several reads in one call, and get the replies that have changed',
          querystring: changesQuery,
          response: { 200: changesSchema },
        },
      },
      ({ headers, query }) => changesTo(api, headers.authorization ?? '', query.read),
    );
  },
};
