import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import { Refusal } from '../errors';
import type { Api } from './api';

/** Routes added in `add` get the security headers that a browser page needs. */
export function addPages(api: Api, add: (pages: Api) => void | Promise<void>): void {
  void api.register(async (pages: Api) => {
    await pages.register(helmet, {
      // The demo is plain HTTP; in production the proxy redirects to TLS.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      strictTransportSecurity: !api.ctx.config.standIns,
    });
    await add(pages);
  });
}

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

function cacheControlFor(path: string): string {
  if (HASHED_NAME.test(path)) return 'max-age=31536000, immutable';
  // Otherwise a browser asks about the icon again on every screen.
  return path === 'icon.svg' ? 'max-age=86400' : 'no-cache';
}

export function serveWebApp(api: Api, folder: string): void {
  if (!existsSync(folder)) return;
  addPages(api, async (pages) => {
    const options = { config: { public: true }, schema: { hide: true }, compress: false } as const;
    await pages.register(serveStatic, {
      root: folder,
      serve: false,
      preCompressed: true,
      cacheControl: false,
    });
    pages.get('/', options, (_request, reply) => reply.redirect('/app/'));
    pages.get('/app', options, (_request, reply) => reply.redirect('/app/'));
    pages.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
      const path = request.params['*'];
      if (path.includes('\0')) throw new Refusal('not_found');
      return reply
        .header('cache-control', cacheControlFor(path))
        .sendFile(extname(path) ? path : 'index.html');
    });
  });
}
