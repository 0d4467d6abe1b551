import { discardResultSchema, doneSchema, idempotencyKey } from '@rural-cargo/shared/wire';
import { sql } from 'kysely';
import { z } from 'zod';
import { Refusal } from './errors';
import type { Feature } from './feature';
import { DONE } from './http/api';
import { discardKey, forgetOldKeys } from './idempotency';

export const platformFeature: Feature = {
  chores: [{ name: 'forget-old-keys', cron: '0 21 * * *', run: forgetOldKeys }],
  routes(api, ctx) {
    api.get(
      '/health',
      {
        config: { public: true },
        // netinfo probes with HEAD.
        exposeHeadRoute: true,
        schema: {
          summary: 'Whether the server and its database answer',
          response: { 200: doneSchema },
        },
      },
      async () => {
        await sql`select 1`.execute(ctx.db).catch(() => {
          throw new Refusal('unavailable', { detail: 'The database does not answer.' });
        });
        return DONE;
      },
    );

    api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, async () =>
      api.swagger(),
    );

    api.post(
      '/writes/:key/discard',
      {
        schema: {
          summary: 'Close an idempotency key, unless it was applied',
          params: z.object({ key: idempotencyKey }),
          response: { 200: discardResultSchema },
        },
      },
      async ({ userId, params }) => ({ applied: await discardKey(ctx, userId, params.key) }),
    );
  },
};
