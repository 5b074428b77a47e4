import { type ReactElement, useEffect } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { FailureNotice } from '@/components/FailureNotice';
import { Page } from '@/components/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useClaimSetup, useIsStaff } from '@/hooks/account';

export function SetupScreen({ route, navigation }: ScreenProps<'Setup'>): ReactElement {
  const { code } = route.params;
  const staff = useIsStaff();
  const { mutate: claim, error } = useClaimSetup();
  useEffect(() => {
    if (!staff) claim({ code });
  }, [staff, claim, code]);

  return (
    <Page title="Set up your facility" ghost="Start">
      {staff && (
        <EmptyState
          icon="checkmark-circle"
          iconTone="good"
          title="You are now staff"
          line="Next, name your facility, publish your waiver and create a tournament."
          action={{ label: 'Open staff tools', onPress: () => navigation.replace('StaffTools') }}
        />
      )}
      {!staff && (error ? <FailureNotice error={error} onRetry={() => claim({ code })} /> : <Spinner />)}
    </Page>
  );
}
