import type { ReactElement } from 'react';
import type { ScheduleEvent } from '@/domain/contract/schedule';
import { formatDayRange } from '@/domain/rules/calendar';
import type { EventStatus } from '@/domain/rules/eventStatus';
import { Card } from './ui/Card';
import { Row } from './ui/Row';
import { Status, type StatusProps } from './ui/Status';
import { Text } from './ui/Text';

const STATUSES: Record<EventStatus, StatusProps> = {
  running: { kind: 'good', label: 'Running', icon: 'play-circle' },
  upcoming: { kind: 'plain', label: 'Upcoming', icon: 'calendar' },
  finished: { kind: 'plain', label: 'Finished', icon: 'flag' },
};

export function EventCard({ event, onPress }: { event: ScheduleEvent; onPress: () => void }): ReactElement {
  return (
    <Card onPress={onPress}>
      <Text variant="heading" level={false}>
        {event.title}
      </Text>
      <Text variant="small" tone="quiet">
        {formatDayRange(event.startDate, event.endDate)}
      </Text>
      <Row>
        <Status {...STATUSES[event.status]} />
        {event.timesPosted ? (
          <Status kind="good" label="Game times posted" />
        ) : (
          <Status kind="waiting" label="Game times not yet posted" />
        )}
      </Row>
    </Card>
  );
}
