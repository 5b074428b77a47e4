import type { Screens } from '../types';

export type TeamRoutes = {
  Tournament: { tournamentId: string };
  Team: { teamId: string; divisionId?: string };
  Register: { tournamentId: string; divisionId?: string; teamId?: string };
  Entry: { registrationId: string };
  Payments: undefined;
};

export const teamScreens: Screens<TeamRoutes> = {
  Tournament: { title: 'Tournament', path: 'tournaments/:tournamentId' },
  Team: { title: 'Team', path: 'teams/:teamId' },
  Register: { title: 'Register', path: 'tournaments/:tournamentId/register' },
  Entry: { title: 'Entry', path: 'entries/:registrationId' },
  Payments: { title: 'Payments', path: 'payments' },
};
