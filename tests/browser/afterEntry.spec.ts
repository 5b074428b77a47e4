import { LIMITS } from '../../domain/limits';
import { daysAfter } from '../../domain/rules/calendar';
import { button, expect, expectSoundScreen, field, shown, signInAs, test } from './support';
import { chip, signWaiver } from './support/entries';

test('staff void a desk payment, and the coach retries from Payments', async ({
  facility,
  page,
  newDevice,
}) => {
  const coach = await facility.member();
  const [division] = (await facility.tournament()).divisions;
  const team = await facility.clearedTeam(coach);
  const entry = await coach.call('register', { teamId: team.id, divisionId: division.id });
  await coach.call('pay', { itemType: 'registration', itemId: entry.id });
  await signInAs(page, coach, 'payments');

  const desk = await newDevice();
  await signInAs(desk, await facility.staff(), 'staff/payments');
  await button(desk, /^Void/).click();
  await field(desk, 'Reason').fill('The check bounced');
  await expectSoundScreen(desk);
  await desk.getByRole('dialog').getByRole('button', { name: 'Void' }).click();

  await button(page, /^Retry/).click();
  await chip(page, 'Approved card').click();
  await expectSoundScreen(page);
  await page.getByRole('dialog').getByRole('button', { name: /^Pay/ }).click();
  await expect(shown(page, '$275.00 paid')).toBeVisible();
  expect((await coach.call('getRegistration', entry)).status).toBe('registered');
});

test('a corrected date of birth flags the player for the owner and for staff', async ({ facility, page }) => {
  const [staff, coach] = [await facility.staff(), await facility.member()];
  const tournament = await facility.tournament();
  const team = await facility.registeredTeam(coach, tournament.divisions[0].id);
  await signInAs(page, coach, `entries/${team.registrationId}`);
  await expect(shown(page, 'Heat 10U Player 1')).toBeVisible();
  await staff.call('updatePlayer', { id: team.playerIds[0], dob: '2010-01-01' });
  await expect(shown(page, /^Over age for 10 & under$/)).toBeVisible();

  await signInAs(page, staff, `staff/tournaments/${tournament.id}/entries`);
  await expect(shown(page, /flagged|Over age/).first()).toBeVisible();
});

test('an adult says "This is me", signs, and the used link says so', async ({ facility, page }) => {
  const [coach, adult] = [await facility.member(), await facility.member({ name: 'Jordan Wells' })];
  const team = await facility.clearedTeam(coach, 'Open Run', 0);
  const typedIn = await coach.call('addTeamPlayer', { id: team.id, name: 'Jordan Wells' });
  const { code } = await coach.call('createInvite', typedIn);
  await signInAs(page, adult, `invite/${code}`);
  await chip(page, 'This is me').click();
  await button(page, 'Confirm').click();
  await signWaiver(page, 'jordan wells');
  await expect
    .poll(async () => (await coach.call('getRoster', team)).players)
    .toMatchObject([{ id: adult.id, waiverSigned: true }]);

  await page.goto(`/app/invite/${code}`);
  await expect(shown(page, 'already been used')).toBeVisible();
});

test('the division filter narrows the tournaments, those past the first page too', async ({
  facility,
  page,
}) => {
  await signInAs(page, await facility.member(), 'tournaments');
  await expect(shown(page, 'No tournaments scheduled yet.')).toBeVisible();
  for (let count = 0; count < LIMITS.pageSize; count += 1) await facility.tournament();
  await facility.tournament({
    title: 'Cactus Cup',
    startDate: daysAfter(facility.clock.today(), 60),
    divisions: [{ name: 'Girls 12U', gender: 'girls', maxAge: 12, cutoffDate: '2027-08-31' }],
  });
  await chip(page, 'Girls 12U').click();
  await expect(shown(page, 'Cactus Cup')).toBeVisible();
  await expect(shown(page, 'Desert Spring Classic')).toHaveCount(0);
});
