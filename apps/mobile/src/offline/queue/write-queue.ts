import type { Failure } from '../../services/api-error';
import { isLostRace } from '../actions';
import type { ActionRequest } from '../actions/inputs';
import { backoffMs } from './backoff';
import { isCalledOff, withCalledOff, withoutTakenBack } from './call-off';
import { DoubleTap } from './double-tap';
import {
  heldActions,
  nextToSend,
  wasNeverMade,
  withAction,
  withApplied,
  withDropped,
  withFlags,
  withoutRefusals,
  withoutUnreadable,
  withSeen,
} from './queue-state';
import { StoredQueue, type Change } from './stored-queue';
import { stamp, waitedMs } from './tap-time';
import type { Action, DiscardOutcome, FormLink, Outcome, QueueDependencies } from './types';
import { Waiters } from './waiters';

const SERVER_ERRORS_BEFORE_SET_ASIDE = 4;
const NOT_SAVED: Outcome = { status: 'not_saved', error: { code: 'not_saved' } };
const DISCARDED: Outcome = { status: 'refused', error: { code: 'write_discarded' } };
const calledOff = (id: string): Outcome => ({ status: 'called_off', id });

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
  private readonly doubleTap: DoubleTap;
  private draining = false;
  private wokenWhileDraining = false;
  private failuresInARow = 0;
  private cancelRetry: (() => void) | null = null;
  private closed = false;

  constructor(private readonly deps: QueueDependencies) {
    this.stored = new StoredQueue(deps.storage, () => this.publish());
    this.waiters = new Waiters(deps.clock, () => this.publish());
    this.doubleTap = new DoubleTap(deps.clock);
  }

  async open(): Promise<void> {
    await this.stored.load();
    const { state } = this.stored;
    if (withoutTakenBack(state) !== state) await this.stored.attempt(withoutTakenBack);
    this.wake();
  }

  /** Stops sending. What is stored stays for this person's next sign-in. */
  close(): void {
    this.closed = true;
    this.cancelRetry?.();
    this.waiters.releaseAll();
  }

  /** Stores an action, then waits for its answer for as long as one can be expected soon. */
  submit(
    request: ActionRequest,
    { form, showsRefusal = () => false }: SubmitOptions = {},
  ): Promise<Outcome> {
    const repeated = this.doubleTap.outcomeOf(request);
    if (repeated) return repeated;
    const id = this.deps.newId();
    const outcome = this.waiters.add(id, showsRefusal);
    this.doubleTap.remember(id, request, outcome);
    const when = stamp(this.deps.clock.read());
    void this.enqueue({ ...request, id, form, ...when, attempted: false, setAside: false });
    return outcome;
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
    const discarded: Change = (state) => withDropped(state, id, { failure: null });
    const ifUntried: Change = (state) =>
      state.actions.some((action) => action.id === id && !action.attempted)
        ? discarded(state)
        : state;
    if ((await this.drop('attempt', ifUntried, () => DISCARDED))?.includes(id)) {
      this.wake();
      return 'discarded';
    }
    const action = this.find(id);
    if (!action) return wasNeverMade(this.stored.state, id) ? 'discarded' : 'already_applied';

    const outcome = await this.deps.transport.discard(action);
    if (outcome === 'unreachable') return outcome;
    if (outcome === 'discarded') await this.drop('record', discarded, () => DISCARDED);
    // An applied action is sent once more, which fetches its stored result.
    else await this.stored.record((state) => withFlags(state, id, { setAside: false }));
    this.wake();
    return outcome;
  }

  dismiss(ids: string[]): Promise<void> {
    return this.stored.record((state) => withoutRefusals(state, ids));
  }

  markSeen(ids: string[]): Promise<void> {
    return this.stored.record((state) => withSeen(state, ids));
  }

  removeUnreadable(text: string): Promise<void> {
    return this.stored.record((state) => withoutUnreadable(state, text));
  }

  private find(id: string): Action | undefined {
    return this.stored.state.actions.find((action) => action.id === id);
  }

  private publish(): void {
    if (!this.closed)
      this.deps.onChange({
        ...this.stored.state,
        stalled: this.failuresInARow > 0,
        outOfReach: this.stored.outOfReach,
        awaited: this.waiters.ids(),
      });
  }

  private async enqueue(action: Action): Promise<void> {
    const { id } = action;
    const add: Change = (state) => withoutTakenBack(withAction(state, action));
    if (!(await this.drop('attempt', add, calledOff))) return this.waiters.answer(id, NOT_SAVED);
    const queued = this.find(id);
    if (!queued) return this.waiters.answer(id, calledOff(id));

    this.waiters.startWait(id);
    const held = heldActions(this.stored.state.actions).includes(queued);
    if (this.closed || held || !this.deps.transport.isOnline()) this.waiters.release(id);
    this.wake();
  }

  /** Makes a change, and answers for the actions that it drops. Gives their ids, or null if unmade. */
  private async drop(
    how: 'attempt' | 'record',
    change: Change,
    outcome: (id: string) => Outcome,
  ): Promise<string[] | null> {
    let dropped: string[] = [];
    const made = await this.stored[how]((before) => {
      const after = change(before);
      const kept = new Set(after.actions.map(({ id }) => id));
      dropped = before.actions.map(({ id }) => id).filter((id) => !kept.has(id));
      return after;
    });
    if (made === false) return null;
    for (const id of dropped) {
      this.doubleTap.forget(id);
      this.waiters.answer(id, outcome(id));
    }
    return dropped;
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
      if (!nextToSend(this.stored.state.actions) || this.closed) return true;
      // A probe rather than the write itself, which could then no longer be dropped offline.
      // Its reply also gives the time by which the write is dated.
      const inTouch = transport.isOnline() && transport.hasRecentReply();
      if (!inTouch && !(await transport.probe())) return false;
      // The queue can have changed during the probe.
      const action = nextToSend(this.stored.state.actions);
      if (!action || this.closed) return true;
      const ended = isCalledOff(this.stored.state.actions, action);
      if (!(await (ended ? this.callOff(action) : this.send(action)))) return false;
      this.failuresInARow = 0;
    }
  }

  /** An attempt may have got through. If it did, the record is made and then ended as usual. */
  private async callOff(action: Action): Promise<boolean> {
    const outcome = await this.deps.transport.discard(action);
    if (outcome === 'unreachable') return false;
    if (outcome === 'already_applied') return this.send(action);
    await this.drop('record', (state) => withCalledOff(state, action.id), calledOff);
    return true;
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

    const reply = await transport.send(action, waitedMs(action, clock.read()));
    // The answer is stored with the key, so the next sign-in gets it again.
    if (this.closed) return true;
    switch (reply.kind) {
      case 'ok':
        await onApplied(action, reply.data);
        await this.stored.record((state) => withApplied(state, action));
        this.waiters.answer(id, { status: 'applied', id, result: reply.data });
        return true;
      case 'refused':
        await this.refuse(action, reply.failure, reply.serverTime);
        return true;
      case 'failing':
        return this.countServerError(id);
      case 'unreachable':
      case 'busy':
      case 'unauthorized':
        return false;
    }
  }

  private async refuse(action: Action, failure: Failure, at: number): Promise<void> {
    const { id } = action;
    const refusal = { action, failure, followed: false };
    const inPlace = this.waiters.showsRefusal(id) && !isLostRace(refusal);
    await this.drop(
      'record',
      (state) => withoutRefusals(withDropped(state, id, { failure, at }), inPlace ? [id] : []),
      () => ({ status: 'refused', error: failure }),
    );
    this.deps.onRefused(refusal, inPlace);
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
