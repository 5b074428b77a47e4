import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { signOut, useIsStaff, useMe } from '@/hooks/account';
import { memberMenu } from './memberMenu';
import { Menu } from './Menu';
import { staffMenu } from './staffMenu';

export function AccountScreen(): ReactElement {
  const me = useMe();
  const staff = useIsStaff();
  return (
    <Page title="Account" line={me.data?.email ?? undefined} ghost="You">
      <Menu items={memberMenu} />
      {staff && (
        <>
          <SectionTitle title="Staff tools" />
          <Menu items={staffMenu} />
        </>
      )}
      <Button label="Sign out" variant="pale" onPress={signOut} />
    </Page>
  );
}
