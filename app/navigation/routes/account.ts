import { ChangePasswordScreen } from '@/app/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/app/account/DeleteAccountScreen';
import { SetupScreen } from '@/app/account/SetupScreen';
import { StaffToolsScreen } from '@/app/account/StaffToolsScreen';
import { AddChildScreen } from '@/app/profile/AddChildScreen';
import { EditProfileScreen } from '@/app/profile/EditProfileScreen';
import { FinishProfileScreen } from '@/app/profile/FinishProfileScreen';
import { RolesScreen } from '@/app/profile/RolesScreen';
import type { Screens } from '../types';

export type AccountRoutes = {
  FinishProfile: undefined;
  EditProfile: undefined;
  Roles: undefined;
  AddChild: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Setup: { code: string };
  StaffTools: undefined;
};

export const accountScreens: Screens<AccountRoutes> = {
  FinishProfile: { title: 'Profile', path: 'finish-profile', component: FinishProfileScreen },
  EditProfile: { title: 'Edit profile', path: 'account/profile', component: EditProfileScreen },
  Roles: { title: 'Roles', path: 'account/roles', component: RolesScreen },
  ChangePassword: { title: 'Change password', path: 'account/password', component: ChangePasswordScreen },
  DeleteAccount: { title: 'Delete account', path: 'account/delete', component: DeleteAccountScreen },
  Setup: { title: 'Setup', path: 'setup/:code', component: SetupScreen },
  AddChild: { title: 'Add a child', path: 'add-child', component: AddChildScreen },
  StaffTools: { title: 'Staff tools', path: 'staff', staffOnly: true, component: StaffToolsScreen },
};
