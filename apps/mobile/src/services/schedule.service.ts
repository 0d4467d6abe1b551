import type { NewSchedule, Page, ScheduleChange, WeeklySchedule } from '@rural-cargo/shared/wire';
import { get, patch, post } from './api-call';

export const scheduleService = {
  list: (cursor?: string) => get<Page<WeeklySchedule>>('/schedules', { cursor }),
  create: (body: NewSchedule) => post<WeeklySchedule>('/schedules', body),
  update: (id: string, change: ScheduleChange) => patch<WeeklySchedule>(`/schedules/${id}`, change),
};
