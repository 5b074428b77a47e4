import { MINUTE } from './facilityTime';
import { formatSpan, type Span } from './timeSpan';

export const BOOKING_TYPES = ['training', 'camera'] as const;
export type BookingType = (typeof BOOKING_TYPES)[number];

export const BOOKING_NAMES: Record<BookingType, string> = {
  training: 'Training',
  camera: 'Camera operator',
};

export const BOOKING_STATUSES = ['requested', 'confirmed', 'declined', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const HOLDING_STATUSES: readonly BookingStatus[] = ['requested', 'confirmed'];

export const MOST_UNPAID_BOOKINGS = 3;
export const SHORTEST_SLOT_MINUTES = 15;

export const SLOT_TAKEN = 'Slot taken';

export function describeBooking(booking: { type: BookingType; slotStart: number; slotEnd: number }): string {
  return `${BOOKING_NAMES[booking.type]} · ${formatSpan(booking.slotStart, booking.slotEnd)}`;
}

export function holdsSlot({ status }: { status: BookingStatus }): boolean {
  return HOLDING_STATUSES.includes(status);
}

/** Once the slot has started, only staff can call a booking off. */
export function canCancelBooking(
  booking: { status: BookingStatus; slotStart: number },
  now: number,
): boolean {
  return holdsSlot(booking) && now < booking.slotStart;
}

/** As many back-to-back slots of this length as fit in the span. */
export function slotRun({ start, end }: Span, minutes: number): Span[] {
  const length = minutes * MINUTE;
  return Array.from({ length: Math.max(0, Math.floor((end - start) / length)) }, (_, index) => ({
    start: start + index * length,
    end: start + (index + 1) * length,
  }));
}
