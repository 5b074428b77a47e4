import type { InferResult, Updateable } from 'kysely';
import type { CourtRequest } from '../../domain/contract/courtRequests';
import { LONGEST_SPAN, type Span } from '../../domain/rules/timeSpan';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { TimePlace } from './sortedPages';
import type { Db, Tables } from './tables';

const requests = (db: Db) =>
  db
    .selectFrom('courtRequests')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('courtRequests')
    .select('users.name as userName');

export type CourtRequestRow = InferResult<ReturnType<typeof requests>>[number];

export const findCourtRequest = preparedOne((db, { id }: { id: string }) =>
  requests(db).where('courtRequests.id', '=', id),
);

export const courtRequestsOf = prepared((db, { userId, cursor }: { userId: string; cursor: string }) =>
  requests(db)
    .where('userId', '=', userId)
    .where('courtRequests.id', '<', cursor)
    .orderBy('courtRequests.id', 'desc')
    .limit(PAGE_QUERY_LIMIT),
);

export const courtRequestsToCome = prepared(
  (db, { status, now, at, id }: TimePlace & { status: CourtRequest['status']; now: number }) =>
    requests(db)
      .where('status', '=', status)
      .where((eb) => eb(eb.refTuple('startAt', 'courtRequests.id'), '>', eb.tuple(at, id)))
      .where('endAt', '>', now)
      .orderBy('startAt')
      .orderBy('courtRequests.id')
      .limit(PAGE_QUERY_LIMIT),
);

export function approvedDuring(db: Db, { start, end }: Span): Promise<CourtRequestRow[]> {
  return requests(db)
    .where('status', '=', 'approved')
    .where('startAt', '>', start - LONGEST_SPAN)
    .where('startAt', '<', end)
    .where('endAt', '>', start)
    .execute();
}

export async function insertCourtRequest(db: Db, request: Tables['courtRequests']): Promise<void> {
  await db.insertInto('courtRequests').values(request).execute();
}

export async function updateCourtRequest(
  db: Db,
  id: string,
  changes: Updateable<Tables['courtRequests']>,
): Promise<void> {
  await db.updateTable('courtRequests').set(changes).where('id', '=', id).execute();
}

export async function deleteCourtRequest(db: Db, id: string): Promise<void> {
  await db.deleteFrom('courtRequests').where('id', '=', id).execute();
}
