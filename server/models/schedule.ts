import { sql } from 'kysely';
import { HOLDING_STATUSES } from '../../domain/rules/booking';
import type { Day } from '../../domain/rules/calendar';
import { FAULT, gameCounts, namedGames } from './games';
import { prepared, preparedOne } from './queries';
import type { Db } from './tables';

/** A page of the schedule runs on to the end of the day on which it passes this many games. */
const GAMES_PER_PAGE = 500;

const shownGames = (db: Db) => namedGames(db).where('published', '=', 1).where(FAULT, 'is', null);

export const lastDayOfPage = preparedOne((db, { from }: { from: Day }) =>
  db.selectFrom('games').select('day').where('day', '>=', from).orderBy('day').limit(1).offset(GAMES_PER_PAGE),
);

export const gamesBetween = prepared((db, { from, through }: { from: Day; through: Day }) =>
  shownGames(db).where('day', '>=', from).where('day', '<=', through),
);

export const eventsFrom = prepared((db, { from }: { from: Day }) =>
  db
    .selectFrom('tournaments')
    .select(['id', 'title', 'startDate', 'endDate'])
    .where('endDate', '>=', from)
    .where('published', '=', 1)
    .orderBy('startDate')
    .orderBy('id'),
);

export const gameCountsBetween = prepared((db, { from, through }: { from: Day; through: Day }) =>
  gameCounts(db).where('endDate', '>=', from).where('startDate', '<=', through),
);

/** The games from today on of teams that the member owns or plays on, or that their children play on: a row for each tie. */
export const gamesAround = prepared((db, { userId, today }: { userId: string; today: Day }) => {
  const unnamed = sql<string | null>`null`.as('childName');
  const ties = db
    .selectFrom('registrations')
    .select(['id as registrationId', unnamed])
    .where('ownerId', '=', userId)
    .unionAll(db.selectFrom('entryPlayers').select(['registrationId', unnamed]).where('playerId', '=', userId))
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

/** The bookings that are not over and are for the member or one of their children, whoever made them. */
export const bookingsAround = prepared((db, { userId, now }: { userId: string; now: number }) =>
  db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'forUserId')
    .select(['bookings.id', 'type', 'slotStart', 'slotEnd', 'forUserId', 'users.name'])
    .where(
      'forUserId',
      'in',
      db
        .selectFrom('guardianships')
        .select('childId')
        .where('guardianId', '=', userId)
        .unionAll(db.selectFrom('users').select('id as childId').where('id', '=', userId)),
    )
    .where('slotEnd', '>', now)
    // As an expression, so that SQLite does not start from the facility's every booking by status.
    .where(sql`status || ''`, 'in', HOLDING_STATUSES),
);
