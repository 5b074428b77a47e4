import { sql } from 'kysely';
import type { Day } from '../../domain/rules/calendar';
import type { GameFault } from '../../domain/rules/games';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { Bit, Db, Tables } from './tables';

const isRegistered = (team: string) => sql`exists (select 1 from registrations as entry
  where entry."teamId" = ${sql.ref(team)} and entry."divisionId" = games."divisionId"
  and entry.status = 'registered')`;

/** Derived on every read, so that no change to an entry or a tournament can leave a wrong game showing. */
const FAULT = sql<GameFault | null>`case
  when not (${isRegistered('games.homeTeamId')} and ${isRegistered('games.awayTeamId')}) then 'team_not_registered'
  when games.day not between tournaments."startDate" and tournaments."endDate" then 'outside_event'
  end`;

const gamesInEvents = (db: Db) =>
  db
    .selectFrom('games')
    .innerJoin('divisions', 'divisions.id', 'games.divisionId')
    .innerJoin('tournaments', 'tournaments.id', 'divisions.tournamentId');

const namedGames = (db: Db) =>
  gamesInEvents(db)
    .innerJoin('teams as home', 'home.id', 'homeTeamId')
    .innerJoin('teams as away', 'away.id', 'awayTeamId')
    .select(['games.id', 'tournamentId', 'games.divisionId', 'divisions.name as divisionName', 'court'])
    .select(['homeTeamId', 'home.name as homeTeamName', 'awayTeamId', 'away.name as awayTeamName'])
    .select(['startAt', 'timesPosted']);

export const findGame = preparedOne((db, { id }: { id: string }) =>
  namedGames(db).select(FAULT.as('fault')).where('games.id', '=', id),
);

export const gamesInDivision = prepared(
  (db, { divisionId, afterStart, afterId }: { divisionId: string; afterStart: number; afterId: string }) =>
    namedGames(db)
      .select(FAULT.as('fault'))
      .where('games.divisionId', '=', divisionId)
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('startAt', 'games.id'), '>', tuple(afterStart, afterId)),
      )
      .orderBy('startAt')
      .orderBy('games.id')
      .limit(PAGE_QUERY_LIMIT),
);

/** For each event, its games that are on the schedule and how many of them are posted. */
const gameCounts = (db: Db) =>
  gamesInEvents(db)
    .select(({ fn }) => [
      'tournamentId',
      fn.countAll<number>().as('games'),
      fn.sum<number>('timesPosted').as('posted'),
    ])
    .where(FAULT, 'is', null)
    .groupBy('tournamentId');

export const gameCountsOf = preparedOne((db, { id }: { id: string }) =>
  gameCounts(db).where('tournamentId', '=', id),
);

const shownGames = (db: Db) => namedGames(db).where('published', '=', 1).where(FAULT, 'is', null);

export const gamesBetween = prepared((db, { from, through }: { from: Day; through: Day }) =>
  shownGames(db).where('day', '>=', from).where('day', '<=', through),
);

export const gameCountsBetween = prepared((db, { from, through }: { from: Day; through: Day }) =>
  gameCounts(db).where('endDate', '>=', from).where('startDate', '<=', through),
);

/** From today on: a row for each tie to a game, as a team's owner, its player or a player's guardian. */
export const gamesAround = prepared((db, { userId, today }: { userId: string; today: Day }) => {
  const unnamed = sql<string | null>`null`.as('childName');
  const ties = db
    .selectFrom('registrations')
    .select(['id as registrationId', unnamed])
    .where('ownerId', '=', userId)
    .unionAll(
      db.selectFrom('entryPlayers').select(['registrationId', unnamed]).where('playerId', '=', userId),
    )
    .unionAll(
      db
        .selectFrom('guardianships')
        .innerJoin('entryPlayers', 'playerId', 'childId')
        .innerJoin('users', 'users.id', 'childId')
        .select(['registrationId', 'users.name as childName'])
        .where('guardianId', '=', userId),
    );
  const playing = (side: 'homeTeamId' | 'awayTeamId') =>
    shownGames(db)
      .innerJoin('registrations as ours', (join) =>
        join.onRef('ours.teamId', '=', side).onRef('ours.divisionId', '=', 'games.divisionId'),
      )
      .innerJoin(ties.as('ties'), 'ties.registrationId', 'ours.id')
      .select(['day', 'childName'])
      .where('ours.status', '=', 'registered')
      .where('day', '>=', today);
  return playing('homeTeamId').unionAll(playing('awayTeamId'));
});

export const registeredTeams = prepared(
  (db, { divisionId, cursor }: { divisionId: string; cursor: string }) =>
    db
      .selectFrom('registrations')
      .innerJoin('teams', 'teams.id', 'teamId')
      .select(['teams.id', 'teams.name'])
      .where('divisionId', '=', divisionId)
      .where('status', '=', 'registered')
      .where('teams.id', '>', cursor)
      .orderBy('teams.id')
      .limit(PAGE_QUERY_LIMIT),
);

export const registeredEntry = preparedOne(
  (db, { teamId, divisionId }: { teamId: string; divisionId: string }) =>
    db
      .selectFrom('registrations')
      .select('id')
      .where('teamId', '=', teamId)
      .where('divisionId', '=', divisionId)
      .where('status', '=', 'registered'),
);

export const anyGameOf = preparedOne((db, { teamId, divisionId }: { teamId: string; divisionId: string }) =>
  db
    .selectFrom('games')
    .select('id')
    .where('divisionId', '=', divisionId)
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
    .limit(1),
);

export async function saveGame(db: Db, game: Tables['games']): Promise<void> {
  await db
    .insertInto('games')
    .values(game)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(game))
    .execute();
}

export async function setTimesPosted(db: Db, tournamentId: string, timesPosted: Bit): Promise<void> {
  const divisionIds = db.selectFrom('divisions').select('id').where('tournamentId', '=', tournamentId);
  await db.updateTable('games').set({ timesPosted }).where('divisionId', 'in', divisionIds).execute();
}

export async function deleteGameRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom('games').where('id', '=', id).execute();
}
