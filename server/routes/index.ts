import type { Contract } from '../../domain/contract';
import type { Handlers } from './handlers';
import { accountRoutes } from './accounts';
import { bookingRoutes } from './bookings';
import { courtRequestRoutes } from './courtRequests';
import { facilityRoutes } from './facility';
import { inquiryRoutes } from './inquiries';
import { inviteRoutes } from './invites';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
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
  ...bookingRoutes,
  ...courtRequestRoutes,
  ...facilityRoutes,
  ...inquiryRoutes,
  ...inviteRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...peopleRoutes,
  ...playerRoutes,
  ...registrationRoutes,
  ...slotRoutes,
  ...teamRoutes,
  ...tournamentRoutes,
  ...waiverRoutes,
};
