import { z } from 'zod';
import { ROLES } from '../rules/roles';
import { User } from './accounts';
import { type Endpoints, Nothing } from './endpoint';
import { ById, Named, Paged, pageOf, SearchText } from './fields';

export const PersonRecord = User.extend({
  guardians: z.array(Named),
  children: z.array(Named),
  earlierDobs: z.array(z.string()),
});
export type PersonRecord = z.infer<typeof PersonRecord>;

export const peopleEndpoints = {
  findPeople: {
    method: 'GET',
    path: '/users',
    access: 'staff',
    summary: 'Find people by name or whole email, or list the newest',
    input: Paged.extend({ search: SearchText.optional() }),
    output: pageOf(User),
  },
  getPerson: {
    method: 'GET',
    path: '/users/:id',
    access: 'staff',
    summary: 'One person, with their family',
    input: ById,
    output: PersonRecord,
  },
  setRoles: {
    method: 'PUT',
    path: '/users/:id/roles',
    access: 'staff',
    summary: 'Set a member’s roles; including coach grants a coach request',
    input: ById.extend({ roles: z.array(z.enum(ROLES, 'Choose player, parent, coach or staff.')) }),
    output: User,
  },
  issueResetCode: {
    method: 'POST',
    path: '/users/:id/reset-code',
    access: 'staff',
    summary: 'Issue a one-time password reset code',
    input: ById,
    output: z.object({ code: z.string(), expiresAt: z.number() }),
  },
  listCoachRequests: {
    method: 'GET',
    path: '/coach-requests',
    access: 'staff',
    summary: 'Members waiting to be coaches',
    input: Paged,
    output: pageOf(User),
  },
  answerCoachRequest: {
    method: 'PUT',
    path: '/coach-requests/:id',
    access: 'staff',
    summary: 'Grant or decline a member’s coach request',
    input: ById.extend({ granted: z.boolean() }),
    output: Nothing,
  },
} satisfies Endpoints;
