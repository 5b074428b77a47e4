import type { Kysely } from 'kysely';
import { addIndex, flag, idIn, key, partOf, required, textType } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('games')
    .addColumn('id', text, key)
    .addColumn('divisionId', text, partOf('divisions'))
    .addColumn('court', text, required)
    .addColumn('homeTeamId', text, idIn('teams'))
    .addColumn('awayTeamId', text, idIn('teams'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('day', text, required)
    .addColumn('timesPosted', 'integer', flag)
    .execute();
  await addIndex(db, 'games', 'day');
  await addIndex(db, 'games', 'divisionId', 'startAt', 'id');
  await addIndex(db, 'games', 'homeTeamId', 'divisionId', 'day');
  await addIndex(db, 'games', 'awayTeamId', 'divisionId', 'day');
  await db.schema
    .createTable('uploads')
    .addColumn('url', text, key)
    .addColumn('uploadedAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('reels')
    .addColumn('id', text, key)
    .addColumn('title', text, required)
    .addColumn('mediaUrl', text, (column) => column.notNull().unique())
    .addColumn('eventId', text, (column) => column.references('tournaments.id').onDelete('set null'))
    .addColumn('postedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'reels', 'eventId');
}
