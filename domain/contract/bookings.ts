import { z } from 'zod';
import { BOOKING_STATUSES } from '../rules/booking';
import type { Endpoints } from './endpoint';
import { ById, Id, longText, Paged, pageOf } from './fields';
import { Payment } from './payments';
import { SlotType } from './slots';

export const Booking = z
  .object({
    id: z.string(),
    userId: z.string(),
    userName: z.string(),
    /** Whom it is for: the member or one of their children. */
    forUserId: z.string(),
    forName: z.string(),
    /** Null once staff have removed the slot. */
    slotId: z.string().nullable(),
    type: SlotType,
    slotStart: z.number(),
    slotEnd: z.number(),
    priceCents: z.number(),
    notes: z.string(),
    status: z.enum(BOOKING_STATUSES),
    /** `expired`, `withdrawn`, or the reason that staff gave. */
    cancelReason: z.string().nullable(),
    /** When it is cancelled unless paid. */
    expiresAt: z.number().nullable(),
    /** The latest attempt. Only for the member who booked, and staff. */
    payment: Payment.nullable(),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof Booking>;

/** Staff's answer to a request. The member is told the reason. */
export const Answer = ById.extend({
  approved: z.boolean('Approve or decline.'),
  reason: longText().optional(),
});

export const bookingEndpoints = {
  book: {
    method: 'POST',
    path: '/bookings',
    access: 'complete',
    summary: 'Book a slot for me or my child; 409 when it is taken',
    input: z.object({ slotId: Id, notes: longText().default(''), forUserId: Id.optional() }),
    output: Booking,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    access: 'member',
    summary: 'The bookings that I made, newest first',
    input: Paged,
    output: pageOf(Booking),
  },
  getBooking: {
    method: 'GET',
    path: '/bookings/:id',
    access: 'member',
    summary: 'A booking that I made, or that is for me or my child',
    input: ById,
    output: Booking,
  },
  cancelBooking: {
    method: 'DELETE',
    path: '/bookings/:id',
    access: 'member',
    summary: 'Cancel my booking before it starts; a paid one leaves a refund due',
    input: ById,
    output: Booking,
  },
  listBookingRequests: {
    method: 'GET',
    path: '/booking-requests',
    access: 'staff',
    summary: 'Bookings that wait for an answer, or confirmed ones still to come, soonest first',
    input: Paged.extend({ show: z.enum(['waiting', 'approved']).default('waiting') }),
    output: pageOf(Booking),
  },
  answerBooking: {
    method: 'PUT',
    path: '/booking-requests/:id',
    access: 'staff',
    summary: 'Confirm or decline a booking; declining a paid one leaves a refund due',
    input: Answer,
    output: Booking,
  },
} satisfies Endpoints;
