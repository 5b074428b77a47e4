import { SETUP_CODE } from '../support/facility';
import { button, expect, expectSoundScreen, field, shown, signInAs, signInByForm, test } from './support';
import { answer, heading, typeBirthDate } from './support/profile';

test.use({ timezoneId: 'America/Phoenix' });

test('the setup link makes a newcomer the first staff member', async ({ page }) => {
  await page.goto(`/app/setup/${SETUP_CODE}`);
  await signInByForm(page, { email: 'owner@example.com', password: 'correct horse' }, 'Create account');
  await answer(page, 'dob', 'name', 'phone');
  await button(page, 'Skip').click();
  await button(page, 'Open staff tools').click();
  await expect(button(page, /Check-in/)).toBeVisible();
});

test('a wrong password is shown on the form, which keeps the email', async ({ page, facility }) => {
  const { email } = await facility.member();
  await page.goto('/app/');
  await signInByForm(page, { email, password: 'not the one' });
  await expect(page.getByRole('alert')).toContainText('password');
  await expect(field(page, 'Email')).toHaveValue(email);
  await expectSoundScreen(page);
});

test('a 401 returns to Sign in', async ({ page, facility }) => {
  const member = await facility.member();
  await signInAs(page, member, 'account/profile');
  await expect(field(page, 'Full name')).toHaveValue(member.name);
  facility.clock.advance(91 * 24 * 60 * 60 * 1000);
  await button(page, 'Save').click();
  await expect(shown(page, 'You were signed out')).toBeVisible();
  await expect(field(page, 'Password')).toBeVisible();
});

test('a 403 from a staff route hides the staff screens', async ({ page, facility }) => {
  await signInAs(page, await facility.staff());
  await page.route('**/health-checks*', (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: 'Only staff can do that.' } }),
  );
  await button(page, /Staff tools/).click();
  await button(page, /Health log/).click();
  await expect(heading(page, 'For staff only')).toBeVisible();
  await button(page, 'Back to Staff tools').click();
  await button(page, 'Back to Home').click();
  await expect(heading(page, 'Hi, Morgan')).toBeVisible();
  await expect(button(page, /Staff tools/)).toHaveCount(0);
});

test('a slow call shows a spinner, gives up at 15 s and can be retried', async ({ page, facility }) => {
  await page.clock.install();
  let stalled = true;
  await page.route('**/me/deletion', (route) => (stalled ? undefined : route.continue()));
  const asked = page.waitForRequest('**/me/deletion');
  await signInAs(page, await facility.member(), 'account/delete');
  await asked;
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(shown(page, 'That took too long')).toBeVisible();
  stalled = false;
  await button(page, 'Try again').click();
  await expect(button(page, 'Delete my account')).toBeVisible();
});

test('a profile is changed but not emptied, and a date stays the same through three saves', async ({
  page,
  facility,
}) => {
  const member = await facility.member();
  await signInAs(page, member, 'account');
  await button(page, 'Edit profile').click();
  await field(page, 'Full name').fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a name.');
  await expectSoundScreen(page);
  await button(page, 'Back to Account').click();
  await button(page, 'Keep editing').click();
  await typeBirthDate(page, 'Sep', '1', '1986');
  for (const name of ['Dana', 'Dana R', '林美']) {
    await field(page, 'Full name').fill(name);
    await button(page, 'Save').click();
    await button(page, 'Edit profile').click();
  }
  expect(await member.call('getMe')).toMatchObject({ name: '林美', dob: '1986-09-01' });
});

test('a teenager cannot change their date of birth or ask for adult roles', async ({ page, facility }) => {
  const teen = await facility.member({ dob: `${Number(facility.clock.today().slice(0, 4)) - 15}-01-01` });
  await signInAs(page, teen, 'account');
  await button(page, 'Ask for a role').click();
  await expect(page.getByRole('checkbox', { name: 'Coach' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Player' }).click();
  await button(page, 'Save').click();
  await button(page, 'Edit profile').click();
  await expect(field(page, 'Date of birth')).not.toBeEditable();
  expect((await teen.call('getMe')).roles).toEqual(['player']);
});

test('a password is changed, and an account deleted after saying what goes with it', async ({
  page,
  facility,
}) => {
  const member = await facility.member();
  await member.call('addChild', { name: 'Ana Ruiz', dob: '2016-09-01' });
  await signInAs(page, member, 'account/password');
  await field(page, 'Current password').fill(member.password);
  await field(page, 'New password').fill('battery staple');
  await button(page, 'Change password').click();
  await expect(heading(page, 'Password changed')).toBeVisible();
  await facility.stranger.call('signIn', { email: member.email, password: 'battery staple' });

  await page.goto('/app/account/delete');
  await expect(shown(page, 'Children with no other guardian: Ana Ruiz.')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();
  expect((await member.refused('getMe')).status).toBe(401);
});

test('a code from staff sets a new password', async ({ page, facility }) => {
  const member = await facility.member({ name: 'Dana Ruiz' });
  const { code } = await (await facility.staff()).call('issueResetCode', { id: member.id });
  await page.goto('/app/sign-in');
  await button(page, 'Locked out?').click();
  await field(page, 'Email').fill(member.email.toUpperCase());
  await field(page, 'Reset code').fill(code);
  await field(page, 'New password').fill('battery staple');
  await button(page, 'Set password').click();
  await expect(heading(page, 'Hi, Dana')).toBeVisible();
});
