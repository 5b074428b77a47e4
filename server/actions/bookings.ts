import type { Input, Output } from '../../domain/contract';
import type { Booking } from '../../domain/contract/bookings';
import {
  canCancelBooking,
  describeBooking,
  holdsSlot,
  MOST_UNPAID_BOOKINGS,
} from '../../domain/rules/booking';
import { UNPAID_HOLD } from '../../domain/rules/registration';
import { isStaff } from '../../domain/rules/roles';
import { cleanText } from '../../domain/rules/text';
import { LONGEST_SPAN, TIME_HAS_PASSED } from '../../domain/rules/timeSpan';
import {
  blankBookingsOf,
  type BookingRow,
  bookingsByStatus,
  bookingsOf,
  insertBooking,
  liveBookingsOf,
  unpaidBookingIds,
} from '../models/bookings';
import { guardianIdsOf } from '../models/guardianships';
import { paymentsWithIds, toPayment } from '../models/payments';
import { AFTER_EVERY_ID, mapPage, newId, toPage } from '../models/queries';
import { findSlot } from '../models/slots';
import { timePlace, toSortedPage } from '../models/sortedPages';
import { shownName } from '../models/users';
import { bookingChanged, bookingPayable, changeBooking, requireBooking, slotTaken } from './bookingPayable';
import type { Caller, Reading, Transaction } from './context';
import { alertStaff, notify } from './notify';
import { brokenRule, conflict, notFound } from './refusal';
import { cancelItem } from './settlement';

/** Reads the payments of all these bookings at once. */
async function withPayments({ db }: Reading, rows: BookingRow[]): Promise<(row: BookingRow) => Booking> {
  const payments = await paymentsWithIds(
    db,
    rows.flatMap(({ paymentId }) => paymentId ?? []),
  );
  return ({ paymentId, expiredFrom, ...booking }) => {
    const payment = payments.find(({ id }) => id === paymentId);
    return {
      ...booking,
      userName: shownName(booking.userName),
      forName: shownName(booking.forName),
      payment: payment ? toPayment(payment) : null,
    };
  };
}

async function showBooking(view: Reading, id: string): Promise<Booking> {
  const booking = await requireBooking(view, id);
  return (await withPayments(view, [booking]))(booking);
}

async function isSelfOrChild({ db }: Reading, caller: Caller, personId: string): Promise<boolean> {
  return personId === caller.id || (await guardianIdsOf(db, personId)).includes(caller.id);
}

export async function book(
  tx: Transaction,
  caller: Caller,
  { slotId, notes, forUserId = caller.id }: Input<'book'>,
): Promise<Booking> {
  const slot = await findSlot(tx.db, { id: slotId });
  if (!slot) throw notFound('slot');
  const { id: _, holderId, ...terms } = slot;
  if (!(await isSelfOrChild(tx, caller, forUserId))) throw notFound('player');
  if (holderId === caller.id)
    throw conflict('already_booked', 'You have already booked this slot. Find it in Bookings.');
  if (holderId) throw slotTaken();
  if (slot.slotStart <= tx.now) throw brokenRule('in_the_past', TIME_HAS_PASSED);
  const owing = slot.priceCents > 0;
  if (owing && (await unpaidBookingIds(tx.db, { userId: caller.id })).length >= MOST_UNPAID_BOOKINGS) {
    throw brokenRule(
      'too_many_unpaid',
      `You can hold ${MOST_UNPAID_BOOKINGS} unpaid bookings. Pay for one or cancel one first.`,
    );
  }

  const id = newId();
  await insertBooking(tx.db, {
    ...terms,
    id,
    userId: caller.id,
    forUserId,
    slotId,
    notes,
    status: 'requested',
    cancelReason: null,
    expiredFrom: null,
    paymentId: null,
    expiresAt: owing ? tx.now + UNPAID_HOLD : null,
  });
  const booking = await requireBooking(tx, id);
  await bookingChanged(tx, booking);
  await alertStaff(tx, {
    type: 'booking_request',
    title: `${shownName(caller.name)} asks for a booking`,
    body: describeBooking(booking),
    linkId: id,
  });
  return showBooking(tx, id);
}

export async function listBookings(
  view: Reading,
  caller: Caller,
  { cursor = AFTER_EVERY_ID }: Input<'listBookings'>,
): Promise<Output<'listBookings'>> {
  const page = toPage(await bookingsOf(view.db, { userId: caller.id, cursor }));
  return mapPage(page, await withPayments(view, page.items));
}

/** The rest of the family sees when it is, but not what another guardian wrote or paid. */
export async function getBooking(
  view: Reading,
  caller: Caller,
  { id }: Input<'getBooking'>,
): Promise<Booking> {
  const booking = await showBooking(view, id);
  if (booking.userId === caller.id || isStaff(caller)) return booking;
  if (!(await isSelfOrChild(view, caller, booking.forUserId))) throw notFound('booking');
  return { ...booking, notes: '', payment: null, expiresAt: null };
}

export async function cancelBooking(
  tx: Transaction,
  caller: Caller,
  { id }: Input<'cancelBooking'>,
): Promise<Booking> {
  const booking = await requireBooking(tx, id);
  if (booking.userId !== caller.id) throw notFound('booking');
  if (holdsSlot(booking) && !canCancelBooking(booking, tx.now)) {
    throw conflict('started', 'This booking has started. Ask the front desk to cancel it.');
  }
  await cancelItem(tx, bookingPayable, id, 'withdrawn');
  return showBooking(tx, id);
}

/** A request stays however old it is, since it may hold money that only staff's answer can settle. */
export async function listBookingRequests(
  view: Reading,
  _caller: Caller,
  { show, cursor }: Input<'listBookingRequests'>,
): Promise<Output<'listBookingRequests'>> {
  const filter =
    show === 'waiting'
      ? { status: 'requested' as const, ...timePlace(cursor, 0) }
      : { status: 'confirmed' as const, ...timePlace(cursor, view.now - LONGEST_SPAN) };
  const page = toSortedPage(await bookingsByStatus(view.db, filter), ({ slotStart }) => [slotStart]);
  return mapPage(page, await withPayments(view, page.items));
}

export async function answerBooking(
  tx: Transaction,
  _caller: Caller,
  { id, approved, reason = '' }: Input<'answerBooking'>,
): Promise<Booking> {
  const booking = await requireBooking(tx, id);
  const status = approved ? 'confirmed' : 'declined';
  if (booking.status === status) return showBooking(tx, id);
  if (!holdsSlot(booking)) throw conflict(booking.status, `This booking has been ${booking.status}.`);
  const note = cleanText(reason);
  if (!approved) await cancelItem(tx, bookingPayable, id, note);
  await changeBooking(tx, id, { status, cancelReason: (!approved && note) || null });
  await notify(tx, [booking.userId], {
    type: 'booking_changed',
    title: `Booking ${status}`,
    body: [describeBooking(booking), note].filter(Boolean).join('\n'),
    linkId: id,
  });
  return showBooking(tx, id);
}

/** For someone who is being erased: frees their slots, settles the money and drops the notes. */
export async function eraseBookingsOf(tx: Transaction, personId: string): Promise<void> {
  for (const { id } of await liveBookingsOf(tx.db, { personId, now: tx.now })) {
    await cancelItem(tx, bookingPayable, id, 'withdrawn');
  }
  await blankBookingsOf(tx.db, personId);
}
