import type { Page } from '@playwright/test';
import { daysAfter } from '../../domain/rules/calendar';
import { MINUTE } from '../../domain/rules/facilityTime';
import { publishSlot, tomorrowAt } from '../support/bookings';
import { button, expect, expectSoundScreen, field, shown, signInAs, test } from './support';

const chip = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test.use({ timezoneId: 'Pacific/Auckland' });

test('staff publish a run of slots, are stopped from overlapping it, and remove one', async ({
  page,
  facility,
}) => {
  const staff = await facility.staff();
  const fillRun = async (from: string, to: string) => {
    await button(page, 'Publish slots').click();
    await chip(page, 'Camera operator').click();
    await field(page, 'Date').fill(daysAfter(facility.clock.today(), 1));
    await field(page, 'Start time').fill(from);
    await field(page, 'End time').fill(to);
    await field(page, 'Price per slot').fill('$95');
  };
  await signInAs(page, staff, 'staff/slots');
  await fillRun('16:00', '18:30');
  await expect(shown(page, '2 slots at $95.00: 4:00 pm, 5:00 pm')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Publish').click();

  await button(page, /^Remove .*4:00 pm – 5:00 pm/).click();
  await inSheet(page, 'Remove').click();
  await expect(shown(page, '4:00 pm – 5:00 pm')).toHaveCount(0);
  await expectSoundScreen(page);
  expect((await staff.call('listSlots')).items).toMatchObject([
    { type: 'camera', slotStart: tomorrowAt(facility, 17), priceCents: 9500 },
  ]);

  await fillRun('17:30', '19:30');
  await button(page, 'Publish').click();
  await expect(shown(page, /overlaps the slot on .*5:00 pm – 6:00 pm/)).toBeVisible();
  await expect(field(page, 'Start time')).toHaveValue('17:30');
});

test('a parent books for a child, pays after a declined card, is confirmed, and cancels', async ({
  page,
  facility,
  newDevice,
}) => {
  const parent = await facility.member({ name: 'Dana Ruiz' });
  await parent.call('addChild', { name: 'Eli Ruiz', dob: '2017-03-04' });
  await publishSlot(facility);
  await signInAs(page, parent, 'bookings');
  await button(page, 'Book a slot').click();
  await button(page, 'Book').click();
  await expect(shown(page, /^Choose (a slot|whom it is for)\.$/)).toHaveCount(2);
  await chip(page, '4:00 pm – 5:00 pm · $60.00').click();
  await chip(page, 'Eli Ruiz').click();
  await field(page, 'Notes').fill('Left hand, please.');
  await expectSoundScreen(page);
  await button(page, 'Book for $60.00').click();

  await chip(page, 'Declined card').click();
  await button(page, 'Pay now').click();
  await expect(shown(page, /The payment failed/)).toBeVisible();
  await chip(page, 'Approved card').click();
  await button(page, 'Pay now').click();
  await expect(shown(page, '$60.00 paid')).toBeVisible();
  await expectSoundScreen(page);

  const desk = await newDevice();
  await signInAs(desk, await facility.staff(), 'staff/requests');
  await chip(desk, 'Bookings (1)').click();
  await expect(shown(desk, 'Left hand, please.')).toBeVisible();
  await expectSoundScreen(desk);
  await button(desk, /^Approve Dana Ruiz/).click();
  await inSheet(desk, 'Approve').click();
  await expect(shown(desk, 'Nothing is waiting')).toBeVisible();
  await expect(shown(page, /^Confirmed$/)).toBeVisible();

  await button(page, 'Cancel booking').click();
  await inSheet(page, 'Cancel booking').click();
  await button(page, 'Back to Bookings').click();
  await expect(button(page, /Training for Eli Ruiz/)).toHaveText(/Cancelled.*Refund due/);
  await expectSoundScreen(page);
});

test('losing the race for a slot shows "Slot taken" and keeps the notes', async ({ page, facility }) => {
  const [member, rival, slot] = [
    await facility.member(),
    await facility.member(),
    await publishSlot(facility),
  ];
  await publishSlot(facility, 17);
  await signInAs(page, member, 'book');
  await chip(page, /^4:00 pm/).click();
  await field(page, 'Notes').fill('Free throws');
  const rivalGetsThereFirst = async (route) => {
    await rival.call('book', { slotId: slot.id });
    await route.continue();
  };
  await page.route(`${facility.url}/bookings`, rivalGetsThereFirst, { times: 1 });
  await button(page, /^Book for/).click();

  await expect(shown(page, 'Slot taken')).toBeVisible();
  await expect(chip(page, /^4:00 pm/)).toHaveCount(0);
  await chip(page, /^5:00 pm/).click();
  await button(page, /^Book for/).click();
  await button(page, 'Pay at the front desk').click();
  await expect(shown(page, '$60.00 due at the front desk')).toBeVisible();
  expect((await member.call('listBookings')).items).toMatchObject([{ notes: 'Free throws' }]);
});

test('an unpaid booking counts down, and expires on screen', async ({ page, facility }) => {
  const member = await facility.member();
  const { id } = await member.call('book', { slotId: (await publishSlot(facility)).id });
  await signInAs(page, member, `bookings/${id}`);
  await inSheet(page, 'Cancel').click();
  await expect(page.getByRole('timer')).toHaveText(/Held for \d\d:\d\d/);

  facility.clock.advance(30 * MINUTE);
  await facility.runScheduler();
  await expect(shown(page, /^Expired$/)).toBeVisible();
  await expect(button(page, 'Pay $60.00')).toHaveCount(0);
});
