import compress from '@fastify/compress';
import etag from '@fastify/etag';
import swagger from '@fastify/swagger';
import { HEADERS, LIMITS } from '@rural-cargo/shared';
import { problemSchema } from '@rural-cargo/shared/wire';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type RouteOptions,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { createHash } from 'node:crypto';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { writeHeaders, type Api } from './api';
import { sendProblem } from './problems';

/** What every route shares, so that none can forget it. */
function completeSchema(route: RouteOptions): void {
  if (!route.schema?.response) return;
  const isPublic = route.config?.public === true;
  route.schema = {
    ...route.schema,
    ...(isPublic && { security: [] }),
    ...(!isPublic && route.method !== 'GET' && { headers: writeHeaders }),
    response: { default: problemSchema, ...route.schema.response },
  };
}

/** Every byte of a header is paid for on 2G, so data gets few; pages get the full set. */
function stamp(ctx: Context, reply: FastifyReply): void {
  void reply.headers({
    [HEADERS.serverTime]: ctx.clock.now().getTime(),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
}

function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

export async function createApi(ctx: Context): Promise<Api> {
  const api = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    // Fastify's own lines hold the address and the query, which say where a person lives.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    exposeHeadRoutes: false,
    // Start-up hooks seed the demo, which takes a slow machine longer than the default allows.
    pluginTimeout: 120_000,
    trustProxy: ctx.config.TRUSTED_PROXIES.length > 0 && ctx.config.TRUSTED_PROXIES,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: (error, request, reply) => {
      stamp(ctx, reply);
      sendProblem(error, request, reply);
    },
  }).withTypeProvider<ZodTypeProvider>();

  api.decorate('ctx', ctx);
  api.decorateRequest('userId', '');
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendProblem);
  api.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  acceptEmptyJson(api);
  api.addHook('onRoute', completeSchema);
  api.addHook('onRequest', async (_request, reply) => stamp(ctx, reply));
  api.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  });

  await api.register(etag, {
    weak: true,
    hashFn: (payload) => createHash('sha1').update(payload).digest('base64url').slice(0, 16),
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 400,
    syncThreshold: 64 * 1024,
    globalDecompression: false,
  });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rural Cargo', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
  return api;
}
