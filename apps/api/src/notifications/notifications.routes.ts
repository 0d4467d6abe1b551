import {
  doneSchema,
  inboxSchema,
  notificationListQuery,
  readMarkSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { DONE, write } from '../platform/http/api';
import { markRead, readInbox } from './notifications.service';
import { createOutbox, startOutbox } from './outbox';

export const notificationsFeature: Feature = {
  prepare: createOutbox,
  start: startOutbox,
  routes(api, ctx) {
    api.get(
      '/notifications',
      {
        schema: {
          summary: 'Messages, newest first',
          querystring: notificationListQuery,
          response: { 200: inboxSchema },
        },
      },
      ({ userId, query }) => readInbox(ctx, userId, query),
    );

    api.post(
      '/notifications/read',
      {
        schema: {
          summary: 'Mark messages as read',
          body: readMarkSchema,
          response: { 200: doneSchema },
        },
      },
      (request) =>
        write(request, (tx) =>
          markRead(tx, request.userId, new Date(request.body.upTo)).then(() => DONE),
        ),
    );
  },
};
