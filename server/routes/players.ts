import type { playerEndpoints } from '../../domain/contract/players';
import { addChild, allowTeam, getFamily, leaveTeam, removeGuardian } from '../actions/family';
import { searchPlayers, updatePlayer } from '../actions/players';
import { type Handlers, reads, writes } from './handlers';

export const playerRoutes: Handlers<typeof playerEndpoints> = {
  getFamily: reads(getFamily),
  addChild: writes(addChild),
  removeGuardian: writes(removeGuardian),
  leaveTeam: writes(leaveTeam),
  allowTeam: writes(allowTeam),
  searchPlayers: reads(searchPlayers),
  updatePlayer: writes(updatePlayer),
};
