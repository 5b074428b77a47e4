import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, Code, Day, Id } from './fields';
import { Player } from './players';

export const InvitePreview = z.object({
  playerName: z.string(),
  /** The date to confirm. Null when none was given, or when the player is claimed and it must be typed. */
  dob: z.string().nullable(),
  claimed: z.boolean(),
  invitedBy: z.string(),
  teamNames: z.array(z.string()),
  /** The caller made this code, and cannot become a guardian by it. */
  own: z.boolean(),
});
export type InvitePreview = z.infer<typeof InvitePreview>;

export const inviteEndpoints = {
  createInvite: {
    method: 'POST',
    path: '/players/:id/invites',
    access: 'complete',
    summary: 'Make a single-use invitation for a player, replacing the last',
    input: ById,
    output: z.object({ code: z.string(), url: z.string() }),
  },
  previewInvite: {
    method: 'GET',
    path: '/invites/:code',
    access: 'member',
    summary: 'Whom an invitation is for',
    input: z.object({ code: Code }),
    output: InvitePreview,
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/:code/accept',
    access: 'complete',
    summary: 'Become a guardian with `dob`, or merge into me or my child with `playerId`',
    input: z.object({ code: Code, dob: Day.optional(), playerId: Id.optional() }),
    output: Player,
  },
} satisfies Endpoints;
