import { expect, expectSoundScreen, shown, test } from '../browser/support';
import { expectPending, logged, openDesk, scan, serverLog, WITH_CAMERA } from '../browser/support/desk';
import { passesFor } from '../support/passes';

test.use(WITH_CAMERA);

test('4. Three passes scanned offline check in, and sync on reconnecting', async ({
  page,
  context,
  facility,
}) => {
  const names = ['Kai Begay', 'Eli Ruiz', 'J’Marcus O’Neal-Peña'];
  const passes = await passesFor(facility, ...names);
  await openDesk(page, facility);
  await context.setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();

  for (const [index, pass] of passes.entries()) await scan(page, pass, 'Checked in', names[index]);
  await expectPending(page, 3);
  await expectSoundScreen(page);
  expect(await serverLog(facility)).toEqual([]);

  await context.setOffline(false);
  await expectPending(page, 0);
  await expect(logged(page, 'Synced')).toHaveCount(3);
  expect(await serverLog(facility)).toEqual(names.map((name) => `${name}: synced`));
});
