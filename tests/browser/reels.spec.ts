import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { button, expect, expectSoundScreen, field, shown, signInAs, test } from './support';

const MP4 = join(__dirname, '../../server/demo/sample-reel.mp4');
const NOT_A_VIDEO = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from('Only named like one') };

test('a real MP4 is uploaded, played, retitled and removed', async ({ page, facility, newDevice }) => {
  test.slow();
  await facility.tournament();
  const desk = await newDevice();
  const choose = async (file) => {
    const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), button(desk, /^Choose/).click()]);
    await chooser.setFiles(file);
  };
  await signInAs(desk, await facility.staff(), 'staff/reels');
  await button(desk, 'Upload a reel').click();
  await expect(shown(desk, /Anyone with an account can watch this/)).toBeVisible();
  await field(desk, 'Title').fill('Buzzer beater');
  await desk.getByRole('radio', { name: 'Desert Spring Classic' }).click();
  await choose(NOT_A_VIDEO);
  await expect(shown(desk, 'clip.mp4')).toBeVisible();
  await button(desk, 'Post reel').click();
  await expect(desk.getByRole('alert')).toContainText('MP4 or MOV');
  await expectSoundScreen(desk);
  await choose(MP4);
  await expect(shown(desk, 'sample-reel.mp4')).toBeVisible();
  await button(desk, 'Post reel').click();
  await expect(button(desk, 'Edit Buzzer beater')).toBeVisible();
  await expectSoundScreen(desk);

  await signInAs(page, await facility.member(), 'reels');
  await expect(shown(page, 'Desert Spring Classic')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Play Buzzer beater').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5);

  await button(desk, 'Edit Buzzer beater').click();
  await field(desk, 'Title').fill('Last shot');
  await button(desk, 'Save').click();
  await button(page, 'Ask us to remove this: Last shot').click();
  await expect(field(page, 'Subject')).toHaveValue('Please remove the reel: Last shot');

  await button(desk, 'Remove Last shot').click();
  await button(desk, 'Remove').click();
  await expect(shown(desk, 'No reels yet')).toBeVisible();
  expect(readdirSync(facility.services.media.folder)).toEqual([]);
});
