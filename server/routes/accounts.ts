import { rateLimit } from 'express-rate-limit';
import { promisify } from 'node:util';
import type { accountEndpoints } from '../../domain/contract/accounts';
import { LIMITS } from '../../domain/limits';
import { HOUR } from '../../domain/rules/facilityTime';
import { deleteMe, previewDeletion } from '../actions/accountDeletion';
import { perServer } from '../actions/context';
import { claimSetup } from '../actions/people';
import { loadUser } from '../actions/persons';
import { updateMe } from '../actions/profile';
import { Refusal } from '../actions/refusal';
import { changePassword, resetPassword, signIn, signOut, signUp } from '../actions/signIns';
import { limitGuesses } from './guesses';
import { type Handlers, reads, writes } from './handlers';

const limitSignUps = perServer(() =>
  promisify(
    rateLimit({
      windowMs: HOUR,
      limit: LIMITS.signUpsPerHour,
      validate: false,
      handler: (_request, _response, next) => {
        const message = `This network has made ${LIMITS.signUpsPerHour} accounts in an hour. Try again later.`;
        next(new Refusal(429, { code: 'too_many_sign_ups', message }));
      },
    }),
  ),
);

export const accountRoutes: Handlers<typeof accountEndpoints> = {
  async signUp({ services, request, response }, input) {
    await limitSignUps(services)(request, response);
    return signUp(services, input);
  },
  signIn: (call, input) => limitGuesses(call, `password ${input.email}`, () => signIn(call.services, input)),
  resetPassword: (call, input) =>
    limitGuesses(call, `reset ${input.email}`, () => resetPassword(call.services, input)),
  changePassword: (call, input) =>
    limitGuesses(call, `password ${call.caller.email}`, () =>
      changePassword(call.services, call.caller, input),
    ),
  claimSetup: (call, input) => limitGuesses(call, call.caller.id, () => writes(claimSetup)(call, input)),
  signOut: writes(signOut),
  getMe: reads(loadUser),
  updateMe: writes(updateMe),
  previewDeletion: reads(previewDeletion),
  deleteMe: writes(deleteMe),
};
