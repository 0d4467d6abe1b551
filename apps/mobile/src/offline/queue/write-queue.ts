import type { Failure } from '../../services/api-error';
import { isLostRace } from '../actions';
import type { ActionRequest } from '../actions/inputs';
import { backoffMs } from './backoff';
import {
  heldActions,
  nextToSend,
  withAction,
  withDropped,
  withFlags,
  withoutAction,
  withoutRefusals,
} from './queue-state';
import { StoredQueue } from './stored-queue';
import type { Action, DiscardOutcome, FormLink, Outcome, QueueDependencies } from './types';
import { Waiters } from './waiters';

const SERVER_ERRORS_BEFORE_SET_ASIDE = 4;
export const DOUBLE_TAP_MS = 500;
const NOT_SAVED: Outcome = { status: 'not_saved', error: { code: 'not_saved' } };

export interface SubmitOptions {
  form?: FormLink;
  /** Asked when a refusal arrives. If the caller will show it, no notice is kept. */
  showsRefusal?: () => boolean;
}

/** One person's writes: each is stored, then sent in order, and removed on a definite answer. */
export class WriteQueue {
  private readonly stored: StoredQueue;
  private readonly waiters: Waiters;
  private readonly serverErrors = new Map<string, number>();
  private lastTap: { request: string; outcome: Promise<Outcome> } | null = null;
  private draining = false;
  private wokenWhileDraining = false;
  private failuresInARow = 0;
  private cancelRetry: (() => void) | null = null;
  private closed = false;

  constructor(private readonly deps: QueueDependencies) {
    this.stored = new StoredQueue(deps.storage, () => this.publish());
    this.waiters = new Waiters(deps.clock, () => this.publish());
  }

  async open(): Promise<void> {
    await this.stored.load();
    this.wake();
  }

  /** Stops sending. What is stored stays for this person's next sign-in. */
  close(): void {
    this.closed = true;
    this.cancelRetry?.();
    this.waiters.releaseAll();
  }

  /** Stores an action, then waits for its answer for as long as one can be expected soon. */
  submit(request: ActionRequest, options: SubmitOptions = {}): Promise<Outcome> {
    const text = JSON.stringify(request);
    if (this.lastTap?.request === text) return this.lastTap.outcome;

    const tap = { request: text, outcome: this.enqueue(request, options) };
    const forget = (): void => {
      if (this.lastTap === tap) this.lastTap = null;
    };
    this.lastTap = tap;
    void tap.outcome.then((outcome) =>
      'error' in outcome ? forget() : this.deps.clock.after(DOUBLE_TAP_MS, forget),
    );
    return tap.outcome;
  }

  /** Tries now, without waiting for the backoff. */
  wake(): void {
    if (this.draining) this.wokenWhileDraining = true;
    else if (!this.closed) void this.drain();
  }

  /** Tries now, the actions that were set aside too. */
  async retry(): Promise<void> {
    this.serverErrors.clear();
    this.failuresInARow = 0;
    for (const { id, setAside } of this.stored.state.actions) {
      if (setAside) await this.stored.record((state) => withFlags(state, id, { setAside: false }));
    }
    this.wake();
  }

  /** Drops an action only when it is certain that it was not applied, and never will be. */
  async discard(id: string): Promise<DiscardOutcome> {
    let untried = false;
    const saved = await this.stored.attempt((state) => {
      untried = state.actions.some((action) => action.id === id && !action.attempted);
      return untried ? withDropped(state, id, null) : state;
    });
    if (saved && untried) return 'discarded';
    const action = this.find(id);
    if (!action) {
      return this.stored.state.refusals.some((refusal) => refusal.action.id === id)
        ? 'discarded'
        : 'already_applied';
    }

    const outcome = await this.deps.transport.discard(action);
    if (outcome === 'unreachable') return outcome;
    // An applied action is sent once more, which fetches its stored result.
    await this.stored.record((state) =>
      outcome === 'discarded'
        ? withDropped(state, id, null)
        : withFlags(state, id, { setAside: false }),
    );
    this.wake();
    return outcome;
  }

  dismiss(ids: string[]): Promise<void> {
    return this.stored.record((state) => withoutRefusals(state, ids));
  }

  private find(id: string): Action | undefined {
    return this.stored.state.actions.find((action) => action.id === id);
  }

