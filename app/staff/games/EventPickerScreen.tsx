import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { DateCard } from '@/components/ui/DateCard';
import { formatDayRange } from '@/domain/rules/calendar';
import { useTournaments } from '@/hooks/tournaments';

export default function EventPickerScreen({ navigation }: ScreenProps<'StaffGames'>): ReactElement {
  return (
    <PagedList
      title="Games"
      line="Choose an event."
      ghost="Games"
      query={useTournaments('upcoming')}
      keyOf={({ id }) => id}
      renderItem={({ id, title, startDate, endDate, status }) => (
        <DateCard
          day={startDate}
          title={title}
          line={formatDayRange(startDate, endDate) + (status === 'draft' ? ' · Draft' : '')}
          onPress={() => navigation.navigate('StaffEventGames', { tournamentId: id })}
        />
      )}
      empty={{ title: 'No events to come', line: 'Create a tournament first. Games are between its teams.' }}
    />
  );
}
