import type { tournamentEndpoints } from '../../domain/contract/tournaments';
import { getTournament, listTournaments } from '../actions/tournamentViews';
import {
  createTournament,
  deleteDivision,
  deleteTournament,
  updateDivision,
  updateTournament,
} from '../actions/tournaments';
import { type Handlers, reads, writes } from './handlers';

export const tournamentRoutes: Handlers<typeof tournamentEndpoints> = {
  listTournaments: reads(listTournaments),
  getTournament: reads(getTournament),
  createTournament: writes(createTournament),
  updateTournament: writes(updateTournament),
  deleteTournament: writes(deleteTournament),
  updateDivision: writes(updateDivision),
  deleteDivision: writes(deleteDivision),
};
