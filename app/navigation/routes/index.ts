import type { MemberRoutes, Screens } from '../types';
import { accountScreens } from './account';
import { bookingScreens } from './bookings';
import { deskScreens } from './desk';
import { familyScreens } from './family';
import { scheduleScreens } from './schedule';
import { teamScreens } from './teams';

export const memberScreens: Screens<MemberRoutes> = {
  ...accountScreens,
  ...bookingScreens,
  ...deskScreens,
  ...familyScreens,
  ...scheduleScreens,
  ...teamScreens,
};
