import { mkdirSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { DAY, HOUR, MINUTE } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';
import { runHealthChecks } from './healthChecks';

const facility = facilityForEachTest();
const log = async (status?) => (await (await facility.staff()).call('listHealthChecks', { status })).items;
const alerts = async () => (await (await facility.staff()).call('listNotifications')).items;
const breakMedia = () => rmSync(facility.services.media.folder, { recursive: true });
const mendMedia = () => mkdirSync(facility.services.media.folder);

function runAfter(wait) {
  facility.clock.advance(wait);
  return runHealthChecks(facility.services);
}

beforeEach(() => facility.staff());
afterEach(() => jest.restoreAllMocks());

test('every run is logged, and kept for a week', async () => {
  const start = facility.clock.now();
  const databaseRuns = async () =>
    (await log()).filter(({ name }) => name === 'Database').map(({ at }) => at - start);
  expect((await log('ok')).map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Database', 'Media folder', 'Free disk']),
  );
  await runAfter(MINUTE);
  expect(await databaseRuns()).toEqual([MINUTE, 0]);
  await runAfter(7 * DAY);
  expect(await databaseRuns()).toEqual([7 * DAY + MINUTE, MINUTE]);
});

test('a lasting failure is logged every run, and told once a day', async () => {
  breakMedia();
  for (const wait of [MINUTE, MINUTE, 2 * HOUR]) await runAfter(wait);
  expect(await log('fail')).toHaveLength(3);
  expect(await alerts()).toMatchObject([
    {
      type: 'health_fail',
      title: 'Health check failed: Media folder',
      body: 'Flyers and reels cannot be saved (ENOENT).',
    },
  ]);
  await runAfter(DAY);
  expect((await alerts()).filter(({ title }) => title.includes('Media'))).toHaveLength(2);
});

test('a check that flaps is told once an hour', async () => {
  for (let round = 0; round < 7; round += 1) {
    breakMedia();
    await runAfter(5 * MINUTE);
    mendMedia();
    await runAfter(5 * MINUTE);
  }
  expect(await alerts()).toHaveLength(2);
});

test('a nearly full disk fails', async () => {
  jest.spyOn(fs, 'statfs').mockResolvedValue({ bsize: 4096, bavail: 100_000 });
  await runAfter(MINUTE);
  expect(await log('fail')).toMatchObject([
    { name: 'Free disk', detail: expect.stringContaining('Only 0.3 GB') },
  ]);
});

test('a database outage is logged and told once the database is back', async () => {
  jest.spyOn(facility.services, 'writer').mockRejectedValueOnce(new Error('down'));
  await expect(runAfter(MINUTE)).rejects.toThrow('down');
  const at = facility.clock.now();
  await runAfter(MINUTE);
  await runAfter(MINUTE);
  expect(await log('fail')).toMatchObject([{ name: 'Database', at }]);
  expect(await alerts()).toMatchObject([{ title: 'Health check failed: Database' }]);
});
