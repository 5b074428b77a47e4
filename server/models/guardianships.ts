import { prepared, preparedForIds } from './queries';
import type { Db, Tables } from './tables';
import { PERSON_COLUMNS } from './users';

export const childrenOf = prepared((db, { guardianId }: { guardianId: string }) =>
  db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'childId')
    .select(PERSON_COLUMNS)
    .where('guardianId', '=', guardianId)
    .orderBy('childId'),
);

export const guardiansOf = prepared((db, { childId }: { childId: string }) =>
  db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianId')
    .select(['users.id', 'users.name'])
    .where('childId', '=', childId)
    .orderBy('guardianId'),
);

export async function guardianIdsOf(db: Db, childId: string): Promise<string[]> {
  return (await guardiansOf(db, { childId })).map(({ id }) => id);
}

export const guardianshipsOf = preparedForIds((db, guardianIds) =>
  db.selectFrom('guardianships').selectAll().where('guardianId', 'in', guardianIds),
);

export async function insertGuardianship(db: Db, link: Tables['guardianships']): Promise<void> {
  await db.insertInto('guardianships').values(link).execute();
}

export async function deleteGuardianship(
  db: Db,
  { childId, guardianId }: Tables['guardianships'],
): Promise<void> {
  await db
    .deleteFrom('guardianships')
    .where('childId', '=', childId)
    .where('guardianId', '=', guardianId)
    .execute();
}
