import { isShownAsPending } from '../../offline/actions';
import type { Action } from '../../offline/queue/types';
import { useConnection } from '../../store/connection.store';
import { useQueue } from '../../store/queue.store';

/** The pending actions, unless they are simply on their way: a notice would then only flash. */
export function useDelayedActions(): Action[] {
  const { actions, awaited } = useQueue();
  const online = useConnection((connection) => connection.online);
  return actions.filter(
    (action) => isShownAsPending(action) && !(online && awaited.includes(action.id)),
  );
}
