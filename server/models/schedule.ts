import { sql } from 'kysely';
import { HOLDING_STATUSES } from '../../domain/rules/booking';
import type { Day } from '../../domain/rules/calendar';
import { prepared, preparedOne } from './queries';

/** A page of the schedule runs on to the end of the day on which it passes this many games. */
const GAMES_PER_PAGE = 500;

export const lastDayOfPage = preparedOne((db, { from }: { from: Day }) =>
  db
    .selectFrom('games')
    .select('day')
    .where('day', '>=', from)
    .orderBy('day')
    .limit(1)
    .offset(GAMES_PER_PAGE),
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
