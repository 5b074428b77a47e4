import { MINUTE } from '../../domain/rules/facilityTime';
import { expect, expectSoundScreen, test } from '../browser/support';
import { openDesk, scan, serverLog, WITH_CAMERA } from '../browser/support/desk';
import { passesFor, scanOf, syncScansOf } from '../support/passes';

test.use(WITH_CAMERA);

test('5. A pass that was checked in 10 minutes ago is already in', async ({ page, facility }) => {
  const [kai] = await passesFor(facility, 'Kai Begay');
  await syncScansOf(facility, scanOf(kai, Date.now() - 10 * MINUTE));
  await openDesk(page, facility);

  await scan(page, kai, 'Already in', 'Kai Begay');
  await expectSoundScreen(page);
  expect(await serverLog(facility)).toEqual(['Kai Begay: synced']);
});
