import type { ReactElement, ReactNode } from 'react';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsStaff, useMe } from '@/hooks/account';

export function StaffOnly({ children }: { children: ReactNode }): ReactElement {
  const me = useMe();
  if (useIsStaff()) return <>{children}</>;
  return (
    <Page title="Staff tools" ghost="Staff">
      <Loaded query={me}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            title="For staff only"
            line="Ask the front desk if you need this."
          />
        )}
      </Loaded>
    </Page>
  );
}
