import type { Changes } from '@rural-cargo/shared/wire';
import { CanceledError, create } from 'axios';
import QuickLRU from 'quick-lru';
import { noteServerTime } from '../store/clock.store';
import { setOnline } from '../store/connection.store';
import { endSession, useSession } from '../store/session.store';
import type { ApiCall } from './api-call';
import { ApiError } from './api-error';
import { API_URL } from './api-url';
import { exchange, type ExchangeOptions, type Reply } from './exchange';
import { ReadBatch, type ReadOutcome, type Tagged } from './read-batch';

const REMEMBERED_REPLIES = 40;

const http = create({ baseURL: API_URL, paramsSerializer: { indexes: null } });

const lastReplies = new QuickLRU<string, Tagged>({ maxSize: REMEMBERED_REPLIES });
/** The reply that says that nothing has changed. It is the same whatever was asked. */
let noChanges: Tagged<Changes> | undefined;
let openBatch: ReadBatch | null = null;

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
  const known = (conditional ? lastReplies.get(address) : undefined) as Tagged<Result> | undefined;
  const reply: ReadOutcome<Result> = await (conditional && openBatch?.hasRoom
    ? openBatch.add(call, known)
    : send(call, { token, signal, known }));
  // A batch carries on for its other reads.
  if (signal?.aborted) throw new CanceledError();
  if ('failure' in reply) throw new ApiError(reply.failure);

  if (conditional && reply.etag) lastReplies.set(address, { etag: reply.etag, data: reply.data });
  return reply.data;
}

async function askForChanges(call: ApiCall<Changes>): Promise<ReadOutcome<Changes>> {
  const token = useSession.getState().session?.token;
  const reply = await send(call, { token, known: noChanges });
  // A refusal of the batch says nothing of its records. After this failure each is read alone.
  if (reply.kind === 'refused') return { failure: { code: 'unavailable' } };
  if (reply.kind === 'ok' && reply.etag && reply.data.changed.length === 0) {
    noChanges = { etag: reply.etag, data: reply.data };
  }
  return reply;
}

/** The reads that `start` begins before it returns are sent as one call. */
export function inOneCall<Result>(start: () => Result): Result {
  const batch = (openBatch = new ReadBatch());
  try {
    return start();
  } finally {
    openBatch = null;
    void batch.sendBy(askForChanges);
  }
}
