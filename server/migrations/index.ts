import { type Migration, Migrator } from 'kysely';
import { isPostgres } from '../models/queries';
import type { Db } from '../models/tables';
import * as core from './001-core';

/** A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-core': core,
};

async function runMigrations(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}

/** All or nothing. Kysely opens a transaction for this by itself only on PostgreSQL. */
export function migrate(db: Db): Promise<void> {
  return isPostgres(db) ? runMigrations(db) : db.transaction().execute(runMigrations);
}
