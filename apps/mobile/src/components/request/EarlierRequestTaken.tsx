import type { ReactElement } from 'react';
import { useReplacedRequest } from '../../hooks/useReplacedRequest';
import { useQueue } from '../../store/queue.store';
import { ReplacedNotice } from './ReplacedNotice';

/** For a request that was refused because a driver had confirmed the one that it was to replace. */
export function EarlierRequestTaken({ refusedId }: { refusedId: string }): ReactElement | null {
  const refused = useQueue(({ refusals }) =>
    refusals.find(({ action }) => action.id === refusedId),
  );
  const action = refused?.action;
  const replaced = useReplacedRequest(
    action?.type === 'requestFixed' ? action.input.replaces : undefined,
  );
  return replaced.taken ? <ReplacedNotice replaced={replaced} /> : null;
}
