import Sqlite from 'better-sqlite3';
import { existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '../../domain/rules/facilityTime';
import { facilityForEachTest } from '../../tests/support/facility';
import { backupName, listBackups, takeBackup } from '../adapters/backups';

const facility = facilityForEachTest({ onDisk: true });
const dataDir = () => facility.services.settings.dataDir;
const daily = async () => (await listBackups(dataDir())).filter(({ kind }) => kind === 'daily');

async function runAfter(wait) {
  facility.clock.advance(wait);
  await facility.runScheduler();
}

async function backupCheck() {
  return (await (await facility.staff()).call('listHealthChecks')).items.find(
    ({ name }) => name === 'Backup',
  );
}

afterEach(() => jest.restoreAllMocks());

test('one backup is taken each Phoenix day, and the last 14 are kept, with the ones asked for', async () => {
  const manual = await takeBackup(dataDir(), 'manual', facility.clock.now());
  const abandoned = join(dataDir(), 'backups', backupName('partial', facility.clock.now()));
  mkdirSync(abandoned);
  await runAfter(11 * HOUR);
  expect(await daily()).toHaveLength(1);
  await runAfter(HOUR);
  expect(await daily()).toHaveLength(2);
  for (let day = 0; day < 14; day += 1) await runAfter(DAY);
  const ages = (await daily()).map(({ at }) => (facility.clock.now() - at) / DAY);
  expect(ages).toEqual([...Array(14).keys()]);
  expect([existsSync(manual), existsSync(abandoned)]).toEqual([true, false]);
});

test('a backup shares media with the live folder, and ends although writes never pause', async () => {
  const staff = await facility.staff();
  for (let count = 0; count < 40; count += 1)
    await staff.call('publishWaiver', { text: `${count}`.padEnd(50_000, '.') });
  const video = join(facility.services.media.folder, 'reel.mp4');
  writeFileSync(video, 'video');

  let backup: string | undefined;
  let writes = 0;
  void takeBackup(dataDir(), 'manual', facility.clock.now()).then((folder) => (backup = folder));
  for (; !backup; writes += 1) {
    await facility.services.writer((db) => db.updateTable('users').set({ createdAt: writes }).execute());
  }
  expect(writes).toBeGreaterThan(3);
  expect(readdirSync(backup)).toEqual(['media', 'tipoff.sqlite']);
  expect(statSync(join(backup, 'media/reel.mp4')).ino).toBe(statSync(video).ino);
  const copy = new Sqlite(join(backup, 'tipoff.sqlite'));
  expect(copy.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(copy.prepare('select count(*) from "waiverVersions"').pluck().get()).toBe(40);
  copy.close();
});

test('the health check fails while backups cannot be taken, and no old one is pruned', async () => {
  expect(await backupCheck()).toMatchObject({ status: 'ok' });
  jest.spyOn(facility.services.log, 'error').mockReturnValue();
  const fullDisk = jest.spyOn(fs, 'statfs').mockResolvedValue({ bsize: 4096, bavail: 1 });
  await runAfter(27 * HOUR);
  expect(await backupCheck()).toMatchObject({ status: 'fail', detail: expect.stringContaining('27h old') });
  expect(await daily()).toHaveLength(1);
  fullDisk.mockRestore();
  await runAfter(HOUR);
  expect(await backupCheck()).toMatchObject({ status: 'ok' });
});
