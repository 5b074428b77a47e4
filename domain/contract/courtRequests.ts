import { z } from 'zod';
import { isBlank } from '../rules/text';
import { endProblem } from '../rules/timeSpan';
import { Answer } from './bookings';
import { type Endpoints, Nothing } from './endpoint';
import { ById, Instant, longText, Paged, pageOf, shortText } from './fields';

export const CourtRequest = z
  .object({
    id: z.string(),
    userId: z.string(),
    userName: z.string(),
    /** The facility day on which it starts. */
    date: z.string(),
    startAt: z.number(),
    endAt: z.number(),
    court: z.string().nullable(),
    message: z.string(),
    status: z.enum(['requested', 'approved', 'declined']),
    /** What staff said with their answer. */
    reason: z.string().nullable(),
  })
  .meta({ id: 'CourtRequest' });
export type CourtRequest = z.infer<typeof CourtRequest>;

const Court = z
  .string('Name the court.')
  .nullish()
  .transform((text) => (text && !isBlank(text) ? text : null))
  .pipe(shortText('Name the court.').nullable());

export const courtRequestEndpoints = {
  requestCourt: {
    method: 'POST',
    path: '/court-requests',
    access: 'coach',
    summary: 'Ask for a court, at least 30 minutes ahead',
    input: z
      .object({ startAt: Instant, endAt: Instant, court: Court, message: longText().default('') })
      .superRefine(({ startAt, endAt }, context) => {
        const message = endProblem({ start: startAt, end: endAt });
        if (message) context.addIssue({ code: 'custom', path: ['endAt'], message });
      }),
    output: CourtRequest,
  },
  listCourtRequests: {
    method: 'GET',
    path: '/court-requests',
    access: 'member',
    summary:
      'My requests, newest first; staff get everyone’s still to come, soonest first, unless `show` is `mine`',
    input: Paged.extend({ show: z.enum(['mine', 'waiting', 'approved']).default('waiting') }),
    output: pageOf(CourtRequest),
  },
  getCourtRequest: {
    method: 'GET',
    path: '/court-requests/:id',
    access: 'member',
    summary: 'One of my requests',
    input: ById,
    output: CourtRequest,
  },
  withdrawCourtRequest: {
    method: 'DELETE',
    path: '/court-requests/:id',
    access: 'member',
    summary: 'Withdraw my request, freeing its court',
    input: ById,
    output: Nothing,
  },
  answerCourtRequest: {
    method: 'PUT',
    path: '/court-requests/:id',
    access: 'staff',
    summary: 'Approve or decline a request, naming its court if need be; 409 when that court is in use',
    input: Answer.extend({ court: Court }),
    output: CourtRequest,
  },
} satisfies Endpoints;
