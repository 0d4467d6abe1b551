import type { Action } from '../../offline/queue/types';
import { useConnection } from '../../store/connection.store';
import { useQueue } from '../../store/queue.store';

/** The queued actions, unless they are simply on their way: a notice would then only flash. */
export function useDelayedActions(): Action[] {
  const { actions, awaited } = useQueue();
  const online = useConnection((connection) => connection.online);
  return actions.filter((action) => !(online && awaited.includes(action.id)));
}
