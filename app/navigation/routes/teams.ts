import { lazy } from 'react';
import { PaymentsScreen } from '@/app/payments/PaymentsScreen';
import { EntryScreen } from '@/app/registration/EntryScreen';
import { RegisterScreen } from '@/app/registration/RegisterScreen';
import { AddPlayerScreen } from '@/app/teams/AddPlayerScreen';
import { TeamScreen } from '@/app/teams/TeamScreen';
import { TournamentScreen } from '@/app/tournaments/TournamentScreen';
import type { Screens } from '../types';

export type TeamRoutes = {
  Tournament: { tournamentId: string };
  Team: { teamId: string; divisionId?: string };
  AddPlayer: { teamId: string };
  PasteRoster: { teamId: string };
  Register: { tournamentId: string; divisionId?: string; teamId?: string };
  Entry: { registrationId: string };
  Payments: undefined;
};

export const teamScreens: Screens<TeamRoutes> = {
  Tournament: { title: 'Tournament', path: 'tournaments/:tournamentId', component: TournamentScreen },
  Team: { title: 'Team', path: 'teams/:teamId', component: TeamScreen },
  AddPlayer: { title: 'Add a player', path: 'teams/:teamId/add', component: AddPlayerScreen },
  PasteRoster: {
    title: 'Paste a list',
    path: 'teams/:teamId/paste',
    component: lazy(() => import('@/app/teams/PasteRosterScreen')),
  },
  Register: { title: 'Register', path: 'tournaments/:tournamentId/register', component: RegisterScreen },
  Entry: { title: 'Entry', path: 'entries/:registrationId', component: EntryScreen },
  Payments: { title: 'Payments', path: 'payments', component: PaymentsScreen },
};
