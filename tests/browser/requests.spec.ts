import { daysAfter } from '../../domain/rules/calendar';
import { tomorrowAt } from '../support/bookings';
import { button, expect, expectSoundScreen, field, shown, signInAs, test } from './support';

test('a court request keeps its text through each refusal and going offline', async ({
  page,
  context,
  facility,
}) => {
  const coach = await facility.member({ roles: ['coach'] });
  const send = () => button(page, 'Send request').click();
  await signInAs(page, coach, 'court-requests/new');
  await field(page, 'Start time').fill('00:00');
  await field(page, 'End time').fill('01:00');
  await field(page, 'Message').fill('x'.repeat(2001));
  await send();
  await expect(shown(page, 'Use at most 2,000 characters.')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('x'.repeat(2001));

  await field(page, 'Message').fill('Practice');
  await send();
  await expect(shown(page, 'That time has passed. Choose a later one.')).toBeVisible();
  await expectSoundScreen(page);

  await field(page, 'Date').fill(daysAfter(facility.clock.today(), 2));
  await context.setOffline(true);
  await send();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await context.setOffline(false);
  await send();
  await button(page, /^Withdraw .*12:00 am/).click();
  await button(page, 'Withdraw').click();
  await expect(shown(page, 'No court requests yet')).toBeVisible();
});

test('staff cannot give one court out twice, name another, and the coach sees it at once', async ({
  page,
  facility,
  newDevice,
}) => {
  const [staff, coach] = [
    await facility.staff(),
    await facility.member({ name: 'Dana Ruiz', roles: ['coach'] }),
  ];
  const ask = (hour: number, court: string) =>
    coach.call('requestCourt', {
      startAt: tomorrowAt(facility, hour),
      endAt: tomorrowAt(facility, hour + 1),
      court,
    });
  await staff.call('answerCourtRequest', { id: (await ask(20, 'Court 1')).id, approved: true });
  await ask(20.5, '1');
  const phone = await newDevice();
  await signInAs(phone, coach, 'court-requests');

  await signInAs(page, staff, 'staff/requests');
  await button(page, /^Approve Dana Ruiz/).click();
  await button(page, 'Approve').click();
  await expect(shown(page, /already approved for Dana Ruiz, 8:00 pm – 9:00 pm/)).toBeVisible();
  await expectSoundScreen(page);
  await field(page, 'Court').fill('Court 2');
  await field(page, 'Note').fill('Court 1 is in use.');
  await button(page, 'Approve').click();
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();

  await expect(shown(phone, 'Staff: Court 1 is in use.')).toBeVisible();
  await expect(shown(phone, /^Approved$/)).toHaveCount(2);
  await expectSoundScreen(phone);
  await page.getByRole('radio', { name: 'Approved' }).click();
  await expect(button(page, /^Decline Dana Ruiz/)).toHaveCount(2);
  await expectSoundScreen(page);
});

test('a coach request opens from its alert, and approving it grants the role', async ({ page, facility }) => {
  const [staff, member] = [await facility.staff(), await facility.member({ name: 'Chris Vance' })];
  await member.call('updateMe', { requestedRoles: ['coach'] });
  await signInAs(page, staff, 'notifications');
  await button(page, /Chris Vance/).click();
  await expect(button(page, 'Approve Chris Vance as a coach')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Approve Chris Vance as a coach').click();
  await button(page, 'Approve').click();

  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  expect((await member.call('getMe')).roles).toContain('coach');
  expect((await member.call('listNotifications')).items).toMatchObject([{ type: 'roles_changed' }]);
});
