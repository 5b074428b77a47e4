import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { backupName, backupsFolder, copyFacility, listBackups } from '../adapters/backups';
import { lockDataFolder } from '../config/dataLock';
import { DATABASE_FILE, MEDIA_FOLDER, readSettings, StartupError } from '../config/settings';
import { refuseNewerSchema } from '../migrations';
import { requireSqlite } from './requirements';

const FACILITY_FILES = [DATABASE_FILE, `${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`, MEDIA_FOLDER];

function checkBackup(folder: string): void {
  const sqlite = new Sqlite(join(folder, DATABASE_FILE), { readonly: true });
  try {
    const verdict = sqlite.pragma('integrity_check', { simple: true });
    if (verdict !== 'ok') throw new Sqlite.SqliteError(String(verdict), 'SQLITE_CORRUPT');
    refuseNewerSchema(sqlite.prepare<[], string>('select name from kysely_migration').pluck().all());
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    throw new StartupError(
      `That backup is damaged (${error.message}). Nothing was changed. Try an older one.`,
    );
  } finally {
    sqlite.close();
  }
}

/** Moves the files as they are, so that it works on a damaged database too. */
async function moveFacility(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  for (const name of FACILITY_FILES) {
    if (existsSync(join(from, name))) await rename(join(from, name), join(to, name));
  }
}

export async function restoreCommand(choice?: string): Promise<void> {
  const settings = readSettings(process.env);
  const { dataDir } = settings;
  requireSqlite(settings, 'pg_restore');
  if (choice === undefined) {
    const names = (await listBackups(dataDir)).map(({ name }) => `  ${name}`);
    if (names.length === 0) throw new StartupError(`There are no backups in ${backupsFolder(dataDir)}.`);
    return console.log(['Run "tipoff restore NAME" with one of these (times are UTC):', ...names].join('\n'));
  }

  const backup = [join(backupsFolder(dataDir), choice), resolve(choice)].find((folder) =>
    existsSync(join(folder, DATABASE_FILE)),
  );
  if (!backup) throw new StartupError(`${choice} is not a backup. Run "tipoff restore" to list them.`);
  lockDataFolder(dataDir, 'Stop it before you restore.');
  checkBackup(backup);

  // Everything that can run out of space happens before the current data is touched.
  const staged = join(dataDir, 'restoring');
  await rm(staged, { recursive: true, force: true });
  await copyFacility(backup, staged);
  if (FACILITY_FILES.some((name) => existsSync(join(dataDir, name)))) {
    const kept = join(backupsFolder(dataDir), backupName('before-restore', Date.now()));
    await moveFacility(dataDir, kept);
    console.log(`The data that was here is kept in ${kept}`);
  }
  await moveFacility(staged, dataDir);
  await rm(staged, { recursive: true });
  console.log(`Restored ${backup}`);
}
