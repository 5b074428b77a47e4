import { z } from 'zod';

export const Blocker = z.object({
  code: z.enum(['over_age', 'no_dob', 'waiver_unsigned', 'no_waiver', 'deadline_passed', 'already_entered']),
  playerId: z.string().optional(),
});
export type Blocker = z.infer<typeof Blocker>;

export const Failure = z
  .object({
    code: z.string(),
    message: z.string(),
    /** A message for each bad field, by its path: `name`, `divisions.0.maxAge`. */
    fields: z.record(z.string(), z.string()).optional(),
    blockers: z.array(Blocker).optional(),
  })
  .meta({ id: 'Failure' });
export type Failure = z.infer<typeof Failure>;

export type FieldMessages = Record<string, string>;

/** The first message for each field that a schema refused. */
export function fieldMessages(error: z.ZodError): FieldMessages {
  return Object.fromEntries(error.issues.map((issue) => [issue.path.join('.'), issue.message]).reverse());
}
