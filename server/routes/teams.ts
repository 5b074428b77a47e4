import type { teamEndpoints } from '../../domain/contract/teams';
import { createTeam, deleteTeam, getRoster, getTeam, listTeams, renameTeam } from '../actions/teams';
import {
  addTeamPlayer,
  addTeamPlayerList,
  remindEveryone,
  remindFamily,
  removeTeamPlayer,
} from '../actions/teamPlayers';
import { type Handlers, reads, writes } from './handlers';

export const teamRoutes: Handlers<typeof teamEndpoints> = {
  listTeams: reads(listTeams),
  createTeam: writes(createTeam),
  getTeam: reads(getTeam),
  renameTeam: writes(renameTeam),
  deleteTeam: writes(deleteTeam),
  getRoster: reads(getRoster),
  addTeamPlayer: writes(addTeamPlayer),
  addTeamPlayerList: writes(addTeamPlayerList),
  removeTeamPlayer: writes(removeTeamPlayer),
  remindFamily: writes(remindFamily),
  remindEveryone: writes(remindEveryone),
};
