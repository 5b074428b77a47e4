// Keeps the demo's database as this release leaves it, for later migrations to be tested on:
//   npx tsx scripts/writeReleaseFixture.ts tests/fixtures/release-1.sqlite
import { sql } from 'kysely';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { demoSettings, seedDemo } from '../server/demo';
import { openServices } from '../server/services';
import { runJobs } from '../server/workers/scheduler';

async function writeFixture(file: string | undefined): Promise<void> {
  if (!file) throw new Error('Name the file to write.');
  const scratch = mkdtempSync(join(tmpdir(), 'tipoff-fixture-'));
  const services = await openServices(demoSettings({ DATA_DIR: scratch }));
  try {
    await seedDemo(services);
    await runJobs(services);
    // This refuses a file that exists, so a released fixture cannot be overwritten.
    await sql`vacuum into ${file}`.execute(services.db);
  } finally {
    await services.db.destroy();
    rmSync(scratch, { recursive: true });
  }
}

void writeFixture(process.argv[2]);
