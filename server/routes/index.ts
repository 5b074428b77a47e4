import type { Contract } from '../../domain/contract';
import type { Handlers } from './handlers';
import { accountRoutes } from './accounts';
import { facilityRoutes } from './facility';
import { inviteRoutes } from './invites';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import { paymentRoutes } from './payments';
import { peopleRoutes } from './people';
import { playerRoutes } from './players';
import { registrationRoutes } from './registrations';
import { teamRoutes } from './teams';
import { tournamentRoutes } from './tournaments';
import { waiverRoutes } from './waivers';

export const handlers: Handlers<Contract> = {
  ...accountRoutes,
  ...facilityRoutes,
  ...inviteRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...peopleRoutes,
  ...playerRoutes,
  ...registrationRoutes,
  ...teamRoutes,
  ...tournamentRoutes,
  ...waiverRoutes,
};
