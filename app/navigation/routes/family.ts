import type { Screens } from '../types';

export type FamilyRoutes = {
  Invite: { code: string };
  Waivers: undefined;
  /** `playerIds` start ticked. Without them, so does everyone whom the member can sign for. */
  SignWaiver: { playerIds?: string[] } | undefined;
  Family: undefined;
  FamilyMember: { playerId: string };
  StaffPayments: undefined;
  StaffEntries: { tournamentId: string };
  StaffPerson: { userId: string };
};

export const familyScreens: Screens<FamilyRoutes> = {
  Invite: { title: 'Invitation', path: 'invite/:code' },
  Waivers: { title: 'Waivers', path: 'waivers' },
  SignWaiver: { title: 'Waiver', path: 'sign-waiver' },
  Family: { title: 'Family', path: 'family' },
  FamilyMember: { title: 'Player', path: 'family/:playerId' },
  StaffPayments: { title: 'Desk payments', path: 'staff/payments', staffOnly: true },
  StaffEntries: { title: 'Entries', path: 'staff/tournaments/:tournamentId/entries', staffOnly: true },
  StaffPerson: { title: 'Person', path: 'staff/people/:userId', staffOnly: true },
};
