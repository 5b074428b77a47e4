import { describeBooking, holdsSlot, SLOT_TAKEN } from '../../domain/rules/booking';
import { type BookingRow, findBooking, nextBookingToExpire, updateBooking } from '../models/bookings';
import { guardianIdsOf } from '../models/guardianships';
import { findPayment } from '../models/payments';
import { findSlot } from '../models/slots';
import type { Reading, Transaction } from './context';
import type { Payable, PayableItem } from './payable';
import { conflict, notFound, type Refusal } from './refusal';

export function slotTaken(): Refusal {
  return conflict('slot_taken', SLOT_TAKEN);
}

export async function requireBooking({ db }: Reading, id: string): Promise<BookingRow> {
  const booking = await findBooking(db, { id });
  if (!booking) throw notFound('booking');
  return booking;
}

export async function bookingChanged(tx: Transaction, { userId, forUserId }: BookingRow): Promise<void> {
  tx.changed(
    [userId, forUserId, ...(await guardianIdsOf(tx.db, forUserId))],
    'bookings',
    'payments',
    'schedule',
  );
  tx.changed('staff', 'bookings');
  tx.changed('everyone', 'slots');
}

export async function changeBooking(
  tx: Transaction,
  id: string,
  changes: Parameters<typeof updateBooking>[2],
): Promise<void> {
  await updateBooking(tx.db, id, changes);
  await bookingChanged(tx, await requireBooking(tx, id));
}

async function stateOf({ db }: Reading, booking: BookingRow): Promise<PayableItem['state']> {
  if (!holdsSlot(booking)) return booking.expiredFrom ? 'expired' : 'cancelled';
  if (booking.expiresAt === null) return 'paid';
  const payment = await findPayment(db, { id: booking.paymentId ?? '' });
  return payment?.status === 'failed' ? 'failed' : 'unpaid';
}

export const bookingPayable: Payable = {
  noticeType: 'booking_changed',
  async find(view, id) {
    const booking = await findBooking(view.db, { id });
    return (
      booking && {
        id,
        ownerId: booking.userId,
        label: describeBooking(booking),
        amountCents: booking.priceCents,
        state: await stateOf(view, booking),
        paymentId: booking.paymentId,
        expiresAt: booking.expiresAt,
        deskDeadline: booking.slotStart,
      }
    );
  },
  nextToExpire: ({ db }) => nextBookingToExpire(db, {}),
  async obstacle(tx, id) {
    const booking = await requireBooking(tx, id);
    if (holdsSlot(booking)) return null;
    // A family may pay at the desk on the way out of a session that staff had confirmed.
    const payment = await findPayment(tx.db, { id: booking.paymentId ?? '' });
    const tookPlace = booking.expiredFrom === 'confirmed' && payment?.method === 'desk';
    if (booking.slotEnd <= tx.now && !tookPlace) return conflict('in_the_past', 'This slot is over.');
    const slot = await findSlot(tx.db, { id: booking.slotId ?? '' });
    return slot && !slot.holderId ? null : slotTaken();
  },
  markWaiting: (tx, id, { paymentId, expiresAt }) => changeBooking(tx, id, { paymentId, expiresAt }),
  async markPaid(tx, id, paymentId) {
    const { status, expiredFrom } = await requireBooking(tx, id);
    const standing = { status: expiredFrom ?? status, cancelReason: null, expiredFrom: null };
    await changeBooking(tx, id, { ...standing, paymentId, expiresAt: null });
  },
  async markCancelled(tx, id, cancelReason, expired) {
    const expiredFrom = expired ? (await requireBooking(tx, id)).status : null;
    await changeBooking(tx, id, { status: 'cancelled', cancelReason, expiredFrom, expiresAt: null });
  },
};
