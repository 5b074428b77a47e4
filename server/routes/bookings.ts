import type { bookingEndpoints } from '../../domain/contract/bookings';
import {
  answerBooking,
  book,
  cancelBooking,
  getBooking,
  listBookingRequests,
  listBookings,
} from '../actions/bookings';
import { type Handlers, reads, writes } from './handlers';

export const bookingRoutes: Handlers<typeof bookingEndpoints> = {
  book: writes(book),
  listBookings: reads(listBookings),
  getBooking: reads(getBooking),
  cancelBooking: writes(cancelBooking),
  listBookingRequests: reads(listBookingRequests),
  answerBooking: writes(answerBooking),
};
