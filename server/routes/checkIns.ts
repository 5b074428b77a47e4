import type { checkInEndpoints } from '../../domain/contract/checkIns';
import { listCheckIns, syncCheckIns } from '../actions/checkIns';
import { type Handlers, reads, writes } from './handlers';

export const checkInRoutes: Handlers<typeof checkInEndpoints> = {
  listCheckIns: reads(listCheckIns),
  syncCheckIns: writes(syncCheckIns),
};
