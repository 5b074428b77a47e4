import { z } from 'zod';
import { LIMITS } from '../limits';
import { type Endpoints, Nothing } from './endpoint';
import { ById, Day, Id, Paged, pageOf, PersonName, shortText } from './fields';
import { Player } from './players';

export const Team = z
  .object({
    id: z.string(),
    name: z.string(),
    coachId: z.string(),
    playerIds: z.array(z.string()),
    createdAt: z.number(),
  })
  .meta({ id: 'Team' });
export type Team = z.infer<typeof Team>;

/** With a division, `age` is the age on its cutoff date. */
export const RosterPlayer = Player.extend({
  eligible: z.boolean(),
  reason: z.string().nullable(),
  waiverSigned: z.boolean(),
  /** On another team's live entry in this division. */
  alreadyEntered: z.boolean(),
  /** Signs for themselves. */
  adult: z.boolean(),
  canSign: z.boolean(),
}).meta({ id: 'RosterPlayer' });
export type RosterPlayer = z.infer<typeof RosterPlayer>;

export const Roster = z.object({
  players: z.array(RosterPlayer),
  /** Unclaimed players who have a link that still works. */
  invitedIds: z.array(z.string()),
  waiverPublished: z.boolean(),
  ownerWaiverSigned: z.boolean(),
  /** The team's live entry in this division. */
  registrationId: z.string().nullable(),
});
export type Roster = z.infer<typeof Roster>;

const TeamName = z.object({ name: shortText('Name your team.') });
const NewPlayer = z.object({ name: PersonName, dob: Day.nullish() });

export const teamEndpoints = {
  listTeams: {
    method: 'GET',
    path: '/teams',
    access: 'member',
    summary: 'Teams that I own',
    input: Paged,
    output: pageOf(Team),
  },
  createTeam: {
    method: 'POST',
    path: '/teams',
    access: 'complete',
    summary: 'Create a team',
    input: TeamName,
    output: Team,
  },
  getTeam: {
    method: 'GET',
    path: '/teams/:id',
    access: 'member',
    summary: 'One of my teams',
    input: ById,
    output: Team,
  },
  renameTeam: {
    method: 'PATCH',
    path: '/teams/:id',
    access: 'member',
    summary: 'Rename a team',
    input: TeamName.extend(ById.shape),
    output: Team,
  },
  deleteTeam: {
    method: 'DELETE',
    path: '/teams/:id',
    access: 'member',
    summary: 'Delete a team that has no live entry',
    input: ById,
    output: Nothing,
  },
  getRoster: {
    method: 'GET',
    path: '/teams/:id/roster',
    access: 'member',
    summary: 'A team’s players, checked against a division',
    input: ById.extend({ divisionId: Id.optional() }),
    output: Roster,
  },
  addTeamPlayer: {
    method: 'POST',
    path: '/teams/:id/players',
    access: 'complete',
    summary: 'Add a player by `playerId`, or a new one by `name` and `dob`',
    input: NewPlayer.partial().extend({ id: Id, playerId: Id.optional() }),
    output: Player,
  },
  addTeamPlayerList: {
    method: 'POST',
    path: '/teams/:id/player-list',
    access: 'complete',
    summary: 'Add a list of new players, all or none, passing over those already on the team',
    input: ById.extend({
      players: z
        .array(NewPlayer)
        .max(LIMITS.teamPlayers, `A team holds at most ${LIMITS.teamPlayers} players.`),
    }),
    output: z.object({ added: z.number(), alreadyOnTeam: z.number() }),
  },
  removeTeamPlayer: {
    method: 'DELETE',
    path: '/teams/:id/players/:playerId',
    access: 'member',
    summary: 'Take a player off a team; its entries keep them',
    input: ById.extend({ playerId: Id }),
    output: Nothing,
  },
  remindFamily: {
    method: 'POST',
    path: '/teams/:id/players/:playerId/reminders',
    access: 'member',
    summary: 'Remind one family to sign the waiver',
    input: ById.extend({ playerId: Id }),
    output: z.object({ reminded: z.number() }),
  },
  remindEveryone: {
    method: 'POST',
    path: '/teams/:id/reminders',
    access: 'coach',
    summary: 'Remind every family that has yet to sign',
    input: ById,
    output: z.object({ reminded: z.number() }),
  },
} satisfies Endpoints;
