import type { User } from '@rural-cargo/shared/wire';
import { useMemo } from 'react';
import { queries } from '../offline/cache/queries';
import type { Tracking } from '../offline/views/types';
import { useRead } from './useRead';
import { useViewer } from './useViewer';

/** The signed-in person, with the changes that are not yet sent. */
export function useUser(): User & Tracking {
  const viewer = useViewer();
  const user = useRead(queries.me(), { staleTime: Infinity }).data ?? viewer.user;
  return useMemo(() => viewer.view('me', user), [viewer, user]);
}
