import pLimit from 'p-limit';
import { parseQueue, printQueue } from './queue-format';
import { EMPTY_STATE } from './queue-state';
import type { QueueState, QueueStorage } from './types';

export type Change = (state: QueueState) => QueueState;

/**
 * The queue's state and its stored copy. Changes run one at a time, each on what storage holds at
 * that moment, because two browser tabs can share one queue.
 */
export class StoredQueue {
  state = EMPTY_STATE;
  /** The last load found storage unreadable. */
  outOfReach = false;
  private stored: { text: string | null; state: QueueState } = { text: null, state: EMPTY_STATE };
  /** Facts that storage refused to take. They are written with the next change that it does take. */
  private unsaved: Change[] = [];
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly storage: QueueStorage,
    private readonly onChange: () => void,
  ) {}

  /** Makes a change only if it can be stored. */
  attempt(change: Change): Promise<boolean> {
    return this.inTurn(() => this.save(change));
  }

  /** Makes a change that holds whether or not it can be stored, such as the server's answer. */
  record(change: Change): Promise<void> {
    return this.inTurn(async () => {
      if (await this.save(change)) return;
      this.unsaved.push(change);
      this.show(change(this.state));
    });
  }

  /** False if storage cannot be read. */
  load(): Promise<boolean> {
    return this.inTurn(async () => {
      const state = await this.read().catch(() => null);
      this.outOfReach = state === null;
      if (state) this.show(state);
      return state !== null;
    });
  }

  private async read(): Promise<QueueState> {
    const text = await this.storage.read();
    if (text !== this.stored.text) this.stored = { text, state: parseQueue(text) };
    return this.unsaved.reduce((state, change) => change(state), this.stored.state);
  }

  private async save(change: Change): Promise<boolean> {
    try {
      const state = change(await this.read());
      const text = printQueue(state);
      await this.storage.write(text);
      this.stored = { text, state };
    } catch {
      return false;
    }
    this.unsaved = [];
    this.show(this.stored.state);
    return true;
  }

  private show(state: QueueState): void {
    if (state === this.state) return;
    this.state = state;
    this.onChange();
  }
}
