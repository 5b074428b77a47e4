import { type Migration, Migrator, sql } from 'kysely';
import { StartupError } from '../config/settings';
import { isPostgres } from '../models/queries';
import type { Db } from '../models/tables';
import * as core from './001-core';
import * as gamesAndReels from './002-games-and-reels';
import * as bookings from './003-bookings';
import * as inquiries from './004-inquiries';
import * as desk from './005-desk';

/** A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-core': core,
  '002-games-and-reels': gamesAndReels,
  '003-bookings': bookings,
  '004-inquiries': inquiries,
  '005-desk': desk,
};

export function refuseNewerSchema(appliedMigrations: string[]): void {
  if (appliedMigrations.every((name) => name in MIGRATIONS)) return;
  throw new StartupError(
    'This database was made by a newer version of Tipoff. Install that version, or restore a backup from before the upgrade.',
  );
}

export async function schemaState(db: Db): Promise<'empty' | 'older' | 'current'> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return 'empty';
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  refuseNewerSchema(rows.map(({ name }) => name));
  return rows.length < Object.keys(MIGRATIONS).length ? 'older' : 'current';
}

async function runMigrations(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}

/** All or nothing. Kysely opens a transaction for this by itself only on PostgreSQL. */
export async function migrate(db: Db): Promise<void> {
  if (isPostgres(db)) return runMigrations(db);
  await sql`begin`.execute(db);
  try {
    await runMigrations(db);
  } catch (error) {
    await sql`rollback`.execute(db);
    throw error;
  }
  await sql`commit`.execute(db);
}
