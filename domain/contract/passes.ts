import { z } from 'zod';
import { type Endpoints, NoInput, Nothing } from './endpoint';
import { ById, Id, Paged, pageOf } from './fields';

export const Pass = z
  .object({
    id: z.string(),
    userId: z.string(),
    token: z.string(),
    active: z.boolean(),
    name: z.string().nullable(),
  })
  .meta({ id: 'Pass' });
export type Pass = z.infer<typeof Pass>;

/** An active pass as a desk phone knows it. */
export const ListedPass = z.object({
  hash: z.string(),
  name: z.string().nullable(),
  /** Its check-in of the last four hours, on any phone. */
  checkedInAt: z.number().nullable(),
});
export type ListedPass = z.infer<typeof ListedPass>;

export const passEndpoints = {
  listMyPasses: {
    method: 'GET',
    path: '/passes/mine',
    access: 'member',
    summary: 'My pass, then my children’s',
    input: NoInput,
    output: pageOf(Pass),
  },
  listActivePasses: {
    method: 'GET',
    path: '/passes',
    access: 'staff',
    summary: 'The list that a desk phone keeps; `hash` narrows it to one pass',
    input: Paged.extend({ hash: Id.optional() }),
    output: pageOf(ListedPass),
  },
  reissuePass: {
    method: 'POST',
    path: '/users/:id/pass',
    access: 'staff',
    summary: 'Give a person a new pass, making the old one inactive',
    input: ById,
    output: Nothing,
  },
} satisfies Endpoints;
