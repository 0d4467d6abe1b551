import { HEADERS } from '@rural-cargo/shared';
import type { ApiCall } from '../../services/api-call';
import type { Reply } from '../../services/exchange';
import { serverService } from '../../services/server.service';
import { callFor } from '../actions';
import type { Transport } from './types';

/** Sends a call with the token of the queue's owner, and never another's. */
export type OwnSend = <Result>(
  call: ApiCall<Result>,
  headers?: Record<string, string>,
) => Promise<Reply<Result>>;

export function httpTransport(
  send: OwnSend,
  reachability: Pick<Transport, 'isOnline' | 'hasRecentReply' | 'probe'>,
): Transport {
  return {
    ...reachability,
    send: (action, waitedMs) =>
      send(callFor(action), {
        [HEADERS.idempotencyKey]: action.id,
        [HEADERS.waitedMs]: String(Math.round(waitedMs)),
      }),
    async discard({ id }) {
      const reply = await send(serverService.discardWrite(id));
      if (reply.kind !== 'ok') return 'unreachable';
      return reply.data.applied ? 'already_applied' : 'discarded';
    },
  };
}
