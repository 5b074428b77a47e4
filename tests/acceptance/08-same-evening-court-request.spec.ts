import { button, expect, field, shown, signInAs, test } from '../browser/support';
import { DEVICE_ZONES } from '../browser/support/zones';

// 6 pm on March 13 in Phoenix: already March 14 in UTC and Auckland, and the night New York changes its clocks.
const SIX_PM = '2027-03-14T01:00Z';
const MESSAGE = 'We need the court tonight. 🏀 '.repeat(100).replace(/^(.{1899}).*/u, '$1!');

test.use({ facilityOptions: { now: SIX_PM } });

for (const timezoneId of DEVICE_ZONES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a request for this evening is saved with its 1,900 characters', async ({ page, facility }) => {
      const coach = await facility.member({ roles: ['coach'] });
      await page.clock.install({ time: new Date(SIX_PM) });
      await signInAs(page, coach, 'court-requests');
      await button(page, 'Request a court').click();

      await expect(field(page, 'Date')).toHaveValue('2027-03-13');
      await field(page, 'Start time').fill('20:00');
      await field(page, 'End time').fill('21:00');
      await field(page, 'Message').fill(MESSAGE);
      await expect(shown(page, '1,900 of 2,000 characters')).toBeVisible();
      await button(page, 'Send request').click();

      await expect(shown(page, 'Sat, Mar 13, 8:00 pm – 9:00 pm')).toBeVisible();
      await expect(shown(page, MESSAGE)).toBeVisible();
      expect((await coach.call('listCourtRequests')).items).toMatchObject([
        {
          date: '2027-03-13',
          startAt: Date.parse('2027-03-14T03:00Z'),
          endAt: Date.parse('2027-03-14T04:00Z'),
          message: MESSAGE,
          status: 'requested',
        },
      ]);
    });
  });
}
