import { HEADERS } from '@rural-cargo/shared';
import { idempotencyKey } from '@rural-cargo/shared/wire';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { shifted } from '../clock';
import { transact, type Context, type Tx } from '../context';
import { Refusal } from '../errors';
import { runOnce } from '../idempotency';

declare module 'fastify' {
  interface FastifyInstance {
    ctx: Context;
  }
  interface FastifyRequest {
    /** Set on every route that is not marked public. */
    userId: string;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const DONE = { ok: true } as const;

export const writeHeaders = z.looseObject({
  [HEADERS.idempotencyKey]: idempotencyKey.optional(),
  [HEADERS.waitedMs]: z.coerce.number().min(0).optional(),
});

export type WriteRequest = Pick<
  FastifyRequest,
  'server' | 'headers' | 'method' | 'url' | 'body' | 'userId'
>;

/** The one path of every write: a transaction that also stores the idempotency key and result. */
export async function write<Result>(
  request: WriteRequest,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const ctx = { ...request.server.ctx, actorId: request.userId };
  const key = request.headers[HEADERS.idempotencyKey];
  if (typeof key !== 'string') return transact(ctx, work);
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([request.method, request.url, request.body ?? {}]))
    .digest('base64url');
  const outcome = await runOnce(ctx, { userId: request.userId, key, fingerprint }, work);
  if ('result' in outcome) return outcome.result as Result;
  const { code, detail, params } = outcome.refusal;
  throw new Refusal(code, { detail, params });
}

/** When the person tapped, on the server's clock. */
export function tappedAt(request: WriteRequest): Date {
  const now = request.server.ctx.clock.now();
  return shifted(now, -Math.min(Number(request.headers[HEADERS.waitedMs] ?? 0), now.getTime()));
}
