import { rmSync } from 'node:fs';
import { ALERT_TYPES, ALERTS } from '../../domain/rules/alerts';
import { expect, expectSoundScreen, shown, signInAs, test } from '../browser/support';

test('12. With health_fail off, a failing check is logged and not pushed', async ({
  page,
  newDevice,
  facility,
}) => {
  const [staff, colleague] = [await facility.staff(), await facility.member({ roles: ['staff'] })];
  await signInAs(page, staff, 'staff/alerts');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(ALERT_TYPES.length);
  const saved = page.waitForResponse('**/alert-prefs/health_fail');
  await page.getByRole('switch', { name: ALERTS.health_fail }).click();
  await saved;
  await page.reload();
  await expect(page.getByRole('switch', { checked: false })).toHaveAccessibleName(ALERTS.health_fail);
  await expectSoundScreen(page);

  const [own, colleagues] = await Promise.all(
    [staff, colleague].map(async (member) => {
      const phone = await newDevice();
      const frames: string[] = [];
      phone.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
      );
      await signInAs(phone, member, 'staff/health');
      await expect.poll(() => frames.some((frame) => frame.startsWith('40'))).toBe(true);
      return { phone, frames };
    }),
  );
  rmSync(facility.services.media.folder, { recursive: true });
  await facility.runScheduler();

  await expect(shown(own.phone, 'Flyers and reels cannot be saved')).toBeVisible();
  await expect.poll(() => colleagues.frames.join()).toContain('health_fail');
  expect(own.frames.join()).not.toContain('health_fail');
  expect((await staff.call('listNotifications')).items).toEqual([]);

  await own.phone.getByRole('radio', { name: 'Failures' }).click();
  await expect(shown(own.phone, 'Database')).toBeHidden();
  await expect(shown(own.phone, 'Media folder').first()).toBeVisible();
  await expectSoundScreen(own.phone);
});
