import type { Done, Inbox, NotificationListQuery, ReadMark } from '@rural-cargo/shared/wire';
import { get, post, type ApiCall } from './api-call';

export const notificationService = {
  list: (query: NotificationListQuery): ApiCall<Inbox> => get('/notifications', query),
  markRead: (body: ReadMark): ApiCall<Done> => post('/notifications/read', body),
};
