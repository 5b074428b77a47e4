import type { InferResult, Updateable } from 'kysely';
import { type BookingStatus, HOLDING_STATUSES } from '../../domain/rules/booking';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { TimePlace } from './sortedPages';
import type { Db, Tables } from './tables';

const bookings = (db: Db) =>
  db
    .selectFrom('bookings')
    .innerJoin('users as member', 'member.id', 'bookings.userId')
    .innerJoin('users as player', 'player.id', 'bookings.forUserId')
    .selectAll('bookings')
    .select(['member.name as userName', 'player.name as forName']);

/** A booking with the names of who made it and whom it is for. */
export type BookingRow = InferResult<ReturnType<typeof bookings>>[number];

export const findBooking = preparedOne((db, { id }: { id: string }) =>
  bookings(db).where('bookings.id', '=', id),
);

export const bookingsOf = prepared((db, { userId, cursor }: { userId: string; cursor: string }) =>
  bookings(db)
    .where('userId', '=', userId)
    .where('bookings.id', '<', cursor)
    .orderBy('bookings.id', 'desc')
    .limit(PAGE_QUERY_LIMIT),
);

export const bookingsByStatus = prepared((db, { status, at, id }: TimePlace & { status: BookingStatus }) =>
  bookings(db)
    .where('status', '=', status)
    .where((eb) => eb(eb.refTuple('slotStart', 'bookings.id'), '>', eb.tuple(at, id)))
    .orderBy('slotStart')
    .orderBy('bookings.id')
    .limit(PAGE_QUERY_LIMIT),
);

/** Those made by or for a person that hold a slot and are not over. */
export const liveBookingsOf = prepared((db, { personId, now }: { personId: string; now: number }) =>
  bookings(db)
    .where((eb) => eb.or([eb('userId', '=', personId), eb('forUserId', '=', personId)]))
    .where('status', 'in', HOLDING_STATUSES)
    .where('slotEnd', '>', now),
);

export const unpaidBookingIds = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('bookings').select('id').where('userId', '=', userId).where('expiresAt', 'is not', null),
);

export const nextBookingToExpire = preparedOne((db) =>
  db
    .selectFrom('bookings')
    .select(['id', 'expiresAt'])
    .where('expiresAt', 'is not', null)
    .$narrowType<{ expiresAt: number }>()
    .orderBy('expiresAt')
    .limit(1),
);

export async function insertBooking(db: Db, booking: Tables['bookings']): Promise<void> {
  await db.insertInto('bookings').values(booking).execute();
}

export async function updateBooking(
  db: Db,
  id: string,
  changes: Updateable<Tables['bookings']>,
): Promise<void> {
  await db.updateTable('bookings').set(changes).where('id', '=', id).execute();
}

/** Leaves what a payment needs, and nothing that a late one could bring back. */
export async function blankBookingsOf(db: Db, personId: string): Promise<void> {
  await db
    .updateTable('bookings')
    .set({ notes: '', expiredFrom: null })
    .where((eb) => eb.or([eb('userId', '=', personId), eb('forUserId', '=', personId)]))
    .execute();
}
