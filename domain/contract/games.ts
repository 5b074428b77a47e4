import { z } from 'zod';
import { GAME_FAULTS } from '../rules/games';
import { type Endpoints, Nothing } from './endpoint';
import { ById, Id, Instant, Named, Paged, pageOf, shortText } from './fields';

export const Game = z
  .object({
    id: z.string(),
    tournamentId: z.string(),
    divisionId: z.string(),
    divisionName: z.string(),
    court: z.string(),
    homeTeamId: z.string(),
    homeTeamName: z.string(),
    awayTeamId: z.string(),
    awayTeamName: z.string(),
    startAt: z.number(),
    timesPosted: z.boolean(),
  })
  .meta({ id: 'Game' });
export type Game = z.infer<typeof Game>;

export const StaffGame = Game.extend({
  /** Why it is off the schedule until staff change it. */
  fault: z.enum(GAME_FAULTS).nullable(),
});
export type StaffGame = z.infer<typeof StaffGame>;

const Team = z.string('Choose a team.').min(1, 'Choose a team.').pipe(Id);

const GameFields = z.object({
  divisionId: Id,
  court: shortText('Enter the court.'),
  homeTeamId: Team,
  awayTeamId: Team,
  startAt: Instant,
  timesPosted: z.boolean().optional(),
});

export const gameEndpoints = {
  listGames: {
    method: 'GET',
    path: '/games',
    access: 'staff',
    summary: 'A division’s games, in order of time',
    input: Paged.extend({ divisionId: Id }),
    output: pageOf(StaffGame),
  },
  getGame: {
    method: 'GET',
    path: '/games/:id',
    access: 'staff',
    summary: 'One game',
    input: ById,
    output: StaffGame,
  },
  listRegisteredTeams: {
    method: 'GET',
    path: '/divisions/:id/teams',
    access: 'staff',
    summary: 'The teams that a division’s games can be between',
    input: Paged.extend(ById.shape),
    output: pageOf(Named),
  },
  createGame: {
    method: 'POST',
    path: '/games',
    access: 'staff',
    summary: 'Add a game between two registered teams, on one of the event’s days',
    input: GameFields,
    output: StaffGame,
  },
  updateGame: {
    method: 'PATCH',
    path: '/games/:id',
    access: 'staff',
    summary: 'Change a game, or post its time',
    input: GameFields.partial().extend(ById.shape),
    output: StaffGame,
  },
  deleteGame: {
    method: 'DELETE',
    path: '/games/:id',
    access: 'staff',
    summary: 'Delete a game',
    input: ById,
    output: Nothing,
  },
  countGames: {
    method: 'GET',
    path: '/tournaments/:id/times-posted',
    access: 'staff',
    summary: 'How many of an event’s games are on the schedule, and how many have their time posted',
    input: ById,
    output: z.object({ games: z.number(), posted: z.number() }),
  },
  postTimes: {
    method: 'PUT',
    path: '/tournaments/:id/times-posted',
    access: 'staff',
    summary: 'Post or hide the times of all of an event’s games',
    input: ById.extend({ timesPosted: z.boolean() }),
    output: Nothing,
  },
} satisfies Endpoints;
