import type { Insertable } from 'kysely';
import { prepared, preparedOne } from './queries';
import type { Db, Tables } from './tables';

export const findInvite = preparedOne((db, { codeHash }: { codeHash: string }) =>
  db.selectFrom('invites').selectAll().where('codeHash', '=', codeHash),
);

export const invitedOnTeam = prepared((db, { teamId, now }: { teamId: string; now: number }) =>
  db
    .selectFrom('teamPlayers')
    .innerJoin('invites', 'invites.playerId', 'teamPlayers.playerId')
    .select('invites.playerId as id')
    .where('teamId', '=', teamId)
    .where('used', '=', 0)
    .where('expiresAt', '>', now),
);

export async function deleteOpenInvite(db: Db, playerId: string): Promise<void> {
  await db.deleteFrom('invites').where('playerId', '=', playerId).where('used', '=', 0).execute();
}

export async function insertInvite(db: Db, invite: Insertable<Tables['invites']>): Promise<void> {
  await db.insertInto('invites').values(invite).execute();
}

export async function markInviteUsed(db: Db, codeHash: string): Promise<void> {
  await db.updateTable('invites').set({ used: 1 }).where('codeHash', '=', codeHash).execute();
}
