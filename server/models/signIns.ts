import { preparedOne } from './queries';
import type { Db, Tables } from './tables';
import { PERSON_COLUMNS } from './users';

export const findSignIn = preparedOne((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(PERSON_COLUMNS)
    .select('signIns.lastUsedAt')
    .where('tokenHash', '=', tokenHash),
);

export async function insertSignIn(db: Db, signIn: Tables['signIns']): Promise<void> {
  await db.insertInto('signIns').values(signIn).execute();
}

export async function touchSignIn(db: Db, tokenHash: string, lastUsedAt: number): Promise<void> {
  await db.updateTable('signIns').set({ lastUsedAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSignIn(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('signIns').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSignInsOf(db: Db, userId: string, keptTokenHash = ''): Promise<void> {
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', keptTokenHash)
    .execute();
}

export async function deleteSignInsUnusedSince(db: Db, instant: number): Promise<void> {
  await db.deleteFrom('signIns').where('lastUsedAt', '<', instant).execute();
}

export async function saveResetCode(db: Db, code: Tables['resetCodes']): Promise<void> {
  await db
    .insertInto('resetCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(code))
    .execute();
}

/** Whether the code was right and in time. A right one is used up. */
export async function takeResetCode(db: Db, userId: string, codeHash: string, now: number): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('resetCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
