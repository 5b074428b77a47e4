import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { alertPrefEndpoints } from './alertPrefs';
import { announcementEndpoints } from './announcements';
import { bookingEndpoints } from './bookings';
import { checkInEndpoints } from './checkIns';
import { courtRequestEndpoints } from './courtRequests';
import { facilityEndpoints } from './facility';
import { gameEndpoints } from './games';
import { healthCheckEndpoints } from './healthChecks';
import { inquiryEndpoints } from './inquiries';
import { inviteEndpoints } from './invites';
import { mediaEndpoints } from './media';
import { notificationEndpoints } from './notifications';
import { passEndpoints } from './passes';
import { paymentEndpoints } from './payments';
import { peopleEndpoints } from './people';
import { playerEndpoints } from './players';
import { reelEndpoints } from './reels';
import { registrationEndpoints } from './registrations';
import { scheduleEndpoints } from './schedule';
import { slotEndpoints } from './slots';
import { teamEndpoints } from './teams';
import { tournamentEndpoints } from './tournaments';
import { waiverEndpoints } from './waivers';

/** Every endpoint, by name. */
export const contract = {
  ...accountEndpoints,
  ...alertPrefEndpoints,
  ...announcementEndpoints,
  ...bookingEndpoints,
  ...checkInEndpoints,
  ...courtRequestEndpoints,
  ...facilityEndpoints,
  ...gameEndpoints,
  ...healthCheckEndpoints,
  ...inquiryEndpoints,
  ...inviteEndpoints,
  ...mediaEndpoints,
  ...notificationEndpoints,
  ...passEndpoints,
  ...paymentEndpoints,
  ...peopleEndpoints,
  ...playerEndpoints,
  ...reelEndpoints,
  ...registrationEndpoints,
  ...scheduleEndpoints,
  ...slotEndpoints,
  ...teamEndpoints,
  ...tournamentEndpoints,
  ...waiverEndpoints,
};

export type Contract = typeof contract;
export type EndpointName = keyof Contract;

/** What a client sends. */
export type Sent<Name extends EndpointName> = z.input<Contract[Name]['input']>;
/** What an action receives: checked and cleaned. */
export type Input<Name extends EndpointName> = z.output<Contract[Name]['input']>;
export type Output<Name extends EndpointName> = z.output<Contract[Name]['output']>;
