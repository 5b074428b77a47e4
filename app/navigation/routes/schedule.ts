import { lazy } from 'react';
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen';
import type { Screens } from '../types';

export type ScheduleRoutes = {
  Notifications: undefined;
  Reels: undefined;
  StaffAnnounce: undefined;
  StaffGames: undefined;
  StaffEventGames: { tournamentId: string };
  StaffGame: { tournamentId: string; divisionId: string; gameId?: string };
};

export const scheduleScreens: Screens<ScheduleRoutes> = {
  Notifications: { title: 'Notifications', path: 'notifications', component: NotificationsScreen },
  Reels: { title: 'Reels', path: 'reels' },
  StaffAnnounce: {
    title: 'Announcements',
    path: 'staff/announcements',
    staffOnly: true,
    component: lazy(async () => ({ default: (await import('@/app/staff/AnnounceScreen')).AnnounceScreen })),
  },
  StaffGames: {
    title: 'Events',
    path: 'staff/games',
    staffOnly: true,
    component: lazy(async () => ({ default: (await import('@/app/staff/games/EventPickerScreen')).EventPickerScreen })),
  },
  StaffEventGames: {
    title: 'Games',
    path: 'staff/games/:tournamentId',
    staffOnly: true,
    component: lazy(async () => ({ default: (await import('@/app/staff/games/EventGamesScreen')).EventGamesScreen })),
  },
  StaffGame: {
    title: 'Game',
    path: 'staff/games/:tournamentId/:divisionId',
    staffOnly: true,
    component: lazy(async () => ({ default: (await import('@/app/staff/games/GameScreen')).GameScreen })),
  },
};
