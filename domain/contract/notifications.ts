import { z } from 'zod';
import { ALERT_TYPES, NOTICE_TYPES } from '../rules/alerts';
import { type Endpoints, NoInput, Nothing } from './endpoint';
import { ById, Paged, pageOf } from './fields';

export const Notification = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum([...ALERT_TYPES, ...NOTICE_TYPES]),
    title: z.string(),
    body: z.string(),
    /** The record that it is about. Its kind follows from `type`. */
    linkId: z.string().nullable(),
    read: z.boolean(),
    createdAt: z.number(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof Notification>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'member',
    summary: 'My notifications, newest first',
    input: Paged,
    output: pageOf(Notification),
  },
  countUnread: {
    method: 'GET',
    path: '/notifications/unread',
    access: 'member',
    summary: 'How many I have not read',
    input: NoInput,
    output: z.object({ count: z.number() }),
  },
  readAllNotifications: {
    method: 'POST',
    path: '/notifications/read',
    access: 'member',
    summary: 'Mark all as read',
    input: NoInput,
    output: Nothing,
  },
  readNotification: {
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'member',
    summary: 'Mark one as read',
    input: ById,
    output: Nothing,
  },
} satisfies Endpoints;
