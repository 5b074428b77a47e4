import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { StaffGame } from '@/domain/contract/games';
import { formatInstant } from '@/domain/rules/facilityTime';
import { type GameFault, matchup } from '@/domain/rules/games';
import { useGameWrite } from '@/hooks/games';

const FAULTS: Record<GameFault, string> = {
  team_not_registered: 'Off the schedule: a team is no longer registered',
  outside_event: 'Off the schedule: not on a day of the event',
};

export function GameCard({ game, onEdit }: { game: StaffGame; onEdit: () => void }): ReactElement {
  const update = useGameWrite('updateGame');
  return (
    <Card>
      <Row wrap={false} align="flex-start">
        <Stack grow gap="none">
          <Text variant="strong">{matchup(game)}</Text>
          <Text variant="small" tone="quiet">
            {formatInstant(game.startAt)} · {game.court}
          </Text>
        </Stack>
        <IconButton icon="create-outline" tone="accent" label={`Edit ${matchup(game)}`} onPress={onEdit} />
      </Row>
      {game.fault ? (
        <Status kind="bad" label={FAULTS[game.fault]} />
      ) : (
        <Toggle
          label="Times posted"
          value={game.timesPosted}
          disabled={update.isPending}
          onChange={(timesPosted) => update.mutate({ id: game.id, timesPosted })}
        />
      )}
      <FailureNotice error={update.error} />
    </Card>
  );
}
