import type { Screens } from '../types';

export type ScheduleRoutes = {
  Notifications: undefined;
  Reels: undefined;
};

export const scheduleScreens: Screens<ScheduleRoutes> = {
  Notifications: { title: 'Notifications', path: 'notifications' },
  Reels: { title: 'Reels', path: 'reels' },
};
