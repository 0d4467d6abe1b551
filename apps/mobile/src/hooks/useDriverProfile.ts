import { useMemo } from 'react';
import { queries } from '../offline/cache/queries';
import type { DriverView } from '../offline/views';
import { useRead, withData, type Read } from './useRead';
import { useViewer } from './useViewer';

export function useDriverProfile(): Read<DriverView> {
  const viewer = useViewer();
  const read = useRead(queries.driver());
  const profile = read.data;
  return withData(
    read,
    useMemo(() => profile && viewer.view('driver', profile), [profile, viewer]),
  );
}
