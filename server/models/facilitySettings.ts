import { preparedOne } from './queries';
import type { Db } from './tables';

export const findFacilitySetting = preparedOne((db, { name }: { name: string }) =>
  db.selectFrom('facilitySettings').select('value').where('name', '=', name),
);

export async function saveFacilitySetting(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('facilitySettings')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
