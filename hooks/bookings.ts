import type { Sent } from '@/domain/contract';
import type { Booking } from '@/domain/contract/bookings';
import type { Topic } from '@/domain/contract/realtime';
import type { Slot } from '@/domain/contract/slots';
import { type PagedRead, type Read, usePagedRead, useRead, useWrite, type Write } from './query';

const BOOKING_TOPICS: readonly Topic[] = ['bookings', 'slots', 'payments', 'schedule'];

export function useSlots(filter: Sent<'listSlots'>): PagedRead<Slot> {
  return usePagedRead('slots', 'listSlots', filter);
}

export function usePublishSlots(): Write<'publishSlotRun'> {
  return useWrite('publishSlotRun', ['slots']);
}

export function useRemoveSlot(): Write<'removeSlot'> {
  return useWrite('removeSlot', ['slots']);
}

export function useBookings(): PagedRead<Booking> {
  return usePagedRead('bookings', 'listBookings', {});
}

export function useBooking(id: string): Read<'getBooking'> {
  return useRead('bookings', 'getBooking', { id });
}

export function useBook(): Write<'book'> {
  return useWrite('book', BOOKING_TOPICS);
}

export function useCancelBooking(): Write<'cancelBooking'> {
  return useWrite('cancelBooking', BOOKING_TOPICS);
}

export function useBookingRequests(show: 'waiting' | 'approved'): PagedRead<Booking> {
  return usePagedRead('bookings', 'listBookingRequests', { show });
}

export function useAnswerBooking(): Write<'answerBooking'> {
  return useWrite('answerBooking', BOOKING_TOPICS);
}
