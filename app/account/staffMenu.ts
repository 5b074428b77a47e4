import type { MenuItem } from './Menu';

export const staffMenu: MenuItem[] = [
  { to: 'StaffCheckIn', label: 'Check-in', icon: 'scan-outline' },
  { to: 'StaffPayments', label: 'Desk payments', icon: 'cash-outline' },
  { to: 'StaffRequests', label: 'Requests', icon: 'file-tray-outline' },
  { to: 'StaffInquiries', label: 'Inquiry queue', icon: 'chatbubbles-outline' },
  { to: 'StaffPeople', label: 'People', icon: 'people-outline' },

  { to: 'StaffTournaments', label: 'Tournaments and entries', icon: 'trophy-outline' },
  { to: 'StaffGames', label: 'Games', icon: 'calendar-outline' },
  { to: 'StaffSlots', label: 'Slots', icon: 'stopwatch-outline' },
  { to: 'StaffAnnounce', label: 'Announcements', icon: 'megaphone-outline' },
  { to: 'StaffReels', label: 'Reels upload', icon: 'film-outline' },

  { to: 'StaffWaiver', label: 'Waiver text', icon: 'document-text-outline' },
  { to: 'StaffFacility', label: 'Facility name', icon: 'business-outline' },
  { to: 'StaffAlerts', label: 'Alert settings', icon: 'options-outline' },
  { to: 'StaffHealth', label: 'Health log', icon: 'pulse-outline' },
];
