import { create } from 'zustand';
import type { QueueSnapshot } from '../offline/queue/types';

export const EMPTY_QUEUE: QueueSnapshot = {
  actions: [],
  refusals: [],
  stalled: false,
  awaited: [],
};

/** The signed-in person's write queue, for screens to read. */
export const useQueue = create<QueueSnapshot>(() => EMPTY_QUEUE);
