import { resolve } from 'node:path';
import { takeBackup } from '../adapters/backups';
import { readSettings } from '../config/settings';
import { requireFacility, requireSqlite } from './requirements';

export async function backupCommand(folder?: string): Promise<void> {
  const settings = readSettings(process.env);
  requireSqlite(settings, 'pg_dump');
  requireFacility(settings);
  const backup = await takeBackup(settings.dataDir, 'manual', Date.now(), folder && resolve(folder));
  console.log(`Backed up to ${backup}`);
}
