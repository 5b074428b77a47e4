import { button, expect, expectSoundScreen, shown, signInAs, test } from '../browser/support';
import { addNewPlayer } from '../browser/support/entries';

test('a player who turns 11 on August 1 is over age for Boys 10U, and Register is disabled', async ({
  page,
  facility,
}) => {
  await facility.tournament();
  const coach = await facility.member();
  const team = await facility.clearedTeam(coach, 'Heat', 2);
  await signInAs(page, coach, `teams/${team.id}`);
  await expect(button(page, 'Register')).toBeEnabled();

  await addNewPlayer(page, 'Leo Park', `8/1/${Number(facility.clock.today().slice(0, 4)) - 11}`);
  await expect(shown(page, 'Over age for 10 & under')).toBeVisible();
  await expect(button(page, 'Register')).toBeDisabled();
  await expectSoundScreen(page);

  await button(page, 'Leave off Leo Park').click();
  await button(page, 'Register').click();
  await button(page, 'Put back Leo Park').click();
  await expect(shown(page, '1 to fix')).toBeVisible();
  await expect(button(page, 'Register')).toBeDisabled();
  await expectSoundScreen(page);
});
