import type { MenuItem } from './Menu';

export const memberMenu: MenuItem[] = [
  { to: 'Pass', label: 'My pass', icon: 'qr-code-outline' },
  { to: 'Family', label: 'Family', icon: 'people-outline' },
  { to: 'Waivers', label: 'Waivers', icon: 'document-text-outline' },
  { to: 'Payments', label: 'Payments', icon: 'card-outline' },
  { to: 'Bookings', label: 'Bookings', icon: 'stopwatch-outline' },
  { to: 'CourtRequests', label: 'Court requests', icon: 'basketball-outline', coachOnly: true },
  { to: 'Reels', label: 'Reels', icon: 'film-outline' },
  { to: 'Notifications', label: 'Notifications', icon: 'notifications-outline' },
  { to: 'Inquiries', label: 'Contact us', icon: 'chatbubble-outline' },
];
