import { FamilyMemberScreen } from '@/app/family/FamilyMemberScreen';
import { FamilyScreen } from '@/app/family/FamilyScreen';
import { InviteScreen } from '@/app/invites/InviteScreen';
import { SignedWaiverScreen } from '@/app/waivers/SignedWaiverScreen';
import { SignWaiverScreen } from '@/app/waivers/SignWaiverScreen';
import { WaiversScreen } from '@/app/waivers/WaiversScreen';
import type { Screens } from '../types';

export type FamilyRoutes = {
  Invite: { code: string };
  Waivers: undefined;
  /** `playerIds` start ticked. Without them, so does everyone whom the member can sign for. */
  SignWaiver: { playerIds?: string[] } | undefined;
  SignedWaiver: { waiverId: string };
  Family: undefined;
  FamilyMember: { playerId: string };
  StaffPayments: undefined;
  StaffEntries: { tournamentId: string };
  StaffPerson: { userId: string };
};

export const familyScreens: Screens<FamilyRoutes> = {
  Invite: { title: 'Invitation', path: 'invite/:code', component: InviteScreen },
  Waivers: { title: 'Waivers', path: 'waivers', component: WaiversScreen },
  SignWaiver: { title: 'Waiver', path: 'sign-waiver', component: SignWaiverScreen },
  SignedWaiver: { title: 'Signed waiver', path: 'waivers/:waiverId', component: SignedWaiverScreen },
  Family: { title: 'Family', path: 'family', component: FamilyScreen },
  FamilyMember: { title: 'Player', path: 'family/:playerId', component: FamilyMemberScreen },
  StaffPayments: { title: 'Desk payments', path: 'staff/payments', staffOnly: true },
  StaffEntries: { title: 'Entries', path: 'staff/tournaments/:tournamentId/entries', staffOnly: true },
  StaffPerson: { title: 'Person', path: 'staff/people/:userId', staffOnly: true },
};
