import type {
  Done,
  NewSchedule,
  Page,
  ScheduleChange,
  WeeklySchedule,
} from '@rural-cargo/shared/wire';
import { get, patch, post, remove, type ApiCall } from './api-call';

export const scheduleService = {
  list: (cursor?: string): ApiCall<Page<WeeklySchedule>> => get('/schedules', { cursor }),
  create: (body: NewSchedule): ApiCall<WeeklySchedule> => post('/schedules', body),
  update: (id: string, change: ScheduleChange): ApiCall<WeeklySchedule> =>
    patch(`/schedules/${id}`, change),
  delete: (id: string): ApiCall<Done> => remove(`/schedules/${id}`),
};
