import type { Routes } from '@/app/navigation/types';
import type { Notification } from '@/domain/contract/notifications';

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? [Name, Routes[Name]?] : [Name, Routes[Name]];
}[keyof Routes];

type Lead = (linkId: string | null) => Destination;

/** Opens the linked record, or its list when there is none. */
function record(open: (id: string) => Destination, list: Destination): Lead {
  return (linkId) => (linkId === null ? list : open(linkId));
}

const TEAMS: Destination = ['Tabs', { screen: 'Teams' }];
const inquiry = record((inquiryId) => ['Inquiry', { inquiryId }], ['Inquiries']);

const LEADS: Record<Notification['type'], Lead> = {
  registration_new: record((tournamentId) => ['StaffEntries', { tournamentId }], ['StaffTools']),
  payment_failed: () => ['StaffPayments', { show: 'all' }],
  refund_due: () => ['StaffPayments', { show: 'refund_due' }],
  inquiry_new: inquiry,
  inquiry_quiet: inquiry,
  court_request: () => ['StaffRequests', { kind: 'courts' }],
  booking_request: () => ['StaffRequests', { kind: 'bookings' }],
  coach_request: () => ['StaffRequests', { kind: 'coaches' }],
  checkin_sync_error: () => ['StaffCheckIn'],
  health_fail: () => ['StaffHealth'],
  roles_changed: () => ['Tabs', { screen: 'Account' }],
  family_changed: record((playerId) => ['FamilyMember', { playerId }], ['Family']),
  team_changed: record((teamId) => ['Team', { teamId }], TEAMS),
  waiver_reminder: () => ['Waivers'],
  entry_changed: record((registrationId) => ['Entry', { registrationId }], TEAMS),
  payment_changed: () => ['Payments'],
  booking_changed: record((bookingId) => ['Booking', { bookingId }], ['Bookings']),
  court_request_answered: () => ['CourtRequests'],
  inquiry_reply: inquiry,
  // Its whole text is in the list.
  announcement: () => ['Notifications'],
};

export function destinationOf({ type, linkId }: Pick<Notification, 'type' | 'linkId'>): Destination {
  return LEADS[type](linkId);
}
