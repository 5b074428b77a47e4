import { PROFILE_FIELDS } from '../../domain/rules/profile';
import { button, expect, expectSoundScreen, field, shown, signInAs, signInByForm, test } from './support';
import { answer, goOn, heading, profileBar, typeBirthDate } from './support/profile';

const BLANK = { dob: null, name: null, phone: null };
const NEWCOMER = { email: 'dana@example.com', password: 'correct horse' };

for (let combination = 1; combination < 8; combination += 1) {
  const missing = PROFILE_FIELDS.filter((_, bit) => combination & (1 << bit));
  test(`asks only for ${missing.join(', ')}`, async ({ page, facility }) => {
    const blanks = Object.fromEntries(missing.map((name) => [name, null]));
    const member = await facility.member({ name: 'Dana Ruiz', roles: ['player'], ...blanks });
    await page.goto('/app/');
    await signInByForm(page, member);
    for (const [index, question] of missing.entries()) {
      await expect(shown(page, `Step ${index + 1} of ${missing.length}`)).toBeVisible();
      await answer(page, question);
    }
    await expect(heading(page, 'Hi, Dana')).toBeVisible();
    await expect(profileBar(page)).toHaveCount(0);
    expect(await member.call('getMe')).toMatchObject({
      dob: '1988-04-12',
      name: 'Dana Ruiz',
      phone: '+16025550142',
    });
  });
}

test('a parent signs up, asks for roles and adds twins, on sound screens', async ({ page, facility }) => {
  await page.goto('/app/');
  await expect(button(page, 'Create account')).toBeVisible();
  await expectSoundScreen(page);
  await signInByForm(page, NEWCOMER, 'Create account');

  await expect(field(page, 'Month')).toBeFocused();
  await page.keyboard.type('04/12/1958');
  await expect(shown(page, /April 12, 1958 · \d+ years old/)).toBeVisible();
  await expectSoundScreen(page);
  await page.keyboard.press('Enter');

  await field(page, 'Full name').fill('  J’Marcus O’Neal-Pen\u0303a ');
  await expectSoundScreen(page);
  await page.keyboard.press('Enter');

  await field(page, 'Phone').fill('555-0142');
  await goOn(page);
  await expect(page.getByRole('alert')).toContainText('area code');
  await expectSoundScreen(page);
  await button(page, 'Back. Step 3 of 4').click();
  await expect(field(page, 'Full name')).toHaveValue('J’Marcus O’Neal-Peña');
  await goOn(page);
  await expect(field(page, 'Phone')).toHaveValue('555-0142');
  await field(page, 'Phone').fill('\u202a+44 20 7946 0958\u202c');
  await goOn(page);

  await page.getByRole('checkbox', { name: 'Parent' }).click();
  await page.getByRole('checkbox', { name: 'Coach' }).click();
  await expect(shown(page, 'Staff approve coaches.')).toBeVisible();
  await expectSoundScreen(page);
  await goOn(page);

  for (const name of ['Ana Ruiz', 'Eva Ruiz']) {
    await field(page, 'Child’s name').fill(name);
    await field(page, 'Day').fill('9/1/2016');
    await expectSoundScreen(page);
    await button(page, 'Add child').click();
    await button(page, name === 'Ana Ruiz' ? 'Add another child' : 'Done').click();
  }
  await expect(heading(page, 'Hi, J’Marcus')).toBeVisible();
  const { user } = await facility.stranger.call('signIn', NEWCOMER);
  expect(user).toMatchObject({
    dob: '1958-04-12',
    phone: '+442079460958',
    roles: ['parent'],
    coachRequested: true,
  });
  expect(user.childIds).toHaveLength(2);

  await page.goBack();
  await expect(heading(page, 'Hi, J’Marcus')).toBeVisible();
});

test('a bad date is refused, naming its box', async ({ page, facility }) => {
  await signInAs(page, await facility.member(BLANK));
  for (const [month, day, year, box] of [
    ['Feb', '30', '1988', 'Day'],
    ['13', '1', '1988', 'Month'],
    ['4', '12', '88', 'Year'],
    ['4', '12', '2199', 'Year'],
    ['april', '12', '1850', 'Year'],
  ]) {
    await typeBirthDate(page, month, day, year);
    await goOn(page);
    await expect(page.getByRole('alert')).toContainText(box.toLowerCase());
    await expect(field(page, box)).toHaveAttribute('aria-invalid', 'true');
  }
});

