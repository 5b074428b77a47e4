import { sql } from 'kysely';
import { facilityForEachTest } from '../../tests/support/facility';
import { WriteFailure } from './writer';

const facility = facilityForEachTest();
const insert = (db, name) => db.insertInto('facilitySettings').values({ name, value: 'test' }).execute();
const saved = async () => {
  const rows = await facility.services.db
    .selectFrom('facilitySettings')
    .selectAll()
    .orderBy('name')
    .execute();
  return rows.filter(({ value }) => value === 'test').map(({ name }) => name);
};

test('a failing job is undone, and its neighbours in the same commit stay whole', async () => {
  const handles = new Set();
  const job = (name, then?) =>
    facility.services.writer(async (db) => {
      handles.add(db);
      await insert(db, name);
      await then?.(db);
    });
  const outcomes = await Promise.allSettled([
    job('a'),
    job('b', () => Promise.reject(new Error('a broken rule'))),
    job('c'),
    job('d', (db) => insert(db, 'a')),
    job('e'),
  ]);
  expect(handles.size).toBe(1);
  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([true, false, true, false, true]);
  expect(await saved()).toEqual(['a', 'c', 'e']);
});

test('when the database drops the transaction, no job in it is told that it was saved', async () => {
  const { writer } = facility.services;
  const outcomes = await Promise.allSettled([
    writer((db) => insert(db, 'a')),
    writer((db) => sql`rollback`.execute(db)),
    writer((db) => insert(db, 'b')),
  ]);
  expect(outcomes).toEqual(Array(3).fill({ status: 'rejected', reason: expect.any(WriteFailure) }));
  await writer((db) => insert(db, 'c'));
  expect(await saved()).toEqual(['c']);
});
