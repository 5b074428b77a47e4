import { eventWithTeams } from '../support/games';
import { button, expect, expectSoundScreen, field, shown, signInAs, test } from './support';

test('Home shows what is running and next, and leads into registering', async ({ page, facility }) => {
  const { coach, event, addGame } = await eventWithTeams(facility);
  await addGame('10:00', { timesPosted: false });
  await signInAs(page, coach);
  await expect(button(page, /^Desert Spring Classic.*Running/)).toBeVisible();
  await expect(
    button(page, /Heat 10U vs Mesa Storm Time to come · Court 1 · Heat 10U Player 1/),
  ).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Register a team').click();
  await expect(page).toHaveURL(new RegExp(`/tournaments/${event.id}/register`));
});

test('a day of 300 games draws only those near the screen', async ({ page, facility }) => {
  const { coach, addGame } = await eventWithTeams(facility);
  await Promise.all(Array.from({ length: 300 }, () => addGame('10:00')));
  await signInAs(page, coach, 'schedule');
  const games = shown(page, 'Heat 10U vs Mesa Storm');
  await expect(games.first()).toBeVisible();
  await expectSoundScreen(page);
  expect(await games.count()).toBeLessThan(150);
});

test('staff add, post, edit and delete a game', async ({ page, facility }) => {
  const { staff, coach } = await eventWithTeams(facility);
  const membersSee = async () => (await coach.call('getSchedule')).days[0]!.games;
  const team = (side: string, name: string) =>
    page.getByRole('radiogroup', { name: side }).getByRole('radio', { name });
  await signInAs(page, staff, 'staff/games');
  await expect(button(page, /Desert Spring Classic/)).toBeVisible();
  await expectSoundScreen(page);
  await button(page, /Desert Spring Classic/).click();
  await button(page, 'Add a game').click();

  await team('Home team', 'Heat 10U').click();
  await team('Away team', 'Heat 10U').click();
  await field(page, 'Start time').fill('21:30');
  await field(page, 'Court').fill('Court 2');
  await button(page, 'Save game').click();
  await expect(shown(page, 'Choose two different teams.')).toBeVisible();
  await expectSoundScreen(page);
  await team('Away team', 'Mesa Storm').click();
  await button(page, 'Save game').click();
  await expect(shown(page, /9:30 pm · Court 2/)).toBeVisible();
  expect(await membersSee()).toMatchObject([{ startAt: null }]);
  await expectSoundScreen(page);

  const posted = page.getByRole('switch', { name: 'Times posted', exact: true });
  await page.getByRole('switch', { name: 'Times posted for the whole event' }).click();
  await expect(posted).toBeChecked();
  await posted.click();
  await expect(shown(page, 'Members see the time of 0 of 1 game.')).toBeVisible();

  await button(page, 'Edit Heat 10U vs Mesa Storm').click();
  await field(page, 'Court').fill('Court 3');
  await button(page, 'Save game').click();
  await expect(shown(page, /9:30 pm · Court 3/)).toBeVisible();

  await button(page, 'Edit Heat 10U vs Mesa Storm').click();
  await button(page, 'Delete game').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No games yet')).toBeVisible();
  expect(await membersSee()).toEqual([]);
});
