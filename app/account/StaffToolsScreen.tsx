import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { useFacility } from '@/hooks/account';
import { Menu } from './Menu';
import { staffMenu } from './staffMenu';

export function StaffToolsScreen(): ReactElement {
  const facility = useFacility();
  return (
    <Page title="Staff tools" line={facility.data?.name ?? undefined} ghost="Staff">
      <Menu items={staffMenu} />
    </Page>
  );
}
