import type { waiverEndpoints } from '../../domain/contract/waivers';
import { getCurrentWaiver, getWaiver, listWaivers, publishWaiver, signWaiver } from '../actions/waivers';
import { type Handlers, reads, writes } from './handlers';

export const waiverRoutes: Handlers<typeof waiverEndpoints> = {
  publishWaiver: writes(publishWaiver),
  getCurrentWaiver: reads(getCurrentWaiver),
  signWaiver: writes(signWaiver),
  listWaivers: reads(listWaivers),
  getWaiver: reads(getWaiver),
};
