import type { Page } from '@playwright/test';
import type { Facility } from '../support/facility';
import { button, expect, expectSoundScreen, field, shown, signInAs, signInByForm, test } from './support';
import { answer, heading, typeBirthDate } from './support/profile';

const DOB = '2017-03-04';
const agree = (page: Page) => page.getByRole('checkbox', { name: /I have read/ });

async function invitedPlayer(facility: Facility) {
  await facility.publishWaiver();
  const coach = await facility.member({ name: 'Sam Okafor' });
  const team = await coach.call('createTeam', { name: 'Heat 10U' });
  const player = await coach.call('addTeamPlayer', { id: team.id, name: 'Eli Ruiz', dob: DOB });
  const roster = async () => (await coach.call('getRoster', { id: team.id })).players;
  return { roster, ...(await coach.call('createInvite', { id: player.id })) };
}

test('a new parent goes from the link to a signed waiver, retyping nothing', async ({ page, facility }) => {
  const { code, roster } = await invitedPlayer(facility);
  await page.goto(`/app/invite/${code}`);
  await signInByForm(page, { email: 'dana@example.com', password: 'correct horse' }, 'Create account');
  await answer(page, 'dob', 'name', 'phone');
  await button(page, 'Skip').click();

  await expect(shown(page, 'Invited by Sam Okafor to Heat 10U')).toBeVisible();
  await expect(shown(page, 'March 4, 2017')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['Add Eli Ruiz as my child']);
  await expectSoundScreen(page);
  await button(page, 'Confirm').click();
  await field(page, 'Type your full name').fill('dana ruiz');
  await agree(page).click();
  await expectSoundScreen(page);
  await button(page, 'Sign').click();
  await expect(heading(page, 'Waiver signed')).toBeVisible();
  await button(page, 'Done').click();
  await expect(heading(page, /Hi, Dana/)).toBeVisible();
  expect(await roster()).toMatchObject([{ name: 'Eli Ruiz', waiverSigned: true }]);

  await page.goto(`/app/invite/${code}`);
  await expect(heading(page, 'Invitation already used')).toBeVisible();
});

test('a pasted link joins a child already here, who can then leave the team', async ({ page, facility }) => {
  const { url, roster } = await invitedPlayer(facility);
  const parent = await facility.member({ name: 'Dana Ruiz' });
  await parent.call('addChild', { name: 'Ana Ruiz', dob: DOB });
  const eli = await parent.call('addChild', { name: 'Eli James Ruiz', dob: DOB });
  await facility.sign(parent, eli.id);
  await signInAs(page, parent, 'family');
  await button(page, 'I have an invitation').click();
  await field(page, 'Link or code').fill(`Please sign: ${url}. Thanks!`);
  await button(page, 'Open').click();
  await expect(page.getByRole('radio').first()).toHaveText(/already here: Eli James Ruiz/);
  await expect(button(page, 'Confirm')).toBeDisabled();
  await page.getByRole('radio').first().click();
  await button(page, 'Confirm').click();
  await expect.poll(roster).toMatchObject([{ id: eli.id }]);

  await page.goto('/app/family');
  await expect(button(page, /Ana Ruiz/)).toBeVisible();
  await expectSoundScreen(page);
  await button(page, /Eli James Ruiz/).click();
  await button(page, 'Edit').click();
  await typeBirthDate(page, '3', '5', '2017');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'March 5, 2017')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Leave Heat 10U').click();
  await button(page, 'Leave').click();
  await button(page, 'Allow Heat 10U again').click();
  await expect(button(page, 'Allow Heat 10U again')).toBeHidden();
  expect(await roster()).toEqual([]);
});

test('one signature covers a family, and only the version that was agreed to', async ({ page, facility }) => {
  await facility.publishWaiver('First sample text.');
  const parent = await facility.member({ name: 'Dana Ruiz' });
  for (const name of ['Eli Ruiz', 'Ana Ruiz']) await parent.call('addChild', { name, dob: DOB });
  await signInAs(page, parent, 'waivers');
  await button(page, 'Read and sign').click();
  await field(page, 'Type your full name').fill('Dana Ruiz');
  await agree(page).click();
  await facility.publishWaiver('Second sample text.');
  await expect(shown(page, 'The waiver has just changed.')).toBeVisible();
  await expect(agree(page)).not.toBeChecked();
  await agree(page).click();
  await button(page, 'Sign').click();
  await expect(shown(page, 'Version 2 signed')).toHaveCount(3);
  await expectSoundScreen(page);

  await facility.publishWaiver('Third sample text.');
  await button(page, /Eli Ruiz/).click();
  await expect(shown(page, 'Second sample text.')).toBeVisible();
  await expectSoundScreen(page);
});

test('a teenager invites a parent, who must type the date of birth', async ({
  page,
  facility,
  newDevice,
}) => {
  await facility.publishWaiver();
  const year = String(Number(facility.clock.today().slice(0, 4)) - 15);
  await signInAs(page, await facility.member({ name: 'Kai Begay', dob: `${year}-03-04` }), 'waivers');
  await button(page, 'Invite a parent').click();
  await button(page, 'Copy link').click();
  const link = await shown(page, /\/app\/invite\//).innerText();

  const parent = await newDevice();
  await signInAs(parent, await facility.member({ name: 'Lee Begay' }), new URL(link).pathname);
  await expect(field(parent, 'Year')).toHaveValue('');
  await typeBirthDate(parent, '3', '5', year);
  await button(parent, 'Confirm').click();
  await expect(shown(parent, /doesn.t match/)).toBeVisible();
  await field(parent, 'Day').fill('4');
  await button(parent, 'Confirm').click();
  await expect(parent.getByRole('checkbox', { name: 'Kai Begay' })).toBeChecked();
});

test.describe('with the phone in Phoenix', () => {
  test.use({ timezoneId: 'America/Phoenix' });

  test('a child born on September 1 still is after three saves', async ({ page, facility }) => {
    const parent = await facility.member();
    const child = await parent.call('addChild', { name: 'Ana', dob: '2016-09-01' });
    await signInAs(page, parent, `family/${child.id}`);
    for (const name of ['Ana R', 'Ana Ru', 'Ana Ruiz']) {
      await button(page, 'Edit').click();
      await field(page, 'Player’s name').fill(name);
      await button(page, 'Save').click();
      await expect(heading(page, name)).toBeVisible();
    }
    expect((await parent.call('getFamily')).children).toMatchObject([
      { name: 'Ana Ruiz', dob: '2016-09-01' },
    ]);
  });
});
