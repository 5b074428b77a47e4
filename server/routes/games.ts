import type { gameEndpoints } from '../../domain/contract/games';
import {
  countGames,
  createGame,
  deleteGame,
  getGame,
  listGames,
  listRegisteredTeams,
  postTimes,
  updateGame,
} from '../actions/games';
import { type Handlers, reads, writes } from './handlers';

export const gameRoutes: Handlers<typeof gameEndpoints> = {
  listGames: reads(listGames),
  getGame: reads(getGame),
  listRegisteredTeams: reads(listRegisteredTeams),
  createGame: writes(createGame),
  updateGame: writes(updateGame),
  deleteGame: writes(deleteGame),
  countGames: reads(countGames),
  postTimes: writes(postTimes),
};
