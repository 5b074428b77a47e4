import type { Screens } from '../types';

export type DeskRoutes = {
  Pass: undefined;
  StaffCheckIn: undefined;
  StaffHealth: undefined;
};

export const deskScreens: Screens<DeskRoutes> = {
  Pass: { title: 'My pass', path: 'pass' },
  StaffCheckIn: { title: 'Check-in', path: 'staff/check-in', staffOnly: true },
  StaffHealth: { title: 'Health log', path: 'staff/health', staffOnly: true },
};
