import { facilityInstant } from '../../domain/rules/facilityTime';
import { button, expect, signInAs, test } from '../browser/support';
import { DEVICE_ZONES } from '../browser/support/zones';
import { eventWithTeams } from '../support/games';

const NOW = '2027-03-13T19:00Z';
test.use({ facilityOptions: { now: NOW } });

for (const timezoneId of DEVICE_ZONES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a 21:30 game is listed under its own date', async ({ page, facility }) => {
      const { coach, addGame } = await eventWithTeams(facility);
      await addGame('21:30');
      // New York's clocks skip this hour.
      await addGame('02:30', { startAt: facilityInstant('2027-03-14', '02:30'), court: 'Court 2' });
      await page.clock.setSystemTime(NOW);
      await signInAs(page, coach);
      await expect(button(page, /^13 Mar Heat 10U vs Mesa Storm 9:30 pm · Court 1/)).toBeVisible();

      await page.getByRole('tab', { name: 'Schedule' }).click();
      await expect(page.getByRole('main')).toHaveText(
        /Saturday, March 13.*9:30 pmHeat 10U vs Mesa StormCourt 1.*Sunday, March 14.*2:30 amHeat 10U vs Mesa StormCourt 2/,
      );
    });
  });
}
