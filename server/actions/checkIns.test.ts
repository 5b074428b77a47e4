import { HOUR, MINUTE } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';
import { passesFor, passOf, scanOf, syncScansOf } from '../../tests/support/passes';
import { hashPass } from '../adapters/secrets';

const facility = facilityForEachTest();
const sync = (...scans) => syncScansOf(facility, ...scans);
const log = async () => (await (await facility.staff()).call('listCheckIns')).items;
const duplicates = (results) => results.map(({ duplicate }) => duplicate);

let kai, now;
beforeEach(async () => {
  [kai] = await passesFor(facility, 'Kai Begay');
  now = facility.clock.now();
});

test('a duplicate does not restart the four hours, in one call or in several', async () => {
  const [eli] = await passesFor(facility, 'Eli Ruiz');
  const gaps = [0, 10 * MINUTE, 4 * HOUR - 1, 4 * HOUR, 5 * HOUR];
  const together = await sync(...gaps.map((gap) => scanOf(kai, now - 6 * HOUR + gap)));
  const apart = [];
  for (const gap of gaps) apart.push(...(await sync(scanOf(eli, now - 6 * HOUR + gap))));
  expect(duplicates(together)).toEqual([false, true, true, false, true]);
  expect(duplicates(apart)).toEqual(duplicates(together));
});

test('of two phones out of order, the one that syncs second has the duplicate', async () => {
  await sync(scanOf(kai, now, 'online-phone'));
  expect(
    await sync(scanOf(kai, now - HOUR, 'late-phone'), scanOf(kai, now - 5 * HOUR, 'late-phone')),
  ).toMatchObject([
    { syncState: 'synced', duplicate: true, checkedInAt: now },
    { syncState: 'synced', duplicate: false },
  ]);
});

test('of twenty phones syncing at once, one checks the pass in', async () => {
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, phone) => sync(scanOf(kai, now - phone, `phone-${phone}`))),
  );
  expect(duplicates(answers.flat()).filter((duplicate) => !duplicate)).toHaveLength(1);
});

test('a resent scan gets its first answer, even after the pass was reissued', async () => {
  const member = await facility.member();
  const scan = scanOf(await passOf(member), now);
  const first = await sync(scan, scan);
  await (await facility.staff()).call('reissuePass', { id: member.id });
  const answer = { id: scan.id, syncState: 'synced', duplicate: false, checkedInAt: now };
  expect([...first, ...(await sync(scan))]).toEqual([answer, answer, answer]);
  expect(await log()).toEqual([{ ...scan, ...answer, name: member.name }]);
});

test('rejected and damaged scans hold up nothing, and alert staff once', async () => {
  const [member, staff] = [await facility.member({ name: 'Sam Ortiz' }), await facility.staff()];
  const old = await passOf(member);
  await staff.call('reissuePass', { id: member.id });
  const scans = [
    scanOf(old, now),
    scanOf('not a pass', now),
    scanOf('nul\0', now),
    scanOf('x'.repeat(5000), now),
    { ...scanOf(kai, now), scannedAt: 'noon' },
    { id: 'bare' },
    scanOf(kai, now),
  ];
  const results = await sync(...scans);
  expect(results.map(({ id }) => id)).toEqual(scans.map(({ id }) => id));
  expect(results.map(({ syncState }) => syncState)).toEqual([...Array(6).fill('rejected'), 'synced']);
  expect(await sync(...scans)).toEqual(results);
  expect((await log()).at(-1)).toMatchObject({ name: 'Sam Ortiz', syncState: 'rejected' });
  expect((await staff.call('listNotifications')).items).toMatchObject([
    {
      type: 'checkin_sync_error',
      title: '6 scans rejected at sync',
      body: expect.stringContaining('Sam Ortiz'),
    },
  ]);
});

test('a call takes from none to 500 scans', async () => {
  const scans = Array.from({ length: 501 }, (_, index) => scanOf(kai, now - index));
  expect(await sync()).toEqual([]);
  const refusal = await (await facility.staff()).refused('syncCheckIns', { checkIns: scans });
  expect(refusal.message).toContain('500');
  expect(await log()).toEqual([]);
  expect(await sync(...scans.slice(1))).toHaveLength(500);
});

test('the pass list carries a check-in for four hours', async () => {
  const listed = async () =>
    (await (await facility.staff()).call('listActivePasses', { hash: hashPass(kai) })).items;
  await sync(scanOf(kai, now - HOUR), scanOf(kai, now));
  expect(await listed()).toMatchObject([{ name: 'Kai Begay', checkedInAt: now - HOUR }]);
  facility.clock.advance(3 * HOUR);
  expect(await listed()).toMatchObject([{ checkedInAt: null }]);
});

test('a scan under the id of another pass’s scan is not called synced', async () => {
  const [eli] = await passesFor(facility, 'Eli Ruiz');
  const first = scanOf(kai, now);
  await sync(first);
  expect(await sync({ ...first, passToken: eli }, first)).toMatchObject([
    { syncState: 'rejected' },
    { syncState: 'synced' },
  ]);
});
