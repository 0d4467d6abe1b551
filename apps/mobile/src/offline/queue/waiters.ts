import type { Clock, Outcome } from './types';

/** After this long a caller is told "pending", and the action carries on without it. */
const LONGEST_WAIT_MS = 8000;

interface Waiter {
  resolve: (outcome: Outcome) => void;
  showsRefusal: () => boolean;
  /** Set once the action is stored. Until then it must not be called pending. */
  cancelTimer?: () => void;
}

/** The callers that still wait for the answer to a new action. */
export class Waiters {
  private readonly waiting = new Map<string, Waiter>();

  constructor(
    private readonly clock: Clock,
    private readonly onAnswer: () => void,
  ) {}

  ids(): string[] {
    return [...this.waiting.keys()];
  }

  add(id: string, showsRefusal: () => boolean): Promise<Outcome> {
    return new Promise((resolve) => this.waiting.set(id, { resolve, showsRefusal }));
  }

  startWait(id: string): void {
    const waiter = this.waiting.get(id);
    if (waiter) waiter.cancelTimer = this.clock.after(LONGEST_WAIT_MS, () => this.release(id));
  }

  showsRefusal(id: string): boolean {
    return this.waiting.get(id)?.showsRefusal() ?? false;
  }

  answer(id: string, outcome: Outcome): void {
    const waiter = this.waiting.get(id);
    if (!waiter) return;
    this.waiting.delete(id);
    waiter.cancelTimer?.();
    waiter.resolve(outcome);
    this.onAnswer();
  }

  release(id: string): void {
    if (this.waiting.get(id)?.cancelTimer) this.answer(id, { status: 'pending', id });
  }

  releaseAll(): void {
    for (const id of this.ids()) this.release(id);
  }
}
