import type { Notification } from '@/domain/contract/notifications';
import { type PagedRead, usePagedRead, useRead, useWrite, type Write } from './query';

export function useNotifications(): PagedRead<Notification> {
  return usePagedRead('notifications', 'listNotifications', {});
}

export function useUnreadCount(): number {
  return useRead('notifications', 'countUnread', {}).data?.count ?? 0;
}

export function useMarkRead(): Write<'readNotification'> {
  return useWrite('readNotification', ['notifications']);
}

export function useMarkAllRead(): Write<'readAllNotifications'> {
  return useWrite('readAllNotifications', ['notifications']);
}

export function useAnnounce(): Write<'announce'> {
  return useWrite('announce', ['notifications']);
}
