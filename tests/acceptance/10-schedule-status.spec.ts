import { button, expect, shown, signInAs, test } from '../browser/support';
import { DEVICE_ZONES } from '../browser/support/zones';
import { eventWithTeams } from '../support/games';

// The event's last evening, when it is already the next day in New York and Auckland.
const NOW = '2027-03-15T05:00Z';
test.use({ facilityOptions: { now: '2027-03-13T19:00Z' } });

for (const timezoneId of DEVICE_ZONES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a running event says that its times are not posted, until they are', async ({ page, facility }) => {
      const { staff, coach, event, addGame } = await eventWithTeams(facility);
      await addGame('10:00');
      await addGame('22:15', { startAt: Date.parse('2027-03-15T05:15Z'), timesPosted: false });
      facility.clock.set(NOW);
      await page.clock.setSystemTime(NOW);
      await signInAs(page, coach, 'schedule');

      const card = button(page, /^Desert Spring Classic/);
      await expect(card).toHaveText(/Running.*Game times not yet posted/);
      await expect(shown(page, 'Time to come')).toBeVisible();

      await staff.call('postTimes', { id: event.id, timesPosted: true });
      await expect(card).toHaveText(/Running.*Game times posted/);
      await expect(shown(page, '10:15 pm')).toBeVisible();
    });
  });
}
