import { useQueue } from '../../store/queue.store';

/** The record was made offline and then refused, so its notice is all that there is to show. */
export function useWasRefused(id: string): boolean {
  return useQueue(({ refusals }) => refusals.some(({ action }) => action.id === id));
}
