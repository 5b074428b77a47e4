import type { Screens } from '../types';

export type BookingRoutes = {
  Bookings: undefined;
  CourtRequests: undefined;
  Inquiries: undefined;
  Inquiry: { inquiryId: string };
  StaffRequests: undefined;
};

export const bookingScreens: Screens<BookingRoutes> = {
  Bookings: { title: 'Bookings', path: 'bookings' },
  CourtRequests: { title: 'Court requests', path: 'court-requests' },
  Inquiries: { title: 'Contact us', path: 'inquiries' },
  Inquiry: { title: 'Inquiry', path: 'inquiries/:inquiryId' },
  StaffRequests: { title: 'Requests', path: 'staff/requests', staffOnly: true },
};
