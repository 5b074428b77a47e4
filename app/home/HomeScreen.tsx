import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { ProfileReminder } from '@/app/profile/ProfileReminder';
import { Page } from '@/components/Page';
import { MenuRow } from '@/components/ui/MenuRow';
import { Wordmark } from '@/components/ui/Wordmark';
import { formatDay } from '@/domain/rules/calendar';
import { useFacility, useIsStaff, useMe } from '@/hooks/account';
import { useToday } from '@/hooks/useToday';
import { HeaderButtons } from './HeaderButtons';
import { NowRunning } from './NowRunning';
import { OpenTournament } from './OpenTournament';
import { UpNext } from './UpNext';

export function HomeScreen({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const firstName = useMe().data?.name?.split(/\s/)[0];
  const staff = useIsStaff();
  const facilityName = useFacility().data?.name;
  const today = useToday();
  return (
    <Page
      title={firstName ? `Hi, ${firstName}` : 'Hi there'}
      line={
        facilityName ? `${facilityName} · ${formatDay(today, 'shortWeekday')}` : formatDay(today, 'weekday')
      }
      ghost="Home"
      left={<Wordmark inverse />}
      right={<HeaderButtons />}
    >
      <ProfileReminder />
      {staff && (
        <MenuRow
          icon="briefcase-outline"
          label="Staff tools"
          onPress={() => navigation.navigate('StaffTools')}
        />
      )}
      <NowRunning />
      <UpNext />
      <OpenTournament />
    </Page>
  );
}
