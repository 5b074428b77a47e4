import type { notificationEndpoints } from '../../domain/contract/notifications';
import {
  countUnread,
  listNotifications,
  readAllNotifications,
  readNotification,
} from '../actions/notifications';
import { type Handlers, reads, writes } from './handlers';

export const notificationRoutes: Handlers<typeof notificationEndpoints> = {
  listNotifications: reads(listNotifications),
  countUnread: reads(countUnread),
  readAllNotifications: writes(readAllNotifications),
  readNotification: writes(readNotification),
};
