import type { ReactElement } from 'react';
import { ChipRow } from '@/components/ui/ChipRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tournament } from '@/domain/contract/tournaments';
import { birthRangeLabel } from '@/domain/rules/age';
import { formatDay } from '@/domain/rules/calendar';
import type { EntryPlan } from '@/hooks/entryPlan';
import { aimTeam } from '@/stores/entryPlans';

interface Props {
  tournament: Tournament;
  plan: EntryPlan;
  showLabel?: boolean;
  disabled?: boolean;
}

export function DivisionChips({ tournament, plan: { teamId, division }, ...chips }: Props): ReactElement {
  return (
    <Stack gap="none">
      <ChipRow
        label="Division"
        options={tournament.divisions.map(({ id, name }) => ({ value: id, label: name }))}
        value={division?.id}
        {...chips}
        onChange={(divisionId) => aimTeam(teamId, tournament.id, divisionId)}
      />
      <Text variant="small" tone="quiet">
        {`${tournament.title} · ${division ? `${birthRangeLabel(division)} · ages on ${formatDay(division.cutoffDate)}` : 'choose a division to check ages'}`}
      </Text>
    </Stack>
  );
}
