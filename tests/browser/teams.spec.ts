import { button, expect, expectSoundScreen, field, shown, signInAs, test } from './support';
import { chip, countTaps, createTeam, tab } from './support/entries';

const NAMES = 'Ana Ben Cal Dev Eli Fay Gus Hal Ivy Jay Kai Leo'.split(' ');

test('a 12-line spreadsheet becomes 12 checked players with one paste and two taps', async ({
  page,
  facility,
}) => {
  await facility.tournament();
  await signInAs(page, await facility.member(), 'teams');
  await createTeam(page, 'Heat');
  const year = Number(facility.clock.today().slice(0, 4)) - 9;
  const taps = await countTaps(page);
  await button(page, 'Paste a list').click();
  await expect(field(page, 'Players')).toBeFocused();
  await page.keyboard.insertText(
    NAMES.map((name) => `${name}\tRuiz\t3/4/${year}\tparent@example.com`).join('\n'),
  );
  await expectSoundScreen(page);
  const sent = page.waitForRequest('**/player-list');
  await button(page, 'Add 12 players').click();
  expect((await sent).postDataJSON()).toEqual({
    players: NAMES.map((name) => ({ name: `${name} Ruiz`, dob: `${year}-03-04` })),
  });
  await expect(shown(page, 'Age 9')).toHaveCount(12);
  expect(await taps()).toBe(2);
});

test('a bad line gets a message and stays to be fixed; the team is edited and deleted', async ({
  page,
  facility,
}) => {
  const coach = await facility.member();
  await signInAs(page, coach, 'teams');
  await createTeam(page, 'Heat');
  await button(page, 'Paste a list').click();
  await field(page, 'Players').fill('Eli Ruiz, 3/4/2017\nKai Begay, 2/30/2017');
  await expect(shown(page, /^Line 2: \S/)).toBeVisible();
  await button(page, 'Add 1 player').click();
  await expect(shown(page, 'Fix the other lines')).toBeVisible();
  await expect(button(page, 'Done')).toBeVisible();
  await field(page, 'Players').fill('Eli Ruiz, 3/4/2017\nKai Begay');
  await button(page, 'Add 2 players').click();
  await button(page, 'Add date of birth for Kai Begay').click();
  await field(page, 'Month').fill('2/20/2017');
  await button(page, 'Save').click();
  await expect(shown(page, /^Age \d+$/)).toHaveCount(2);

  await button(page, 'Edit').click();
  await button(page, 'Remove Eli Ruiz').click();
  await expectSoundScreen(page);
  await button(page, 'Yes, remove').click();
  await button(page, 'Rename team').click();
  await field(page, 'Team name').fill('Suns');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await coach.call('listTeams')).items)
    .toMatchObject([{ name: 'Suns', playerIds: [expect.any(String)] }]);
  await button(page, 'Delete team').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No teams yet')).toBeVisible();
});

test('a coach finds a player by search and reminds the family', async ({ page, facility }) => {
  await facility.publishWaiver();
  const parent = await facility.member();
  await parent.call('addChild', { name: 'J’Marcus O’Neal-Peña', dob: '2017-03-04' });
  await signInAs(page, await facility.member({ roles: ['coach'] }));
  await tab(page, 'Teams').click();
  await createTeam(page, 'Heat');
  await button(page, 'Add player').click();
  await chip(page, 'Search').click();
  await field(page, 'Search by name').fill("o'neal-pena");
  await button(page, /^Add J’Marcus/).click();
  await expect(shown(page, 'On the team')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Done').click();
  await button(page, 'Remind everyone').click();
  await expect(shown(page, 'Reminders sent')).toBeVisible();
  expect((await parent.call('listNotifications')).items.map(({ type }) => type)).toContain('waiver_reminder');
});
