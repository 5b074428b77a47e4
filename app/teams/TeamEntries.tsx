import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ENTRY_STATES } from '@/app/registration/entryStates';
import { RefreshFailure } from '@/components/Loaded';
import { DateCard } from '@/components/ui/DateCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Status } from '@/components/ui/Status';
import { TextButton } from '@/components/ui/TextButton';
import { useTeamEntries } from '@/hooks/registrations';

export function TeamEntries({ teamId }: { teamId: string }): ReactElement {
  const navigation = useNavigation();
  const entries = useTeamEntries(teamId);
  return (
    <>
      {entries.items.length > 0 && <SectionTitle title="Entries" />}
      <RefreshFailure query={entries} />
      {entries.items.map(({ id, tournament, division, status }) => (
        <DateCard
          key={id}
          day={tournament.startDate}
          title={tournament.title}
          line={division.name}
          onPress={() => navigation.navigate('Entry', { registrationId: id })}
        >
          <Status {...ENTRY_STATES[status]} />
        </DateCard>
      ))}
      {entries.hasMore && (
        <TextButton label="Earlier entries" busy={entries.loadingMore} onPress={entries.loadMore} />
      )}
    </>
  );
}
