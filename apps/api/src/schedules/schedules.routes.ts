import {
  doneSchema,
  idParams,
  newScheduleSchema,
  pageOf,
  pageQuery,
  scheduleChangeSchema,
  scheduleSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { DONE, write } from '../platform/http/api';
import { generateDueTrips } from './generation.service';
import { addSchedule, changeSchedule, deleteSchedule, listSchedules } from './schedules.service';

export const schedulesFeature: Feature = {
  chores: [{ name: 'generate-trips', cron: '*/5 * * * *', run: generateDueTrips }],
  routes(api, ctx) {
    const response = { 200: scheduleSchema };

    api.post(
      '/schedules',
      {
        schema: {
          summary: 'Add a weekly schedule and its trips',
          body: newScheduleSchema,
          response,
        },
      },
      (request) => write(request, (tx) => addSchedule(tx, request.userId, request.body)),
    );

    api.get(
      '/schedules',
      {
        schema: {
          summary: "An owner's schedules",
          querystring: pageQuery,
          response: { 200: pageOf(scheduleSchema) },
        },
      },
      ({ userId, query }) => listSchedules(ctx, userId, query.cursor),
    );

    api.patch(
      '/schedules/:id',
      {
        schema: {
          summary: 'Edit, pause or resume a schedule',
          params: idParams,
          body: scheduleChangeSchema,
          response,
        },
      },
      (request) =>
        write(request, (tx) => changeSchedule(tx, request.userId, request.params.id, request.body)),
    );

    api.delete(
      '/schedules/:id',
      {
        schema: {
          summary: 'Delete a schedule and its empty trips',
          params: idParams,
          response: { 200: doneSchema },
        },
      },
      (request) =>
        write(request, (tx) =>
          deleteSchedule(tx, request.userId, request.params.id).then(() => DONE),
        ),
    );
  },
};
