import type { Booking, User } from '@rural-cargo/shared/wire';
import { create } from 'axios';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Person } from '../../../../api/test/support/client';
import type { ActionRequest } from '../../../src/offline/actions/inputs';
import { httpTransport, type OwnSend } from '../../../src/offline/queue/http-transport';
import type { Action, QueueState } from '../../../src/offline/queue/types';
import { WriteQueue } from '../../../src/offline/queue/write-queue';
import { Viewer } from '../../../src/offline/views/viewer';
import { exchange, type Reply } from '../../../src/services/exchange';
import { serverService } from '../../../src/services/server.service';
import { manualClock, settle } from '../support/manual-clock';
import type { Dice } from './dice';

const UNREACHABLE: Reply<never> = { kind: 'unreachable', failure: { code: 'offline' } };

export type Tally = Record<string, number>;

export function count(tally: Tally, name: string) {
  tally[name] = (tally[name] ?? 0) + 1;
}

/** The app's real queue and HTTP code, on a phone and a network that both fail at random. */
export class SimulatedPhone {
  /** Every action that the person was told is pending or done. */
  readonly saved = new Map<string, ActionRequest>();
  readonly applied = new Map<string, Action>();
  /** Shown as refused, or discarded by the person. */
  readonly dropped = new Set<string>();
  /** The code of each refusal by the server. */
  readonly refused = new Map<string, string | undefined>();
  /** What the phone last saw. It goes stale while the phone has no signal. */
  readonly bookings = new Map<string, Booking>();
  /** Copies of requests that the network still holds, to deliver later. */
  readonly lateCopies: (() => Promise<unknown>)[] = [];
  state: Pick<QueueState, 'actions' | 'refusals'> = { actions: [], refusals: [] };
  signal = true;
  faulty = true;
  tokenRefused = false;
  queue!: WriteQueue;

  private readonly clock = manualClock();
  private readonly http;
  private readonly calls = new Set<Promise<unknown>>();
  private stored: string | null = null;
  private online = true;
  private hasReply = false;
  private alive = false;

  constructor(
    readonly person: Person,
    private readonly dice: Dice,
    private readonly tally: Tally,
  ) {
    this.http = create({ baseURL: person.url, proxy: false });
  }

  get viewer() {
    return new Viewer(this.state, this.person as unknown as User, 0);
  }

  async restart() {
    this.queue?.close();
    this.alive = this.online = true;
    this.hasReply = false;
    const send: OwnSend = async (call, headers) => {
      const sending = this.overBadNetwork(() =>
        exchange(this.http, call, { token: this.person.token, headers }),
      );
      this.calls.add(sending);
      const reply = await sending;
      this.calls.delete(sending);
      this.online = reply.kind !== 'unreachable';
      this.hasReply ||= this.online;
      if (reply.kind === 'unauthorized') this.tokenRefused = true;
      return reply;
    };
    this.queue = new WriteQueue({
      clock: this.clock,
      newId: randomUUID,
      storage: {
        read: async () => this.stored,
        write: async (text) => {
          if (this.fails('storage failures', 1)) throw new Error('Storage is full');
          this.stored = text;
        },
      },
      transport: httpTransport(send, {
        isOnline: () => this.online,
        hasRecentReply: () => this.hasReply,
        probe: async () => (await send(serverService.health())).kind === 'ok',
      }),
      onChange: (state) => {
        assert.deepEqual(state.unreadable, [], 'The queue could not read its own storage');
        this.state = state;
        for (const { action } of state.refusals) this.dropped.add(action.id);
      },
      onApplied: async (action, result) => {
        this.applied.set(action.id, action);
        if ((result as Booking).ref) this.bookings.set((result as Booking).id, result as Booking);
      },
      onRefused: ({ action, failure }) => {
        this.refused.set(action.id, failure?.code);
        count(this.tally, `refused: ${failure?.code}`);
      },
    });
    await this.queue.open();
    await this.idle();
  }

  async startWithNoNetwork() {
    const attempted = () => this.state.actions.filter((action) => action.attempted).length;
    const before = attempted();
    this.signal = false;
    await this.restart();
    count(this.tally, 'starts with no network');
    assert.ok(attempted() <= before, 'A start with no network counted as an attempt');
  }

  async submit(request: ActionRequest) {
    const submitting = this.queue.submit(request);
    await this.wait(0);
    await this.wait(10_000);
    const outcome = await submitting;
    if ('id' in outcome) this.saved.set(outcome.id, request);
    return outcome;
  }

  async wait(ms: number) {
    this.clock.advance(ms);
    await this.idle();
    if (!this.alive) await this.restart();
  }

  private async idle() {
    await settle();
    while (this.calls.size > 0) {
      await Promise.all(this.calls);
      await settle();
    }
  }

  private fails(fault: string, percent: number) {
    const happens = this.faulty && this.dice.chance(percent);
    if (happens) count(this.tally, fault);
    return happens;
  }

  private async overBadNetwork<Result>(
    deliver: () => Promise<Reply<Result>>,
  ): Promise<Reply<Result>> {
    if (!this.signal) return UNREACHABLE;
    if (this.fails('late duplicates', 4)) this.lateCopies.push(deliver);
    if (this.fails('dropped requests', 8)) return UNREACHABLE;
    const copies = this.fails('simultaneous duplicates', 4) ? [deliver(), deliver()] : [deliver()];
    const [reply] = await Promise.all(copies);
    if (this.fails('phones killed mid-call', 1)) {
      this.alive = false;
      this.queue.close();
    }
    return this.fails('dropped replies', 8) ? UNREACHABLE : reply!;
  }
}
