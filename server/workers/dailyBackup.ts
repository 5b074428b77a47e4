import { stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { facilityDay } from '../../domain/rules/facilityTime';
import type { Services } from '../actions/context';
import { keepsOwnBackups, listBackups, pruneBackups, takeBackup } from '../adapters/backups';
import { DATABASE_FILE } from '../config/settings';

/** Takes a backup on the first run of each facility day. Old ones go only once the new one is whole. */
export async function takeDailyBackup({ settings, clock }: Services): Promise<void> {
  if (!keepsOwnBackups(settings)) return;
  const { dataDir } = settings;
  const now = clock();
  const backups = await listBackups(dataDir);
  if (backups.some(({ kind, at }) => kind === 'daily' && facilityDay(at) === facilityDay(now))) return;

  // The last of the disk is for members' writes.
  const [{ bavail, bsize }, { size }] = await Promise.all([
    statfs(dataDir),
    stat(join(dataDir, DATABASE_FILE)),
  ]);
  if (bavail * bsize < 2 * size) throw new Error('The disk is too full for a backup');
  await takeBackup(dataDir, 'daily', now);
  await pruneBackups(dataDir, now);
}