  private publish(): void {
    if (!this.closed)
      this.deps.onChange({
        ...this.stored.state,
        stalled: this.failuresInARow > 0,
        awaited: this.waiters.ids(),
      });
  }

  private async enqueue(
    request: ActionRequest,
    { form, showsRefusal = () => false }: SubmitOptions,
  ): Promise<Outcome> {
    const { clock, newId, transport } = this.deps;
    const id = newId();
    const action = {
      ...request,
      id,
      form,
      queuedAt: clock.now(),
      attempted: false,
      setAside: false,
    };
    const outcome = this.waiters.add(id, showsRefusal);
    if (!(await this.stored.attempt((state) => withAction(state, action)))) {
      this.waiters.answer(id, NOT_SAVED);
      return outcome;
    }

    this.waiters.startWait(id);
    const held = heldActions(this.stored.state.actions).includes(action);
    if (this.closed || held || !transport.isOnline()) this.waiters.release(id);
    this.wake();
    return outcome;
  }

  private async drain(): Promise<void> {
    this.draining = true;
    this.cancelRetry?.();
    let moving: boolean;
    do {
      this.wokenWhileDraining = false;
      moving = await this.sendAll();
    } while (moving && this.wokenWhileDraining);
    this.draining = false;

    if (this.closed) return;
    if (!moving) {
      this.cancelRetry = this.deps.clock.after(backoffMs(this.failuresInARow), () => this.wake());
      this.waiters.releaseAll();
    }
    this.failuresInARow = moving ? 0 : this.failuresInARow + 1;
    this.publish();
  }

  /** False if it has to stop with something still to send. */
  private async sendAll(): Promise<boolean> {
    const { transport } = this.deps;
    if (!(await this.stored.load())) return false;
    for (;;) {
      const action = nextToSend(this.stored.state.actions);
      if (!action || this.closed) return true;
      // A probe rather than the write itself, so that the write can still be discarded offline.
      if (!transport.isOnline() && !(await transport.probe())) return false;
      if (!(await this.send(action))) return false;
      this.failuresInARow = 0;
    }
  }

  private async send({ id, attempted }: Action): Promise<boolean> {
    const { transport, clock, onApplied } = this.deps;
    if (
      !attempted &&
      !(await this.stored.attempt((state) => withFlags(state, id, { attempted: true })))
    ) {
      return false;
    }
    const action = this.find(id);
    if (!action || this.closed) return true;

    const reply = await transport.send(action, Math.max(0, clock.now() - action.queuedAt));
    // The answer is stored with the key, so the next sign-in gets it again.
    if (this.closed) return true;
    switch (reply.kind) {
      case 'ok':
        await onApplied(action, reply.data);
        await this.stored.record((state) => withoutAction(state, id));
        this.waiters.answer(id, { status: 'applied', id, result: reply.data });
        return true;
      case 'refused':
        await this.refuse(action, reply.failure);
        return true;
      case 'failing':
        return this.countServerError(id);
      case 'unreachable':
      case 'busy': {
        const misses = { count: (action.misses?.count ?? 0) + 1, lastAt: clock.now() };
        await this.stored.attempt((state) => withFlags(state, id, { misses }));
        return false;
      }
      case 'unauthorized':
        return false;
    }
  }

  private async refuse(action: Action, failure: Failure): Promise<void> {
    const { id } = action;
    const refusal = { action, failure, followed: false };
    const inPlace = this.waiters.showsRefusal(id) && !isLostRace(refusal);
    await this.stored.record((state) =>
      withoutRefusals(withDropped(state, id, failure), inPlace ? [id] : []),
    );
    this.deps.onRefused(refusal, inPlace);
    for (const dropped of [refusal, ...this.stored.state.refusals]) {
      this.waiters.answer(dropped.action.id, { status: 'refused', error: failure });
    }
  }

  /** True once the action is set aside, so that the rest can carry on. */
  private async countServerError(id: string): Promise<boolean> {
    if (!(await this.deps.transport.probe())) return false;
    const count = (this.serverErrors.get(id) ?? 0) + 1;
    this.serverErrors.set(id, count);
    if (count < SERVER_ERRORS_BEFORE_SET_ASIDE) return false;
    await this.stored.record((state) => withFlags(state, id, { setAside: true }));
    return true;
  }
}