test('under 13, nothing is stored, and the date is fixed or the login deleted', async ({
  page,
  facility,
}) => {
  const child = await facility.member(BLANK);
  const year = String(Number(facility.clock.today().slice(0, 4)) - 10);
  await signInAs(page, child);
  await typeBirthDate(page, '4', '12', year);
  await goOn(page);
  await expect(button(page, 'Fix the date')).toBeVisible();
  await expectSoundScreen(page);
  expect((await child.call('getMe')).dob).toBeNull();
  await button(page, 'Fix the date').click();
  await expect(field(page, 'Year')).toHaveValue(year);
  await goOn(page);
  await button(page, 'Ask a parent to add you').click();
  await expect(shown(page, 'That login is deleted')).toBeVisible();
  expect(
    (await facility.stranger.refused('signIn', { email: child.email, password: child.password })).status,
  ).toBe(401);
});

test('typing survives going offline and a restart, which resumes at the first missing answer', async ({
  page,
  context,
  facility,
}) => {
  await signInAs(page, await facility.member(BLANK));
  await answer(page, 'dob');
  await field(page, 'Full name').fill('Dana Ruiz');
  await context.setOffline(true);
  await goOn(page);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  await context.setOffline(false);
  await page.goto('/app/');
  await expect(field(page, 'Full name')).toHaveValue('Dana Ruiz');
  await expect(shown(page, 'Step 1 of 3')).toBeVisible();
});

test('Not now leaves the bar, and the pages stay shut until the next sign-in', async ({ page, facility }) => {
  const member = await facility.member({ name: null, phone: null });
  await signInAs(page, member);
  await button(page, 'Not now').click();
  await expect(profileBar(page)).toContainText('Add your name and phone number');
  await expectSoundScreen(page);
  await page.reload();
  await expect(profileBar(page)).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expectSoundScreen(page);
  await button(page, 'Sign out').click();
  await signInByForm(page, member);
  await expect(heading(page, 'Your name')).toBeVisible();
});

test('a blocked action opens the missing pages and is then carried out', async ({ page, facility }) => {
  const member = await facility.member({ phone: null });
  await signInAs(page, member, 'add-child');
  await button(page, 'Not now').click();
  await field(page, 'Child’s name').fill('Ana Ruiz');
  await typeBirthDate(page, '9', '1', '2016');
  await button(page, 'Add child').click();
  await button(page, 'Not now').click();
  await expect(field(page, 'Child’s name')).toHaveValue('Ana Ruiz');
  await button(page, 'Add child').click();
  await expect(shown(page, 'That needs your profile first')).toBeVisible();
  await answer(page, 'phone');
  await button(page, 'Skip').click();
  await expect(button(page, 'Add another child')).toBeVisible();
  expect((await member.call('getFamily')).children).toMatchObject([{ name: 'Ana Ruiz', dob: '2016-09-01' }]);
});

test('finishing on one device clears the pages and the bar on the others', async ({
  page,
  newDevice,
  facility,
}) => {
  const member = await facility.member({ name: 'Dana Ruiz', phone: null });
  const [onPages, onHome] = [await newDevice(), await newDevice()];
  for (const device of [page, onPages, onHome]) await signInAs(device, member);
  await button(onHome, 'Not now').click();
  await expect(profileBar(onHome)).toBeVisible();
  await expect(heading(onPages, 'Your phone number')).toBeVisible();
  await answer(page, 'phone');
  await expect(heading(page, 'What brings you here?')).toBeVisible();
  await expect(heading(onPages, 'Hi, Dana')).toBeVisible();
  await expect(profileBar(onHome)).toHaveCount(0);
});

test('an invitation link survives sign-up, reloads and the pages', async ({ page, facility }) => {
  const coach = await facility.member();
  const team = await coach.call('createTeam', { name: 'Heat 10U' });
  const player = await coach.call('addTeamPlayer', { id: team.id, name: 'Kai Begay' });
  const { code } = await coach.call('createInvite', { id: player.id });
  await page.goto(`/app/invite/${code}`);
  await expect(shown(page, 'You have an invitation')).toBeVisible();
  await page.reload();
  await signInByForm(page, NEWCOMER, 'Create account');
  await answer(page, 'dob');
  await expect(heading(page, 'Your name')).toBeVisible();
  await page.reload();
  await answer(page, 'name', 'phone');
  await page.getByRole('checkbox', { name: 'Parent' }).click();
  await goOn(page);
  await expect(page).toHaveURL(`/app/invite/${code}`);
  await expect(shown(page, 'Kai Begay').first()).toBeVisible();
});
