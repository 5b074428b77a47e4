import type { ExpressionBuilder } from 'kysely';
import { type BookingType, HOLDING_STATUSES } from '../../domain/rules/booking';
import { PAGE_QUERY_LIMIT, prepared, preparedOne } from './queries';
import type { TimePlace } from './sortedPages';
import type { Db, Tables } from './tables';

export type SlotRow = Tables['slots'];

const holder = (eb: ExpressionBuilder<Tables, 'slots'>) =>
  eb
    .selectFrom('bookings')
    .select('bookings.userId')
    .whereRef('bookings.slotId', '=', 'slots.id')
    .where('bookings.status', 'in', HOLDING_STATUSES);

const slots = (db: Db) =>
  db
    .selectFrom('slots')
    .selectAll()
    .select((eb) => holder(eb).as('holderId'));

export const findSlot = preparedOne((db, { id }: { id: string }) => slots(db).where('id', '=', id));

const slotPage = (db: Db, { at, id, type }: TimePlace & { type: BookingType | null }) =>
  slots(db)
    .where((eb) => eb(eb.refTuple('slotStart', 'id'), '>', eb.tuple(at, id)))
    .where((eb) => eb('type', '=', eb.fn.coalesce(eb.val(type), 'type')))
    .orderBy('slotStart')
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT);

export const slotLists = {
  all: prepared(slotPage),
  free: prepared((db, values: Parameters<typeof slotPage>[1]) =>
    slotPage(db, values).where((eb) => eb.not(eb.exists(holder(eb)))),
  ),
};

/** Slots of a type never overlap, so only this one can reach into a span that ends at `end`. */
export const lastSlotBefore = preparedOne((db, { type, end }: { type: BookingType; end: number }) =>
  db
    .selectFrom('slots')
    .selectAll()
    .where('type', '=', type)
    .where('slotStart', '<', end)
    .orderBy('slotStart', 'desc')
    .limit(1),
);

export async function insertSlots(db: Db, rows: SlotRow[]): Promise<void> {
  await db.insertInto('slots').values(rows).execute();
}

export async function deleteSlot(db: Db, id: string): Promise<void> {
  await db.deleteFrom('slots').where('id', '=', id).execute();
}
