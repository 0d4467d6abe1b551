import type { Clock, Outcome } from './types';

/** After this long a caller is told "pending", and the action carries on without it. */
const LONGEST_WAIT_MS = 8000;

interface Waiter {
  resolve: (outcome: Outcome) => void;
  showsRefusal: () => boolean;
}

/** The callers that still wait for the answer to a new action. */
export class Waiters {
  private readonly waiting = new Map<string, Waiter>();

  constructor(private readonly clock: Clock) {}

  wait(id: string, showsRefusal: () => boolean): Promise<Outcome> {
    return new Promise((resolve) => {
      const cancel = this.clock.after(LONGEST_WAIT_MS, () => this.release(id));
      this.waiting.set(id, {
        showsRefusal,
        resolve: (outcome) => {
          cancel();
          resolve(outcome);
        },
      });
    });
  }

  showsRefusal(id: string): boolean {
    return this.waiting.get(id)?.showsRefusal() ?? false;
  }

  answer(id: string, outcome: Outcome): void {
    this.waiting.get(id)?.resolve(outcome);
    this.waiting.delete(id);
  }

  release(id: string): void {
    this.answer(id, { status: 'pending', id });
  }

  releaseAll(): void {
    for (const id of [...this.waiting.keys()]) this.release(id);
  }
}
