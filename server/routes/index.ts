import type { Contract } from '../../domain/contract';
import type { Handlers } from './handlers';
import { accountRoutes } from './accounts';
import { alertPrefRoutes } from './alertPrefs';
import { bookingRoutes } from './bookings';
import { checkInRoutes } from './checkIns';
import { courtRequestRoutes } from './courtRequests';
import { announcementRoutes } from './announcements';
import { facilityRoutes } from './facility';
import { healthCheckRoutes } from './healthChecks';
import { inquiryRoutes } from './inquiries';
import { gameRoutes } from './games';
import { inviteRoutes } from './invites';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import { passRoutes } from './passes';
import { paymentRoutes } from './payments';
import { peopleRoutes } from './people';
import { playerRoutes } from './players';
import { reelRoutes } from './reels';
import { registrationRoutes } from './registrations';
import { slotRoutes } from './slots';
import { scheduleRoutes } from './schedule';
import { teamRoutes } from './teams';
import { tournamentRoutes } from './tournaments';
import { waiverRoutes } from './waivers';

export const handlers: Handlers<Contract> = {
  ...accountRoutes,
  ...alertPrefRoutes,
  ...bookingRoutes,
  ...checkInRoutes,
  ...courtRequestRoutes,
  ...announcementRoutes,
  ...facilityRoutes,
  ...healthCheckRoutes,
  ...inquiryRoutes,
  ...gameRoutes,
  ...inviteRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...passRoutes,
  ...paymentRoutes,
  ...peopleRoutes,
  ...playerRoutes,
  ...reelRoutes,
  ...registrationRoutes,
  ...slotRoutes,
  ...scheduleRoutes,
  ...teamRoutes,
  ...tournamentRoutes,
  ...waiverRoutes,
};
