import type { Input, Output } from '../../domain/contract';
import type { Scan, SyncResult } from '../../domain/contract/checkIns';
import { sameVisit, VISIT_LENGTH } from '../../domain/rules/checkIn';
import { countOf, listInWords } from '../../domain/rules/text';
import { hashPass } from '../adapters/secrets';
import { checkInLog, checkInsByScanId, insertCheckIns, visitsBetween } from '../models/checkIns';
import type { CheckInRow } from '../models/deskTables';
import { type HeldPass, passesByHash } from '../models/passes';
import { AFTER_EVERY_ID, bit, mapPage, newId, toPage } from '../models/queries';
import type { Caller, Reading, Transaction } from './context';
import { alertStaff } from './notify';

const NAMES_IN_ALERT = 3;

function toResult({ scanId, checkedInAt, duplicate }: CheckInRow): SyncResult {
  return {
    id: scanId,
    syncState: checkedInAt === null ? 'rejected' : 'synced',
    duplicate: duplicate === 1,
    checkedInAt,
  };
}

/** For each active pass, by token, when its visits around these scans began. */
async function visitsAround(
  { db }: Reading,
  passes: HeldPass[],
  scans: Scan[],
): Promise<Map<string, number[]>> {
  const active = passes.filter((pass) => pass.active);
  const visits = new Map(active.map(({ token }): [string, number[]] => [token, []]));
  const times = scans.map(({ scannedAt }) => scannedAt);
  const known = await visitsBetween(
    db,
    active.map(({ id }) => id),
    Math.min(...times) - VISIT_LENGTH,
    Math.max(...times) + VISIT_LENGTH,
  );
  for (const { passToken, scannedAt } of known) visits.get(passToken)?.push(scannedAt);
  return visits;
}

function alertOfRejected(tx: Transaction, holders: (string | null | undefined)[]): Promise<void> {
  const names = [...new Set(holders.filter((name) => typeof name === 'string'))];
  const others = names.length - NAMES_IN_ALERT;
  const shown = others > 0 ? [...names.slice(0, NAMES_IN_ALERT), countOf(others, 'other')] : names;
  return alertStaff(tx, {
    type: 'checkin_sync_error',
    title: `${countOf(holders.length, 'scan')} rejected at sync`,
    body: `${names.length > 0 ? `An old pass was scanned for ${listInWords(shown)}.` : 'The pass is not active.'} See the check-in log.`,
  });
}

/** Four queries, however many scans. A scan that is already recorded gets its first answer again. */
export async function syncCheckIns(
  tx: Transaction,
  _staff: Caller,
  { checkIns }: Input<'syncCheckIns'>,
): Promise<Output<'syncCheckIns'>> {
  if (checkIns.length === 0) return { results: [] };
  const scans = checkIns.map((scan): Scan => ({ passToken: '', scannedAt: tx.now, deviceId: '', ...scan }));
  const earlier = await checkInsByScanId(
    tx.db,
    scans.map(({ id }) => id),
  );
  const recorded = new Map(earlier.map((row) => [row.scanId, row]));
  const held = await passesByHash(
    tx.db,
    scans.map(({ passToken }) => hashPass(passToken)),
  );
  const passes = new Map(held.map((pass) => [pass.token, pass]));
  const visits = await visitsAround(tx, held, scans);
  const added: CheckInRow[] = [];

  function record(scan: Scan): CheckInRow {
    const ownVisits = visits.get(scan.passToken);
    const inSince = ownVisits && sameVisit(ownVisits, scan.scannedAt);
    if (inSince === undefined) ownVisits?.push(scan.scannedAt);
    const row = {
      ...scan,
      id: newId(),
      scanId: scan.id,
      passId: passes.get(scan.passToken)?.id ?? null,
      checkedInAt: ownVisits ? (inSince ?? scan.scannedAt) : null,
      duplicate: bit(inSince !== undefined),
    };
    recorded.set(scan.id, row);
    added.push(row);
    return row;
  }

  const results = scans.map((scan) => {
    const row = recorded.get(scan.id) ?? record(scan);
    // An id that another pass has used was not recorded for this one.
    const isAnothers = scan.passToken !== '' && scan.passToken !== row.passToken;
    return toResult(isAnothers ? { ...row, checkedInAt: null, duplicate: 0 } : row);
  });
  if (added.length > 0) {
    await insertCheckIns(tx.db, added);
    tx.changed('staff', 'checkIns');
  }
  const rejected = added.filter(({ checkedInAt }) => checkedInAt === null);
  if (rejected.length > 0)
    await alertOfRejected(
      tx,
      rejected.map(({ passToken }) => passes.get(passToken)?.name),
    );
  return { results };
}

export async function listCheckIns(
  { db }: Reading,
  _staff: Caller,
  { cursor = AFTER_EVERY_ID }: Input<'listCheckIns'>,
): Promise<Output<'listCheckIns'>> {
  return mapPage(toPage(await checkInLog(db, { cursor })), (row) => {
    const { passToken, scannedAt, deviceId, name } = row;
    return { ...toResult(row), passToken, scannedAt, deviceId, name };
  });
}
