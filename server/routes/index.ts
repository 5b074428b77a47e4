import type { Contract } from '../../domain/contract';
import type { Handlers } from './handlers';
import { accountRoutes } from './accounts';
import { alertPrefRoutes } from './alertPrefs';
import { bookingRoutes } from './bookings';
import { checkInRoutes } from './checkIns';
import { courtRequestRoutes } from './courtRequests';
import { facilityRoutes } from './facility';
import { healthCheckRoutes } from './healthChecks';
import { inquiryRoutes } from './inquiries';
import { inviteRoutes } from './invites';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import { passRoutes } from './passes';
import { paymentRoutes } from './payments';
import { peopleRoutes } from './people';
import { playerRoutes } from './players';
import { registrationRoutes } from './registrations';
import { slotRoutes } from './slots';
import { teamRoutes } from './teams';
import { tournamentRoutes } from './tournaments';
import { waiverRoutes } from './waivers';

export const handlers: Handlers<Contract> = {
  ...accountRoutes,
  ...alertPrefRoutes,
  ...bookingRoutes,
  ...checkInRoutes,
  ...courtRequestRoutes,
  ...facilityRoutes,
  ...healthCheckRoutes,
  ...inquiryRoutes,
  ...inviteRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...passRoutes,
  ...paymentRoutes,
  ...peopleRoutes,
  ...playerRoutes,
  ...registrationRoutes,
  ...slotRoutes,
  ...teamRoutes,
  ...tournamentRoutes,
  ...waiverRoutes,
};
