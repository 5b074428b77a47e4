import type { slotEndpoints } from '../../domain/contract/slots';
import { listSlots, publishSlot, publishSlotRun, removeSlot } from '../actions/slots';
import { type Handlers, reads, writes } from './handlers';

export const slotRoutes: Handlers<typeof slotEndpoints> = {
  listSlots: reads(listSlots),
  publishSlot: writes(publishSlot),
  publishSlotRun: writes(publishSlotRun),
  removeSlot: writes(removeSlot),
};
