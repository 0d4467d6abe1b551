import { wasNeverMade } from '../offline/queue/queue-state';
import { useQueue } from '../store/queue.store';

/** The record was begun on this phone and never came to be, so its notice is all there is to show. */
export function useNeverMade(id: string | null | undefined): boolean {
  return useQueue((queue) => !!id && wasNeverMade(queue, id));
}
