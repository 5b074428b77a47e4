import { lazy } from 'react';
import { FamilyMemberScreen } from '@/app/family/FamilyMemberScreen';
import { FamilyScreen } from '@/app/family/FamilyScreen';
import { InviteScreen } from '@/app/invites/InviteScreen';
import { SignedWaiverScreen } from '@/app/waivers/SignedWaiverScreen';
import { SignWaiverScreen } from '@/app/waivers/SignWaiverScreen';
import { WaiversScreen } from '@/app/waivers/WaiversScreen';
import type { DeskView } from '@/hooks/payments';
import type { Screens } from '../types';

export type FamilyRoutes = {
  Invite: { code: string };
  Waivers: undefined;
  /** `playerIds` start ticked. Without them, so does everyone whom the member can sign for. */
  SignWaiver: { playerIds?: string[] } | undefined;
  SignedWaiver: { waiverId: string };
  Family: undefined;
  FamilyMember: { playerId: string };
  StaffPayments: { show?: DeskView } | undefined;
  StaffTournaments: undefined;
  StaffTournament: { tournamentId?: string } | undefined;
  StaffPeople: undefined;
  StaffWaiver: undefined;
  StaffFacility: undefined;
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
  StaffPayments: {
    title: 'Desk payments',
    path: 'staff/payments',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/payments/DeskPaymentsScreen')),
  },
  StaffTournaments: {
    title: 'Tournaments',
    path: 'staff/tournaments',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/tournaments/StaffTournamentsScreen')),
  },
  StaffTournament: {
    title: 'Tournament editor',
    path: 'staff/tournament-editor',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/tournaments/TournamentEditorScreen')),
  },
  StaffEntries: {
    title: 'Entries',
    path: 'staff/tournaments/:tournamentId/entries',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/entries/EntriesScreen')),
  },
  StaffPeople: {
    title: 'People',
    path: 'staff/people',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/people/PeopleScreen')),
  },
  StaffPerson: {
    title: 'Person',
    path: 'staff/people/:userId',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/people/PersonScreen')),
  },
  StaffWaiver: {
    title: 'Waiver text',
    path: 'staff/waiver',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/waiver/WaiverTextScreen')),
  },
  StaffFacility: {
    title: 'Facility',
    path: 'staff/facility',
    staffOnly: true,
    component: lazy(() => import('@/app/staff/facility/FacilityScreen')),
  },
};
