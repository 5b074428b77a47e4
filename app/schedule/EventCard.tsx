import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Status, type StatusProps } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { ScheduleEvent } from '@/domain/contract/schedule';
import { formatDayRange } from '@/domain/rules/calendar';
import type { EventStatus } from '@/domain/rules/eventStatus';

const STATUSES: Record<EventStatus, StatusProps> = {
  running: { kind: 'good', label: 'Running', icon: 'play-circle' },
  upcoming: { kind: 'plain', label: 'Upcoming', icon: 'calendar' },
  finished: { kind: 'plain', label: 'Finished', icon: 'flag' },
};

export function EventCard({ event }: { event: ScheduleEvent }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Tournament', { tournamentId: event.id })}>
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
