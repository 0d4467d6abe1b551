import { z } from 'zod';
import { CHANNELS, MESSAGE_TOPICS, ROLES } from '../vocabulary';
import { instant, instantInput, pageOf, pageQuery } from './common';

const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  bookingId: z.string().nullable(),
  tripId: z.string().optional().describe('Set where the topic is `trip`'),
  topic: z.enum(MESSAGE_TOPICS).optional(),
  role: z.enum(ROLES).optional().describe("The reader's part in what happened"),
  channel: z.enum(CHANNELS),
  text: z.string().describe("In the reader's language at the time"),
  sentAt: instant,
  status: z.enum(['sent', 'failed']),
  read: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationListQuery = pageQuery.extend({ channel: z.enum(CHANNELS).optional() });
export type NotificationListQuery = z.infer<typeof notificationListQuery>;

export const inboxSchema = pageOf(notificationSchema).extend({ unread: z.number() });
export type Inbox = z.infer<typeof inboxSchema>;

export const readMarkSchema = z.object({
  upTo: instantInput.describe('The newest sentAt seen'),
});
export type ReadMark = z.infer<typeof readMarkSchema>;
