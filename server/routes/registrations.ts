import type { registrationEndpoints } from '../../domain/contract/registrations';
import { getRegistration, listDivisionEntries, listRegistrations } from '../actions/entryViews';
import {
  addEntryPlayer,
  cancelEntry,
  register,
  removeEntryPlayer,
  withdrawEntry,
} from '../actions/registrations';
import { type Handlers, reads, writes } from './handlers';

export const registrationRoutes: Handlers<typeof registrationEndpoints> = {
  listRegistrations: reads(listRegistrations),
  getRegistration: reads(getRegistration),
  listDivisionEntries: reads(listDivisionEntries),
  register: writes(register),
  addEntryPlayer: writes(addEntryPlayer),
  removeEntryPlayer: writes(removeEntryPlayer),
  withdrawEntry: writes(withdrawEntry),
  cancelEntry: writes(cancelEntry),
};
