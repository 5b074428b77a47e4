// Runs a command with TEST_DATABASE_URL set. Unless it is set already, that is a throwaway PostgreSQL server.
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const [command, ...commandArguments] = process.argv.slice(2);
const output = (program, ...words) => execFileSync(program, words, { encoding: 'utf8' }).trim();

function run(url) {
  const env = { ...process.env, TEST_DATABASE_URL: url };
  process.exitCode = spawnSync(command, commandArguments, { stdio: 'inherit', env }).status ?? 1;
}

if (process.env.TEST_DATABASE_URL) {
  run(process.env.TEST_DATABASE_URL);
} else {
  const programs = output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'tipoff-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid?.() === 0
      ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
      : {};
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const postgres = (program, ...words) =>
    execFileSync(join(programs, program), ['-D', folder, ...words], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  // Ctrl-C ends the command, and this script stays to stop the database.
  process.on('SIGINT', () => undefined);
  try {
    postgres('initdb', '--username=tipoff', '--auth=trust', '--encoding=UTF8', '--no-sync');
    postgres('pg_ctl', 'start', '--wait', '--log=server.log', '-o', `-k ${folder} -h '' -c fsync=off`);
    run(`postgres://tipoff@localhost/postgres?host=${folder}`);
    postgres('pg_ctl', 'stop', '--mode=immediate');
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
