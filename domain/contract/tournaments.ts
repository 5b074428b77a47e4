import { z } from 'zod';
import { LIMITS } from '../limits';
import { OLDEST_AGE } from '../rules/age';
import { type Endpoints, Nothing } from './endpoint';
import { ById, Cents, Day, Id, Paged, pageOf, shortText } from './fields';

export const GENDERS = ['boys', 'girls', 'coed'] as const;
const Gender = z.enum(GENDERS, 'Choose boys, girls or coed.');
const Status = z.enum(['draft', 'published', 'running', 'finished']);

export const Division = z
  .object({
    id: z.string(),
    tournamentId: z.string(),
    name: z.string(),
    gender: Gender,
    maxAge: z.number(),
    cutoffDate: z.string(),
  })
  .meta({ id: 'Division' });
export type Division = z.infer<typeof Division>;

export const Tournament = z
  .object({
    id: z.string(),
    title: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    feeCents: z.number(),
    /** A path on this server. */
    flyerUrl: z.string().nullable(),
    status: Status,
    registrationDeadline: z.string(),
    divisions: z.array(Division),
  })
  .meta({ id: 'Tournament' });
export type Tournament = z.infer<typeof Tournament>;

const AGE_HELP = `Enter an age from 1 to ${OLDEST_AGE}.`;
const DivisionFields = z.object({
  name: shortText('Name the division.'),
  gender: Gender,
  maxAge: z.int(AGE_HELP).min(1, AGE_HELP).max(OLDEST_AGE, AGE_HELP),
  cutoffDate: Day,
});

const TournamentFields = z.object({
  title: shortText('Enter a title.'),
  startDate: Day,
  endDate: Day,
  registrationDeadline: Day,
  feeCents: Cents,
  flyerUrl: Id.nullish(),
  /** Running and finished follow from the dates, so they count as published. */
  status: Status.optional(),
  /** In an update, a division with an id is changed, one without is added, and one left out is deleted. */
  divisions: z
    .array(DivisionFields.extend({ id: Id.optional() }), 'List the divisions.')
    .max(LIMITS.divisions, `The most is ${LIMITS.divisions} divisions.`),
});

export const tournamentEndpoints = {
  listTournaments: {
    method: 'GET',
    path: '/tournaments',
    access: 'member',
    summary: 'Tournaments to come, soonest first, or finished ones, latest first; staff also get drafts',
    input: Paged.extend({ when: z.enum(['upcoming', 'finished']).default('upcoming') }),
    output: pageOf(Tournament),
  },
  getTournament: {
    method: 'GET',
    path: '/tournaments/:id',
    access: 'member',
    summary: 'One tournament',
    input: ById,
    output: Tournament,
  },
  createTournament: {
    method: 'POST',
    path: '/tournaments',
    access: 'staff',
    summary: 'Create a tournament, as a draft unless `status` is `published`',
    input: TournamentFields,
    output: Tournament,
  },
  updateTournament: {
    method: 'PATCH',
    path: '/tournaments/:id',
    access: 'staff',
    summary: 'Change a tournament and its divisions',
    input: TournamentFields.partial().extend(ById.shape),
    output: Tournament,
  },
  deleteTournament: {
    method: 'DELETE',
    path: '/tournaments/:id',
    access: 'staff',
    summary: 'Delete a tournament that has no entries',
    input: ById,
    output: Nothing,
  },
  updateDivision: {
    method: 'PATCH',
    path: '/divisions/:id',
    access: 'staff',
    summary: 'Change a division, flagging entered players who no longer fit',
    input: DivisionFields.partial().extend(ById.shape),
    output: Division,
  },
  deleteDivision: {
    method: 'DELETE',
    path: '/divisions/:id',
    access: 'staff',
    summary: 'Delete a division that has no entries',
    input: ById,
    output: Nothing,
  },
} satisfies Endpoints;
