import { button, expect, expectSoundScreen, field, shown, signInAs, test } from './support';

test('a member writes in, staff reply and close, and both see it with no refresh', async ({
  page,
  facility,
  newDevice,
}) => {
  const desk = await newDevice();
  await signInAs(desk, await facility.staff(), 'staff/inquiries');
  await expect(shown(desk, 'The queue is empty')).toBeVisible();

  await signInAs(page, await facility.member(), 'inquiries?subject=Remove%20a%20reel');
  await expect(field(page, 'Subject')).toHaveValue('Remove a reel');
  await button(page, 'Send').click();
  await expect(shown(page, 'Write a message.')).toBeVisible();
  await expectSoundScreen(page);
  await field(page, 'Message').fill('My son is in <b>this</b> one.');
  await button(page, 'Send').click();
  await expect(shown(page, 'Waiting for a reply')).toBeVisible();

  await button(desk, /Remove a reel.*<b>this<\/b>.*waiting 0m/).click();
  await field(desk, 'Reply').fill('It is gone now.');
  await button(desk, 'Send reply').click();
  await expect(field(desk, 'Reply')).toHaveValue('');
  await expectSoundScreen(desk);
  await expect(shown(page, 'It is gone now.')).toBeVisible();
  await expect(button(page, 'Close inquiry')).toHaveCount(0);

  await button(desk, 'Close inquiry').click();
  await expect(shown(page, /^Closed$/)).toBeVisible();
  await button(desk, 'Back to Inquiry queue').click();
  await expect(shown(desk, 'The queue is empty')).toBeVisible();
  await desk.getByRole('radio', { name: 'Closed' }).click();
  await expect(button(desk, /Remove a reel/)).toBeVisible();
});

test('leaving a message unsent asks first', async ({ page, facility }) => {
  await signInAs(page, await facility.member(), 'inquiries');
  await field(page, 'Message').fill('Do you run camps?');
  await button(page, /^Back to/).click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Message')).toHaveValue('Do you run camps?');
});
