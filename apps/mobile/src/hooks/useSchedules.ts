import { queries } from '../offline/cache/queries';
import type { ScheduleView } from '../offline/views';
import type { ListRead } from './useRead';
import { useWholeList } from './useWholeList';

export function useSchedules(): ListRead<ScheduleView> {
  return useWholeList('schedule', queries.schedules());
}
