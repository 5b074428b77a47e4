import { existsSync } from 'node:fs';
import { type Settings, StartupError } from '../config/settings';

export function requireSqlite({ database, dataDir }: Settings, postgresTool: string): void {
  if ('file' in database) return;
  throw new StartupError(
    `This facility is on PostgreSQL. Use ${postgresTool} for the database, and copy the media folder in ${dataDir}.`,
  );
}

/** A command run from the wrong folder must not start an empty facility there. */
export function requireFacility({ database, dataDir }: Settings): void {
  if ('url' in database || existsSync(database.file)) return;
  throw new StartupError(`There is no facility in ${dataDir}. Set DATA_DIR to the server's data folder.`);
}
