import { lazy } from 'react';
import type { Screens } from '../types';

export type DeskRoutes = {
  Pass: undefined;
  StaffCheckIn: undefined;
  StaffAlerts: undefined;
  StaffHealth: undefined;
};

export const deskScreens: Screens<DeskRoutes> = {
  Pass: { title: 'My pass', path: 'pass', component: lazy(() => import('@/app/pass/PassScreen')) },
  StaffCheckIn: {
    title: 'Check-in',
    path: 'staff/check-in',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/checkIn/CheckInScreen')),
  },
  StaffAlerts: {
    title: 'Alert settings',
    path: 'staff/alerts',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/system/AlertSettingsScreen')),
  },
  StaffHealth: {
    title: 'Health log',
    path: 'staff/health',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/system/HealthLogScreen')),
  },
};
