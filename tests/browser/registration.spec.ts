import { HOUR, MINUTE } from '../../domain/rules/facilityTime';
import { button, expect, expectSoundScreen, shown, signInAs, test } from './support';
import { chip, countTaps, expectOutcome, tab } from './support/entries';

async function readyToRegister(page, facility) {
  const tournament = await facility.tournament();
  const coach = await facility.member();
  await facility.clearedTeam(coach, 'Heat', 2);
  await signInAs(page, coach, `tournaments/${tournament.id}/register`);
  return coach;
}

test('a returning coach is Registered in five taps from Home', async ({ page, facility }) => {
  const cutoffDate = `${facility.clock.today().slice(0, 4)}-08-31`;
  await facility.tournament({
    divisions: [10, 12].map((maxAge) => ({ name: `Boys ${maxAge}U`, gender: 'boys', maxAge, cutoffDate })),
  });
  const coach = await facility.member();
  await facility.clearedTeam(coach);
  await signInAs(page, coach);
  const taps = await countTaps(page);
  await tab(page, 'Tournaments').click();
  await expect(chip(page, 'Boys 12U')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, /^Desert Spring Classic.*\$275/).click();
  await expect(shown(page, /10 & under.*born on or after Sep 1/)).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Register').click();
  await chip(page, 'Approved card').click();
  await button(page, 'Register').click();
  await expectOutcome(page, 'Registered');
  expect(await taps()).toBe(5);
  await expectSoundScreen(page);
});

test('a declined card reads Failed, and a retry registers', async ({ page, facility }) => {
  await readyToRegister(page, facility);
  await chip(page, 'Declined card').click();
  await button(page, 'Register').click();
  await expectOutcome(page, 'Failed');
  await expect(page.getByRole('timer')).toHaveText(/Held for 29:\d\d/);
  await button(page, 'Retry payment').click();
  await chip(page, 'Approved card').click();
  await button(page, 'Pay now').click();
  await expectOutcome(page, 'Registered');
});

test('a double tap, and a retry after the timeout, make one entry and one payment', async ({
  page,
  facility,
}) => {
  await page.clock.install();
  const coach = await readyToRegister(page, facility);
  // The server takes the payment, and its answer never arrives.
  await page.route('**/payments', (route) => void route.fetch(), { times: 1 });
  await chip(page, 'Approved card').click();
  await button(page, 'Register').dblclick();
  await expect.poll(async () => (await coach.call('listPayments')).items).toHaveLength(1);
  await page.clock.fastForward(16_000);
  await expect(shown(page, 'That took too long').first()).toBeVisible();
  await button(page, 'Register').click();
  await expectOutcome(page, 'Registered');
  expect((await coach.call('listPayments')).items).toMatchObject([{ status: 'paid' }]);
  expect((await coach.call('listRegistrations')).items).toHaveLength(1);
});

test('an entry left pending expires, and says why', async ({ page, facility }) => {
  await readyToRegister(page, facility);
  await chip(page, 'Card left pending').click();
  await button(page, 'Register').click();
  await expectOutcome(page, 'Pending payment');
  facility.clock.advance(31 * MINUTE);
  await facility.runScheduler();
  await expect(shown(page, 'It expired before it was paid.')).toBeVisible();
});

for (const hours of [1, -1]) {
  test(`the countdown is right on a phone whose clock is ${hours} h off`, async ({ page, facility }) => {
    await page.clock.setSystemTime(Date.now() + hours * HOUR);
    await readyToRegister(page, facility);
    await chip(page, 'Card left pending').click();
    await button(page, 'Register').click();
    await expect(page.getByRole('timer')).toHaveText(/Held for 29:\d\d/);
  });
}

test.describe('without sandbox cards', () => {
  test.use({ facilityOptions: { env: { PAYMENTS: 'desk' } } });

  test('an entry waits for the front desk, its players change, and it is withdrawn', async ({
    page,
    facility,
  }) => {
    await readyToRegister(page, facility);
    await expect(shown(page, 'Pay at the front desk')).toBeVisible();
    await expect(shown(page, 'Test payments')).toHaveCount(0);
    await button(page, 'Register').click();
    await expectOutcome(page, 'Pending payment');
    await button(page, 'Add or remove').click();
    await button(page, 'Remove Heat Player 1').click();
    await button(page, 'Yes, remove').click();
    await expect(shown(page, '1 player, all cleared')).toBeVisible();
    await button(page, 'Add Heat Player 1').click();
    await expect(shown(page, '2 players, all cleared')).toBeVisible();
    await button(page, 'Withdraw entry').click();
    await button(page, 'Withdraw').click();
    await expectOutcome(page, 'Cancelled');
  });
});

test('many left-off players fold away, and one is put back', async ({ page, facility }) => {
  const coach = await readyToRegister(page, facility);
  const [{ id }] = (await coach.call('listTeams')).items;
  for (const name of ['Ana', 'Bo', 'Cy']) {
    await coach.call('addTeamPlayer', { id, name, dob: '2001-01-01' });
    await button(page, `Leave off ${name}`).click();
  }
  await expect(button(page, /^Put back/)).toHaveCount(0);
  await button(page, 'Show the 3 left off').click();
  await button(page, 'Put back Bo').click();
  await expect(button(page, 'Register')).toBeDisabled();
});
