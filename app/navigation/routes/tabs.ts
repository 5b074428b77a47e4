import type { ComponentType } from 'react';
import { AccountScreen } from '@/app/account/AccountScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { ScheduleScreen } from '@/app/schedule/ScheduleScreen';
import { TeamsScreen } from '@/app/teams/TeamsScreen';
import { TournamentsScreen } from '@/app/tournaments/TournamentsScreen';
import type { TabIcon } from '@/components/ui/TabBar';
import type { ScreenProps, TabName } from '../types';

interface TabEntry {
  path: string;
  icon: TabIcon;
  component: ComponentType<ScreenProps<'Tabs'>>;
}

export const tabScreens: Record<TabName, TabEntry> = {
  Tournaments: { path: 'tournaments', icon: 'trophy', component: TournamentsScreen },
  Schedule: { path: 'schedule', icon: 'calendar', component: ScheduleScreen },
  Home: { path: '', icon: 'home', component: HomeScreen },
  Teams: { path: 'teams', icon: 'people', component: TeamsScreen },
  Account: { path: 'account', icon: 'person-circle', component: AccountScreen },
};
