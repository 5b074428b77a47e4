import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { seedDemo } from '../../server/demo';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/demo/people';
import type { Facility } from '../support/facility';
import { expect, expectSoundScreen, signInAs, test } from './support';

const ROUTES = join(__dirname, '../../app/navigation/routes');

/** The demo's coach, who has teams, children and bookings, made staff so that every screen opens. */
async function busyMember(facility: Facility) {
  await seedDemo(facility.services);
  const signIn = { email: DEMO_LOGINS.coach, password: DEMO_PASSWORD };
  const { token, user } = await facility.stranger.call('signIn', signIn);
  await (await facility.staff()).call('setRoles', { id: user.id, roles: [...user.roles, 'staff'] });
  const member = facility.as(token);
  const first = async (list, input?) => (await member.call(list, input)).items[0];
  const entry = await first('listRegistrations');
  const params = {
    bookingId: (await first('listBookings')).id,
    inquiryId: (await first('listInquiries')).id,
    waiverId: (await first('listWaivers')).id,
    code: (await member.call('createInvite', { id: user.childIds[0] })).code,
    playerId: user.childIds[0],
    userId: user.id,
    teamId: entry.teamId,
    registrationId: entry.id,
    tournamentId: entry.tournament.id,
    divisionId: entry.divisionId,
  };
  return { member: { id: user.id, token }, params };
}

// Read from the navigator's own lists, so that a new screen is checked without being named here.
for (const file of readdirSync(ROUTES)) {
  const paths = [...readFileSync(join(ROUTES, file), 'utf8').matchAll(/path: '(.*?)'/g)].map(
    ([, path]) => path,
  );
  if (paths.length === 0) continue;

  test(`every screen in ${file} passes axe and holds at 320 wide with 200% text`, async ({
    facility,
    page,
  }) => {
    test.setTimeout(paths.length * 40_000);
    const { member, params } = await busyMember(facility);
    if (file !== 'entry.ts') await signInAs(page, member);
    for (const path of paths) {
      await test.step(`/${path}`, async () => {
        await page.goto(`/app/${path.replace(/:(\w+)/g, (_, name) => params[name])}`, {
          waitUntil: 'networkidle',
        });
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByText(/Could not load this|Not available|Something went wrong/)).toHaveCount(0);
        await expectSoundScreen(page);
      });
    }
  });
}
