import type { InferResult, Updateable } from 'kysely';
import type { Day } from '../../domain/rules/calendar';
import { PAGE_QUERY_LIMIT, prepared, preparedForIds, preparedOne } from './queries';
import type { Db, Tables } from './tables';

const entries = (db: Db) =>
  db
    .selectFrom('registrations')
    .innerJoin('teams', 'teams.id', 'registrations.teamId')
    .innerJoin('divisions', 'divisions.id', 'registrations.divisionId')
    .innerJoin('tournaments', 'tournaments.id', 'divisions.tournamentId')
    .selectAll('registrations')
    .select(['teams.name as teamName', 'divisions.name as divisionName', 'gender', 'maxAge', 'cutoffDate'])
    .select(['tournamentId', 'title', 'startDate', 'endDate']);

/** An entry with its team, division and tournament. */
export type EntryRow = InferResult<ReturnType<typeof entries>>[number];

const liveEntries = (db: Db, today: Day) =>
  entries(db).where('status', '<>', 'cancelled').where('endDate', '>=', today);

const entryPage = (column: 'ownerId' | 'teamId' | 'divisionId') =>
  prepared((db, { id, cursor }: { id: string; cursor: string }) =>
    entries(db)
      .where(`registrations.${column}`, '=', id)
      .where('registrations.id', '<', cursor)
      .orderBy('registrations.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
  );

const liveEntriesBy = (column: 'ownerId' | 'teamId' | 'divisionId') =>
  prepared((db, { id, today }: { id: string; today: Day }) =>
    liveEntries(db, today).where(`registrations.${column}`, '=', id),
  );

export const findEntry = preparedOne((db, { id }: { id: string }) =>
  entries(db).where('registrations.id', '=', id),
);
export const entriesOfOwner = entryPage('ownerId');
export const entriesOfTeam = entryPage('teamId');
export const entriesInDivision = entryPage('divisionId');
export const liveEntriesOfOwner = liveEntriesBy('ownerId');
export const liveEntriesOfTeam = liveEntriesBy('teamId');
export const liveEntriesInDivision = liveEntriesBy('divisionId');

export const liveEntriesOfPlayer = prepared((db, { playerId, today }: { playerId: string; today: Day }) =>
  liveEntries(db, today)
    .innerJoin('entryPlayers', 'registrationId', 'registrations.id')
    .where('playerId', '=', playerId),
);

export const standingEntryId = preparedOne(
  (db, { teamId, divisionId }: { teamId: string; divisionId: string }) =>
    db
      .selectFrom('registrations')
      .select('id')
      .where('teamId', '=', teamId)
      .where('divisionId', '=', divisionId)
      .where('status', '<>', 'cancelled'),
);

type NewEntry = Omit<Tables['registrations'], 'cancelReason' | 'expired' | 'paymentId'>;

export const insertEntry = prepared((db, values: NewEntry) => {
  const { id, teamId, divisionId, ownerId, status, feeCents, expiresAt, createdAt } = values;
  return db
    .insertInto('registrations')
    .values({ id, teamId, divisionId, ownerId, status, feeCents, expiresAt, createdAt });
});

export async function updateEntry(
  db: Db,
  id: string,
  changes: Updateable<Tables['registrations']>,
): Promise<void> {
  await db.updateTable('registrations').set(changes).where('id', '=', id).execute();
}

export const insertEntryPlayer = prepared(
  (db, { registrationId, playerId, divisionId, waiverId }: Tables['entryPlayers']) =>
    db.insertInto('entryPlayers').values({ registrationId, playerId, divisionId, waiverId }),
);

export async function deleteEntryPlayer(db: Db, registrationId: string, playerId: string): Promise<void> {
  await db
    .deleteFrom('entryPlayers')
    .where('registrationId', '=', registrationId)
    .where('playerId', '=', playerId)
    .execute();
}

/** Cancelled entries count too, since a late payment can bring an expired one back. */
const unfinishedEntryIds = (db: Db, playerId: string, today: Day) =>
  entries(db)
    .clearSelect()
    .select('registrations.id')
    .innerJoin('entryPlayers', 'registrationId', 'registrations.id')
    .where('playerId', '=', playerId)
    .where('endDate', '>=', today);

export async function deleteFromUnfinishedEntries(
  db: Db,
  playerId: string,
  today: Day,
  teamId?: string,
): Promise<void> {
  const unfinished = unfinishedEntryIds(db, playerId, today);
  await db
    .deleteFrom('entryPlayers')
    .where('playerId', '=', playerId)
    .where('registrationId', 'in', teamId ? unfinished.where('teamId', '=', teamId) : unfinished)
    .execute();
}

export const setWaiverOnUnfinishedEntries = prepared(
  (db, { playerId, waiverId, today }: { playerId: string; waiverId: string; today: Day }) =>
    db
      .updateTable('entryPlayers')
      .set({ waiverId })
      .where('playerId', '=', playerId)
      .where('registrationId', 'in', unfinishedEntryIds(db, playerId, today)),
);

/** One row for each player and earlier date of birth. */
export const enteredPlayers = preparedForIds((db, registrationIds) =>
  db
    .selectFrom('entryPlayers')
    .innerJoin('users', 'users.id', 'playerId')
    .leftJoin('waivers', 'waivers.id', 'waiverId')
    .leftJoin('earlierDobs', 'earlierDobs.userId', 'playerId')
    .select([
      'registrationId',
      'users.id',
      'name',
      'users.dob',
      'signedName',
      'earlierDobs.dob as earlierDob',
    ])
    .where('registrationId', 'in', registrationIds)
    .orderBy('registrationId')
    .orderBy('playerId')
    .orderBy('earlierDobs.id'),
);

export type EnteredPlayerRow = Awaited<ReturnType<typeof enteredPlayers>>[number];

export const nextEntryToExpire = preparedOne((db) =>
  db
    .selectFrom('registrations')
    .select(['id', 'expiresAt'])
    .where('expiresAt', 'is not', null)
    .$narrowType<{ expiresAt: number }>()
    .orderBy('expiresAt')
    .limit(1),
);
