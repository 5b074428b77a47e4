import type { alertPrefEndpoints } from '../../domain/contract/alertPrefs';
import { listAlertPrefs, setAlertPref } from '../actions/alertPrefs';
import { type Handlers, reads, writes } from './handlers';

export const alertPrefRoutes: Handlers<typeof alertPrefEndpoints> = {
  listAlertPrefs: reads(listAlertPrefs),
  setAlertPref: writes(setAlertPref),
};
