import fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { daysAfter } from '../domain/rules/calendar';
import { facilityDay } from '../domain/rules/facilityTime';
import { type Client, createClient } from '../tests/support/client';
import { commandForEachTest, signUpOwner } from '../tests/support/command';
import { emptyDatabase } from '../tests/support/database';
import { scanOf } from '../tests/support/passes';
import { openDatabase } from './config/database';
import { createLog } from './config/log';
import { readSettings } from './config/settings';

const KILLS = 20;
const LANES = 4;
const ROSTER = 2;

/** Each finds records that one of the stream's writes would leave if it were cut in half. */
const HALF_MADE = {
  'an entry short of players': `select id from registrations r
    where (select count(*) from "entryPlayers" where "registrationId" = r.id) <> ${ROSTER}`,
  'an entry registered but unpaid': `select r.id from registrations r left join payments p on p.id = r."paymentId"
    where r.status = 'registered' and coalesce(p.status, '') <> 'paid'`,
  'a payment that its entry lacks': `select p.id from payments p left join registrations r on r."paymentId" = p.id
    where r.id is null or (p.status = 'paid' and r.status <> 'registered')`,
  'a child with no guardian': `select id from users where email is null and id not in (select "childId" from guardianships)`,
  'a person with no pass': `select id from users where id not in (select "userId" from passes)`,
};

const tipoff = commandForEachTest();
let acknowledged: { entries: string[]; payments: string[]; scans: string[] };
beforeEach(() => void (acknowledged = { entries: [], payments: [], scans: [] }));

async function openTournament(url: string) {
  const token = await signUpOwner(url);
  const owner = createClient(url, token);
  const day = daysAfter(facilityDay(Date.now()), 30);
  await owner.call('publishWaiver', { text: 'A sample waiver.' });
  await sign(owner, (await owner.call('getMe')).id);
  const { divisions } = await owner.call('createTournament', {
    ...{ title: 'Classic', startDate: day, endDate: day, registrationDeadline: day, feeCents: 27_500 },
    status: 'published',
    divisions: [{ name: 'Open', gender: 'coed', maxAge: 18, cutoffDate: day }],
  });
  const [pass] = (await owner.call('listMyPasses')).items;
  return { token, divisionId: divisions[0].id, passToken: pass.token, dob: daysAfter(day, -3650) };
}

function sign(owner: Client, signedForId: string) {
  return owner.call('signWaiver', { signedForId, version: 1, signedName: 'Morgan Tate', agreed: true });
}

/** Registers, pays and scans in several lanes until the server is gone. Any refusal fails the test. */
function stream(url: string, { token, divisionId, passToken, dob }) {
  const owner = createClient(url, token);
  async function lane() {
    for (;;) {
      const team = await owner.call('createTeam', { name: 'Heat' });
      for (let count = 0; count < ROSTER; count += 1) {
        const child = await owner.call('addChild', { name: `Player ${randomUUID()}`, dob });
        await sign(owner, child.id);
        await owner.call('addTeamPlayer', { id: team.id, playerId: child.id });
      }
      const { id } = await owner.call('register', { teamId: team.id, divisionId });
      acknowledged.entries.push(id);
      const payment = await owner.call('pay', { itemType: 'registration', itemId: id, method: 'sandbox' });
      acknowledged.payments.push(payment.id);
      const scan = scanOf(passToken, Date.now());
      await owner.call('syncCheckIns', { checkIns: [scan] });
      acknowledged.scans.push(scan.id);
    }
  }
  const untilGone = () =>
    lane().catch((error) => expect(error.code ?? error.message).toMatch(/^E(CONN|PIPE)/));
  return Promise.all(Array.from({ length: LANES }, untilGone));
}

async function nextScan() {
  for (const { length } = acknowledged.scans; acknowledged.scans.length === length;) await setTimeout(5);
}

async function expectWhole(env, { entries, payments, scans }) {
  const db = await openDatabase(readSettings({ DATA_DIR: tipoff.path('data'), ...env }), createLog());
  const idsOf = async (query: string) => (await sql.raw(query).execute(db)).rows.map(({ id }) => id);
  try {
    expect(await idsOf('select id from registrations')).toEqual(expect.arrayContaining(entries));
    expect(await idsOf("select id from payments where status = 'paid'")).toEqual(
      expect.arrayContaining(payments),
    );
    expect(await idsOf('select "scanId" as id from "checkIns"')).toEqual(expect.arrayContaining(scans));
    for (const [fault, query] of Object.entries(HALF_MADE))
      expect([fault, await idsOf(query)]).toEqual([fault, []]);
    if (!env.DATABASE_URL)
      expect(await idsOf('select integrity_check as id from pragma_integrity_check')).toEqual(['ok']);
  } finally {
    await db.destroy();
  }
}

test('twenty kill -9s lose no acknowledged write and leave no half-made record', async () => {
  const { database, drop } = await emptyDatabase();
  const env = 'url' in database ? { DATABASE_URL: database.url } : {};
  let tournament;
  for (const wait of fc.sample(fc.noBias(fc.nat(80)), { seed: 9, numRuns: KILLS })) {
    const server = await tipoff.start('serve', env);
    tournament ??= await openTournament(server.url);
    const ended = stream(server.url, tournament);
    await Promise.race([nextScan(), ended]);
    await setTimeout(wait);
    await server.stop('SIGKILL');
    await ended;
  }
  expect(acknowledged.scans.length).toBeGreaterThanOrEqual(KILLS);
  await expectWhole(env, acknowledged);
  await drop();
}, 300_000);

test('a backup taken under load restores whole, on another machine', async () => {
  const server = await tipoff.start();
  const ended = stream(server.url, await openTournament(server.url));
  await Promise.race([nextScan(), ended]);
  const before = structuredClone(acknowledged);
  const { output } = await tipoff.run(['backup']);
  await Promise.race([nextScan(), ended]);
  await server.stop();
  await ended;

  const elsewhere = { DATA_DIR: tipoff.path('new') };
  expect((await tipoff.run(['restore', /Backed up to (.+)/.exec(output)![1]], elsewhere)).code).toBe(0);
  await expectWhole(elsewhere, before);
});
