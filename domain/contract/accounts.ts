import { z } from 'zod';
import { PROFILE_FIELDS } from '../rules/profile';
import { REQUESTABLE_ROLES, ROLES } from '../rules/roles';
import { type Endpoints, NoInput, Nothing } from './endpoint';
import { Code, Day, Email, Named, NewPassword, Password, PersonName, Phone } from './fields';

export const User = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    name: z.string().nullable(),
    dob: z.string().nullable(),
    phone: z.string().nullable(),
    roles: z.array(z.enum(ROLES)),
    /** Waiting for staff to answer. */
    coachRequested: z.boolean(),
    childIds: z.array(z.string()),
    profileComplete: z.boolean(),
    missingFields: z.array(z.enum(PROFILE_FIELDS)),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof User>;

const SignedIn = z.object({ token: z.string(), user: User });

export const DeletionPreview = z.object({
  /** Why the account cannot be deleted yet. */
  obstacles: z.array(z.string()),
  childrenRemoved: z.array(Named),
  /** They have another guardian or their own login. */
  childrenKept: z.array(Named),
  teamsRemoved: z.array(Named),
  /** A minor with a guardian loses only the login, and stays in that family as a player. */
  staysInFamily: z.boolean(),
});
export type DeletionPreview = z.infer<typeof DeletionPreview>;

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create an account',
    input: z.object({ email: Email, password: NewPassword }),
    output: SignedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    summary: 'Sign in',
    input: z.object({ email: Email, password: Password }),
    output: SignedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    access: 'member',
    summary: 'End this sign-in',
    input: NoInput,
    output: Nothing,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Set a password with a code from staff, ending old sign-ins',
    input: z.object({ email: Email, code: Code, password: NewPassword }),
    output: SignedIn,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    access: 'member',
    summary: 'Change my password, ending my other sign-ins',
    input: z.object({ currentPassword: Password, password: NewPassword }),
    output: Nothing,
  },
  claimSetup: {
    method: 'POST',
    path: '/setup',
    access: 'member',
    summary: 'Become the first staff member',
    input: z.object({ code: Code }),
    output: User,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'member',
    summary: 'My account',
    input: NoInput,
    output: User,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'member',
    summary: 'Save profile answers, or ask for more roles',
    input: z.object({
      name: PersonName.optional(),
      dob: Day.optional(),
      phone: Phone.optional(),
      requestedRoles: z.array(z.enum(REQUESTABLE_ROLES, 'Ask for player, parent or coach.')).optional(),
    }),
    output: User,
  },
  previewDeletion: {
    method: 'GET',
    path: '/me/deletion',
    access: 'member',
    summary: 'What deleting my account would do',
    input: NoInput,
    output: DeletionPreview,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'member',
    summary: 'Delete my account',
    input: NoInput,
    output: Nothing,
  },
} satisfies Endpoints;
