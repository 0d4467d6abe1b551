import { useMemo } from 'react';
import type { OneQuery } from '../offline/cache/query-kinds';
import type { Expected, Tracking } from '../offline/views/types';
import { useRead, withData, type ListRead } from './useRead';
import { useViewer } from './useViewer';

const NO_MORE = { hasMore: false, loadingMore: false, loadMore: () => undefined };

export function useWholeList<Kind extends 'vehicle' | 'schedule'>(
  kind: Kind,
  query: OneQuery<Expected[Kind][]>,
): ListRead<Expected[Kind] & Tracking> {
  const viewer = useViewer();
  const read = useRead(query);
  const known = read.data;
  const data = useMemo(() => {
    const all = [
      ...(known ?? []).map((record) => viewer.view(kind, record)),
      ...viewer.unsent(kind, known),
    ];
    return known || all.length > 0 ? all : undefined;
  }, [viewer, kind, known]);
  return { ...withData(read, data), ...NO_MORE };
}
