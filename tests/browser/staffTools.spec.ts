import { button, expect, expectSoundScreen, field, shown, signInAs, test } from './support';

test('staff publish the waiver and name the facility', async ({ page, facility }) => {
  const staff = await facility.staff();
  await signInAs(page, staff, 'staff');
  await button(page, 'Waiver text').click();
  await field(page, 'Waiver text').fill('A sample waiver.');
  await button(page, 'Publish version 1').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Version 1 is published.')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Back to Staff tools').click();
  await button(page, 'Facility name').click();
  await field(page, 'Facility name').fill('Sample Gym');
  await expectSoundScreen(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Sample Gym')).toBeVisible();
});

test('staff take a desk payment, then cancel and refund the entry', async ({ page, facility }) => {
  const { id, divisions } = await facility.tournament();
  const coach = await facility.member({ name: 'Dana Ruiz' });
  const team = await facility.clearedTeam(coach, 'Heat 10U', 2);
  const entry = await coach.call('register', { teamId: team.id, divisionId: divisions[0]!.id });
  await coach.call('pay', { itemType: 'registration', itemId: entry.id, method: 'desk' });
  await signInAs(page, await facility.staff(), 'staff/payments');
  await expect(shown(page, 'Dana Ruiz')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, /^Record payment:/).click();
  await button(page, 'Record payment').click();
  await expect(shown(page, 'Nothing to collect')).toBeVisible();

  await page.goto(`/app/staff/tournaments/${id}/entries`);
  await expect(shown(page, 'Signed by Dana Ruiz')).toHaveCount(2);
  await expectSoundScreen(page);
  await button(page, 'Cancel entry of Heat 10U').click();
  await button(page, 'Cancel entry').click();
  await expect(shown(page, 'Give a reason.')).toBeVisible();
  await field(page, 'Reason').fill('Team is ill');
  await button(page, 'Cancel entry').click();
  await button(page, /^Refund:/).click();
  await field(page, 'Reason').fill('Cash returned');
  await button(page, 'Refund').click();
  await expect(shown(page, /Morgan Tate refunded it.*Cash returned/)).toHaveCount(1);
  expect((await coach.call('listPayments')).items).toMatchObject([{ status: 'refunded' }]);
});

test('staff find a member, grant coach, issue a reset code and remove a guardian', async ({
  page,
  facility,
}) => {
  const member = await facility.member({ name: 'Dana O’Neal' });
  await member.call('updateMe', { requestedRoles: ['coach'] });
  await member.call('addChild', { name: 'Eli Ruiz', dob: '2017-03-04' });
  await signInAs(page, await facility.staff(), 'staff/people');
  await field(page, 'Name or email').fill("o'neal");
  await expect(button(page, /Eli Ruiz/)).toBeHidden();
  await expect(shown(page, 'Asked to coach')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, /Dana O’Neal/).click();
  for (const name of ['Grant coach', 'Issue reset code']) {
    await button(page, name).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(shown(page, 'It works once')).toBeVisible();
  expect((await member.call('getMe')).roles).toContain('coach');
  await expectSoundScreen(page);

  await button(page, /Eli Ruiz/).click();
  await button(page, 'Remove Dana O’Neal').click();
  await button(page, 'Remove').click();
  await expect.poll(async () => (await member.call('getMe')).childIds).toEqual([]);

  await button(page, 'Send an invitation').click();
  await page.getByRole('dialog').getByRole('button', { name: /link/ }).click();
  await expect(shown(page, `${facility.url}/app/invite/`)).toBeVisible();
});
