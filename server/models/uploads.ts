import type { Db, Tables } from './tables';

export async function insertUpload(db: Db, upload: Tables['uploads']): Promise<void> {
  await db.insertInto('uploads').values(upload).execute();
}

/** Forgets the older uploads that no tournament or reel names, and gives their URLs. */
export async function deleteUnusedUploads(db: Db, before: number): Promise<string[]> {
  const flyers = db.selectFrom('tournaments').select('flyerUrl').where('flyerUrl', 'is not', null);
  const rows = await db
    .deleteFrom('uploads')
    .where('uploadedAt', '<', before)
    .where('url', 'not in', flyers)
    .where('url', 'not in', db.selectFrom('reels').select('mediaUrl'))
    .returning('url')
    .execute();
  return rows.map(({ url }) => url);
}
