import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { Division, Tournament } from '@/domain/contract/tournaments';
import { ageLabel, birthRangeLabel } from '@/domain/rules/age';
import { useDivisionEntries } from '@/hooks/registrations';
import { useTournament } from '@/hooks/tournaments';
import { EntryCard } from './EntryCard';

const HEADER = { title: 'Entries', ghost: 'Teams' };

export default function EntriesScreen({ route, navigation }: ScreenProps<'StaffEntries'>): ReactElement {
  const tournament = useTournament(route.params.tournamentId);
  const [divisionId, setDivisionId] = useState<string | null>(null);
  const divisions = tournament.data?.divisions ?? [];
  const division = divisions.find(({ id }) => id === divisionId) ?? divisions[0];
  if (tournament.data && division) {
    return (
      <DivisionEntries
        tournament={tournament.data}
        division={division}
        onChoose={setDivisionId}
        onOpenPlayer={(userId) => navigation.navigate('StaffPerson', { userId })}
      />
    );
  }
  return (
    <Page {...HEADER}>
      <Loaded query={tournament}>
        {() => <EmptyState title="No divisions" line="Add one in the Tournament editor." />}
      </Loaded>
    </Page>
  );
}

interface Props {
  tournament: Tournament;
  division: Division;
  onChoose: (divisionId: string) => void;
  onOpenPlayer: (id: string) => void;
}

function DivisionEntries({ tournament, division, onChoose, onOpenPlayer }: Props): ReactElement {
  return (
    <PagedList
      {...HEADER}
      line={tournament.title}
      query={useDivisionEntries(division.id)}
      keyOf={({ id }) => id}
      empty={{ title: 'No entries yet', line: 'Teams show here as they register.' }}
      renderItem={(entry) => <EntryCard entry={entry} onOpenPlayer={onOpenPlayer} />}
    >
      <ChipRow
        label="Division"
        options={tournament.divisions.map(({ id, name }) => ({ value: id, label: name }))}
        value={division.id}
        onChange={onChoose}
      />
      <Text variant="small" tone="quiet">
        {ageLabel(division.maxAge)} · {birthRangeLabel(division)}
      </Text>
    </PagedList>
  );
}
