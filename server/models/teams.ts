import type { Team } from '../../domain/contract/teams';
import { PAGE_QUERY_LIMIT, prepared, preparedForIds, preparedOne } from './queries';
import type { Db, Tables } from './tables';

export type TeamRow = Omit<Team, 'playerIds'>;
type Membership = Tables['teamPlayers'];

const teams = (db: Db) =>
  db.selectFrom('teams').select(['id', 'name', 'coachId', 'createdAt']).where('deleted', '=', 0);

export const findTeam = preparedOne((db, { id }: { id: string }) => teams(db).where('id', '=', id));

export const teamsOwnedBy = prepared((db, { coachId }: { coachId: string }) =>
  teams(db).where('coachId', '=', coachId),
);

export const pageOfTeams = prepared((db, { coachId, cursor }: { coachId: string; cursor: string }) =>
  teams(db)
    .where('coachId', '=', coachId)
    .where('id', '<', cursor)
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT),
);

export const insertTeam = prepared((db, { id, name, coachId, createdAt }: TeamRow) =>
  db.insertInto('teams').values({ id, name, coachId, createdAt }),
);

export async function saveTeamName(db: Db, id: string, name: string): Promise<void> {
  await db.updateTable('teams').set({ name }).where('id', '=', id).execute();
}

/** The row stays, for the past entries and games that name it. */
export async function retireTeam(db: Db, id: string): Promise<void> {
  await db.deleteFrom('teamPlayers').where('teamId', '=', id).execute();
  await db.deleteFrom('teamsLeft').where('teamId', '=', id).execute();
  await db.updateTable('teams').set({ deleted: 1 }).where('id', '=', id).execute();
}

export const playersOfTeams = preparedForIds((db, teamIds) =>
  db
    .selectFrom('teamPlayers')
    .selectAll()
    .where('teamId', 'in', teamIds)
    .orderBy('teamId')
    .orderBy('playerId'),
);

type MembershipTable = 'teamPlayers' | 'teamsLeft';

export async function insertMembership(
  db: Db,
  table: MembershipTable,
  membership: Membership,
): Promise<void> {
  await db
    .insertInto(table)
    .values(membership)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteMembership(
  db: Db,
  table: MembershipTable,
  { teamId, playerId }: Membership,
): Promise<void> {
  await db.deleteFrom(table).where('teamId', '=', teamId).where('playerId', '=', playerId).execute();
}

/** The teams that a player is on, with those that only still have them on an unfinished entry. */
export const teamsOfPlayer = prepared((db, { playerId, today }: { playerId: string; today: string }) =>
  db
    .selectFrom('teams')
    .innerJoin('users', 'users.id', 'coachId')
    .select(['teams.id', 'teams.name', 'coachId', 'users.name as ownerName'])
    .where(
      'teams.id',
      'in',
      db
        .selectFrom('teamPlayers')
        .select('teamId')
        .where('playerId', '=', playerId)
        .union(
          db
            .selectFrom('entryPlayers')
            .innerJoin('registrations', 'registrations.id', 'registrationId')
            .innerJoin('divisions', 'divisions.id', 'registrations.divisionId')
            .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
            .select('teamId')
            .where('playerId', '=', playerId)
            .where('status', '<>', 'cancelled')
            .where('endDate', '>=', today),
        ),
    ),
);

export const teamsLeftBy = prepared((db, { playerId }: { playerId: string }) =>
  db
    .selectFrom('teamsLeft')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['teams.id', 'teams.name'])
    .where('playerId', '=', playerId),
);
