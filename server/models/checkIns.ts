import type { CheckInRow } from './deskTables';
import { PAGE_QUERY_LIMIT, prepared } from './queries';
import type { Db } from './tables';

export function checkInsByScanId(db: Db, scanIds: string[]): Promise<CheckInRow[]> {
  return db.selectFrom('checkIns').selectAll().where('scanId', 'in', scanIds).execute();
}

/** The check-ins of these passes that began a visit between two instants. */
export async function visitsBetween(
  db: Db,
  passIds: string[],
  after: number,
  before: number,
): Promise<Pick<CheckInRow, 'passToken' | 'scannedAt'>[]> {
  if (passIds.length === 0) return [];
  return db
    .selectFrom('checkIns')
    .select(['passToken', 'scannedAt'])
    .where('passId', 'in', passIds)
    .where('checkedInAt', '>', after)
    .where('checkedInAt', '<', before)
    .where('duplicate', '=', 0)
    .execute();
}

export async function insertCheckIns(db: Db, rows: CheckInRow[]): Promise<void> {
  await db.insertInto('checkIns').values(rows).execute();
}

export const checkInLog = prepared((db, { cursor }: { cursor: string }) =>
  db
    .selectFrom('checkIns')
    .leftJoin('passes', 'passes.id', 'passId')
    .leftJoin('users', 'users.id', 'passes.userId')
    .selectAll('checkIns')
    .select('users.name')
    .where('checkIns.id', '<', cursor)
    .orderBy('checkIns.id', 'desc')
    .limit(PAGE_QUERY_LIMIT),
);
