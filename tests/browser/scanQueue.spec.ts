import { HOUR } from '../../domain/rules/facilityTime';
import { passesFor, passOf, scanOf, syncScansOf } from '../support/passes';
import { button, expect, field, shown, signInByForm, test } from './support';
import {
  cutOffServer,
  expectPending,
  logged,
  openDesk,
  scan,
  serverLog,
  storedPassList,
  WITH_CAMERA,
} from './support/desk';

test.use(WITH_CAMERA);

test('the list and the queue survive restarts in airplane mode', async ({ page, facility }) => {
  const [kai, eli, ana] = await passesFor(facility, 'Kai', 'Eli', 'Ana');
  await openDesk(page, facility);
  const reconnect = await cutOffServer(page);
  await page.reload();
  await scan(page, kai, 'Checked in', 'Kai');
  await scan(page, eli, 'Checked in', 'Eli');
  await page.reload();
  await scan(page, ana, 'Checked in', 'Ana');
  await scan(page, kai, 'Already in', 'Kai');
  await expectPending(page, 3);

  await reconnect();
  await expectPending(page, 0);
  expect(await serverLog(facility)).toEqual(['Kai: synced', 'Eli: synced', 'Ana: synced']);
  expect(
    await page.evaluate(() =>
      JSON.stringify(Object.entries(localStorage).filter(([key]) => /^(scan|passList)\//.test(key))),
    ),
  ).not.toContain(kai);
});

test('a scan whose reply was lost is sent again and recorded once', async ({ page, facility }) => {
  const [kai] = await passesFor(facility, 'Kai');
  await openDesk(page, facility);
  let calls = 0;
  await page.route('**/checkins/sync', async (route) => {
    const response = await route.fetch();
    calls += 1;
    await (calls === 1 ? route.abort() : route.fulfill({ response }));
  });
  await scan(page, kai, 'Checked in');
  await expect.poll(() => calls).toBeGreaterThan(1);
  await expectPending(page, 0);
  await expect(logged(page, 'Synced')).toHaveCount(1);
  expect(await serverLog(facility)).toEqual(['Kai: synced']);
});

for (const ending of ['a 401', 'signing out']) {
  test(`the queue outlives ${ending}, and the list does not`, async ({ page, facility }) => {
    const [kai] = await passesFor(facility, 'Kai');
    const colleague = await facility.member({ roles: ['staff'] });
    await openDesk(page, facility);
    const reconnect = await cutOffServer(page);
    await scan(page, kai, 'Checked in');

    if (ending === 'a 401') {
      await (await facility.staff()).call('signOut');
      await reconnect();
      await field(page, 'Email').fill(colleague.email);
      expect(await storedPassList(page)).toEqual([]);
      await field(page, 'Password').fill(colleague.password);
      await button(page, 'Sign in').click();
    } else {
      await page.goto('/app/account');
      await button(page, 'Sign out').click();
      await expect.poll(() => storedPassList(page)).toEqual([]);
      await reconnect();
      await signInByForm(page, colleague);
    }
    await expect
      .poll(async () => (await colleague.call('listCheckIns')).items)
      .toMatchObject([{ name: 'Kai', syncState: 'synced', duplicate: false }]);
  });
}

test('a late sync shows what other phones and a reissue did meanwhile', async ({ page, facility }) => {
  const [kai, eli] = await passesFor(facility, 'Kai', 'Eli');
  const sam = await facility.member({ name: 'Sam' });
  const oldPass = await passOf(sam);
  await openDesk(page, facility);
  const reconnect = await cutOffServer(page);
  for (const pass of [oldPass, kai, eli]) await scan(page, pass, 'Checked in');
  await (await facility.staff()).call('reissuePass', { id: sam.id });
  await syncScansOf(facility, scanOf(kai, Date.now()));

  await reconnect();
  await expectPending(page, 0);
  expect(await serverLog(facility)).toEqual([
    'Kai: synced',
    'Sam: rejected',
    'Kai: duplicate',
    'Eli: synced',
  ]);
  await expect(logged(page, 'Rejected')).toHaveCount(1);
  await expect(logged(page, 'Duplicate')).toHaveCount(1);
  await scan(page, oldPass, 'Invalid');
});

test('offline, the list shows its age and the four hours run out', async ({ page, facility }) => {
  const [kai] = await passesFor(facility, 'Kai');
  await openDesk(page, facility);
  await scan(page, kai, 'Checked in');
  await expect(logged(page, 'Synced')).toBeVisible();
  await cutOffServer(page);
  for (const [hours, words] of [
    [3.5, 'Already in'],
    [4.5, 'Checked in'],
  ] as const) {
    await page.clock.setSystemTime(Date.now() + hours * HOUR);
    await page.reload();
    await expect(shown(page, `updated ${Math.floor(hours)}h ago`)).toBeVisible();
    await scan(page, kai, words);
  }
});
