import { button, expect, shown, signInAs, signInByForm, test } from './support';
import { addNewPlayer, chip, createTeam, expectOutcome, signWaiver } from './support/entries';
import { answer, goOn } from './support/profile';

test('a coach invites, a parent signs on another phone, and the open screen lets the coach pay', async ({
  page,
  facility,
  newDevice,
}) => {
  await facility.tournament();
  const coach = await facility.member();
  await facility.sign(coach);
  await signInAs(page, coach, 'teams');
  await createTeam(page, 'Heat 10U');
  await addNewPlayer(page, 'Eli Ruiz', `3/4/${Number(facility.clock.today().slice(0, 4)) - 9}`);
  await button(page, 'Invite Eli Ruiz').click();
  await button(page, 'Copy link').click();
  const link = await shown(page, /\/invite\//).innerText();
  await button(page, 'Close').click();
  await expect(button(page, 'Register')).toBeDisabled();

  const parent = await newDevice();
  await parent.goto(link);
  await signInByForm(parent, { email: 'dana@example.com', password: 'correct horse' }, 'Create account');
  await answer(parent, 'dob', 'name', 'phone');
  await goOn(parent);
  await button(parent, 'Confirm').click();
  await signWaiver(parent, 'Dana Ruiz');

  await expect(shown(page, 'Waiver signed')).toBeVisible();
  await button(page, 'Register').click();
  await chip(page, 'Approved card').click();
  await button(page, 'Register').click();
  await expectOutcome(page, 'Registered');
});
