import { lazy } from 'react';
import { BookingScreen } from '@/app/bookings/BookingScreen';
import { BookingsScreen } from '@/app/bookings/BookingsScreen';
import { BookScreen } from '@/app/bookings/BookScreen';
import { CourtRequestsScreen } from '@/app/courts/CourtRequestsScreen';
import { RequestCourtScreen } from '@/app/courts/RequestCourtScreen';
import { InquiriesScreen } from '@/app/inquiries/InquiriesScreen';
import { InquiryScreen } from '@/app/inquiries/InquiryScreen';
import type { BookingType } from '@/domain/rules/booking';
import type { Screens } from '../types';

export type RequestKind = 'courts' | 'bookings' | 'coaches';

export type BookingRoutes = {
  Bookings: undefined;
  Book: undefined;
  Booking: { bookingId: string };
  CourtRequests: undefined;
  RequestCourt: undefined;
  Inquiries: { subject?: string } | undefined;
  Inquiry: { inquiryId: string };
  StaffRequests: { kind?: RequestKind } | undefined;
  StaffSlots: { type?: BookingType } | undefined;
  StaffPublishSlots: { type?: BookingType } | undefined;
  StaffInquiries: undefined;
};

export const bookingScreens: Screens<BookingRoutes> = {
  Bookings: { title: 'Bookings', path: 'bookings', component: BookingsScreen },
  Book: { title: 'Book a slot', path: 'book', component: BookScreen },
  Booking: { title: 'Booking', path: 'bookings/:bookingId', component: BookingScreen },
  CourtRequests: { title: 'Court requests', path: 'court-requests', component: CourtRequestsScreen },
  RequestCourt: { title: 'Request a court', path: 'court-requests/new', component: RequestCourtScreen },
  Inquiries: { title: 'Contact us', path: 'inquiries', component: InquiriesScreen },
  Inquiry: { title: 'Inquiry', path: 'inquiries/:inquiryId', component: InquiryScreen },
  StaffRequests: {
    title: 'Requests',
    path: 'staff/requests',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/requests/RequestsScreen')),
  },
  StaffSlots: {
    title: 'Slots',
    path: 'staff/slots',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/slots/SlotsScreen')),
  },
  StaffPublishSlots: {
    title: 'Publish slots',
    path: 'staff/slots/new',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/slots/PublishSlotsScreen')),
  },
  StaffInquiries: {
    title: 'Inquiry queue',
    path: 'staff/inquiries',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/InquiryQueueScreen')),
  },
};
