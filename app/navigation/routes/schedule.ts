import { lazy } from 'react';
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen';
import type { Screens } from '../types';

export type ScheduleRoutes = {
  Notifications: undefined;
  Reels: undefined;
  StaffAnnounce: undefined;
  StaffReels: undefined;
  StaffReelUpload: undefined;
  StaffGames: undefined;
  StaffEventGames: { tournamentId: string };
  StaffGame: { tournamentId: string; divisionId: string; gameId?: string };
};

export const scheduleScreens: Screens<ScheduleRoutes> = {
  Notifications: { title: 'Notifications', path: 'notifications', component: NotificationsScreen },
  Reels: { title: 'Reels', path: 'reels', component: lazy(() => import('@/app/reels/ReelsScreen')) },
  StaffAnnounce: {
    title: 'Announcements',
    path: 'staff/announcements',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/AnnounceScreen')),
  },
  StaffReels: {
    title: 'Reels',
    path: 'staff/reels',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/reels/ManageReelsScreen')),
  },
  StaffReelUpload: {
    title: 'Upload a reel',
    path: 'staff/reels/upload',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/reels/UploadReelScreen')),
  },
  StaffGames: {
    title: 'Events',
    path: 'staff/games',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/games/EventPickerScreen')),
  },
  StaffEventGames: {
    title: 'Games',
    path: 'staff/games/:tournamentId',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/games/EventGamesScreen')),
  },
  StaffGame: {
    title: 'Game',
    path: 'staff/games/:tournamentId/:divisionId',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/games/GameScreen')),
  },
};
