import { create } from 'axios';
import QuickLRU from 'quick-lru';
import { noteServerTime } from '../store/clock.store';
import { setOnline } from '../store/connection.store';
import { endSession, useSession } from '../store/session.store';
import type { ApiCall } from './api-call';
import { ApiError } from './api-error';
import { API_URL } from './api-url';
import { exchange, type ExchangeOptions, type Reply } from './exchange';

const REMEMBERED_REPLIES = 40;

const http = create({ baseURL: API_URL });

const lastReplies = new QuickLRU<string, { etag: string; data: unknown }>({
  maxSize: REMEMBERED_REPLIES,
});
useSession.subscribe((now, before) => {
  if (now.session?.token !== before.session?.token) lastReplies.clear();
});

/** Every call passes here, so every call tells us whether we are online and what time it is. */
export async function send<Result>(
  call: ApiCall<Result>,
  options: ExchangeOptions<Result> = {},
): Promise<Reply<Result>> {
  const reply = await exchange(http, call, options);
  if (reply.kind !== 'unreachable') noteServerTime(reply.serverTime);
  if (reply.kind === 'unauthorized' && options.token) await endSession(options.token);
  setOnline(reply.kind !== 'unreachable');
  return reply;
}

/** Sends a call now, as whoever is signed in. Throws an ApiError. */
export async function request<Result>(
  call: ApiCall<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const token = useSession.getState().session?.token;
  const address = JSON.stringify([token, call.path, call.query]);
  const conditional = call.method === 'GET' && !call.binary;
  const known = conditional ? lastReplies.get(address) : undefined;
  const reply = await send(call, { token, signal, known } as ExchangeOptions<Result>);
  if (reply.kind !== 'ok') throw new ApiError(reply.failure);

  if (conditional && reply.etag) lastReplies.set(address, { etag: reply.etag, data: reply.data });
  return reply.data;
}
