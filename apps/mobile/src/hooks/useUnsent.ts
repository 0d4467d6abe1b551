import { useMemo } from 'react';
import type { Expected, Tracking } from '../offline/views/types';
import { useViewer } from './useViewer';

/** A record that exists only in the queue so far. */
export function useUnsent<Kind extends 'booking' | 'trip'>(
  kind: Kind,
  id: string | null,
): (Expected[Kind] & Tracking) | undefined {
  const viewer = useViewer();
  return useMemo(() => viewer.unsent(kind).find((record) => record.id === id), [viewer, kind, id]);
}
