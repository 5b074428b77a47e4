import { sql } from 'kysely';
import type { Day } from '../../domain/rules/calendar';
import { prepared, preparedOne } from './queries';
import type { Bit, Db } from './tables';

/** A person as one member (the viewer) relates to them, with what the entry rules need to know. */
export interface PlayerRow {
  id: string;
  name: string | null;
  dob: Day | null;
  createdById: string | null;
  hasLogin: Bit;
  /** Null with no guardian, 1 when the viewer is one, and otherwise 0. */
  viewerIsGuardian: Bit | null;
  /** Signatures of the current version. */
  ownWaiverId: string | null;
  guardianWaiverId: string | null;
}

const currentWaiverId = (signer: '=' | '<>') => sql<string | null>`(
  select id from waivers where "signedForId" = users.id and "userId" ${sql.raw(signer)} users.id
  and version = (select max(version) from "waiverVersions") and revoked = 0 limit 1)`;

const players = (db: Db, viewerId: string) =>
  db
    .selectFrom('users')
    .select(['users.id', 'users.name', 'users.dob', 'users.createdById'])
    .select([
      sql<Bit>`case when users.email is null then 0 else 1 end`.as('hasLogin'),
      sql<Bit | null>`(select max(case when "guardianId" = ${viewerId} then 1 else 0 end)
        from guardianships where "childId" = users.id)`.as('viewerIsGuardian'),
      currentWaiverId('=').as('ownWaiverId'),
      currentWaiverId('<>').as('guardianWaiverId'),
    ]);

const rivalEntry = (teamId: string, divisionId: string) =>
  sql<string | null>`(
    select rival.id from "entryPlayers" entered join registrations rival on rival.id = entered."registrationId"
    where entered."playerId" = users.id and entered."divisionId" = ${divisionId}
    and rival."teamId" <> ${teamId} and rival.status <> 'cancelled' limit 1)`.as('rivalEntryId');

export type RosterRow = PlayerRow & { rivalEntryId: string | null };

interface Viewed {
  viewerId: string;
}

interface InDivision extends Viewed {
  teamId: string;
  divisionId: string;
}

export const findPlayer = preparedOne((db, { id, viewerId }: Viewed & { id: string }) =>
  players(db, viewerId).where('users.id', '=', id).where('deleted', '=', 0),
);

export const childPlayers = prepared((db, { viewerId }: Viewed) =>
  players(db, viewerId)
    .innerJoin('guardianships as link', 'link.childId', 'users.id')
    .where('link.guardianId', '=', viewerId)
    .orderBy('link.childId'),
);

export const teamRoster = prepared((db, { viewerId, teamId, divisionId }: InDivision) =>
  players(db, viewerId)
    .innerJoin('teamPlayers', 'teamPlayers.playerId', 'users.id')
    .select(rivalEntry(teamId, divisionId))
    .where('teamPlayers.teamId', '=', teamId)
    .orderBy('teamPlayers.playerId'),
);

export const entryRoster = prepared((db, values: InDivision & { registrationId: string }) =>
  players(db, values.viewerId)
    .innerJoin('entryPlayers', 'entryPlayers.playerId', 'users.id')
    .select(rivalEntry(values.teamId, values.divisionId))
    .where('entryPlayers.registrationId', '=', values.registrationId)
    .orderBy('entryPlayers.playerId'),
);

/** Owners of the teams and entries that a player is on. */
export const ownersAround = prepared((db, { playerId }: { playerId: string }) =>
  db
    .selectFrom('teamPlayers')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select('coachId as id')
    .where('playerId', '=', playerId)
    .union(
      db
        .selectFrom('entryPlayers')
        .innerJoin('registrations', 'registrations.id', 'registrationId')
        .select('ownerId as id')
        .where('playerId', '=', playerId),
    ),
);

/** Players whom a member typed in, and whom no family has claimed and no other owner uses. */
export async function unclaimedPlayersOnlyOf(db: Db, memberId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('users')
    .select('id')
    .where('createdById', '=', memberId)
    .where('email', 'is', null)
    .where('deleted', '=', 0)
    .where(sql<boolean>`not exists (select 1 from guardianships where "childId" = users.id)`)
    .where(
      sql<boolean>`not exists (select 1 from "teamPlayers" join teams on teams.id = "teamId"
        where "playerId" = users.id and "coachId" <> ${memberId})`,
    )
    .execute();
}
