import type { Route } from '@playwright/test';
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
  const chooseFlyer = async (opener: string, format: 'png' | 'gif') => {
    const picture = sharp({ create: { width: 60, height: 80, channels: 3, background: 'orange' } });
    const buffer = await picture.toFormat(format).toBuffer();
    const chooser = page.waitForEvent('filechooser');
    await button(page, opener).click();
    await (await chooser).setFiles({ name: `flyer.${format}`, mimeType: `image/${format}`, buffer });
    await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  };
  await signInAs(page, staff, 'staff/tournaments');
  await button(page, 'New tournament').click();
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
  await page.getByRole('switch', { name: 'Published' }).click();
  await chooseFlyer('Choose a flyer', 'png');

  const held: Route[] = [];
  await page.route('**/media', (route) => void held.push(route), { times: 1 });
  await button(page, 'Save').click();
  await expect.poll(() => held.length).toBe(1);
  await expect(button(page, 'Uploading flyer')).toBeDisabled();
  await held[0].abort();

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
  await chooseFlyer('Change flyer', 'gif');
  await button(page, 'Save').click();
  await expect(shown(page, 'Flyer upload failed — not saved')).toBeVisible();
  expect((await staff.call('listTournaments')).items).toMatchObject([{ title: typed.Title }]);

  await button(page, 'Delete tournament').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete tournament' }).click();
  await expect(shown(page, 'No upcoming tournaments')).toBeVisible();
});
