import bcrypt from 'bcrypt';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Sent } from '../../domain/contract';
import { daysAfter } from '../../domain/rules/calendar';
import { facilityDay } from '../../domain/rules/facilityTime';
import type { Role } from '../../domain/rules/roles';
import { transact } from '../../server/actions/context';
import { createPerson } from '../../server/actions/persons';
import { startSignIn } from '../../server/actions/signIns';
import { readSettings } from '../../server/config/settings';
import { serve } from '../../server/serve';
import { openServices } from '../../server/services';
import { runJobs } from '../../server/workers/scheduler';
import { type Client, createClient } from './client';
import { emptyDatabase } from './database';

export const PASSWORD = 'correct horse';
export const SETUP_CODE = 'OWNER-CODE';
const passwordHash = bcrypt.hashSync(PASSWORD, 4);

export type Member = Client & { id: string; name: string; email: string; password: string; token: string };

interface Profile {
  name?: string | null;
  dob?: string | null;
  phone?: string | null;
  email?: string;
  roles?: Role[];
}

interface Options {
  /** Where the clock starts. It runs on from there, unless `frozen`. */
  now?: number | string;
  frozen?: boolean;
  /** Settings, as in the environment. Payments are `sandbox` unless given. */
  env?: Record<string, string>;
  /** Uses a SQLite file in the data folder, as a real facility does. */
  onDisk?: boolean;
}

/** The real server on an empty database, with a clock that a test can move. All people in it are made up. */
export async function startFacility({ now = Date.now(), frozen = false, onDisk, env }: Options = {}) {
  const elapsed = () => (frozen ? 0 : Date.now());
  let offset = new Date(now).getTime() - elapsed();
  const clock = {
    now: () => elapsed() + offset,
    today: () => facilityDay(clock.now()),
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (instant: number | string) => void (offset = new Date(instant).getTime() - elapsed()),
  };

  const dataDir = mkdtempSync(join(tmpdir(), 'tipoff-test-'));
  const { database, drop } = await emptyDatabase();
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, PAYMENTS: 'sandbox', SETUP_CODE, ...env });
  const services = await openServices(onDisk ? settings : { ...settings, database }, clock.now);
  const server = await serve(services, join(__dirname, '../../dist/web'));
  let memberCount = 0;
  let firstStaff: Promise<Member> | undefined;

  /** A signed-in adult with a complete profile. Give a field as null to leave it missing. */
  async function member({ roles = [], ...profile }: Profile = {}): Promise<Member> {
    memberCount += 1;
    const fields = {
      email: `member${memberCount}@example.com`,
      name: `Member ${memberCount}`,
      dob: '1988-04-12',
      phone: '+16025550142',
      ...profile,
      ...Object.fromEntries(roles.map((role) => [role, 1])),
    };
    const { token, user } = await transact(services, async (tx) =>
      startSignIn(tx, await createPerson(tx, { ...fields, passwordHash })),
    );
    return {
      ...createClient(server.url, token),
      id: user.id,
      name: user.name!,
      email: fields.email,
      password: PASSWORD,
      token,
    };
  }

  /** Always the same staff member. */
  const staff = () => (firstStaff ??= member({ name: 'Morgan Tate', roles: ['staff'] }));

  /** Published, in 30 days, $275, with Boys 10U (cutoff August 31 of this year). */
  async function tournament(fields: Partial<Sent<'createTournament'>> = {}) {
    const startDate = fields.startDate ?? daysAfter(clock.today(), 30);
    return (await staff()).call('createTournament', {
      title: 'Desert Spring Classic',
      startDate,
      endDate: daysAfter(startDate, 1),
      registrationDeadline: startDate,
      feeCents: 27_500,
      status: 'published',
      divisions: [
        { name: 'Boys 10U', gender: 'boys', maxAge: 10, cutoffDate: `${clock.today().slice(0, 4)}-08-31` },
      ],
      ...fields,
    });
  }

  const publishWaiver = async (text = 'A sample waiver.') => (await staff()).call('publishWaiver', { text });

  /** Signs the current waiver, publishing one first if there is none. */
  async function sign(signer: Member, signedForId = signer.id) {
    const { version } = (await signer.call('getCurrentWaiver')).current ?? (await publishWaiver());
    return signer.call('signWaiver', { signedForId, version, signedName: signer.name, agreed: true });
  }

  /** A team whose owner and players (the owner's children, aged 9 on August 31) have all signed. */
  async function clearedTeam(owner: Member, name = 'Heat 10U', size = 5) {
    const { id } = await owner.call('createTeam', { name });
    await sign(owner);
    for (let number = 1; number <= size; number += 1) {
      const dob = `${Number(clock.today().slice(0, 4)) - 9}-03-04`;
      const child = await owner.call('addChild', { name: `${name} Player ${number}`, dob });
      await sign(owner, child.id);
      await owner.call('addTeamPlayer', { id, playerId: child.id });
    }
    return owner.call('getTeam', { id });
  }

  /** A cleared team, entered and paid by sandbox card. */
  async function registeredTeam(owner: Member, divisionId: string, name?: string, size = 1) {
    const team = await clearedTeam(owner, name, size);
    const entry = await owner.call('register', { teamId: team.id, divisionId });
    if (entry.feeCents > 0)
      await owner.call('pay', { itemType: 'registration', itemId: entry.id, method: 'sandbox' });
    return { ...team, registrationId: entry.id };
  }

  return {
    url: server.url,
    services,
    clock,
    stranger: createClient(server.url),
    as: (token: string) => createClient(server.url, token),
    member,
    staff,
    tournament,
    publishWaiver,
    sign,
    clearedTeam,
    registeredTeam,
    runScheduler: () => runJobs(services),
    async stop() {
      await server.stop();
      await drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Facility = Awaited<ReturnType<typeof startFacility>>;

/** For Jest: a fresh facility for each test, frozen at noon on March 1, 2027 in Phoenix unless told otherwise. */
export function facilityForEachTest(options: Options = {}): Facility {
  const facility = {} as Facility;
  beforeEach(async () => {
    Object.assign(facility, await startFacility({ now: '2027-03-01T19:00Z', frozen: true, ...options }));
  });
  afterEach(() => facility.stop());
  return facility;
}
