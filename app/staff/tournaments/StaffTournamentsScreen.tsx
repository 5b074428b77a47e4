import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateCard } from '@/components/ui/DateCard';
import { Row } from '@/components/ui/Row';
import type { StatusProps } from '@/components/ui/Status';
import { Status } from '@/components/ui/Status';
import { TextButton } from '@/components/ui/TextButton';
import type { Tournament } from '@/domain/contract/tournaments';
import { formatDayRange } from '@/domain/rules/calendar';
import { formatMoney } from '@/domain/rules/money';
import { useTournaments } from '@/hooks/tournaments';

const WHEN = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'finished', label: 'Finished' },
] as const;

const STATUSES: Record<Tournament['status'], StatusProps> = {
  draft: { kind: 'waiting', label: 'Draft' },
  published: { kind: 'good', label: 'Published' },
  running: { kind: 'good', label: 'Running' },
  finished: { kind: 'plain', label: 'Finished' },
};

export default function StaffTournamentsScreen({
  navigation,
}: ScreenProps<'StaffTournaments'>): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'finished'>('upcoming');
  return (
    <PagedList
      title="Tournaments"
      line="Members never see a draft."
      ghost="Staff"
      query={useTournaments(when)}
      keyOf={({ id }) => id}
      empty={{ title: `No ${when} tournaments`, line: 'Create one with New tournament.' }}
      footer={<Button label="New tournament" onPress={() => navigation.navigate('StaffTournament')} />}
      renderItem={({ id: tournamentId, title, startDate, endDate, feeCents, status }) => (
        <DateCard
          day={startDate}
          title={title}
          line={`${formatDayRange(startDate, endDate)} · ${formatMoney(feeCents)}`}
        >
          <Status {...STATUSES[status]} />
          <Row gap="lg">
            <TextButton
              label="Edit"
              accessibilityLabel={`Edit ${title}`}
              onPress={() => navigation.navigate('StaffTournament', { tournamentId })}
            />
            <TextButton
              label="Entries"
              accessibilityLabel={`Entries of ${title}`}
              onPress={() => navigation.navigate('StaffEntries', { tournamentId })}
            />
          </Row>
        </DateCard>
      )}
    >
      <ChipRow label="Show" options={WHEN} value={when} onChange={setWhen} />
    </PagedList>
  );
}
