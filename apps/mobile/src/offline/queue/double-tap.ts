import type { ActionRequest } from '../actions/inputs';
import type { Clock, Outcome } from './types';

export const DOUBLE_TAP_MS = 500;

/** Gives a request that is repeated at once the outcome of the first. */
export class DoubleTap {
  private last: { id: string; request: string; outcome: Promise<Outcome> } | null = null;

  constructor(private readonly clock: Clock) {}

  outcomeOf(request: ActionRequest): Promise<Outcome> | undefined {
    return this.last?.request === JSON.stringify(request) ? this.last.outcome : undefined;
  }

  remember(id: string, request: ActionRequest, outcome: Promise<Outcome>): void {
    this.last = { id, request: JSON.stringify(request), outcome };
    void outcome.then((ended) =>
      'error' in ended ? this.forget(id) : this.clock.after(DOUBLE_TAP_MS, () => this.forget(id)),
    );
  }

  /** Once an action is dropped, the same request is a new try. */
  forget(id: string): void {
    if (this.last?.id === id) this.last = null;
  }
}
