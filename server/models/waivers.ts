import type { Waiver, WaiverVersion } from '../../domain/contract/waivers';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { Db } from './tables';

const WAIVER_COLUMNS = [
  'id',
  'userId',
  'signedForId',
  'signedForName',
  'waivers.version',
  'signedName',
  'signedAt',
] as const;

export const latestWaiverVersion = preparedOne((db) =>
  db.selectFrom('waiverVersions').select(['version', 'text']).orderBy('version', 'desc').limit(1),
);

export async function insertWaiverVersion(
  db: Db,
  version: WaiverVersion,
  publishedAt: number,
): Promise<void> {
  await db
    .insertInto('waiverVersions')
    .values({ ...version, publishedAt })
    .execute();
}

export async function insertWaiver(db: Db, waiver: Waiver): Promise<void> {
  await db.insertInto('waivers').values(waiver).execute();
}

export async function revokeWaivers(db: Db, signerId: string, signedForId: string): Promise<void> {
  await db
    .updateTable('waivers')
    .set({ revoked: 1 })
    .where('userId', '=', signerId)
    .where('signedForId', '=', signedForId)
    .execute();
}

export const findWaiver = preparedOne((db, { id }: { id: string }) =>
  db
    .selectFrom('waivers')
    .innerJoin('waiverVersions', 'waiverVersions.version', 'waivers.version')
    .select(WAIVER_COLUMNS)
    .select('text')
    .where('id', '=', id),
);

export const familyWaivers = prepared((db, { memberId, cursor }: { memberId: string; cursor: string }) => {
  const children = db.selectFrom('guardianships').select('childId').where('guardianId', '=', memberId);
  const ids = db.selectFrom('waivers').select('id');
  return db
    .selectFrom('waivers')
    .select(WAIVER_COLUMNS)
    .where(
      'id',
      'in',
      ids
        .where('userId', '=', memberId)
        .union(ids.where('signedForId', '=', memberId))
        .union(ids.where('signedForId', 'in', children)),
    )
    .where('id', '<', cursor)
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
});

export const latestVersionNumber = preparedOne((db) =>
  db.selectFrom('waiverVersions').select('version').orderBy('version', 'desc').limit(1),
);
