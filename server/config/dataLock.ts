import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError } from './settings';

export const LOCK_FILE = 'server.lock';

/**
 * Keeps the folder for this process until it ends. Node has no file lock, so this uses SQLite's, which the system
 * releases even after a crash.
 */
export function lockDataFolder(dataDir: string, advice: string): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, LOCK_FILE), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = MEMORY; begin exclusive');
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new StartupError(`Tipoff is already running on ${dataDir}. ${advice}`);
  }
  // This also keeps the handle from the garbage collector, which would close it.
  process.once('exit', () => lock.close());
}
