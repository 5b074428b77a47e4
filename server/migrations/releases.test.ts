import Sqlite from 'better-sqlite3';
import { Migrator } from 'kysely';
import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '../../tests/support/client';
import { listBackups } from '../adapters/backups';
import { readSettings } from '../config/settings';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/people';
import { serve } from '../serve';
import { connectServices, openServices } from '../services';
import * as core from './001-core';

const FIXTURES = join(__dirname, '../../tests/fixtures');
const RELEASES = readdirSync(FIXTURES).filter((name) => /^release-.*\.sqlite$/.test(name));

let dataDir: string;
beforeEach(() => void (dataDir = mkdtempSync(join(tmpdir(), 'tipoff-release-'))));
afterEach(() => {
  jest.restoreAllMocks();
  rmSync(dataDir, { recursive: true });
});

const settings = () => readSettings({ DATA_DIR: dataDir, PORT: '0' });

function read<Result>(folder: string, reader: (sqlite: Sqlite.Database) => Result) {
  const sqlite = new Sqlite(join(folder, 'tipoff.sqlite'));
  try {
    return reader(sqlite);
  } finally {
    sqlite.close();
  }
}

function rowsByTable(sqlite: Sqlite.Database) {
  const tables = sqlite.prepare(
    "select name from sqlite_schema where type = 'table' and name not like 'kysely%'",
  );
  const rowsOf = (name) => sqlite.prepare(`select * from "${name}" order by 1, 2`).all();
  return Object.fromEntries(
    tables
      .pluck()
      .all()
      .map((name) => [name, rowsOf(name)]),
  );
}

const schemaOf = (sqlite: Sqlite.Database) =>
  sqlite.prepare('select name, sql from sqlite_schema order by 1').all();

test.each(RELEASES)('%s opens whole in this version', async (release) => {
  copyFileSync(join(FIXTURES, release), join(dataDir, 'tipoff.sqlite'));
  const before = read(dataDir, rowsByTable);
  const madeAt = before.users[0].createdAt;
  await (await openServices(settings())).db.destroy();

  expect(read(dataDir, rowsByTable)).toMatchObject(before);
  expect(read(dataDir, (sqlite) => sqlite.pragma('foreign_key_check'))).toEqual([]);
  // This fails when a released migration is edited, where a new one was needed.
  const fresh = join(dataDir, 'fresh');
  await (await openServices(readSettings({ DATA_DIR: fresh }))).db.destroy();
  expect(read(dataDir, schemaOf)).toEqual(read(fresh, schemaOf));

  const { url, stop } = await serve(await openServices(settings(), () => madeAt), dataDir);
  try {
    const { token } = await createClient(url).call('signIn', {
      email: DEMO_LOGINS.coach,
      password: DEMO_PASSWORD,
    });
    const coach = createClient(url, token);
    const [team] = (await coach.call('listTeams')).items;
    expect((await coach.call('getRoster', team)).players).toHaveLength(team.playerIds.length);
    expect((await coach.call('getSchedule')).days).not.toEqual([]);
  } finally {
    await stop();
  }
});

test('an older database is backed up as it was before it is migrated, and only then', async () => {
  jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  const { db } = await connectServices(settings());
  await new Migrator({
    db,
    provider: { getMigrations: async () => ({ '001-core': core }) },
  }).migrateToLatest();
  await db.insertInto('facilitySettings').values({ name: 'name', value: 'Old Gym' }).execute();
  await db.destroy();
  const before = read(dataDir, rowsByTable);

  for (let start = 0; start < 2; start += 1) await (await openServices(settings())).db.destroy();
  const backups = await listBackups(dataDir);
  expect(backups).toMatchObject([{ kind: 'before-upgrade' }]);
  expect(read(join(dataDir, 'backups', backups[0].name), rowsByTable)).toEqual(before);
  expect(read(dataDir, rowsByTable)).toMatchObject({ ...before, passes: [] });
});
