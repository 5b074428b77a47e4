import sharp from 'sharp';
import { daysAfter } from '../../domain/rules/calendar';
import { button, expect, expectSoundScreen, field, shown, signInAs, test } from '../browser/support';

test('a failed flyer upload saves no tournament and keeps the form', async ({ page, facility }) => {
  const staff = await facility.staff();
  const day = daysAfter(facility.clock.today(), 30);
  const typed = {
    Title: 'Desert Spring Classic',
    'First day': day,
    'Last day': day,
    'Registration deadline': day,
    'Fee for a team': '$1,275.50',
    'Division name': 'Boys 10U',
    'Age limit': '10',
    'Cutoff date': '2027-08-31',
  };
  const chooseFlyer = async (opener: string, buffer: Buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, opener).click();
    await (await chooser).setFiles({ name: 'flyer.png', mimeType: 'image/png', buffer });
  };
  await signInAs(page, staff, 'staff/tournaments');
  await button(page, 'New tournament').click();
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
  await page.getByRole('switch', { name: 'Published' }).click();
  await chooseFlyer(
    'Choose a flyer',
    await sharp({ create: { width: 60, height: 80, channels: 3, background: 'orange' } })
      .png()
      .toBuffer(),
  );
  await expect(button(page, 'Remove flyer')).toBeVisible();

  const upload = page.waitForRequest('**/media');
  let drop = async () => {};
  await page.route('**/media', (route) => void (drop = () => route.abort()), { times: 1 });
  await button(page, 'Save').click();
  await upload;
  await expect(button(page, 'Uploading flyer')).toBeDisabled();
  await drop();

  await expect(shown(page, 'Flyer upload failed — not saved')).toBeVisible();
  await expect(shown(page, 'The connection dropped.')).toBeVisible();
  expect((await staff.call('listTournaments')).items).toEqual([]);
  for (const [label, value] of Object.entries(typed)) await expect(field(page, label)).toHaveValue(value);
  await expectSoundScreen(page);

  await button(page, 'Back to Tournaments').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Desert Spring Classic')).toBeVisible();
  expect((await staff.call('listTournaments')).items).toMatchObject([
    { feeCents: 127_550, status: 'published', flyerUrl: expect.stringMatching(/^\/media\//) },
  ]);
  await expectSoundScreen(page);

  await button(page, 'Edit Desert Spring Classic').click();
  await field(page, 'Title').fill('Renamed');
  await chooseFlyer('Change flyer', Buffer.from('not an image'));
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
  await button(page, 'Save').click();
  await expect(shown(page, 'Flyer upload failed — not saved')).toBeVisible();
  expect((await staff.call('listTournaments')).items).toMatchObject([{ title: typed.Title }]);

  await button(page, 'Delete tournament').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete tournament' }).click();
  await expect(shown(page, 'No upcoming tournaments')).toBeVisible();
});
