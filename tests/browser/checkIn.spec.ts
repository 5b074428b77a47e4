import { passesFor, scanOf, syncScansOf } from '../support/passes';
import { button, expect, expectSoundScreen, shown, signInAs, test, untilSaved } from './support';
import {
  banner,
  cutOffServer,
  expectPending,
  openDesk,
  scan,
  serverLog,
  storedPassList,
  WITH_CAMERA,
} from './support/desk';

test.use(WITH_CAMERA);

test('a code read 30 times at once is one record, and stays checked in', async ({ page, facility }) => {
  const [kai] = await passesFor(facility, 'Kai');
  await openDesk(page, facility);
  await page.evaluate(`{
    const { detect } = BarcodeDetector.prototype;
    BarcodeDetector.prototype.detect = async function (image) {
      const codes = await detect.call(this, image);
      window.frameCount = (window.frameCount ?? 0) + codes.length;
      // Each a little moved, or expo-camera would drop the repeats itself.
      return codes.flatMap((code) => Array.from({ length: 30 }, (_, x) => ({ ...code, cornerPoints: [{ x, y: 0 }] })));
    };
  }`);
  await scan(page, kai, 'Checked in');
  await expect.poll(() => page.evaluate('window.frameCount')).toBeGreaterThan(12);
  await expect(banner(page)).toContainText('Checked in');
  expect(await serverLog(facility)).toEqual(['Kai: synced']);
});

test('a pass still held up is read again when the camera reopens', async ({ page, facility }) => {
  const [kai] = await passesFor(facility, 'Kai');
  await openDesk(page, facility);
  await scan(page, kai, 'Checked in');
  await scan(page, kai, 'Already in');
});

test('online, the server knows of a newer pass and of another phone’s check-in', async ({
  page,
  facility,
}) => {
  const [kai] = await passesFor(facility, 'Kai');
  await openDesk(page, facility);
  const [newcomer] = await passesFor(facility, 'Newcomer');
  await scan(page, newcomer, 'Checked in', 'Newcomer');
  await syncScansOf(facility, scanOf(kai, Date.now()));
  await scan(page, kai, 'Already in', 'Kai');
});

test('a code that is no pass is invalid, and is neither stored nor sent', async ({ page, facility }) => {
  await openDesk(page, facility);
  await scan(page, 'https://example.com/menu', 'Invalid', 'not a pass');
  await scan(page, 'x'.repeat(32), 'Invalid', 'not active');
  await expectSoundScreen(page);
  await cutOffServer(page);
  await scan(page, 'y'.repeat(32), 'Invalid', 'Not on this phone’s list');
  await expectPending(page, 0);
  expect(await serverLog(facility)).toEqual([]);
});

test('a scan that cannot be stored is not called checked in', async ({ page, facility }) => {
  const [kai] = await passesFor(facility, 'Kai');
  await openDesk(page, facility);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('scan/')) throw new Error('full');
      setItem.call(this, key, value);
    };
  });
  await scan(page, kai, 'Not saved', 'Kai');
  await expectPending(page, 0);
});

test('with no list yet, the screen says so', async ({ page, facility }) => {
  const [kai] = await passesFor(facility, 'Kai');
  await signInAs(page, await facility.staff());
  await untilSaved(page);
  await cutOffServer(page);
  await page.goto('/app/staff/check-in');
  await expect(shown(page, 'No pass list on this phone yet')).toBeVisible();
  await scan(page, kai, 'Not checked');
});

test('the list goes with the staff role', async ({ page, facility }) => {
  const owner = await facility.member({ roles: ['staff'] });
  await openDesk(page, facility);
  expect(await storedPassList(page)).not.toEqual([]);
  await owner.call('setRoles', { id: (await facility.staff()).id, roles: [] });
  await expect(shown(page, 'For staff only')).toBeVisible();
  await expect.poll(() => storedPassList(page)).toEqual([]);
});

test('a denied camera is explained', async ({ page, context, facility }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openDesk(page, facility);
  await button(page, 'Scan pass QR').click();
  await expect(shown(page, 'Check-in needs the camera')).toBeVisible();
  await expectSoundScreen(page);
});
