import type { Input, Output } from '../../domain/contract';
import type { AlertPref } from '../../domain/contract/alertPrefs';
import { ALERT_TYPES } from '../../domain/rules/alerts';
import { alertsTurnedOff, saveAlertPref } from '../models/alertPrefs';
import { bit } from '../models/queries';
import type { Caller, Reading, Transaction } from './context';

export async function listAlertPrefs(
  { db }: Reading,
  { id: userId }: Caller,
): Promise<Output<'listAlertPrefs'>> {
  const off = (await alertsTurnedOff(db, { userId })).map(({ alertType }) => alertType);
  return {
    items: ALERT_TYPES.map((alertType) => ({ userId, alertType, enabled: !off.includes(alertType) })),
    next: null,
  };
}

export async function setAlertPref(
  tx: Transaction,
  { id: userId }: Caller,
  { alertType, enabled }: Input<'setAlertPref'>,
): Promise<AlertPref> {
  await saveAlertPref(tx.db, { userId, alertType, enabled: bit(enabled) });
  tx.changed([userId], 'alertPrefs');
  return { userId, alertType, enabled };
}
