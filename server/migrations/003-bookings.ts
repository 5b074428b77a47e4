import { type Kysely, sql } from 'kysely';
import { addIndex, idIn, key, required, textType } from './columns';

async function createSlotsAndBookings(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('slots')
    .addColumn('id', text, key)
    .addColumn('type', text, required)
    .addColumn('slotStart', 'bigint', required)
    .addColumn('slotEnd', 'bigint', required)
    .addColumn('priceCents', 'integer', required)
    .addUniqueConstraint('slots_one_at_a_time', ['type', 'slotStart'])
    .execute();
  await addIndex(db, 'slots', 'slotStart', 'id');
  await db.schema
    .createTable('bookings')
    .addColumn('id', text, key)
    .addColumn('userId', text, idIn('users'))
    .addColumn('forUserId', text, idIn('users'))
    .addColumn('slotId', text, (column) => column.references('slots.id').onDelete('set null'))
    // Copied from the slot, which staff may remove once the booking no longer holds it.
    .addColumn('type', text, required)
    .addColumn('slotStart', 'bigint', required)
    .addColumn('slotEnd', 'bigint', required)
    .addColumn('priceCents', 'integer', required)
    .addColumn('notes', text, required)
    .addColumn('status', text, required)
    .addColumn('cancelReason', text)
    .addColumn('expiredFrom', text)
    .addColumn('paymentId', text)
    .addColumn('expiresAt', 'bigint')
    .execute();
  await sql`create unique index "bookings_one_holder" on bookings ("slotId")
    where status in ('requested', 'confirmed')`.execute(db);
  await addIndex(db, 'bookings', 'slotId', 'status');
  await addIndex(db, 'bookings', 'userId', 'id');
  await addIndex(db, 'bookings', 'forUserId', 'slotEnd');
  await addIndex(db, 'bookings', 'status', 'slotStart', 'id');
  await addIndex(db, 'bookings', 'expiresAt');
}

async function createCourtRequests(db: Kysely<unknown>): Promise<void> {
  const text = textType(db);
  await db.schema
    .createTable('courtRequests')
    .addColumn('id', text, key)
    .addColumn('userId', text, idIn('users'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('court', text)
    .addColumn('message', text, required)
    .addColumn('status', text, required)
    .addColumn('reason', text)
    .execute();
  await addIndex(db, 'courtRequests', 'userId', 'id');
  await addIndex(db, 'courtRequests', 'status', 'startAt', 'id');
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createSlotsAndBookings(db);
  await createCourtRequests(db);
}
