import { z } from 'zod';
import { type Endpoints, NoInput, Nothing } from './endpoint';
import { ById, Day, Id, Named, pageOf, PersonName, SearchText } from './fields';

export const Player = z
  .object({
    id: z.string(),
    name: z.string(),
    age: z.number().nullable(),
    /** Only for those who may edit the player. */
    dob: z.string().nullable().optional(),
    /** Has a guardian or a login. */
    claimed: z.boolean(),
    /** The caller may edit the player and send an invitation. */
    canEdit: z.boolean(),
  })
  .meta({ id: 'Player' });
export type Player = z.infer<typeof Player>;

export const FoundPlayer = Player.pick({ id: true, name: true, age: true });
export type FoundPlayer = z.infer<typeof FoundPlayer>;

/** The caller or one of their children. */
export const FamilyMember = Player.extend({
  hasLogin: z.boolean(),
  guardians: z.array(Named),
  teams: z.array(Named.extend({ ownerName: z.string() })),
  /** Teams that the family left, which cannot add the player until it allows them. */
  teamsLeft: z.array(Named),
});
export type FamilyMember = z.infer<typeof FamilyMember>;

const PlayerAndTeam = ById.extend({ teamId: Id });

export const playerEndpoints = {
  getFamily: {
    method: 'GET',
    path: '/family',
    access: 'member',
    summary: 'Me and my children, with our guardians and teams',
    input: NoInput,
    output: z.object({ me: FamilyMember, children: z.array(FamilyMember) }),
  },
  addChild: {
    method: 'POST',
    path: '/children',
    access: 'complete',
    summary: 'Add a child; the same name and date of birth again gives the same child',
    input: z.object({ name: PersonName, dob: Day }),
    output: Player,
  },
  searchPlayers: {
    method: 'GET',
    path: '/players',
    access: 'member',
    summary: 'Search the facility’s players as a coach, or else my family and teams',
    input: z.object({ search: SearchText, cursor: Id.optional() }),
    output: pageOf(FoundPlayer),
  },
  updatePlayer: {
    method: 'PATCH',
    path: '/players/:id',
    access: 'member',
    summary: 'Correct a player’s name or date of birth',
    input: ById.extend({ name: PersonName.optional(), dob: Day.optional() }),
    output: Player,
  },
  removeGuardian: {
    method: 'DELETE',
    path: '/players/:id/guardians/:guardianId',
    access: 'member',
    summary: 'Remove a guardian, as staff or as that player from age 18',
    input: ById.extend({ guardianId: Id }),
    output: Nothing,
  },
  leaveTeam: {
    method: 'PUT',
    path: '/players/:id/teams-left/:teamId',
    access: 'member',
    summary: 'Take me or my child off a team and its entries',
    input: PlayerAndTeam,
    output: Nothing,
  },
  allowTeam: {
    method: 'DELETE',
    path: '/players/:id/teams-left/:teamId',
    access: 'member',
    summary: 'Let a team that we left add the player again',
    input: PlayerAndTeam,
    output: Nothing,
  },
} satisfies Endpoints;
