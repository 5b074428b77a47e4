import { z } from 'zod';
import { LIMITS } from '../limits';
import { type Endpoints, NoInput } from './endpoint';
import { ById, Id, longText, Named, Paged, pageOf, shortText } from './fields';

export const WaiverVersion = z.object({ version: z.number(), text: z.string() });
export type WaiverVersion = z.infer<typeof WaiverVersion>;

export const Waiver = z
  .object({
    id: z.string(),
    userId: z.string(),
    signedForId: z.string(),
    signedForName: z.string(),
    version: z.number(),
    signedName: z.string(),
    signedAt: z.number(),
  })
  .meta({ id: 'Waiver' });
export type Waiver = z.infer<typeof Waiver>;

export const PendingWaiver = Named.extend({
  /** `guardian_needed`: the caller is under 18 and has no guardian to sign. */
  signer: z.enum(['me', 'guardian', 'guardian_needed', 'themselves']),
});
export type PendingWaiver = z.infer<typeof PendingWaiver>;

export const waiverEndpoints = {
  publishWaiver: {
    method: 'POST',
    path: '/waiver-versions',
    access: 'staff',
    summary: 'Publish the next version of the waiver',
    input: z.object({ text: longText('Enter the waiver’s text.', LIMITS.waiverText) }),
    output: WaiverVersion,
  },
  getCurrentWaiver: {
    method: 'GET',
    path: '/waiver-versions/current',
    access: 'member',
    summary: 'The current waiver, and who in my family has yet to sign it',
    input: NoInput,
    output: z.object({ current: WaiverVersion.nullable(), pending: z.array(PendingWaiver) }),
  },
  signWaiver: {
    method: 'POST',
    path: '/waivers',
    access: 'complete',
    summary: 'Sign for myself or my child; signing again gives the same record',
    input: z.object({
      signedForId: Id,
      version: z.int32('Send the version that was read.'),
      signedName: shortText('Type your full name.'),
      agreed: z.boolean('Tick the box to agree.').refine(Boolean, 'Tick the box to agree.'),
    }),
    output: Waiver,
  },
  listWaivers: {
    method: 'GET',
    path: '/waivers',
    access: 'member',
    summary: 'Waivers signed by me or for my family',
    input: Paged,
    output: pageOf(Waiver),
  },
  getWaiver: {
    method: 'GET',
    path: '/waivers/:id',
    access: 'member',
    summary: 'A signed waiver, with the text that was signed',
    input: ById,
    output: Waiver.extend({ text: z.string() }),
  },
} satisfies Endpoints;
