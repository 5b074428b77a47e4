import { prepared } from './queries';
import type { Db, Tables } from './tables';

/** A desk phone needs the whole list, so its pages are long. */
export const PASS_PAGE_SIZE = 1000;

export const insertPass = prepared((db, { id, userId, token, hash }: Omit<Tables['passes'], 'active'>) =>
  db.insertInto('passes').values({ id, userId, token, hash, active: 1 }),
);

export const deactivatePassesOf = prepared((db, { userId }: { userId: string }) =>
  db.updateTable('passes').set({ active: 0 }).where('userId', '=', userId),
);

const held = (db: Db) => db.selectFrom('passes').innerJoin('users', 'users.id', 'passes.userId');

export const passesOfFamily = prepared((db, { userId }: { userId: string }) =>
  held(db)
    .select(['passes.id', 'userId', 'token', 'name'])
    .where('active', '=', 1)
    .where(
      'userId',
      'in',
      db
        .selectFrom('users')
        .select('id')
        .where('id', '=', userId)
        .unionAll(db.selectFrom('guardianships').select('childId as id').where('guardianId', '=', userId)),
    )
    .orderBy((eb) => eb('userId', '=', userId), 'desc')
    .orderBy('userId'),
);

/** The check-ins that can make a scan a duplicate lie between these. */
interface Window {
  after: number;
  before: number;
}

const listed = (db: Db, { after, before }: Window) =>
  held(db)
    .select(['hash', 'name'])
    .select((eb) =>
      eb
        .selectFrom('checkIns')
        .select(({ fn }) => fn.max('checkedInAt').as('at'))
        .whereRef('passId', '=', 'passes.id')
        .where('checkedInAt', '>', after)
        .where('checkedInAt', '<', before)
        .as('checkedInAt'),
    )
    .where('active', '=', 1);

export const activePassesAfter = prepared((db, values: Window & { cursor: string }) =>
  listed(db, values)
    .where('hash', '>', values.cursor)
    .orderBy('hash')
    .limit(PASS_PAGE_SIZE + 1),
);

export const activePassByHash = prepared((db, values: Window & { hash: string }) =>
  listed(db, values).where('hash', '=', values.hash),
);

export type HeldPass = Pick<Tables['passes'], 'id' | 'token' | 'active'> & { name: string | null };

export function passesByHash(db: Db, hashes: string[]): Promise<HeldPass[]> {
  return held(db).select(['passes.id', 'token', 'active', 'name']).where('hash', 'in', hashes).execute();
}
