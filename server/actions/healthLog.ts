import type { Input, Output } from '../../domain/contract';
import type { HealthCheck } from '../../domain/contract/healthChecks';
import { DAY, HOUR } from '../../domain/rules/facilityTime';
import {
  deleteHealthChecksBefore,
  healthLog,
  healthLogOfStatus,
  insertHealthCheck,
  lastHealthCheck,
} from '../models/healthChecks';
import { AFTER_EVERY_ID, bit, newId, toPage } from '../models/queries';
import type { Caller, Reading, Transaction } from './context';
import { alertStaff } from './notify';

const KEPT_FOR = 7 * DAY;

export type HealthResult = Omit<HealthCheck, 'id'>;

/** A lasting failure is told once a day. One that clears and comes back is told at most once an hour. */
async function deservesAlert({ db }: Reading, { name, status, at }: HealthResult): Promise<boolean> {
  if (status === 'ok') return false;
  const told = await lastHealthCheck(db, { name, alerted: 1 });
  if (!told) return true;
  const untold = await lastHealthCheck(db, { name, alerted: 0 });
  const cameBack = untold?.status === 'ok' && untold.at >= told.at;
  return at - told.at >= (cameBack ? HOUR : DAY);
}

export async function recordHealth(tx: Transaction, results: readonly HealthResult[]): Promise<void> {
  for (const result of results) {
    const id = newId();
    const alerted = await deservesAlert(tx, result);
    await insertHealthCheck(tx.db, { ...result, id, alerted: bit(alerted) });
    if (alerted) {
      await alertStaff(tx, {
        type: 'health_fail',
        title: `Health check failed: ${result.name}`,
        body: result.detail,
        linkId: id,
      });
    }
  }
  await deleteHealthChecksBefore(tx.db, tx.now - KEPT_FOR);
  tx.changed('staff', 'healthChecks');
}

export async function listHealthChecks(
  { db }: Reading,
  _staff: Caller,
  { status, cursor = AFTER_EVERY_ID }: Input<'listHealthChecks'>,
): Promise<Output<'listHealthChecks'>> {
  return toPage(await (status ? healthLogOfStatus(db, { status, cursor }) : healthLog(db, { cursor })));
}
