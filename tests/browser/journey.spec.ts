import type { Page } from '@playwright/test';
import { daysAfter } from '../../domain/rules/calendar';
import { PASSWORD, SETUP_CODE } from '../support/facility';
import { button, expect, field, shown, signInByForm, test } from './support';
import { addNewPlayer, chip, createTeam, expectOutcome, signWaiver, tab } from './support/entries';
import { answer, goOn } from './support/profile';

async function joinBy(page: Page, link: string, email: string, name: string) {
  await page.goto(link);
  await signInByForm(page, { email, password: PASSWORD }, 'Create account');
  await answer(page, 'dob');
  await field(page, 'Full name').fill(name);
  await goOn(page);
  await answer(page, 'phone');
  await button(page, 'Finish').click();
}

test('from an empty facility: the owner sets up, a coach builds a team, a parent signs, the coach pays', async ({
  page: coach,
  facility,
  newDevice,
}) => {
  test.slow();
  const day = daysAfter(facility.clock.today(), 30);
  const year = Number(day.slice(0, 4));

  const owner = await newDevice();
  await joinBy(owner, `/app/setup/${SETUP_CODE}`, 'morgan@example.com', 'Morgan Tate');
  await button(owner, 'Open staff tools').click();
  await button(owner, /^Waiver text/).click();
  await field(owner, 'Waiver text').fill('A sample waiver.');
  await button(owner, 'Publish version 1').click();
  const published = owner.waitForResponse('**/waiver-versions');
  await button(owner, 'Publish').click();
  await published;
  await owner.goto('/app/staff/tournaments');
  await button(owner, 'New tournament').click();
  for (const label of ['First day', 'Last day', 'Registration deadline']) await field(owner, label).fill(day);
  await field(owner, 'Title').fill('Desert Spring Classic');
  await field(owner, 'Fee for a team').fill('275');
  await field(owner, 'Division name').fill('Boys 10U');
  await field(owner, 'Age limit').fill('10');
  await field(owner, 'Cutoff date').fill(`${year}-08-31`);
  await owner.getByRole('switch', { name: 'Published' }).click();
  await button(owner, 'Save').click();
  await expect(button(owner, 'Edit Desert Spring Classic')).toBeVisible();

  await joinBy(coach, '/', 'chris@example.com', 'Chris Yazzie');
  await tab(coach, 'Teams').click();
  await createTeam(coach, 'Heat 10U');
  await addNewPlayer(coach, 'Eli Ruiz', `3/4/${year - 9}`);
  await button(coach, 'Invite Eli Ruiz').click();
  await button(coach, 'Copy link').click();
  const link = await shown(coach, /\/invite\//).innerText();
  await button(coach, 'Close').click();
  await expect(shown(coach, 'Invited, not yet accepted')).toBeVisible();
  await button(coach, 'Invite Eli Ruiz').click();
  await expect(shown(coach, 'A link is already out')).toBeVisible();
  await button(coach, 'Close').click();
  await expect(button(coach, 'Register')).toBeDisabled();

  const parent = await newDevice();
  await joinBy(parent, link, 'dana@example.com', 'Dana Ruiz');
  await button(parent, 'Confirm').click();
  await signWaiver(parent, 'Dana Ruiz');

  await expect(shown(coach, 'Waiver signed')).toBeVisible();
  await button(coach, 'Register').click();
  await button(coach, 'Sign your waiver').click();
  await signWaiver(coach, 'Chris Yazzie');
  await chip(coach, 'Approved card').click();
  await button(coach, 'Register').click();
  await expectOutcome(coach, 'Registered');
});
