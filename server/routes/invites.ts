import type { inviteEndpoints } from '../../domain/contract/invites';
import { transact } from '../actions/context';
import { acceptInvite, createInvite, previewInvite } from '../actions/invites';
import { limitGuesses } from './guesses';
import { type Handlers, publicOrigin, reads, writes } from './handlers';

export const inviteRoutes: Handlers<typeof inviteEndpoints> = {
  async createInvite(call, { id }) {
    const code = await transact(call.services, (tx) => createInvite(tx, call.caller, id));
    return { code, url: `${publicOrigin(call)}/app/invite/${code}` };
  },
  previewInvite: (call, input) => limitGuesses(call, call.caller.id, () => reads(previewInvite)(call, input)),
  acceptInvite: (call, input) => limitGuesses(call, call.caller.id, () => writes(acceptInvite)(call, input)),
};
