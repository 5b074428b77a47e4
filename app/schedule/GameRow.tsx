import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { ScheduleGame } from '@/domain/contract/schedule';
import { formatTime } from '@/domain/rules/facilityTime';
import { matchup, TIME_NOT_POSTED } from '@/domain/rules/games';

export function GameRow({ game }: { game: ScheduleGame }): ReactElement {
  const { startAt, timesPosted, court, divisionName } = game;
  return (
    <Card variant="grey" gap="none">
      <Row justify="space-between">
        <Text variant="label" tone={startAt === null ? 'quiet' : 'accent'}>
          {startAt === null ? TIME_NOT_POSTED : formatTime(startAt)}
        </Text>
        {startAt !== null && !timesPosted && (
          <Status kind="waiting" icon="eye-off" label="Only staff see this" />
        )}
      </Row>
      <Text variant="strong">{matchup(game)}</Text>
      <Text variant="small" tone="quiet">
        {court} · {divisionName}
      </Text>
    </Card>
  );
}
