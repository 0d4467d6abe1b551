import type { Done, Inbox, NotificationListQuery, ReadMark } from '@rural-cargo/shared/wire';
import { get, post } from './api-call';

export const notificationService = {
  list: (query: NotificationListQuery) => get<Inbox>('/notifications', query),
  markRead: (body: ReadMark) => post<Done>('/notifications/read', body),
};
