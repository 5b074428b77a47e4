import { StaffToolsScreen } from '@/app/account/StaffToolsScreen';
import { AddChildScreen } from '@/app/profile/AddChildScreen';
import type { Screens } from '../types';

export type AccountRoutes = {
  FinishProfile: undefined;
  AddChild: undefined;
  StaffTools: undefined;
};

export const accountScreens: Screens<AccountRoutes> = {
  FinishProfile: { title: 'Profile', path: 'finish-profile' },
  AddChild: { title: 'Add a child', path: 'add-child', component: AddChildScreen },
  StaffTools: { title: 'Staff tools', path: 'staff', staffOnly: true, component: StaffToolsScreen },
};
