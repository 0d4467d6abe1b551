import { create } from 'zustand';
import { EMPTY_STATE } from '../offline/queue/queue-state';
import type { QueueSnapshot } from '../offline/queue/types';

export const EMPTY_QUEUE: QueueSnapshot = {
  ...EMPTY_STATE,
  stalled: false,
  outOfReach: false,
  awaited: [],
};

/** The signed-in person's write queue, for screens to read. */
export const useQueue = create<QueueSnapshot>(() => EMPTY_QUEUE);
