import { sql } from 'kysely';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { HOUR } from '../../domain/rules/facilityTime';
import { createClient } from '../../tests/support/client';
import { commandForEachTest, signUpOwner } from '../../tests/support/command';
import { emptyDatabase } from '../../tests/support/database';
import { facilityForEachTest } from '../../tests/support/facility';

const UNAVAILABLE = { status: 503, code: 'unavailable', message: expect.stringContaining('Try again') };
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** A loopback relay to the test database, which can be cut and mended. */
async function relayTo(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  const relay = createServer((inbound) => {
    const outbound = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const socket of [inbound, outbound]) sockets.add(socket.setNoDelay().on('error', () => undefined));
    inbound.pipe(outbound).pipe(inbound);
  });
  const open = (on: number) => once(relay.listen(on, '127.0.0.1'), 'listening');
  await open(0);
  const relayPort = (relay.address() as AddressInfo).port;
  return {
    url: `postgres://${user}:${encodeURIComponent(password ?? '')}@127.0.0.1:${relayPort}/${database}`,
    mend: () => open(relayPort),
    silence: () => sockets.forEach((socket) => socket.unpipe()),
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

function onSqliteTests() {
  const facility = facilityForEachTest();

  test('with the disk full, writes get a 503 and reads go on, until there is room again', async () => {
    const logged = jest.spyOn(facility.services.log, 'error').mockReturnValue();
    const staff = await facility.staff();
    const waiver = { text: 'A long sample waiver. '.repeat(2000) };
    await sql`pragma max_page_count = 1`.execute(facility.services.db);
    expect(await staff.refused('publishWaiver', waiver)).toEqual(UNAVAILABLE);
    expect(logged.mock.calls[0][0]).toMatchObject({ err: { cause: { code: 'SQLITE_FULL' } } });
    facility.clock.advance(HOUR);
    expect((await staff.call('getCurrentWaiver')).current).toBeNull();

    await sql`pragma max_page_count = 1000000`.execute(facility.services.db);
    expect((await staff.call('publishWaiver', waiver)).version).toBe(1);
  });

  test('reads go on while an overdue entry cannot be expired', async () => {
    jest.spyOn(facility.services.log, 'error').mockReturnValue();
    const coach = await facility.member();
    const [division] = (await facility.tournament()).divisions;
    const team = await facility.clearedTeam(coach);
    const entry = await coach.call('register', { teamId: team.id, divisionId: division.id });
    await sql`pragma query_only = on`.execute(facility.services.db);
    facility.clock.advance(HOUR);
    expect((await coach.call('listMyPasses')).items).toHaveLength(6);
    expect(await coach.refused('pay', { itemType: 'registration', itemId: entry.id })).toEqual(UNAVAILABLE);

    await sql`pragma query_only = off`.execute(facility.services.db);
    expect((await coach.call('getRegistration', entry)).cancelReason).toBe('expired');
  });
}

function onPostgresTests() {
  const tipoff = commandForEachTest();

  test('with PostgreSQL down or silent, requests get a 503, and the server recovers by itself', async () => {
    const { database, drop } = await emptyDatabase();
    const relay = await relayTo((database as { url: string }).url);
    try {
      const server = await tipoff.start('serve', { DATABASE_URL: relay.url });
      const owner = createClient(server.url, await signUpOwner(server.url));
      const underWay = Array.from({ length: 30 }, () => owner.attempt('createTeam', { name: 'Heat' }));
      await Promise.race(underWay);
      relay.cut();
      const answers = await Promise.all(underWay);
      expect(answers.filter(({ status }) => status !== 200 && status !== 503)).toEqual([]);
      expect(await owner.refused('getMe')).toEqual(UNAVAILABLE);
      expect(await owner.refused('createTeam', { name: 'Heat' })).toEqual(UNAVAILABLE);

      await relay.mend();
      const acknowledged = answers.filter(({ status }) => status === 200).map(({ body }) => body);
      acknowledged.push(await owner.call('createTeam', { name: 'Storm' }));
      expect((await owner.call('listTeams')).items).toEqual(expect.arrayContaining(acknowledged));

      relay.silence();
      expect(await owner.refused('createTeam', { name: 'Suns' })).toEqual(UNAVAILABLE);
      await owner.call('createTeam', { name: 'Suns' });
      expect((await server.stop()).code).toBe(0);
    } finally {
      relay.cut();
      await drop();
    }
  });
}

describe('an outage', onPostgres ? onPostgresTests : onSqliteTests);
