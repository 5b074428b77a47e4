import Sqlite from 'better-sqlite3';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createClient } from '../tests/support/client';
import { commandForEachTest, signUpOwner } from '../tests/support/command';
import { SETUP_CODE } from '../tests/support/facility';

const tipoff = commandForEachTest();
const database = () => tipoff.path('data/tipoff.sqlite');
const backupIn = ({ output }) => /Backed up to (.+)/.exec(output)![1];

async function expectRefusal(words: string[], message: string, env?) {
  const { code, output } = await tipoff.run(words, env);
  expect({ code, output }).toEqual({ code: 1, output: expect.stringContaining(message) });
  expect(output).not.toMatch(/^\s+at /m);
}

async function teamNames(token: string) {
  const server = await tipoff.start();
  const { items } = await createClient(server.url, token).call('listTeams');
  await server.stop();
  return items.map(({ name }) => name).sort();
}

test('a mistake is named, with no stack trace', async () => {
  writeFileSync(tipoff.path('file'), '');
  await Promise.all([
    expectRefusal(['serve', '--port=80'], 'Usage: tipoff'),
    expectRefusal(['serve'], 'PORT must be a number', { PORT: 'eighty' }),
    expectRefusal(['serve'], 'TRUST_PROXY must be the number', { TRUST_PROXY: 'true' }),
    expectRefusal(['serve'], 'Check DATA_DIR', { DATA_DIR: 'file/data' }),
    expectRefusal(['backup'], 'There is no facility in'),
    expectRefusal(['reset-code', 'dana@example.com'], 'There is no facility in'),
    expectRefusal(['restore', 'file'], 'is not a backup'),
  ]);
  expect(existsSync(tipoff.path('data'))).toBe(false);
});

test('a port in use, and a database out of reach, are named', async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  const postgres = { DATABASE_URL: `postgres://tipoff:secret@127.0.0.1:${port}/tipoff` };
  try {
    await expectRefusal(['serve'], `Port ${port} is in use`, { PORT: String(port) });
    await expectRefusal(['serve'], 'Cannot reach the database in DATABASE_URL', postgres);
    await expectRefusal(['backup'], 'Use pg_dump', postgres);
  } finally {
    listener.close();
  }
});

test.each(['serve', 'demo'] as const)(
  'a second %s on the same data is refused, and harms nothing',
  async (name) => {
    const server = await tipoff.start(name);
    await expectRefusal([name], 'Tipoff is already running on');
    expect(existsSync(tipoff.path(name === 'demo' ? 'tipoff-demo' : 'data', 'tipoff.sqlite'))).toBe(true);
    expect((await server.stop()).code).toBe(0);
  },
);

test('SIGTERM lets a request under way finish, and closes the database', async () => {
  const server = await tipoff.start();
  const token = await signUpOwner(server.url);
  const headers = { Authorization: `Bearer ${token}`, Expect: '100-continue' };
  const slow = request(`${server.url}/teams`, { method: 'POST', headers });
  await once(slow, 'continue');
  const ended = server.stop();
  while (
    await createClient(server.url)
      .attempt('ping')
      .catch(() => false)
  )
    await setTimeout(10);
  const [response] = await once(slow.end('{"name":"Heat"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await ended).toEqual({ code: 0, output: expect.stringContaining(`/app/setup/${SETUP_CODE}`) });
  expect(existsSync(`${database()}-wal`)).toBe(false);
  expect(statSync(database()).mode & 0o077).toBe(0);
  expect(await teamNames(token)).toEqual(['Heat']);
});

test('reset-code lets locked-out staff back in while the server runs', async () => {
  const { url } = await tipoff.start();
  await signUpOwner(url);
  await expectRefusal(['reset-code', 'nobody@example.com'], 'No account has the email');
  const { output } = await tipoff.run(['reset-code', 'Owner@Example.com']);
  const reset = { email: 'owner@example.com', code: /is (\S+)/.exec(output)![1], password: 'a new password' };
  expect((await createClient(url).call('resetPassword', reset)).user.roles).toContain('staff');
});

test('a restore waits for the server to stop, and can itself be undone', async () => {
  const server = await tipoff.start();
  const token = await signUpOwner(server.url);
  await createClient(server.url, token).call('createTeam', { name: 'Before' });
  writeFileSync(tipoff.path('data/media/before.mp4'), 'video');
  const backup = backupIn(await tipoff.run(['backup', 'elsewhere']));
  await createClient(server.url, token).call('createTeam', { name: 'After' });
  writeFileSync(tipoff.path('data/media/after.mp4'), 'video');
  await expectRefusal(['restore', backup], 'Stop it before you restore');
  // A crash leaves the last writes in the WAL, which must be kept too.
  await server.stop('SIGKILL');

  expect((await tipoff.run(['restore', backup])).code).toBe(0);
  expect(await teamNames(token)).toEqual(['Before']);
  expect(readdirSync(tipoff.path('data/media'))).toEqual(['before.mp4']);

  const [kept] = /\S+before-restore/.exec((await tipoff.run(['restore'])).output)!;
  expect((await tipoff.run(['restore', kept])).code).toBe(0);
  expect(await teamNames(token)).toEqual(['After', 'Before']);
  expect(readdirSync(tipoff.path('data/media'))).toEqual(['after.mp4', 'before.mp4']);
});

test('a damaged database can be replaced, and a damaged backup replaces nothing', async () => {
  await (await tipoff.start()).stop();
  const [good, bad] = [backupIn(await tipoff.run(['backup'])), backupIn(await tipoff.run(['backup']))];
  const whole = readFileSync(database());
  writeFileSync(join(bad, 'tipoff.sqlite'), whole.subarray(0, whole.length / 2));
  await expectRefusal(['restore', bad], 'That backup is damaged');
  expect(readFileSync(database()).equals(whole)).toBe(true);

  writeFileSync(database(), 'not a database');
  await expectRefusal(['serve'], 'The database is damaged');
  expect((await tipoff.run(['restore', good])).code).toBe(0);
  expect((await (await tipoff.start()).stop()).code).toBe(0);
});

test('a database from a newer version is refused, to serve or to restore', async () => {
  await (await tipoff.start()).stop();
  new Sqlite(database()).exec("insert into kysely_migration values ('999-future', '2099-01-01')").close();
  await expectRefusal(['serve'], 'made by a newer version of Tipoff');
  await expectRefusal(
    ['restore', backupIn(await tipoff.run(['backup']))],
    'made by a newer version of Tipoff',
  );
});
