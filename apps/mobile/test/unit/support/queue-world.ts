import type { ErrorCode } from '@rural-cargo/shared';
import type { ActionRequest } from '../../../src/offline/actions/inputs';
import type { Action } from '../../../src/offline/queue/types';
import { WriteQueue, type SubmitOptions } from '../../../src/offline/queue/write-queue';
import type { Reply } from '../../../src/services/exchange';
import { EMPTY_QUEUE } from '../../../src/store/queue.store';
import { manualClock, settle } from './manual-clock';

export type Fault = 'lose_request' | 'lose_reply' | 'hang' | 'failing' | 'busy' | 'unauthorized';

const UNREACHABLE: Reply = { kind: 'unreachable', failure: { code: 'offline' } };
const ERROR_CODES = {
  failing: 'internal',
  busy: 'rate_limited',
  unauthorized: 'unauthorized',
} as const;

export const idsOf = (actions: { id: string }[]) => actions.map(({ id }) => id);

/** The real queue, with storage in memory and a model of the server's idempotency. */
export async function queueWorld(stored: string | null = null, connected = true) {
  const clock = manualClock();
  const answers = new Map<string, Reply>();
  let ids = 0;
  const world = {
    clock,
    stored,
    storageLocked: false,
    storageFull: false,
    connected,
    believesOnline: true,
    hasRecentReply: connected,
    /** One is used up by each attempt. */
    faults: [] as (Fault | null)[],
    /** A fault that every attempt of an action meets. */
    curse: (_: Action): Fault | null => null,
    judge: (_: Action): ErrorCode | null => null,
    attempts: [] as { action: Action; waitedMs: number }[],
    applied: [] as Action[],
    toasts: [] as string[],
    snapshot: EMPTY_QUEUE,
    queue: null as unknown as WriteQueue,
    open,
    /** A new start believes that it is online until a call fails. */
    async restart() {
      world.queue.close();
      world.believesOnline = true;
      world.hasRecentReply = false;
      world.queue = await open();
    },
    async pass(ms: number) {
      clock.advance(ms);
      await settle();
    },
    async passMinutes(minutes: number) {
      for (let minute = 0; minute < minutes; minute++) await world.pass(60_000);
    },
    setConnected(connected: boolean) {
      world.connected = world.believesOnline = connected;
    },
    async submit(request: ActionRequest, options?: SubmitOptions) {
      const outcome = await world.queue.submit(request, options);
      await settle();
      return { ...outcome, id: 'id' in outcome ? outcome.id : '' };
    },
  };

  function answer(action: Action): Reply {
    const code = answers.has(action.id) ? null : world.judge(action);
    if (code === 'internal') return { kind: 'failing', failure: { code }, serverTime: 1 };
    if (code) answers.set(action.id, { kind: 'refused', failure: { code }, serverTime: 1 });
    if (!answers.has(action.id)) {
      world.applied.push(action);
      answers.set(action.id, { kind: 'ok', data: { id: action.id }, serverTime: 1 });
    }
    return answers.get(action.id)!;
  }

  async function send(action: Action, waitedMs: number): Promise<Reply> {
    world.attempts.push({ action, waitedMs });
    const fault = world.connected ? (world.curse(action) ?? world.faults.shift()) : 'lose_request';
    if (!fault) return answer(action);
    if (fault === 'hang') return new Promise(() => undefined);
    if (fault !== 'lose_request' && fault !== 'lose_reply') {
      return { kind: fault, failure: { code: ERROR_CODES[fault] }, serverTime: 1 };
    }
    if (fault === 'lose_reply') answer(action);
    world.believesOnline = false;
    return UNREACHABLE;
  }

  async function open() {
    const queue = new WriteQueue({
      clock,
      newId: () => `key-${++ids}`,
      storage: {
        async read() {
          if (world.storageLocked) throw new Error('Storage cannot be read');
          return world.stored;
        },
        async write(text) {
          if (world.storageFull) throw new Error('Storage is full');
          world.stored = text;
        },
      },
      transport: {
        send,
        isOnline: () => world.believesOnline,
        hasRecentReply: () => world.hasRecentReply,
        probe: async () => (world.believesOnline = world.hasRecentReply = world.connected),
        async discard({ id }) {
          if (!world.connected) return 'unreachable';
          const closed: Reply = {
            kind: 'refused',
            failure: { code: 'write_discarded' },
            serverTime: 1,
          };
          if (!answers.has(id)) answers.set(id, closed);
          if (world.faults.shift() === 'lose_reply') return 'unreachable';
          return answers.get(id)!.kind === 'ok' ? 'already_applied' : 'discarded';
        },
      },
      onChange: (snapshot) => void (world.snapshot = snapshot),
      onApplied: async () => undefined,
      onRefused: ({ failure }, inPlace) => void (inPlace || world.toasts.push(failure!.code)),
    });
    await queue.open();
    await settle();
    return queue;
  }

  world.queue = await open();
  return world;
}
