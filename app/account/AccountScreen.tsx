import type { ReactElement } from 'react';
import { ProfileReminder } from '@/app/profile/ProfileReminder';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { signOut, useIsStaff, useMe } from '@/hooks/account';
import { memberMenu } from './memberMenu';
import { Menu, type MenuItem } from './Menu';
import { ProfileSummary } from './ProfileSummary';
import { staffMenu } from './staffMenu';

const LOGIN_MENU: MenuItem[] = [
  { to: 'ChangePassword', label: 'Change password', icon: 'key-outline' },
  { to: 'DeleteAccount', label: 'Delete account', icon: 'trash-outline' },
];

export function AccountScreen(): ReactElement {
  const me = useMe();
  const staff = useIsStaff();
  return (
    <Page title="Account" line={me.data?.email ?? undefined} ghost="You">
      <ProfileReminder />
      <Loaded query={me}>{(member) => <ProfileSummary me={member} />}</Loaded>
      <Menu items={memberMenu} />
      {staff && (
        <>
          <SectionTitle title="Staff tools" />
          <Menu items={staffMenu} />
        </>
      )}
      <SectionTitle title="Your login" />
      <Menu items={LOGIN_MENU} />
      <Button label="Sign out" variant="pale" onPress={signOut} />
    </Page>
  );
}
