import type { passEndpoints } from '../../domain/contract/passes';
import { listActivePasses, listMyPasses, reissuePass } from '../actions/passes';
import { type Handlers, reads, writes } from './handlers';

export const passRoutes: Handlers<typeof passEndpoints> = {
  listActivePasses: reads(listActivePasses),
  listMyPasses: reads(listMyPasses),
  reissuePass: writes(reissuePass),
};
