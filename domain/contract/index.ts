import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { facilityEndpoints } from './facility';
import { inviteEndpoints } from './invites';
import { mediaEndpoints } from './media';
import { notificationEndpoints } from './notifications';
import { paymentEndpoints } from './payments';
import { peopleEndpoints } from './people';
import { playerEndpoints } from './players';
import { registrationEndpoints } from './registrations';
import { teamEndpoints } from './teams';
import { tournamentEndpoints } from './tournaments';
import { waiverEndpoints } from './waivers';

/** Every endpoint, by name. */
export const contract = {
  ...accountEndpoints,
  ...facilityEndpoints,
  ...inviteEndpoints,
  ...mediaEndpoints,
  ...notificationEndpoints,
  ...paymentEndpoints,
  ...peopleEndpoints,
  ...playerEndpoints,
  ...registrationEndpoints,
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
