import { hashPass, newPassToken } from '../adapters/secrets';
import { deactivatePassesOf, insertPass } from '../models/passes';
import { newId } from '../models/queries';
import type { Transaction } from './context';

export async function issuePass({ db }: Transaction, userId: string): Promise<void> {
  const token = newPassToken();
  await insertPass(db, { id: newId(), userId, token, hash: hashPass(token) });
}

/** The row stays, so that the log can say whose pass a rejected scan was. */
export async function endPass(tx: Transaction, userId: string): Promise<void> {
  await deactivatePassesOf(tx.db, { userId });
  tx.changed('staff', 'passList');
}
