import type { InferResult } from 'kysely';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { Db, Tables } from './tables';

// An event that has gone back to being a draft is not named.
const reels = (db: Db) =>
  db
    .selectFrom('reels')
    .leftJoin('tournaments', (join) => join.onRef('tournaments.id', '=', 'eventId').on('published', '=', 1))
    .select(['reels.id', 'reels.title', 'mediaUrl', 'postedAt'])
    .select(['tournaments.id as eventId', 'tournaments.title as eventTitle']);

export type ReelRow = InferResult<ReturnType<typeof reels>>[number];

export const findReel = preparedOne((db, { id }: { id: string }) => reels(db).where('reels.id', '=', id));

export const reelOfVideo = preparedOne((db, { mediaUrl }: { mediaUrl: string }) =>
  reels(db).where('mediaUrl', '=', mediaUrl),
);

export const newestReels = prepared((db, { cursor }: { cursor: string }) =>
  reels(db).where('reels.id', '<', cursor).orderBy('reels.id', 'desc').limit(PAGE_QUERY_LIMIT),
);

export async function saveReel(db: Db, reel: Tables['reels']): Promise<void> {
  await db
    .insertInto('reels')
    .values(reel)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(reel))
    .execute();
}

export async function deleteReelRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom('reels').where('id', '=', id).execute();
}
