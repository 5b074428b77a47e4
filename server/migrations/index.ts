import { type Migration, Migrator, sql } from 'kysely';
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
